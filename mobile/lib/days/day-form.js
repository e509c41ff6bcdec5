import { z } from 'zod';
import { missingHalf, splitStart } from '@karibu/rules/day-start.js';
import { DAY_LABELS, DAY_TYPES } from '@karibu/rules/day-types.js';
import { instantAt } from '@karibu/rules/local-time.js';
import { daySchema } from '@karibu/rules/schemas.js';

const chosenOrNull = z.string().transform((chosen) => chosen || null);

/** A day as its form holds it: the start is a date and a time at the venue. */
export const dayFormSchema = daySchema
  .omit({ startsAt: true })
  .extend({ date: chosenOrNull, time: chosenOrNull })
  .superRefine((start, context) => {
    const missing = missingHalf(start);
    if (missing) context.addIssue({ code: 'custom', path: [missing.field], message: missing.message });
  });

/** A new day is of the first type that the event lacks. */
export const blankDay = (days) => ({
  type: DAY_TYPES.find((type) => !days.some((day) => day.type === type)) ?? 'other',
  label: '',
  venue: '',
  cardMessage: '',
});

export function toDayForm({ type, label, startsAt, venue, cardMessage }, timeZone) {
  const { date, time } = splitStart(startsAt, timeZone);
  // Left empty, a default label goes on following the type.
  return {
    type,
    label: label === DAY_LABELS[type] ? '' : label,
    date: date ?? '',
    time: time ?? '',
    venue,
    cardMessage,
  };
}

/** The start that the form holds, if it has passed and is not the one that `day` has already. */
export function newStartInThePast({ date, time }, day, timeZone, now) {
  const stored = splitStart(day?.startsAt, timeZone);
  if (!date || !time || (date === stored.date && time === stored.time)) return null;
  const startsAt = instantAt(date, time, timeZone);
  return Date.parse(startsAt) < now ? startsAt : null;
}
