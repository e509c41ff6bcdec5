import { useIsFocused } from 'expo-router/react-navigation';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { joinBatches } from '@/lib/messages/delivery';
import { keys } from '@/lib/remote/query-client';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';

const PROGRESS_POLL_MS = 2_000;
const LIST_POLL_MS = 3_000;

const useDayList = (dayId, name) =>
  useLiveQuery(keys.day(dayId, name), `/days/${dayId}/${name}`, { refetchInterval: LIST_POLL_MS });

/** How many guests each filter would reach now, by kind of message. */
export const useAudiences = (dayId) => useDayList(dayId, 'audiences');

export const useBatches = (dayId) => useDayList(dayId, 'batches');

export const useNotReached = (dayId) => useDayList(dayId, 'not-reached');

export const useGuestMessages = ({ id, dayId }) =>
  useLiveQuery(keys.day(dayId, 'messages', id), `/guests/${id}/messages`, { refetchInterval: LIST_POLL_MS });

/** The batches of one send, as `joinBatches` gives them, with the first of them as `batch`. */
export const useProgress = (dayId, batchIds) =>
  useQuery({
    queryKey: keys.day(dayId, 'progress', batchIds),
    subscribed: useIsFocused(),
    refetchInterval: PROGRESS_POLL_MS,
    queryFn: async ({ signal }) => {
      const batches = await Promise.all(
        batchIds.map((id) => api.get(`/batches/${encodeURIComponent(id)}`, { signal })),
      );
      // Read second, so that it knows of every failure in the batches.
      const anyFailed = batches.some(({ counts }) => counts.failed > 0);
      const notReached = anyFailed ? await api.get(`/days/${dayId}/not-reached`, { signal }) : [];
      return { batch: batches[0], ...joinBatches(batches, notReached) };
    },
  });
