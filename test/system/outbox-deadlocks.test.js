import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RESULTS } from '../../server/sms/results.js';
import { LIVE, startInProcess } from '../support/in-process.js';
import { queueSend, untilSettled } from '../support/live.js';
import { needsPostgres, queryOnce, startPostgres } from '../support/postgres.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const GUESTS = 9_000;

// The server tries a deadlocked transaction again, so only PostgreSQL's own count shows one.
test(
  'venue changes and Stop with 9,000 queued never deadlock with the outbox or its reports',
  needsPostgres,
  async () => {
    const postgres = await startPostgres();
    const env = { ...LIVE, SMS_PER_SECOND: '600', DATABASE_URL: await postgres.createDatabase() };
    const both = [await startInProcess(env), await startInProcess(env)];
    const given = () => both.flatMap(({ gateway }) => gateway.sent);
    try {
      const host = await both[0].signIn();
      const { day, guests } = await createWedding(host, { guests: GUESTS });
      for (const { gateway } of both) for (const { phone } of guests) gateway.answers.set(phone, RESULTS.sent);
      const sendId = await queueSend(host, day, 'invite', 'not_sent');

      /** Makes `change` while both processes claim, sweep and take reports. */
      async function amidSending(change) {
        const before = given().length;
        await eventually(() => assert.ok(given().length > before + 30));
        const reports = given()
          .slice(-30)
          .map((sms, n) => both[n % 2].outbox.record(sms, n % 5 ? RESULTS.delivered : RESULTS.undelivered));
        await Promise.all([change(), ...reports, ...both.map(({ outbox }) => outbox.sweep())]);
      }
      for (const venue of ['Mlimani Hall', 'Karimjee Hall', 'Diamond Hall']) {
        await amidSending(() => host.ok.patch(`/days/${day.id}`, { venue }));
      }
      await amidSending(() => host.ok.delete(`/sends/${sendId}`));

      const { stopped } = await untilSettled(host, sendId, ['queued']);
      assert.deepEqual(
        [given().length, new Set(given().map(({ to }) => to)).size],
        [GUESTS - stopped, GUESTS - stopped],
      );
      assert.ok(given().some(({ text }) => text.includes('Diamond Hall')));
      assert.deepEqual(
        both.flatMap(({ logged }) => logged),
        [],
      );
    } finally {
      await Promise.all(both.map((karibu) => karibu.stop()));
    }

    // A session's counts are certain to be in once it has ended.
    const sessions = "select from pg_stat_activity where usename = 'karibu'";
    await eventually(async () => assert.equal((await queryOnce(postgres.adminUrl, sessions)).length, 0));
    const [{ deadlocks }] = await queryOnce(
      postgres.adminUrl,
      'select sum(deadlocks)::int as deadlocks from pg_stat_database',
    );
    assert.equal(deadlocks, 0);
  },
);
