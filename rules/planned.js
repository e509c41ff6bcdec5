// When a planned reminder is due. A `place` is `{startsAt, timeZone}`: the day's start, and the event's zone.
import { z } from 'zod';
import { instant } from './fields.js';
import { LIMITS } from './limits.js';
import { DAY_MS, instantAt, localDate } from './local-time.js';

const MINUTE_MS = 60_000;
const MORNING = '08:00';

const upTo = (most, message) => z.int(message).min(0, message).max(most, message);
const TIME = 'The time must be HH:mm, such as 18:00.';

export const whenSchema = z.union(
  [
    z.strictObject({
      daysBefore: upTo(LIMITS.daysBefore, `A reminder can be planned 0 to ${LIMITS.daysBefore} days before.`),
      time: z.string(TIME).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME),
    }),
    z.strictObject({
      minutesAfterStart: upTo(
        LIMITS.minutesAfterStart,
        `A reminder can be planned 0 to ${LIMITS.minutesAfterStart} minutes after the start.`,
      ),
    }),
    z.strictObject({ at: instant('The time') }),
  ],
  'Say when as {daysBefore, time}, {minutesAfterStart} or {at}.',
);

const datePlus = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** The ISO instant that `when` names. Null if it counts from a start that the day does not have. */
export function dueAt(when, { startsAt, timeZone }) {
  if (when.at) return new Date(when.at).toISOString();
  if (!startsAt) return null;
  if (when.time) return instantAt(datePlus(localDate(startsAt, timeZone), -when.daysBefore), when.time, timeZone);
  return new Date(new Date(startsAt).getTime() + when.minutesAfterStart * MINUTE_MS).toISOString();
}

/** Why nothing can be planned for `when` → `{code, message}`, or undefined. */
export function whenProblem(when, place, now) {
  const due = dueAt(when, place);
  if (!due) return { code: 'missing_detail', message: 'This day has no date and time yet, so add those first.' };
  if (new Date(due) > new Date(now)) return undefined;
  return { code: 'already_past', message: 'That time has already passed at the venue. Choose a later one.' };
}

const reminder = (filter, when) => ({ kind: 'reminder', filter, templateId: 'reminder', when });

const USUAL_TIMES = [
  { daysBefore: 7, time: '10:00' },
  { daysBefore: 1, time: '18:00' },
  { daysBefore: 0, time: MORNING },
];

/** The orders that most hosts want, without those that have passed or would not come before the start. */
export const usualPlan = (place, now) =>
  USUAL_TIMES.filter(
    (when) => !whenProblem(when, place, now) && new Date(dueAt(when, place)) < new Date(place.startsAt),
  ).map((when) => reminder('all', when));

export const LATECOMERS = reminder('not_arrived', { minutesAfterStart: 30 });

/** The `when` of tomorrow morning at the venue, by which today's limit has lifted. */
export const nextMorning = (now, timeZone) => ({
  at: instantAt(datePlus(localDate(now, timeZone), 1), MORNING, timeZone),
});
