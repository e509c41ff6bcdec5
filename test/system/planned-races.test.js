import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startGatewayStandIn } from '../support/gateway-stand-in.js';
import { newPostgresDatabase } from '../support/in-process.js';
import { startLiveKaribu, startLiveServer } from '../support/live.js';
import { EVENING_BEFORE, THAT_EVENING } from '../support/planned.js';
import { needsPostgres } from '../support/postgres.js';
import { send, sendAndWait, settledSend } from '../support/sends.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const IS_HELD_UP = "select exists (select from pg_locks where not granted and relation = 'batches'::regclass)";

describe('planned reminders, with two processes on PostgreSQL', needsPostgres, () => {
  let gateway, here, other, host;
  before(async () => {
    const env = await newPostgresDatabase();
    gateway = await startGatewayStandIn();
    [here, other] = await Promise.all([startLiveKaribu(gateway, env), startLiveServer(gateway, env)]);
    await here.travelTo('2027-06-01T06:00:00Z');
    host = await here.signIn();
  });
  after(() => Promise.all([other.stop(), here.stop(), gateway.stop()]));

  async function plannedWeddings(count, guests) {
    await here.travelTo('2027-06-01T06:00:00Z');
    const weddings = [];
    while (weddings.length < count) {
      const wedding = await createWedding(host, { guests, day: { startsAt: '2027-06-12T13:00:00Z' } });
      await sendAndWait(host, wedding.day, 'invite', 'not_sent');
      weddings.push({
        ...wedding,
        planned: await send(host, wedding.day, 'reminder', 'all', { when: EVENING_BEFORE }),
      });
    }
    gateway.calls.length = 0;
    return weddings;
  }

  const untilState = ({ planned }, state) =>
    eventually(async () => assert.equal((await host.ok.get(`/sends/${planned.id}`)).state, state));

  async function assertTextsEach({ planned, guests }, count) {
    await settledSend(host, planned.id);
    const textsWith = ({ cardUrl }) => gateway.calls.filter(({ text }) => text.includes(cardUrl.slice(-12))).length;
    assert.deepEqual(guests.map(textsWith), Array(guests.length).fill(count));
  }

  test('timers and "Send now" through both processes fire each once', async () => {
    const weddings = await plannedWeddings(6, 20);
    await here.travelTo(THAT_EVENING);
    const fire = ({ planned }) =>
      [host, other.clientFor(host)].map((client) => client.post(`/sends/${planned.id}/fire`));
    const [, , ...answers] = await Promise.all([here.timer.look(), here.timer.look(), ...weddings.flatMap(fire)]);
    for (const { status, body } of answers) assert.ok(status === 200 || body.code === 'already_sent', body.message);
    for (const wedding of weddings) await assertTextsEach(wedding, 1);
  });

  test('a move that races the timer either holds the reminder back whole, or comes after it', async () => {
    const weddings = await plannedWeddings(6, 5);
    await here.travelTo(THAT_EVENING);
    const move = ({ day }) => other.clientFor(host).ok.patch(`/days/${day.id}`, { startsAt: '2027-08-12T13:00:00Z' });
    await Promise.all([here.timer.look(), ...weddings.map(move)]);
    for (const wedding of weddings) {
      const { state, dueAt } = await host.ok.get(`/sends/${wedding.planned.id}`);
      assert.equal(dueAt, state === 'planned' ? '2027-08-11T15:00:00.000Z' : THAT_EVENING);
      await assertTextsEach(wedding, state === 'planned' ? 0 : 1);
    }
  });

  test('a process killed as it fires leaves it planned, and the next sends it to each guest once', async () => {
    const [wedding] = await plannedWeddings(1, 50);
    await here.timer.stop();
    // The firing has marked the send as queued, and has still to add its messages, when it meets this lock.
    await here.db.transaction(async (tx) => {
      await tx.script('lock table batches in share mode');
      await here.travelTo(THAT_EVENING);
      await eventually(async () => assert.ok(await here.db.value(IS_HELD_UP)));
      await other.stop('SIGKILL');
    });
    await untilState(wedding, 'planned');

    other = await startLiveServer(gateway, other.env);
    await untilState(wedding, 'queued');
    await assertTextsEach(wedding, 1);
  });
});
