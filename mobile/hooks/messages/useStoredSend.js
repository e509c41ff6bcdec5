import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { discardSend, readUnfinishedSend, runSend } from '@/lib/messages/stored-send';
import { keys, queryClient, refreshDay } from '@/lib/remote/query-client';
import { useUser } from '@/hooks/account/useUser';

const AUTOMATIC_RETRIES = 2;
const NOBODY = [];

const sendKey = (dayId) => keys.day(dayId, 'unfinished-send');

/** Awaited, so that no screen offers to finish a send that has just ended. */
async function showChange(dayId) {
  await queryClient.refetchQueries({ queryKey: sendKey(dayId) });
  refreshDay(dayId);
}

const useSkips = create(() => ({}));

/** Who the server skipped in a send made since the app started, though the preview had counted them in. */
export const useLateSkips = (batchIds) => useSkips((skips) => skips[batchIds.join()] ?? NOBODY);

/** Takes a send from `createSend` or `useUnfinishedSend`, and answers as `runSend` does. */
export const useRunSend = (dayId) =>
  useMutation({
    mutationKey: sendKey(dayId),
    mutationFn: runSend,
    retry: (failures, error) => error.code === 'unreachable' && failures < AUTOMATIC_RETRIES,
    onSuccess: ({ batchIds, skipped }) => useSkips.setState({ [batchIds.join()]: skipped }),
    onSettled: () => showChange(dayId),
  });

/** `{send, running}`: the day's stored send, if any, and whether this app is handing one over right now. */
export function useUnfinishedSend(dayId) {
  const userId = useUser()?.id;
  const { data } = useQuery({
    queryKey: sendKey(dayId),
    queryFn: () => readUnfinishedSend({ userId, dayId }),
    networkMode: 'always',
  });
  return { send: data, running: useIsMutating({ mutationKey: sendKey(dayId) }) > 0 };
}

/** Takes the stored send. */
export const useDiscardSend = (dayId) => useMutation({ mutationFn: discardSend, onSuccess: () => showChange(dayId) });
