import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { madeUpGuests } from '../../server/demo/guests.js';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { startQuickServer } from '../support/quick-server.js';
import { loseAnswer } from '../support/sending.js';
import { eventually } from '../support/waiting.js';
import { addGuests, createWedding } from '../support/wedding.js';

const ASHA = { name: 'Asha Binti Said Mushi', phone: '+255712000001', partySize: 2 };
const NGANGA = { name: 'Ng’ang’a', phone: '+255754000002' };
const JOSE = { name: 'José Wanjirũ', phone: '+00012345' };

const search = (page, text) => page.getByRole('searchbox', { name: 'Search guests' }).fill(text);
const seeFilter = (page, name) => page.getByRole('radio', { name, exact: true }).waitFor();

/** Makes `choices` in the filter sheet, in place of any earlier ones, and expects them to leave `count` guests. */
async function narrowTo(page, choices, count) {
  await tap(page, 'Filters');
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await tap(sheet, 'Clear all');
  for (const choice of choices) await tap(sheet, choice, 'radio');
  await tap(sheet, count === 1 ? 'Show 1 guest' : `Show ${count} guests`);
}

async function selectAllFor(page, count, action) {
  await tap(page, 'Select');
  await tap(page, `All ${count} shown`, 'checkbox');
  await tap(page, 'More');
  await tap(page, action);
}

async function typeGuest(page, name, phone) {
  await fill(page, 'Name', name);
  await fill(page, 'Phone number', phone);
}

describe('the guest list', needsBrowser, () => {
  let server, host;
  before(async () => {
    server = await startQuickServer();
    host = await server.signIn('+255712300001', 'Amina');
  });
  after(() => server.stop());

  async function openList(t, people) {
    const { event, day, guests } = await createWedding(host, { guests: people });
    const page = await openApp(t, server, { token: host.token, path: dayScreen(day, 'guests') });
    return { page, event, day, guests, stored: () => host.ok.get(`/days/${day.id}/guests`) };
  }

  test('acceptance 2: separate guest lists', async (t) => {
    const { event } = await createWedding(host);
    await host.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    const page = await openApp(t, server, { token: host.token, path: `/events/${event.id}` });
    await tap(page, 'Kitchen party', 'tab');
    await page.getByRole('heading', { name: 'Kitchen party' }).waitFor();
    await tap(page, 'Guests');
    await tap(page, 'Add guest');
    await typeGuest(page, 'Asha Mushi', '0712 000 001');
    await tap(page, 'Save guest');
    await page.getByRole('button', { name: 'Asha Mushi +255 712 000 001 1 person' }).waitFor();

    await tap(page, 'Back');
    await page.getByRole('button', { name: 'On the list: 1' }).waitFor();
    await tap(page, 'Wedding', 'tab');
    await page.getByRole('button', { name: 'Invited: 0' }).waitFor();
    await tap(page, 'Guests');
    await see(page, 'No guests yet');
    await assertAccessible(page);
  });

  test('acceptance 3: duplicate phone', async (t) => {
    const { page, stored } = await openList(t, [ASHA]);
    await tap(page, 'Add guest');
    await typeGuest(page, 'Someone else', '0712 000 001');
    await tap(page, 'Save guest');
    await see(page, 'Already on this list');
    await assertAccessible(page);
    assert.equal(await page.getByRole('textbox', { name: 'Name' }).inputValue(), 'Someone else');
    assert.equal((await stored()).length, 1);
  });

  test('guests are added one after another, and a save that fails loses nothing', async (t) => {
    const { page, stored } = await openList(t, []);
    await tap(page, 'Add guest');
    await typeGuest(page, 'Asha', '712000001');
    await tap(page, 'One more');
    await tap(page, 'Save and add another');
    await see(page, 'Asha is on the list');
    await page.getByRole('textbox', { name: 'Name' }).and(page.locator(':focus')).waitFor();

    await typeGuest(page, 'Juma', '+254 110 000 002');
    await page.context().setOffline(true);
    await tap(page, 'Save guest');
    await see(page, 'Karibu could not be reached.');
    await page.context().setOffline(false);
    await tap(page, 'Save guest');
    await seeFilter(page, 'All, 2');
    assert.deepEqual(
      (await stored()).map(({ name, phone, partySize }) => [name, phone, partySize]),
      [
        ['Asha', '+255712000001', 2],
        ['Juma', '+254110000002', 1],
      ],
    );
  });

  test('a guest is edited with the same card, warned before a new number, and deleted', async (t) => {
    const { page, guests, stored } = await openList(t, [ASHA, NGANGA]);
    await tap(page, /^Asha/);
    await tap(page, 'Edit guest');
    await typeGuest(page, 'Asha Mushi', '0712000001');
    await fill(page, 'Party size', '21');
    await tap(page, 'Save guest');
    await see(page, 'The party size must be a whole number from 1 to 20.');
    await fill(page, 'Party size', '4');
    await fill(page, 'Notes', 'Front table');
    await tap(page, 'Save guest');
    await see(page, '4 people');
    await assertAccessible(page);
    assert.equal((await stored())[0].qrToken, guests[0].qrToken);

    await tap(page, 'Edit guest');
    await fill(page, 'Phone number', '0712 000 009');
    await tap(page, 'Save guest');
    await see(page, 'A new number makes a new card');
    assert.equal((await stored())[0].phone, ASHA.phone);
    await tap(page, 'Change number');
    await page.getByRole('button', { name: 'Edit guest' }).waitFor();
    const [changed] = await stored();
    assert.deepEqual([changed.name, changed.phone, changed.notes], ['Asha Mushi', '+255712000009', 'Front table']);
    assert.notEqual(changed.qrToken, guests[0].qrToken);

    await tap(page, 'Delete guest');
    await tap(page.getByRole('dialog', { name: 'Delete Asha Mushi?' }), 'Delete guest');
    await seeFilter(page, 'All, 1');
    assert.deepEqual(await stored(), [guests[1]]);
  });

  test('search finds a guest however the name or number is typed', async (t) => {
    const { page } = await openList(t, [ASHA, NGANGA, JOSE]);
    const queries = { 'mushi asha': ASHA, nganga: NGANGA, '0712 000': ASHA, 'JOSE wanjiru': JOSE, 754000002: NGANGA };
    for (const [query, { name }] of Object.entries(queries)) {
      await search(page, query);
      await seeFilter(page, 'All, 1');
      await see(page, name);
      await tap(page, 'Clear search');
      await seeFilter(page, 'All, 3');
    }
    await search(page, 'nobody');
    await see(page, 'No guest matches');
  });

  test('near names show only when nothing matches, notes are searched, and the list sorts from A to Z', async (t) => {
    const names = ['Hassan Ally', 'anna Lyimo', 'Anna Ally', 'Élia Temu'];
    const people = names.map((name, at) => ({ name, phone: `+25571300000${at}`, partySize: 2 }));
    const { page } = await openList(t, [...people, { ...ASHA, notes: 'UPANDE: Bride' }]);
    await see(page, '5 cards · 10 people');
    await search(page, 'anna ally');
    await see(page, '1 card · 2 people');
    await seeNo(page, 'No exact match');
    await search(page, 'Mr Temu');
    await see(page, 'No exact match. These are the nearest names.');
    await see(page, 'Élia Temu');
    await search(page, 'bride');
    await see(page, '1 card · 2 people');
    await see(page, 'UPANDE: Bride');

    await tap(page, 'Clear search');
    await tap(page, 'Sort A to Z');
    await eventually(async () => {
      const tops = [];
      for (const name of ['Anna Ally', 'anna Lyimo', ASHA.name, 'Élia Temu', 'Hassan Ally']) {
        tops.push((await page.getByText(name).boundingBox()).y);
      }
      assert.deepEqual(
        tops,
        tops.toSorted((a, b) => a - b),
      );
    });
  });

  test('hidden ticks are named before a send, a send ends the selection, and the filters follow', async (t) => {
    const { page, guests } = await openList(t, [ASHA, NGANGA, JOSE]);
    async function invite(count) {
      await tap(page, `Send to ${count}`);
      await tap(page, 'Send now');
      await page.waitForURL(/progress/);
      await tap(page, 'Back');
      await seeButton(page, 'Select');
    }

    await tap(page, 'Select');
    await tap(page, 'All 3 shown', 'checkbox');
    await search(page, 'asha');
    await see(page, '2 not shown');
    await assertAccessible(page);
    await tap(page, 'Invite');
    await see(page, `hides ${NGANGA.name}, ${JOSE.name}.`);
    await assertAccessible(page);
    await tap(page, 'Only the 1 shown');
    await seeButton(page, 'Send to 1 guest');
    await tap(page, 'Back');
    await see(page, '1 selected');
    await tap(page, 'Invite');
    await invite('1 guest');

    await search(page, 'jose');
    await tap(page, 'Select');
    await see(page, '0 selected');
    await tap(page, /^José/, 'checkbox');
    await tap(page, 'Invite');
    await invite('1 guest');

    await tap(page, 'Clear search');
    for (const tab of ['Not sent, 1', 'No answer, 1']) await seeFilter(page, tab);
    const statuses = { Delivered: 1, Failed: 1, 'May have arrived': 0, 'Card not opened': 1, 'Not arrived': 3 };
    for (const [status, count] of Object.entries(statuses)) await narrowTo(page, [status], count);
    await tap(page, 'Not reached, 1', 'radio');
    await seeNo(page, ASHA.name);
    await page.getByRole('button', { name: /^José.*Not reached/ }).waitFor();
    await assertAccessible(page);

    await tap(page, 'Remove filter Not arrived');
    await host.ok.post(`/guests/${guests[0].id}/checkin`, { count: 1 });
    await tap(page, 'Checked in, 1', 'radio');
    await see(page, '1 of 2 in');
    await seeFilter(page, 'No answer, 0');
  });

  test('one side of the family is chosen exactly, and its cards are printed', async (t) => {
    const people = [
      ['Neema Swai', 2, 'Side: Bride\nSalio: 50,000'],
      ['Bibi Zainab', 2, 'Side: Bridegroom\nAhadi: 50,000\nSalio: 0'],
      ['Anna Swai', 1, 'SIDE: bride\nSalio: 0'],
      ['The Bride’s choir', 12, 'Side: Bridegroom\nMeza: 1\nMeza: 2\nMeza: 3'],
    ].map(([name, partySize, notes], at) => ({ name, partySize, notes, phone: at ? `+25571400000${at}` : null }));
    const { page } = await openList(t, people);

    await narrowTo(page, ['Salio: 50,000'], 1);
    await narrowTo(page, ['No phone'], 1);
    await narrowTo(page, ['Side: Bride', 'Single'], 1);
    await seeButton(page, /^Anna Swai/);
    await tap(page, 'Filters');
    await page.getByRole('searchbox', { name: 'Search the notes' }).fill('meza 3');
    await seeFilter(page, 'Meza: 3');
    await assertAccessible(page);
    await tap(page, 'Close');

    await tap(page, 'Remove filter Single');
    await see(page, '2 cards · 3 people');
    await selectAllFor(page, 2, 'Print 2 cards');
    const printed = await page.locator('iframe').getAttribute('srcdoc');
    assert.match(printed, /Anna Swai[^]*Neema Swai/);
    assert.doesNotMatch(printed, /Zainab|choir/);
  });

  test('a guest is saved with no phone only by choice, which is offered when the number is taken', async (t) => {
    const { page, stored } = await openList(t, [ASHA]);
    await tap(page, 'Add guest');
    await fill(page, 'Name', 'Mzee Kimaro');
    await tap(page, 'Save and add another');
    await see(page, 'Enter a phone number.');
    await tap(page, 'No phone', 'checkbox');
    await tap(page, 'Save and add another');
    await see(page, 'Mzee Kimaro is on the list');

    await typeGuest(page, 'Mama Asha', '0712 000 001');
    await tap(page, 'Save guest');
    await tap(page, new RegExp(`^No phone .* shares the phone of ${ASHA.name}`), 'checkbox');
    await assertAccessible(page);
    await tap(page, 'Save guest');
    await seeButton(page, /^Mama Asha No phone/);
    const [, kimaro] = await stored();
    assert.deepEqual(
      (await stored()).map(({ phone }) => phone),
      [ASHA.phone, null, null],
    );

    await tap(page, /^Mzee Kimaro/);
    await tap(page, 'Edit guest');
    await tap(page, /^No phone/, 'checkbox');
    await fill(page, 'Phone number', '0712 000 007');
    await tap(page, 'Save guest');
    await see(page, '+255 712 000 007');
    assert.equal((await stored())[1].qrToken, kimaro.qrToken);

    await tap(page, 'Edit guest');
    await tap(page, 'No phone', 'checkbox');
    await tap(page, 'Save guest');
    await tap(page.getByRole('dialog', { name: 'Removing the number makes a new card' }), 'Remove number');
    await tap(page, 'Print card');
    const [, { phone, doorCode }] = await stored();
    assert.equal(phone, null);
    assert.notEqual(doorCode, kimaro.doorCode);
    assert.match(await page.locator('iframe').getAttribute('srcdoc'), /Mzee Kimaro/);
  });

  test('a host records an answer given by word, and stops texts for a guest who asks', async (t) => {
    const { page, guests, stored } = await openList(t, [ASHA, NGANGA]);
    const seeAnswer = (name) => page.getByRole('radio', { name, exact: true, checked: true }).waitFor();
    await tap(page, /^Asha/);
    await page.route(`**/guests/${guests[0].id}`, (route) => route.abort(), { times: 1 });
    await tap(page, 'Cannot come', 'radio');
    await see(page, 'Karibu could not be reached.');
    await seeAnswer('No answer');
    for (const answer of ['Cannot come', 'No answer', 'Coming', 'No answer', 'Coming', '1']) {
      await tap(page, answer, 'radio');
      await seeAnswer(answer);
    }
    await tap(page, 'Stop texts', 'switch');
    await eventually(async () => assert.ok((await stored())[0].optedOutAt));
    await assertAccessible(page);
    await tap(page, 'Back');
    await narrowTo(page, ['Coming', 'Texts stopped'], 1);
    await tap(page, /^Asha.*1 coming/);
    await tap(page, 'Stop texts', 'switch');
    await eventually(async () => assert.equal((await stored())[0].optedOutAt, null));

    await fetch(`${server.url}${new URL(guests[0].cardUrl).pathname}/stop`, { method: 'POST' });
    await see(page, 'only they can start them again');
    assert.equal(await page.getByRole('switch').isDisabled(), true);
  });

  test('a copy takes guests with no phone, names who has a taken number, and outlives a lost answer', async (t) => {
    const elder = { name: 'Mzee Kimaro', phone: null };
    const { page, event, guests } = await openList(t, [{ ...ASHA, notes: 'Bride' }, NGANGA, JOSE, elder]);
    const sendOff = await host.ok.post(`/events/${event.id}/days`, { type: 'send_off' });
    await addGuests(host, sendOff, [JOSE, { ...NGANGA, name: 'Mama Wanjiku' }]);
    await page.reload();
    await page.route('**/import', loseAnswer, { times: 1 });
    await selectAllFor(page, 4, 'Copy to another day');
    await tap(page, 'Copy to Send-off');
    await see(page, 'Karibu could not be reached.');
    await tap(page, 'Copy to Send-off');
    await see(page, '2 guests copied to Send-off. 1 on that list already. 1 left out.');
    await see(page, `${NGANGA.name}: on that day, Mama Wanjiku has this number.`);
    await assertAccessible(page);
    await tap(page, 'Copy this guest with no phone');
    await seeButton(page, 'Select');

    const copies = (await host.ok.get(`/days/${sendOff.id}/guests`)).slice(2);
    assert.deepEqual(
      copies.map(({ name, phone, partySize, notes }) => [name, phone, partySize, notes]),
      [
        [ASHA.name, ASHA.phone, 2, 'Bride'],
        [elder.name, null, 1, ''],
        [NGANGA.name, null, 1, ''],
      ],
    );
    assert.notEqual(copies[0].qrToken, guests[0].qrToken);
  });

  test('a copy whose sheet is closed while it works is whole, and says so', async (t) => {
    const { page, event } = await openList(t, madeUpGuests(451));
    const sendOff = await host.ok.post(`/events/${event.id}/days`, { type: 'send_off' });
    await page.reload();
    await page.route('**/import', async (route) => {
      await tap(page, 'Close');
      await route.continue();
    });
    await selectAllFor(page, 451, 'Copy to another day');
    await see(page, '451 guests, with their notes');
    await tap(page, 'Copy to Send-off');
    await see(page, '451 guests copied to Send-off.');
    assert.equal((await host.ok.get(`/days/${sendOff.id}/guests`)).length, 451);
  });

  test('with the server out of reach, a restart shows the saved list and its age, and cannot send', async (t) => {
    const { page, event } = await openList(t, [ASHA, NGANGA]);
    await page.waitForFunction((phone) => JSON.stringify(localStorage).includes(phone), ASHA.phone);
    const isApi = ({ pathname }) => !pathname.startsWith('/app');
    await page.route(isApi, (route) => route.fulfill({ contentType: 'text/html', body: 'Log in to the Wi-Fi' }));
    await page.clock.install({ time: Date.now() + 3 * 3_600_000 });
    await page.reload();

    await see(page, 'Offline. Updated 3 hours ago.');
    await tap(page, 'Select');
    await tap(page, /^Asha/, 'checkbox');
    await see(page, 'Sending needs a connection.');
    assert.equal(await page.getByRole('button', { name: 'Invite' }).isDisabled(), true);

    await page.goto(`/app/events/${event.id}`);
    await see(page, 'This is not saved on this device yet.');
    await page.unroute(isApi);
    await page.getByRole('button', { name: 'On the list: 2' }).waitFor();
  });
});
