import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { chmodSync, chownSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { madeUpGuests } from '../../server/demo/guests.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres, queryOnce, startPostgres } from '../support/postgres.js';
import { assertRefused } from '../support/refusals.js';
import { runKaribu, startServer } from '../support/server.js';
import { needsSmallDisk, smallDisk } from '../support/small-disk.js';
import { createWedding } from '../support/wedding.js';

const serverFile = (name) => JSON.stringify(new URL(`../../server/${name}`, import.meta.url));

/** Runs a module's source to its end → `{code, signal, stderr}`. */
const runSource = (source) =>
  promisify(execFile)(process.execPath, ['--input-type=module', '-e', source]).catch((error) => error);

it('refuses writes on a nearly full disk, still reads and backs up, and recovers', needsSmallDisk, async (t) => {
  const disk = smallDisk(t, 160);
  const env = { DATA_DIR: join(disk.folder, 'data') };
  let server = await startServer({ env });
  t.after(() => server.stop());
  const owner = await server.signIn();
  const { day, guests } = await createWedding(owner, { guests: 3 });
  const checkIn = () => owner.post(`/guests/${guests[0].id}/checkin`);

  async function assertReadOnly() {
    await assertRefused(checkIn(), 503, 'unavailable', /disk is full/);
    await assertRefused(owner.get('/health'), 503, 'unavailable');
    assert.deepEqual(await owner.ok.get(`/days/${day.id}/guests`), guests);
    assert.match(server.output(), /The disk of DATA_DIR has 1\d MB free/);
  }
  disk.leave(11);
  await assertReadOnly();
  const backup = await runKaribu(['backup', join(scratchFolder(), 'saved.karibu')], env);
  assert.match(backup.output, /^Backed up 1 event and 3 guests/);

  assert.equal(await server.stop(), 0);
  server = await startServer({ env: { ...env, PORT: server.port } });
  await assertReadOnly();

  disk.makeRoom();
  assert.equal((await owner.ok.get('/health')).status, 'ok');
  assert.equal((await checkIn()).status, 200);
  assert.match(server.output(), /has room again/);
});

it('fails its health check while a table cannot grow', { ...needsSmallDisk, ...needsPostgres }, async (t) => {
  const [postgres, disk] = [await startPostgres(), smallDisk(t, 40)];
  const [place, dataFolder] = [join(disk.folder, 'tables'), await queryOnce(postgres.adminUrl, 'show data_directory')];
  const { uid, gid } = statSync(dataFolder[0].data_directory);
  mkdirSync(place, { mode: 0o700 });
  chownSync(place, uid, gid);
  chmodSync(disk.folder, 0o755);
  await queryOnce(postgres.adminUrl, `create tablespace small location '${place}'`);
  const DATABASE_URL = await postgres.createDatabase();
  await queryOnce(postgres.adminUrl, `alter database ${new URL(DATABASE_URL).pathname.slice(1)} set tablespace small`);
  const server = await startServer({ env: { DATABASE_URL } });
  t.after(() => server.stop());
  const owner = await server.signIn();
  const { day } = await createWedding(owner);
  const addGuests = () => owner.post(`/days/${day.id}/guests/import`, { guests: madeUpGuests(500) });

  disk.leave(0);
  await assertRefused(addGuests(), 503, 'unavailable', /disk is full/);
  await assertRefused(owner.get('/health'), 503, 'unavailable');
  assert.match(server.output(), /disk is too full/);

  disk.makeRoom();
  assert.equal((await owner.ok.get('/health')).status, 'ok');
  assert.equal((await addGuests()).body.added, 500);
});

it('exits, and says why, when the engine cannot write its log', needsSmallDisk, async (t) => {
  const { folder } = smallDisk(t, 120);
  const { code, stderr } = await runSource(`
    import { writeFileSync } from 'node:fs';
    import { openEmbedded } from ${serverFile('db/embedded.js')};
    const client = await (await openEmbedded(${JSON.stringify(folder)}, console)).pool.connect();
    try { writeFileSync(${JSON.stringify(join(folder, 'filler'))}, Buffer.alloc(120 * 2 ** 20)); } catch {}
    await client.query("select pg_logical_emit_message(true, 'filler', repeat('a', 40000000))");`);
  assert.equal(code, 1);
  assert.match(stderr, /^The embedded database has stopped: .*No space left on device. Exiting/);
});

it('exits, and says why, when the main thread stalls', async () => {
  const { signal, stdout, stderr } = await runSource(`
    import { setTimeout } from 'node:timers/promises';
    import { watchForStall } from ${serverFile('db/stall-watch.js')};
    watchForStall(1_000);
    await setTimeout(1_500);
    console.log('idle is no stall');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);`);
  assert.deepEqual([signal, stdout], ['SIGKILL', 'idle is no stall\n']);
  assert.match(stderr, /^The embedded database has stalled/);
});
