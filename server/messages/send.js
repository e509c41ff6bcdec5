// The way of every SMS into the outbox. All of it needs the event's lock, and works with or without a user.
import { LIMITS } from '../../rules/limits.js';
import { newId } from '../secrets.js';
import { refusalOf } from './refusals.js';
import { cancelFollowers } from './stop.js';

// Ids that begin with their batch's lie together in the index, where random ones would each touch another page.
const INSERT_MESSAGES = `
  with batch as (
    insert into batches (event_id, day_id, send_id, id) select $1, $2, $3, unnest($5::text[])
  )
  insert into messages (
    event_id, day_id, send_id, kind, revision, is_resend, batch_id, id,
    guest_id, phone, card_version, guest_revision, party_size, body, segments, news
  )
  select $1, $2, $3, $4, $7, $8, batch_id, batch_id || '-' || n,
    sms ->> 0, sms ->> 1, (sms -> 2)::int, (sms -> 3)::int, (sms -> 4)::int, sms ->> 5, (sms -> 6)::int, sms -> 7
  from jsonb_array_elements($6) with ordinality as given (sms, n)
  cross join lateral (select $5[(n - 1) / ${LIMITS.batchSize} + 1] as batch_id) part`;

const rowOf = ({ guest, sms, news }) => [
  guest.id,
  guest.phone,
  guest.cardVersion,
  guest.revision,
  guest.partySize,
  sms.body,
  sms.segments,
  news,
];

/** Throws the mailing's refusal, if it has one. Once it has passed, the mailing must be queued in this transaction. */
export async function requireQueueable(tx, mailing, settings) {
  const refusal = await refusalOf(tx, mailing, settings, { toSpend: true });
  if (refusal) throw refusal;
}

/** Puts a mailing's messages into the outbox as part of a send. A send's very first batch has the send's own id. */
export function queueMessages(tx, { scene: { day }, order, messages }, sendId, { isResend = false } = {}) {
  const length = Math.ceil(messages.length / LIMITS.batchSize);
  const batchIds = Array.from({ length }, (_, index) => (index === 0 && !isResend ? sendId : newId()));
  const rows = JSON.stringify(messages.map(rowOf));
  return tx.run(INSERT_MESSAGES, [day.eventId, day.id, sendId, order.kind, batchIds, rows, day.revision, isResend]);
}

const QUEUE_SEND = `
  insert into sends (
    id, event_id, day_id, kind, template_id, text, language, filter, replaces, total, skipped, state, queued_at
  )
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'queued', clock())
  on conflict (id) do update
    set state = 'queued', queued_at = clock(), total = excluded.total, skipped = excluded.skipped, guest_ids = null,
      missed_reason = null, language = excluded.language`;

function skippedInPreview({ order, messages, skipped }) {
  if (!order.skipped) return [];
  const earlier = new Map(order.skipped.map((skip) => [skip.guestId, skip]));
  for (const { guest } of messages) earlier.delete(guest.id);
  for (const { guestId } of skipped) earlier.delete(guestId);
  return earlier.values();
}

/**
 * Queues a mailing, whole → `{sendId, queued, skipped}`. With `sendId`, it is that stored send which is queued.
 * Every refusal is thrown before anything is written.
 */
export async function queueSend(tx, mailing, settings, sendId = newId()) {
  await requireQueueable(tx, mailing, settings);
  const { scene, order, messages } = mailing;
  const skipped = [...mailing.skipped, ...skippedInPreview(mailing)];
  const asked = [order.kind, order.templateId, order.text, order.language, order.filter, order.replaces];
  await tx.run(QUEUE_SEND, [
    sendId,
    scene.day.eventId,
    scene.day.id,
    ...asked,
    messages.length,
    JSON.stringify(skipped),
  ]);
  await queueMessages(tx, mailing, sendId);
  if (order.replaces) await cancelFollowers(tx, [order.replaces]);
  return { sendId, queued: messages.length, skipped };
}
