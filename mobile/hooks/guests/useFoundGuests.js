import { useDeferredValue, useMemo } from 'react';
import { createSearch } from '@karibu/rules/name-search.js';
import { filtersWithCounts } from '@/lib/guests/guest-filters';

/** The guests that match the search `text` and the `filter`, and every filter with its count under that search. */
export function useFoundGuests(guests, text, filter) {
  const search = useMemo(() => createSearch(guests), [guests]);
  // The typed letter shows first, and the list follows.
  const query = useDeferredValue(text);
  const found = useMemo(() => search(query), [search, query]);
  return {
    query,
    shown: useMemo(() => found.filter(filter.matches), [found, filter]),
    filters: useMemo(() => filtersWithCounts(found), [found]),
  };
}
