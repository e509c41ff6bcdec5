// Why a mailing cannot be queued. The preview says so, and a send is refused with the same.
import { SKIP_REASONS, skipPhrase } from '../../rules/audiences.js';
import { phrase } from '../../rules/phrase.js';
import { Refusal } from '../refusal.js';

/** The commonest reason among `skipped`, or undefined if there are none. */
export function commonestReason(skipped) {
  const counts = new Map(SKIP_REASONS.map((reason) => [reason, 0]));
  for (const { reason } of skipped) counts.set(reason, counts.get(reason) + 1);
  const [[reason, count]] = [...counts].sort(([, a], [, b]) => b - a);
  return count > 0 ? reason : undefined;
}

function nobodyLeft({ skipped, tooLongBy }) {
  const code = commonestReason(skipped);
  if (!code) return new Refusal(422, 'no_recipients', 'server.sending.nobody', { skipped });
  return new Refusal(422, code, skipPhrase(code), { skipped, ...(code === 'too_long' && { tooLongBy }) });
}

/** The segments that an event's creator has used of the limit. With `toSpend`, others wait until `tx` ends. */
export const segmentsSpent = (tx, eventId, toSpend) => tx.value('select segments_spent($1, $2)', [eventId, toSpend]);

async function overBudget(tx, { scene, segments: needed }, { smsDailyLimit: limit }, toSpend) {
  const used = await segmentsSpent(tx, scene.day.eventId, toSpend);
  if (used + needed <= limit) return undefined;
  const message = phrase('server.sending.overBudget', { needed, left: Math.max(limit - used, 0), limit });
  return new Refusal(422, 'sms_budget', message, { limit, used, needed });
}

/** The Refusal of this mailing, or undefined. With `toSpend`, the budget is held until the transaction ends. */
export async function refusalOf(tx, mailing, settings, { toSpend = false } = {}) {
  if (mailing.messages.length === 0) return nobodyLeft(mailing);
  return settings.practice ? undefined : overBudget(tx, mailing, settings, toSpend);
}
