// Kannel and Karibu both run at the shipped speed here. The bounds come from the clock, so a slow machine keeps them.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newPostgresDatabase } from '../support/in-process.js';
import { needsKannel, shippedValue, startKannel } from '../support/kannel.js';
import { queueSend, sendToTheEnd, startLiveKaribu, untilSettled } from '../support/live.js';
import { needsPostgres } from '../support/postgres.js';
import { phoneThatIs } from '../support/smsc.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const PER_SECOND = Number(shippedValue('throughput'));
const LEAD = 2 * PER_SECOND;
const AS_SHIPPED = { SMS_PER_SECOND: '' };

async function startAll(t, database, processes) {
  const kannel = await startKannel({ throughput: PER_SECOND });
  const servers = [];
  t.after(() => kannel.stop().then(() => Promise.all(servers.map((server) => server.stop()))));
  while (servers.length < processes) servers.push(await startLiveKaribu(kannel, { ...database, ...AS_SHIPPED }));
  const host = await servers[0].signIn();

  async function wedding(count) {
    const guests = Array.from({ length: count }, () => ({ name: 'Asha', phone: phoneThatIs('delivered') }));
    const { day } = await createWedding(host, { guests });
    const phones = guests.map(({ phone }) => phone);
    const segments = () => kannel.network.segments.filter(({ to }) => phones.includes(to));
    return {
      day,
      phones,
      segments,
      texts: () => phones.flatMap(kannel.textsTo),
      untilSegments: (least) => eventually(() => assert.ok(segments().length >= least)),
      async invite() {
        const sendId = await queueSend(host, day, 'invite', 'not_sent');
        for (const { outbox } of servers) outbox.wake();
        return sendId;
      },
    };
  }
  return { kannel, servers, host, wedding };
}

for (const [setUp, options, newDatabase, processes] of [
  ['one process, embedded', {}, () => ({}), 1],
  ['two processes on PostgreSQL', needsPostgres, newPostgresDatabase, 2],
]) {
  describe(`at Kannel's shipped throughput (${setUp})`, { ...needsKannel, ...options, concurrency: 2 }, () => {
    const start = async (t) => startAll(t, await newDatabase(), processes);

    test('a send keeps its pace, and Stop leaves at most 2 seconds of it to go out', async (t) => {
      const { kannel, host, wedding } = await start(t);
      const { invite, phones, segments, texts, untilSegments } = await wedding(700);
      const startedAt = performance.now();
      const sendId = await invite();
      await untilSegments(60);
      const reached = new Set(segments().map(({ to }) => to));
      assert.ok(
        phones.slice(0, 15).every((phone) => reached.has(phone)),
        'an early one lies under newer ones in Kannel',
      );
      await host.ok.delete(`/sends/${sendId}`);
      const [takenBefore, seconds] = [segments().length, (performance.now() - startedAt) / 1000];

      const { counts, stopped } = await untilSettled(host, sendId);
      await kannel.statusShows(/store size 0\b/);
      assert.deepEqual([texts().length, stopped], [counts.delivered, 700 - counts.delivered]);
      assert.ok(segments().length <= LEAD + 0.95 * PER_SECOND * seconds, `${segments().length} in ${seconds} s`);
      assert.ok(segments().length - takenBefore <= LEAD, `${segments().length - takenBefore} left after Stop`);
    });

    test('a new venue reaches what has not left, and only those who got the old one are outdated', async (t) => {
      const { host, wedding } = await start(t);
      const { day, invite, segments, texts, untilSegments } = await wedding(40);
      const sendId = await invite();
      await untilSegments(10);
      await host.ok.patch(`/days/${day.id}`, { venue: 'Mlimani Hall' });
      const takenBefore = segments().length;

      await untilSettled(host, sendId);
      await eventually(() => assert.equal(segments().length, 2 * 40));
      const withOldVenue = texts().filter((text) => !text.includes('Mlimani Hall')).length;
      assert.ok(withOldVenue > 0 && 2 * withOldVenue <= takenBefore + LEAD, `${withOldVenue} got the old venue`);
      assert.equal((await host.ok.get(`/days/${day.id}/summary`)).outdated, withOldVenue);
    });

    test('a small wedding takes turns with a large one, and a reminder and a sign-in code go next', async (t) => {
      const { kannel, servers, host, wedding } = await start(t);
      const [reminded, small, large] = [await wedding(1), await wedding(10), await wedding(700)];
      await sendToTheEnd(host, reminded.day, 'invite', 'not_sent');
      await large.invite();
      await large.untilSegments(20);

      /** How many of the large wedding's segments reach the network between the end of `ask` and the last of `own`. */
      async function passedBy(ask, own, count) {
        const asked = await ask();
        const askedAt = performance.now();
        const { takenAt } = await eventually(() => own(asked)[count - 1] ?? assert.fail('not at the network yet'));
        return large.segments().filter((segment) => segment.takenAt > askedAt && segment.takenAt < takenAt).length;
      }
      assert.ok((await passedBy(small.invite, small.segments, 2 * 10)) <= 2 * 10 + LEAD);
      const remind = () => queueSend(host, reminded.day, 'reminder', 'all');
      assert.ok((await passedBy(remind, reminded.segments, 2 + 1)) <= LEAD);

      // However far the pace is behind, a code has no part in it.
      await servers[0].db.run('update gateway_health set backlog = 100000');
      const { user } = await servers.at(-1).signIn();
      assert.equal(kannel.textsTo(user.phone).length, 1);
    });

    test("while Kannel's link is down the rest stay here, and go with the new venue once it is back", async (t) => {
      const { kannel, servers, host, wedding } = await start(t);
      for (const { waits } of servers) waits.firstPause = 3_600_000;
      const { day, invite, segments, texts } = await wedding(30);
      await kannel.cutLink();
      const sendId = await invite();
      const count = (outcome) =>
        servers[0].db.value('select count(*)::int from messages where outcome = $1', [outcome]);
      await eventually(async () => assert.ok((await count('held')) > 0 && (await count('claimed')) === 0));
      await servers[0].outlastOutage();
      const { counts, waitingForGateway } = await host.ok.get(`/sends/${sendId}`);
      assert.deepEqual([counts.queued, waitingForGateway], [30, true]);
      await host.ok.patch(`/days/${day.id}`, { venue: 'Mlimani Hall' });
      const held = await count('held');
      assert.ok(held <= 8 * processes);

      await kannel.mendLink();
      assert.equal((await untilSettled(host, sendId)).counts.delivered, 30);
      await eventually(() => assert.equal(segments().length, 2 * 30));
      assert.equal(texts().filter((text) => text.includes('Mlimani Hall')).length, 30 - held);
    });
  });
}
