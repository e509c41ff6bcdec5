import { useMutation } from '@tanstack/react-query';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { api } from '@/lib/remote/api';
import { keys, queryClient } from '@/lib/remote/query-client';

// A gate that falls silent changes nothing that /changes could report.
const POLL_MS = 10_000;

const isWorking = ({ state }) => ['at_door', 'silent', 'away'].includes(state);

/** The day's `[{id, userId, name, lastSeenAt, state}]`, or none until they are known. */
export const useGates = (dayId) =>
  useLiveQuery(keys.day(dayId, 'gates'), `/days/${dayId}/gates`, {
    everyMs: (gates) => gates?.some(isWorking) && POLL_MS,
  }).data ?? [];

/** Takes a silent gate's id. */
export const useDismissGate = (dayId) =>
  useMutation({
    mutationFn: (id) => api.post(`/gates/${id}/dismiss`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: keys.day(dayId, 'gates') }),
  });
