import { useMutation } from '@tanstack/react-query';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { api } from '@/lib/remote/api';
import { keys, refreshDay } from '@/lib/remote/query-client';

export const useDoorLog = (dayId) => useLiveQuery(keys.day(dayId, 'door-log'), `/days/${dayId}/door-log`);

/** Takes the walk-in's id. */
export const useUndoWalkIn = (dayId) =>
  useMutation({ mutationFn: (id) => api.delete(`/walk-ins/${id}`), onSuccess: () => refreshDay(dayId) });
