// Scanner home when the network, the phone or the sign-in lets it down.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { holdUp } from '../support/camera.js';
import {
  checkIn,
  openAs,
  openGate,
  prepareWedding,
  restart,
  savedForOffline,
  scan,
  seeResult,
  shareVenue,
  typeCode,
} from '../support/gate.js';
import { eventually } from '../support/waiting.js';

const venue = shareVenue();
const ROSTER = '**/days/*/scan-roster*';
const CHECK_IN = '**/guests/*/checkin';

const FIVE_GUESTS = ['Asha', 'Juma', 'Rose', 'Eli', 'Anna'].map((name, index) => ({
  name,
  phone: `071200000${index}`,
  partySize: 2,
}));

const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

const seeArrived = (stored, counts) =>
  eventually(async () =>
    assert.deepEqual(
      (await stored()).map(({ checkedInCount }) => checkedInCount),
      counts,
    ),
  );

/** A gate with no camera, whose pictures would only cost time where door codes will do. */
async function openReady(t, user, options) {
  const page = await openAs(t, venue, user, options);
  await see(page, /^Ready offline/);
  await see(page, 'Synced just now');
  return page;
}

/** A gate that has been online once, and now has no network. */
async function openOfflineGate(t, user, options) {
  const page = await openGate(t, venue, user, { serviceWorkers: 'allow', ...options });
  await savedForOffline(page);
  // Only the service worker may serve the app from here on.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await setOffline(page, true);
  return page;
}

async function signIn(page, { user }) {
  await fill(page, 'Phone number', user.phone);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code/i }).fill('123456');
}

test('acceptance 11: Offline check-in', needsBrowser, async (t) => {
  const { event, guests, owner, scanner, stored } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await setOffline(page, true);
  await checkIn(page, guests[0]);
  await checkIn(page, guests[1]);
  await seeResult(page, 'green', 'Checked in, will sync');
  await see(page, '2 check-ins waiting');
  await seeArrived(stored, [0, 0, 0]);

  await setOffline(page, false);
  await seeNo(page, 'waiting');
  await seeArrived(stored, [1, 2, 0]);
  const dashboard = await openAs(t, venue, owner, { path: `/events/${event.id}` });
  await dashboard.getByLabel(/^Checked in: 2\b/).waitFor();
});

test('with no roster saved it says so, is never red, and turns green once it has one', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  await page.route(ROSTER, (route) => route.abort());
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => /rosters/.test(key) && localStorage.removeItem(key)),
  );
  await page.reload();
  await see(page, 'No guest list saved on this phone');

  await holdUp(page, 'hello');
  await see(page, 'Cannot check this card yet');
  await typeCode(page, guests[0]);
  await see(page, 'Cannot check this card yet');
  await assertAccessible(page);
  await page.unroute(ROSTER);
  await seeResult(page, 'green', guests[0].name);
});

test(
  'offline check-ins that the server does not take are named, in one row, until each is dismissed',
  needsBrowser,
  async (t) => {
    const { day, guests, owner, scanner, stored } = await prepareWedding(venue.server, FIVE_GUESTS);
    const [kept, deleted, replaced, renumbered, elsewhere] = guests;
    const page = await openReady(t, scanner);
    await setOffline(page, true);
    await owner.ok.post(`/guests/${replaced.id}/card`);
    await checkIn(page, replaced, typeCode);
    // The device's clock stands still, so the rest fall within one second.
    await page.clock.setFixedTime(Date.now());
    for (const guest of [kept, deleted, renumbered, elsewhere]) await checkIn(page, guest, typeCode);
    await owner.ok.delete(`/guests/${deleted.id}`);
    await owner.ok.patch(`/guests/${renumbered.id}`, { phone: '0712999999' });
    await owner.ok.post(`/guests/${elsewhere.id}/checkin`);

    await setOffline(page, false);
    await seeArrived(stored, [2, 0, 2, 2]);
    await seeNo(page, 'waiting');
    assert.equal((await owner.ok.get(`/days/${day.id}/door-log`)).at(-2).reason, 'card_replaced');
    await page.reload();
    await tap(page, /3 check-ins to look at/);
    await see(page.getByRole('dialog'), /^They are no longer on the list. Your check-in at .* was not recorded.$/);
    await see(page.getByRole('dialog'), 'This card has been replaced by a new one. 2 are counted apart');
    await assertAccessible(page);
    await tap(page, `Dismiss the notice about ${deleted.name}`);
    await page.reload();
    await see(page, '3 of 4 guests in');
    await see(page, `${replaced.name}, ${elsewhere.name}`);
    await seeNo(page, deleted.name);
  },
);

test(
  'it starts cold with no network and scans, and its check-ins outlive two kills and arrive once',
  needsBrowser,
  async (t) => {
    const { day, guests, kitchenGuest, owner, scanner, stored } = await prepareWedding(venue.server);
    let page = await openOfflineGate(t, scanner);
    await checkIn(page, guests[0], typeCode);

    page = await restart(page);
    await see(page, 'Ready offline, 3 guests');
    await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
    await checkIn(page, guests[1]);
    const doorClosedAt = Date.now();
    await scan(page, kitchenGuest);
    await seeResult(page, 'red', 'Invited to Kitchen party');
    await tap(page, 'Close result');
    await scan(page, { ...guests[1], qrToken: 'x'.repeat(22) });
    await seeResult(page, 'red', /^Not on the list saved at \d\d:\d\d\. Ask the host\.$/);

    page = await restart(page);
    await see(page, '2 check-ins waiting');
    await scan(page, guests[0]);
    await seeResult(page, 'amber', 'Already checked in');

    await setOffline(page, false);
    await seeArrived(stored, [1, 2, 0]);
    await eventually(async () => {
      const log = await owner.ok.get(`/days/${day.id}/door-log`);
      assert.deepEqual(
        log.map(({ action, at }) => [action, Date.parse(at) <= doorClosedAt]),
        [
          ['duplicate', false],
          ['checked_in', true],
          ['checked_in', true],
        ],
      );
    });
  },
);

test('a check-in that the server saved as the app was killed is replayed with no notice', needsBrowser, async (t) => {
  const { day, guests, owner, scanner, stored } = await prepareWedding(venue.server);
  const first = await openReady(t, scanner);
  await first.route(CHECK_IN, (route) => void route.fetch().catch(() => {}));
  await checkIn(first, guests[0], typeCode);
  await seeArrived(stored, [1, 0, 0]);
  await first.waitForResponse(/scan-roster/);
  await see(first, '1 of 7 people');

  const replayed = first.context().waitForEvent('response', (response) => response.url().endsWith('/checkin'));
  const page = await restart(first);
  assert.equal((await replayed).ok(), true);
  await see(page, '1 of 3 guests in');
  await seeNo(page, 'waiting');
  assert.equal(await page.getByText('another device').count(), 0);
  assert.equal((await owner.ok.get(`/days/${day.id}/door-log`)).length, 1);
});

test('when every request hangs, guests are checked in with no spinner and no sign-out', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openReady(t, scanner);
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => {},
  );
  await page.reload();
  await checkIn(page, guests[0], typeCode);
  await checkIn(page, guests[1], typeCode);
  await seeResult(page, 'green', 'Checked in, will sync');
  await see(page, '2 check-ins waiting');
  await see(page, /^Last synced/);
  assert.equal(await page.getByRole('progressbar').count(), 0);
});

test('the queue drains away from the door, while the browser claims to be offline', needsBrowser, async (t) => {
  const { event, day, guests, owner, stored } = await prepareWedding(venue.server);
  const page = await openReady(t, owner, { path: `/events/${event.id}/days/${day.id}/door` });
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(CHECK_IN, (route) => route.abort());
  await checkIn(page, guests[0], typeCode);
  await page.goto(`/app/events/${event.id}/days/${day.id}/send?kind=invite`);
  await page.unroute(CHECK_IN);

  await seeArrived(stored, [1, 0, 0]);
  await page.getByRole('button', { name: /^Send/, disabled: false }).waitFor();
});

test('a check-in that storage refuses is shown as such, and still syncs', needsBrowser, async (t) => {
  const { guests, scanner, stored } = await prepareWedding(venue.server);
  const page = await openReady(t, scanner);
  await setOffline(page, true);
  await page.evaluate(function fillStorage() {
    for (let [size, index] = [1 << 20, 0]; size >= 1; index += 1) {
      try {
        localStorage.setItem(`filler${index}`, 'x'.repeat(size));
      } catch {
        size >>= 1;
      }
    }
  });
  await typeCode(page, guests[0]);
  await tap(page, 'Check in');
  await seeResult(page, 'amber', 'Not saved on this phone');
  await see(page, '1 check-in not saved');

  await setOffline(page, false);
  await seeResult(page, 'green', /^Checked in$/);
  await seeArrived(stored, [1, 0, 0]);
});

test('after the token expires, the queue waits for its own user and no other', needsBrowser, async (t) => {
  const { guests, scanner, addScanner, stored } = await prepareWedding(venue.server);
  const page = await openReady(t, scanner);
  await setOffline(page, true);
  await checkIn(page, guests[0], typeCode);
  await scanner.ok.delete('/auth/token');
  await setOffline(page, false);

  await signIn(page, await addScanner());
  await see(page, '0 of 3 guests in');
  await page.waitForResponse(/scan-roster/);
  assert.equal(await page.getByText('waiting').count(), 0);
  await seeArrived(stored, [0, 0, 0]);
  await tap(page, 'Menu');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');

  await signIn(page, scanner);
  await see(page, '1 of 3 guests in');
  await seeArrived(stored, [1, 0, 0]);
  assert.equal((await stored())[0].checkedInBy, scanner.user.id);
});

test('signing out warns of waiting check-ins, keeps them, and takes the roster away', needsBrowser, async (t) => {
  const { guests, scanner, stored } = await prepareWedding(venue.server);
  const page = await openReady(t, scanner);
  await setOffline(page, true);
  await checkIn(page, guests[0], typeCode);
  await tap(page, 'Menu');
  await tap(page, 'Sign out');
  await see(page, '1 check-in not synced yet');
  await assertAccessible(page);
  await tap(page, 'Sign out anyway');
  await eventually(async () => assert.doesNotMatch(await storedText(page), /Wanjir/));

  await setOffline(page, false);
  await signIn(page, scanner);
  await seeArrived(stored, [1, 0, 0]);
});

test(
  "a removed scanner's rosters are wiped, and their check-ins arrive once they are back",
  needsBrowser,
  async (t) => {
    const { event, day, kitchen, guests, owner, addScanner, stored } = await prepareWedding(venue.server);
    const scanner = await addScanner({ dayIds: [day.id, kitchen.id] });
    const page = await openReady(t, scanner);
    await eventually(async () => assert.match(await storedText(page), /Rehema/));
    await setOffline(page, true);
    await checkIn(page, guests[0], typeCode);
    await owner.ok.delete(`/events/${event.id}/members/${scanner.member.id}`);

    await setOffline(page, false);
    await see(page, 'is kept on this phone');
    await eventually(async () => assert.doesNotMatch(await storedText(page), /Wanjir|Rehema|Baraka/));
    await page.goto('/app/');
    await see(page, 'No events yet');
    await see(page, guests[0].name);

    await addScanner({ phone: scanner.user.phone });
    await page.reload();
    await seeArrived(stored, [1, 0, 0]);
    await seeNo(page, 'is kept on this phone');
  },
);

test(
  'two gates that both admit one party, and share another, agree on 3 guests and 9 people',
  needsBrowser,
  async (t) => {
    const { day, guests, owner, scanner, addScanner } = await prepareWedding(venue.server);
    const [north, south] = await Promise.all([openReady(t, scanner), openReady(t, await addScanner())]);
    await Promise.all([setOffline(north, true), setOffline(south, true)]);
    async function admitTwoOfFour(page) {
      await typeCode(page, guests[2]);
      for (let step = 0; step < 2; step += 1) await tap(page, 'One fewer');
      await tap(page, 'Check in 2 of 4');
      await seeResult(page, 'green', 'will sync');
    }
    await checkIn(north, guests[0], typeCode);
    await Promise.all(
      [north, south].map((page) => checkIn(page, guests[1], typeCode).then(() => admitTwoOfFour(page))),
    );
    await setOffline(north, false);
    await seeNo(north, 'waiting');
    await setOffline(south, false);

    // The party that was shared rightly raises no notice, so the only one stands unfolded.
    await see(south, /^Already checked in at \d\d:\d\d on another device.* 2 are counted apart/);
    for (const page of [north, south]) await Promise.all([see(page, '3 of 3 guests in'), see(page, '9 of 7 people')]);
    const { checkedIn, peopleIn, extraPeople } = await owner.ok.get(`/days/${day.id}/summary`);
    const [more, duplicate] = await owner.ok.get(`/days/${day.id}/door-log`);
    assert.deepEqual([checkedIn, peopleIn, extraPeople, more.action, duplicate.action], [3, 7, 2, 'more', 'duplicate']);
  },
);

test('people that this gate has yet to send are added to those of another gate', needsBrowser, async (t) => {
  const { guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openReady(t, scanner);
  await page.route(CHECK_IN, (route) => route.abort());
  await typeCode(page, guests[2]);
  for (let step = 0; step < 2; step += 1) await tap(page, 'One fewer');
  await tap(page, 'Check in 2 of 4');
  await owner.ok.post(`/guests/${guests[2].id}/checkin`, { count: 2 });
  await see(page, '4 of 7 people');
  await seeResult(page, 'green', 'will sync');
  await typeCode(page, guests[2]);
  await seeResult(page, 'amber', `Let in by ${owner.user.displayName}`, 'Do not let them in yet');
});

test('a change of role or of day leads to the door that is theirs', needsBrowser, async (t) => {
  const { event, day, kitchen, owner, addScanner } = await prepareWedding(venue.server);
  const editor = await addScanner({ role: 'editor', dayIds: undefined });
  const giveDay = ({ id }) =>
    owner.ok.patch(`/events/${event.id}/members/${editor.member.id}`, { role: 'scanner', dayIds: [id] });
  const page = await openReady(t, editor, { path: dayScreen(kitchen, 'door') });
  await setOffline(page, true);
  await tap(page, 'Name', 'tab');
  await page.getByRole('searchbox').fill('The band');
  await tap(page, 'Admit without a card');
  await tap(page.getByRole('dialog'), 'Admit 1 person');
  await giveDay(kitchen);
  await setOffline(page, false);
  await see(page, 'A host must add The band: 1 person');
  await seeNo(page, 'waiting');

  await giveDay(day);
  await see(page, 'Ready offline, 3 guests');
  await seeTitle(page, 'Wedding');
  await giveDay(kitchen);
  await see(page, 'You are now at the door of Kitchen party.');
  await see(page, 'Ready offline, 1 guest');
});

test('an editor on the dashboard who is made a scanner gets that door', needsBrowser, async (t) => {
  const { event, kitchen, owner, addScanner } = await prepareWedding(venue.server);
  const editor = await addScanner({ role: 'editor', dayIds: undefined });
  const page = await openAs(t, venue, editor, { path: `/events/${event.id}` });
  await see(page, 'Kitchen party');
  await owner.ok.patch(`/events/${event.id}/members/${editor.member.id}`, { role: 'scanner', dayIds: [kitchen.id] });
  await see(page, 'Ready offline, 1 guest');
});
