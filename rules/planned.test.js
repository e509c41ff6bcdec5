import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { english } from '../server/language.js';
import { inWords } from './phrase.js';
import { formatLocal, localDate } from './local-time.js';
import { dueAt, LATECOMERS, nextMorning, usualPlan, whenProblem, whenSchema } from './planned.js';

const DAR = 'Africa/Dar_es_Salaam';
const WEDDING = { startsAt: '2027-06-12T13:00:00Z', timeZone: DAR };
const EVENING_BEFORE = { daysBefore: 1, time: '18:00' };

const timesOf = (place, now) => usualPlan(place, now).map(({ when }) => dueAt(when, place));

test('each kind of when names an instant', () => {
  assert.equal(dueAt(EVENING_BEFORE, WEDDING), '2027-06-11T15:00:00.000Z');
  assert.equal(dueAt(LATECOMERS.when, WEDDING), '2027-06-12T13:30:00.000Z');
  assert.equal(dueAt({ daysAfter: 1, time: '10:00' }, WEDDING), '2027-06-13T07:00:00.000Z');
  assert.equal(dueAt({ minutesAfterStart: 0 }, WEDDING), '2027-06-12T13:00:00.000Z');
  assert.equal(dueAt({ at: '2027-06-01T09:00:00+03:00' }, { timeZone: DAR }), '2027-06-01T06:00:00.000Z');
});

test("days are counted on the venue's calendar, for a start just after its midnight", () => {
  assert.equal(dueAt(EVENING_BEFORE, { ...WEDDING, startsAt: '2027-06-11T22:00:00Z' }), '2027-06-11T15:00:00.000Z');
});

test("the evening before is 18:00 by the venue's clock, on either side of a change of clocks", () => {
  const inLondon = (startsAt) => dueAt(EVENING_BEFORE, { startsAt, timeZone: 'Europe/London' });
  assert.equal(inLondon('2027-03-28T13:00:00Z'), '2027-03-27T18:00:00.000Z');
  assert.equal(inLondon('2027-03-29T13:00:00Z'), '2027-03-28T17:00:00.000Z');
  assert.equal(inLondon('2027-11-01T13:00:00Z'), '2027-10-31T18:00:00.000Z');
});

test('so many days before is that many dates before, at that time, in any zone', () => {
  const zone = fc.constantFrom(DAR, 'Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati');
  const start = fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true });
  const times = fc.constantFrom('04:00', '08:00', '18:30', '22:59');
  const property = fc.property(start, zone, fc.nat(60), times, (startsAt, timeZone, daysBefore, time) => {
    const due = dueAt({ daysBefore, time }, { startsAt, timeZone });
    const [from, to] = [due, startsAt].map((instant) => Date.parse(localDate(instant, timeZone)));
    assert.deepEqual([(to - from) / 86_400_000, formatLocal(due, timeZone, 'HH:mm')], [daysBefore, time]);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('a time that has gone, or counts from no start, is a problem', () => {
  assert.equal(whenProblem(EVENING_BEFORE, WEDDING, '2027-06-11T14:59:59Z'), undefined);
  assert.equal(whenProblem(EVENING_BEFORE, WEDDING, '2027-06-11T15:00:00Z').code, 'already_past');
  assert.equal(whenProblem(EVENING_BEFORE, { startsAt: null, timeZone: DAR }, 0).code, 'missing_detail');
});

test('the usual plan leaves out what has passed, and what would not come before the start', () => {
  const [week, evening, morning] = ['06-05T07', '06-11T15', '06-12T05'].map((hour) => `2027-${hour}:00:00.000Z`);
  assert.deepEqual(timesOf(WEDDING, '2027-05-01'), [week, evening, morning]);
  assert.deepEqual(timesOf(WEDDING, '2027-06-08'), [evening, morning]);
  assert.deepEqual(timesOf({ ...WEDDING, startsAt: morning }, '2027-05-01'), [week, evening]);
  assert.deepEqual(timesOf({ ...WEDDING, startsAt: null }, '2027-05-01'), []);
});

test("the next morning is on the venue's next date, just after midnight too", () => {
  assert.deepEqual(nextMorning('2027-06-11T20:59:00Z', DAR), { at: '2027-06-12T05:00:00.000Z' });
  assert.deepEqual(nextMorning('2027-06-11T21:01:00Z', DAR), { at: '2027-06-13T05:00:00.000Z' });
});

test('a when is one of four shapes, within its limits', () => {
  for (const [when, words] of [
    [{ daysBefore: 61, time: '10:00' }, /0 to 60 days/],
    [{ daysAfter: 0, time: '10:00' }, /1 to 14 days after/],
    [{ daysBefore: 1, time: '24:00' }, /HH:mm/],
    [{ minutesAfterStart: -1 }, /0 to 720 minutes/],
    [{ at: '2027-06-12 10:00' }, /with its zone/],
    [{ daysBefore: 1 }, /Say when/],
    [{ ...EVENING_BEFORE, minutesAfterStart: 5 }, /Say when/],
    ['tomorrow', /Say when/],
  ]) {
    assert.match(inWords(whenSchema.safeParse(when).error.issues[0].message, english), words);
  }
});
