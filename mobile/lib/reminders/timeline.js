// The timeline is a day's reminders in order. `dayStart` is `{startsAt, timeZone}`.
import { localDate } from '@karibu/rules/local-time.js';
import { dueAt, isBeforeStart, LATECOMERS, THANKS, usualPlan, whenProblem } from '@karibu/rules/planned.js';
import { isReadyMadeReminder } from '@karibu/rules/templates.js';

export const instantOf = (send) => Date.parse(send.queuedAt ?? send.dueAt ?? send.createdAt);
const soonestFirst = (a, b) => instantOf(a) - instantOf(b);

export const dayStartOf = ({ startsAt }, { timeZone }) => ({ startsAt, timeZone });

/** A day's reminders → `{missed, planned, sent}`: the first two soonest first, and the last newest first. */
export function timelineOf(sends) {
  const reminders = sends.filter(({ kind }) => kind === 'reminder').sort(soonestFirst);
  return {
    missed: reminders.filter(({ state }) => state === 'missed'),
    planned: reminders.filter(({ state }) => state === 'planned'),
    sent: reminders.filter(({ queuedAt }) => queuedAt).reverse(),
  };
}

const sayingOf = ({ dueAt, templateId, text, language }) => JSON.stringify([dueAt, templateId, text?.trim(), language]);

function shareGuests(one, other) {
  if (one.guestIds && other.guestIds) {
    const named = new Set(one.guestIds);
    return other.guestIds.some((id) => named.has(id));
  }
  const isForMost = ({ filter, guestIds }) => ['all', 'expected'].includes(filter) && !guestIds;
  return one.filter === other.filter || [one, other].some(isForMost);
}

const twinsOf = (send, planned) =>
  planned.filter((other) => other.id !== send.id && sayingOf(other) === sayingOf(send) && shareGuests(send, other));

/** Whether another of the `planned` sends says the same at the same time to some of this one's guests. */
export const isDoubled = (send, planned) => twinsOf(send, planned).length > 0;

/** Those of `send.guestIds` to whom none of the `planned` sends says the same at the same time. */
export function notPlannedYet(send, planned) {
  const twins = twinsOf(send, planned);
  const covered = new Set(twins.flatMap(({ guestIds }) => guestIds ?? send.guestIds));
  return send.guestIds.filter((id) => !covered.has(id));
}

// A step whose hour or words the host has changed still stands for that step.
function standsFor(send, step, dayStart) {
  const [date, stepDate] = [instantOf(send), dueAt(step.when, dayStart)].map((at) => localDate(at, dayStart.timeZone));
  const isAlike = isReadyMadeReminder(send) || send.when?.time === step.when.time;
  return date === stepDate && isAlike && !send.guestIds && isBeforeStart(instantOf(send), dayStart);
}

/** The ready-made orders that the day still lacks → `{usual, extras}`: steps of the usual plan, and single ones. */
export function offersFor({ planned, sent }, dayStart, now) {
  const made = [...planned, ...sent];
  const lacks = (order, isIt) => (whenProblem(order.when, dayStart, now) || made.some(isIt) ? [] : [order]);
  return {
    usual: usualPlan(dayStart, now).flatMap((step) => lacks(step, (send) => standsFor(send, step, dayStart))),
    extras: [
      ...lacks(LATECOMERS, (send) => send.filter === LATECOMERS.filter && !isBeforeStart(instantOf(send), dayStart)),
      ...lacks(THANKS, (send) => send.templateId === THANKS.templateId),
    ],
  };
}
