import { z } from 'zod';
import { LIMITS } from './limits.js';
import { readPhone } from './phone.js';

// PostgreSQL cannot store NUL or half a surrogate pair, and direction marks come along with text pasted from chats.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const VISIBLE = /[^\p{Cf}\s]/u;

const tidy = (text) => text.replace(UNSTORABLE, '').trim();
const tooLong = (what, most) => `${what} can be at most ${most.toLocaleString('en-US')} characters.`;

/** Text that may be empty and may span lines. `what` names it in messages: "The note". */
export const paragraph = (what, most) =>
  z
    .string(`${what} must be text.`)
    .overwrite(tidy)
    .refine(
      (text) => text.length <= most || (text.length <= 2 * most && [...text].length <= most),
      tooLong(what, most),
    );

/** One line of text that may be empty. */
export const line = (what, most) =>
  z
    .string(`${what} must be text.`)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(paragraph(what, most));

/** One line of text that must say something. */
export const requiredLine = (what, most = LIMITS.name) =>
  z
    .string(`${what} is needed.`)
    .pipe(line(what, most))
    .refine((text) => VISIBLE.test(text), `${what} is needed.`);

/** A whole number from 1 to `most`, given as a number or as typed digits. */
export function headCount(what, most = LIMITS.partySize) {
  const message = `${what} must be a whole number from 1 to ${most}.`;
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

export const phoneText = z.string('Enter a phone number.');

/** A phone number as typed → E.164. `options` are those of `readPhone`. */
export const phone = (options) => readBy(phoneText, (text) => readPhone(text, options), 'phone');

export const id = z.string('An id must be text.').regex(/^[\w-]{1,64}$/, 'This is not an id.');

export const instant = (what) =>
  z.iso
    .datetime({ offset: true, error: `${what} must be a date and time with its zone, such as 2027-06-12T13:00:00Z.` })
    .refine((text) => /^(19[7-9]|2\d\d)\d-/.test(text), `${what} must be between the years 1970 and 2999.`);
