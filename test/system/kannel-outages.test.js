import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { newPhone } from '../support/client.js';
import { needsKannel, SHIPPED_CONFIG, shippedValue, startKannel } from '../support/kannel.js';
import { queueBatch, startLiveServer, untilOutcomes } from '../support/live.js';
import { needsPostgres, startPostgres } from '../support/postgres.js';
import { phoneThatIs } from '../support/smsc.js';
import { eventually } from '../support/waiting.js';
import { createWedding, sendAndSettle, settledBatch } from '../support/wedding.js';

const SHORT_TEXT = { templateId: 'custom', text: 'Karibu' };

describe('when a part is down', { ...needsKannel, ...needsPostgres }, () => {
  let postgres, kannel, server, host;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.stop());
  afterEach(() => kannel.stop().then(() => server.stop()));

  async function startAll(delays) {
    kannel = await startKannel(delays);
    server = await startLiveServer(kannel, { DATABASE_URL: await postgres.createDatabase() });
    host = await server.signIn();
  }
  const assertOneTextEach = (guests) =>
    eventually(() => guests.forEach(({ phone }) => assert.equal(kannel.textsTo(phone).length, 1)));

  describe('with a quick network', () => {
    beforeEach(() => startAll());

    test('Kannel stopped: a whole batch fails as unreachable, and Resend works once it is back', async () => {
      const { day, guests } = await createWedding(host, { guests: 500 });
      await kannel.kill();
      const batchId = await queueBatch(host, day, 'invite', 'not_sent');
      const [{ error }] = await untilOutcomes(host, batchId, Array(500).fill('unreachable'), { withinMs: 20_000 });
      assert.equal(error, 'The SMS gateway could not be reached. Nothing was sent.');
      assert.equal((await server.stranger.post('/auth/code', { phone: newPhone() })).status, 503);

      await kannel.start();
      await queueBatch(host, day, 'invite', guests.slice(0, 20));
      await assertOneTextEach(guests.slice(0, 20));
    });

    test("Kannel's link down: messages stay queued, outlive a crash of Kannel, and then go once", async () => {
      const { day, guests } = await createWedding(host, { guests: 3 });
      await kannel.cutLink();
      const batchId = await queueBatch(host, day, 'invite', 'not_sent');
      await kannel.statusShows(/store size 3\b/);
      await server.stop();
      server = await startLiveServer(kannel, server.env);
      await untilOutcomes(host, batchId, ['queued', 'queued', 'queued'], { withinMs: 0 });

      await kannel.kill();
      await kannel.start();
      await kannel.mendLink();
      await untilOutcomes(host, batchId, ['delivered', 'delivered', 'delivered']);
      await assertOneTextEach(guests);
    });

    test('a receipt that comes after Kannel restarted still finds its message', async () => {
      const { day } = await createWedding(host, { guests: 1 });
      const releaseReceipts = kannel.network.holdReceipts();
      const batchId = await queueBatch(host, day, 'invite', 'not_sent');
      await kannel.statusShows(/store size 0\b[^]*DLR: 1 queued/);

      await kannel.kill();
      await kannel.start();
      await kannel.linkIs('online');
      releaseReceipts();
      await untilOutcomes(host, batchId, ['delivered']);
    });

    test('our server down while reports come: they arrive once it is back', async () => {
      const fates = [...Array(19).fill('delivered'), 'undelivered'];
      const guests = fates.map((fate) => ({ name: 'Asha', phone: phoneThatIs(fate) }));
      const { day } = await createWedding(host, { guests });
      const releaseReceipts = kannel.network.holdReceipts();
      const batchId = await queueBatch(host, day, 'invite', 'not_sent');
      await kannel.statusShows(/DLR: 20 queued/);

      await server.stop();
      releaseReceipts();
      await kannel.statusShows(/DLR: 0 queued/);
      await eventually(() => assert.match(kannel.logs(), /Couldn't fetch <.*type=1&/));
      server = await startLiveServer(kannel, server.env);
      await untilOutcomes(host, batchId, fates);
    });

    test('a wrong password in KANNEL_URL is a refusal, and stays out of the log', async () => {
      const { day } = await createWedding(host, { guests: 1 });
      await server.stop();
      const wrongUrl = kannel.url.replace(shippedValue('password'), 'mistyped');
      server = await startLiveServer(kannel, { ...server.env, KANNEL_URL: wrongUrl });

      const { messages } = await sendAndSettle(host, day, 'invite', 'not_sent');
      assert.equal(messages[0].errorCode, 'rejected');
      assert.match(messages[0].error, /^The SMS gateway refused/);
      await eventually(() => assert.match(server.output(), /"status":403/));
      assert.doesNotMatch(server.output(), /mistyped/);
    });
  });

  test('a message that the network is slow to acknowledge is not sent again', async () => {
    await startAll({ 'wait-ack': 1 });
    const phone = phoneThatIs('unacknowledged');
    const { day } = await createWedding(host, { guests: [{ name: 'Asha', phone }] });
    await queueBatch(host, day, 'invite', 'not_sent', SHORT_TEXT);

    // A throttled message waits in Kannel for a second or more, so these outlast its patience.
    for (let round = 0; round < 4; round += 1) {
      const other = await createWedding(host, { guests: [{ name: 'Juma', phone: phoneThatIs('throttledOnce') }] });
      await sendAndSettle(host, other.day, 'invite', 'not_sent', SHORT_TEXT);
    }
    assert.equal(kannel.textsTo(phone).length, 1);
  });

  test("a sign-in code passes a batch that waits in Kannel's queue", async () => {
    await startAll({ throughput: shippedValue('throughput') });
    const { day } = await createWedding(host, { guests: 500 });
    await settledBatch(host, await queueBatch(host, day, 'invite', 'not_sent'), ['queued']);

    const { user } = await server.signIn();
    const place = kannel.network.segments.findIndex((segment) => segment.to === user.phone);
    assert.ok(place < 500, `the code was segment ${place} of 1,000`);
    // Kannel sends the newest first, so only this keeps a code ahead of a batch that is still coming in.
    assert.equal(kannel.network.segments[place].priority, 3);
  });
});

test('the shipped config offers a report again for over an hour, and logs no access', () => {
  assert.ok(shippedValue('http-request-retry') * shippedValue('http-queue-delay') > 3600);
  assert.doesNotMatch(SHIPPED_CONFIG, /^access-log/m);
});
