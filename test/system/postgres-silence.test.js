import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres, queryOnce } from '../support/postgres.js';
import { assertRefused } from '../support/refusals.js';
import { startRelay } from '../support/relay.js';
import { runKaribu } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const PAST_EVERY_LIMIT_MS = 27_000;

/** A Karibu with all 10 of its connections open through a relay → `{karibu, relay, host, day}`. */
async function startBehindRelay(t) {
  const relay = await startRelay((await newPostgresDatabase()).DATABASE_URL);
  const karibu = await startInProcess({ DATABASE_URL: relay.url });
  t.after(async () => {
    relay.stop();
    await karibu.stop();
  });
  const host = await karibu.signIn();
  const { day } = await createWedding(host, { guests: 1 });
  await Promise.all(Array.from({ length: 10 }, () => karibu.db.run('select pg_sleep(0.5)')));
  return { karibu, relay, host, day };
}

/** Runs `start()` while another session holds the lock that `sql` takes, for longer than any time limit → its answer. */
async function keptWaiting({ DATABASE_URL }, sql, start) {
  const holder = new pg.Client(DATABASE_URL);
  await holder.connect();
  await holder.query(`begin; ${sql}`);
  const answer = start();
  const waiters = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await eventually(async () => assert.equal((await queryOnce(DATABASE_URL, waiters)).length, 1));
  await pause(PAST_EVERY_LIMIT_MS);
  await holder.end();
  return answer;
}

// Each sits out the shipped time limits, so they run side by side.
describe('time limits on PostgreSQL', { ...needsPostgres, concurrency: true }, () => {
  it('end every request in 503 within 30 s of its going silent, and the server recovers', async (t) => {
    const { relay, host, day } = await startBehindRelay(t);
    relay.goSilent();
    const asked = Array.from({ length: 14 }, (_, n) => host.get(n % 2 ? `/days/${day.id}/guests` : '/health'));
    const refused = Promise.all(asked.map((request) => assertRefused(request, 503, 'unavailable')));
    assert.notEqual(await Promise.race([refused, pause(30_000, 'still waiting', { ref: false })]), 'still waiting');

    relay.mend();
    await eventually(() => host.ok.get(`/days/${day.id}/guests`));
  });

  it('free the locks of a transaction that was cut off, and give up the idle connections with it', async (t) => {
    const { karibu, relay, host, day } = await startBehindRelay(t);
    const cutOff = karibu.db.transaction(async (tx) => {
      await tx.run('select lock_event($1)', [day.eventId]);
      relay.goSilent();
      relay.mend();
    });
    await assert.rejects(cutOff, /unavailable/);
    await pause(100);
    assert.equal((await host.ok.patch(`/days/${day.id}`, { venue: 'Mlimani Hall' })).venue, 'Mlimani Hall');
  });

  it('do not cut off a migration, a backup or a restore', async (t) => {
    const [migrated, saved, restored] = await Promise.all([1, 2, 3].map(newPostgresDatabase));
    const [first, second] = ['first', 'second'].map((name) => join(scratchFolder(), name));
    await (await startInProcess(saved)).stop();
    await runKaribu(['backup', first], saved);

    const migrating = "select pg_advisory_xact_lock(hashtextextended('karibu migrations', 0))";
    const [karibu, backup, restore] = await Promise.all([
      keptWaiting(migrated, migrating, () => startInProcess(migrated)),
      keptWaiting(saved, 'lock table guests', () => runKaribu(['backup', second], saved)),
      keptWaiting(restored, migrating, () => runKaribu(['restore', first], restored)),
    ]);
    t.after(karibu.stop);
    assert.equal((await karibu.stranger.get('/health')).status, 200);
    assert.match(backup.output + restore.output, /^Backed up .*\nRestored /);
  });
});
