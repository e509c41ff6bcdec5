import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isAnotherEvent } from '@/lib/events/last-opened';
import { api } from '@/lib/remote/api';
import { askForChanges } from '@/lib/remote/changes';
import { dropFromList, keys, putInList, queryClient } from '@/lib/remote/query-client';
import { keepUser, useSession } from '@/lib/account/session';
import { useApiQuery, useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';

const DELETED_EVENTS = ['deleted-events'];

export const useEvents = (options) => useApiQuery(keys.events, '/events', options);

/** Its data is null when the event is not, or no longer, the user's. */
export const useEvent = (eventId) => useEvents({ select: (events) => events.find(({ id }) => id === eventId) ?? null });

/** Takes the event's fields, with `id` to change one that exists. */
export const useSaveEvent = () =>
  useSave({
    send: ({ id, ...fields }, api) => (id ? api.patch(`/events/${id}`, fields) : api.post('/events', fields)),
    onSuccess: (event) => putInList(keys.events, event),
  });

const isMine = (eventId) => queryClient.getQueryData(keys.events)?.some(({ id }) => id === eventId);

/**
 * On coming from another event, makes this the one that the app opens on: here at once, and on the server when it can
 * be reached. Moving about within it leaves alone a default that was chosen in Settings.
 */
export function useRememberEvent(eventId) {
  const { mutate } = useMutation({
    networkMode: 'online',
    mutationFn: (lastEventId) => api.patch('/me', { lastEventId }),
    onSuccess: keepUser,
  });
  useEffect(() => {
    if (!eventId) return;
    isAnotherEvent(eventId).then((isAnother) => {
      const { user } = useSession.getState();
      if (!user || user.lastEventId === eventId || (!isAnother && isMine(user.lastEventId))) return;
      keepUser({ ...user, lastEventId: eventId });
      mutate(eventId);
    });
  }, [eventId, mutate]);
}

/** Takes an event that the user has just deleted or left off the list, and has it erased from the device. */
export function dropEvent(event) {
  dropFromList(keys.events, event.id);
  askForChanges();
}

export const useDeleteEvent = (event) =>
  useMutation({
    mutationFn: () => api.delete(`/events/${event.id}`),
    onSuccess: () => dropEvent(event),
  });

/** The events that the user can still restore. */
export const useDeletedEvents = () => useLiveQuery(DELETED_EVENTS, '/events?deleted=true');

export const useRestoreEvent = (event) =>
  useMutation({
    mutationFn: () => api.post(`/events/${event.id}/restore`),
    onSuccess: (restored) => {
      putInList(keys.events, restored);
      dropFromList(DELETED_EVENTS, event.id);
    },
  });
