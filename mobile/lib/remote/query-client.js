import { QueryCache, QueryClient } from '@tanstack/react-query';

// A day that is suddenly refused was deleted, or the user's role changed. The screens follow the events and days.
function recheckAccess({ status }, { queryKey: [kind] }) {
  if (kind !== 'day' || (status !== 403 && status !== 404)) return;
  queryClient.invalidateQueries({ predicate: ({ queryKey: [other] }) => other === 'events' || other === 'event' });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckAccess }),
  defaultOptions: {
    // A read that got no answer waits until the server is back. A refusal would only be repeated.
    queries: { retry: (failures, error) => !error.refused && failures < 2 },
    // A save fails at once and says so, since one that went out unseen an hour later would surprise the host.
    mutations: { networkMode: 'always' },
  },
});

/** Query keys. Whatever belongs to a day starts with `keys.day(id)`, so that one call refreshes it all. */
export const keys = {
  events: ['events'],
  event: (eventId, ...rest) => ['event', eventId, ...rest],
  day: (dayId, ...rest) => ['day', dayId, ...rest],
};

/** Reads everything about a day again: guests, counts, messages. */
export const refreshDay = (dayId) => void queryClient.invalidateQueries({ queryKey: keys.day(dayId) });

function changeList(queryKey, change) {
  // Its age stays, since the other rows are no newer than they were.
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData(queryKey, (list) => list && change(list), { updatedAt });
  queryClient.invalidateQueries({ queryKey });
}

/** Shows a saved row in its cached list at once, and reads the list again. */
export const putInList = (queryKey, saved) =>
  changeList(queryKey, (list) =>
    list.some(({ id }) => id === saved.id) ? list.map((row) => (row.id === saved.id ? saved : row)) : [...list, saved],
  );

/** Takes a deleted row out of its cached list at once, and reads the list again. */
export const dropFromList = (queryKey, id) => changeList(queryKey, (list) => list.filter((row) => row.id !== id));
