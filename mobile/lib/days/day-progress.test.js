import { countdown, daysUntil, nextStep, openingDay } from './day-progress';

const ZONE = 'Africa/Dar_es_Salaam';
const WEDDING = { id: 'wedding', startsAt: '2027-06-12T19:00:00+03:00', venue: 'Diamond Jubilee Hall' };
const SEND_OFF = { id: 'send-off', startsAt: '2027-06-10T18:00:00+03:00' };

test.each([
  ['2027-06-09T23:59:00+03:00', 'In 3 days'],
  ['2027-06-11T23:59:00+03:00', 'Tomorrow'],
  ['2027-06-12T00:00:00+03:00', 'Today'],
  ['2027-06-13T01:30:00+03:00', 'Today'],
  ['2027-06-13T09:00:00+03:00', 'Yesterday'],
])('at %s an evening wedding on 12 June is "%s"', (now, words) => {
  expect(countdown(daysUntil(WEDDING, ZONE, Date.parse(now)))).toBe(words);
});

test('the dashboard opens on the day that is on, or else the first', () => {
  const days = [WEDDING, { id: 'undated', startsAt: null }, SEND_OFF];
  expect(openingDay(days, ZONE, Date.parse('2027-06-10T10:00:00+03:00'))).toBe(SEND_OFF);
  expect(openingDay(days, ZONE, Date.parse('2027-06-01T10:00:00+03:00'))).toBe(WEDDING);
});

test.each([
  ['Add guests', WEDDING, {}, 9],
  ['Set the date and venue', { startsAt: null }, { invited: 5, notSent: 5 }, null],
  ['Send invitations', WEDDING, { invited: 5, notSent: 1, delivered: 4 }, 9],
  ['Send invitations', WEDDING, { invited: 5, notSent: 5 }, 0],
  ['See the invitations', WEDDING, { invited: 5, failed: 5 }, 9],
  ['Send a reminder', WEDDING, { invited: 5, delivered: 5 }, 1],
  ['Open the scanner', WEDDING, { invited: 5, notSent: 1, delivered: 4 }, 0],
  ['See the door log', WEDDING, { invited: 5, delivered: 5 }, -1],
])('the next step is "%s"', (label, day, counts, daysLeft) => {
  expect(nextStep(day, { invited: 0, notSent: 0, sent: 0, delivered: 0, ...counts }, daysLeft).label).toBe(label);
});
