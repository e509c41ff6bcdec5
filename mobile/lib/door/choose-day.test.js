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

test.each([12, 15, 20, 22])('at a kitchen party, 11 hours later, and just before a wedding %i hours on', (gap) => {
  const at = (hours) => new Date(Date.parse(NOW) + hours * 3_600_000).toISOString();
  const days = [
    { id: 'kitchen', startsAt: at(0) },
    { id: 'wedding', startsAt: at(gap) },
  ];
  let gate;
  const opened = [0, 11, gap - 0.25].map((hours) => {
    gate = { dayId: chooseDay(days, gate, at(hours)), openedAt: at(hours) };
    return gate.dayId;
  });
  expect([opened[0], opened[2]]).toEqual(['kitchen', 'wedding']);
});

test('a day with no date is kept until a dated one is at hand', () => {
  const gate = { dayId: 'undated', openedAt: '2027-06-07T12:00:00Z' };
  expect(chooseDay(DAYS, gate, '2027-06-08T12:00:00Z')).toBe('undated');
  expect(chooseDay(DAYS, gate, NOW)).toBe('wedding');
});
