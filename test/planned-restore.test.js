import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { backUp } from '../server/backup/backup.js';
import { restore } from '../server/backup/restore.js';
import { createLog } from '../server/log.js';
import { readSettings } from '../server/settings.js';
import { LIVE, newPostgresDatabase, startInProcess } from './support/in-process.js';
import { scratchFolder } from './support/machine.js';
import { planningAWedding } from './support/planned.js';
import { needsPostgres } from './support/postgres.js';
import { ownWords } from './support/sends.js';

const HOUR_MS = 3_600_000;
const hoursFromNow = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

async function started(t, env) {
  const karibu = await startInProcess(env);
  t.after(karibu.stop);
  return karibu;
}

describe('planned reminders and the whole database', needsPostgres, () => {
  test('a restore marks as missed what is already due, and keeps the rest planned', async (t) => {
    const [source, target] = [await newPostgresDatabase(), await newPostgresDatabase()];
    const file = join(scratchFolder(), 'wedding.karibu');
    const at = await planningAWedding(await started(t, source), { now: hoursFromNow(-5), isInvited: false });
    for (const hours of [-1, 1]) await at.plan({ at: hoursFromNow(hours) }, ownWords('Karibu'));
    await backUp(readSettings(source), createLog(), file);
    assert.match(await restore(readSettings(target), createLog(), file), /already due \(1\) now show as missed/);

    const karibu = await started(t, target);
    await karibu.timer.look();
    const sends = await karibu.clientFor(at.host).ok.get(`/days/${at.day.id}/planned`);
    assert.deepEqual(
      sends.map(({ state, missedReason }) => [state, missedReason]),
      [
        ['missed', 'restored'],
        ['planned', null],
      ],
    );
  });

  test('going live cancels what was planned in practice, and a process left in practice fires nothing', async (t) => {
    const database = await newPostgresDatabase();
    const practice = await started(t, database);
    const at = await planningAWedding(practice);
    const { id } = await at.plan();

    const live = await started(t, { ...database, ...LIVE });
    await live.timer.stop();
    const host = await live.signIn(at.host.user.phone);
    assert.equal((await host.ok.get(`/sends/${id}`)).state, 'cancelled');

    const [real] = await host.ok.post(`/days/${at.day.id}/plan`, at.planBody({ daysBefore: 7, time: '10:00' }));
    await at.reach(real.dueAt);
    assert.equal((await host.ok.get(`/sends/${real.id}`)).state, 'planned');
  });
});
