import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { findProgram } from './machine.js';
import { requirement } from './requirement.js';

const PATIENCE_MS = 30_000;
const PHONE = { width: 390, height: 844 };

// The headless shell is Chromium without its own windows and menus, which take half of a test's time.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const executablePath = BROWSERS.map(findProgram).find(Boolean);

/** The `node:test` options of a test that needs a browser. */
export const needsBrowser = requirement('Chromium', Boolean(executablePath), 'apt-get install chromium-headless-shell');

/** `camera` is the path of a Y4M video that the camera shows. Without one, the camera is refused. */
export function launchBrowser({ camera } = {}) {
  const args = camera
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${camera}`,
      ]
    : ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'];
  return chromium.launch({ executablePath, args });
}

/** The app's address of a day's screen. */
export const dayScreen = (day, screen) => `/events/${day.eventId}/days/${day.id}/${screen}`;

async function signedInStorage(origin, token) {
  const user = await fetch(`${origin}/me`, { headers: { authorization: `Bearer ${token}` } });
  const localStorage = [
    { name: 'karibu.token', value: token },
    { name: 'karibu.user', value: await user.text() },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** In the page: saving the app costs seconds, so a test that never starts offline takes it as done. */
function skipOfflineCopy() {
  const register = async () => ({ active: { state: 'activated' }, update() {} });
  if (navigator.serviceWorker) navigator.serviceWorker.register = register;
}

/** In the page: a test taps faster than anyone reads, so each single tap is dated a second later than it came. */
function spaceTaps() {
  let paused = 0;
  const postdate = (event) => {
    if (event.detail < 2) paused += 1_000;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + paused });
  };
  window.addEventListener('click', postdate, true);
}

/**
 * Opens the app on a new phone-sized device → `{page, problems}`, which collects page errors and requests to other hosts.
 * `token` starts it signed in, `path` is under /app, and `scripts` run in each page before the app does.
 * Only `doubleTap` makes a double tap, unless `realTaps` leaves every tap its true time.
 * Other options are those of Playwright's `newContext`.
 */
export async function openDevice(browser, server, { token, path = '/', scripts = [], realTaps, ...options } = {}) {
  const { origin } = new URL(server.url);
  const storageState = token && (await signedInStorage(origin, token));
  const defaults = { viewport: PHONE, baseURL: origin, reducedMotion: 'reduce', serviceWorkers: 'block' };
  const context = await browser.newContext({ ...defaults, storageState, ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  if (options.serviceWorkers !== 'allow') await context.addInitScript(skipOfflineCopy);
  if (!realTaps) await context.addInitScript(spaceTaps);
  for (const script of scripts) await context.addInitScript(script);

  const problems = [];
  context.on('weberror', (thrown) => problems.push(`The page threw ${thrown.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) problems.push(`The page asked for ${url}`);
  });
  const page = await context.newPage();
  await page.goto(`/app${path}`);
  return { page, problems };
}

/** `openDevice` for the test `t` → the page. The device closes with the test, which fails if there were problems. */
export async function openForTest(t, browser, server, options) {
  const { page, problems } = await openDevice(browser, server, options);
  t.after(async () => {
    await page.context().close();
    assert.deepEqual(problems, []);
  });
  return page;
}

/** Waits until `text` shows in a page or locator. Screens that are covered keep their text, but hidden. */
export const see = (scope, text) => scope.getByText(text).filter({ visible: true }).first().waitFor();

/** Waits until `text` shows nowhere in a page or locator. */
export const seeNo = (scope, text) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor({ state: 'detached' });

/** Waits until the button `name` is there and `disabled`, or not. */
export const seeButton = (scope, name, { disabled } = {}) =>
  scope.getByRole('button', { name, exact: true, disabled }).waitFor();

/** Waits for the screen whose title is `name`. */
export const seeTitle = (page, name) => page.getByRole('heading', { name, level: 1 }).waitFor();

/** Taps the control of this name: all of it if it is a string. */
export const tap = (scope, name, role = 'button') => scope.getByRole(role, { name, exact: true }).click();

/** Taps the middle of `locator`, and the same spot again `gapMs` later, whatever is there by then. */
export async function doubleTap(locator, gapMs) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const input = await locator.page().context().newCDPSession(locator.page());
  const startedAt = Date.now();
  for (const [index, at] of [startedAt, startedAt + gapMs].entries()) {
    await sleep(at - Date.now());
    // Each tap carries its own time, as a screen's does, however late a busy machine delivers it.
    const press = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: index + 1, timestamp: at / 1_000 };
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, ...press });
  }
  await input.detach();
}

/** Answers the question that is up with its button `label`. */
export const confirm = (page, label) => tap(page.getByRole('dialog'), label);

/** Types into the text box of this name. */
export const fill = (scope, name, text) => scope.getByRole('textbox', { name, exact: true }).fill(text);

/** Fails if axe-core finds anything serious on the page as it is now. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  assert.deepEqual(serious, []);
}
