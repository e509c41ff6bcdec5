import { TRANSLATORS } from '@/lib/language/translators';
import { notReachedWords, outdatedNews } from './who-lacks-what';

const { t } = TRANSLATORS.en;
const event = { timeZone: 'Africa/Dar_es_Salaam' };
const WEDDING = { startsAt: '2027-06-12T13:00:00Z', venue: 'Diamond Jubilee Hall' };
const MORNING = { id: 'morning', filter: 'outdated', dueAt: '2027-06-11T05:00:00Z' };

const newsFor = ({ lacking = { venue: 551 }, free = 551, atLimit = 0, ...rest }) =>
  outdatedNews(
    {
      event,
      day: WEDDING,
      planned: [],
      forecasts: [{ sendId: 'morning', guests: atLimit }],
      summary: { outdated: 551, lacking: { date: 0, time: 0, venue: 0, partySize: 0, ...lacking } },
      audiences: { reminder: { outdated: free }, atLimit: { outdated: atLimit } },
      ...rest,
    },
    t,
  );

test.each([
  [{}, 'the new venue'],
  [{ lacking: { date: 551, time: 551 } }, 'the new date and time'],
  [{ lacking: { venue: 551, partySize: 39 } }, 'the new venue and party size'],
  [{ lacking: { date: 551, time: 551 }, day: { ...WEDDING, startsAt: null } }, 'the change of date and time'],
])('the line names what they lack: %j', (state, what) => {
  expect(newsFor(state)).toEqual({ title: `551 guests may not have ${what}`, notes: [], canTell: true });
});

test('a change planned for the morning is promised only for those who can be texted', () => {
  expect(newsFor({ free: 0, atLimit: 550, planned: [MORNING] })).toMatchObject({
    notes: ['550 will be told on Fri 11 Jun, 08:00.', '1 cannot be texted: call them, or share their card.'],
    canTell: false,
  });
});

test('a change planned for one guest is no promise for the rest', () => {
  const forecasts = [{ sendId: 'morning', guests: 1 }];
  expect(newsFor({ free: 0, atLimit: 551, planned: [MORNING], forecasts })).toMatchObject({
    notes: ['1 will be told on Fri 11 Jun, 08:00.'],
    canTell: true,
  });
});

test.each([
  [true, 'all are at the limit and nothing is planned', { free: 0, atLimit: 551 }],
  [true, 'some need not wait for the morning', { free: 1, atLimit: 550, planned: [MORNING] }],
  [true, 'only a usual reminder is planned', { free: 0, atLimit: 551, planned: [{ ...MORNING, filter: 'all' }] }],
  [false, 'none can be texted', { free: 0 }],
])('telling them is offered: %s, when %s', (canTell, _, state) => {
  expect(newsFor(state).canTell).toBe(canTell);
});

test.each([
  [{ outdated: 6 }, '2 other guests are not reached'],
  [{ missedReminder: 0, noPhone: 8 }, '8 guests with no phone need their cards'],
  [{ missedReminder: 0, noPhone: 2 }, '8 guests may not have their card'],
  [{ missedReminder: 8, noPhone: 0 }, '8 guests may have missed a message'],
  [{ missedReminder: 3, noPhone: 0 }, '8 guests may lack their card or a message'],
])('of 8 who are not reached, %j reads "%s"', (counts, words) => {
  expect(notReachedWords({ notReached: 8, outdated: 0, ...counts }, t)).toBe(words);
});
