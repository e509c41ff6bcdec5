import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { english } from '../server/language.js';
import { headCount, id, instant, line, paragraph, phone, requiredLine } from './fields.js';
import { inWords } from './phrase.js';

const refusal = (schema, value) => inWords(schema.safeParse(value).error?.issues[0].message, english);

test('a paragraph keeps its line breaks, and a line does not', () => {
  assert.equal(paragraph('The note', 50).parse(' Karibu\nsana '), 'Karibu\nsana');
  assert.equal(line('The venue', 50).parse(' Mlimani\n\tCity '), 'Mlimani City');
});

test('direction marks from chats are dropped, and the spelling is kept', () => {
  assert.equal(requiredLine('The name').parse('\u202aNg’ang’a Wan\u200cjirũ\u202c'), 'Ng’ang’a Wan\u200cjirũ');
});

test('a required line must show something', () => {
  for (const value of [undefined, null, '', ' \n', '\u200b', '\u200d']) {
    assert.equal(refusal(requiredLine('The name'), value), 'The name is needed.');
  }
});

test('length is counted in characters, and the refusal states the limit', () => {
  assert.equal(refusal(paragraph('The note', 1000), '🌹'.repeat(1000)), undefined);
  assert.equal(refusal(paragraph('The note', 1000), 'a'.repeat(1001)), 'The note can be at most 1,000 characters.');
});

test('a head count is a whole number in range, given or typed', () => {
  const size = headCount('The party size');
  assert.deepEqual([size.parse(1), size.parse(' 20 ')], [1, 20]);
  for (const value of [0, 21, 1.5, '', '2.5', '1e1', 'two', null, true]) {
    assert.equal(refusal(size, value), 'The party size must be a whole number from 1 to 20.', String(value));
  }
});

test('a phone field gives E.164 or the reason', () => {
  assert.equal(phone({ country: 'KE' }).parse('0712 000 001'), '+254712000001');
  assert.match(refusal(phone({ country: 'TZ' }), '0712 000 00'), /too short/);
});

test('an instant needs its zone, a real date and a sensible year', () => {
  assert.equal(refusal(instant('The start'), '2027-06-12T16:00:00+03:00'), undefined);
  assert.match(refusal(instant('The start'), '2027-06-12T16:00:00'), /with its zone/);
  assert.match(refusal(instant('The start'), '2027-02-30T16:00:00Z'), /date and time/);
  assert.match(refusal(instant('The start'), '0000-06-12T16:00:00Z'), /1970/);
});

test('an id holds nothing but letters, digits, _ and -', () => {
  for (const value of ['', 'a b', 'a\0', 'a'.repeat(65), 7]) assert.ok(refusal(id, value));
});

test('whatever passes can be stored by PostgreSQL', () => {
  const anyUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: fc.oneof(anyUnit, fc.constantFrom('\0', '\ud83c', '\udf39', ' ')) }), (text) => {
      const stored = paragraph('The note', 100).parse(text);
      assert.ok(stored.isWellFormed() && !stored.includes('\0'));
    }),
    { seed: 0, numRuns: 500 },
  );
});
