import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '../../rules/phone.js';
import { madeUpGuests } from '../../server/demo/guests.js';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { eventually } from '../support/waiting.js';

const host = sharedServer();

test('a pasted list is added, and the lines left out stay in the box with their reasons', needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const page = await open(dayScreen(day, 'guests'));
  await tap(page, 'Paste a list');
  const [title, repeat, short] = ['Harusi ya Neema', 'Asha tena, +255712000001', 'Bibi Zuhura 0712 000 00'];
  const lines = [title, '1. Asha Mushi - 0712 000 001 - 2', '', 'Juma;712000002', repeat, short];
  await fill(page, 'Guest list', lines.join('\r\n'));
  await see(page, '+255 712 000 001 · 2 people');
  await see(page, `Line 1: ${title}`);
  await tap(page, 'Add 2 guests');

  await see(page, '2 guests added.');
  assert.equal(await page.getByRole('textbox', { name: 'Guest list' }).inputValue(), [repeat, short].join('\n'));
  await see(page, 'Line 1: Already on this list, as Asha Mushi.');
  await see(page, 'Line 2: This phone number is too short.');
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
      assert.ok(await page.getByText('Line 123: JUMLA').isVisible());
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
    await see(page, 'Line 124: There is no phone number');
    await see(page, 'Line 125: "Doble" is not a party size');
    const top = async (text) => (await page.getByRole('heading', { name: text }).boundingBox()).y;
    assert.ok((await top('2 lines to fix')) < (await top('120 already on this list')));
    await tap(page, 'Add 1 guest');
    await see(page, '1 guest added.');
    assert.equal(
      await page.getByRole('textbox', { name: 'Guest list' }).inputValue(),
      [headings, ...faulty].join('\n'),
    );
    await see(page, 'Line 3: "Doble" is not a party size');

    await fill(page, 'Guest list', [headings, rows[0]].join('\n'));
    await see(page, 'Everyone here is on the list already.');
    await tap(page, 'Done');
    await see(page, '121 cards · 242 people');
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
    await see(page, 'Paste at most 5,000 lines at a time.');
    await seeButton(page, 'Add guests', { disabled: true });
  },
);
