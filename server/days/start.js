import { missingHalf, splitStart } from '../../rules/day-start.js';
import { instantAt } from '../../rules/local-time.js';
import { invalid } from '../refusal.js';

/** A day's fields with `startsAt` in place of `date` and `time`. The one that is not given stays as `day` has it. */
export async function withStart(tx, day, { date, time, ...fields }) {
  if (date === undefined && time === undefined) return fields;
  if ('startsAt' in fields) throw invalid('server.days.twoStarts', 'startsAt');

  const timeZone = await tx.value('select time_zone from events where id = $1', [day.eventId]);
  const stored = splitStart(day.startsAt, timeZone);
  const start = { date: date === undefined ? stored.date : date, time: time === undefined ? stored.time : time };
  const missing = missingHalf(start);
  if (missing) throw invalid(missing.message, missing.field);
  return { ...fields, startsAt: start.date ? instantAt(start.date, start.time, timeZone) : null };
}
