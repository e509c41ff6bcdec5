import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newPhone } from '../support/client.js';
import { untilLength } from '../support/gateway-stand-in.js';
import { queueBatch, untilOutcomes } from '../support/live.js';
import { standInSuite } from '../support/stand-in-suite.js';
import { eventually } from '../support/waiting.js';
import { createWedding, order, settledBatch } from '../support/wedding.js';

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

// The two run side by side, since one of them waits out a real time-out.
describe('the gateway', { concurrency: true }, () => {
  describe('answering', { concurrency: false }, () => {
    const suite = standInSuite();

    for (const [name, answer, outcome, placesTaken] of ANSWERS) {
      test(`${name} makes a reminder ${outcome}, and its place is ${placesTaken ? 'kept' : 'given back'}`, async () => {
        const { day } = await suite.invitedWedding();
        const { batchId, call } = await suite.sendOne(day, 'reminder', 'all');
        answer(call);
        const [{ error }] = await untilOutcomes(suite.host, batchId, [outcome]);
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
      await untilOutcomes(suite.host, first.batchId, ['unknown']);

      const { status, body } = await suite.host.post(`/days/${day.id}/messages`, order('invite', 'failed'));
      assert.deepEqual([status, body.code], [422, 'may_have_arrived']);
      const second = await suite.sendOne(day, 'invite', guests);
      second.call.accept();
      await untilOutcomes(suite.host, second.batchId, ['sent']);
    });

    test('has at most 8 messages at once, and a sign-in code does not wait for them', async () => {
      const { day } = await createWedding(suite.host, { guests: 30 });
      const held = suite.gateway.holdCalls();
      const batchId = await queueBatch(suite.host, day, 'invite', 'not_sent');
      await untilLength(held, 8);
      await suite.karibu.signIn();

      for (let answered = 0; answered < 30; answered += 1) {
        await untilLength(held, Math.min(30, answered + 8), { everyMs: 5 });
        held[answered].accept();
      }
      await untilOutcomes(suite.host, batchId, Array(30).fill('sent'));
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
  });

  describe('keeping silent', () => {
    const suite = standInSuite();

    test('makes messages unknown after 30 s, then gets one at a time until it answers', async () => {
      const { day } = await createWedding(suite.host, { guests: 20 });
      const held = suite.gateway.holdCalls();
      const startedAt = Date.now();
      const batchId = await queueBatch(suite.host, day, 'invite', 'not_sent');
      const unknown = Array(8).fill('unknown');
      await untilOutcomes(suite.host, batchId, [...unknown, ...Array(12).fill('queued')], {
        withinMs: 60_000,
        everyMs: 250,
      });
      assert.ok(Date.now() - startedAt >= 29_900);

      await untilLength(held, 9);
      held[8].breakConnection();
      await eventually(async () => assert.equal((await suite.host.ok.get(`/batches/${batchId}`)).counts.failed, 9));
      await untilLength(held, 10);

      held[9].answer(500);
      await untilLength(held, 18);
      suite.gateway.onCall = (call) => call.accept();
      held.slice(10).forEach((call) => call.accept());
      assert.equal((await settledBatch(suite.host, batchId, ['queued'])).counts.sent, 10);
      assert.equal(new Set(suite.gateway.calls.map((call) => call.to)).size, suite.gateway.calls.length);
    });
  });
});
