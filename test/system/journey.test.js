import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fill, needsBrowser, see, seeButton, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { film } from '../support/camera.js';
import { sendWith } from '../support/sending.js';
import { scratchFolder } from '../support/machine.js';
import { startServer } from '../support/server.js';

const GUESTS = [
  ['Asha Mushi', '0712 000 001'],
  ['Juma Said', '0712 000 002'],
  ['Wrong Number', '+000 123 456'],
];

async function signInAndCreateEvent(page) {
  await fill(page, 'Phone number', '0754 100 200');
  await tap(page, 'Send code');
  await fill(page, '6-digit code', '123456');
  await fill(page, 'Your name', 'Neema');
  await tap(page, 'Continue');
  await tap(page, 'Create event');
  await fill(page, 'Event title', 'Our wedding');
  await fill(page, 'Couple or host names', 'Neema & Baraka');
  await tap(page, 'Create event');
}

async function setDateAndVenue(page) {
  await tap(page, 'Edit day');
  await fill(page, 'Venue', 'Mlimani Hall');
  await tap(page, /^Date/);
  await tap(page, 'Next month');
  await tap(page, /day 15 /, 'radio');
  await tap(page, /^Time/);
  await tap(page.getByRole('radiogroup', { name: 'Hour' }), '16', 'radio');
  await tap(page, 'Done');
  await tap(page, 'Save day');
}

async function addGuests(page) {
  await tap(page, 'Guests');
  for (const [name, phone] of GUESTS) {
    await tap(page, 'Add guest');
    await fill(page, 'Name', name);
    await fill(page, 'Phone number', phone);
    await tap(page, 'Save guest');
    await seeButton(page, new RegExp(`^${name}`));
  }
  await tap(page, 'Back');
}

async function inviteAndResend(page) {
  await tap(page, 'Send invitations');
  await see(page, /Wedding of Neema & Baraka, \w+ 15 \w+ at 16:00, Mlimani Hall/);
  await sendWith(page, 'Send to 3 guests', 'Send 3 invitations?');
  await see(page, '2 of 3 delivered');
  await seeButton(page, 'Wrong Number The network refused this number. Failed');
  await sendWith(page, 'Resend failed (1)', 'Resend 1 invitation?');
  await see(page, '1 guest not reached.');
  await tap(page, 'Back');
  await seeButton(page, '1 guest may not have their card');
}

async function remindUntilRefused(page) {
  await tap(page, 'Reminders');
  for (let sent = 0; sent < 3; sent += 1) {
    await tap(page, 'Send a reminder');
    await sendWith(page, 'Send to 2 guests', 'Send 2 reminders?');
    await see(page, '2 of 2 delivered');
    await tap(page, 'Back');
  }
  await tap(page, 'Send a reminder');
  await see(page, "2 guests have had all 3 of today's reminders.");
  await seeButton(page, 'Send in the morning');
  await tap(page, 'Back');
  await tap(page, 'Back');
}

/** → a picture of the QR code on the card that the first guest's message links to. */
async function photographCard(page) {
  await tap(page, 'Guests');
  await tap(page, /^Asha Mushi/);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name: '/c/' }).last().click();
  const card = await opening;
  await see(card, 'Asha Mushi');
  const picture = await card.getByRole('img', { name: /QR/ }).screenshot();
  await card.close();
  await tap(page, 'Back');
  await tap(page, 'Back');
  return picture;
}

test('a newcomer goes from sign-in to a checked-in guest through the screens alone', needsBrowser, async (t) => {
  const server = await startServer();
  // Chromium reads the film only when the camera starts, by which time the card exists.
  const camera = join(scratchFolder(), 'card.y4m');
  const page = await openApp(t, server, { camera });
  t.after(() => server.stop());

  await signInAndCreateEvent(page);
  await setDateAndVenue(page);
  await addGuests(page);
  await inviteAndResend(page);
  await remindUntilRefused(page);
  copyFileSync(await film(await photographCard(page)), camera);

  await tap(page, 'Scanner');
  await see(page.getByRole('group', { name: 'Result' }), 'Asha Mushi');
  await tap(page, 'Check in');
  await see(page, '1 of 3 guests in');
  await tap(page, 'Back');
  await seeButton(page, /^Checked in: 1/);
});
