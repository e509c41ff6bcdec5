import { missingDetails } from '../../rules/templates.js';
import { planSend } from './plan.js';

function costOf(segments, { amount, currency }) {
  const [whole, fraction = ''] = amount.split('.');
  const digits = String(BigInt(whole + fraction) * BigInt(segments)).padStart(fraction.length + 1, '0');
  const point = digits.length - fraction.length;
  return { amount: `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, ''), currency };
}

const isLonger = (a, b) => (a.segments - b.segments || a.units - b.units) > 0;

const LAST_REMINDED = `
  select max(created_at) from messages where guest_id = any ($1) and kind = 'reminder' and outcome <= 'delivered'`;

export async function previewSend(tx, day, order, settings) {
  const { messages, skipped } = await planSend(tx, day, order, settings);
  const guestIds = messages.map((message) => message.guestId);
  const segments = messages.reduce((sum, message) => sum + message.segments, 0);
  const longest = messages.reduce((best, message) => (isLonger(message, best) ? message : best), messages[0]);
  return {
    guestIds,
    skipped,
    segments,
    cost: settings.smsPrice ? costOf(segments, settings.smsPrice) : null,
    missing: missingDetails(day),
    sample: longest ? { guestId: longest.guestId, body: longest.body, segments: longest.segments } : null,
    lastRemindedAt: await tx.value(LAST_REMINDED, [guestIds]),
  };
}
