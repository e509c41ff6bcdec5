import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { english, SPEAKERS } from '../server/language.js';
import { audiencesOf, hasNotOpened, KINDS, reasonToSkip, SKIP_REASONS, skipPhrase } from './audiences.js';
import { CLOSINGS, STATUSES } from './delivery.js';
import { inWords } from './phrase.js';
import { TEMPLATE_IDS } from './templates.js';

const oneOf = fc.constantFrom;
const maybeTime = oneOf(null, null, '2027-06-12T13:00:00.000Z');
const outcome = oneOf(...STATUSES, 'unknown').map((status) =>
  status === 'unknown' ? { status: 'failed', errorCode: status } : { status, errorCode: null },
);
const guests = fc
  .record({
    phone: oneOf('+255712000001', '+255712000002', '+255712000003', null),
    invitation: fc.option(outcome),
    lastReminder: fc.option(outcome),
    reached: oneOf(null, null, { by: 'hand' }, { by: 'opened' }, { by: 'door' }),
    outdated: oneOf([], [], ['date']),
    owed: oneOf(undefined, '35000'),
    remindersToday: fc.nat(3),
    invitesToday: fc.nat(3),
    ...Object.fromEntries(
      ['cardOpenedAt', 'checkedInAt', 'optedOutAt', 'comingAt', 'notComingAt'].map((at) => [at, maybeTime]),
    ),
  })
  .map(({ invitation, ...guest }) => ({
    ...guest,
    inviteStatus: invitation?.status ?? 'not_sent',
    inviteErrorCode: invitation?.errorCode ?? null,
    isLastReminderOpen: guest.lastReminder?.status === 'failed',
  }));
const orders = oneOf(...KINDS).chain((kind) =>
  fc.record({
    kind: oneOf(kind),
    filter: oneOf(undefined, ...audiencesOf(kind)),
    templateId: oneOf(...TEMPLATE_IDS[kind]),
    text: oneOf('Karibu', 'You owe {balance}'),
  }),
);

function assertMayBeSent(guest, { kind, filter, templateId, text }) {
  assert.ok(guest.phone);
  if (templateId === 'custom' && text.includes('{balance}')) assert.ok(guest.owed);
  if (kind === 'invite') {
    assert.ok(['not_sent', 'failed'].includes(guest.inviteStatus) && guest.invitesToday < 3);
    return assert.notEqual(guest.inviteErrorCode, 'unknown');
  }
  assert.ok(guest.reached || ['sent', 'delivered'].includes(guest.inviteStatus));
  assert.ok(!guest.optedOutAt && guest.remindersToday < 3);
  if (filter === 'not_arrived' || filter === 'no_answer') assert.ok(!guest.checkedInAt && !guest.notComingAt);
  if (filter === 'expected' || (templateId === 'thanks' && filter)) assert.ok(!guest.notComingAt);
  if (templateId === 'reminder' || templateId === 'ask') assert.ok(!guest.notComingAt || guest.outdated.length > 0);
}

test('a send goes only to those who may have it', () => {
  const property = fc.property(guests, orders, (guest, order) => {
    const reason = reasonToSkip(guest, order);
    if (reason) assert.ok(SKIP_REASONS.includes(reason), reason);
    else assertMayBeSent(guest, order);
  });
  fc.assert(property, { seed: 600, numRuns: 3_000 });
});

test('every reason to skip, and every closing, has its sentence in both languages', () => {
  for (const reason of [...SKIP_REASONS, ...Object.values(CLOSINGS), 'not_started', 'missing_detail']) {
    for (const t of [english, SPEAKERS.sw]) assert.doesNotMatch(inWords(skipPhrase(reason), t), /rules\.|\{\{/);
  }
});

test('a card counts as not opened only once its guest has it', () => {
  const unopened = (inviteStatus, reached = null) => hasNotOpened({ inviteStatus, reached, cardOpenedAt: null });
  assert.deepEqual([unopened('not_sent'), unopened('sent'), unopened('failed', { by: 'hand' })], [false, true, true]);
});
