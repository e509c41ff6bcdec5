import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../rules/limits.js';
import { RESULTS } from '../../server/sms/results.js';
import { newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { needsPostgres } from '../support/postgres.js';
import { GUESTS, startWorld } from '../support/sending-world.js';

const { TEST_SEED, TEST_RUNS = 30 } = process.env;
const CERTAIN_FAILURES = ['gatewayRefused', 'undelivered', 'networkRefused'];
const OPENINGS = {
  invite: 'Dear ',
  welcome: 'Karibu ',
  reminder: 'Reminder: ',
  update: 'Change of plan: ',
  bus: 'Bus ',
  pledge: 'Pledge ',
};
const REPLACED_BY = {
  invite: ['invite', 'welcome'],
  welcome: ['invite', 'welcome'],
  reminder: ['reminder', 'update'],
  update: ['update'],
  bus: ['bus'],
  pledge: ['pledge'],
};
const dateIn = (text) => Number(/(\d) Jun/.exec(text)[1]);
// The day starts at 16:00, and so is over at 06:00 the next morning.
const overAt = (dateInJune) => Date.UTC(2027, 5, dateInJune + 1, 3);
const venueDate = new Intl.DateTimeFormat('en', { timeZone: 'Africa/Dar_es_Salaam' });

let karibu;
before(async () => {
  karibu = await startInProcess(needsPostgres.skip ? { DATA_DIR: ':memory:' } : await newPostgresDatabase());
  await Promise.all([karibu.outbox.finishSending(), karibu.timer.stop()]);
});
after(() => karibu.stop());

function groupsOf(messages, keyOf) {
  const groups = new Map();
  for (const message of messages) groups.set(keyOf(message), [...(groups.get(keyOf(message)) ?? []), message]);
  return groups;
}

function assertNobodyIsTextedTooOften({ given, said, queued }) {
  assert.equal(new Set(given.map((sms) => sms.id)).size, given.length, 'a message went out twice');
  const mayHaveArrived = ({ id }) => !said.get(id)?.some((result) => CERTAIN_FAILURES.includes(result));
  const arrived = given.filter(mayHaveArrived).map(({ id, leftAt }) => ({ ...queued.get(id), leftAt }));
  const dateOf = ({ kind, createdAt, leftAt }) => venueDate.format(kind === 'invite' ? createdAt : leftAt);

  for (const [key, texts] of groupsOf(arrived, (m) => `${m.kind} to ${m.phone} on ${dateOf(m)}`)) {
    const limit = texts[0].kind === 'invite' ? LIMITS.invitesPerDay : LIMITS.remindersPerDay;
    assert.ok(texts.length <= limit, `${key} passed the limit`);
  }
  const invitations = arrived.filter(({ kind }) => kind === 'invite');
  for (const [key, texts] of [
    ...groupsOf(arrived, (m) => `send ${m.sendId} to ${m.guestId}`),
    ...groupsOf(invitations, (m) => `card ${m.cardVersion} of ${m.guestId}`),
  ]) {
    assert.ok(texts.filter(({ isNamed }) => !isNamed).length <= 1, `${key} went twice, and no host named the guest`);
  }
}

/** A ready-made reminder may have been written as a change of plan, and then counts as one. */
const wordingOf = (send, text) =>
  send.wording === 'reminder' && text.startsWith(OPENINGS.update) ? 'update' : send.wording;

function assertWordsWereMeant({ given, queued, sends, cards }) {
  for (const { id, to, text, trueDates, hasMoved } of given) {
    const { sendId, guestId, phone } = queued.get(id);
    const { guestIds, wording: asked } = sends.get(sendId);
    const wording = hasMoved ? wordingOf(sends.get(sendId), text) : asked;
    assert.ok(text.startsWith(OPENINGS[wording]), `"${text}" is not the send's ${wording}`);
    assert.ok(to === phone && (!guestIds || guestIds.includes(guestId)), `"${text}" went to a guest who was not named`);
    assert.ok(trueDates.includes(dateIn(text)), `"${text}" left when the day was ${trueDates} June`);
    const [link] = /http\S+/.exec(text) ?? [];
    if (link) assert.equal(cards.get(link), guestId, "a guest was sent someone else's card");
  }
}

function assertOutcomeIsTrue({ id, outcome, error }, { given, said }) {
  const wasGiven = given.some((sms) => sms.id === id);
  const told = (said.get(id) ?? []).map((result) => RESULTS[result].outcome);
  const waitedForLink = error === 'not_passed_on' && [...said.values()].flat().includes('held');
  const possible = wasGiven
    ? ['unknown', ...told]
    : ['unknown', 'unreachable', waitedForLink ? 'rejected' : 'cancelled'];
  assert.ok(possible.includes(outcome) && outcome !== 'held', `${outcome} is not one of ${possible}`);
}

/** The reasons, by the world's own account, for which this guest no longer needs the words of `send`. */
function reasonsToClose(send, guest, { messages, sends, dates, movedTo, firstRevision, now, isReached }) {
  const theirs = messages.filter(({ guestId }) => guestId === guest.id);
  const tries = theirs.filter(({ sendId, error }) => sendId === send.id && error !== 'stopped');
  if (tries.length === 0) return send.isStopped ? ['stopped'] : [];
  const failure = tries.findLast(({ outcome }) => outcome === 'unknown') ?? tries.at(-1);
  const later = theirs.slice(theirs.indexOf(failure)).filter((m) => m.sendId !== send.id && m.outcome !== 'cancelled');
  const wordingIn = ({ sendId, body }) => wordingOf(sends.get(sendId), body);
  // One that is cancelled keeps its old text, but was last judged by the day as it stood then.
  const dateWhenLastWritten = movedTo[failure.revision - firstRevision];
  const holds = {
    marked: guest.markedAt > failure.createdAt,
    checked_in: guest.arrivedAt > (send.filter === 'not_arrived' ? 0 : failure.createdAt),
    reached: send.kind === 'invite' && isReached,
    replaced: later.some((message) => REPLACED_BY[wordingIn(failure)].includes(wordingIn(message))),
    day_over: now >= overAt(dates[0]) && failure.createdAt < overAt(Math.max(dates[0], dateWhenLastWritten)),
  };
  return Object.keys(holds).filter((reason) => holds[reason]);
}

async function assertEveryFailureIsOpenOrExplained(world) {
  const { host, day, guests, sends, seen } = world;
  const [messages, listed] = [await world.messages(), await host.ok.get(`/days/${day.id}/guests`)];
  const open = [];
  for (const send of sends.values()) {
    const failed = (await host.ok.get(`/sends/${send.id}`)).guests.filter(({ status }) => status === 'failed');
    for (const { guestId, closedBy, ...row } of failed) {
      const [guest, { reached }] = [guests, listed].map((list) => list.find(({ id }) => id === guestId));
      const [reason = null] = reasonsToClose(send, guest, { ...world, messages, isReached: Boolean(reached) });
      assert.deepEqual([row.open, closedBy], [!reason, reason], `a failure of ${send.wording}`);
      if (row.open) open.push(`${send.id} ${guestId}`);
      seen.add(closedBy ?? 'open');
    }
  }
  const shown = (await host.ok.get(`/days/${day.id}/failures`)).flatMap((group) => group.guests);
  assert.deepEqual(
    shown.flatMap(({ status, sendId, guestId }) => (status === 'failed' ? `${sendId} ${guestId}` : [])).sort(),
    open.sort(),
  );
}

async function assertEveryPlanFiredOrIsShown({ host, day, sends, queued, seen }) {
  for (const { id, when, state, dueAt, queuedAt, missedReason } of await host.ok.get(`/days/${day.id}/sends`)) {
    if (!when) continue;
    const { isStopped, isFiredByHand } = sends.get(id);
    const hasFired = [...queued.values()].some(({ sendId }) => sendId === id);
    assert.equal(hasFired, Boolean(queuedAt));
    const possible = [hasFired ? 'queued' : 'missed', isStopped && 'cancelled'];
    assert.ok(possible.includes(state) && (state !== 'missed' || missedReason), `a planned send ended ${state}`);
    const lateByHours = (new Date(queuedAt) - new Date(dueAt)) / 3_600_000;
    if (hasFired && !isFiredByHand) assert.ok(lateByHours >= 0 && lateByHours <= 2, `it fired ${lateByHours} h late`);
    seen.add(hasFired ? 'fired' : missedReason);
  }
}

const step = (weight, name, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const oneOf = fc.constantFrom;
const [host, guest, pick] = [fc.nat(1), fc.nat(GUESTS - 1), oneOf(0, 0, 1, 2, 3, 5)];
const named = fc.uniqueArray(guest, { minLength: 1 });
const route = oneOf('sends', 'sends', 'messages');
const reminderWords = oneOf('reminder', 'reminder', 'update', 'bus', 'pledge');
const reminded = fc.oneof(oneOf('all', 'all', 'not_arrived', 'failed'), named);
const when = oneOf({ daysBefore: 3, time: '12:00' }, { daysBefore: 2, time: '08:00' }, { minutesAfterStart: 30 });
const results = oneOf('sent', 'sent', 'held', 'unknown', 'gatewayRefused', 'gatewayRefused', 'unreachable');
const anyStep = fc.oneof(
  step(7, 'send', host, route, reminderWords, reminded),
  step(2, 'send', host, route, oneOf('invite', 'welcome'), fc.oneof(oneOf('not_sent', 'failed'), named)),
  step(5, 'resend', oneOf([0], [1], [0, 1]), pick, fc.option(named, { nil: undefined, freq: 2 })),
  step(2, 'stop', host, pick),
  step(2, 'mark', host, guest, oneOf(true, true, false)),
  step(1, 'checkIn', host, guest),
  step(1, 'newCard', host, guest),
  step(1, 'deleteAndAdd', host, guest),
  step(2, 'plan', host, reminderWords, reminded, when),
  step(1, 'fire', host, pick),
  step(2, 'moveDay', host, oneOf(2, 4, 5, 9)),
  step(2, 'comeDue', oneOf('1 second', '10 minutes', '3 hours'), oneOf([false], [true], [true, false], [false, false])),
  step(7, 'answer', fc.nat(7), oneOf(1, 3, 8), results),
  step(4, 'report', fc.nat(11), oneOf('sent', 'delivered', 'undelivered', 'networkRefused')),
  step(2, 'restart'),
  step(2, 'databaseFault', oneOf('before', 'after')),
  step(1, 'outage'),
  step(2, 'wait', oneOf('40 seconds', '40 seconds', '7 hours', '1 day')),
);

const INVITE_EVERYONE = [
  ['send', 0, 'sends', 'invite', 'not_sent'],
  ['answer', 0, GUESTS, 'sent'],
];

// What the usual seed must come to, or the runs would prove little.
const STATES_WORTH_SEEING =
  `reminder_limit may_have_arrived already_resent already_reached unknown unreachable cancelled
  delivered open stopped marked checked_in replaced day_over fired too_late day_moved`.split(/\s+/);

test('whatever hosts, gateway, clock and crashes do, guests get the right words, once, or their hosts are told', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 70, size: 'max' }), async (steps) => {
      const world = await startWorld(karibu);
      try {
        for (const next of [...INVITE_EVERYONE, ...steps]) {
          await world.take(next);
          assertNobodyIsTextedTooOften(world);
        }
        await world.finish();
        assertNobodyIsTextedTooOften(world);
        assertWordsWereMeant(world);
        await assertEveryFailureIsOpenOrExplained(world);
        await assertEveryPlanFiredOrIsShown(world);
        const messages = await world.messages();
        for (const message of messages) assertOutcomeIsTrue(message, world);
        for (const word of [...world.seen, ...messages.map((message) => message.outcome)]) seen.add(word);
      } finally {
        await world.outbox.kill();
        // A run that failed must leave the next one nothing to send.
        await karibu.db.run('delete from events where id = $1', [world.day.eventId]);
      }
    }),
    { seed: Number(TEST_SEED ?? 20270612), numRuns: Number(TEST_RUNS) },
  );
  if (TEST_SEED) return;
  assert.deepEqual(
    STATES_WORTH_SEEING.filter((word) => !seen.has(word)),
    [],
  );
});
