import { TRANSLATORS } from '@/lib/language/translators';
import { countdown, currentDay, daysUntil, inDateOrder } from './day-progress';

const ZONE = 'Africa/Dar_es_Salaam';
const WEDDING = { id: 'wedding', startsAt: '2027-06-12T19:00:00+03:00' };
const SEND_OFF = { id: 'send-off', startsAt: '2027-06-10T18:00:00+03:00' };
const UNDATED = { id: 'undated', startsAt: null };

test.each([
  ['2027-06-09T23:59:00+03:00', 'In 3 days'],
  ['2027-06-11T23:59:00+03:00', 'Tomorrow'],
  ['2027-06-12T00:00:00+03:00', 'Today'],
  ['2027-06-13T01:30:00+03:00', 'Today'],
  ['2027-06-13T05:59:00+03:00', 'Today'],
  ['2027-06-13T06:00:00+03:00', 'Yesterday'],
])('at %s an evening wedding on 12 June is "%s"', (now, words) => {
  expect(countdown(daysUntil(WEDDING, ZONE, Date.parse(now)), TRANSLATORS.en.t)).toBe(words);
});

test('days stand in date order, and those without a date last', () => {
  expect(inDateOrder([UNDATED, WEDDING, SEND_OFF])).toEqual([SEND_OFF, WEDDING, UNDATED]);
});

test.each([
  ['2027-06-01T10:00:00+03:00', SEND_OFF],
  ['2027-06-11T01:00:00+03:00', SEND_OFF],
  ['2027-06-11T10:00:00+03:00', WEDDING],
  ['2027-07-01T10:00:00+03:00', WEDDING],
])('at %s the day that matters is the one that is on, or the next, or the last', (now, day) => {
  expect(currentDay([WEDDING, SEND_OFF], ZONE, Date.parse(now))).toBe(day);
});

test('a day without a date matters once the others have passed', () => {
  const days = [UNDATED, SEND_OFF];
  expect(currentDay(days, ZONE, Date.parse('2027-06-01T10:00:00+03:00'))).toBe(SEND_OFF);
  expect(currentDay(days, ZONE, Date.parse('2027-07-01T10:00:00+03:00'))).toBe(UNDATED);
});
