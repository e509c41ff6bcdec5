import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { startGatewayStandIn } from '../support/gateway-stand-in.js';
import { startLiveKaribu } from '../support/live.js';
import { openApp } from '../support/open-app.js';
import { startQuickServer } from '../support/quick-server.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const PRACTICE_CODE = '123456';

async function askForCode(page, typedPhone) {
  await fill(page, 'Phone number', typedPhone);
  await tap(page, 'Send code');
}

describe('signing in and starting up', needsBrowser, () => {
  let server;
  before(async () => (server = await startQuickServer()));
  after(() => server.stop());

  test('acceptance 1: first event', async (t) => {
    const page = await openApp(t, server);
    await seeTitle(page, 'Sign in');
    await assertAccessible(page);
    await askForCode(page, '0712 100 001');
    await see(page, '+255 712 100 001');
    await assertAccessible(page);
    await fill(page, '6-digit code', PRACTICE_CODE);

    await tap(page, 'Continue');
    await see(page, 'Your name is needed.');
    await fill(page, 'Your name', 'Amina');
    await tap(page, 'Continue');
    await see(page, 'No events yet');
    await assertAccessible(page);

    await tap(page, 'Create event');
    await fill(page, 'Event title', 'Amina and Juma');
    await fill(page, 'Couple or host names', 'Amina & Juma');
    await assertAccessible(page);
    await tap(page, 'Create event');

    for (const count of ['Invited: 0', 'Delivered: 0', 'Failed: 0', 'Checked in: 0', 'Contributions total: TZS 0']) {
      await page.getByRole('button', { name: count }).waitFor();
    }
    assert.equal(await page.getByRole('tab').count(), 1);
    await page.getByRole('tab', { name: 'Wedding', selected: true }).waitFor();
    await see(page, 'Practice mode: no SMS is sent');
    await assertAccessible(page);
  });

  test('a link that was opened while signed out opens after it, also after going back from a wrong number', async (t) => {
    const owner = await server.signIn('+255712100020');
    const { day } = await createWedding(owner);
    const page = await openApp(t, server, { path: dayScreen(day, 'contributions') });
    await askForCode(page, '0712 100 029');
    await fill(page, '6-digit code', PRACTICE_CODE);
    await see(page, 'Signed in as +255 712 100 029.');
    await tap(page, 'Back');
    await askForCode(page, '0712 100 020');
    await fill(page, '6-digit code', PRACTICE_CODE);
    await seeTitle(page, 'Contributions');
    await tap(page, 'Back');
    await seeTitle(page, 'Neema & Baraka');
  });

  test('a first event is made in Kiswahili, with Kiswahili cards and a number to ring', async (t) => {
    const owner = await server.signIn();
    const page = await openApp(t, server, { token: owner.token, path: '/settings' });
    await tap(page, 'Kiswahili', 'radio');
    await tap(page, 'Rudi');
    await tap(page, 'Anzisha sherehe');
    await fill(page, 'Jina la sherehe', 'Harusi ya Amina');
    await fill(page, 'Majina ya maharusi au wenyeji', 'Amina na Juma');
    await fill(page, 'Simu ya mawasiliano (si lazima)', '0712');
    await tap(page, 'Anzisha sherehe');
    await see(page, 'Namba hii ya simu ni fupi mno.');
    await fill(page, 'Simu ya mawasiliano (si lazima)', '0712 100 030');
    await tap(page, 'Anzisha sherehe');
    await seeTitle(page, 'Harusi ya Amina');
    const [{ language, contactPhone }] = await owner.ok.get('/events');
    assert.deepEqual([language, contactPhone], ['sw', '+255712100030']);
  });

  test('a wrong code counts down the tries, a spent one has expired, and a new one starts afresh', async (t) => {
    const page = await openApp(t, server);
    await askForCode(page, '0712 100 002');
    for (const [attempt, left] of ['4 tries', '3 tries', '2 tries', '1 try', 'No tries'].entries()) {
      await fill(page, '6-digit code', `00000${attempt}`);
      await see(page, `That code is wrong. ${left} left.`);
    }
    await fill(page, '6-digit code', PRACTICE_CODE);
    await see(page, 'Ask for a new code.');

    await tap(page, 'Send a new code');
    await see(page, 'A new code is on its way.');
    await server.signIn('+255712100002', 'Elsewhere');
    await fill(page, '6-digit code', PRACTICE_CODE);
    await see(page, /expired/);

    await tap(page, 'Send a new code');
    await seeNo(page, /expired/);
    await fill(page, '6-digit code', '123 456');
    await seeTitle(page, 'Your events');
  });

  test('a bad number or no network is explained, and the number stays for the next try', async (t) => {
    const page = await openApp(t, server);
    await askForCode(page, '0712 100 00');
    await see(page, 'This phone number is too short.');

    await tap(page, /^Country code/);
    await page.getByRole('searchbox').fill('ken');
    await assertAccessible(page);
    await tap(page, /Kenya/, 'radio');
    await page.context().setOffline(true);
    await askForCode(page, '0712 100 004');
    await see(page, 'Karibu could not be reached.');

    await page.context().setOffline(false);
    await tap(page, 'Send code');
    await see(page, '+254 712 100004');
    await tap(page, 'Change number');
    assert.equal(await page.getByRole('textbox').inputValue(), '0712 100 004');
  });

  test('a 401 returns to sign-in and leaves no list on the device', async (t) => {
    const host = await server.signIn('+255712100005', 'Neema');
    const event = await host.ok.post('/events', { title: 'Private party', hostNames: 'Neema' });
    const page = await openApp(t, server, { token: host.token, path: `/events/${event.id}` });
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Private party'));

    await host.ok.delete('/auth/token');
    await see(page, 'You were signed out.');
    await page.waitForFunction(() => localStorage.length === 0);

    await askForCode(page, '0712 100 005');
    await fill(page, '6-digit code', PRACTICE_CODE);
    await seeTitle(page, 'Private party');
  });

  test('the app opens on the last event, or on the switcher once that is gone', async (t) => {
    const host = await server.signIn('+255712100006', 'Zawadi');
    await host.ok.post('/events', { title: 'First wedding', hostNames: 'A & B' });
    const second = await host.ok.post('/events', { title: 'Second wedding', hostNames: 'C & D' });
    await host.ok.patch('/me', { lastEventId: second.id });
    const page = await openApp(t, server, { token: host.token });
    await seeTitle(page, 'Second wedding');

    await tap(page, 'Switch event');
    const remembered = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await tap(page, /First wedding.*Owner/);
    const { lastEventId } = await (await remembered).json();
    await page.goto('/app/');
    await seeTitle(page, 'First wedding');

    await host.ok.delete(`/events/${lastEventId}`);
    await page.goto('/app/');
    await seeTitle(page, 'Your events');
    await page.getByRole('button', { name: /Second wedding/ }).waitFor();
  });
});

test("a gateway that hangs leads to the code step, and a stranger's guesses spoil no code", needsBrowser, async (t) => {
  const gateway = await startGatewayStandIn();
  const karibu = await startLiveKaribu(gateway);
  const page = await openApp(t, { url: karibu.env.PUBLIC_URL });
  t.after(() => gateway.stop().then(karibu.stop));
  const phone = '+255712100007';
  assert.ok(karibu.waits.signInCode < 20_000, 'the app must hear from the server before it gives up');
  karibu.waits.signInCode = 200;
  gateway.onCode = () => {};

  await askForCode(page, phone);
  await seeTitle(page, 'Enter your code');
  await see(page, 'The SMS service is slow to answer. Your code may still arrive');
  await assertAccessible(page);

  const [lateCode] = await eventually(() => /^\d{6}/.exec(gateway.textsTo(phone)[0]));
  const guess = { phone, code: lateCode === '000000' ? '000001' : '000000' };
  for (let count = 0; count < 5; count += 1) await karibu.stranger.post('/auth/verify', guess);
  await fill(page, '6-digit code', lateCode);
  await seeTitle(page, 'What is your name?');
});
