import { LATECOMERS, usualPlan, whenProblem } from '@karibu/rules/planned.js';

const instantOf = (send) => Date.parse(send.queuedAt ?? send.dueAt ?? send.createdAt);
const soonestFirst = (a, b) => instantOf(a) - instantOf(b);

/** A day's reminders → `{missed, planned, sent}`: the first two soonest first, and the last newest first. */
export function timelineOf(sends) {
  const reminders = sends.filter(({ kind }) => kind === 'reminder').sort(soonestFirst);
  return {
    missed: reminders.filter(({ state }) => state === 'missed'),
    planned: reminders.filter(({ state }) => state === 'planned'),
    sent: reminders.filter(({ queuedAt }) => queuedAt).reverse(),
  };
}

export const isBeforeStart = (send, { startsAt }) => !startsAt || Date.parse(send.dueAt) < Date.parse(startsAt);

const sayingOf = ({ dueAt, templateId, text, language }) => JSON.stringify([dueAt, templateId, text, language]);

function shareGuests(one, other) {
  if (one.guestIds && other.guestIds) {
    const named = new Set(one.guestIds);
    return other.guestIds.some((id) => named.has(id));
  }
  return one.filter === other.filter || [one, other].some(({ filter, guestIds }) => filter === 'all' && !guestIds);
}

/** Whether another of the `planned` sends says the same at the same time to some of this one's guests. */
export const isDoubled = (send, planned) =>
  planned.some((other) => other.id !== send.id && sayingOf(other) === sayingOf(send) && shareGuests(send, other));

/** The ready-made plans that are still of use → `{usual, latecomers}`, each a list of orders that may be empty. */
export function offersFor({ planned, sent }, place, now) {
  const callsLatecomers = (send) => send.filter === LATECOMERS.filter && instantOf(send) >= Date.parse(place.startsAt);
  const needsLatecomers = !whenProblem(LATECOMERS.when, place, now) && ![...planned, ...sent].some(callsLatecomers);
  return {
    usual: planned.some((send) => isBeforeStart(send, place)) ? [] : usualPlan(place, now),
    latecomers: needsLatecomers ? [LATECOMERS] : [],
  };
}
