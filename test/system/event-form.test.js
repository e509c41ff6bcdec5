import { test } from 'node:test';
import { confirm, needsBrowser, see, seeButton, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { sendAndSettle } from '../support/wedding.js';

const host = sharedServer();

test('a new country offers to tell the guests only if it moves the clock', needsBrowser, async (t) => {
  const { open, owner, event, day } = await host(t, { guests: 2 });
  await sendAndSettle(owner, day, 'invite', 'not_sent');
  const page = await open(`/events/${event.id}`);
  async function moveTo(country) {
    await tap(page, 'Edit event');
    await tap(page, /^Country of the celebration/);
    await page.getByRole('dialog').getByText(country).click();
    await tap(page, 'Save event');
  }
  await moveTo('Kenya');
  await seeButton(page, 'Switch event');

  await moveTo('Rwanda');
  await see(page.getByRole('dialog'), 'Tell your guests?');
  await see(page.getByRole('dialog'), '15:00');
  await confirm(page, 'Not now');
  await seeButton(page, 'Switch event');
});
