import { after } from 'node:test';
import { launchBrowser, openForTest } from './browser.js';

// A device shares nothing with another, so one browser serves a whole file of tests.
let fileBrowser;
after(async () => (await fileBrowser)?.close());

/**
 * `openForTest`, in the file's browser.
 * `camera` is `launchBrowser`'s, and takes a browser of its own. A test of starting offline passes `serviceWorkers: 'allow'`.
 */
export async function openApp(t, server, { camera, ...options } = {}) {
  const browser = await (camera ? launchBrowser({ camera }) : (fileBrowser ??= launchBrowser()));
  if (camera) t.after(() => browser.close());
  return openForTest(t, browser, server, options);
}
