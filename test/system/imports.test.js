import assert from 'node:assert/strict';
import { test } from 'node:test';
import { madeUpGuests } from '../../server/demo/guests.js';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeButton, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';

const host = sharedServer();

test('a pasted list is added, and the lines left out stay in the box with their reasons', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const page = await open(dayScreen(day, 'guests'));
  await tap(page, 'Paste a list');
  const [title, repeat, short] = ['Harusi ya Neema', 'Asha tena, +255712000001', 'Bibi Zuhura 0712 000 00'];
  const lines = [title, '1. Asha Mushi - 0712 000 001 - 2', '', 'Juma;712000002', repeat, short];
  await fill(page, 'Guest list', lines.join('\r\n'));
  await see(page, '+255 712 000 001 · 2 people');
  await tap(page, 'Add 2 guests');

  await see(page, '2 guests added.');
  assert.equal(await page.getByRole('textbox', { name: 'Guest list' }).inputValue(), [title, repeat, short].join('\n'));
  await see(page, 'Line 1: There is no phone number on this line.');
  await see(page, 'Line 2: Already on this list');
  await see(page, 'Line 3: This phone number is too short.');
  await assertAccessible(page);

  await fill(page, 'Guest list', `${short}3`);
  await tap(page, 'Add 1 guest');
  await page.waitForURL('**/guests');
  await see(page, 'Bibi Zuhura');
  const guests = await owner.ok.get(`/days/${day.id}/guests`);
  assert.deepEqual(
    guests.map(({ name, phone, partySize }) => [name, phone, partySize]),
    [
      ['Asha Mushi', '+255712000001', 2],
      ['Juma', '+255712000002', 1],
      ['Bibi Zuhura', '+255712000003', 1],
    ],
  );
});

test('a pasted list is kept through a failed import, and is not left without a question', needsBrowser, async (t) => {
  const { open, day } = await host(t);
  const page = await open(dayScreen(day, 'guests'));
  await tap(page, 'Paste a list');
  await fill(page, 'Guest list', 'Asha, 0712000001');
  await page.route('**/import', (route) => route.abort(), { times: 1 });
  await tap(page, 'Add 1 guest');
  await see(page, 'Karibu could not be reached.');

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Add 1 guest');
  await see(page, '1 guest added');
});

test('in a browser, contacts lead to the other ways to add guests', needsBrowser, async (t) => {
  const { open, day } = await host(t);
  const page = await open(dayScreen(day, 'guests/contacts'));
  await see(page, 'A browser has no contacts');
  await assertAccessible(page);
  await tap(page, 'Paste a list');
  await page.getByRole('textbox', { name: 'Guest list' }).waitFor();
});

test(
  'a long pasted list is previewed whole, follows an edit, and is refused past the limit',
  needsBrowser,
  async (t) => {
    const { open, day } = await host(t);
    const page = await open(dayScreen(day, 'guests/paste'));
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const list = madeUpGuests(5_000).map(({ name, phone }) => `${name}, ${phone}`);
    await page.evaluate((text) => navigator.clipboard.writeText(text), list.join('\n'));
    await page.getByRole('textbox', { name: 'Guest list' }).press('ControlOrMeta+V');
    await seeButton(page, 'Add 5,000 guests', { disabled: false });

    await page.keyboard.press('Backspace');
    await see(page, 'Line 5000: This phone number is too short.');
    await seeButton(page, 'Add 4,999 guests', { disabled: false });
    await page.keyboard.type('\nA');
    await see(page, 'Paste at most 5,000 lines at a time.');
    await seeButton(page, 'Add guests', { disabled: true });
  },
);
