import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newPhone } from '../support/client.js';
import { newPostgresDatabase } from '../support/in-process.js';
import { needsKannel, SHIPPED_CONFIG, shippedValue, startKannel } from '../support/kannel.js';
import { outcomeOf, queueSend, sendToTheEnd, startLiveKaribu, untilOutcomes, untilSettled } from '../support/live.js';
import { needsPostgres } from '../support/postgres.js';
import { phoneThatIs } from '../support/smsc.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const SHORT_TEXT = { templateId: 'custom', text: 'Karibu' };
const people = (count) => Array.from({ length: count }, () => ({ name: 'Asha', phone: phoneThatIs('delivered') }));

/** A Kannel and a Karibu for this test alone → `{kannel, server, host}`, kept up to date by `restart`. */
async function startAll(t, delays) {
  const [kannel, database] = await Promise.all([startKannel(delays), newPostgresDatabase()]);
  const all = {
    kannel,
    server: await startLiveKaribu(kannel, database),
    /** Stops Karibu, waits for `meanwhile`, and starts it again with `env`. */
    async restart({ meanwhile, env } = {}) {
      await all.server.stop();
      await meanwhile?.();
      all.server = await startLiveKaribu(kannel, { ...all.server.env, ...env });
    },
  };
  t.after(() => kannel.stop().then(() => all.server.stop()));
  return Object.assign(all, { host: await all.server.signIn() });
}

const assertOneTextEach = (kannel, guests) =>
  eventually(() => guests.forEach(({ phone }) => assert.equal(kannel.textsTo(phone).length, 1)));

const untilDown = ({ db }) => eventually(async () => assert.ok(await db.value('select gateway_is_down()')));

// They mostly wait on Kannel's own timers, so they do it side by side.
describe('when a part is down', { ...needsKannel, ...needsPostgres, concurrency: 4 }, () => {
  test('a message that the network is slow to acknowledge is not sent again', async (t) => {
    const { kannel, host } = await startAll(t, { 'wait-ack': 1 });
    const phone = phoneThatIs('unacknowledged');
    const { day } = await createWedding(host, { guests: [{ name: 'Asha', phone }] });
    await queueSend(host, day, 'invite', 'not_sent', SHORT_TEXT);

    // A throttled message waits in Kannel for a second or more, so these outlast its patience.
    for (let round = 0; round < 4; round += 1) {
      const other = await createWedding(host, { guests: [{ name: 'Juma', phone: phoneThatIs('throttledOnce') }] });
      await sendToTheEnd(host, other.day, 'invite', 'not_sent', SHORT_TEXT);
    }
    assert.equal(kannel.textsTo(phone).length, 1);
  });

  test('Kannel restarts with 1,150 queued in several weddings: they wait, and go once', async (t) => {
    const { kannel, server, host } = await startAll(t);
    const weddings = [];
    for (const count of [500, 500, 150]) weddings.push(await createWedding(host, { guests: people(count) }));
    await kannel.kill();
    const sendIds = [];
    for (const { day } of weddings) sendIds.push(await queueSend(host, day, 'invite', 'not_sent', SHORT_TEXT));
    await untilDown(server);

    await kannel.start();
    const sends = [];
    for (const id of sendIds) sends.push(await untilSettled(host, id, ['queued'], { everyMs: 500 }));
    const failed = sends.flatMap(({ guests }) => guests.filter(({ status }) => status === 'failed'));
    assert.deepEqual(failed.map(outcomeOf), []);
    for (const { guests } of weddings) await assertOneTextEach(kannel, guests);
  });

  test('Kannel stopped for a minute: a whole send fails as unreachable, and Resend works once it is back', async (t) => {
    const { kannel, server, host } = await startAll(t);
    const { day, guests } = await createWedding(host, { guests: 500 });
    await kannel.kill();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await untilDown(server);
    await server.outlastOutage();
    const [{ error }] = await untilOutcomes(host, sendId, Array(500).fill('unreachable'));
    assert.equal(error, 'The SMS gateway could not be reached. Nothing was sent.');
    assert.equal((await server.stranger.post('/auth/code', { phone: newPhone() })).status, 503);

    await kannel.start();
    await queueSend(host, day, 'invite', guests.slice(0, 20));
    await assertOneTextEach(kannel, guests.slice(0, 20));
  });

  test("Kannel's link down: messages stay queued, outlive a crash of Kannel, and then go once", async (t) => {
    const { kannel, host, restart } = await startAll(t);
    const { day, guests } = await createWedding(host, { guests: 3 });
    await kannel.cutLink();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await kannel.statusShows(/store size 3\b/);
    await restart();
    await untilOutcomes(host, sendId, ['queued', 'queued', 'queued'], { withinMs: 0 });

    await kannel.kill();
    await kannel.start();
    await kannel.mendLink();
    await untilOutcomes(host, sendId, ['delivered', 'delivered', 'delivered']);
    await assertOneTextEach(kannel, guests);
  });

  test('a receipt that comes after Kannel restarted still finds its message', async (t) => {
    const { kannel, host } = await startAll(t);
    const { day } = await createWedding(host, { guests: 1 });
    const releaseReceipts = kannel.network.holdReceipts();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await kannel.statusShows(/store size 0\b[^]*DLR: 1 queued/);

    await kannel.kill();
    await kannel.start();
    await kannel.linkIs('online');
    releaseReceipts();
    await untilOutcomes(host, sendId, ['delivered']);
  });

  test('our server down while reports come: they arrive once it is back', async (t) => {
    const { kannel, host, restart } = await startAll(t);
    const fates = [...Array(19).fill('delivered'), 'undelivered'];
    const guests = fates.map((fate) => ({ name: 'Asha', phone: phoneThatIs(fate) }));
    const { day } = await createWedding(host, { guests });
    const releaseReceipts = kannel.network.holdReceipts();
    const sendId = await queueSend(host, day, 'invite', 'not_sent');
    await kannel.statusShows(/DLR: 20 queued/);

    await restart({
      async meanwhile() {
        releaseReceipts();
        await kannel.statusShows(/DLR: 0 queued/);
        await eventually(() => assert.match(kannel.logs(), /Couldn't fetch <.*type=1&/));
      },
    });
    await untilOutcomes(host, sendId, fates);
  });

  test('a wrong password in KANNEL_URL is a refusal, and stays out of the log', async (t) => {
    const all = await startAll(t);
    const { day } = await createWedding(all.host, { guests: 1 });
    await all.restart({ env: { KANNEL_URL: all.kannel.url.replace(shippedValue('password'), 'mistyped') } });

    const { guests: messages } = await sendToTheEnd(all.host, day, 'invite', 'not_sent');
    assert.equal(messages[0].errorCode, 'rejected');
    assert.match(messages[0].error, /^The SMS gateway refused/);
    assert.match(all.server.logged.join(''), /"status":403/);
    assert.doesNotMatch(all.server.logged.join(''), /mistyped/);
  });
});

test('the shipped config offers a report again for over an hour, and logs no access', () => {
  assert.ok(shippedValue('http-request-retry') * shippedValue('http-queue-delay') > 3600);
  assert.doesNotMatch(SHIPPED_CONFIG, /^access-log/m);
});
