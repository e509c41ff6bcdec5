// What keyboards, chat apps and spreadsheets add to a line or a cell, and how to see past it.
import { plainDigits } from '../phone.js';

/** The patterns for a line or a cell never see more than this, which keeps the time linear in the size of a paste. */
export const LONGEST_LINE = 400;

export const CHAT_STAMP = /^(?:\[[^\]]*\d[:.]\d\d[^\]]*\]|\d+[/.-]\d+[/.-]\d+,? \d+[:.]\d\d(?: ?[ap]m)? -) [^:]+: ?/i;
export const DIGIT_RUN = /[+(]{0,2}\d(?:[\d ()./\p{Pd}]*\d)?\)?/gu;
const BULLET = /^(?:[\s|•·▪◦*>\u2460-\u2473\u2776-\u2793🔟\p{Pd}\p{Extended_Pictographic}]|\ufe0f)+/u;
const LIST_NUMBER =
  /^(?:(?:\d\ufe0f?\u20e3)+\.?|[#(]?\d{1,5}[.)]+(?=\s*[^\d\s]|\s*0\d{8})|[1-9]\d{0,4}[.)]+\s|[a-z]\))/u;
const DOTTED_LINE = /\.{2,}|…+|_{2,}/g;
const NAME_PADDING = /^[\s*_~=/.)\p{Pd}]+|(?:[\s*_~=/(✅✔✓☑\p{Pd}]|\ufe0f)+$/gu;
const IS_TIDY = /^[!-)+-~]+(?: [!-)+-~]+)*$/;
const DATE = /\b(?:\d\d?[/.-]\d\d?[/.-](?:19|20)\d\d|20\d\d-\d\d-\d\d)\b/g;

export const hasLetter = (text) => /\p{L}/u.test(text);
export const hasOpenQuote = (text) => text.split(/["“”]/).length % 2 === 0;
export const digitCount = (text) => text.replace(/\D/g, '').length;
export const holdsTwoPhones = (run) => digitCount(run) > 17;
export const mayBePhone = (run) => digitCount(run) >= (run.startsWith('+') ? 4 : 6);

/** Whether `text` has a run of digits that is long enough for a phone, even a faulty one. */
export const holdsPhone = (text) => Boolean(plainDigits(text).replace(DATE, '').match(DIGIT_RUN)?.some(mayBePhone));

/** `text` on one line, in plain digits, signs and spaces. Tabs stay. */
export const tidy = (text) =>
  IS_TIDY.test(text)
    ? text
    : plainDigits(text)
        .replace(/(?![\u200c\u200d])\p{Cf}/gu, '')
        .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
        .replace(/\u2212/g, '-')
        .replace(/\*\*/g, '')
        .replace(/[^\S\t]+/g, ' ')
        .trim();

/** Why this text cannot be trusted at all, if so. */
export function damage(text) {
  if (text.length > LONGEST_LINE) return 'rules.paste.tooLong';
  if (/\d[.,]?\d*E\+\d/i.test(text)) return 'rules.paste.shortened';
  return /(?!\t)[\p{Cc}\ufffd]/u.test(text) ? 'rules.paste.damaged' : null;
}

/** Takes off a chat's stamp, a bullet, a list number and the dots that lead to a phone → `{body, wasNumbered}`. */
export function unlisted(text) {
  const plain = text.replace(CHAT_STAMP, '').replace(BULLET, '');
  const body = plain.replace(LIST_NUMBER, '');
  return { body: body.replace(/(\d)\ufe0f?\u20e3/gu, '$1').replace(DOTTED_LINE, ' - '), wasNumbered: body !== plain };
}

export const unpadded = (name) => name.replace(NAME_PADDING, '').replace(/^["“]([^"“”]*)["”]$/, '$1');

/** A line as a message or a note quotes it: short, and without the marks and empty cells around it. */
export const quoted = (text) =>
  unpadded(tidy(text.slice(0, LONGEST_LINE)).replace(CHAT_STAMP, '').replace(BULLET, ''))
    .replace(/^[\s,;"]+|[\s,;|:*"]+$/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, 60);
