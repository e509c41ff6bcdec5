// A host at the messaging screens.
import { dayScreen, tap } from './browser.js';
import { openApp } from './open-app.js';

/** Opens `screen` of a day for `host` → the page. `device` is for `openApp`. */
export const openDayScreen = (t, { server, host, day, screen, ...device }) =>
  openApp(t, server, { token: host.token, path: dayScreen(day, screen), ...device });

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

/** How many messages each batch of the day holds, oldest first. */
export async function batchSizes(host, day) {
  const batches = await host.ok.get(`/days/${day.id}/batches`);
  return batches.map(({ counts }) => Object.values(counts).reduce((sum, count) => sum + count)).reverse();
}
