// A wedding with a door, and what a volunteer does there.
import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { qrPayload } from '../../rules/qr-payload.js';
import { fill, launchBrowser, needsBrowser, openForTest, see, tap } from './browser.js';
import { filmCanvas, holdUp } from './camera.js';
import { startQuickServer } from './quick-server.js';
import { addGuests, addMember, createWedding } from './wedding.js';

const GUESTS = [
  { name: 'Asha Binti Said Mushi', phone: '+255712000001', partySize: 1 },
  { name: 'Juma Ng’ang’a', phone: '+255712000002', partySize: 2 },
  { name: 'Wanjirũ José', phone: '+255712000003', partySize: 4 },
];
const COLOURS = {
  'rgb(22, 101, 52)': 'solid green',
  'rgb(220, 252, 231)': 'pale green',
  'rgb(251, 191, 36)': 'amber',
  'rgb(185, 28, 28)': 'red',
};

/** A server and a browser for all the tests of a file. */
export function shareVenue() {
  const venue = {};
  if (needsBrowser.skip) return venue;
  before(async () => Object.assign(venue, { server: await startQuickServer(), browser: await launchBrowser() }));
  after(() => Promise.all([venue.server.stop(), venue.browser.close()]));
  return venue;
}

/** A wedding with parties of 1, 2 and 4 and a scanner for it, and a kitchen party with one guest. */
export async function prepareWedding(server, guests = GUESTS) {
  const owner = await server.signIn();
  const wedding = await createWedding(owner, { guests });
  const { event, day } = wedding;
  const kitchen = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
  const [kitchenGuest] = await addGuests(owner, kitchen, [{ name: 'Rehema Swai', phone: '+255712000009' }]);
  const addScanner = (fields) => addMember(server, owner, { event, role: 'scanner', dayIds: [day.id], ...fields });
  const stored = () => owner.ok.get(`/days/${day.id}/guests`);
  return { ...wedding, owner, kitchen, kitchenGuest, stored, addScanner, scanner: await addScanner() };
}

/** Opens the app as `user` on a device of its own for the test `t` → the page. `options` are `openDevice`'s. */
export const openAs = (t, { browser, server }, user, options) =>
  openForTest(t, browser, server, { token: user.token, ...options });

/** The same, with a camera for `scan`, once the roster and the decoder are in. */
export async function openGate(t, venue, user, options) {
  const page = await openAs(t, venue, user, { ...options, scripts: [filmCanvas, ...(options?.scripts ?? [])] });
  await see(page, /^Ready offline/);
  await see(page, 'Synced just now');
  return page;
}

/** Waits until the service worker has all of the app that this user needs, and the event's days are on the device. */
export const savedForOffline = (page) =>
  page.waitForFunction(() => {
    const isHost = performance.getEntriesByType('resource').some(({ name }) => name.includes('host-app'));
    const isSaved = navigator.serviceWorker.controller?.scriptURL.endsWith(isHost ? 'service-worker.js' : 'worker.js');
    return isSaved && JSON.stringify(localStorage).includes('startsAt');
  });

/** Closes the app without warning and starts it again → the new page. */
export async function restart(page) {
  const next = await page.context().newPage();
  await page.close();
  await next.goto('/app/');
  return next;
}

export const resultCard = (page) => page.getByRole('group', { name: 'Result' });

/** Waits for a result card that says all of `texts`, and checks that it is amber, red or green: solid or pale, if named. */
export async function seeResult(page, colour, ...texts) {
  for (const text of texts) await see(resultCard(page), text);
  const ground = await resultCard(page).evaluate((card) => getComputedStyle(card).backgroundColor);
  assert.match(COLOURS[ground] ?? ground, new RegExp(`${colour}$`));
}

export const scan = (page, guest) => holdUp(page, qrPayload(guest));

export async function typeCode(page, guest) {
  await tap(page, 'Door code', 'tab');
  await fill(page, 'Door code', guest.doorCode);
}

/** Finds the guest with `find`, and checks the whole party in. */
export async function checkIn(page, guest, find = scan) {
  await find(page, guest);
  await seeResult(page, 'green', guest.name, 'On the list');
  await tap(page, 'Check in');
  await see(resultCard(page), /checked in/i);
}

/** Sends the page to the background, or brings it back. Headless Chromium has no other window to put in front. */
export const setHidden = (page, isHidden) =>
  page.evaluate((hidden) => {
    const visibilityState = { value: hidden ? 'hidden' : 'visible', configurable: true };
    Object.defineProperties(document, { hidden: { value: hidden, configurable: true }, visibilityState });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
