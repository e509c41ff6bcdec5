import { useDeferredValue, useMemo } from 'react';
import { createNearSearch } from '@karibu/rules/name-search.js';
import { filtersWithCounts, sortedByName } from '@/lib/guests/guest-filters';

/**
 * The guests `shown` for the search `text` and the `filter`, and every filter with its count under that search.
 * With `isNear`, nobody matched, and they are the nearest names.
 */
export function useFoundGuests(guests, { text, filter, isByName }) {
  const search = useMemo(() => createNearSearch(isByName ? sortedByName(guests) : guests), [guests, isByName]);
  // The typed letter shows first, and the list follows.
  const query = useDeferredValue(text);
  const { found, isNear } = useMemo(() => search(query), [search, query]);
  return {
    query,
    isNear,
    shown: useMemo(() => found.filter(filter.matches), [found, filter]),
    filters: useMemo(() => filtersWithCounts(found), [found]),
  };
}
