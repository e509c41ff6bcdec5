import { TRANSLATORS } from '@/lib/language/translators';
import { dueWords, relationWords } from './when';

test.each([
  [{ daysBefore: 14, time: '10:00' }, '2 weeks before'],
  [{ daysBefore: 7, time: '10:00' }, 'A week before'],
  [{ daysBefore: 3, time: '10:00' }, '3 days before'],
  [{ daysBefore: 1, time: '18:00' }, 'The evening before'],
  [{ daysBefore: 1, time: '09:30' }, 'The day before'],
  [{ daysBefore: 0, time: '08:00' }, 'That morning'],
  [{ daysBefore: 0, time: '13:00' }, 'On the day'],
  [{ minutesAfterStart: 0 }, 'At the start'],
  [{ minutesAfterStart: 30 }, '30 minutes after the start'],
  [{ minutesAfterStart: 60 }, '1 hour after the start'],
  [{ daysAfter: 1, time: '10:00' }, 'The day after'],
  [{ daysAfter: 3, time: '10:00' }, '3 days after'],
  [{ at: '2027-06-11T21:30:00Z' }, 'At a set time'],
])('%j reads "%s"', (when, words) => {
  expect(relationWords(when, TRANSLATORS.en.t)).toBe(words);
});

test.each([
  ['en', 'en', 'Sat 12 Jun, 03:00'],
  ['en', 'sw', 'Sat 12 Jun, 03:00 (saa 9:00 usiku)'],
  ['sw', 'sw', 'Jumamosi 12 Jun, saa 9:00 usiku'],
])('a screen in %s, for an event in %s, says "%s"', (screen, language, words) => {
  const event = { timeZone: 'Africa/Dar_es_Salaam', language };
  expect(dueWords('2027-06-12T00:00:00Z', event, TRANSLATORS[screen].t)).toBe(words);
});
