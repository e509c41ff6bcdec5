// What went wrong travels as a phrase: a catalogue's key and its values. Only whoever shows it knows the language.
// A phrase is a string, since zod, forms and JSON carry a message as one.
const PHRASE = /^([a-z]\w*(?:\.\w+)+)(?: (\{.*\}))?$/s;

/** `phrase('rules.fields.tooLong', {most: 60})`. With no values, the key alone is the phrase. */
export const phrase = (key, values) => `${key} ${JSON.stringify(values)}`;

export const isPhrase = (text) => PHRASE.test(text);

/** A phrase in the language of `t`. Text that is in words already, such as the server's answer, stays as it is. */
export function inWords(text, t) {
  const [, key, values = '{}'] = PHRASE.exec(text) ?? [];
  if (!key) return text;
  const replace = JSON.parse(values);
  return t(key, { count: replace.count, replace });
}
