import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isAtNight, overAt } from './day-hours.js';
import { formatLocal, HOUR_MS, instantAt } from './local-time.js';

const DAR = 'Africa/Dar_es_Salaam';
const inJune = (date, time) => instantAt(`2027-06-${date}`, time, DAR);
const overOn = (time) => formatLocal(overAt({ startsAt: inJune(12, time) }, DAR), DAR, 'd HH:mm');

test('a day is over at the first dawn more than 6 hours after its start, or after 24 hours', () => {
  assert.deepEqual(['16:00', '23:59', '00:00', '05:00', '06:00'].map(overOn), [
    '13 06:00',
    '13 06:00',
    '13 00:00',
    '13 05:00',
    '13 06:00',
  ]);
  assert.equal(overAt({ startsAt: null }, DAR), Infinity);
});

test('in any zone it lasts more than 6 hours and at most 24, and ends at dawn if it is shorter', () => {
  const zones = fc.constantFrom(DAR, 'Europe/London', 'America/Santiago', 'Australia/Lord_Howe');
  const starts = fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true });
  const property = fc.property(starts, zones, (startsAt, zone) => {
    const hours = (overAt({ startsAt }, zone) - startsAt) / HOUR_MS;
    assert.ok(hours > 6 && hours <= 24);
    if (hours < 24) assert.equal(formatLocal(overAt({ startsAt }, zone), zone, 'HH:mm'), '06:00');
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

test('night is from 21:00 to 07:00, except during the day itself', () => {
  const atNight = ([date, time]) => isAtNight({ startsAt: inJune(12, '16:00') }, DAR, inJune(date, time));
  const times = (...texts) => texts.map((text) => text.split(' '));
  assert.ok(times('11 21:00', '12 03:00', '12 06:59', '13 06:00', '13 22:00').every(atNight));
  assert.ok(!times('11 20:59', '12 07:00', '12 23:00', '13 05:59').some(atNight));
});
