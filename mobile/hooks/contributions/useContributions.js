import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, refreshDay } from '@/lib/remote/query-client';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';

const listKey = (dayId) => keys.day(dayId, 'contributions');
const newestFirst = (entries) => [...entries].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export const useContributions = (dayId) =>
  useLiveQuery(listKey(dayId), `/days/${dayId}/contributions`, { select: newestFirst });

/** Takes the entry's fields, with `id` to change one that exists. */
export const useSaveContribution = (dayId) =>
  useSave({
    send: ({ id, ...fields }, api) =>
      id ? api.patch(`/contributions/${id}`, fields) : api.post(`/days/${dayId}/contributions`, fields),
    onSuccess: (entry) => {
      putInList(listKey(dayId), entry);
      refreshDay(dayId);
    },
  });

export const useDeleteContribution = ({ id, dayId }) =>
  useMutation({
    mutationFn: () => api.delete(`/contributions/${id}`),
    onSuccess: () => {
      dropFromList(listKey(dayId), id);
      refreshDay(dayId);
    },
  });
