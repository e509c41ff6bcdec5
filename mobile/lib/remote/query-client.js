import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A read that got no answer waits until the server is back. A refusal would only be repeated.
    queries: { retry: (failures, error) => !error.refused && failures < 2 },
    // A save fails at once and says so, since one that went out unseen an hour later would surprise the host.
    mutations: { networkMode: 'always' },
  },
});

/** Query keys. What belongs to an event or day starts with its key, by which it is kept fresh, and erased with access. */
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
