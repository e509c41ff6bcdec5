import { useRef, useState } from 'react';
import { mayHaveArrived } from '@/lib/messages/delivery';
import { createSend, isFinal } from '@/lib/messages/stored-send';
import { useNotReached } from './useMessages';
import { useSendPreview } from './useSendPreview';
import { useRunSend, useUnfinishedSend } from './useStoredSend';
import { useUser } from '@/hooks/account/useUser';

/** Drops from a resend those whom someone else has dealt with meanwhile. */
function stillWanted({ resend, ...request }, notReached) {
  if (!resend) return request;
  const listed = new Set(notReached.map(({ guestId }) => guestId));
  return { ...request, guestIds: request.guestIds.filter((id) => listed.has(id)) };
}

/**
 * One confirmation of `request`: a fresh `preview`, and `confirm()`, which sends to exactly those that it counts.
 * From the first tap on, the preview and the send's keys are held, so every later tap repeats that same send.
 */
export function useSendConfirmation({ event, day, request, onSent }) {
  const userId = useUser()?.id;
  const notReached = useNotReached(day.id);
  const unfinished = useUnfinishedSend(day.id).send;
  const run = useRunSend(day.id);
  const send = useRef(null);
  const [held, setHeld] = useState(null);

  const ofKind = notReached.data?.filter(({ kind }) => kind === request.kind) ?? [];
  const wanted = stillWanted(request, ofKind);
  const known = notReached.isFetchedAfterMount && notReached.data !== undefined;
  const dealtWith = known && !held && wanted.guestIds?.length === 0;
  const version = request.filter === 'failed' ? ofKind.length : null;
  const query = useSendPreview({ event, day, request: wanted, version }, { enabled: known && !dealtWith && !held });

  const recipients = new Set(query.data?.guestIds);
  const inDoubt = ofKind.filter((row) => recipients.has(row.guestId) && (mayHaveArrived(row) || row.status === 'sent'));
  const preview = held?.preview ?? (query.data && { ...query.data, inDoubt: inDoubt.length });

  function release() {
    send.current = null;
    setHeld(null);
  }

  function confirm() {
    const { wording, guestIds } = preview;
    send.current ??= createSend({ userId, dayId: day.id, kind: request.kind, wording, guestIds });
    setHeld({ preview, id: send.current.id });
    run.mutateAsync(send.current).then(
      (outcome) => (outcome.queued > 0 ? onSent(outcome) : release()),
      (error) => isFinal(error) && release(),
    );
  }

  const loadError = preview ? null : (query.error ?? (notReached.data ? null : notReached.error));
  return {
    preview,
    dealtWith,
    blocked: Boolean(unfinished) && unfinished.id !== held?.id,
    busy: run.isPending,
    interrupted: Boolean(held) && run.isError,
    error: (run.error ?? loadError)?.message ?? run.data?.refusal,
    confirm,
  };
}
