import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { openEmbedded } from '../../server/db/embedded.js';
import { createLog } from '../../server/log.js';
import { freePort, scratchFolder } from '../support/machine.js';
import { runKaribu, spawnKaribu, startServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

it('syncs each commit to disk, and vacuums and checkpoints on a timer', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { pool, close } = await openEmbedded(scratchFolder(), createLog());
  t.after(close);
  async function query(text) {
    const client = await pool.connect();
    return client.query(text).finally(() => client.release());
  }
  await query('create table kept (n int)');

  const fsync = t.mock.method(fs, 'fsyncSync');
  await query('insert into kept values (1)');
  assert.ok(fsync.mock.callCount() > 0);

  const STATE = "select checkpoint_lsn, reltuples from pg_control_checkpoint(), pg_class where relname = 'kept'";
  const [before] = (await query(STATE)).rows;
  t.mock.timers.tick(5 * 60_000);
  await eventually(async () => {
    const [after] = (await query(STATE)).rows;
    assert.notEqual(after.checkpoint_lsn, before.checkpoint_lsn);
    assert.equal(after.reltuples, 1);
  });
});

it('survives a kill during its first start and a kill after a write, and admits one process', async (t) => {
  const env = { DATA_DIR: join(scratchFolder(), 'harusi ya Neema') };
  const first = spawnKaribu([], { ...env, PORT: await freePort() });
  await eventually(() => assert.ok(fs.readdirSync(join(env.DATA_DIR, 'database.new')).length > 2), { everyMs: 2 });
  first.child.kill('SIGKILL');
  await first.exited;

  let server = await startServer({ env });
  t.after(() => server.stop());
  const owner = await server.signIn();
  const { day, guests } = await createWedding(owner, { guests: 20 });
  assert.equal(fs.statSync(env.DATA_DIR).mode & 0o077, 0);

  const second = await runKaribu([], { ...env, PORT: await freePort() });
  assert.equal(second.code, 1);
  assert.match(second.output, /^DATA_DIR .* is in use by another karibu.*\n$/);

  await server.stop('SIGKILL');
  server = await startServer({ env: { ...env, PORT: server.port } });
  assert.deepEqual(await owner.ok.get(`/days/${day.id}/guests`), guests);
});

it('pins the engine, whose folders do not open in its next minor version', () => {
  const { dependencies } = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url)));
  assert.equal(dependencies['@electric-sql/pglite'], '0.6.2');
});
