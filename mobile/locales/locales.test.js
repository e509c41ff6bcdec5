import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPhone } from '@karibu/rules/phone.js';
import { profileSchema, signInCode } from '@karibu/rules/schemas.js';
import { LANGUAGES } from '@/constants/languages';
import { explain, explainField } from '@/lib/language/explain';
import { TRANSLATORS } from '@/lib/language/translators';
import { CATALOGUES } from '.';

const flat = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );
const english = new Map(flat(CATALOGUES.en));
const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, '');
// English may leave the sentence to the server's own message.
const valuesIn = (text = '') => [...text.matchAll(/{{(?!message)(\w+)/g)].map(([, name]) => name).sort();

const sourceUnder = (...folders) =>
  folders
    .map((folder) => join(expect.getState().testPath, '../..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

test.each(LANGUAGES)('$label has every key, with the same named values', ({ value }) => {
  const shapeOf = (entries) => Object.fromEntries(entries.map(([key, text]) => [key, text.trim() && valuesIn(text)]));
  expect(shapeOf(flat(CATALOGUES[value]))).toEqual(shapeOf([...english]));
});

test('the app names no key that is missing, and no key is left unused', () => {
  const source = sourceUnder('app', 'components', 'hooks', 'lib');
  const areas = Object.keys(CATALOGUES.en).join('|');
  const named = [...source.matchAll(new RegExp(`'((?:${areas})\\.[\\w.]+)'`, 'g'))].map(([, key]) => key);
  const groups = [...source.matchAll(new RegExp(`\`((?:${areas})\\.[\\w.]+)\\$`, 'g'))].map(([, start]) => start);
  const keys = [...english.keys()].map(withoutPlural);
  expect(named.filter((key) => !keys.includes(key))).toEqual([]);
  expect(keys.filter((key) => !named.includes(key) && !groups.some((start) => key.startsWith(start)))).toEqual([]);
});

test("each of sign-in's refusals has words of its own", () => {
  const codes = [...sourceUnder('../server/accounts').matchAll(/Refusal\(\s*\d+,\s*'(\w+)'/g)].map(([, code]) => code);
  expect(codes).toContain('wrong_code');
  expect(Object.keys(CATALOGUES.sw.refusals.codes).map(withoutPlural)).toEqual(expect.arrayContaining(codes));
});

test("English gives the server's message, and Kiswahili never does", () => {
  const [en, sw] = [TRANSLATORS.en.t, TRANSLATORS.sw.t];
  const message = 'This <b>{{name}}</b> $t(common.back) $& is new.';
  expect(explain({ code: 'brand_new', message }, en)).toBe(message);
  expect(explain({ code: 'brand_new', message }, sw)).toMatch(/^Haikuwezekana/);
  expect(explain({ code: 'code_expired', message }, sw)).toMatch(/umeisha/);
  expect(explain({ code: 'wrong_code', message, body: { triesLeft: 0 } }, sw)).toMatch(/Majaribio yameisha/);
});

test('whatever is typed at sign-in is refused in Kiswahili', () => {
  const phones = [
    '',
    'Asha',
    '0712',
    '0712 000 000 000 000',
    '0712 000 00',
    '+999 1234567',
    '0112 000 000',
    '07120000',
  ];
  const messages = [
    ...phones.map((typed) => readPhone(typed, { country: 'TZ' }).error),
    signInCode.safeParse('12').error.issues[0].message,
    ...['', 'a'.repeat(61)].map((displayName) => profileSchema.safeParse({ displayName }).error.issues[0].message),
  ];
  expect(messages.filter((message) => explainField(message, TRANSLATORS.sw.t) === message)).toEqual([]);
});
