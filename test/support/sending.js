// A host at the messaging screens.
import { after, before } from 'node:test';
import { instantAt, localDate } from '../../rules/local-time.js';
import { dayScreen, tap } from './browser.js';
import { startInProcess } from './in-process.js';
import { freePort } from './machine.js';
import { openApp } from './open-app.js';
import { atAWedding } from './sends.js';

const VENUE_ZONE = 'Africa/Dar_es_Salaam';
const MONTH_MS = 30 * 86_400_000;

/** In the page: a send is tried again after 1 and 2 s, and followed every 2 s. A test need not sit through that. */
function hurry() {
  for (const name of ['setTimeout', 'setInterval']) {
    const start = window[name];
    window[name] = (run, ms, ...rest) => start(run, ms === 1_000 || ms === 2_000 ? ms / 8 : ms, ...rest);
  }
}

/** For `page.route`: the server does as it was asked, and the app never hears of it. */
export async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

/** Opens `screen` of a day for `host` → the page. `device` is for `openApp`. */
export const openDayScreen = (t, { server, host, day, screen, ...device }) =>
  openApp(t, server, { token: host.token, path: dayScreen(day, screen), scripts: [hurry], ...device });

/** Waits for the confirmation that asks `question` → its sheet. */
export async function confirmation(page, question) {
  const sheet = page.getByRole('dialog', { name: question, exact: true });
  await sheet.getByRole('button', { name: 'Send now', disabled: false }).waitFor();
  // The sheet rises further once it knows the text, and a tap on its way up would miss.
  const lastButton = await sheet.getByRole('button').last().elementHandle();
  await page.waitForFunction((button) => button.getBoundingClientRect().bottom < window.innerHeight, lastButton);
  return sheet;
}

/** Taps the button `name`, and says yes to `question`. */
export async function sendWith(page, name, question) {
  await tap(page, name);
  await tap(await confirmation(page, question), 'Send now');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens the Send form's line `label`, and takes `option`. */
export async function choose(page, label, option) {
  await tap(page, new RegExp(`^${label}: `));
  await tap(page.getByRole('dialog'), option, 'radio');
}

/** On Not reached, opens a guest's row, and taps one of the actions behind it. */
export async function actOn(page, { name }, action) {
  await page
    .getByRole('button', { name: new RegExp(`^${name} `) })
    .first()
    .click();
  await tap(page.getByRole('dialog'), action);
}

/** How many guests each send of the day went to, oldest first. */
export const sendSizes = async (host, day) =>
  (await host.ok.get(`/days/${day.id}/sends`)).map(({ total }) => total).reverse();

/**
 * Gives the enclosing suite a Karibu over the scripted gateway → `start(t, options)`, which is `atAWedding` at 09:00
 * today, a month before the day, with `karibu` and `open(screen, device)` → the page.
 */
export function scriptedScreens() {
  let karibu, url;
  before(async () => {
    const port = await freePort();
    url = `http://localhost:${port}`;
    karibu = await startInProcess({ DATA_DIR: ':memory:', PORT: String(port), SMS_PRICE: '22 TZS' });
    await karibu.app.listen({ host: '127.0.0.1', port });
  });
  after(() => karibu.stop());

  return async function start(t, options) {
    const now = instantAt(localDate(Date.now(), VENUE_ZONE), '09:00', VENUE_ZONE);
    const startsAt = new Date(Date.parse(now) + MONTH_MS).toISOString();
    const wedding = await atAWedding(karibu, { now, day: { startsAt }, ...options });
    const open = (screen, device) => openDayScreen(t, { ...wedding, server: { url }, screen, ...device });
    return { ...wedding, karibu, now, open };
  };
}
