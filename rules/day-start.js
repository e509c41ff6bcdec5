// A day's start as a host sets it: a date and a time on the venue's clocks, either of which can change alone.
import { z } from 'zod';
import { formatLocal, localDate } from './local-time.js';

const DATE = 'rules.fields.date';

export const startFields = {
  date: z.iso
    .date(DATE)
    .refine((date) => date >= '1970' && date < '3000', DATE)
    .nullish(),
  time: z.iso.time({ precision: -1, error: 'rules.fields.time' }).nullish(),
};

/** The instant `startsAt` as `{date, time}`, both null when there is none. */
export const splitStart = (startsAt, timeZone) => ({
  date: startsAt ? localDate(startsAt, timeZone) : null,
  time: startsAt ? formatLocal(startsAt, timeZone, 'HH:mm') : null,
});

/** `{field, message}` for a start that has only one of its halves. */
export function missingHalf({ date, time }) {
  if (Boolean(date) === Boolean(time)) return undefined;
  return date ? { field: 'time', message: 'rules.fields.timeToo' } : { field: 'date', message: 'rules.fields.dateToo' };
}
