import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { doorCode } from './door-code.js';
import { qrPayload } from './qr-payload.js';
import { doorCodeVerdict, readDoorCode, scanVerdict } from './scan-verdict.js';

const SEED = { seed: 4 };
const [eventId, dayId] = ['event1', 'wedding1'];
const token = fc.stringMatching(/^[A-Za-z0-9_-]{22}$/);
const guest = fc
  .record({ qrToken: token, partySize: fc.integer({ min: 1, max: 20 }), arrived: fc.nat(20) })
  .map(({ qrToken, partySize, arrived }) => ({
    qrToken,
    partySize,
    checkedInCount: arrived % (partySize + 1),
    checkedInAt: arrived % (partySize + 1) ? '2027-06-12T14:42:00.000Z' : null,
  }));

const rosterOf = (...guests) => ({
  eventId,
  dayId,
  otherDays: [{ id: 'kitchen1', label: 'Kitchen party', type: 'kitchen_party' }],
  replacedByToken: () => undefined,
  replacedByCode: () => undefined,
  byToken: (qrToken) => guests.find((guest) => guest.qrToken === qrToken),
  byCode: (code) => guests.find((guest) => doorCode(guest.qrToken) === code),
});

test('a card admits exactly when its guest is not in yet, and its door code says the same', () => {
  fc.assert(
    fc.property(guest, (guest) => {
      const verdict = scanVerdict(`${qrPayload({ eventId, dayId, ...guest })}\n`, rosterOf(guest));
      assert.equal(verdict.kind, guest.checkedInCount === 0 ? 'admit' : 'already_in');
      assert.equal(verdict.guest, guest);
      assert.equal(verdict.outside + guest.checkedInCount, guest.partySize);
      assert.deepEqual(doorCodeVerdict(doorCode(guest.qrToken), rosterOf(guest)), verdict);
    }),
    SEED,
  );
});

test('a replaced card and its door code admit nobody, unless a live card has that code', () => {
  fc.assert(
    fc.property(guest, token, (guest, qrToken) => {
      fc.pre(doorCode(qrToken) !== doorCode(guest.qrToken));
      const replaced = () => ({ guest, qrToken });
      const roster = { ...rosterOf(guest), replacedByToken: replaced, replacedByCode: replaced };
      const expected = { kind: 'replaced', guest, qrToken };
      assert.deepEqual(scanVerdict(qrPayload({ eventId, dayId, qrToken }), roster), expected);
      assert.deepEqual(doorCodeVerdict(doorCode(qrToken), roster), expected);
      assert.notEqual(doorCodeVerdict(doorCode(guest.qrToken), roster).kind, 'replaced');
    }),
    SEED,
  );
});

test("a guest's token admits nobody under another day or event", () => {
  fc.assert(
    fc.property(guest, (guest) => {
      const scan = (ids) => scanVerdict(qrPayload({ eventId, dayId, ...guest, ...ids }), rosterOf(guest));
      assert.deepEqual(scan({ dayId: 'kitchen1' }), {
        kind: 'other_day',
        dayId: 'kitchen1',
        label: 'Kitchen party',
        type: 'kitchen_party',
      });
      assert.deepEqual(scan({ dayId: 'addedLater' }), { kind: 'unknown' });
      assert.deepEqual(scan({ eventId: 'event2' }), { kind: 'other_event' });
    }),
    SEED,
  );
});

test('a token that is not on the list is unknown', () => {
  fc.assert(
    fc.property(guest, token, (guest, qrToken) => {
      fc.pre(qrToken !== guest.qrToken);
      assert.deepEqual(scanVerdict(qrPayload({ eventId, dayId, qrToken }), rosterOf(guest)), { kind: 'unknown' });
    }),
    SEED,
  );
});

test('text that is no card is invalid', () => {
  const text = fc.oneof(fc.constantFrom('hello', '', 'event1:wedding1:'), fc.string({ unit: 'binary' }), fc.webUrl());
  fc.assert(
    fc.property(text, (text) => scanVerdict(text, rosterOf()).kind === 'invalid'),
    SEED,
  );
});

test('a door code is read however it is spaced, and keeps its leading zeros', () => {
  for (const typed of ['042917', '042 917', ' 042-917.', '\u202d042917\u202c', '０４２９１７']) {
    assert.equal(readDoorCode(typed), '042917', typed);
  }
  for (const typed of ['', 'Asha', 'Table 12']) assert.equal(readDoorCode(typed), null, typed);
});
