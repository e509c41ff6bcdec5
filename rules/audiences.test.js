import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FILTERS, hasNotOpened, KINDS, reasonNotToResend, reasonToSkip, SKIP_REASONS } from './audiences.js';
import { CLOSINGS, STATUSES } from './delivery.js';
import { TEMPLATE_IDS } from './templates.js';

const SEEDED = { seed: 600, numRuns: 3_000 };
const oneOf = fc.constantFrom;
const maybeTime = oneOf(null, null, '2027-06-12T13:00:00.000Z');
const outcome = oneOf(...STATUSES, 'unknown').map((status) =>
  status === 'unknown' ? { status: 'failed', errorCode: status } : { status, errorCode: null },
);
const guests = fc
  .record({
    invitation: fc.option(outcome),
    lastReminder: fc.option(outcome),
    reached: oneOf(null, null, { by: 'hand' }, { by: 'opened' }, { by: 'door' }),
    remindersToday: fc.nat(3),
    invitesToday: fc.nat(3),
    ...Object.fromEntries(['cardOpenedAt', 'checkedInAt', 'optedOutAt', 'notComingAt'].map((at) => [at, maybeTime])),
  })
  .map(({ invitation, ...guest }) => ({
    ...guest,
    inviteStatus: invitation?.status ?? 'not_sent',
    inviteErrorCode: invitation?.errorCode ?? null,
  }));
const orders = oneOf(...KINDS).chain((kind) =>
  fc.record({
    kind: oneOf(kind),
    filter: oneOf(undefined, ...Object.keys(FILTERS[kind])),
    templateId: oneOf(...TEMPLATE_IDS[kind]),
  }),
);
const standings = fc
  .tuple(outcome, oneOf(null, null, ...Object.keys(CLOSINGS)), fc.boolean())
  .map(([known, closedBy, isSilent]) => ({ ...known, closedBy, isSilent }));

function assertMayBeSent(guest, { kind, filter, templateId }) {
  if (kind === 'invite') {
    assert.ok(['not_sent', 'failed'].includes(guest.inviteStatus) && guest.invitesToday < 3);
    return;
  }
  assert.ok(guest.reached || ['sent', 'delivered'].includes(guest.inviteStatus));
  assert.ok(!guest.optedOutAt && guest.remindersToday < 3);
  if (filter === 'not_arrived') assert.ok(!guest.checkedInAt && !guest.notComingAt);
  if (templateId === 'reminder') assert.ok(!guest.notComingAt);
}

test('a send goes only to those who may have it, and every reason to skip has its sentence', () => {
  fc.assert(
    fc.property(guests, orders, (guest, order) => {
      const reason = reasonToSkip(guest, order);
      if (reason) return assert.ok(SKIP_REASONS[reason], reason);
      assertMayBeSent(guest, order);
      if (order.kind === 'invite') assert.notEqual(guest.inviteErrorCode, 'unknown');
    }),
    SEEDED,
  );
});

test('naming a guest in a resend lifts doubt and silence, and nothing else', () => {
  fc.assert(
    fc.property(guests, orders, standings, (guest, send, standing) => {
      const [unnamed, named] = [false, true].map((isNamed) => reasonNotToResend(guest, standing, { send, isNamed }));
      if (!unnamed) assert.deepEqual([named, standing.status, standing.errorCode], [undefined, 'failed', null]);
      if (named) return assert.ok(SKIP_REASONS[named] && SKIP_REASONS[unnamed]);
      assertMayBeSent(guest, send);
      assert.ok(!standing.closedBy);
      assert.ok(
        standing.status === 'failed' || (send.kind === 'reminder' && standing.status === 'sent' && standing.isSilent),
      );
    }),
    SEEDED,
  );
});

test('a card counts as not opened only once its guest has it', () => {
  const unopened = (inviteStatus, reached = null) => hasNotOpened({ inviteStatus, reached, cardOpenedAt: null });
  assert.deepEqual([unopened('not_sent'), unopened('sent'), unopened('failed', { by: 'hand' })], [false, true, true]);
});
