import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { english } from '../server/language.js';
import { formatPhone, readPhone } from './phone.js';
import { inWords } from './phrase.js';

const SEEDED = { seed: 712, numRuns: 300 };
const inTanzania = (text) => readPhone(text, { country: 'TZ' });

test('every way to write one number gives the same E.164, so a repeat is found', () => {
  for (const text of [
    '0712 000 001',
    '712000001',
    '255712000001',
    '00255712000001',
    '+255 (0)712 000 001',
    '0712–000–001',
    "'0712.000.001",
    'tel:+255712000001',
    '＋２５５７１２０００００１',
    '٠٧١٢٠٠٠٠٠١',
    '٠٠٢٥٥٧١٢٠٠٠٠٠١',
  ]) {
    assert.deepEqual(inTanzania(text), { phone: '+255712000001' }, text);
    assert.deepEqual(inTanzania(`\u202d${text}\u202c`), { phone: '+255712000001' }, text);
  }
});

test('new ranges and numbers from abroad are accepted', () => {
  assert.equal(inTanzania('0725 000 001').phone, '+255725000001');
  assert.equal(inTanzania('0645 000 001').phone, '+255645000001');
  assert.equal(inTanzania('+254 110 000 002').phone, '+254110000002');
});

test('a refusal names its cause', () => {
  for (const [text, reason] of [
    ['0712 000 00', /is too short\.$/],
    ['0712 000 0011', /too long/],
    ['1'.repeat(100_000), /too long/],
    [' ', /Enter a phone number/],
    ['0712 000 001 ext 2', /not a phone number/],
    ['+999 712 000 001', /country code/],
  ]) {
    assert.match(inWords(inTanzania(text).error, english), reason, text.slice(0, 20));
  }
});

test('a team invitation and a sign-in with the leading 0 kept are the same person', () => {
  assert.deepEqual(readPhone('+255 0712000001'), inTanzania('+255712000001'));
});

test('without a country the number must be international', () => {
  assert.equal(readPhone('0712000001').error, 'rules.phone.noCountry');
});

test('+000 numbers exist in practice mode only', () => {
  assert.deepEqual(readPhone('+000 123', { country: 'TZ', practice: true }), { phone: '+000123' });
  assert.ok(inTanzania('+000 123').error);
  assert.equal(formatPhone('+000123'), '+000123');
});

test('a number reads back from how it is shown, and not with a digit missing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 710_000_000, max: 789_999_999 }), (digits) => {
      const phone = `+255${digits}`;
      assert.deepEqual(readPhone(formatPhone(phone)), { phone });
      assert.ok(inTanzania(phone.slice(0, -1)).error);
    }),
    SEEDED,
  );
});

test('any text gives E.164 or a reason', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9 ()-]{0,16}$/)), (text) => {
      const { phone, error } = inTanzania(text);
      if (!error) assert.match(phone, /^\+[1-9]\d{4,14}$/);
    }),
    SEEDED,
  );
});
