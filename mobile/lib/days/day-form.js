import { z } from 'zod';
import { DAY_LABELS, DAY_TYPES } from '@karibu/rules/day-types.js';
import { formatLocal, instantAt, localDate } from '@karibu/rules/local-time.js';
import { daySchema } from '@karibu/rules/schemas.js';

/** A day as its form holds it: the start is a date and a time at the venue. */
export const dayFormSchema = daySchema
  .omit({ startsAt: true })
  .extend({ date: z.string(), time: z.string() })
  .refine(({ date, time }) => date || !time, { path: ['date'], error: 'Choose the date too.' })
  .refine(({ date, time }) => time || !date, { path: ['time'], error: 'Choose the time too.' });

/** A new day is of the first type that the event lacks. */
export const blankDay = (days) => ({
  type: DAY_TYPES.find((type) => !days.some((day) => day.type === type)) ?? 'other',
  label: '',
  venue: '',
  cardMessage: '',
});

export const toDayForm = ({ type, label, startsAt, venue, cardMessage }, timeZone) => ({
  type,
  // Left empty, a default label goes on following the type.
  label: label === DAY_LABELS[type] ? '' : label,
  date: startsAt ? localDate(startsAt, timeZone) : '',
  time: startsAt ? formatLocal(startsAt, timeZone, 'HH:mm') : '',
  venue,
  cardMessage,
});

/** What to send for the form's `values`, of which `changes` are to be saved. */
export function fromDayForm(values, changes, timeZone) {
  const { date, time, ...fields } = changes;
  if ('type' in changes || 'label' in changes) fields.label = values.label || DAY_LABELS[values.type];
  if (date !== undefined || time !== undefined) {
    fields.startsAt = values.date ? instantAt(values.date, values.time, timeZone) : null;
  }
  return fields;
}
