// Where only spaces or dashes part the columns, a party size or a list number runs into the phone's own digits.
import { LIMITS } from '../limits.js';
import { phrase } from '../phrase.js';
import { holdsTwoPhones } from './text.js';

const TWO_WAYS = 'rules.paste.runsTogether';
const TRAILING_NUMBER = /^(?<rest>.*\d)[ \p{Pd}]+(?<number>\d|[1-9]\d\d?)$/u;
const LEADING_NUMBER = /^(?<number>[1-9]\d{0,4})[ \p{Pd}]+(?<rest>.+)$/u;

/**
 * Reads a run of digits that holds a phone → `{phone, size?}` or `{error}`.
 * A number in front of the phone is a list number when the run `isFirst` on its line.
 */
export function readPastedNumber({ run, isFirst }, readPhone) {
  // A spreadsheet that took the phone for a quantity may have given it decimals.
  const digits = run.replace(/^(\+?\d+)\.00?$/, '$1');
  if (holdsTwoPhones(digits)) return { error: 'rules.paste.twoPhones' };
  const read = (text) => readWithTrailingSize(text, readPhone);
  const whole = read(digits);
  const leading = LEADING_NUMBER.exec(digits)?.groups;
  if (!leading) return whole;

  const { number, rest } = leading;
  if (whole.phone) return number.length < 3 && /^\d{7}/.test(rest) ? { error: TWO_WAYS } : whole;
  const split = read(rest);
  if (split.error) return whole;
  const mayBeCountryCode = /^[1-9]/.test(rest) && readWithTrailingSize(`+${digits}`, readPhone).phone;
  if (mayBeCountryCode) return { error: phrase('rules.paste.countryCode', { number }) };
  if (isFirst) return split;
  return split.size ? { error: TWO_WAYS } : { ...split, size: number };
}

function readWithTrailingSize(digits, readPhone) {
  const whole = readPhone(digits);
  const trailing = TRAILING_NUMBER.exec(digits)?.groups;
  if (!trailing) return whole;

  const { number, rest } = trailing;
  const split = { ...readPhone(rest), size: number };
  // Taken as the phone's end, a party size would make up for missing digits and text a stranger.
  const standsApart = number.length === 1 || (number.length === 2 && /\d{5}$/.test(rest));
  if (standsApart) return split;
  if (whole.error) return split.phone ? split : whole;
  return split.phone && Number(number) <= LIMITS.partySize ? { error: TWO_WAYS } : whole;
}
