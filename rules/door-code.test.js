import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { doorCode } from './door-code.js';

// Guests hold these codes in SMS that were already sent. If this test fails, undo the change.
test('known tokens keep their codes: 32-bit FNV-1a, modulo a million', () => {
  assert.equal(doorCode('AAAAAAAAAAAAAAAAAAAAAA'), '691099');
  assert.equal(doorCode('V1StGXR8_Z5jdHi6B-myTq'), '929935');
  assert.equal(doorCode('0123456789abcdefghijkl'), '866726');
  assert.equal(doorCode('karibu0000000000000009'), '008894');
});

test('a code is always 6 digits', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{22}$/), (token) => assert.match(doorCode(token), /^\d{6}$/)),
    { seed: 6, numRuns: 300 },
  );
});
