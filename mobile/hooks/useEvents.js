import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/lib/api';
import { keys, putInList } from '@/lib/query-client';
import { keepUser, useSession } from '@/lib/session';
import { useApiQuery } from './useApiQuery';

export const useEvents = (options) => useApiQuery(keys.events, '/events', options);

/** Its data is null when the event is not, or no longer, the user's. */
export const useEvent = (eventId) => useEvents({ select: (events) => events.find(({ id }) => id === eventId) ?? null });

/** Takes the event's fields, with `id` to change one that exists. */
export const useSaveEvent = () =>
  useMutation({
    mutationFn: ({ id, ...fields }) => (id ? api.patch(`/events/${id}`, fields) : api.post('/events', fields)),
    onSuccess: (event) => putInList(keys.events, event),
  });

/** Makes this the event that the app opens on: here at once, and on the server when it can be reached. */
export function useRememberEvent(eventId) {
  const { mutate } = useMutation({
    networkMode: 'online',
    mutationFn: (lastEventId) => api.patch('/me', { lastEventId }),
    onSuccess: keepUser,
  });
  useEffect(() => {
    const { user } = useSession.getState();
    if (!eventId || !user || user.lastEventId === eventId) return;
    keepUser({ ...user, lastEventId: eventId });
    mutate(eventId);
  }, [eventId, mutate]);
}
