import { useDeferredValue, useMemo } from 'react';
import { createNearSearch } from '@karibu/rules/name-search.js';
import { byTab, narrowed, sortedByName } from '@/lib/guests/guest-filters';

/**
 * The guests who fit the search `text` and the `narrowing`, as `tabs`: a list for each tab.
 * With `isNear`, nobody matched the search, and they are the nearest names.
 */
export function useFoundGuests(guests, { text, narrowing, isByName }) {
  const search = useMemo(() => createNearSearch(isByName ? sortedByName(guests) : guests), [guests, isByName]);
  // The typed letter shows first, and the list follows.
  const query = useDeferredValue(text);
  const { found, isNear } = useMemo(() => search(query), [search, query]);
  return { query, isNear, tabs: useMemo(() => byTab(narrowed(found, narrowing)), [found, narrowing]) };
}
