// Release 0.1 stored a send as `{id, userId, dayId, kind, wording, createdAt, batches: [{key, guestIds, answer?}]}`.
import { apiWith } from '@/lib/remote/api';

/**
 * What is left of such a send. Invitations go as a new one, which skips whoever has had theirs or may have.
 * Only its own key can tell whether a batch of reminders went, so those are `replays`.
 */
export function fromRelease({ id, kind, wording, batches, ...send }) {
  const left = batches.filter(({ answer }) => !answer);
  const order = { kind, ...wording, guestIds: left.flatMap(({ guestIds }) => guestIds) };
  return { ...send, key: id, order, ...(kind === 'reminder' && { replays: left }) };
}

/** → `{id}` of the first batch's send. */
export async function replayBatches({ dayId, order, replays }) {
  let [id, nobodyLeft] = [];
  for (const { key, guestIds } of replays) {
    try {
      const answer = await apiWith({ 'Idempotency-Key': key }).post(`/days/${dayId}/messages`, { ...order, guestIds });
      id ??= answer.batchId;
    } catch (error) {
      if (!error.body?.skipped) throw error;
      nobodyLeft = error;
    }
  }
  if (!id) throw nobodyLeft;
  return { id };
}
