import { LIMITS } from '../../rules/limits.js';
import { keyReused } from '../refusal.js';
import { newId, sha256 } from '../secrets.js';
import { planSend } from './plan.js';

export const NOBODY_LEFT = {
  already_invited: 'Already invited. Only an invitation that failed or was never sent can be sent.',
  not_invited: 'Send the invitation first. A reminder goes only to a guest whose invitation was sent.',
  reminder_limit: `The limit is ${LIMITS.remindersPerDay} reminders a guest a day. It lifts at midnight at the venue.`,
  opted_out: 'Reminders were stopped from the card.',
  may_have_arrived: 'The last message may already have arrived. To send it again, choose the guest by name.',
  too_long: `The text is longer than ${LIMITS.smsSegments} SMS segments. Shorten it.`,
  not_found: 'The chosen guests are not on this list.',
};

function refusalOf({ messages, skipped }) {
  if (messages.length > LIMITS.batchSize) {
    const message = `A batch goes to at most ${LIMITS.batchSize} guests, and this one has ${messages.length}.`;
    return { code: 'batch_too_large', message };
  }
  if (messages.length > 0) return null;
  if (skipped.length === 0) return { code: 'no_recipients', message: 'There is nobody to send this to.', skipped };

  const countOf = (reason) => skipped.filter((skip) => skip.reason === reason).length;
  const [code] = Object.keys(NOBODY_LEFT).sort((a, b) => countOf(b) - countOf(a));
  return { code, message: NOBODY_LEFT[code], skipped };
}

async function queue(tx, day, order, settings) {
  const plan = await planSend(tx, day, order, settings);
  const refusal = refusalOf(plan);
  if (refusal) return { status: 422, answer: refusal };

  const batchId = newId();
  const shared = [day.eventId, day.id, batchId, order.kind];
  await tx.run(
    'insert into batches (event_id, day_id, id, kind, template_id, text, language) values ($1, $2, $3, $4, $5, $6, $7)',
    [...shared, order.templateId, order.text, plan.language],
  );
  await tx.run(
    `insert into messages (event_id, day_id, batch_id, kind, id, guest_id, phone, card_version, body, segments)
     select $1, $2, $3, $4, * from json_to_recordset($5) as given (
       id text, "guestId" text, phone text, "cardVersion" int, body text, segments int
     )`,
    [...shared, JSON.stringify(plan.messages.map((message) => ({ id: newId(), ...message })))],
  );
  return { status: 200, answer: { batchId, queued: plan.messages.length, skipped: plan.skipped } };
}

/**
 * Queues a batch → `{status, answer}`. A `key` that was used before gets its first answer again, a refusal too,
 * or a retry after midnight would send what the host was told had not gone. Needs the event's lock.
 */
export async function sendBatch(tx, { day, order, key, settings }) {
  if (!key) return queue(tx, day, order, settings);

  const requestHash = sha256(JSON.stringify([day.id, order]));
  const first = await tx.row('select * from send_requests where user_id = my_id() and key = $1', [key]);
  if (first && !first.requestHash.equals(requestHash)) throw keyReused();
  if (first) return first;

  const { status, answer } = await queue(tx, day, order, settings);
  await tx.run(
    'insert into send_requests (user_id, key, event_id, request_hash, status, answer) values (my_id(), $1, $2, $3, $4, $5)',
    [key, day.eventId, requestHash, status, answer],
  );
  return { status, answer };
}
