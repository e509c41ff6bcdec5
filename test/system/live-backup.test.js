import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { it } from 'node:test';
import { newPhone } from '../support/client.js';
import { newPostgresDatabase } from '../support/in-process.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres } from '../support/postgres.js';
import { runKaribu, startServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const newFile = () => join(scratchFolder(), 'wedding.karibu');

it('backs up an embedded database while its server takes check-ins', needsPostgres, async (t) => {
  const [env, file] = [{ DATA_DIR: scratchFolder() }, newFile()];
  const server = await startServer({ env });
  t.after(() => server.stop());
  const owner = await server.signIn();
  const { day, guests } = await createWedding(owner, { guests: 1_200 });

  let backup;
  const backedUp = runKaribu(['backup', file], env).then((result) => (backup = result));
  for (const { id } of guests) if (!backup) await owner.ok.post(`/guests/${id}/checkin`);
  await backedUp;
  assert.deepEqual(backup, { code: 0, output: `Backed up 1 event and 1200 guests to ${file}.\n` });

  const access = join(env.DATA_DIR, 'backup-access');
  assert.equal((statSync(file).mode | statSync(access).mode) & 0o077, 0);
  assert.equal((await fetch(`http://127.0.0.1:${JSON.parse(readFileSync(access)).port}/`)).status, 401);
  assert.match((await runKaribu(['backup', join(file, 'no-folder')], env)).output, /cannot be written/);
  assert.equal((await owner.get('/health')).status, 200);

  const target = await newPostgresDatabase();
  assert.equal((await runKaribu(['restore', file], target)).code, 0);
  const restored = await startServer({ env: target });
  t.after(() => restored.stop());
  const read = (list) => restored.clientFor(owner).ok.get(`/days/${day.id}/${list}`);
  const inside = (await read('guests')).filter((guest) => guest.checkedInAt);
  assert.ok(inside.length > 0);
  assert.equal((await read('door-log')).length, inside.length, 'the backup is of one instant');
});

it('says that the server stopped, when it dies during a backup, and leaves no file', async (t) => {
  const [env, file] = [{ DATA_DIR: scratchFolder() }, newFile()];
  const server = await startServer({ env });
  t.after(() => server.stop());
  const owner = await server.signIn();
  // Notes that do not compress make the backup long enough to be cut short.
  const guest = () => ({ name: 'Asha', phone: newPhone(), notes: randomBytes(700).toString('base64') });
  for (let n = 0; n < 4; n += 1) await createWedding(owner, { guests: Array.from({ length: 1_500 }, guest) });

  const backup = runKaribu(['backup', file], env);
  await eventually(() => statSync(`${file}.part`), { everyMs: 1 });
  await server.stop('SIGKILL');
  const { code, output } = await backup;
  assert.match(output, /^The running karibu stopped before the backup was whole\..*\n$/);
  assert.deepEqual([code, readdirSync(dirname(file))], [1, []]);
});
