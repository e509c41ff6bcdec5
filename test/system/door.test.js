// Scanner home with a working network.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLocal } from '../../rules/local-time.js';
import { assertAccessible, fill, needsBrowser, see, seeNo, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { camerasRunning, film, holdUp } from '../support/camera.js';
import {
  checkIn,
  openAs,
  openGate,
  prepareWedding,
  resultCard,
  scan,
  seeResult,
  setHidden,
  shareVenue,
  typeCode,
} from '../support/gate.js';
import { eventually } from '../support/waiting.js';
import { addGuests, createWedding } from '../support/wedding.js';

const venue = shareVenue();

/** Opens a guest's card on their own phone, and films its screen. */
async function filmCard(guest, { width, darkened }) {
  const context = await venue.browser.newContext({ viewport: { width, height: 480 } });
  const page = await context.newPage();
  if (darkened) {
    await page.emulateMedia({ colorScheme: 'dark', forcedColors: 'active' });
    await (await context.newCDPSession(page)).send('Emulation.setAutoDarkModeOverride', { enabled: true });
  }
  await page.goto(guest.cardUrl);
  await page.getByRole('img', { name: /QR/ }).evaluate((code) => code.scrollIntoView({ block: 'center' }));
  const picture = await page.screenshot();
  await context.close();
  return film(picture);
}

test('acceptance 7: Valid scan', needsBrowser, async (t) => {
  const { guests, scanner, stored } = await prepareWedding(venue.server);
  const camera = await filmCard(guests[1], { width: 390 });
  const page = await openApp(t, venue.server, { token: scanner.token, camera });

  await seeResult(page, 'green', 'Juma Ng’ang’a', 'Party of 2');
  await see(page, '0 of 3 guests in');
  await assertAccessible(page);
  await tap(page, 'Check in');
  await seeResult(page, 'green', /^Checked in$/);
  await see(page, '1 of 3 guests in');
  await see(page, '2 of 7 people');
  assert.equal((await stored())[1].checkedInBy, scanner.user.id);
});

test('acceptance 8: Repeat scan', needsBrowser, async (t) => {
  const { event, guests, scanner, stored } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner, { timezoneId: 'America/Chicago' });
  await checkIn(page, guests[0]);
  await checkIn(page, guests[1]);
  await holdUp(page, null);
  await tap(page, 'Name', 'tab');
  await tap(page, 'Scan', 'tab');

  await scan(page, guests[0]);
  const { checkedInAt } = await eventually(async () => {
    const [first] = await stored();
    assert.ok(first.checkedInAt);
    return first;
  });
  await seeResult(
    page,
    'amber',
    guests[0].name,
    `Already checked in at ${formatLocal(checkedInAt, event.timeZone, 'HH:mm')}`,
  );
  assert.equal(
    await resultCard(page)
      .getByRole('button', { name: /Check in|Admit/ })
      .count(),
    0,
  );
  await assertAccessible(page);
});

test('acceptance 9: Wrong-day scan', needsBrowser, async (t) => {
  const { scanner, kitchenGuest } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await scan(page, kitchenGuest);
  await seeResult(page, 'red', 'Invited to Kitchen party');
  await assertAccessible(page);
});

test('acceptance 10: Scanner restrictions', needsBrowser, async (t) => {
  const { event, day, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner);
  async function assertNothingPrivate() {
    assert.doesNotMatch(await page.locator('body').textContent(), /712 ?000|Contributions|Team|Invitations/);
  }

  const dayScreens = ['guests', 'contributions', 'invitations', 'door-log'].map(
    (screen) => `/days/${day.id}/${screen}`,
  );
  for (const screen of ['', '/team', ...dayScreens]) {
    await page.goto(`/app/events/${event.id}${screen}`);
    await see(page, 'Ready offline, 3 guests');
    await assertNothingPrivate();
  }
  await tap(page, 'Name', 'tab');
  await page.getByRole('searchbox').fill('asha');
  await see(page, 'Asha Binti Said Mushi');
  await tap(page, 'Menu');
  await see(page, 'Delete account');
  await assertNothingPrivate();
  await assertAccessible(page);
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /\+255712/);
});

test('the card page scans under forced dark mode, 320 px wide', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const camera = await filmCard(guests[0], { width: 320, darkened: true });
  await seeResult(await openApp(t, venue.server, { token: scanner.token, camera }), 'green', guests[0].name);
});

test('a code that stays in view, and a double tap, make one card and one check-in', needsBrowser, async (t) => {
  const { day, guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await scan(page, guests[0]);
  await page.getByRole('button', { name: 'Check in' }).evaluate((button) => [button.click(), button.click()]);
  // Three polls outlast the time after which a code that left the view would count as a new scan.
  for (let poll = 0; poll < 3; poll += 1) await page.waitForResponse(/scan-roster/);
  await seeResult(page, 'green', /^Checked in$/);
  assert.equal((await owner.ok.get(`/days/${day.id}/door-log`)).length, 1);
});

test("junk, another event's code and a server error leave the next good code green", needsBrowser, async (t) => {
  const { guests, owner, scanner } = await prepareWedding(venue.server);
  const other = await createWedding(owner, { guests: 1 });
  const page = await openGate(t, venue, scanner);

  await holdUp(page, 'hello');
  await seeResult(page, 'red', 'Invalid code', 'not an invitation card');
  await scan(page, other.guests[0]);
  await seeResult(page, 'red', 'Invalid code', 'another event');
  await page.route('**/days/*/scan-roster*', (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }));
  await see(page, /^Last synced \d\d:\d\d$/);
  await scan(page, guests[0]);
  await seeResult(page, 'green', guests[0].name);
});

test('search and the background release the camera, and leave no old card', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  const seeCameras = (count) => eventually(async () => assert.equal(await camerasRunning(page), count));
  const ways = [
    [() => tap(page, 'Name', 'tab'), () => tap(page, 'Scan', 'tab')],
    [() => setHidden(page, true), () => setHidden(page, false)],
    [() => tap(page, 'Menu'), () => tap(page, 'Back')],
  ];
  for (const [index, [leave, comeBack]] of ways.entries()) {
    await scan(page, guests[index]);
    await seeResult(page, 'green', guests[index].name);
    await leave();
    await seeCameras(0);
    await holdUp(page, null);
    await comeBack();
    await seeCameras(1);
    assert.equal(await resultCard(page).count(), 0);
  }
  await checkIn(page, guests[0]);
});

test('with the camera refused, names and door codes still find every guest', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner, { viewport: { width: 320, height: 568 } });
  await see(page, "allow the camera in this site's settings");
  await assertAccessible(page);
  await tap(page, 'Search by name');

  const queries = [
    ['Asha Binti Said Mushi', 'asha mushi', 'mushi asha', 'mus ash', 'Asha '],
    ["ng'ang'a", 'nganga'],
    ['wanjiru', 'JOSE'],
  ];
  const rows = page.getByRole('button', { name: /Party of/ });
  for (const [index, { name, partySize }] of guests.entries()) {
    for (const query of queries[index]) {
      await page.getByRole('searchbox').fill('0712 000');
      await see(page, 'Nobody by that name');
      await page.getByRole('searchbox').fill(query);
      await rows.first().waitFor();
      assert.match((await rows.allTextContents()).join('|'), new RegExp(`^${name}Party of ${partySize}[^|]*$`));
    }
  }
  await assertAccessible(page);
  await checkIn(page, guests[2], () => rows.click());

  await checkIn(page, guests[0], async () => {
    await tap(page, 'Door code', 'tab');
    await fill(page, 'Door code', '12345678');
    await see(page, 'A door code is 6 digits.');
    await fill(page, 'Door code', ` ${guests[0].doorCode.replace(/^.../, '$& ')}`);
  });
  await see(page, '2 of 3 guests in');
});

test('a party comes in parts, through two gates', needsBrowser, async (t) => {
  const { guests, scanner, addScanner, stored } = await prepareWedding(venue.server);
  const [north, south] = [await openAs(t, venue, scanner), await openAs(t, venue, await addScanner())];
  await typeCode(north, guests[2]);
  await tap(north, 'One fewer');
  await tap(north, 'One fewer');
  await tap(north, 'Check in 2 of 4');

  await see(south, '2 of 7 people');
  await typeCode(south, guests[2]);
  await seeResult(south, 'amber', 'Party of 4: 2 in, 2 still outside');
  await tap(south, 'Admit 2 more');
  await see(north, '4 of 7 people');
  assert.equal((await stored())[2].checkedInCount, 4);
});

test('a corrected guest keeps their code, a new one is found, and a replaced card is red', needsBrowser, async (t) => {
  const { day, guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await owner.ok.patch(`/guests/${guests[0].id}`, { name: 'Aisha Mushi', partySize: 3 });
  await owner.ok.post(`/guests/${guests[1].id}/card`);
  const latecomer = (await addGuests(owner, day, [{ name: 'Late Lema', phone: '+255712000004' }])).at(-1);

  await checkIn(page, latecomer);
  await scan(page, guests[1]);
  await seeResult(page, 'red', /Not on (this day's|the) list/);
  await scan(page, guests[0]);
  await seeResult(page, 'green', 'Aisha Mushi', 'Party of 3');
});

test('a scanner switches between days and events, and accepts an invitation', needsBrowser, async (t) => {
  const { day, kitchen, kitchenGuest, owner, addScanner } = await prepareWedding(venue.server);
  const scanner = await addScanner({ dayIds: [day.id, kitchen.id] });
  const other = await createWedding(owner, { guests: 5, event: { title: 'Pendo & Elias' } });
  const invitation = { phone: scanner.user.phone, role: 'scanner', dayIds: [other.day.id] };
  await owner.ok.post(`/events/${other.event.id}/members`, invitation);
  const page = await openAs(t, venue, scanner);
  await see(page, 'Ready offline, 3 guests');

  await tap(page, 'Menu');
  await tap(page, 'Kitchen party', 'radio');
  await checkIn(page, kitchenGuest, typeCode);
  await page.goto('/app/');
  await see(page, '1 of 1 guest in');

  await tap(page, 'Menu');
  await tap(page, 'Accept');
  await seeNo(page, 'You are invited');
  await page.getByRole('button', { name: 'Pendo & Elias' }).click();
  await see(page, 'Ready offline, 5 guests');
});
