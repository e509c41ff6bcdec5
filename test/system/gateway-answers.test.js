import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { WAITS } from '../../server/sms/waits.js';
import { newPhone } from '../support/client.js';
import { untilLength } from '../support/gateway-stand-in.js';
import { queueSend, untilOutcomes, untilSettled } from '../support/live.js';
import { standInSuite } from '../support/stand-in-suite.js';
import { eventually } from '../support/waiting.js';
import { createWedding, order } from '../support/wedding.js';

const ANSWERS = [
  ['202', (call) => call.accept(), 'sent', 1],
  ['400', (call) => call.answer(400, 'Missing receiver number, rejected'), 'rejected', 0],
  ['403', (call) => call.answer(403, 'Not routable. Do not try again.'), 'rejected', 0],
  ['503', (call) => call.answer(503, 'Temporal failure, try again later.'), 'rejected', 0],
  ['a redirect', (call) => call.answer(301), 'rejected', 0],
  ['500', (call) => call.answer(500), 'unknown', 1],
  ['502', (call) => call.answer(502), 'unknown', 1],
  ["a 200 from something that isn't sendsms", (call) => call.answer(200, 'Unknown command'), 'unknown', 1],
  ['a broken connection', (call) => call.breakConnection(), 'unknown', 1],
];

describe('the gateway', () => {
  const suite = standInSuite();

  for (const [name, answer, outcome, placesTaken] of ANSWERS) {
    test(`${name} makes a reminder ${outcome}, and its place is ${placesTaken ? 'kept' : 'given back'}`, async () => {
      const { day } = await suite.invitedWedding();
      const { sendId, call } = await suite.sendOne(day, 'reminder', 'all');
      answer(call);
      const [{ error }] = await untilOutcomes(suite.host, sendId, [outcome]);
      assert.doesNotMatch(error ?? '', /\d/);

      const guest = await suite.firstGuest(day);
      assert.equal(guest.remindersToday, placesTaken);
      assert.equal(guest.inviteStatus, 'sent');
      assert.equal(suite.gateway.calls.filter((other) => other['dlr-url'] === call['dlr-url']).length, 1);
    });
  }

  test('gets the account, the whole number, and a secret for each message', async () => {
    const { guests } = await suite.invitedWedding(2);
    const calls = suite.gateway.calls.slice(-2);
    assert.deepEqual(calls.map((call) => call.to).sort(), [guests[0].phone, guests[1].phone]);
    const [{ username, password, from, coding, priority }] = calls;
    assert.deepEqual([username, password, from], ['karibu', 'secret', '+255700000000']);
    assert.deepEqual([coding, priority], [undefined, undefined]);
    const secrets = calls.map((call) => /\/([A-Za-z0-9]{16,})\?type=%d/.exec(call['dlr-url'])[1]);
    assert.notEqual(secrets[0], secrets[1]);
  });

  test('what may have arrived is resent only for a guest who is named', async () => {
    const { day, guests } = await createWedding(suite.host, { guests: 1 });
    const first = await suite.sendOne(day, 'invite', 'not_sent');
    first.call.breakConnection();
    await untilOutcomes(suite.host, first.sendId, ['unknown']);

    const { status, body } = await suite.host.post(`/days/${day.id}/sends`, order('invite', 'failed'));
    assert.deepEqual([status, body.code], [422, 'may_have_arrived']);
    (await suite.resendOne(first.sendId, guests[0])).accept();
    await untilOutcomes(suite.host, first.sendId, ['sent']);
  });

  test('has at most 8 messages at once, and a sign-in code does not wait for them', async () => {
    const { day } = await createWedding(suite.host, { guests: 30 });
    const held = suite.gateway.holdCalls();
    const sendId = await queueSend(suite.host, day, 'invite', 'not_sent');
    await untilLength(held, 8);
    await suite.karibu.signIn();

    for (let answered = 0; answered < 30; answered += 1) {
      await untilLength(held, Math.min(30, answered + 8), { everyMs: 5 });
      held[answered].accept();
    }
    await untilOutcomes(suite.host, sendId, Array(30).fill('sent'));
  });

  test('failing a sign-in code gives 503, and the log keeps no password or number', async (t) => {
    t.after(() => (suite.gateway.onCode = (call) => call.accept()));
    for (const [, answer] of ANSWERS.slice(1)) {
      suite.gateway.onCode = answer;
      assert.equal((await suite.karibu.stranger.post('/auth/code', { phone: newPhone() })).status, 503);
    }
    assert.match(suite.karibu.logged.join(''), /Kannel did not answer/);
    assert.doesNotMatch(suite.karibu.logged.join(''), /password|255688/);
  });

  test('keeping silent makes messages unknown after 30 s, then gets one at a time until it answers', async () => {
    const { waits } = suite.karibu;
    const { day } = await createWedding(suite.host, { guests: 20 });
    const held = suite.gateway.holdCalls();
    assert.equal(waits.answer, 30_000);
    waits.answer = 1_000;
    const startedAt = Date.now();
    const sendId = await queueSend(suite.host, day, 'invite', 'not_sent');
    await untilLength(held, 8, { everyMs: 5 });
    waits.answer = 30_000;
    await untilOutcomes(suite.host, sendId, [...Array(8).fill('unknown'), ...Array(12).fill('queued')]);
    assert.ok(Date.now() - startedAt >= 990);

    await untilLength(held, 9);
    held[8].breakConnection();
    await eventually(async () => assert.equal((await suite.host.ok.get(`/sends/${sendId}`)).counts.unknown, 9));
    await untilLength(held, 10);
    held[9].answer(500);
    await untilLength(held, 11);

    held[10].answer(403);
    await untilLength(held, 19);
    suite.gateway.onCall = (call) => call.accept();
    held.slice(11).forEach((call) => call.accept());
    assert.equal((await untilSettled(suite.host, sendId, ['queued'])).counts.sent, 9);
    assert.equal(new Set(held.map((call) => call.to)).size, held.length);
  });

  test('that refuses everything while it shuts down is offered one message a sweep, and the rest go after', async () => {
    const { day } = await createWedding(suite.host, { guests: 200 });
    suite.gateway.onCall = (call) => call.answer(503, 'Temporal failure, try again later.');
    const sendId = await queueSend(suite.host, day, 'invite', 'not_sent');
    await eventually(async () => {
      await suite.karibu.outbox.sweep();
      assert.ok((await suite.host.ok.get(`/sends/${sendId}`)).counts.failed >= 10);
    });

    suite.gateway.onCall = (call) => call.accept();
    await suite.karibu.outbox.sweep();
    assert.ok((await untilSettled(suite.host, sendId, ['queued'])).counts.sent >= 180);
  });

  test('behind a proxy that answers 502 leaves a few of 200 in doubt; the rest wait, then certainly fail', async () => {
    suite.karibu.waits.firstPause = WAITS.firstPause;
    const { day } = await createWedding(suite.host, { guests: 200 });
    suite.gateway.onCall = (call) => call.answer(502);
    const sendId = await queueSend(suite.host, day, 'invite', 'not_sent');

    for (const [seconds, inDoubt, rest] of [
      [0, 8, 'queued'],
      [10, 9, 'queued'],
      [30, 10, 'queued'],
      [59, 10, 'queued'],
      [60, 10, 'unreachable'],
    ]) {
      await suite.moveClock(`${seconds} seconds`);
      await untilOutcomes(suite.host, sendId, [...Array(inDoubt).fill('unknown'), ...Array(200 - inDoubt).fill(rest)]);
    }
  });
});
