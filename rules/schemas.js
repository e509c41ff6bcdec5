// What each form and each route accepts, declared once for both.
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { DAY_TYPES } from './day-types.js';
import { headCount, id, instant, line, paragraph, phone, phoneText, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';
import { isTimeZone } from './local-time.js';

export const signInCode = z
  .string('Enter the 6-digit code.')
  .overwrite((text) => text.replace(/[\p{Cf}\s-]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const currencyCode = z
  .string('Choose a currency.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'A currency is three letters, such as TZS.');

export const language = z.enum(['en', 'sw'], 'The language must be en or sw.');

export const profileSchema = z.object({ displayName: requiredLine('Your name', LIMITS.displayName) });

export const eventSchema = z.object({
  title: requiredLine('The title'),
  hostNames: requiredLine("The hosts' name"),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone such as Africa/Dar_es_Salaam.').optional(),
  country: z
    .string()
    .toUpperCase()
    .refine((code) => isSupportedCountry(code), 'Choose a country, such as TZ.')
    .optional(),
  currency: currencyCode.optional(),
  language: language.optional(),
});

export const daySchema = z.object({
  type: z.enum(DAY_TYPES, `The type must be one of ${DAY_TYPES.join(', ')}.`),
  label: line('The label', LIMITS.name).optional(),
  startsAt: instant('The start').nullish(),
  venue: line('The venue', LIMITS.venue).optional(),
  cardMessage: paragraph('The card message', LIMITS.cardMessage).optional(),
});

/** A guest whose phone is still as typed, since reading it takes the event's country. */
export const typedGuestSchema = z.object({
  name: requiredLine('The name'),
  phone: phoneText,
  partySize: headCount('The party size').optional(),
  notes: paragraph('The notes', LIMITS.notes).optional(),
});

export const ALREADY_LISTED = 'Already on this list';

/** `phoneOptions` is `{country, practice}`. */
export const guestSchema = (phoneOptions) => typedGuestSchema.extend({ phone: phone(phoneOptions) });

export const typedMemberSchema = z.object({
  phone: phoneText,
  role: z.enum(['editor', 'scanner'], {
    error: ({ input }) => (input === '' ? 'Choose a role.' : 'The role must be editor or scanner.'),
  }),
  dayIds: z.array(id).max(LIMITS.daysPerEvent, `An event has at most ${LIMITS.daysPerEvent} days.`).optional(),
});

export const SCANNER_NEEDS_DAY = 'Choose at least one day for this scanner.';

/** `phoneOptions` is `{country, practice}`. */
export const memberSchema = (phoneOptions) =>
  typedMemberSchema
    .extend({ phone: phone(phoneOptions) })
    .refine(({ role, dayIds }) => role !== 'scanner' || dayIds?.length > 0, {
      path: ['dayIds'],
      error: SCANNER_NEEDS_DAY,
    });
