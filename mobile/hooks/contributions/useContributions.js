import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, refreshDay } from '@/lib/remote/query-client';
import { randomId } from '@/lib/remote/random-id';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';

const POLL_MS = 10_000;

const listKey = (dayId) => keys.day(dayId, 'contributions');
const newestFirst = (entries) => [...entries].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export const useContributions = (dayId) =>
  useLiveQuery(listKey(dayId), `/days/${dayId}/contributions`, { select: newestFirst, refetchInterval: POLL_MS });

/** Takes the entry's fields, with `id` to change one that exists. A new entry keeps one key through its retries. */
export function useSaveContribution(dayId) {
  const [key, setKey] = useState(randomId);
  return useMutation({
    mutationFn: ({ id, ...fields }) =>
      id
        ? api.patch(`/contributions/${id}`, fields)
        : api.post(`/days/${dayId}/contributions`, fields, { headers: { 'Idempotency-Key': key } }),
    onSuccess: (entry) => {
      setKey(randomId());
      putInList(listKey(dayId), entry);
      refreshDay(dayId);
    },
  });
}

export const useDeleteContribution = ({ id, dayId }) =>
  useMutation({
    mutationFn: () => api.delete(`/contributions/${id}`),
    onSuccess: () => {
      dropFromList(listKey(dayId), id);
      refreshDay(dayId);
    },
  });
