import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { root } from '../../scripts/run.js';
import { version } from '../../server/version.js';
import { scratchFolder } from '../support/machine.js';
import { runKaribu, startServer } from '../support/server.js';
import { createWedding } from '../support/wedding.js';

const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd })).stdout;

it('installs from its tarball with no Expo, and serves the API, a card and the web app', async (t) => {
  const folder = mkdtempSync(join(scratchFolder(), 'harusi [2027] '));
  const [{ filename }] = Object.values(JSON.parse(await npm(root, 'pack', '--json', '--pack-destination', folder)));
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', `./${filename}`);
  const installed = readdirSync(join(folder, 'node_modules'));
  assert.deepEqual(
    installed.filter((name) => /^@?(expo|react|metro)/.test(name)),
    [],
  );

  const command = join(folder, 'node_modules/.bin/karibu');
  assert.deepEqual(await runKaribu(['--version'], {}, { command }), { code: 0, output: `${version}\n` });
  assert.match((await runKaribu(['--help'], {}, { command })).output, /karibu restore FILE/);

  const server = await startServer({ command });
  t.after(() => server.stop());
  const { event, guests } = await createWedding(await server.signIn(), { guests: 1 });
  const { stranger } = server;
  assert.match(await stranger.ok.get(new URL(guests[0].cardUrl).pathname), /Asha Mushi/);
  assert.equal((await stranger.get('/')).headers.location, '/app/');

  const page = await stranger.get(`/app/events/${event.id}`);
  const script = await stranger.get(/<script src="([^"]+)"/.exec(page.body)[1]);
  assert.deepEqual([page.status, page.headers['cache-control']], [200, 'no-cache']);
  assert.deepEqual([script.status, script.headers['cache-control']], [200, 'max-age=31536000, immutable']);
  assert.equal((await stranger.get('/app/missing.js')).status, 404);
});
