import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inWords, phrase } from './phrase.js';
import { createTranslator } from './translator.js';

const { t } = createTranslator('en', {
  rules: { common: { and: '{{first}} and {{last}}' } },
  test: {
    quoted: 'Is it "{{name}}"?',
    row: 'Row {{line}}: {{reason, phrase}}',
    cards_one: '1 card for {{names, list}}',
    cards_other: '{{count, number}} cards for {{names, list}}',
  },
});

test('a phrase may count, list, and hold another phrase', () => {
  const cards = (count, ...names) => phrase('test.cards', { count, names });
  assert.equal(inWords(cards(1, 'Asha'), t), '1 card for Asha');
  assert.equal(
    inWords(phrase('test.row', { line: 3, reason: cards(1200, 'Asha', 'Juma', 'Neema') }), t),
    'Row 3: 1,200 cards for Asha, Juma and Neema',
  );
});

test('text that is in words already stays as it is', () => {
  for (const text of ['', 'Andika jina.', 'asha.mushi is on the list.']) assert.equal(inWords(text, t), text);
});

test("a user's text stays text", () => {
  const traps = [
    '{{line}}',
    '{{',
    '}}',
    '$t(test.row)',
    '$t(',
    ')',
    '$&',
    '$$',
    '"',
    '\\',
    '\n',
    '<b>',
    'test.row',
    ' ',
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...traps) }), (name) => {
      const reason = phrase('test.quoted', { name });
      assert.equal(inWords(phrase('test.row', { line: 3, reason }), t), `Row 3: Is it "${name}"?`);
    }),
    { seed: 20, numRuns: 300 },
  );
});
