import { TRANSLATORS } from '@/lib/language/translators';
import { nextStep } from './next-step';

// Only addresses are made here, and the router takes seconds to load.
jest.mock('expo-router', () => ({}));

const event = { timeZone: 'Africa/Dar_es_Salaam' };
const WEDDING = { id: 'd', eventId: 'e', startsAt: '2027-06-12T13:00:00.000Z', venue: 'Diamond Jubilee Hall' };
const NO_MESSAGES = { queued: 0, sent: 0, delivered: 0, failed: 0, unknown: 0 };
const NOBODY = { ...NO_MESSAGES, invited: 0, notSent: 0, toInvite: 0, reached: 0, checkedIn: 0, noAnswer: 0 };
const ALL_DELIVERED = { invited: 5, delivered: 5 };
const now = Date.parse('2027-06-03T09:00:00Z');

const stepFor = (counts, state) =>
  nextStep(
    { event, day: WEDDING, summary: { ...NOBODY, ...counts }, daysLeft: 9, planned: [], sends: [], now, ...state },
    TRANSLATORS.en.t,
  );

const sendOf = (templateId, { hoursAgo = 1, counts = { delivered: 5 }, ...rest } = {}) => ({
  kind: templateId === 'invite' ? 'invite' : 'reminder',
  templateId,
  state: 'queued',
  stopped: 0,
  queuedAt: new Date(now - hoursAgo * 3_600_000).toISOString(),
  counts: { ...NO_MESSAGES, ...counts },
  ...rest,
});
const plannedOf = (templateId) => sendOf(templateId, { state: 'planned', counts: {}, dueAt: '2027-06-14T07:00:00Z' });

test.each([
  ['Add guests', {}, {}],
  ['Set the date and venue', { invited: 5, notSent: 5, toInvite: 5 }, { day: { startsAt: null }, daysLeft: null }],
  ['Set the date and venue', ALL_DELIVERED, { day: { startsAt: null }, daysLeft: null }],
  ['Send invitations', { invited: 5, notSent: 1, toInvite: 1, delivered: 4 }, {}],
  ['Send invitations', { invited: 5, notSent: 5, toInvite: 5 }, { daysLeft: 0 }],
  ['See the invitations', { invited: 5, failed: 5 }, {}],
  ['Plan reminders', { invited: 5, failed: 5, reached: 5 }, {}],
  ['Plan reminders', { invited: 5, notSent: 1, delivered: 4, reached: 5 }, {}],
  ['Open the scanner', { invited: 5, notSent: 1, toInvite: 1, delivered: 4 }, { daysLeft: 0 }],
  ['Open the scanner', { invited: 5, notSent: 5, noPhone: 5 }, { daysLeft: 0 }],
])('the next step is "%s"', (label, counts, state) => {
  expect(stepFor(counts, state).label).toBe(label);
});

test('with a plan, the next step says when the next reminder goes', () => {
  const planned = [{ dueAt: '2027-06-11T15:00:00.000Z' }, { dueAt: '2027-06-12T05:00:00.000Z' }];
  expect(stepFor(ALL_DELIVERED, { planned })).toMatchObject({
    message: '2 reminders are planned. Next: Fri 11 Jun, 18:00.',
    isDone: true,
  });
});

const INVITED_LONG_AGO = sendOf('invite', { hoursAgo: 200 });

test.each([
  [false, 'the invitations have just gone', [sendOf('invite')]],
  [true, 'they have had a day', [sendOf('invite', { hoursAgo: 25 })]],
  [true, 'a late guest was invited just now', [sendOf('invite'), INVITED_LONG_AGO]],
  [false, 'the question is planned', [plannedOf('ask'), INVITED_LONG_AGO]],
  [false, 'they were asked yesterday', [sendOf('ask', { hoursAgo: 25 }), INVITED_LONG_AGO]],
  [true, 'they were asked four days ago', [sendOf('ask', { hoursAgo: 96 }), INVITED_LONG_AGO]],
  [true, 'every question failed', [sendOf('ask', { counts: { failed: 3 } }), INVITED_LONG_AGO]],
])('asking the silent is the next step: %s, when %s', (isAsked, _, sends) => {
  expect(stepFor({ ...ALL_DELIVERED, noAnswer: 3 }, { sends }).name === 'ask').toBe(isAsked);
});

test.each([
  ['Thank those who came', 'nothing was sent', []],
  ['Thank those who came', 'they were told of a lost handbag', [sendOf('custom', { filter: 'arrived' })]],
  ['Thank those who came', 'every thank-you failed', [sendOf('thanks', { counts: { failed: 4 } })]],
  ['Thank those who came', 'planned thanks were cancelled', [{ ...plannedOf('thanks'), state: 'cancelled' }]],
  ['Thank those who came', 'planned thanks were missed', [{ ...plannedOf('thanks'), state: 'missed' }]],
  ['Finish the thanks', 'they were stopped half way', [sendOf('thanks', { stopped: 2 })]],
  ['See the door log', 'stopped thanks were finished', [sendOf('thanks'), sendOf('thanks', { stopped: 2 })]],
  ['See the door log', 'they were thanked', [sendOf('thanks')]],
  ['See the plan', 'thanks are planned', [plannedOf('thanks')]],
])('once the day is over it is "%s" when %s', (label, _, sends) => {
  expect(stepFor({ ...ALL_DELIVERED, checkedIn: 4 }, { daysLeft: -1, sends }).label).toBe(label);
});

test('with nobody checked in, thanks go to those who were expected, if anyone was', () => {
  expect(stepFor(ALL_DELIVERED, { daysLeft: -1 }).href).toMatch(/template=thanks&audience=expected/);
  expect(stepFor({ invited: 5, notSent: 5 }, { daysLeft: -1 }).message).toBe('This day has passed.');
});
