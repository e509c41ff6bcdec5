import { whenWords } from './when';

test.each([
  [{ daysBefore: 14, time: '10:00' }, '2 weeks before, 10:00'],
  [{ daysBefore: 7, time: '10:00' }, 'A week before, 10:00'],
  [{ daysBefore: 3, time: '10:00' }, '3 days before, 10:00'],
  [{ daysBefore: 1, time: '18:00' }, 'The evening before, 18:00'],
  [{ daysBefore: 1, time: '09:30' }, 'The day before, 09:30'],
  [{ daysBefore: 0, time: '08:00' }, 'That morning, 08:00'],
  [{ daysBefore: 0, time: '13:00' }, 'On the day, 13:00'],
  [{ minutesAfterStart: 0 }, 'At the start'],
  [{ minutesAfterStart: 30 }, '30 minutes after the start'],
  [{ minutesAfterStart: 60 }, '1 hour after the start'],
  [{ at: '2027-06-11T21:30:00Z' }, 'Sat 12 Jun, 00:30'],
])('%j reads "%s"', (when, words) => {
  expect(whenWords(when, { timeZone: 'Africa/Dar_es_Salaam' })).toBe(words);
});
