import { CATALOGUES } from '@/locales';

// The rules that forms share with the server answer in English, so their sentences are known by their text.
const FIELD_KEYS = new Map(Object.entries(CATALOGUES.en.refusals.fields).map(([key, text]) => [text, key]));

/** What is wrong with a field, in the language of `t`. */
export const explainField = (message, t) =>
  FIELD_KEYS.has(message) ? t(`refusals.fields.${FIELD_KEYS.get(message)}`) : message;

/** Why a request failed, in the language of `t`. English is the server's own message; the others go by its code. */
export function explain({ code, message, body }, t) {
  if (FIELD_KEYS.has(message)) return explainField(message, t);
  const count = body?.triesLeft;
  return t([`refusals.codes.${code}`, 'refusals.codes.other'], { message, count });
}
