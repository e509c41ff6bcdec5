import { missingDetails } from '../../rules/templates.js';
import { refusalOf } from './refusals.js';

/** What so many segments cost at the operator's price, or null where there is none. */
export function costOf(segments, { smsPrice }) {
  if (!smsPrice) return null;
  const [whole, fraction = ''] = smsPrice.amount.split('.');
  const digits = String(BigInt(whole + fraction) * BigInt(segments)).padStart(fraction.length + 1, '0');
  const point = digits.length - fraction.length;
  const amount = `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, '');
  return { amount, currency: smsPrice.currency };
}

const isLonger = (a, b) => (a.segments - b.segments || a.units - b.units) > 0;

/** The longest SMS of a plan, or null. */
export function sampleOf({ messages }) {
  const longest = messages.reduce((best, message) => (isLonger(message, best) ? message : best), messages[0]);
  return longest ? { guestId: longest.guestId, body: longest.body, segments: longest.segments } : null;
}

const LAST_REMINDED = `
  select max(created_at) from messages where guest_id = any ($1) and kind = 'reminder' and outcome <= 'delivered'`;

export async function previewOf(tx, plan, settings) {
  const { day, messages, skipped, segments, tooLongBy, inDoubt, places } = plan;
  const guestIds = messages.map((message) => message.guestId);
  const refusal = await refusalOf(tx, plan, settings);
  return {
    guestIds,
    skipped,
    segments,
    cost: costOf(segments, settings),
    missing: missingDetails(day),
    sample: sampleOf(plan),
    lastRemindedAt: await tx.value(LAST_REMINDED, [guestIds]),
    tooLongBy,
    inDoubt,
    places,
    // The preview names the skipped already.
    refusal: refusal ? { ...refusal.body, skipped: undefined } : null,
  };
}
