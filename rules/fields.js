import { z } from 'zod';
import { LIMITS } from './limits.js';
import { readPhone } from './phone.js';
import { phrase } from './phrase.js';

// PostgreSQL cannot store NUL or half a surrogate pair, and direction marks come along with text pasted from chats.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const VISIBLE = /[^\p{Cf}\s]/u;

const tidy = (text) => text.replace(UNSTORABLE, '').trim();

/** Text that may be empty and may span lines. `what` is the key of its name in messages. */
export const paragraph = (what, most) =>
  z
    .string(phrase('rules.fields.notText', { what }))
    .overwrite(tidy)
    .refine(
      (text) => text.length <= most || (text.length <= 2 * most && [...text].length <= most),
      phrase('rules.fields.tooLong', { what, most }),
    );

/** One line of text that may be empty. */
export const line = (what, most) =>
  z
    .string(phrase('rules.fields.notText', { what }))
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(paragraph(what, most));

/** One line of text that must say something. */
export const requiredLine = (what, most = LIMITS.name) =>
  z
    .string(phrase('rules.fields.needed', { what }))
    .pipe(line(what, most))
    .refine((text) => VISIBLE.test(text), phrase('rules.fields.needed', { what }));

/** A whole number from 1 to `most`, given as a number or as typed digits. */
export function headCount(what, most = LIMITS.partySize) {
  const message = phrase('rules.fields.notACount', { what, most });
  // A form shows the message of one of the branches, so each has it.
  return z
    .union([z.number(message), z.string(message).trim().regex(/^\d+$/, message).transform(Number)], message)
    .pipe(z.int(message).min(1, message).max(most, message));
}

/** A field read by `read`, which answers `{[key]: value}` or `{error}`. */
export const readBy = (input, read, key) =>
  input.transform((value, context) => {
    const result = read(value);
    if (result.error) context.addIssue({ code: 'custom', message: result.error });
    return result[key];
  });

export const phoneText = z.string('rules.phone.empty');

/** A phone number as typed → E.164. `options` are those of `readPhone`. */
export const phone = (options) => readBy(phoneText, (text) => readPhone(text, options), 'phone');

export const id = z.string('rules.fields.idNotText').regex(/^[\w-]{1,64}$/, 'rules.fields.notAnId');

export const instant = (what) =>
  z.iso
    .datetime({ offset: true, error: phrase('rules.fields.notAnInstant', { what }) })
    .refine((text) => /^(19[7-9]|2\d\d)\d-/.test(text), phrase('rules.fields.outOfYears', { what }));
