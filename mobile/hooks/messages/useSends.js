import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { endSelection } from '@/hooks/guests/useGuestSelection';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';
import { api, apiWith } from '@/lib/remote/api';
import { keys, refreshDay } from '@/lib/remote/query-client';
import { randomId } from '@/lib/remote/random-id';

const AUTOMATIC_RETRIES = 2;
const FOLLOW_MS = 2_000;
// Some reports never come, and a screen that is left open must not go on paying for them.
const REPORT_WAIT_MS = 30_000;

// When each answer first came. React Query hands back the same object for as long as nothing in it changes.
const firstSeen = new WeakMap();

function isUnderWay(send) {
  if (!firstSeen.has(send)) firstSeen.set(send, Date.now());
  return send.counts.queued > 0 || (send.counts.sent > 0 && Date.now() - firstSeen.get(send) < REPORT_WAIT_MS);
}

/** The day's sends in every state, newest first. */
export const useSends = (dayId, options) =>
  useLiveQuery(keys.day(dayId, 'sends'), `/days/${dayId}/sends?brief=true`, options);

/** One send with its guests. It changes too often to be saved on the device. */
export const useSend = (dayId, id) =>
  useLiveQuery(keys.day(dayId, 'send', id), `/sends/${encodeURIComponent(id)}`, {
    enabled: Boolean(id),
    everyMs: (send) => (send && isUnderWay(send) ? FOLLOW_MS : undefined),
    meta: { saved: false },
    gcTime: 0,
  });

/** Takes the send: stops a queued one, cancels a planned one, and dismisses a missed one. */
export const useStopSend = (dayId) =>
  useMutation({ mutationFn: ({ id }) => api.delete(`/sends/${id}`), onSuccess: () => refreshDay(dayId) });

/** Takes an order with its `when`, or else the changes to the planned send `id`. */
export const usePlanSend = (dayId, id) =>
  useSave({
    send: (body, keyed) => (id ? keyed.patch(`/sends/${id}`, body) : keyed.post(`/days/${dayId}/sends`, body)),
    onSuccess() {
      endSelection(dayId);
      refreshDay(dayId);
    },
  });

export const retryIfUnheard = (failures, error) => error.code === 'unreachable' && failures < AUTOMATIC_RETRIES;

/**
 * Takes the body of a `resend` or a `fire` of the send `id`. All its tries carry one key, so it goes once. Unlike a new
 * send it is not kept on the device, since the send itself shows whether it went.
 */
export function useQueueStored(dayId, id, action) {
  const [key] = useState(randomId);
  return useMutation({
    mutationFn: (body) => apiWith({ 'Idempotency-Key': key }).post(`/sends/${id}/${action}`, body),
    retry: retryIfUnheard,
    onSettled: () => refreshDay(dayId),
  });
}
