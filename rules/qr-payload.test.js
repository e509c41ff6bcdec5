import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { qrPayload, readQrPayload } from './qr-payload.js';

const TOKEN = 'V1StGXR8_Z5jdHi6B-myTq';

test('a QR code holds eventId:dayId:qrToken', () => {
  assert.equal(qrPayload({ eventId: 'e1', dayId: 'd1', qrToken: TOKEN }), `e1:d1:${TOKEN}`);
});

test('any other text is no card', () => {
  for (const text of ['', 'hello', 'https://example.org/c/abc', `d1:${TOKEN}`, `e1:d1:${TOKEN}x`, `e:d:x:${TOKEN}`]) {
    assert.equal(readQrPayload(text), null, text);
  }
});

test('a card reads back, also with the line break that some scanners add', () => {
  const id = fc.stringMatching(/^[A-Za-z0-9]{1,16}$/);
  fc.assert(
    fc.property(id, id, fc.stringMatching(/^[\w-]{22}$/), (eventId, dayId, qrToken) => {
      const card = { eventId, dayId, qrToken };
      assert.deepEqual(readQrPayload(`${qrPayload(card)}\r\n`), card);
    }),
    { seed: 22, numRuns: 200 },
  );
});
