import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';

const root = join(import.meta.dirname, '..');
const PREFIXES = { mobile: '', rules: 'rules.', server: 'server.' };
const SOURCES = [
  'mobile/app',
  'mobile/components',
  'mobile/constants',
  'mobile/hooks',
  'mobile/lib',
  'rules',
  'server',
];
// These hold an English word that only the English sentence has a use for.
const ENGLISH_VALUES = ['server.common.notFound', 'server.common.notAccepted'];

const filesUnder = (folder) =>
  readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file));

const flat = (words, prefix) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flat(value, `${prefix}.${key}`),
  );

const sentencesIn = (language) =>
  new Map(
    Object.entries(PREFIXES).flatMap(([folder, prefix]) =>
      filesUnder(`${folder}/locales/${language}`).flatMap((file) =>
        flat(JSON.parse(readFileSync(file, 'utf8')), prefix + basename(file, '.json')),
      ),
    ),
  );

const [english, kiswahili] = ['en', 'sw'].map(sentencesIn);
const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, '');
const keys = new Set([...english.keys()].map(withoutPlural));
const source = SOURCES.flatMap(filesUnder)
  .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const found = (pattern) => new Set([...source.matchAll(pattern)].map(([, text]) => text));

test('both languages have every sentence, with the same values', () => {
  // "1 guest" may spell its count out.
  const valuesIn = (text) => [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort().join();
  const differs = (key) =>
    !english.get(key)?.trim() ||
    !kiswahili.get(key)?.trim() ||
    (valuesIn(english.get(key)) !== valuesIn(kiswahili.get(key)) && !ENGLISH_VALUES.includes(key));
  assert.deepEqual([...new Set([...english.keys(), ...kiswahili.keys()])].filter(differs), []);
});

test('the code names no key that is missing', () => {
  const areas = [...new Set([...keys].map((key) => key.split('.')[0]))].join('|');
  const named = [...found(new RegExp(`'((?:${areas})\\.[\\w.]+)'`, 'g')), ...found(/\b(?:t|phrase)\('([\w.]+)'/g)];
  const isKnown = (name) => keys.has(name) || [...keys].some((key) => key.startsWith(`${name}.`));
  assert.deepEqual(
    named.filter((name) => !isKnown(name)),
    [],
  );
});

test('no key is left unused', () => {
  const named = found(/'(\w+(?:\.\w+)+)'/g);
  const starts = [...found(/`(\w+\.[\w.]*)\$/g), ...[...named].map((name) => `${name}.`)];
  assert.deepEqual(
    [...keys].filter((key) => !named.has(key) && !starts.some((start) => key.startsWith(start))),
    [],
  );
});
