import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import pg from 'pg';
import { queueSend, untilSettled } from '../support/live.js';
import { needsPostgres, queryOnce, startPostgres } from '../support/postgres.js';
import { assertRefused } from '../support/refusals.js';
import { runKaribu, startServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { createWedding, order, WEDDING_YEAR } from '../support/wedding.js';

describe('two processes on one PostgreSQL', needsPostgres, () => {
  let postgres, env, servers, owner, gates;
  before(async () => {
    postgres = await startPostgres();
    env = { DATABASE_URL: await postgres.createDatabase() };
    // An operator's own defaults must change nothing.
    await queryOnce(
      env.DATABASE_URL,
      "alter role karibu set default_transaction_isolation = 'repeatable read'; alter role karibu set datestyle = 'SQL, DMY'",
    );
    servers = await Promise.all([startServer({ env }), startServer({ env })]);
    owner = await servers[0].signIn();
    gates = servers.map((server) => server.clientFor(owner));
  });
  after(() => Promise.all(servers.map((server) => server.stop())));

  const race = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(gates[index % 2], index)));
  const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

  it('start at once on an empty database', async () => {
    for (const server of servers) assert.equal((await server.stranger.get('/health')).status, 200);
  });

  it('let one of 50 racers check a guest in, and no party pass its size', async () => {
    const { day, guests } = await createWedding(owner, {
      guests: [{ name: 'Asha', phone: '0712000001', partySize: 6 }],
    });
    const checkIn = `/guests/${guests[0].id}/checkin`;
    const first = await race(50, (gate, index) => gate.post(checkIn, { opId: `in${index}`, count: 1 }));
    assert.deepEqual([countOf(first, 200), countOf(first, 409)], [1, 49]);
    assert.equal(new Set(first.map(({ body }) => body.checkedInAt)).size, 1);

    assert.equal(countOf(await race(20, (gate) => gate.post(`${checkIn}/more`, { opId: 'same', count: 1 })), 200), 20);
    assert.equal(countOf(await race(50, (gate) => gate.post(`${checkIn}/more`, { count: 1 })), 200), 4);
    assert.equal((await owner.ok.get(`/days/${day.id}/summary`)).peopleIn, 6);
  });

  it('invite nobody twice when hosts send at once', async () => {
    const { day } = await createWedding(owner, { guests: 300 });
    assert.equal(day.startsAt, `${WEDDING_YEAR}-06-12T13:00:00.000Z`);
    const answers = await race(4, (gate) => gate.post(`/days/${day.id}/sends`, order('invite', 'not_sent')));
    assert.deepEqual([countOf(answers, 200), countOf(answers, 422)], [1, 3]);
  });

  it('send a change that commits after a later one', async (t) => {
    const { day, guests } = await createWedding(owner, { guests: 2 });
    const poll = ({ cursor }) => gates[1].ok.get(`/days/${day.id}/scan-roster?since=${cursor}`);
    const whole = await poll({ cursor: '' });
    const slow = new pg.Client(env.DATABASE_URL);
    await slow.connect();
    t.after(() => slow.end());

    await slow.query('begin');
    await slow.query("update guests set name = 'Late' where id = $1", [guests[0].id]);
    await owner.ok.post(`/guests/${guests[1].id}/checkin`);
    const meanwhile = await poll(whole);
    assert.deepEqual(
      meanwhile.guests.map(({ id }) => id),
      [guests[1].id],
    );
    await slow.query('commit');
    assert.deepEqual(
      (await poll(meanwhile)).guests.map(({ name }) => name),
      ['Late'],
    );
  });

  it('keep a polling roster whole under concurrent writes', async () => {
    const { day, guests } = await createWedding(owner, { guests: 240 });
    const mirror = new Map();
    let cursor = '';
    async function poll() {
      const changes = await gates[mirror.size % 2].ok.get(`/days/${day.id}/scan-roster?since=${cursor}`);
      assert.equal(changes.full, cursor === '');
      for (const guest of changes.guests) mirror.set(guest.id, guest);
      for (const id of changes.removedIds) mirror.delete(id);
      cursor = changes.cursor;
    }
    const writes = [
      (gate, { id }) => gate.ok.post(`/guests/${id}/checkin`),
      (gate, { id }) => gate.ok.patch(`/guests/${id}`, { name: `Renamed ${id}` }),
      (gate, { id }) => gate.ok.delete(`/guests/${id}`),
      (gate, { id }) => gate.ok.post(`/guests/${id}/card`),
      (gate, { phone }) => gate.ok.post(`/days/${day.id}/guests`, { name: 'New', phone: phone.replace('712', '713') }),
    ];

    await poll();
    let isWriting = true;
    const writing = race(8, async (gate) => {
      while (guests.length > 0) await writes[guests.length % writes.length](gate, guests.pop());
    }).finally(() => (isWriting = false));
    while (isWriting) await poll();
    await writing;
    await poll();
    const truth = await owner.ok.get(`/days/${day.id}/scan-roster`);
    assert.deepEqual(mirror, new Map(truth.guests.map((guest) => [guest.id, guest])));
  });

  it('answer 503 while PostgreSQL is down, recover by themselves, and log nothing private', async () => {
    const { day, guests } = await createWedding(owner, { guests: 500 });
    const sendId = await queueSend(owner, day, 'invite', 'not_sent');
    await postgres.stop('immediate');
    const checkIn = () => owner.post(`/guests/${guests[0].id}/checkin`, { opId: 'retried' });
    const cardPath = new URL(guests[0].cardUrl).pathname;
    for (const refused of [
      checkIn,
      () => owner.get(cardPath),
      () => owner.get('/health'),
      () => owner.get('/sms-reports/message/reportsecret?type=1'),
      () => owner.post('/auth/verify', { phone: guests[0].phone, code: '654321' }),
    ]) {
      await assertRefused(refused(), 503, 'unavailable');
    }

    await postgres.start();
    await eventually(async () => assert.equal((await checkIn()).status, 200));
    // A claim whose answer was lost in the crash is settled as unknown, which takes 35 s.
    const { guests: messages } = await eventually(() => untilSettled(owner, sendId, ['queued']), { withinMs: 60_000 });
    assert.equal(messages.length, 500);
    assert.ok(messages.filter(({ status }) => status === 'failed').length <= 2 * 40);

    const logs = servers.map((server) => server.output()).join('');
    assert.match(logs, /\/c\/:key/);
    for (const secret of [owner.token, cardPath, 'reportsecret', '654321', guests[0].phone.slice(4)]) {
      assert.ok(!logs.includes(secret), secret);
    }
  });

  it("refuse a database that is not UTF8, or is another program's", async () => {
    await queryOnce(postgres.adminUrl, "create database latin encoding 'LATIN1' template template0");
    const latin = await runKaribu([], { DATABASE_URL: new URL('/latin', env.DATABASE_URL).href });
    assert.match(latin.output, /^DATABASE_URL .*UTF8.\n$/);
    const taken = await postgres.createDatabase();
    await queryOnce(taken, 'create table users ()');
    assert.match((await runKaribu([], { DATABASE_URL: taken })).output, /^DATABASE_URL .*already exists\n$/);
  });

  it('refuse a database that a newer release has migrated', async () => {
    await queryOnce(env.DATABASE_URL, 'insert into schema_version (version) values (999)');
    assert.match((await runKaribu([], env)).output, /newer karibu/);
  });
});
