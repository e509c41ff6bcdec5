import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startGatewayStandIn, untilLength } from '../support/gateway-stand-in.js';
import { newPostgresDatabase } from '../support/in-process.js';
import { needsKannel, startKannel } from '../support/kannel.js';
import {
  outcomeOf,
  queueSend,
  startLiveKaribu,
  startLiveServer,
  stopClock,
  untilOutcomes,
  untilSettled,
} from '../support/live.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres, startPostgres } from '../support/postgres.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

/** Has `part` stopped when the test ends. */
async function during(t, part) {
  const { stop } = await part;
  t.after(() => stop('SIGKILL'));
  return part;
}

/**
 * A way to Kannel that stalls after `count` messages, so that a kill finds the send at a known point. Of the 8 then
 * under way, every other one has reached Kannel. Each of `stalled` lets one go on, and `flow()` lets later ones pass.
 */
async function stallingRelay(kannel, count) {
  const relay = await startGatewayStandIn();
  const stalled = [];
  const forward = (call) => fetch(`${kannel.url.split('?')[0]}?${call.searchParams}`);
  async function pass(call, kannelsAnswer) {
    const answer = kannelsAnswer ?? (await forward(call));
    call.answer(answer.status, await answer.text());
  }
  relay.onCode = pass;
  relay.onCall = async (call) => {
    if (relay.calls.length <= count) return pass(call);
    const kannelsAnswer = relay.calls.length % 2 ? await forward(call) : undefined;
    stalled.push(() => pass(call, kannelsAnswer));
  };
  const url = `${new URL(relay.url).origin}/cgi-bin/sendsms${new URL(kannel.url).search}`;
  return { ...relay, url, stalled, flow: () => (relay.onCall = pass) };
}

/** Of 500, the 4 that never reached Kannel are shown as unknown, and each of the others arrived once. */
async function assertNobodyTwiceOrUnseen({ host, kannel, sendId, guests }) {
  const { guests: messages } = await eventually(
    async () => {
      const send = await host.ok.get(`/sends/${sendId}`);
      assert.deepEqual(send.counts, { queued: 0, sent: 0, delivered: 496, failed: 0, unknown: 4 });
      return send;
    },
    { withinMs: 90_000, everyMs: 250 },
  );
  assert.deepEqual(
    guests.map(({ phone }, index) => [outcomeOf(messages[index]), kannel.textsTo(phone).length]),
    messages.map(({ status }) => (status === 'failed' ? ['unknown', 0] : ['delivered', 1])),
  );
  const shown = (await host.ok.get(`/days/${guests[0].dayId}/failures`)).flatMap((group) => group.guests);
  assert.deepEqual(shown.map(outcomeOf), Array(4).fill('unknown'));
}

// A restart has 45 s to settle what was under way. The sweep takes up to 2 of them.
const after43Seconds = () => stopClock('43 seconds', new Date());

// Each waits mostly for its own processes to start, so they run side by side.
describe('a part that stops mid-send', { concurrency: true }, () => {
  test('SIGKILL in the middle of 500, on the embedded database', needsKannel, async (t) => {
    const kannel = await during(t, startKannel());
    const relay = await during(t, stallingRelay(kannel, 200));
    const server = await during(t, startLiveServer(relay, { DATA_DIR: scratchFolder() }));
    const host = await server.signIn();
    const { day, guests } = await createWedding(host, { guests: 500 });
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await untilLength(relay.stalled, 8);

    await server.stop('SIGKILL');
    relay.flow();
    const restarted = await during(t, startLiveKaribu(relay, server.env));
    await restarted.db.script(after43Seconds());
    await assertNobodyTwiceOrUnseen({ host, kannel, sendId, guests });
  });

  test('SIGKILL on PostgreSQL, where a second process carries on', { ...needsKannel, ...needsPostgres }, async (t) => {
    const [kannel, { DATABASE_URL }] = await Promise.all([during(t, startKannel()), newPostgresDatabase()]);
    const relays = [await during(t, stallingRelay(kannel, 100)), await during(t, stallingRelay(kannel, 100))];
    const survivor = await during(t, startLiveKaribu(relays[0], { DATABASE_URL }));
    const victim = await during(t, startLiveServer(relays[1], { DATABASE_URL, PUBLIC_URL: survivor.env.PUBLIC_URL }));
    const host = await survivor.signIn();
    const { day, guests } = await createWedding(host, { guests: 500 });
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    for (const relay of relays) await untilLength(relay.stalled, 8);

    await victim.stop('SIGKILL');
    relays[0].flow();
    await Promise.all(relays[0].stalled.map((goOn) => goOn()));
    await survivor.db.script(after43Seconds());
    await survivor.outbox.sweep();
    await assertNobodyTwiceOrUnseen({ host, kannel, sendId, guests });
  });

  test('SIGTERM finishes the sends under way, and leaves the rest for the next start', needsPostgres, async (t) => {
    const gateway = await during(t, startGatewayStandIn());
    const server = await during(t, startLiveServer(gateway, await newPostgresDatabase()));
    const host = await server.signIn();
    const { day, guests } = await createWedding(host, { guests: 20 });
    const held = gateway.holdCalls();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await untilLength(held, 8);

    const exited = server.stop('SIGTERM');
    await eventually(() => assert.rejects(server.stranger.get('/health')));
    held.forEach((call) => call.accept());
    assert.equal(await exited, 0);
    assert.equal(gateway.calls.length, 8);

    gateway.onCall = (call) => call.accept();
    await during(t, startLiveKaribu(gateway, server.env));
    await untilOutcomes(host, sendId, Array(20).fill('sent'));
    assert.deepEqual(
      gateway.calls.map((call) => call.to).sort(),
      guests.map((guest) => guest.phone),
    );
  });

  test('answers that come while PostgreSQL is down are stored when it is back', needsPostgres, async (t) => {
    const [gateway, postgres] = [await during(t, startGatewayStandIn()), await startPostgres()];
    const server = await during(t, startLiveKaribu(gateway, { DATABASE_URL: await postgres.createDatabase() }));
    t.after(() => postgres.stop());
    const host = await server.signIn();
    const { day } = await createWedding(host, { guests: 20 });
    const held = gateway.holdCalls();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await untilLength(held, 8);

    await postgres.stop();
    gateway.onCall = (call) => call.accept();
    held.forEach((call) => call.accept());
    await assert.rejects(held[0].report(1), /unavailable/);
    await postgres.start();

    assert.equal((await untilSettled(host, sendId, ['queued'])).counts.sent, 20);
    assert.equal(gateway.calls.length, 20);
  });
});
