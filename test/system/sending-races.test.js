import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startGatewayStandIn } from '../support/gateway-stand-in.js';
import { queueSend, startLiveServer, stopClock, untilSettled } from '../support/live.js';
import { needsPostgres, queryOnce, startPostgres } from '../support/postgres.js';
import { addMember, createWedding, order } from '../support/wedding.js';

describe('two processes on PostgreSQL', needsPostgres, () => {
  let postgres, gateway, servers, owner;
  before(async () => {
    [postgres, gateway] = [await startPostgres(), await startGatewayStandIn()];
    const env = { DATABASE_URL: await postgres.createDatabase() };
    servers = await Promise.all([startLiveServer(gateway, env), startLiveServer(gateway, env)]);
    await queryOnce(env.DATABASE_URL, stopClock());
    owner = await servers[0].signIn();
  });
  after(async () => {
    await Promise.all([...servers.map((server) => server.stop()), gateway.stop()]);
    await postgres.stop();
  });

  /** Makes `count` requests at once, by turns to each process → their answers. */
  const race = (count, request, people = [owner]) =>
    Promise.all(
      Array.from({ length: count }, (_, n) => request(servers[n % 2].clientFor(people[n % people.length]), n)),
    );

  const accepted = (sendId) => untilSettled(owner, sendId, ['queued']);

  async function invitedWedding(guests) {
    const wedding = await createWedding(owner, { guests });
    await accepted(await queueSend(owner, wedding.day, 'invite', 'not_sent'));
    return wedding;
  }

  async function assertTextsEach({ day, guests }, count) {
    for (const { id } of await owner.ok.get(`/days/${day.id}/sends`)) await accepted(id);
    const textsWith = ({ cardUrl }) => gateway.calls.filter(({ text }) => text.includes(cardUrl.slice(-12))).length;
    assert.deepEqual(guests.map(textsWith), Array(guests.length).fill(count));
  }

  test('of two editors who send a third reminder at once, one is told of the limit', async () => {
    const wedding = await invitedWedding(10);
    const { event, day, guests } = wedding;
    const editors = [];
    for (const server of servers) editors.push(await addMember(server, owner, { event, role: 'editor' }));
    for (let reminder = 1; reminder <= 2; reminder += 1) await queueSend(owner, day, 'reminder', 'all');

    for (const guest of guests) {
      const send = (editor) => editor.post(`/days/${day.id}/sends`, order('reminder', [guest]));
      const [first, second] = (await race(2, send, editors)).sort((a, b) => a.status - b.status);
      assert.deepEqual([first.body.queued, second.status, second.body.code], [1, 422, 'reminder_limit']);
    }
    await assertTextsEach(wedding, 1 + 3);
  });

  test('ten racing sends give every guest exactly three reminders', async () => {
    const wedding = await invitedWedding(100);
    const answers = await race(10, (client, n) => {
      const guests = n % 3 ? wedding.guests.slice(n * 5).reverse() : wedding.guests;
      return client.post(`/days/${wedding.day.id}/sends`, order('reminder', guests));
    });
    for (const { status, body } of answers) assert.ok(status === 200 || body.code === 'reminder_limit', body.message);
    await assertTextsEach(wedding, 1 + 3);
  });

  test('racing invitations without a key invite each guest once', async () => {
    const wedding = await createWedding(owner, { guests: 50 });
    const answers = await race(6, (client) =>
      client.post(`/days/${wedding.day.id}/sends`, order('invite', wedding.guests)),
    );
    assert.deepEqual(answers.map(({ body }) => body.code ?? body.queued).sort(), [
      50,
      ...Array(5).fill('already_invited'),
    ]);
    await assertTextsEach(wedding, 1);
  });

  test('a racing Idempotency-Key makes one send, and every racer gets its answer', async () => {
    const wedding = await invitedWedding(50);
    const answers = await race(10, (client) =>
      client.ok.post(`/days/${wedding.day.id}/sends`, order('reminder', 'all'), { 'idempotency-key': 'one tap' }),
    );
    assert.deepEqual(
      answers.map(({ id, queued }) => [id, queued]),
      Array(10).fill([answers[0].id, 50]),
    );
    await assertTextsEach(wedding, 1 + 1);
  });

  test('one key raced for two events sends for one of them', async () => {
    const weddings = [await createWedding(owner, { guests: 50 }), await createWedding(owner, { guests: 50 })];
    const answers = await race(2, (client, n) =>
      client.post(`/days/${weddings[n].day.id}/sends`, order('invite', 'not_sent'), { 'idempotency-key': 'reused' }),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
    for (const [n, wedding] of weddings.entries()) await assertTextsEach(wedding, answers[n].status === 200 ? 1 : 0);
  });

  test('reports that race each other and the answers, through both processes, all count', async (t) => {
    const { day } = await createWedding(owner, { guests: 200 });
    const reports = [];
    t.after(() => (gateway.onCall = (call) => call.accept()));
    gateway.onCall = (call) => {
      const { pathname } = new URL(call['dlr-url']);
      const types = call.to.endsWith('0') ? [8, 1, 16, 1] : [8, 1, 1, 8];
      reports.push(race(types.length, (client, n) => client.ok.get(`${pathname}?type=${types[n]}`)));
      call.accept();
    };
    const sendId = await queueSend(owner, day, 'invite', 'not_sent');
    await accepted(sendId);
    await Promise.all(reports);
    assert.deepEqual((await accepted(sendId)).counts, { queued: 0, sent: 0, delivered: 180, failed: 20, unknown: 0 });
  });
});
