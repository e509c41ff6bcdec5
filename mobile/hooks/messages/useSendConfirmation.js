import { useRef, useState } from 'react';
import { useUser } from '@/hooks/account/useUser';
import { useSave } from '@/hooks/remote/useSave';
import { isFinal } from '@/lib/messages/stored-send';
import { refreshDay } from '@/lib/remote/query-client';
import { randomId } from '@/lib/remote/random-id';
import { useSendPreview } from './useSendPreview';
import { useRunSend, useUnfinishedSend } from './useStoredSend';

/**
 * One confirmation of a `SendSheet` request: a live `preview`, and `confirm()`. A new send names the guests that the
 * preview counted, and the server may only leave some out. Until it has answered, every tap repeats the first.
 */
export function useSendConfirmation(dayId, request, onSent) {
  const { order, planned, resend, guestIds } = request;
  const userId = useUser()?.id;
  const unfinished = useUnfinishedSend(dayId).send;
  const confirmed = useRef(null);
  const [held, setHeld] = useState(false);
  const { data: preview, error } = useSendPreview(dayId, request, { enabled: !held });

  // These two need no place on the device: the server itself knows whether they have been done.
  const repeat = useSave({
    send: (_, api) =>
      resend ? api.post(`/sends/${resend.id}/resend`, { guestIds }) : api.post(`/sends/${planned.id}/fire`),
    onSettled: () => refreshDay(dayId),
  });
  const run = useRunSend(dayId);
  const attempt = order ? run : repeat;

  function confirm() {
    const named = { ...order, guestIds: preview.guestIds, skipped: preview.skipped };
    confirmed.current ??= { userId, dayId, key: randomId(), order: named, createdAt: new Date().toISOString() };
    setHeld(true);
    attempt.mutateAsync(confirmed.current).then(onSent, (failure) => {
      if (!isFinal(failure)) return;
      confirmed.current = null;
      setHeld(false);
    });
  }

  return {
    preview,
    blocked: Boolean(order && unfinished) && !held,
    busy: attempt.isPending,
    interrupted: held && attempt.isError && !attempt.error.refused,
    error: (attempt.error ?? error)?.message,
    confirm,
  };
}
