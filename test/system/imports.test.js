import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '../../rules/phone.js';
import { madeUpGuests } from '../../server/demo/guests.js';
import {
  assertAccessible,
  confirm,
  dayScreen,
  doubleTap,
  fill,
  needsBrowser,
  see,
  seeButton,
  seeNo,
  tap,
} from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { eventually } from '../support/waiting.js';
import { addGuests } from '../support/wedding.js';

const host = sharedServer();

const tapRow = (page, text) => page.getByRole('button').filter({ hasText: text }).click();
const listOf = async (owner, day) =>
  (await owner.ok.get(`/days/${day.id}/guests`)).map(({ name, phone, partySize }) => [name, phone, partySize]);

test('a pasted list is added, and its faulty lines are mended where they stand', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const page = await open(dayScreen(day, 'guests'));
  await tap(page, 'Paste a list');
  const [title, short] = ['Harusi ya Neema', 'Bibi Zuhura 0712 000 00'];
  const lines = [title, '1. Asha Mushi - 0712 000 001 - 2', '', 'Juma;712000002', short];
  await fill(page, 'Guest list', lines.join('\r\n'));
  await see(page, '+255 712 000 001 · 2 people');
  await tapRow(page, '+255 712 000 002 · 1 person');
  await assertAccessible(page);
  await tap(page, 'More');
  await tap(page, '4');
  await see(page, '2 cards · 6 people · 1 to fix');
  await tap(page, 'Add 2 guests');

  await see(page, '2 guests added');
  await see(page, '2 already on this list');
  await assertAccessible(page);
  await tapRow(page, 'Line 5: This phone number is too short.');
  await fill(page, 'As pasted', `${short}3`);
  await confirm(page, 'Done');
  await tap(page, 'Add 1 guest');
  await page.waitForURL('**/guests');
  await see(page, 'Bibi Zuhura');
  assert.deepEqual(await listOf(owner, day), [
    ['Asha Mushi', '+255712000001', 2],
    ['Juma', '+255712000002', 4],
    ['Bibi Zuhura', '+255712000003', 1],
  ]);
});

test('ticks under 1 and 2, and a couple, are each asked about once', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  await addGuests(owner, day, [{ name: 'Mzee Kimaro', phone: null }]);
  const page = await open(dayScreen(day, 'guests/paste'));
  const lines = [
    'JINA\tSIMU\t1\t2',
    'Asha Mushi\t0712000001\t\t✓',
    'Mr & Mrs Lema\t0712000002',
    'Bw. na Bi. Temu\t0712000003',
    'Mzee Kimaro\t0712000004\t✓',
  ];
  await fill(page, 'Guest list', lines.join('\n'));
  await tap(page, '1 is Single, and 2 is Double');
  await see(page, 'Your answer is for 2 guests, from Mr & Mrs Lema to Bw. na Bi. Temu.');
  await tap(page, 'Double');
  await see(page, /Line 5: A guest of this name is on the list already, with no phone/);
  await tap(page, 'Add 3 guests');
  await see(page, '3 guests added');
  assert.deepEqual(await listOf(owner, day), [
    ['Mzee Kimaro', null, 1],
    ['Asha Mushi', '+255712000001', 2],
    ['Mr & Mrs Lema', '+255712000002', 2],
    ['Bw. na Bi. Temu', '+255712000003', 2],
  ]);
});

test('a part is asked about once, and guests with no phone are added one by one or all', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const page = await open(dayScreen(day, 'guests/paste'));
  const lines = ['Waliopewa kadi za double:', '1. Asha 0712000001', '2. Juma 0712000002', '3. Mama Asha 0712000001'];
  await fill(page, 'Guest list', [...lines, '4. Mzee Kimaro', '5. Bibi Zuhura Single', 'Tuonane'].join('\n'));
  await see(page, 'Your answer is for 2 guests, from Asha to Juma.');
  await seeButton(page, 'Add guests', { disabled: true });
  await assertAccessible(page);
  await tap(page, 'Double');
  await tapRow(page, 'Line 4: Asha has this number.');
  await confirm(page, 'Add with no phone');
  await tapRow(page, 'Tuonane');
  await confirm(page, 'Leave out');
  await tap(page, 'Add all 2 with no phone');
  await tap(page, 'Add 5 guests');
  await page.waitForURL('**/guests');
  assert.deepEqual(await listOf(owner, day), [
    ['Asha', '+255712000001', 2],
    ['Juma', '+255712000002', 2],
    ['Mama Asha', null, 2],
    ['Mzee Kimaro', null, 2],
    ['Bibi Zuhura', null, 1],
  ]);
});

test('a double tap answers one question, and leaves the next one up', needsBrowser, async (t) => {
  const { open, day } = await host(t);
  const page = await open(dayScreen(day, 'guests/paste'));
  await fill(page, 'Guest list', 'Asha dabo 0712000001\nJuma singo 0712000002');
  await doubleTap(page.getByRole('button', { name: 'Double', exact: true }), 250);
  await see(page, 'Your answer is for Juma singo.');
  await see(page, '1 card · 2 people · 1 to fix');
});

test('a changed sheet updates the sizes that differ, and leads on to telling those guests', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const guests = await addGuests(owner, day, madeUpGuests(3));
  await owner.ok.post(`/guests/${guests[0].id}/reached`);
  const page = await open(dayScreen(day, 'guests/paste'));
  const rows = guests.map(({ name, phone }, at) => [name, phone, ['Double', '', 'Double'][at]].join('\t'));
  await fill(page, 'Guest list', ['JINA\tSIMU\tKADI', ...rows].join('\n'));
  await see(page, '2 differ: update them?');
  await see(page, 'Double, was Single');
  await tap(page, 'Update 2 cards');
  await confirm(page, 'No need to tell them');
  await page.waitForURL('**/guests');
  await see(page, '2 cards updated');
  assert.deepEqual(
    await listOf(owner, day),
    guests.map(({ name, phone }) => [name, phone, 2]),
  );
});

test(
  'a sheet is asked about once, shows its columns, and can be pasted again with new rows',
  needsBrowser,
  async (t) => {
    const { open, owner, day } = await host(t);
    const page = await open(dayScreen(day, 'guests'));
    const people = madeUpGuests(123);
    const rows = people.map(({ name, phone }, at) => [at + 1, name, phone, 2, 'Bride', '100,000'].join('\t'));
    const headings = 'Na.\tJINA\tSIMU\tNafasi\tUPANDE\tAHADI';
    const paste = async (lines) => {
      await fill(page, 'Guest list', ['HARUSI YA NEEMA', headings, ...lines, '\tJUMLA\t\t\t\t12,000,000'].join('\n'));
      await see(page, 'Does “Nafasi” count people?');
      await seeButton(page, 'Add guests', { disabled: true });
      await assertAccessible(page);
      await tap(page, 'Yes, everyone on the card');
    };

    await tap(page, 'Paste a list');
    await paste(rows.slice(0, 120));
    await see(page, /^120 cards · 240 people$/);
    await seeNo(page, 'to fix');
    for (const column of ['Na.: Left out', 'JINA: Name', 'SIMU: Phone', 'Nafasi: Party size'])
      await seeButton(page, column);
    await tap(page, 'AHADI: Notes');
    await assertAccessible(page);
    await tap(page, 'Left out', 'radio');
    await see(page, /^UPANDE: Bride$/);
    await page
      .getByText(/^UPANDE: Bride$/)
      .first()
      .hover();
    await eventually(async () => {
      await page.mouse.wheel(0, 5_000);
      assert.ok(await page.getByText('Line 123', { exact: true }).isVisible());
    });
    await see(page, formatPhone(people[119].phone));
    await tap(page, 'Add 120 guests');
    await see(page, '120 guests added');
    const [{ partySize, notes }] = await owner.ok.get(`/days/${day.id}/guests`);
    assert.deepEqual([partySize, notes], [2, 'UPANDE: Bride']);

    await tap(page, 'Import');
    await tap(page, 'Paste a list');
    const faulty = [rows[121].replace(people[121].phone, ''), rows[122].replace('\t2\t', '\tDoble\t')];
    await paste([...rows.slice(0, 121), ...faulty]);
    await see(page, '1 card · 2 people · 2 to fix');
    await see(page, '"Doble" is not a party size');
    await tap(page, 'Double');
    await tap(page, 'Add 2 guests');
    await see(page, '2 guests added');
    await see(page, 'Line 124: There is no phone number');

    await fill(page, 'Guest list', [headings, rows[0]].join('\n'));
    await see(page, 'Everyone here is on the list already.');
    await tap(page, 'Done');
    await see(page, '122 cards · 244 people');
  },
);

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
    await see(page, 'An import takes at most 5,000 rows.');
    await seeButton(page, 'Add guests', { disabled: true });
  },
);
