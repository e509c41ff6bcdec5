import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { launchBrowser, needsBrowser, see, tap } from '../support/browser.js';
import { picture, upload } from '../support/photos.js';
import { startQuickServer } from '../support/quick-server.js';
import { createWedding } from '../support/wedding.js';

const SMALL_PHONE = { width: 360, height: 640 };
const words = (length) => 'Mwanamgeni '.repeat(length).slice(0, length);

describe("a guest's card, on a small phone with no JavaScript", needsBrowser, () => {
  let server, browser, host, page;
  before(async () => {
    [server, browser] = await Promise.all([startQuickServer(), launchBrowser()]);
    host = await server.signIn();
    page = await browser.newPage({ viewport: SMALL_PHONE, javaScriptEnabled: false });
  });
  after(() => Promise.all([browser.close(), server.stop()]));

  test('changes its language, says that they cannot come, and takes that back', async () => {
    const { day, guests } = await createWedding(host, { guests: 1 });
    const stored = async () => (await host.ok.get(`/days/${day.id}/guests`))[0];
    await page.goto(guests[0].cardUrl);
    await page.getByRole('link', { name: 'Kiswahili' }).click();
    assert.equal((await stored()).cardOpenedAt, null);

    await tap(page, 'Sitaweza kuja');
    await see(page, /^Waliokualika wanaona/);
    const { notComingAt, cardOpenedAt } = await stored();
    assert.ok(notComingAt && cardOpenedAt);
    await tap(page, 'Sasa nitaweza kuja');
    await see(page, 'Sitaweza kuja');
    assert.equal((await stored()).notComingAt, null);
  });

  for (const [what, [hostNames, label, name, venue]] of [
    ['the most text that goes under a picture', [40, 40, 60, 60].map(words)],
    ['the longest texts', [100, 100, 100, 200].map(words)],
  ]) {
    test(`shows the date and venue, then the whole QR code within one scroll, with ${what}`, async () => {
      const { event, guests } = await createWedding(host, {
        event: { hostNames },
        day: { label, venue, cardMessage: words(300) },
        guests: [{ name, phone: '0712000001' }],
      });
      await host.ok.post(`/events/${event.id}/card-image`, upload(await picture(600, 1200).jpeg().toBuffer()));
      await page.goto(guests[0].cardUrl);
      const [details, code] = await Promise.all(['dl', '.qr'].map((part) => page.locator(part).boundingBox()));
      assert.ok(details.y + details.height <= code.y);
      assert.ok(code.y + code.height <= 2 * SMALL_PHONE.height, `the code ends at ${code.y + code.height}`);
      assert.ok(code.x >= 0 && code.x + code.width <= SMALL_PHONE.width);
    });
  }
});
