import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { dropFromList, keys, putInList } from '@/lib/query-client';
import { eraseUser } from '@/lib/session';
import { useLiveQuery } from './useApiQuery';

const DELETED_EVENTS = ['deleted-events'];

export const useDeleteDay = (day) =>
  useMutation({
    mutationFn: () => api.delete(`/days/${day.id}`),
    onSuccess: () => dropFromList(keys.event(day.eventId, 'days'), day.id),
  });

export const useDeleteEvent = (event) =>
  useMutation({
    mutationFn: () => api.delete(`/events/${event.id}`),
    onSuccess: () => dropFromList(keys.events, event.id),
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

export const useDeleteAccount = (user) =>
  useMutation({ mutationFn: () => api.delete('/me'), onSuccess: () => eraseUser(user) });
