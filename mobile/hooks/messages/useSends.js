import { useMutation } from '@tanstack/react-query';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { api } from '@/lib/remote/api';
import { keys, refreshDay } from '@/lib/remote/query-client';

/** The day's sends in every state, newest first. */
export const useSends = (dayId) => useLiveQuery(keys.day(dayId, 'sends'), `/days/${dayId}/sends`);

/** Takes the send: stops a queued one, cancels a planned one, and dismisses a missed one. */
export const useStopSend = (dayId) =>
  useMutation({ mutationFn: ({ id }) => api.delete(`/sends/${id}`), onSuccess: () => refreshDay(dayId) });
