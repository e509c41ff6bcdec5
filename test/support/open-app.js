import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchBrowser, openDevice } from './browser.js';

// A device shares nothing with another, so one browser serves a whole file of tests.
let fileBrowser;
after(async () => (await fileBrowser)?.close());

/**
 * `openDevice` for the test `t` → the page. The test fails if there were problems.
 * `camera` is `launchBrowser`'s, and takes a browser of its own. A test of starting offline passes `serviceWorkers: 'allow'`.
 */
export async function openApp(t, server, { camera, ...options } = {}) {
  const browser = await (camera ? launchBrowser({ camera }) : (fileBrowser ??= launchBrowser()));
  const { page, problems } = await openDevice(browser, server, options);
  t.after(async () => {
    await (camera ? browser : page.context()).close();
    assert.deepEqual(problems, []);
  });
  return page;
}
