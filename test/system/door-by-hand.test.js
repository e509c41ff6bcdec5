// Finding guests without the camera, and letting in people who have no card.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeNo, tap } from '../support/browser.js';
import { holdUp } from '../support/camera.js';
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
import { addGuests } from '../support/wedding.js';

const venue = shareVenue();
const SMALL_PHONE = { width: 320, height: 568 };

test('with the camera refused, names still find every guest', needsBrowser, async (t) => {
  const { day, guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner, { viewport: SMALL_PHONE });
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
  assert.equal(await page.getByRole('searchbox').inputValue(), '');

  await page.getByRole('searchbox').fill('Mr Juma');
  await see(page, 'No exact match. The nearest names:');
  await see(rows, guests[1].name);
  assert.equal(await page.getByText('Admit without a card').count(), 0);

  const namesakes = ['John Mushi', 'john  mushi'].map((name, at) => ({ name, phone: `+25571200001${at}` }));
  const johns = (await addGuests(owner, day, namesakes)).filter(({ name }) => /^john/i.test(name));
  await page.getByRole('searchbox').fill('mushi');
  await see(page, '2 guests have this name');
  await see(page, 'To tell them apart, ask for the door code');
  for (const { doorCode } of johns) await see(page, `Door code ends in ${doorCode.slice(-3)}`);
  assert.equal(await page.getByText('Door code ends in').count(), 2);
});

test('the keypad stays up from guest to guest, and takes a hardware keyboard too', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner, { viewport: SMALL_PHONE });
  const keypad = page.getByRole('group', { name: 'Keypad' });
  async function press(digits) {
    for (const digit of digits) await tap(keypad, digit);
  }
  await see(page, /^Ready offline/);
  await tap(page, 'Door code', 'tab');
  const place = await keypad.boundingBox();

  await press('99');
  await tap(keypad, 'Clear');
  await press('9');
  await tap(keypad, 'Delete last digit');
  await press(guests[2].doorCode);
  await seeResult(page, 'solid green', guests[2].name);
  const card = await resultCard(page).boundingBox();
  assert.deepEqual(await keypad.boundingBox(), place);
  assert.ok(card.y + card.height <= place.y, 'the card covers no key');
  await assertAccessible(page);
  await press('7');
  await see(page, 'Next code: 7•••••');
  await tap(page, 'Check in');
  await see(resultCard(page), /^Checked in/);

  await checkIn(page, guests[1], () => page.keyboard.type(guests[1].doorCode));
  await checkIn(page, guests[0], async () => {
    await fill(page, 'Door code', '12345678');
    await see(page, 'A door code is 6 digits.');
    await fill(page, 'Door code', ` ${guests[0].doorCode.replace(/^.../, '$& ')}`);
  });

  const wrong = ['000000', '111111'].find((code) => guests.every(({ doorCode }) => doorCode !== code));
  await page.keyboard.type(wrong);
  await seeResult(page, 'red', `No guest has code ${wrong}`);
  await tap(page, 'Search by name');
  await page.getByRole('searchbox').waitFor();
  await see(page, '3 of 3 guests in');
});

test("on a small phone, a notice leaves room for the code's box and the guest's name", needsBrowser, async (t) => {
  const { guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner, { viewport: SMALL_PHONE });
  const isUncovered = (locator) =>
    locator.evaluate((element) => {
      const { x, top, bottom, width } = element.getBoundingClientRect();
      return [top + 1, bottom - 1].every((y) => document.elementFromPoint(x + width / 2, y) === element);
    });
  await page.context().setOffline(true);
  await checkIn(page, guests[0], typeCode);
  await owner.ok.post(`/guests/${guests[0].id}/checkin`);
  await tap(page, 'Close result');
  await page.context().setOffline(false);
  await see(page, '1 check-in to look at');
  assert.ok(await isUncovered(page.getByRole('textbox')));
  assert.ok(await isUncovered(page.getByText('Synced just now')));

  for (const find of [typeCode, (_, guest) => tap(page, 'Scan', 'tab').then(() => scan(page, guest))]) {
    await find(page, guests[2]);
    await seeResult(page, 'solid green', 'On the list');
    for (const text of [guests[2].name, 'Party of 4']) {
      await eventually(async () => assert.ok(await isUncovered(page.getByText(text)), text));
    }
  }
  await holdUp(page, null);
  await tap(page, 'Check in');
  await tap(page, 'Close result');
  await tap(page, /^1 check-in to look at/);
  await see(page.getByRole('dialog'), /^Already checked in at .* on another device/);
});

test('a host admits people without a card, from a red result and from Name, offline too', needsBrowser, async (t) => {
  const { day, owner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, owner, { path: dayScreen(day, 'door') });
  const sheet = page.getByRole('dialog');
  await holdUp(page, 'hello');
  await tap(resultCard(page), 'Admit without a card');
  await holdUp(page, null);
  await tap(sheet, 'Admit 1 person');
  await see(sheet, 'Enter a name');
  await fill(sheet, 'Their name', 'Mzee Kimaro');
  await tap(sheet, 'One more');
  await assertAccessible(page);
  await tap(sheet, 'Admit 2 people');
  await seeResult(page, 'green', /^Checked in$/, 'Mzee Kimaro', 'Party of 2', 'without a card');

  await page.context().setOffline(true);
  await tap(page, 'Name', 'tab');
  await page.getByRole('searchbox').fill(' Bibi  Zuhura');
  await tap(page, 'Admit without a card');
  await tap(sheet, 'Admit 1 person');
  await seeResult(page, 'green', 'Checked in, will sync', 'Bibi Zuhura');
  await page.context().setOffline(false);
  await seeNo(page, '1 check-in waiting');
  await see(page, '3 of 7 people');
  await eventually(async () => assert.equal((await owner.ok.get(`/days/${day.id}/summary`)).walkIns, 3));
});

test('a host checks in the guest of a replaced card, and admits their spouse in one tap', needsBrowser, async (t) => {
  const { day, guests, owner } = await prepareWedding(venue.server);
  await owner.ok.post(`/guests/${guests[0].id}/card`);
  const page = await openAs(t, venue, owner, { path: dayScreen(day, 'door'), viewport: SMALL_PHONE });
  await see(page, /^Ready offline/);
  await typeCode(page, guests[0]);
  await seeResult(page, 'red', 'This card was replaced', guests[0].name);
  await tap(page, 'Check this guest in');
  await seeResult(page, 'pale green', /^Checked in$/);
  await tap(page, 'Admit 1 extra');
  await seeResult(page, 'pale green', /^Checked in$/, `With ${guests[0].name}`);
  const { checkedIn, walkIns, extraPeople } = await owner.ok.get(`/days/${day.id}/summary`);
  assert.deepEqual([checkedIn, walkIns, extraPeople], [1, 1, 0]);
});

test('a guest with no phone is found by code and by name as any other', needsBrowser, async (t) => {
  const elders = ['Mzee Kimaro', 'Bibi Zuhura'].map((name) => ({ name, phone: null }));
  const { guests, scanner } = await prepareWedding(venue.server, elders);
  const page = await openAs(t, venue, scanner);
  await checkIn(page, guests[0], typeCode);
  await tap(page, 'Name', 'tab');
  await page.getByRole('searchbox').fill('zuhura');
  await checkIn(page, guests[1], () => tap(page, /^Bibi Zuhura/));
  await see(page, '2 of 2 guests in');
});
