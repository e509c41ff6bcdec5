import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daySchema, eventSchema, guestSchema, memberSchema, profileSchema, signInCode } from './schemas.js';

const TZ = { country: 'TZ' };
const refusedFields = (schema, value) => schema.safeParse(value).error?.issues.map((issue) => issue.path[0]) ?? [];

test('a sign-in code may be pasted with spaces, and has 6 digits', () => {
  assert.equal(signInCode.parse(' 123 456\n'), '123456');
  for (const code of ['12345', '1234567', 'abcdef']) assert.ok(!signInCode.safeParse(code).success);
});

test('a display name has 1 to 60 characters', () => {
  assert.deepEqual(refusedFields(profileSchema, { displayName: 'a'.repeat(60) }), []);
  for (const displayName of ['', 'a'.repeat(61)]) {
    assert.deepEqual(refusedFields(profileSchema, { displayName }), ['displayName']);
  }
});

test('an event takes codes in either case, and names each bad field', () => {
  const names = { title: 'Harusi', hostNames: 'Neema & Baraka' };
  assert.deepEqual(eventSchema.parse({ ...names, country: 'ke', currency: 'kes' }), {
    ...names,
    country: 'KE',
    currency: 'KES',
  });
  const bad = { title: '', hostNames: '', timeZone: 'EAT', country: 'XX', currency: 'TSh.', language: 'fr' };
  assert.deepEqual(refusedFields(eventSchema, bad), Object.keys(bad));
});

test('a day needs only its type, and its card message has at most 300 characters', () => {
  assert.deepEqual(refusedFields(daySchema, { type: 'send_off', startsAt: null }), []);
  assert.deepEqual(refusedFields(daySchema, { type: 'party', cardMessage: 'a'.repeat(301) }), ['type', 'cardMessage']);
});

test("a guest's phone is read in the event's country, and fields that are not theirs to set are dropped", () => {
  const typed = { name: ' Asha  Mushi ', phone: '0712 000 001', partySize: '2', inviteStatus: 'delivered' };
  assert.deepEqual(guestSchema(TZ).parse(typed), { name: 'Asha Mushi', phone: '+255712000001', partySize: 2 });
});

test('a guest has no phone only where that is said with null', () => {
  const refused = (phone) => refusedFields(guestSchema(TZ), { name: 'Mzee Kimaro', phone });
  assert.deepEqual([null, undefined, ''].map(refused), [[], ['phone'], ['phone']]);
});

test('a scanner needs a day, an editor none, and nobody is invited as owner', () => {
  const refused = (member) => refusedFields(memberSchema(TZ), { phone: '0712000001', ...member });
  assert.deepEqual(refused({ role: 'editor' }), []);
  assert.deepEqual(refused({ role: 'scanner', dayIds: ['d1'] }), []);
  assert.deepEqual(refused({ role: 'scanner', dayIds: [] }), ['dayIds']);
  assert.deepEqual(refused({ role: 'owner' }), ['role']);
});
