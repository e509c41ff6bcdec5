import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { root } from '../../scripts/run.js';
import { writeServiceWorkers } from '../../scripts/service-worker.js';
import { dayScreen, launchBrowser, needsBrowser, see, tap } from '../support/browser.js';
import { openGate, prepareWedding, restart, savedForOffline, scan, seeResult, setHidden } from '../support/gate.js';
import { scratchFolder } from '../support/machine.js';
import { startServer } from '../support/server.js';

/** A copy of Karibu whose web build can be changed while other tests use the real one. */
function installCopy() {
  const folder = scratchFolder();
  for (const part of ['package.json', 'bin', 'server', 'rules', 'web']) {
    cpSync(join(root, part), join(folder, part), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'), 'junction');
  return folder;
}

async function release(web, name) {
  const page = join(web, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body', `<body data-release="${name}"`));
  // The server would send the last release's compressed copy.
  for (const worker of ['service', 'door']) rmSync(join(web, `${worker}-worker.js.br`), { force: true });
  await writeServiceWorkers(web);
}

async function takeNewWorker(page) {
  await page.evaluate(() => (navigator.serviceWorker.oncontrollerchange = () => (window.hasNewWorker = true)));
  await setHidden(page, false);
  await page.waitForFunction(() => window.hasNewWorker);
}

test('a new release arrives without interrupting a scan, and runs at the next start', needsBrowser, async (t) => {
  const folder = installCopy();
  const [server, browser] = [await startServer({ command: join(folder, 'bin/karibu.js') }), await launchBrowser()];
  try {
    await t.test('at an open gate', async (t) => {
      const { guests, scanner } = await prepareWedding(server);
      const page = await openGate(t, { server, browser }, scanner, { serviceWorkers: 'allow' });
      await savedForOffline(page);
      await scan(page, guests[0]);
      await seeResult(page, 'green', guests[0].name);

      await release(join(folder, 'web'), 'second');
      await takeNewWorker(page);
      await page.context().setOffline(true);
      await tap(page, 'Check in');
      await see(page, 'Checked in, will sync');
      assert.equal(await page.locator('body').getAttribute('data-release'), null);

      const restarted = await restart(page);
      await see(restarted, '1 check-in waiting');
      assert.equal(await restarted.locator('body').getAttribute('data-release'), 'second');
    });

    await t.test("on a host's phone, whole", async (t) => {
      const { owner, event, day } = await prepareWedding(server);
      const options = { path: dayScreen(day, 'door'), serviceWorkers: 'allow' };
      const page = await openGate(t, { server, browser }, owner, options);
      await savedForOffline(page);
      await release(join(folder, 'web'), 'third');
      await takeNewWorker(page);
      await page.context().setOffline(true);

      const restarted = await restart(page);
      await restarted.goto(`/app/events/${event.id}/edit`);
      await see(restarted, 'Event title');
      assert.equal(await restarted.locator('body').getAttribute('data-release'), 'third');
    });
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
});
