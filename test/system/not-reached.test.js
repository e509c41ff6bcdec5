// Reaching guests without an SMS.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RESULTS } from '../../server/sms/results.js';
import { assertAccessible, confirm, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { actOn, confirmation, scriptedScreens } from '../support/sending.js';
import { ownWords } from '../support/sends.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

describe('Not reached, by hand', needsBrowser, () => {
  const start = scriptedScreens();

  test('a guest is shown their own door code, is shared what they missed, and the mark names what it closes', async (t) => {
    const wedding = await start(t, { guests: 2 });
    const [other, guest] = wedding.guests;
    await wedding.invite();
    wedding.failFor(wedding.guests, RESULTS.undelivered);
    await wedding.remind('all');
    await wedding.remind([guest], ownWords('Bus at 12'));
    const page = await wedding.open('not-reached', CLIPBOARD);
    await actOn(page, guest, 'Share');
    const sheet = page.getByRole('dialog', { name: 'Mark as reached?' });
    for (const words of ['“Bus at 12”', /^Reminder$/, `Door code ${guest.doorCode}`]) await see(sheet, words);
    await seeNo(page, other.doorCode);
    assert.equal(await copied(page), `Bus at 12\nDoor code ${guest.doorCode} ${guest.cardUrl}`);

    await tap(sheet, /^Stop texts to this number/, 'checkbox');
    await assertAccessible(page);
    await tap(sheet, 'Mark as reached');
    await seeNo(page, guest.name);
    await wedding.remind('all');
    assert.deepEqual(
      (await wedding.failures()).flatMap(([, rows]) => rows),
      [[0, 'failed']],
    );
  });

  test('a family finds its own, takes them as a list, and marks them together', async (t) => {
    const sides = { Asha: 'Bride', Juma: 'Groom', Neema: 'Bride' };
    const guests = Object.entries(sides).map(([name, notes], index) => ({ name, notes, phone: `071200000${index}` }));
    const wedding = await start(t, { guests: [...guests, { name: 'Mzee Kimaro', notes: 'Bride', phone: null }] });
    wedding.failFor(wedding.guests, RESULTS.undelivered);
    await wedding.invite();
    const page = await wedding.open('not-reached', CLIPBOARD);
    await seeButton(page, 'Mark as reached: Mzee Kimaro');
    await actOn(page, { name: 'Mzee Kimaro' }, 'Print card');
    await page.frameLocator('iframe').getByText('Mzee Kimaro').waitFor({ state: 'attached' });
    await confirm(page, 'Close');
    await page.getByRole('searchbox').fill('bride');
    await seeNo(page, 'Juma');
    await tap(page, 'Select');
    await tap(page, 'All 3 shown', 'checkbox');
    await assertAccessible(page);
    await tap(page, 'Share list');
    await see(page, 'Copied.');
    const list = await copied(page);
    assert.ok(list.includes(`Asha · +255 712 000 000 · Door code ${wedding.guests[0].doorCode} · 1 person`), list);
    assert.doesNotMatch(list, /Juma|\/c\//);

    await tap(page, 'Mark as reached');
    await see(page, 'Mark 3 guests as reached?');
    await confirm(page, 'Mark as reached');
    await tap(page, 'Clear search');
    await seeButton(page, 'Resend: Juma');
    await seeNo(page, /Asha|Neema$|Kimaro/);
  });

  test("a fixed number gets the guest's last invitation, in its words and language", async (t) => {
    const wedding = await start(t, { guests: 1 });
    await wedding.invite('not_sent', ownWords('Karibu sana', 'sw'));
    wedding.failFor(wedding.guests);
    await wedding.remind('all');
    wedding.mendNetwork();
    const page = await wedding.open('not-reached');
    await tap(page, `Fix number: ${wedding.guests[0].name}`);
    await fill(page, 'Phone number', '0754 000 111');
    await tap(page, 'Save number');
    await tap(await confirmation(page, 'Send 1 invitation?'), 'Send now');
    await wedding.atGateway(1);
    assert.match(wedding.texts()[0], /^Karibu sana\nNamba /);
  });

  test('a failure that no longer matters is not listed, and one that no SMS can mend says why', async (t) => {
    const wedding = await start(t, { guests: 2 });
    const [away, atLimit] = wedding.guests;
    await wedding.invite();
    wedding.failFor(wedding.guests, RESULTS.undelivered);
    const { id } = await wedding.remind('all', ownWords('Rain'));
    await wedding.remind([away]);
    wedding.mendNetwork();
    for (let sent = 0; sent < 3; sent += 1) await wedding.remind([atLimit]);
    await wedding.host.ok.patch(`/guests/${away.id}`, { notComing: true });
    const page = await wedding.open(`progress?send=${id}`);
    await tap(page, 'Not reached');
    await seeButton(page, `Call: ${atLimit.name}`);
    await see(page, 'The limit is 3 reminders a guest a day.');
    await seeNo(page, /^Reminder$/);
  });
});
