import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reasonToSkip } from './audiences.js';
import { resultOf } from './delivery.js';
import { DETAILS, detailsToldBy, sceneOf } from './details.js';
import { digestOf } from './digest.js';
import { HOUR_MS } from './local-time.js';
import { isLeftOutOf, remedyFor } from './remedies.js';
import { mayHaveReminded, standingOf } from './standing.js';

const oneOf = fc.constantFrom;
const [NOW, ZONE, PHONE] = [Date.parse('2027-06-01T09:00:00Z'), 'Africa/Dar_es_Salaam', '+255712000001'];
const VERSIONS = [
  { startsAt: '2027-06-12T13:00:00Z', timeZone: ZONE, venue: 'Mlimani Hall' },
  { startsAt: '2027-06-12T13:00:00Z', timeZone: ZONE, venue: 'Msasani Beach' },
  { startsAt: '2027-06-19T13:00:00Z', timeZone: ZONE, venue: 'Msasani Beach' },
];
const sceneWith = (day, pastDetails = VERSIONS, now = NOW) =>
  sceneOf({ day: { ...day, revision: pastDetails.length, pastDetails }, event: { timeZone: ZONE }, now });

const GUEST = {
  phone: PHONE,
  partySize: 1,
  revision: 0,
  cardVersion: 1,
  tellings: {},
  remindersToday: 0,
  invitesToday: 0,
};

function sendOf(wording, id = 'send', more = {}) {
  const kind = wording.templateId === 'invite' ? 'invite' : 'reminder';
  const send = { id, kind, corrects: [], wordsRevision: 0, ...wording, ...more };
  return { ...send, tells: detailsToldBy(send) };
}

const messageOf = (send, position, outcome = 'delivered', more = {}) => ({
  send,
  position,
  at: NOW - 2 * HOUR_MS,
  leftAt: NOW - 2 * HOUR_MS,
  outcome: outcome === 'stopped' ? 'cancelled' : outcome,
  result: resultOf(outcome === 'stopped' ? 'cancelled' : outcome, outcome),
  cardVersion: 1,
  phone: PHONE,
  revision: 0,
  guestRevision: 0,
  partySize: 1,
  news: [],
  ...more,
});

const INVITATION = messageOf(sendOf({ templateId: 'invite' }), 1);
const lacksAfter = (change, guest, messages = []) =>
  standingOf({ ...GUEST, ...guest }, [INVITATION, ...messages], sceneWith({ ...VERSIONS[0], ...change }, [VERSIONS[0]]))
    .outdated;

test('a guest lacks each detail that has changed, but not for capitals, spaces or punctuation', () => {
  assert.deepEqual(lacksAfter({ venue: ' MLIMANI-hall. ' }), []);
  assert.deepEqual(lacksAfter({ venue: 'Mlimani Hall 2' }), ['venue']);
  assert.deepEqual(lacksAfter({ startsAt: '2027-06-12T14:00:00Z' }), ['time']);
  assert.deepEqual(lacksAfter({ startsAt: null, venue: '' }, { partySize: 2, revision: 1 }), DETAILS);
});

test('only the date counts for one who cannot come, and nothing for one inside or once the day is over', () => {
  const moved = { startsAt: '2027-06-13T14:00:00Z', venue: 'Beach' };
  assert.deepEqual(lacksAfter(moved, { notComingAt: 'then' }), ['date']);
  assert.deepEqual(lacksAfter(moved, { checkedInAt: 'then' }), []);
  assert.deepEqual(lacksAfter({ ...moved, startsAt: '2027-05-01T13:00:00Z' }), []);
});

test('own words tell what they fill in, and to the outdated also the day as it was when they were written', () => {
  const moved = { startsAt: '2027-06-13T13:00:00Z', venue: 'Beach' };
  const after = (wording, outcome) =>
    lacksAfter(moved, {}, [messageOf(sendOf({ templateId: 'custom', ...wording }), 2, outcome, { revision: 1 })]);
  assert.deepEqual(after({ text: 'Now at {venue}' }), ['date']);
  assert.deepEqual(after({ text: 'Now at {venue}' }, 'unknown'), ['date', 'venue']);
  assert.deepEqual(after({ text: 'Sunday, Beach', filter: 'outdated', wordsRevision: 1 }), []);
  assert.deepEqual(after({ text: 'Saturday, {venue}', filter: 'outdated', wordsRevision: 0 }), ['date']);
  assert.deepEqual(after({ templateId: 'thanks', text: '{date} {venue}' }), ['date', 'venue']);
});

const wordings = oneOf(
  ...['invite', 'reminder', 'reminder', 'ask', 'update', 'update', 'thanks'].map((templateId) => ({ templateId })),
  ...['Bus', 'Hats', 'At {venue}', 'On {date}'].map((text) => ({ templateId: 'custom', text })),
  { kind: 'invite', templateId: 'custom', text: 'Karibu' },
  { templateId: 'custom', text: 'Moved', filter: 'outdated', wordsRevision: 1 },
  { templateId: 'reminder', filter: 'no_answer' },
);
const outcomes = oneOf(
  'delivered',
  'delivered',
  'sent',
  'sent',
  'undelivered',
  'unknown',
  'cancelled',
  'stopped',
  'waiting',
);
const rarely = (value) => oneOf(undefined, undefined, undefined, undefined, value);
const tries = fc.record({
  wording: wordings,
  outcome: outcomes,
  again: rarely(true),
  corrects: rarely(true),
  earlier: fc.nat(20),
  revision: fc.nat(3),
  news: oneOf([], [], [], ['venue'], ['partySize']),
  phone: oneOf(PHONE, PHONE, PHONE, '+255712000002'),
});
const telling = fc.option(
  fc.record({ revision: fc.nat(3), guestRevision: oneOf(0), partySize: oneOf(1), position: fc.nat(12) }),
  { nil: undefined, freq: 2 },
);
const guests = fc
  .record({
    opened: telling,
    marked: telling,
    told: telling,
    notComingAt: rarely('then'),
    comingAt: rarely('then'),
    optedOutAt: rarely('then'),
    remindersToday: oneOf(0, 3),
  })
  .map(({ opened, marked, told, ...guest }) => ({
    ...GUEST,
    ...guest,
    tellings: Object.fromEntries(Object.entries({ opened, marked, told }).filter(([, way]) => way)),
  }));

/** A guest's messages from `steps`, each a new send or a resend of an earlier one. */
function historyOf(steps) {
  const messages = [INVITATION];
  for (const { wording, outcome, again, corrects, earlier, ...more } of steps) {
    const other = messages[earlier % messages.length].send;
    const position = messages.length + 1;
    const send = again ? other : sendOf(wording, `send ${position}`, { corrects: corrects ? [other.id] : [] });
    const news = ['reminder', 'ask', 'update'].includes(send.templateId) ? more.news : [];
    messages.push(messageOf(send, position, outcome, { ...more, news, isResend: again }));
  }
  return messages;
}

function answersFor(guest, messages, all, scene) {
  const standing = standingOf(guest, messages, scene);
  const { inviteStatus, lastReminder, isLastReminderOpen, reached, outdated, notReached, troubles } = standing;
  return {
    status: [inviteStatus, lastReminder, isLastReminderOpen, reached, outdated, notReached],
    lastReminded: messages.findLast(mayHaveReminded)?.position,
    troubles: troubles.map((open) => [open.trouble, open.message?.position, remedyFor(open, standing, scene)]),
    leftOut: all.map(({ send }) => isLeftOutOf(send, standing, false)),
  };
}

test('a digest, kept up one message at a time, gives the same answers as the whole history', () => {
  const property = fc.property(guests, fc.array(tries, { maxLength: 14, size: 'max' }), (guest, steps) => {
    const [all, scene] = [historyOf(steps), sceneWith(VERSIONS[1])];
    let kept = [];
    for (const [index, message] of all.entries()) {
      kept = digestOf(message.isResend ? all.slice(0, index + 1) : [...kept, message]).messages;
    }
    assert.deepEqual(answersFor(guest, kept, all, scene), answersFor(guest, all, all, scene));
  });
  fc.assert(property, { seed: 40, numRuns: 4_000 });
});

test('a digest does not grow with reminders that arrived, or that had no report', () => {
  for (const outcome of ['delivered', 'sent']) {
    const steps = Array.from({ length: 40 }, (_, n) => ({
      wording: n % 2 ? { templateId: 'reminder' } : { templateId: 'custom', text: `News ${n}` },
      outcome,
      earlier: 0,
      news: [],
    }));
    assert.ok(digestOf(historyOf(steps)).messages.length <= 4);
  }
});

test('whoever lacks a detail is not reached, and a change of plan is offered only where it would go', () => {
  const property = fc.property(guests, fc.array(tries, { maxLength: 8 }), (guest, steps) => {
    const scene = sceneWith(VERSIONS[1]);
    const standing = standingOf(guest, historyOf(steps), scene);
    if (standing.outdated.length > 0) assert.ok(standing.notReached);
    for (const open of standing.troubles.filter(({ trouble }) => trouble === 'outdated')) {
      const skip = reasonToSkip(standing, { kind: 'reminder', templateId: 'update', filter: 'outdated' }) ?? null;
      assert.deepEqual(remedyFor(open, standing, scene), { remedy: skip ? null : 'update', blockedBy: skip });
    }
  });
  fc.assert(property, { seed: 551, numRuns: 1_000 });
});
