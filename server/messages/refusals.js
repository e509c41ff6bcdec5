// Why a plan cannot be queued. The preview says so, and a send is refused with the same.
import { SKIP_REASONS } from '../../rules/audiences.js';
import { Refusal } from '../refusal.js';

const figure = (count) => count.toLocaleString('en-US');

function nobodyLeft({ skipped, tooLongBy }) {
  if (skipped.length === 0) return new Refusal(422, 'no_recipients', 'There is nobody to send this to.', { skipped });
  const counts = new Map(Object.keys(SKIP_REASONS).map((reason) => [reason, 0]));
  for (const { reason } of skipped) counts.set(reason, counts.get(reason) + 1);
  const [[code]] = [...counts].sort(([, a], [, b]) => b - a);
  return new Refusal(422, code, SKIP_REASONS[code], { skipped, ...(code === 'too_long' && { tooLongBy }) });
}

async function overBudget(tx, { day, segments: needed }, { smsDailyLimit: limit }, toSpend) {
  const used = await tx.value('select segments_spent($1, $2)', [day.eventId, toSpend]);
  if (used + needed <= limit) return undefined;
  const message =
    `This would be charged as ${figure(needed)} SMS, and only ${figure(Math.max(limit - used, 0))} are left of the ` +
    `${figure(limit)} allowed in 24 hours. Send to fewer guests, wait, or ask whoever runs this server.`;
  return new Refusal(422, 'sms_budget', message, { limit, used, needed });
}

/** The Refusal of this plan, or undefined. With `toSpend`, the budget is held until the transaction ends. */
export async function refusalOf(tx, plan, settings, { toSpend = false } = {}) {
  if (plan.messages.length === 0) return nobodyLeft(plan);
  return settings.practice ? undefined : overBudget(tx, plan, settings, toSpend);
}
