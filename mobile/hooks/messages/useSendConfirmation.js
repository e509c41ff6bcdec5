import { useRef, useState } from 'react';
import { isFinal, runSend } from '@/lib/messages/stored-send';
import { apiWith } from '@/lib/remote/api';
import { randomId } from '@/lib/remote/random-id';
import { useSendPreview } from './useSendPreview';
import { useStoredSend } from './useStoredSend';

/**
 * One confirmation of a `SendSheet` request: a live `preview`, and `confirm()`. A new send names the guests that the
 * preview counted, and the server may only leave some out. Until it has answered, every tap repeats the first.
 */
export function useSendConfirmation(dayId, request) {
  const { order, planned, resend, guestIds } = request;
  // These two need no place on the device: the server itself knows whether they have been done.
  const path = resend ? `/sends/${resend.id}/resend` : `/sends/${planned?.id}/fire`;
  const repeat = ({ key }) => apiWith({ 'Idempotency-Key': key }).post(path, { guestIds });
  const { unfinished, run } = useStoredSend(dayId, order ? runSend : repeat);
  const held = !run.isIdle && !isFinal(run.error ?? {});
  const { data, error } = useSendPreview(dayId, request);
  // Once a lost send has gone, the live preview finds nobody left, and that must not bar asking what became of it.
  const [agreed, setAgreed] = useState(null);
  const preview = held ? agreed : data;
  const confirmed = useRef(null);

  function confirm() {
    const named = { ...order, guestIds: preview.guestIds, skipped: preview.skipped };
    confirmed.current ??= { key: randomId(), order: named, createdAt: new Date().toISOString() };
    setAgreed(preview);
    const onError = (failure) => {
      if (isFinal(failure)) confirmed.current = null;
    };
    return run.mutateAsync(confirmed.current, { onError });
  }

  const refusal = !held && (preview?.refusal ?? error)?.message;
  return { preview, refusal, failure: run.error, blocked: order && unfinished && !held, confirm };
}
