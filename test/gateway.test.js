import assert from 'node:assert/strict';
import { beforeEach, describe, it, test } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { WAITS } from '../server/sms/waits.js';
import { newPhone } from './support/client.js';
import { untilLength } from './support/gateway-stand-in.js';
import { newPostgresDatabase, onBothEngines, startInProcess } from './support/in-process.js';
import { queueSend, sendToTheEnd, stopClock, untilOutcomes, untilSettled } from './support/live.js';
import { needsPostgres } from './support/postgres.js';
import { eventually } from './support/waiting.js';
import { createWedding } from './support/wedding.js';

const outcomes = (counts) => Object.entries(counts).flatMap(([outcome, count]) => Array(count).fill(outcome));

/** A wedding of `count` guests whose phones no other has, and for whom each of `gateways` gives `result`. */
async function weddingOf(host, count, result, ...gateways) {
  const guests = Array.from({ length: count }, () => ({ name: 'Asha', phone: newPhone() }));
  for (const { answers } of gateways) for (const { phone } of guests) answers.set(phone, result);
  return createWedding(host, { guests });
}

onBothEngines('the outbox and its gateway', (karibu) => {
  let host;
  const invite = ({ day }, to = 'not_sent') => queueSend(host, day, 'invite', to);
  const doubtful = (count) => weddingOf(host, count, RESULTS.unknown, karibu.gateway);
  const untilDown = () => eventually(async () => assert.ok(await karibu.db.value('select gateway_is_down()')));
  async function at(seconds) {
    await karibu.db.script(stopClock(`${seconds} seconds`));
    await karibu.outbox.sweep();
  }

  beforeEach(async () => {
    host = await karibu.signIn();
    karibu.waits.firstPause = WAITS.firstPause;
    await karibu.db.run("update messages set outcome = 'cancelled' where outcome in ('waiting', 'held')");
    await karibu.gateway.comeBack();
    await at(0);
    await sendToTheEnd(host, (await weddingOf(host, 1)).day, 'invite', 'not_sent');
    karibu.gateway.sent.length = 0;
  });

  it('waits out a short outage, and then sends each message once', async () => {
    const wedding = await weddingOf(host, 30);
    karibu.gateway.line.isDown = true;
    const sendId = await invite(wedding);
    await untilDown();
    await at(59);
    await untilOutcomes(host, sendId, outcomes({ queued: 30 }), { withinMs: 0 });

    await karibu.gateway.comeBack();
    await untilOutcomes(host, sendId, outcomes({ delivered: 30 }));
    assert.equal(karibu.gateway.sent.length, 30);
    assert.equal(await karibu.db.value('select gateway_is_down()'), false);
  });

  it('gives each message 60 s from the later of its queueing and the start of the outage', async () => {
    const [early, late] = [await weddingOf(host, 1), await weddingOf(host, 1)];
    await karibu.gateway.goDown();
    const earlyId = await invite(early);
    await at(30);
    await karibu.gateway.goDown();
    await at(50);
    const lateId = await invite(late);

    for (const [seconds, ofEarly, ofLate] of [
      [89, 'queued', 'queued'],
      [90, 'unreachable', 'queued'],
      [109, 'unreachable', 'queued'],
      [110, 'unreachable', 'unreachable'],
    ]) {
      await at(seconds);
      await untilOutcomes(host, earlyId, [ofEarly], { withinMs: 0 });
      await untilOutcomes(host, lateId, [ofLate], { withinMs: 0 });
    }
  });

  it('looks for the gateway before it gives up, when it has not looked for an hour', async () => {
    await karibu.gateway.goDown();
    const sendId = await invite(await weddingOf(host, 3));
    karibu.gateway.line.isDown = false;
    await at(3_600);
    await untilOutcomes(host, sendId, outcomes({ delivered: 3 }));
  });

  it('stops or writes again a message that comes back after a change passed it by', async () => {
    let refuse;
    const noConnection = new Promise((resolve) => (refuse = () => resolve(RESULTS.unreachable)));
    const [moved, stopped] = [
      await weddingOf(host, 2, noConnection, karibu.gateway),
      await weddingOf(host, 2, noConnection, karibu.gateway),
    ];
    const [movedId, stoppedId] = [await invite(moved), await invite(stopped)];
    await untilLength(karibu.gateway.sent, 4);
    await host.ok.patch(`/days/${moved.day.id}`, { venue: 'Mlimani Hall' });
    await host.ok.delete(`/sends/${stoppedId}`);

    karibu.gateway.sent.length = 0;
    karibu.gateway.answers.clear();
    karibu.gateway.line.isDown = true;
    refuse();
    await untilOutcomes(host, stoppedId, outcomes({ cancelled: 2 }));
    await karibu.gateway.comeBack();
    await untilOutcomes(host, movedId, outcomes({ delivered: 2 }));
    assert.deepEqual(
      karibu.gateway.sent.map((sms) => sms.text.includes('Mlimani Hall')),
      [true, true],
    );
  });

  it('says that a send waits for the gateway while the gateway holds it', async () => {
    const sendId = await invite(await weddingOf(host, 1, RESULTS.held, karibu.gateway));
    const isWaiting = async () => (await host.ok.get(`/sends/${sendId}`)).waitingForGateway;
    await eventually(async () => assert.ok(await isWaiting()));
    await karibu.outbox.record(karibu.gateway.sent[0], RESULTS.sent);
    assert.equal(await isWaiting(), false);
  });

  describe("while the gateway's own link is down", () => {
    const isWaiting = async (sendId) => (await host.ok.get(`/sends/${sendId}`)).waitingForGateway;
    const untilHeld = (count) =>
      eventually(async () => {
        assert.equal(await karibu.db.value("select count(*)::int from messages where outcome = 'held'"), count);
        assert.equal(karibu.gateway.sent.length, count);
      });

    /** 20 messages, of which the gateway holds the first 8 → the send's id. */
    async function heldSend(kind = 'invite') {
      const { day, guests } = await weddingOf(host, 20);
      if (kind === 'reminder') await sendToTheEnd(host, day, 'invite', 'not_sent');
      karibu.gateway.sent.length = 0;
      for (const { phone } of guests) karibu.gateway.answers.set(phone, RESULTS.held);
      const sendId = await queueSend(host, day, kind, kind === 'invite' ? 'not_sent' : 'all');
      await untilHeld(8);
      return sendId;
    }

    it('keeps the rest past 60 s and 30 minutes, where Stop reaches them, and tries one at intervals', async () => {
      const sendId = await heldSend();
      for (const [seconds, held] of [
        [9, 8],
        [10, 9],
        [29, 9],
        [30, 10],
        [70, 11],
        [3_600, 12],
      ]) {
        await at(seconds);
        await untilHeld(held);
      }
      await untilOutcomes(host, sendId, outcomes({ queued: 20 }), { withinMs: 0 });
      await host.ok.delete(`/sends/${sendId}`);
      await untilOutcomes(host, sendId, outcomes({ queued: 12, cancelled: 8 }));
    });

    for (const [kind, hours] of [
      ['reminder', 6],
      ['invite', 48],
    ]) {
      it(`fails the rest after ${hours} hours (${kind}), as rejected and open`, async () => {
        const sendId = await heldSend(kind);
        await at(hours * 3_600 - 1);
        await untilHeld(9);
        await at(hours * 3_600 + 1);
        const guests = await untilOutcomes(host, sendId, outcomes({ unknown: 8, queued: 1, rejected: 11 }));
        assert.equal(guests.at(-1).open, true);
        assert.match(guests.at(-1).error, /could not pass this on/);
      });
    }

    for (const [sign, give] of [
      ['a try is accepted', () => at(10)],
      ['a report says that the network took one', () => karibu.outbox.record(karibu.gateway.sent[0], RESULTS.sent)],
      ['a sign-in code is accepted', () => karibu.outbox.sendSignInCode({ to: newPhone(), text: '123456' })],
    ]) {
      it(`goes on once ${sign}`, async () => {
        const sendId = await heldSend();
        karibu.gateway.answers.clear();
        await give();
        await eventually(async () => assert.equal((await host.ok.get(`/sends/${sendId}`)).counts.delivered, 12));
        assert.equal(await karibu.db.value('select gateway_is_down()'), false);
      });
    }

    it('takes neither a refused try nor a late report of an earlier message for the link', async () => {
      const earlier = await weddingOf(host, 1, RESULTS.sent, karibu.gateway);
      await untilOutcomes(host, await invite(earlier), ['sent']);
      const [accepted] = karibu.gateway.sent;
      const sendId = await heldSend();
      await karibu.outbox.record(accepted, RESULTS.delivered);
      for (const phone of karibu.gateway.answers.keys()) karibu.gateway.answers.set(phone, RESULTS.gatewayRefused);
      await at(10);
      await untilOutcomes(host, sendId, [...outcomes({ queued: 8, rejected: 1 }), ...outcomes({ queued: 11 })]);
      assert.equal(await karibu.db.value('select gateway_is_down()'), true);
      assert.equal(await isWaiting(sendId), true);
    });
  });

  it('goes on at once, one at a time, after one or two calls that end unknown', async () => {
    const wedding = await doubtful(12);
    await untilOutcomes(host, await invite(wedding, wedding.guests.slice(0, 1)), ['unknown']);
    await untilOutcomes(host, await invite(wedding), outcomes({ unknown: 2, queued: 9 }));
    await untilDown();
    assert.equal(karibu.gateway.sent.length, 3);
  });

  it('makes the next try in the turn that stores the last, and does not wait for a sweep', async () => {
    karibu.waits.firstPause = 0;
    // At one for each sweep, these would outlast the test's patience.
    await untilOutcomes(host, await invite(await doubtful(40)), outcomes({ unknown: 40 }));
  });

  it('tries a gateway in doubt after 10 s, then at doubling intervals up to 5 minutes', async (t) => {
    karibu.waits.outage = 3_600_000;
    t.after(() => (karibu.waits.outage = WAITS.outage));
    const sendId = await invite(await doubtful(20));
    let [seconds, unknown] = [0, 8];
    await untilOutcomes(host, sendId, outcomes({ unknown, queued: 12 }));

    for (const pause of [10, 20, 40, 80, 160, 300, 300]) {
      [seconds, unknown] = [seconds + pause, unknown + 1];
      const nextTryAt = await karibu.db.value('select next_try_at from gateway_health');
      await at(seconds);
      assert.deepEqual(nextTryAt, await karibu.db.value('select clock()'));
      await untilOutcomes(host, sendId, outcomes({ unknown, queued: 20 - unknown }));
    }
    karibu.gateway.answers.clear();
    await at(seconds + 300);
    await untilOutcomes(host, sendId, outcomes({ unknown, delivered: 20 - unknown }));
  });

  it('lets a new send try at once, and the rest follow when that is accepted', async () => {
    const sendId = await invite(await doubtful(20));
    await untilOutcomes(host, sendId, outcomes({ unknown: 8, queued: 12 }));
    karibu.gateway.answers.clear();
    await untilOutcomes(host, await invite(await weddingOf(host, 1)), ['delivered']);
    await untilOutcomes(host, sendId, outcomes({ unknown: 8, delivered: 12 }));
  });

  it('sends a reminder next, and then lets events take turns, each in its own order', async () => {
    const [big, small, reminded] = [await weddingOf(host, 100), await weddingOf(host, 12), await weddingOf(host, 1)];
    await sendToTheEnd(host, reminded.day, 'invite', 'not_sent');
    await karibu.gateway.goDown();
    for (const wedding of [big, small]) await invite(wedding);
    await queueSend(host, reminded.day, 'reminder', 'all');
    karibu.gateway.sent.length = 0;
    await karibu.gateway.comeBack();
    await untilLength(karibu.gateway.sent, 113);

    const phones = karibu.gateway.sent.map((sms) => sms.to);
    const phonesOf = ({ guests }) => guests.map((guest) => guest.phone);
    assert.equal(phones[0], reminded.guests[0].phone);
    assert.ok(phones.indexOf(small.guests.at(-1).phone) <= 1 + 2 * 12 + 8);
    for (const own of [big, small].map(phonesOf)) {
      assert.deepEqual(
        phones.filter((phone) => own.includes(phone)),
        own,
      );
    }
  });
});

test('two processes share what they know: one try at a time, one pause, one recovery', needsPostgres, async (t) => {
  const env = await newPostgresDatabase();
  const both = [await startInProcess(env), await startInProcess(env)];
  t.after(() => Promise.all(both.map((karibu) => karibu.stop())));
  const [{ db, signIn }] = both;
  const gateways = both.map((karibu) => karibu.gateway);
  const given = () => gateways.flatMap((gateway) => gateway.sent.map((sms) => sms.id));
  async function at(seconds) {
    await db.script(stopClock(`${seconds} seconds`));
    await Promise.all([...both, ...both].map(({ outbox }) => outbox.sweep()));
  }
  for (const { waits } of both) waits.firstPause = WAITS.firstPause;
  await at(0);

  const host = await signIn();
  const { day } = await weddingOf(host, 60, RESULTS.unknown, ...gateways);
  const sendId = await queueSend(host, day, 'invite', 'not_sent');
  await eventually(async () => {
    assert.ok(
      await db.value("select gateway_is_down() and not exists (select from messages where outcome = 'claimed')"),
    );
  });
  const first = given().length;
  assert.ok(first <= 16);

  for (const [index, seconds] of [10, 30].entries()) {
    await at(seconds);
    await untilOutcomes(host, sendId, outcomes({ unknown: first + index + 1, queued: 59 - first - index }));
  }
  for (const { answers } of gateways) answers.clear();
  await at(59);
  await queueSend(host, (await weddingOf(host, 1)).day, 'invite', 'not_sent');
  assert.equal((await untilSettled(host, sendId)).counts.delivered, 58 - first);
  await eventually(() => assert.deepEqual([given().length, new Set(given()).size], [61, 61]));
});
