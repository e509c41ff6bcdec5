import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, confirm, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { choose, confirmation, openDayScreen, sendSizes, sendWith } from '../support/sending.js';
import { send } from '../support/sends.js';
import { startServer } from '../support/server.js';
import { addGuests, createWedding, sendAndSettle, WEDDING_YEAR } from '../support/wedding.js';

const REFUSED = 'The network refused this number.';
const failing = (name, digit) => ({ name, phone: `+0001234${digit}` });

describe('invitations and reminders', needsBrowser, () => {
  let server, host;
  before(async () => {
    server = await startServer({ env: { SMS_PRICE: '22 TZS' } });
    host = await server.signIn();
  });
  after(() => server.stop());

  const open = (t, day, screen, device) => openDayScreen(t, { server, host, day, screen, ...device });
  const messagesOf = (guest) => host.ok.get(`/guests/${guest.id}/messages`);
  async function invited(guests) {
    const wedding = await createWedding(host, { guests });
    await sendAndSettle(host, wedding.day, 'invite', 'not_sent');
    return wedding;
  }

  test('acceptance 5: failed invite', async (t) => {
    const { day, guests } = await createWedding(host, { guests: [failing('Rehema Kileo', 1)] });
    const page = await open(t, day, 'invitations');
    await tap(page, 'Send invitations');
    await sendWith(page, 'Send to 1 guest', 'Send 1 invitation?');
    await seeButton(page, 'Resend failed (1)', { disabled: false });
    await assertAccessible(page);

    await tap(page, `Rehema Kileo ${REFUSED} Failed`);
    await sendWith(page, 'Resend: Invitation', 'Resend 1 invitation?');
    await page.getByRole('listitem').nth(1).waitFor();
    await see(page, REFUSED);
    await assertAccessible(page);
    assert.equal((await messagesOf(guests[0])).length, 2);
  });

  test('acceptance 6: reminder limit', async (t) => {
    const { day, guests } = await invited(2);
    const [asha] = guests;
    for (const reminded of [guests, [asha]]) await send(host, day, 'reminder', reminded);
    const page = await open(t, day, `guests/${asha.id}`);
    await see(page, '2 of 3 reminders today');
    await sendWith(page, 'Send reminder', 'Send 1 reminder?');
    await see(page, '3 of 3 reminders today');
    await see(page, 'The limit is 3 reminders a guest a day. It lifts at midnight at the venue.');
    await seeButton(page, 'Send reminder', { disabled: true });

    await tap(page, 'Back');
    await tap(page, /^Select/);
    await tap(page, /^Asha Mushi/, 'checkbox');
    await tap(page, 'Remind');
    await see(page, "1 guest has had all 3 of today's reminders.");
    await see(page, 'Nobody here can get another reminder today.');

    await choose(page, 'To', 'Everyone invited, 2 guests');
    await see(page, 'Charged as 1 SMS · TZS 22');
    await assertAccessible(page);
    await tap(page, 'Send to 1 guest');
    const sheet = await confirmation(page, 'Send 1 reminder?');
    await see(sheet, /Last reminded/);
    await tap(sheet, 'Send now');
    await see(page, '1 of 1 delivered');
    await see(page, '1 guest skipped');
    await see(page, asha.name);
    assert.equal((await messagesOf(asha)).length, 4);
  });

  test('a host whose teammate took the last reminder meanwhile is told of the limit', async (t) => {
    const { day, guests } = await invited(2);
    for (let sent = 0; sent < 2; sent += 1) await send(host, day, 'reminder', [guests[0]]);
    const page = await open(t, day, 'send?kind=reminder');
    await tap(page, 'Send to 2 guests');
    await confirmation(page, 'Send 2 reminders?');
    await send(host, day, 'reminder', [guests[0]]);
    await confirm(page, 'Send now');
    await see(page, '1 of 1 delivered');
    await see(page, '1 guest skipped');
    await see(page, 'The limit is 3 reminders a guest a day.');
  });

  test('700 guests go behind one confirmation, and those that fail are fixed and resent', async (t) => {
    const { day } = await createWedding(host, { guests: [failing('First Wrong', 1)] });
    await addGuests(host, day, 697);
    const guests = await addGuests(host, day, [failing('Second Wrong', 2), failing('Third Wrong', 3)]);
    const page = await open(t, day, 'send?kind=invite');
    await choose(page, 'Language', 'Kiswahili');
    await see(page, 'Charged as 1,400 SMS · TZS 30,800');
    await sendWith(page, 'Send to 700 guests', 'Send 700 invitations?');
    await see(page, '697 of 700 delivered');
    await sendWith(page, 'Resend failed (3)', 'Resend 3 invitations?');
    await see(page, '3 guests not reached.');

    await tap(page, 'Not reached');
    await tap(page, 'Fix number: First Wrong');
    await see(page, 'A new number makes a new card.');
    await assertAccessible(page);
    for (const [typed, refusal] of [
      ['+00012341', 'This is the same number.'],
      ['0754 000 00', 'too short'],
      ['0712 000 001', 'Already on this list'],
    ]) {
      await fill(page, 'Phone number', typed);
      await page.keyboard.press('Enter');
      await see(page, refusal);
    }
    await page.keyboard.press('Escape');
    for (const [index, name] of ['First Wrong', 'Second Wrong', 'Third Wrong'].entries()) {
      await tap(page, `Fix number: ${name}`);
      await fill(page, 'Phone number', `0754 000 00${index}`);
      await sendWith(page, 'Save number', 'Resend 1 invitation?');
    }
    await see(page, 'Nothing to put right');
    await tap(page, 'See invitations');
    await see(page, '700 of 700 guests have their card');
    await assertAccessible(page);

    await tap(page, /^Invitation to 700 guests/);
    await see(page, 'Everyone it went to has it.');
    await seeNo(page, /Resend failed/);
    assert.deepEqual(await sendSizes(host, day), [700]);
    assert.match((await messagesOf(guests[0]))[0].body, /^Mpendwa First Wrong/);
  });

  test('own words take placeholders at the caret, and are sent as previewed', async (t) => {
    const { day, guests } = await createWedding(host, {
      guests: [{ name: 'Ng’ang’a {venue} $&', phone: '0712000001' }],
    });
    const page = await open(t, day, 'send?kind=invite');
    await choose(page, 'Message', 'Own words');
    await seeButton(page, 'Send', { disabled: true });
    await fill(page, 'Your message', 'Habari {nmae}');
    await see(page, '{nmae} is not a placeholder.');
    await fill(page, 'Your message', 'Hi {name, welcome');
    await see(page, 'Each has one brace on either side');
    await seeButton(page, 'Send', { disabled: true });

    await fill(page, 'Your message', 'Habari, karibu');
    await tap(page, 'Insert venue');
    await page.keyboard.press('Home');
    for (let letter = 0; letter < 'Habari'.length; letter += 1) await page.keyboard.press('ArrowRight');
    await tap(page, 'Insert name');
    await page.keyboard.type('!');
    const body = `Habari Ng'ang'a {venue} $&!, karibu Msasani Beach Hall\nDoor code ${guests[0].doorCode} ${guests[0].cardUrl}`;
    await see(page, body);
    await see(page, `${body.length + 2} of 160 characters · 1 SMS`);
    await assertAccessible(page);

    await tap(page, 'Back');
    await tap(page, 'Keep editing');
    await sendWith(page, 'Send to 1 guest', 'Send 1 invitation?');
    await see(page, '1 of 1 delivered');
    assert.equal((await messagesOf(guests[0]))[0].body, body);
  });

  test('a text that is too long is blocked in the app, with the number that makes it fit everyone', async (t) => {
    const { day } = await createWedding(host, {
      guests: [
        { name: 'Eli', phone: '0712000001' },
        { name: 'Mr and Mrs Emmanuel Mwakipesile', phone: '0712000002' },
      ],
    });
    const page = await open(t, day, 'send?kind=invite');
    const asked = [];
    page.on('request', (request) => asked.push(request.postData() ?? ''));
    await choose(page, 'Message', 'Own words');
    await fill(page, 'Your message', `${'a'.repeat(305)}€`);
    await see(page, 'Too long: a message holds at most 306 characters');
    await seeButton(page, 'Send', { disabled: true });

    await fill(page, 'Your message', `${'a'.repeat(100)}🎉`);
    await see(page, 'Too long: a message holds at most 134 characters');
    await see(page, 'With 🎉 in it, one SMS holds 70 characters');

    const greeting = (length) => fill(page, 'Your message', `{name} ${'a'.repeat(length)}`);
    await greeting(300);
    const excess = Number(/\d+/.exec((await page.getByText(/Take out at least/).textContent()).split('least')[1]));
    const refused = asked.filter((body) => body.includes('aaaa'));
    await greeting(300 - excess + 1);
    await see(page, 'Too long with some names in it. Take out at least 1,');
    await greeting(300 - excess);
    await seeButton(page, 'Send to 2 guests', { disabled: false });
    assert.deepEqual(refused, []);
  });

  test('Send is disabled offline, says why, and comes back', async (t) => {
    const { day } = await createWedding(host, { guests: 2 });
    const page = await open(t, day, 'send?kind=invite');
    await seeButton(page, 'Send to 2 guests', { disabled: false });
    await page.context().setOffline(true);
    await see(page, 'You are offline. Sending needs a connection.');
    await choose(page, 'Language', 'Kiswahili');
    await see(page, /^Mpendwa /);
    await seeButton(page, 'Send to 2 guests', { disabled: true });

    await page.context().setOffline(false);
    await sendWith(page, 'Send to 2 guests', 'Send 2 invitations?');
    await see(page, '2 of 2 delivered');
  });

  test('01:00 in Dar es Salaam is 01:00 in the preview, the SMS and the card, for an editor in London', async (t) => {
    const { day, guests } = await createWedding(host, {
      guests: 1,
      day: { startsAt: `${WEDDING_YEAR}-06-11T22:00:00Z` },
    });
    const page = await open(t, day, 'send?kind=invite', { timezoneId: 'Europe/London' });
    await see(page, 'Sat 12 Jun at 01:00');
    await sendWith(page, 'Send to 1 guest', 'Send 1 invitation?');
    await tap(page, /^Asha Mushi/);
    await see(page.getByRole('listitem'), 'Sat 12 Jun at 01:00');

    const opening = page.context().waitForEvent('page');
    await tap(page, guests[0].cardUrl, 'link');
    const card = await opening;
    await see(card, `Saturday 12 June ${WEDDING_YEAR}`);
    await see(card, '01:00');
    await card.waitForLoadState('networkidle');
    assert.equal((await host.ok.get(`/days/${day.id}/guests`))[0].cardOpenedAt, null);
  });

  test('a day without a date or venue says so and can still send, and adding the venue comes back to the draft', async (t) => {
    const { day } = await createWedding(host, { guests: 1, day: { startsAt: null, venue: '' } });
    const page = await open(t, day, 'send?kind=invite');
    await see(page, 'This day has no date or venue yet');
    await seeButton(page, 'Send to 1 guest', { disabled: false });
    await see(page, 'Wedding of Neema and Baraka. Admits 1. Door code');

    await choose(page, 'Message', 'Own words');
    await fill(page, 'Your message', 'Karibu {venue}');
    await see(page, 'This day has no venue yet, so {venue} cannot be filled in.');
    await seeButton(page, 'Send', { disabled: true });
    await tap(page, 'Add the date and venue');
    await fill(page, 'Venue', 'Mlimani Hall');
    await tap(page, 'Save day');
    await see(page, 'Karibu Mlimani Hall');
    await seeButton(page, 'Add the date');
    await sendWith(page, 'Send to 1 guest', 'Send 1 invitation?');
  });

  test("a guest's page follows what they do on their card, and shares it", async (t) => {
    const { day, guests } = await invited(1);
    const [{ id, cardUrl, doorCode }] = guests;
    const page = await open(t, day, `guests/${id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
    await see(page, 'Card not opened');
    await page.waitForLoadState('networkidle');
    await tap(page, 'Share card');
    await see(page, 'Copied. Paste it into a chat.');
    assert.ok((await page.evaluate(() => navigator.clipboard.readText())).endsWith(`${doorCode} ${cardUrl}`));

    for (const action of ['opened', 'stop']) await fetch(`${cardUrl}/${action}`, { method: 'POST' });
    await page.reload();
    await see(page, /^Card opened \w{3} \d/);
    await see(page, 'Reminders to this number are stopped.');
    await seeButton(page, 'Send reminder', { disabled: true });

    await host.ok.post(`/guests/${id}/card`, {});
    await page.reload();
    await see(page, 'for an earlier card, which no longer works');
    assert.equal(await page.getByRole('link').count(), 0);
  });
});
