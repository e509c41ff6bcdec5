import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../rules/limits.js';
import { RESULTS } from '../server/sms/results.js';
import { startInProcess } from './support/in-process.js';
import { startMortalOutbox } from './support/mortal-outbox.js';
import { createWedding, order } from './support/wedding.js';

const GUESTS = 4;
const CERTAIN_FAILURES = ['gatewayRefused', 'undelivered', 'networkRefused'];
const venueDate = new Intl.DateTimeFormat('en', { timeZone: 'Africa/Dar_es_Salaam' });

let karibu;
before(async () => {
  karibu = await startInProcess({ DATA_DIR: ':memory:' });
  await karibu.outbox.finishSending();
});
after(() => karibu.stop());

/** A wedding, its outbox, and the gateway's own account of what it was given and what it said. */
async function startWorld() {
  await karibu.travelTo('2027-06-01T06:00:00Z');
  await karibu.db.script('delete from gateway_health; insert into gateway_health default values');
  const host = await karibu.signIn();
  const { day, guests } = await createWedding(host, { guests: GUESTS });
  const [given, said, reminderDates, reasons] = [[], new Map(), new Map(), []];
  const start = () => startMortalOutbox(karibu.db, (sms) => given.push(sms));
  const say = ({ id }, result) => said.set(id, [...(said.get(id) ?? []), result]);
  const messages = () => karibu.db.rows('select * from messages where day_id = $1', [day.id]);
  let outbox = start();

  const steps = {
    async send(kind, to) {
      const { body } = await host.post(`/days/${day.id}/messages`, order(kind, to.map?.((n) => guests[n]) ?? to));
      reasons.push(...body.skipped.map((skip) => skip.reason));
      for (const { id, kind, createdAt } of await messages()) {
        if (kind === 'reminder') reminderDates.set(id, venueDate.format(createdAt));
      }
      outbox.wake();
    },
    answer(pick, count, result) {
      for (const { sms, answer } of outbox.unanswered.splice(pick % outbox.unanswered.length, count)) {
        // With no connection the gateway was never given it, unless a report has shown otherwise.
        const fate = result === 'unreachable' && said.has(sms.id) ? 'unknown' : result;
        if (fate === 'unreachable') given.splice(given.indexOf(sms), 1);
        else say(sms, fate);
        answer(RESULTS[fate]);
      }
    },
    async report(pick, result) {
      const sms = given.at(-1 - (pick % given.length));
      if (!sms) return;
      say(sms, result);
      await karibu.outbox.record(sms, RESULTS[result]);
    },
    async restart() {
      await outbox.kill();
      outbox = start();
    },
    databaseFault: (when) => outbox.failNext(when),
    async wait(interval) {
      await karibu.travelBy(interval);
      await outbox.sweep();
    },
    async outage() {
      steps.answer(0, 8, 'unreachable');
      await outbox.rest();
      outbox.line.isDown = true;
      await steps.wait('61 seconds');
      outbox.line.isDown = false;
    },
    async deleteAndAdd(index) {
      const { id, name, phone } = guests[index];
      await host.ok.delete(`/guests/${id}`);
      guests[index] = await host.ok.post(`/days/${day.id}/guests`, { name, phone });
    },
  };

  async function take([name, ...args]) {
    await steps[name](...args);
    await outbox.rest();
    assert.ok(outbox.unanswered.length <= 8, 'more than 8 at the gateway');
  }

  async function finish() {
    await take(['restart']);
    while ((await messages()).some(({ outcome }) => outcome === 'waiting')) {
      await take(['wait', '40 seconds']);
      while (outbox.unanswered.length > 0) await take(['answer', 0, 8, 'sent']);
    }
    await take(['wait', '49 hours']);
    return messages();
  }

  return { given, said, reminderDates, reasons, take, finish, stop: () => outbox.kill() };
}

function assertNobodyIsTextedTooOften({ given, said, reminderDates }) {
  assert.equal(new Set(given.map((sms) => sms.id)).size, given.length, 'a message went out twice');
  const mayHaveArrived = ({ id }) => !said.get(id)?.some((result) => CERTAIN_FAILURES.includes(result));
  const reminders = given.filter((sms) => reminderDates.has(sms.id) && mayHaveArrived(sms));
  const keys = reminders.map(({ id, to }) => `${to} on ${reminderDates.get(id)}`);
  for (const key of new Set(keys)) {
    assert.ok(keys.filter((other) => other === key).length <= LIMITS.remindersPerDay, `${key} passed the limit`);
  }
}

function assertOutcomeIsTrue({ id, outcome }, { given, said }) {
  const wasGiven = given.some((sms) => sms.id === id);
  const told = (said.get(id) ?? []).map((result) => RESULTS[result].outcome);
  const possible = wasGiven ? ['unknown', ...told] : ['unknown', 'unreachable', 'cancelled'];
  assert.ok(possible.includes(outcome) && outcome !== 'held', `${outcome} is not one of ${possible}`);
}

const step = (weight, name, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const oneOf = fc.constantFrom;
const guest = fc.nat(GUESTS - 1);
const named = fc.uniqueArray(guest, { minLength: 1 });
const anyStep = fc.oneof(
  step(6, 'send', oneOf('reminder'), fc.oneof(oneOf('all', 'all', 'failed'), named)),
  step(2, 'send', oneOf('invite'), fc.oneof(oneOf('not_sent', 'failed'), named)),
  step(
    5,
    'answer',
    fc.nat(7),
    oneOf(1, 3, 8),
    oneOf('sent', 'sent', 'held', 'unknown', 'gatewayRefused', 'unreachable'),
  ),
  step(4, 'report', fc.nat(11), oneOf('sent', 'delivered', 'undelivered', 'networkRefused')),
  step(2, 'restart'),
  step(2, 'databaseFault', oneOf('before', 'after')),
  step(1, 'outage'),
  step(2, 'wait', oneOf('40 seconds', '40 seconds', '7 hours', '1 day')),
  step(1, 'deleteAndAdd', guest),
);

const INVITE_EVERYONE = [
  ['send', 'invite', 'not_sent'],
  ['answer', 0, GUESTS, 'sent'],
];

test('in any order of sends, reports, failures and restarts, nobody passes the limit or gets a message twice', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 50, size: 'max' }), async (steps) => {
      const world = await startWorld();
      try {
        for (const next of [...INVITE_EVERYONE, ...steps]) {
          await world.take(next);
          assertNobodyIsTextedTooOften(world);
        }
        const messages = await world.finish();
        assertNobodyIsTextedTooOften(world);
        for (const message of messages) assertOutcomeIsTrue(message, world);
        for (const word of [...world.reasons, ...messages.map((message) => message.outcome)]) seen.add(word);
      } finally {
        await world.stop();
      }
    }),
    { seed: 20270612, numRuns: 40 },
  );
  for (const word of ['reminder_limit', 'may_have_arrived', 'unknown', 'unreachable', 'cancelled', 'delivered']) {
    assert.ok(seen.has(word), `no run came to ${word}`);
  }
});
