// When a planned reminder is due. `start` is `{startsAt, timeZone}`: the day's start, and the event's zone.
import { z } from 'zod';
import { instant } from './fields.js';
import { LIMITS } from './limits.js';
import { datePlus, instantAt, localDate } from './local-time.js';
import { phrase } from './phrase.js';

const MINUTE_MS = 60_000;
const MORNING = '08:00';

function between(least, most, key) {
  const message = phrase(key, { least, most });
  return z.int(message).min(least, message).max(most, message);
}
const time = z.string('rules.planned.time').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'rules.planned.time');

export const whenSchema = z.union(
  [
    z.strictObject({ daysBefore: between(0, LIMITS.daysBefore, 'rules.planned.daysBefore'), time }),
    z.strictObject({ daysAfter: between(1, LIMITS.daysAfter, 'rules.planned.daysAfter'), time }),
    z.strictObject({ minutesAfterStart: between(0, LIMITS.minutesAfterStart, 'rules.planned.minutesAfterStart') }),
    z.strictObject({ at: instant('rules.planned.theTime') }),
  ],
  'rules.planned.when',
);

/** The ISO instant that `when` names. Null if it counts from a start that the day does not have. */
export function dueAt(when, { startsAt, timeZone }) {
  if (when.at) return new Date(when.at).toISOString();
  if (!startsAt) return null;
  if (!when.time) return new Date(new Date(startsAt).getTime() + when.minutesAfterStart * MINUTE_MS).toISOString();
  return instantAt(datePlus(localDate(startsAt, timeZone), when.daysAfter ?? -when.daysBefore), when.time, timeZone);
}

export const isBeforeStart = (due, { startsAt }) => Boolean(startsAt) && new Date(due) < new Date(startsAt);

/** Why nothing can be planned for `when` → `{code, message}`, or undefined. */
export function whenProblem(when, start, now) {
  const due = dueAt(when, start);
  if (!due) return { code: 'missing_detail', message: 'rules.planned.noStart' };
  return new Date(due) > new Date(now) ? undefined : { code: 'already_past', message: 'rules.planned.alreadyPast' };
}

const planned = (templateId, filter, when) => ({ kind: 'reminder', filter, templateId, when });

const USUAL_PLAN = [
  planned('ask', 'no_answer', { daysBefore: 7, time: '10:00' }),
  planned('reminder', 'all', { daysBefore: 1, time: '18:00' }),
  planned('reminder', 'all', { daysBefore: 0, time: MORNING }),
];

/** The orders that most hosts want, without those that have passed or would not come before the start. */
export const usualPlan = (start, now) =>
  USUAL_PLAN.filter(({ when }) => !whenProblem(when, start, now) && isBeforeStart(dueAt(when, start), start));

export const LATECOMERS = planned('reminder', 'not_arrived', { minutesAfterStart: 30 });

export const THANKS = planned('thanks', 'arrived', { daysAfter: 1, time: '10:00' });

/** The `when` of tomorrow morning at the venue, by which today's limit has lifted. */
export const nextMorning = (now, timeZone) => ({
  at: instantAt(datePlus(localDate(now, timeZone), 1), MORNING, timeZone),
});
