import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useUser } from '@/hooks/account/useUser';
import { endSelection } from '@/hooks/guests/useGuestSelection';
import { discardSend, readUnfinishedSend, runSend } from '@/lib/messages/stored-send';
import { keys, queryClient, refreshDay } from '@/lib/remote/query-client';

const AUTOMATIC_RETRIES = 2;

const sendKey = (dayId) => keys.day(dayId, 'unfinished-send');

/** Awaited, so that no screen offers to finish a send that has just ended. */
async function showChange(dayId) {
  await queryClient.refetchQueries({ queryKey: sendKey(dayId) });
  refreshDay(dayId);
}

/** Takes a stored send, or a new one of that shape. */
export const useRunSend = (dayId) =>
  useMutation({
    mutationKey: sendKey(dayId),
    mutationFn: runSend,
    retry: (failures, error) => error.code === 'unreachable' && failures < AUTOMATIC_RETRIES,
    onSuccess: () => endSelection(dayId),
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
