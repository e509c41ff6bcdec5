// Scanner home with a working network.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLocal } from '../../rules/local-time.js';
import { assertAccessible, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { filmCard, holdUp } from '../support/camera.js';
import {
  checkIn,
  openAs,
  openGate,
  prepareWedding,
  resultCard,
  scan,
  seeResult,
  shareVenue,
  typeCode,
} from '../support/gate.js';
import { eventually } from '../support/waiting.js';
import { addGuests, createWedding } from '../support/wedding.js';

const venue = shareVenue();

test('acceptance 7: Valid scan', needsBrowser, async (t) => {
  const { guests, scanner, stored } = await prepareWedding(venue.server);
  const camera = await filmCard(venue.browser, guests[1], { width: 390 });
  const page = await openApp(t, venue.server, { token: scanner.token, camera });

  await seeResult(page, 'solid green', 'Juma Ng’ang’a', 'Party of 2');
  await see(page, '0 of 3 guests in');
  await assertAccessible(page);
  await tap(page, 'Check in');
  await seeResult(page, 'pale green', /^Checked in$/);
  await assertAccessible(page);
  await see(page, '1 of 3 guests in');
  await see(page, '2 of 7 people');
  assert.equal((await stored())[1].checkedInBy, scanner.user.id);
});

test('acceptance 8: Repeat scan', needsBrowser, async (t) => {
  const { event, day, guests, owner, scanner, stored } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner, { timezoneId: 'America/Chicago' });
  await scan(page, guests[0]);
  await page.getByRole('button', { name: 'Check in' }).evaluate((button) => [button.click(), button.click()]);
  await seeResult(page, 'green', /^Checked in$/);
  assert.equal((await owner.ok.get(`/days/${day.id}/door-log`)).length, 1, 'a double tap is one check-in');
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
    'Do not let them in yet. Ask the host.',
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

test('acceptance 9: Wrong-day scan; then junk and a server error leave a good code green', needsBrowser, async (t) => {
  const { guests, owner, scanner, kitchenGuest } = await prepareWedding(venue.server);
  const other = await createWedding(owner, { guests: 1 });
  const page = await openGate(t, venue, scanner);
  await scan(page, kitchenGuest);
  await seeResult(page, 'red', 'Invited to Kitchen party');
  assert.equal(
    await resultCard(page)
      .getByRole('button', { name: /Switch|Admit/ })
      .count(),
    0,
  );
  await assertAccessible(page);

  await holdUp(page, 'hello');
  await seeResult(page, 'red', 'Invalid code', 'not an invitation card');
  await scan(page, other.guests[0]);
  await seeResult(page, 'red', 'Invalid code', 'another event');
  await page.route('**/days/*/scan-roster*', (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }));
  await see(page, /^Last synced \d\d:\d\d$/);
  await scan(page, guests[0]);
  await seeResult(page, 'green', guests[0].name);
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

test('a party comes in parts through two gates, and its card waits for the tap', needsBrowser, async (t) => {
  const { guests, scanner, addScanner, stored } = await prepareWedding(venue.server);
  const [north, south] = await Promise.all([openAs(t, venue, scanner), openGate(t, venue, await addScanner())]);
  await typeCode(north, guests[2]);
  await tap(north, 'One fewer');
  await tap(north, 'One fewer');
  await tap(north, 'Check in 2 of 4');

  await see(south, '2 of 7 people');
  await scan(south, guests[2]);
  await seeResult(south, 'amber', 'Party of 4: 2 in, 2 still outside', 'Let in only those still outside.');
  const button = south.getByRole('button', { name: 'Admit 2 more' });
  const place = await button.boundingBox();
  await scan(south, guests[0]);
  await see(south, 'Another code is waiting');
  assert.deepEqual(await button.boundingBox(), place);
  await button.click();
  await see(north, '4 of 7 people');
  assert.deepEqual(
    (await stored()).map(({ checkedInCount }) => checkedInCount),
    [0, 0, 4],
  );
  await seeResult(south, 'green', guests[0].name);
});

test('the door follows a new guest, a replaced card, a correction and an undo', needsBrowser, async (t) => {
  const { day, guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await owner.ok.patch(`/guests/${guests[0].id}`, { name: 'Aisha Mushi', partySize: 3 });
  await owner.ok.post(`/guests/${guests[1].id}/card`);
  const latecomer = (await addGuests(owner, day, [{ name: 'Late Lema', phone: '+255712000004' }])).at(-1);

  await checkIn(page, latecomer);
  await scan(page, guests[1]);
  await seeResult(page, 'red', 'This card was replaced', 'Ask the host');
  await eventually(async () => {
    const [newest] = await owner.ok.get(`/days/${day.id}/door-log`);
    assert.equal(newest.reason, 'card_replaced');
  });
  await scan(page, guests[0]);
  await seeResult(page, 'green', 'Aisha Mushi', 'Party of 3');

  await tap(page, 'Check in');
  await seeResult(page, 'pale green', /^Checked in$/);
  await owner.ok.delete(`/guests/${guests[0].id}/checkin`);
  await seeResult(page, 'solid green', 'On the list', 'A host took their check-in back.');
});

test('a scanner switches between days and events, and accepts an invitation', needsBrowser, async (t) => {
  const { day, kitchen, kitchenGuest, owner, addScanner } = await prepareWedding(venue.server);
  const scanner = await addScanner({ dayIds: [day.id, kitchen.id] });
  await owner.ok.patch(`/days/${day.id}`, { startsAt: new Date(Date.now() + 3_600_000).toISOString() });
  const other = await createWedding(owner, { guests: 5, event: { title: 'Pendo & Elias' } });
  const invitation = { phone: scanner.user.phone, role: 'scanner', dayIds: [other.day.id] };
  await owner.ok.post(`/events/${other.event.id}/members`, invitation);
  const page = await openGate(t, venue, scanner);
  await see(page, 'Ready offline, 3 guests');

  await scan(page, kitchenGuest);
  await tap(page, 'Switch to Kitchen party');
  await checkIn(page, kitchenGuest);
  await page.goto('/app/');
  await see(page, '1 of 1 guest in');

  // The tab is opened again on the kitchen party's address, the next morning.
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/gates/'));
    const openedAt = new Date(Date.now() - 11 * 3_600_000).toISOString();
    localStorage[key] = localStorage[key].replace(/"openedAt":"[^"]+"/, `"openedAt":"${openedAt}"`);
  });
  await page.reload();
  await seeTitle(page, 'Wedding');
  await tap(page, 'Menu');
  await tap(page, 'Kitchen party', 'radio');
  await see(page, '1 of 1 guest in');

  await tap(page, 'Menu');
  await tap(page, 'Accept');
  await seeNo(page, 'You are invited');
  await page.getByRole('button', { name: 'Pendo & Elias' }).click();
  await see(page, 'Ready offline, 5 guests');
});
