// What each form and each route accepts, declared once for both.
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { DAY_TYPES } from './day-types.js';
import { headCount, id, instant, line, paragraph, phone, phoneText, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';
import { isTimeZone } from './local-time.js';
import { phrase } from './phrase.js';
import { LANGUAGE_CODES } from './translator.js';

export const signInCode = z
  .string('rules.fields.signInCode')
  .overwrite((text) => text.replace(/[\p{Cf}\s-]/gu, ''))
  .regex(/^\d{6}$/, 'rules.fields.signInCode');

export const currencyCode = z
  .string('rules.fields.noCurrency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'rules.fields.currency');

export const language = z.enum(LANGUAGE_CODES, 'rules.fields.language');

export const profileSchema = z.object({ displayName: requiredLine('rules.fields.names.yourName', LIMITS.displayName) });

export const eventSchema = z.object({
  title: requiredLine('rules.fields.names.title'),
  hostNames: requiredLine('rules.fields.names.hostNames'),
  timeZone: z.string().refine(isTimeZone, 'rules.fields.timeZone').optional(),
  country: z
    .string()
    .toUpperCase()
    .refine((code) => isSupportedCountry(code), 'rules.fields.country')
    .optional(),
  currency: currencyCode.optional(),
  language: language.optional(),
  contactPhone: phoneText.nullish(),
});

export const daySchema = z.object({
  type: z.enum(DAY_TYPES, phrase('rules.fields.dayType', { types: DAY_TYPES.join(', ') })),
  label: line('rules.fields.names.label', LIMITS.name).optional(),
  startsAt: instant('rules.fields.names.start').nullish(),
  venue: line('rules.fields.names.venue', LIMITS.venue).optional(),
  cardMessage: paragraph('rules.fields.names.cardMessage', LIMITS.cardMessage).optional(),
});

/** A guest whose phone is still as typed, since reading it takes the event's country. Null is a guest with none. */
export const typedGuestSchema = z.object({
  name: requiredLine('rules.fields.names.name'),
  phone: phoneText.nullable(),
  partySize: headCount('rules.fields.names.partySize').optional(),
  notes: paragraph('rules.fields.names.notes', LIMITS.notes).optional(),
});

/** `phoneOptions` is `{country, practice}`. */
export const guestSchema = (phoneOptions) => typedGuestSchema.extend({ phone: phone(phoneOptions).nullable() });

export const typedMemberSchema = z.object({
  phone: phoneText,
  role: z.enum(['editor', 'scanner'], {
    error: ({ input }) => (input === '' ? 'rules.fields.noRole' : 'rules.fields.role'),
  }),
  dayIds: z
    .array(id)
    .max(LIMITS.daysPerEvent, phrase('rules.fields.tooManyDays', { most: LIMITS.daysPerEvent }))
    .optional(),
});

export const SCANNER_NEEDS_DAY = 'rules.fields.scannerNeedsDay';

/** `phoneOptions` is `{country, practice}`. */
export const memberSchema = (phoneOptions) =>
  typedMemberSchema
    .extend({ phone: phone(phoneOptions) })
    .refine(({ role, dayIds }) => role !== 'scanner' || dayIds?.length > 0, {
      path: ['dayIds'],
      error: SCANNER_NEEDS_DAY,
    });
