// The way of every SMS into the outbox. All of it needs the event's lock, and works with or without a user.
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../refusal.js';
import { newId } from '../secrets.js';
import { planSend } from './plan.js';
import { refusalOf } from './refusals.js';

// Ids that begin with their batch's lie together in the index, where random ones would each touch another page.
const INSERT_MESSAGES = `
  with batch as (
    insert into batches (event_id, day_id, send_id, id) select $1, $2, $3, unnest($5::text[])
  )
  insert into messages (event_id, day_id, send_id, kind, batch_id, id, guest_id, phone, card_version, body, segments)
  select $1, $2, $3, $4, batch_id, batch_id || '-' || n, sms ->> 0, sms ->> 1, (sms -> 2)::int, sms ->> 3, (sms -> 4)::int
  from jsonb_array_elements($6) with ordinality as given (sms, n)
  cross join lateral (select $5[(n - 1) / ${LIMITS.batchSize} + 1] as batch_id) part`;

/** Throws the plan's refusal, if it has one. Once it has passed, the plan must be queued in this transaction. */
export async function requireQueueable(tx, plan, settings) {
  const refusal = await refusalOf(tx, plan, settings, { toSpend: true });
  if (refusal) throw refusal;
}

/** Puts a plan's messages into the outbox as part of a send, in batches of which the first has `firstBatchId`. */
export function queueMessages(tx, { day, order, messages }, sendId, firstBatchId = newId()) {
  const length = Math.ceil(messages.length / LIMITS.batchSize);
  const batchIds = Array.from({ length }, (_, index) => (index === 0 ? firstBatchId : newId()));
  const rows = messages.map((sms) => [sms.guestId, sms.phone, sms.cardVersion, sms.body, sms.segments]);
  return tx.run(INSERT_MESSAGES, [day.eventId, day.id, sendId, order.kind, batchIds, JSON.stringify(rows)]);
}

const QUEUE_SEND = `
  insert into sends (id, event_id, day_id, kind, template_id, text, language, filter, total, skipped, state, queued_at)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, 'queued', clock())
  on conflict (id) do update
    set state = 'queued', queued_at = clock(), total = excluded.total, skipped = excluded.skipped, guest_ids = null,
      missed_reason = null, language = excluded.language`;

function skippedInPreview({ order, messages, skipped }) {
  if (!order.skipped) return [];
  const earlier = new Map(order.skipped.map((skip) => [skip.guestId, skip]));
  for (const { guestId } of [...messages, ...skipped]) earlier.delete(guestId);
  return earlier.values();
}

async function queueSend(tx, plan, settings, sendId) {
  await requireQueueable(tx, plan, settings);
  const { day, order, messages } = plan;
  const skipped = [...plan.skipped, ...skippedInPreview(plan)];
  const wording = [order.kind, order.templateId, order.text, order.language, order.filter];
  await tx.run(QUEUE_SEND, [sendId, day.eventId, day.id, ...wording, messages.length, JSON.stringify(skipped)]);
  await queueMessages(tx, plan, sendId, sendId);
  return { sendId, queued: messages.length, skipped };
}

/**
 * Queues an order, whole → `{sendId, queued, skipped}`. With `sendId`, it is that stored send which is queued.
 * Every refusal is thrown before anything is written.
 */
export const sendTo = async (tx, day, order, settings, sendId = newId()) =>
  queueSend(tx, await planSend(tx, day, order, settings), settings, sendId);

/** Queues an order as one batch, which is a send of its own with the same id → `{batchId, queued, skipped}`. */
export async function sendBatch(tx, day, order, settings) {
  const plan = await planSend(tx, day, order, settings);
  if (plan.messages.length > LIMITS.batchSize) {
    const message = `A batch goes to at most ${LIMITS.batchSize} guests, and this one has ${plan.messages.length}.`;
    throw new Refusal(422, 'batch_too_large', message);
  }
  const { sendId, ...answer } = await queueSend(tx, plan, settings, newId());
  return { batchId: sendId, ...answer };
}

/** The order that a row of `sends` holds. */
export const orderOf = ({ kind, filter, guestIds, templateId, text, language }) => ({
  kind,
  templateId,
  language,
  filter: filter ?? undefined,
  guestIds: guestIds ?? undefined,
  text: text ?? undefined,
});
