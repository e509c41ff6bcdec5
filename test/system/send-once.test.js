import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { batchSizes, confirmation, openDayScreen, sendWith } from '../support/sending.js';
import { startServer } from '../support/server.js';
import { createWedding, sendAndSettle } from '../support/wedding.js';

const SENDS = '**/days/*/messages';

async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

// Reminders show a repeat best, since nothing but the key stops a second one.
describe('nobody is texted twice', needsBrowser, () => {
  let server, host;
  before(async () => {
    server = await startServer();
    host = await server.signIn();
  });
  after(() => server.stop());

  async function confirmingReminders(t) {
    const { day } = await createWedding(host, { guests: 3 });
    await sendAndSettle(host, day, 'invite', 'not_sent');
    const page = await openDayScreen(t, { server, host, day, screen: 'send?kind=reminder' });
    await tap(page, 'Send to 3 guests');
    return { day, page, sheet: await confirmation(page, 'Send 3 reminders?') };
  }

  test('Send is tapped twice', async (t) => {
    const { day, page, sheet } = await confirmingReminders(t);
    await sheet.getByRole('button', { name: 'Send now' }).evaluate((button) => [button.click(), button.click()]);
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await batchSizes(host, day), [3, 3]);
  });

  test('the answer is lost once, and the app asks again by itself', async (t) => {
    const { day, page, sheet } = await confirmingReminders(t);
    await page.route(SENDS, loseAnswer, { times: 1 });
    await tap(sheet, 'Send now');
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await batchSizes(host, day), [3, 3]);
  });

  test('every answer is lost until the host tries again', async (t) => {
    const { day, page, sheet } = await confirmingReminders(t);
    await page.route(SENDS, loseAnswer);
    await tap(sheet, 'Send now');
    await see(sheet, 'Nobody will get it twice.');
    await page.unroute(SENDS);
    await tap(sheet, 'Try again');
    await see(page, '3 of 3 delivered');
    assert.deepEqual(await batchSizes(host, day), [3, 3]);
  });

  test('nothing new is sent past a send in doubt, until it is discarded', async (t) => {
    const { day, page, sheet } = await confirmingReminders(t);
    await page.route(SENDS, (route) => route.fulfill({ status: 403, contentType: 'text/html', body: 'Wi-Fi sign-in' }));
    await tap(sheet, 'Send now');
    await tap(sheet, 'Finish later');
    await page.unroute(SENDS);
    await see(page, 'Finish or discard the earlier send first.');
    await seeButton(page, 'Send to 3 guests', { disabled: true });

    await tap(page, 'Discard');
    await see(page, '3 guests may be left without this reminder.');
    await tap(page.getByRole('dialog'), 'Discard');
    await sendWith(page, 'Send to 3 guests', 'Send 3 reminders?');
    assert.deepEqual(await batchSizes(host, day), [3, 3]);
  });

  test('the app is closed between two batches, and offers to finish', async (t) => {
    const { event, day } = await createWedding(host, { guests: 700 });
    const first = await openDayScreen(t, { server, host, day, screen: 'send?kind=invite' });
    const isSecondBatch = (request) =>
      request.url().endsWith('/messages') && request.postDataJSON().guestIds.length === 200;
    await first.route(SENDS, (route) => (isSecondBatch(route.request()) ? undefined : route.continue()));
    const stuck = first.waitForRequest(isSecondBatch);
    await tap(first, 'Send to 700 guests');
    await tap(await confirmation(first, 'Send 700 invitations?'), 'Send now');
    await stuck;
    await first.close();
    assert.deepEqual(await batchSizes(host, day), [500]);

    const page = await first.context().newPage();
    await page.goto(`/app/events/${event.id}`);
    await see(page, /You started 700 invitations .* and 200 may not have gone/);
    await assertAccessible(page);
    await tap(page, 'Finish sending');
    await see(page, '700 of 700 delivered');
    await tap(page, 'Back');
    await seeButton(page, /^Delivered: 700/);
    await seeNo(page, 'A send is not finished');
    assert.deepEqual(await batchSizes(host, day), [500, 200]);
  });
});
