import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertAccessible, confirm, fill, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { choose, confirmation, loseAnswer, scriptedScreens, sendSizes, sendWith } from '../support/sending.js';

const SENDS = '**/days/*/sends';

// Reminders show a repeat best, since nothing but the key stops a second one.
describe('nobody is texted twice', needsBrowser, () => {
  const start = scriptedScreens();

  async function confirmingReminders(t, earlier = 0) {
    const wedding = await start(t, { guests: 3 });
    await wedding.invite();
    for (let sent = 0; sent < earlier; sent += 1) await wedding.remind('all');
    const page = await wedding.open('send?kind=reminder');
    await tap(page, 'Send to 3 guests');
    return { ...wedding, page, sheet: await confirmation(page, 'Send 3 reminders?') };
  }

  test('Send is tapped twice', async (t) => {
    const { host, day, page, sheet } = await confirmingReminders(t);
    await sheet.getByRole('button', { name: 'Send now' }).evaluate((button) => [button.click(), button.click()]);
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await sendSizes(host, day), [3, 3]);
  });

  test('the answer is lost once, and the app asks again by itself', async (t) => {
    const { host, day, page, sheet } = await confirmingReminders(t);
    await page.route(SENDS, loseAnswer, { times: 1 });
    await tap(sheet, 'Send now');
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await sendSizes(host, day), [3, 3]);
  });

  test('every answer is lost until the host tries again, though that send left nobody to remind', async (t) => {
    const { host, day, page, sheet } = await confirmingReminders(t, 2);
    await page.route(SENDS, loseAnswer);
    await tap(sheet, 'Send now');
    await see(sheet, 'Nobody will get it twice.');
    await page.unroute(SENDS);
    await see(page, 'Nobody here can get another reminder today.');
    await tap(sheet, 'Try again');
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await sendSizes(host, day), [3, 3, 3, 3]);
  });

  test('nothing new is sent past a send in doubt, until it is discarded', async (t) => {
    const { host, day, page, sheet } = await confirmingReminders(t);
    await page.route(SENDS, (route) => route.fulfill({ status: 403, contentType: 'text/html', body: 'Wi-Fi sign-in' }));
    await tap(sheet, 'Send now');
    await tap(sheet, 'Finish later');
    await page.unroute(SENDS);
    await see(page, 'Finish or discard it before you send anything new.');
    await seeNo(page, 'Send to 3 guests');

    await tap(page, 'Discard');
    await see(page, '3 guests may be left without it.');
    await confirm(page, 'Discard');
    await sendWith(page, 'Send to 3 guests', 'Send 3 reminders?');
    assert.deepEqual(await sendSizes(host, day), [3, 3]);
  });

  test('a send that was cut off shows its text and audience, skips who has arrived since, and leaves no form behind', async (t) => {
    const { host, guests, invite, open, texts, mendNetwork } = await start(t, { guests: 3 });
    await invite();
    mendNetwork();
    const page = await open('reminders');
    await tap(page, 'Send a reminder');
    await choose(page, 'To', 'Not yet arrived, 3 guests');
    await choose(page, 'Message', 'Own words');
    await fill(page, 'Your message', 'We are waiting for you');
    await page.route(SENDS, (route) => route.abort());
    await tap(page, 'Send to 3 guests');
    await tap(await confirmation(page, 'Send it to 3 guests?'), 'Send now');
    await tap(page, 'Finish later');
    await page.unroute(SENDS);
    await host.ok.post(`/guests/${guests[0].id}/checkin`);

    await tap(page, 'Finish sending');
    const sheet = await confirmation(page, 'Finish sending?');
    await see(sheet, /^We are waiting for you/);
    await see(sheet, 'Not yet arrived');
    await see(sheet, guests.map(({ name }) => name).join(', '));
    await assertAccessible(page);
    await tap(sheet, 'Send now');
    await see(page, '2 of 2 delivered');
    await see(page, 'They no longer belong to this audience.');
    assert.equal(texts().length, 2);
    await tap(page, 'Back');
    await seeTitle(page, 'Reminders');
  });
});
