import { nextStep, stepAfterTheDay } from './next-step';

// Only addresses are made here, and the router takes seconds to load.
jest.mock('expo-router', () => ({}));

const event = { timeZone: 'Africa/Dar_es_Salaam' };
const WEDDING = { id: 'd', eventId: 'e', startsAt: '2027-06-12T13:00:00.000Z', venue: 'Diamond Jubilee Hall' };
const NOBODY = { invited: 0, notSent: 0, queued: 0, sent: 0, delivered: 0, reached: 0, checkedIn: 0 };
const ALL_DELIVERED = { ...NOBODY, invited: 5, delivered: 5 };

test.each([
  ['Add guests', WEDDING, {}, 9],
  ['Set the date and venue', { startsAt: null }, { invited: 5, notSent: 5 }, null],
  ['Set the date and venue', { startsAt: null }, ALL_DELIVERED, null],
  ['Send invitations', WEDDING, { invited: 5, notSent: 1, delivered: 4 }, 9],
  ['Send invitations', WEDDING, { invited: 5, notSent: 5 }, 0],
  ['See the invitations', WEDDING, { invited: 5, failed: 5 }, 9],
  ['Plan reminders', WEDDING, { invited: 5, failed: 5, reached: 5 }, 9],
  ['Plan reminders', WEDDING, { invited: 5, notSent: 1, toInvite: 0, delivered: 4, reached: 5 }, 9],
  ['Plan reminders', WEDDING, ALL_DELIVERED, 1],
  ['Open the scanner', WEDDING, { invited: 5, notSent: 1, delivered: 4 }, 0],
])('the next step is "%s"', (label, day, counts, daysLeft) => {
  expect(
    nextStep({ event, day, summary: { ...NOBODY, toInvite: counts.notSent, ...counts }, daysLeft, planned: [] }).label,
  ).toBe(label);
});

test('with a plan, the next step says when the next reminder goes', () => {
  const planned = [{ dueAt: '2027-06-11T15:00:00.000Z' }, { dueAt: '2027-06-12T05:00:00.000Z' }];
  expect(nextStep({ event, day: WEDDING, summary: ALL_DELIVERED, daysLeft: 3, planned })).toMatchObject({
    message: '2 reminders are planned. Next: Fri 11 Jun, 18:00.',
    isDone: true,
  });
});

const toArrivals = (state, queuedAt) => ({ templateId: 'custom', filter: 'arrived', state, queuedAt });
const THANKS_TO_ALL = { ...toArrivals('queued', '2027-06-13T14:00:00Z'), filter: 'all' };

test.each([
  ['Thank those who came', 'the day is over', {}],
  ['Thank those who came', 'they were only told of dinner', { sends: [toArrivals('queued', '2027-06-12T16:00:00Z')] }],
  ['Thank those who came', 'thanks were stopped', { sends: [toArrivals('cancelled', '2027-06-13T14:00:00Z')] }],
  ['See the door log', 'they were thanked', { sends: [toArrivals('queued', '2027-06-13T14:00:00Z')] }],
  ['See the door log', 'a text would still carry the door code', { isOver: false }],
  ['Thank your guests', 'nobody was checked in', { summary: ALL_DELIVERED }],
  ['See the door log', 'everyone invited was thanked', { summary: ALL_DELIVERED, sends: [THANKS_TO_ALL] }],
  ['See the door log', 'nobody was invited', { summary: { ...NOBODY, invited: 5, notSent: 5 } }],
])('after the day it is "%s" when %s', (label, _, standing) => {
  const summary = { ...ALL_DELIVERED, checkedIn: 4 };
  expect(stepAfterTheDay({ event, day: WEDDING, summary, isOver: true, sends: [], ...standing }).label).toBe(label);
});
