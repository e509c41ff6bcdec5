// Every screen of the app and the card page, on the narrowest phone and with the longest names.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, fill, needsBrowser, see, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { newPhone } from '../support/client.js';
import { fullWedding, ROUTES } from '../support/full-wedding.js';
import { startQuickServer } from '../support/quick-server.js';

const NARROW = { width: 320, height: 640 };
const [EVENT, DAY] = ['/events/[eventId]', '/events/[eventId]/days/[dayId]'];
const longName = (start) => `${start} `.padEnd(100, 'W');

/** Each route of a signed-in host, and words that show once it has loaded. */
const SCREENS = {
  '/': 'Contributions total',
  '/events': 'Current',
  '/events/new': 'Event title',
  '/events/door-menu': 'All my events',
  '/settings': 'Default event',
  [EVENT]: '1 guest may not have their card',
  [`${EVENT}/edit`]: 'Delete event',
  [`${EVENT}/new-day`]: 'Card message',
  [`${EVENT}/door`]: 'The camera is not allowed',
  [`${EVENT}/team`]: 'Scanner',
  [`${EVENT}/team/invite`]: 'Role',
  [`${EVENT}/team/[memberId]`]: 'Days at the door',
  [`${DAY}/edit`]: 'Card message',
  [`${DAY}/guests`]: '2 of 4 in',
  [`${DAY}/guests/new`]: 'Party size',
  [`${DAY}/guests/paste`]: 'One guest a line',
  [`${DAY}/guests/contacts`]: 'A browser has no contacts',
  [`${DAY}/guests/[guestId]`]: '/c/',
  [`${DAY}/invitations`]: 'Invitation to 2 guests',
  [`${DAY}/reminders`]: 'Would reach',
  [`${DAY}/send`]: 'Too long',
  [`${DAY}/progress`]: '1 of 2 delivered',
  [`${DAY}/not-reached`]: 'Fix number',
  [`${DAY}/door`]: 'Ready offline',
  [`${DAY}/door-log`]: 'Checked in',
  [`${DAY}/contributions`]: 'Still owed',
  [`${DAY}/contributions/new`]: 'Currency',
  [`${DAY}/contributions/[contributionId]`]: 'Delete contribution',
};
const BEFORE_THE_FIRST_EVENT = ['/sign-in', '/profile'];

/** In the page: the texts that reach past the window's side, outside the strips that scroll sideways. */
function textsCutOff() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], h1, h2, p, dd')]
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(text))
    .map((text) => text.textContent);
}

async function inspect(page, words) {
  await see(page, words);
  await assertAccessible(page);
  assert.deepEqual(await page.evaluate(textsCutOff), []);
}

test('no route of the app is left out here', () => {
  assert.deepEqual([...ROUTES].sort(), [...Object.keys(SCREENS), ...BEFORE_THE_FIRST_EVENT].sort());
});

describe('axe-core finds nothing serious, and no text is cut off', needsBrowser, () => {
  let server, wedding;
  before(async () => {
    server = await startQuickServer();
    wedding = await fullWedding(server, { named: longName });
  });
  after(() => server.stop());

  test('before the first event', async (t) => {
    const page = await openApp(t, server, { viewport: NARROW });
    await inspect(page, 'Country code');
    await fill(page, 'Phone number', newPhone());
    await tap(page, 'Send code');
    await inspect(page, 'Enter your code');
    await fill(page, '6-digit code', '123456');
    await inspect(page, 'What is your name?');
    await fill(page, 'Your name', 'Amina');
    await tap(page, 'Continue');
    await inspect(page, 'No events yet');
    await page.goto('/app/no-such-screen');
    await inspect(page, 'There is no such page');
  });

  test("on a host's screens and a guest's card", async (t) => {
    const page = await openApp(t, server, { token: wedding.owner.token, viewport: NARROW });
    for (const [route, words] of Object.entries(SCREENS)) {
      await t.test(route, async () => {
        await page.goto(`/app${wedding.addressOf(route)}`);
        await inspect(page, words);
      });
    }
    await t.test('the card page', async () => {
      await page.goto(wedding.guest.cardUrl);
      await inspect(page, 'Admits 4 people');
      await page.goto(wedding.guest.cardUrl.replace(/\w+$/, 'nosuchcard00'));
      await inspect(page, 'Karibu');
    });
  });
});
