import { isAtNight } from '../../rules/day-hours.js';
import { detailsToldBy, staleDetailsOf } from '../../rules/details.js';
import { inWords } from '../../rules/phrase.js';
import { isBeforeStart, nextMorning } from '../../rules/planned.js';
import { mayHaveReminded } from '../../rules/standing.js';
import { dayProblem, missingDetails } from '../../rules/templates.js';
import { refusalOf } from './refusals.js';
import { sceneAt } from './writer.js';

/** What so many segments cost at the operator's price, or null where there is none. */
export function costOf(segments, { smsPrice }) {
  if (!smsPrice) return null;
  const [whole, fraction = ''] = smsPrice.amount.split('.');
  const digits = String(BigInt(whole + fraction) * BigInt(segments)).padStart(fraction.length + 1, '0');
  const point = digits.length - fraction.length;
  const amount = `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, '');
  return { amount, currency: smsPrice.currency };
}

const isLonger = ({ sms: a }, { sms: b }) => (a.segments - b.segments || a.units - b.units) > 0;

/** The longest SMS of a mailing, or null. */
export function sampleOf({ messages }) {
  const longest = messages.reduce((best, message) => (isLonger(message, best) ? message : best), messages[0]);
  return longest ? { guestId: longest.guest.id, body: longest.sms.body, segments: longest.sms.segments } : null;
}

/** When an order could go to those who are at today's limit, or null if tomorrow morning would be too late for it. */
export function morningFor(order, scene) {
  const { at } = nextMorning(scene.now, scene.event.timeZone);
  const hasStartedByThen = isBeforeStart(scene.now, scene.day) && !isBeforeStart(at, scene.day);
  return order.kind !== 'reminder' || hasStartedByThen || dayProblem(order, sceneAt(scene, at)) ? null : at;
}

function lastRemindedAt({ messages }) {
  const at = messages.reduce((last, { guest }) => Math.max(last, guest.messages.findLast(mayHaveReminded)?.at ?? 0), 0);
  return at ? new Date(at).toISOString() : null;
}

function staleDetails({ order, scene }) {
  const earlier = order.text && [...scene.sends.values()].find(({ text }) => text === order.text);
  return earlier
    ? staleDetailsOf({ ...order, wordsRevision: earlier.wordsRevision, tells: detailsToldBy(order) }, scene)
    : [];
}

export async function previewOf(tx, mailing, settings, t) {
  const { scene, order, messages, skipped, segments, tooLongBy, inDoubt, places } = mailing;
  const refusal = await refusalOf(tx, mailing, settings);
  return {
    guestIds: messages.map(({ guest }) => guest.id),
    skipped,
    segments,
    cost: costOf(segments, settings),
    missing: missingDetails(scene.day),
    sample: sampleOf(mailing),
    lastRemindedAt: lastRemindedAt(mailing),
    tooLongBy,
    inDoubt,
    places,
    atNight: isAtNight(scene.day, scene.event.timeZone, scene.now),
    morningAt: morningFor(order, scene),
    staleDetails: staleDetails(mailing),
    // The preview names the skipped already.
    refusal: refusal ? { ...refusal.body, message: inWords(refusal.body.message, t), skipped: undefined } : null,
  };
}
