import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { parse } from 'acorn';
import { REPORTING_SCRIPT } from '../../server/cards/opening.js';
import { assertAccessible, launchBrowser, needsBrowser, see, seeButton, tap } from '../support/browser.js';
import { inWideType, longText } from '../support/card-page.js';
import { picture, upload } from '../support/photos.js';
import { startQuickServer } from '../support/quick-server.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const SMALL_PHONE = { width: 320, height: 568 };
const ASHA = { name: 'Asha Mushi', phone: '0712000001', partySize: 3 };

describe("a guest's card, on a small phone", needsBrowser, () => {
  let server, browser, host;
  before(async () => {
    [server, browser] = await Promise.all([startQuickServer(), launchBrowser()]);
    host = await server.signIn();
  });
  after(() => Promise.all([browser.close(), server.stop()]));

  async function newPage(t, options) {
    const page = await browser.newPage({ viewport: SMALL_PHONE, ...options });
    t.after(() => page.close());
    return page;
  }

  async function invite(wedding) {
    const { day, guests } = await createWedding(host, { guests: [ASHA], ...wedding });
    return { day, ...guests[0], stored: () => host.ok.get(`/guests/${guests[0].id}`) };
  }

  test('changes its language, takes each answer and saves both files, with no JavaScript', async (t) => {
    const { cardUrl, doorCode, stored } = await invite();
    const page = await newPage(t, { javaScriptEnabled: false });
    await page.goto(cardUrl);
    await tap(page, 'Kiswahili', 'link');
    for (const [link, file] of [
      ['Hifadhi picha ya QR', `karibu-${doorCode}.png`],
      ['Weka kwenye kalenda', 'karibu.ics'],
    ]) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(page, link, 'link')]);
      assert.equal(download.suggestedFilename(), file);
    }
    assert.equal((await stored()).cardOpenedAt, null);

    await page.getByLabel('Mtakuwa wangapi?').selectOption('2');
    await tap(page, 'Nitakuja');
    await see(page, /wanatarajia watu 2/);
    const { comingCount, cardOpenedAt } = await stored();
    assert.deepEqual([comingCount, Boolean(cardOpenedAt)], [2, true]);

    await page.getByRole('button', { name: 'Sitaweza kuja' }).press('Enter');
    await see(page, /hutaweza kuja\./);
    assert.ok((await stored()).notComingAt);
    await page.getByRole('button', { name: 'Sasa nitaweza kuja' }).press('Enter');
    await see(page, /wanatarajia watu 3/);
  });

  test('ignores a tap on the button that an answer has just put under the finger', async (t) => {
    const page = await newPage(t);
    // Holds the page at its first moment, however slow this machine is.
    await page.route('**/c/*', async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace('</style>', 'button{animation-play-state:paused!important}</style>');
      await route.fulfill({ response, body });
    });
    const { cardUrl, stored } = await invite();
    await page.goto(`${cardUrl}#reminders`);
    const stop = page.getByRole('button', { name: 'Stop reminders' });
    await assert.rejects(stop.click({ timeout: 500 }));
    await stop.evaluate((button) => button.getAnimations()[0].finish());
    await stop.click();
    await seeButton(page, 'Get reminders again');
    assert.ok((await stored()).optedOutAt);
  });

  test('is opened by a browser as old as Opera Mini', async (t) => {
    parse(REPORTING_SCRIPT, { ecmaVersion: 3 });
    const { cardUrl, stored } = await invite();
    const page = await newPage(t);
    await page.addInitScript(() => {
      for (const name of ['currentScript', 'hidden']) Object.defineProperty(document, name, { value: undefined });
      window.fetch = undefined;
    });
    await page.goto(cardUrl);
    await eventually(async () => assert.ok((await stored()).cardOpenedAt));
  });

  test('shows the new venue when a forgotten tab comes back into view, and only then counts it as told', async (t) => {
    const { day, cardUrl, stored } = await invite();
    const page = await newPage(t);
    await Promise.all([page.waitForResponse(/opened/), page.goto(`${cardUrl}#coming`)]);
    await host.ok.patch(`/days/${day.id}`, { venue: 'Mlimani City' });
    assert.deepEqual((await stored()).outdated, ['venue']);

    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await see(page, 'Mlimani City');
    assert.equal(page.url(), cardUrl);
    await eventually(async () => assert.deepEqual((await stored()).outdated, []));
  });

  test('can be read and used by all, before and after each answer', async (t) => {
    const { cardUrl } = await invite({ day: { cardMessage: 'Ramani: maps.app.goo.gl/Ab1' } });
    const page = await newPage(t);
    await page.goto(cardUrl);
    await assertAccessible(page);
    for (const [answer, told] of [
      ['I am coming', 'You are coming'],
      ['I cannot come', 'You cannot come'],
    ]) {
      await tap(page, answer);
      await page.getByRole('link', { name: told }).waitFor();
      await assertAccessible(page);
    }
    const heights = await page.$$eval('nav a, button, select, .button', (all) => all.map((each) => each.offsetHeight));
    assert.ok(Math.min(...heights) >= 44, `${heights}`);
  });

  // The first four are the most text that is set in each of the two larger sizes of type.
  for (const lengths of [
    [66, 5, 5, 6, 6],
    [5, 5, 5, 95, 100],
    [100, 5, 5, 10, 100],
    [5, 5, 100, 100, 200],
    [100, 100, 100, 100, 200],
  ]) {
    test(`shows the date and venue, then the whole QR code within one scroll, with texts of ${lengths}`, async (t) => {
      const [title, hostNames, label, name, venue] = lengths.map(longText);
      const { day, cardUrl } = await invite({
        event: { title, hostNames: hostNames.replace('M', 'N') },
        day: { label, venue, cardMessage: 'w'.repeat(300) },
        guests: [{ ...ASHA, name }],
      });
      const page = await newPage(t);
      async function assertFits() {
        await page.goto(cardUrl);
        await inWideType(page);
        const [details, code, foot] = await Promise.all(
          ['dl', '.qr', '.foot'].map((part) => page.locator(part).boundingBox()),
        );
        const end = code.y + code.height;
        assert.ok(details.y + details.height <= code.y && Math.round(end) <= Math.round(foot.y));
        assert.ok(end <= 2 * SMALL_PHONE.height, `the code ends at ${end}`);
        assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), SMALL_PHONE.width);
      }
      await assertFits();
      await host.ok.post(`/events/${day.eventId}/card-image`, upload(await picture(600, 1200).jpeg().toBuffer()));
      await assertFits();
    });
  }
});
