import { parseDigits, parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';

const LONGEST_INPUT = 60;
const PRACTICE_NUMBER = /^\+000\d{1,12}$/;
const LENGTH_PROBLEMS = {
  TOO_SHORT: 'rules.phone.tooShort',
  TOO_LONG: 'rules.phone.tooLong',
  INVALID_LENGTH: 'rules.phone.wrongLength',
  INVALID_COUNTRY: 'rules.phone.noCountry',
};

/** Arabic and full-width digits as 0 to 9. */
export const plainDigits = (text) => text.replace(/(?!\d)\p{Nd}/gu, (digit) => parseDigits(digit) || digit);

/** Drops what keyboards, chat apps and spreadsheets put around and between the digits. */
const bare = (input) =>
  plainDigits(input.normalize('NFKC'))
    .replace(/[\p{Cf}\p{Pd}\s().'\u2212]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^00/, '+');

/**
 * Reads a number as people type or paste it → `{phone}` in E.164, or `{error}`, a phrase.
 * Without a `country` it must be international. `practice` lets in `+000…`, which always fails to send.
 */
export function readPhone(input, { country, practice = false } = {}) {
  if (input.length > LONGEST_INPUT) return { error: LENGTH_PROBLEMS.TOO_LONG };
  const digits = bare(input);
  if (!digits) return { error: 'rules.phone.empty' };
  if (practice && PRACTICE_NUMBER.test(digits)) return { phone: digits };
  if (!/^\+?\p{Nd}+$/u.test(digits)) return { error: 'rules.phone.notANumber' };

  const parsed = parsePhoneNumberFromString(digits, { defaultCountry: country, extract: false });
  if (parsed?.isValid()) return { phone: parsed.number };
  return { error: describeProblem(digits, country) };
}

function describeProblem(digits, country) {
  const problem = LENGTH_PROBLEMS[validatePhoneNumberLength(digits, country)];
  // A country with short landline numbers gives no length verdict on a mobile number that lacks a digit.
  if (parsePhoneNumberFromString(`${digits}0`, country)?.isValid()) return LENGTH_PROBLEMS.TOO_SHORT;
  return problem ?? 'rules.phone.unused';
}

/** An E.164 number spaced for reading. */
export const formatPhone = (phone) => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

/** Whether an E.164 number is one of those that exist only to fail in practice mode. */
export const isPracticeNumber = (phone) => phone.startsWith('+000');
