import { chooseDay } from './choose-day';

const NOW = '2027-06-12T13:00:00Z';
const DAYS = [
  { id: 'undated', startsAt: null },
  { id: 'kitchen', startsAt: '2027-06-05T12:00:00Z' },
  { id: 'wedding', startsAt: '2027-06-12T14:00:00Z' },
];

test.each([
  ['the nearest day, at first', undefined, 'wedding'],
  ['the day chosen an hour ago', { dayId: 'kitchen', openedAt: '2027-06-12T12:00:00Z' }, 'kitchen'],
  ["not last week's choice", { dayId: 'kitchen', openedAt: '2027-06-05T12:00:00Z' }, 'wedding'],
  ['not a day that was taken away', { dayId: 'sendOff', openedAt: NOW }, 'wedding'],
])('opens %s', (_, gate, expected) => expect(chooseDay(DAYS, gate, NOW)).toBe(expected));

test('with no dates the last choice stands, and with no days there is none', () => {
  const undated = [{ id: 'first' }, { id: 'second' }];
  expect(chooseDay(undated, { dayId: 'second', openedAt: '2027-01-01T00:00:00Z' }, NOW)).toBe('second');
  expect(chooseDay([], undefined, NOW)).toBeUndefined();
});
