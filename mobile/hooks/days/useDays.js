import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, refreshDay } from '@/lib/remote/query-client';
import { useApiQuery, useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';

export const useDays = (eventId, options) =>
  useApiQuery(keys.event(eventId, 'days'), `/events/${eventId}/days`, options);

/** Takes the day's fields, with `id` to change one that exists. */
export const useSaveDay = (eventId) =>
  useSave({
    send: ({ id, ...fields }, api) =>
      id ? api.patch(`/days/${id}`, fields) : api.post(`/events/${eventId}/days`, fields),
    onSuccess(day) {
      putInList(keys.event(eventId, 'days'), day);
      refreshDay(day.id);
    },
  });

export const useSummary = (dayId) => useLiveQuery(keys.day(dayId, 'summary'), `/days/${dayId}/summary`);

/** The summary as it is now, for what must not go by a saved one. */
export const readSummary = (dayId) => api.get(`/days/${dayId}/summary`);

export const useDeleteDay = (day) =>
  useMutation({
    mutationFn: () => api.delete(`/days/${day.id}`),
    onSuccess: () => dropFromList(keys.event(day.eventId, 'days'), day.id),
  });
