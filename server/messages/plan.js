import { FILTERS, reasonToSkip } from '../../rules/audiences.js';
import { mayHaveArrived } from '../../rules/delivery.js';
import { LIMITS } from '../../rules/limits.js';
import { charactersOver, createRenderer, dayProblem } from '../../rules/templates.js';
import { cardLinkBase } from '../guests/cards.js';
import { Refusal } from '../refusal.js';
import { readCandidates } from './audiences.js';

/** What a text is written from, besides its guest → `{day, event, now}`. It refuses an event that may not send. */
export async function readScene(tx, day, { smsOwners }) {
  const { maySend, now, ...event } = await tx.row(
    'select host_names, time_zone, language, may_send(e, $2) as may_send, clock() as now from events e where id = $1',
    [day.eventId, smsOwners],
  );
  if (maySend) return { day, event, now };
  throw new Refusal(403, 'sms_not_enabled', 'SMS is not enabled for this event. Ask whoever runs this server.');
}

/** `(guest) → sms`, in this wording and for this scene. */
export function writerFor({ templateId, text, language }, scene, settings) {
  const render = createRenderer({ templateId, text, language, ...scene });
  const linkBase = cardLinkBase(settings);
  return ({ name, cardKey, doorCode, partySize }) =>
    render({ name, link: linkBase + cardKey, code: doorCode, partySize });
}

/** Refuses a wording that cannot be said of the scene's day. */
export function requireSayable(order, { day, now }) {
  const problem = dayProblem(order, day, now);
  if (problem) throw new Refusal(422, problem.code, problem.message, order.text && { field: 'text' });
}

/**
 * Who of `guests` would get what, and who would not. `guestIds`, where given, are all who were asked for. It asks
 * nothing of the database, so one reading of the guests can serve several plans.
 */
export function planFor({ scene, order, guests, guestIds = [], settings, whySkip = reasonToSkip }) {
  requireSayable(order, scene);
  const language = order.language ?? scene.event.language;
  const write = writerFor({ ...order, language }, scene, settings);
  const absent = new Set(guestIds);
  for (const guest of guests) absent.delete(guest.id);

  const plan = {
    day: scene.day,
    order: { ...order, language },
    messages: [],
    skipped: [...absent].map((guestId) => ({ guestId, reason: 'not_found' })),
    segments: 0,
    tooLongBy: 0,
    inDoubt: 0,
    places: order.kind === 'reminder' ? Array(LIMITS.remindersPerDay + 1).fill(0) : null,
  };
  for (const guest of guests) {
    const { id: guestId, phone, cardVersion } = guest;
    const reason = whySkip(guest, order);
    if (plan.places && (!reason || reason === 'reminder_limit')) plan.places[guest.remindersToday] += 1;
    const sms = reason ? null : write(guest);
    if (!sms?.fits) {
      plan.skipped.push({ guestId, reason: reason ?? 'too_long' });
      if (sms) plan.tooLongBy = Math.max(plan.tooLongBy, charactersOver(sms));
      continue;
    }
    plan.messages.push({ guestId, phone, cardVersion, body: sms.body, segments: sms.segments, units: sms.units });
    plan.segments += sms.segments;
    if (order.kind === 'invite' && mayHaveArrived({ errorCode: guest.inviteErrorCode })) plan.inDoubt += 1;
  }
  return plan;
}

/** Those of a day's `guests` whom the order asks for. One who is named and does not fit the filter is skipped later. */
export function chosenBy({ kind, filter, guestIds }, guests) {
  if (!guestIds) return guests.filter(FILTERS[kind][filter]);
  const named = new Set(guestIds);
  return guests.filter((guest) => named.has(guest.id));
}

/** `planSend`, for a scene that has been read already. */
export async function planIn(tx, scene, order, settings) {
  const { guestIds, filter } = order;
  const guests = await readCandidates(tx, scene.day, { guestIds, withLastReminder: filter === 'failed' });
  return planFor({ scene, order, guests: chosenBy(order, guests), guestIds, settings });
}

/** The plan for an order. The preview shows this very plan, and a send queues it. */
export const planSend = async (tx, day, order, settings) =>
  planIn(tx, await readScene(tx, day, settings), order, settings);
