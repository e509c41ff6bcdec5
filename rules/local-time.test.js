import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatLocal, instantAt, isTimeZone, localDate } from './local-time.js';

const SEEDED = { seed: 2027, numRuns: 300 };
const DAR = 'Africa/Dar_es_Salaam';
const zone = fc.constantFrom(DAR, 'Europe/London', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati');
const instant = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

test('01:00 in Dar es Salaam is the evening before in UTC, and reads back as typed', () => {
  const startsAt = instantAt('2027-06-12', '01:00', DAR);
  assert.equal(startsAt, '2027-06-11T22:00:00.000Z');
  assert.equal(formatLocal(startsAt, DAR, 'yyyy-MM-dd HH:mm'), '2027-06-12 01:00');
});

test('the date turns at local midnight', () => {
  assert.equal(localDate('2027-06-11T20:59:59.999Z', DAR), '2027-06-11');
  assert.equal(localDate('2027-06-11T21:00:00Z', DAR), '2027-06-12');
});

test('where clocks change, a skipped time moves forward and a repeated one is the first', () => {
  assert.equal(instantAt('2027-03-28', '01:30', 'Europe/London'), '2027-03-28T01:30:00.000Z');
  assert.equal(instantAt('2027-10-31', '01:30', 'Europe/London'), '2027-10-31T00:30:00.000Z');
});

test('the next day starts on time after a short day, and when midnight itself is skipped', () => {
  assert.equal(instantAt('2027-03-29', '00:00', 'Europe/London'), '2027-03-28T23:00:00.000Z');
  assert.equal(instantAt('2024-09-08', '00:00', 'America/Santiago'), '2024-09-08T04:00:00.000Z');
});

test("only a place's zone, or UTC, is a time zone", () => {
  for (const name of [DAR, 'America/Argentina/Buenos_Aires', 'UTC']) assert.ok(isTimeZone(name), name);
  for (const name of ['', 'EAT', '+03:00', 'Africa/Atlantis']) assert.ok(!isTimeZone(name), name);
});

test('a local date and time lead back to an instant that shows them', () => {
  fc.assert(
    fc.property(instant, zone, (at, timeZone) => {
      const shown = (moment) => [localDate(moment, timeZone), formatLocal(moment, timeZone, 'HH:mm')];
      assert.deepEqual(shown(instantAt(...shown(at), timeZone)), shown(at));
    }),
    SEEDED,
  );
});

test('a phone that answers on a 12-hour clock gives the same times', (t) => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h12' });
  });
  for (const time of ['00:05', '01:00', '12:30', '16:30']) {
    assert.equal(formatLocal(`2027-06-12T${time}:00+03:00`, 'Africa/Kampala', 'd HH:mm'), `12 ${time}`);
  }
  assert.equal(Intl.DateTimeFormat.mock.callCount(), 1);
});
