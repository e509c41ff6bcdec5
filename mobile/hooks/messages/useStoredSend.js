import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useUser } from '@/hooks/account/useUser';
import { endSelection } from '@/hooks/guests/useGuestSelection';
import { discardSend, readUnfinishedSend, runSend } from '@/lib/messages/stored-send';
import { keys, refreshDay } from '@/lib/remote/query-client';
import { retryIfUnheard } from './useSends';

/** The day's `unfinished` send, if any, and the mutation `run`, which takes that or a new one of its shape. */
export function useStoredSend(dayId) {
  const owner = { userId: useUser()?.id, dayId };
  const key = keys.day(dayId, 'unfinished-send');
  const stored = useQuery({ queryKey: key, queryFn: () => readUnfinishedSend(owner), networkMode: 'always' });
  const run = useMutation({
    mutationKey: key,
    mutationFn: (send) => runSend({ ...owner, ...send }),
    retry: retryIfUnheard,
    onSuccess: () => endSelection(dayId),
    // Awaited, so that no screen offers to finish a send that has just ended.
    onSettled: () => stored.refetch().then(() => refreshDay(dayId)),
  });
  const running = useIsMutating({ mutationKey: key }) > 0;
  return { unfinished: stored.data, run, running, discard: () => discardSend(owner).then(() => stored.refetch()) };
}
