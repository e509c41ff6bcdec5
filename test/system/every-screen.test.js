// Every screen of the app and the card page, on the narrowest phone and with the longest names.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { root } from '../../scripts/run.js';
import { assertAccessible, fill, needsBrowser, see, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { newPhone } from '../support/client.js';
import { startQuickServer } from '../support/quick-server.js';
import { ownWords } from '../support/sends.js';
import { addMember, createWedding, order, sendAndSettle } from '../support/wedding.js';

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
  [EVENT]: '1 guest not reached',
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
  [`${DAY}/contributions`]: 'Pledged',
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

/** A wedding with something on every screen → `{owner, guest, addressOf(route)}`. */
async function fullWedding(server) {
  const owner = await server.signIn();
  const { event, day, guests } = await createWedding(owner, {
    event: { title: longName('Title'), hostNames: longName('Hosts') },
    day: { label: longName('Day'), venue: longName('Venue'), cardMessage: longName('Message') },
    guests: [
      { name: longName('Asha'), phone: '+255712000001', partySize: 4 },
      { name: longName('Juma'), phone: '+00012345' },
    ],
  });
  const [guest] = guests;
  const batch = await sendAndSettle(owner, day, 'invite', 'not_sent', { templateId: 'custom', text: 'Karibu {name}' });
  await owner.ok.post(`/guests/${guest.id}/checkin`, { count: 2 });
  const planned = order('reminder', 'all', { ...ownWords(longName('Words')), when: { daysBefore: 1, time: '18:00' } });
  await owner.ok.post(`/days/${day.id}/sends`, planned);
  const pledge = { kind: 'pledge', amount: '999999999', guestId: guest.id };
  const contribution = await owner.ok.post(`/days/${day.id}/contributions`, pledge);
  const { member } = await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id] });
  await owner.ok.patch('/me', { lastEventId: event.id });
  const rows = { eventId: event, dayId: day, guestId: guest, memberId: member, contributionId: contribution };
  const addressOf = (route) =>
    route.replace(/\[(\w+)\]/g, (_, name) => rows[name].id).replace(/progress$/, `$&?send=${batch.sendId}`);
  return { owner, guest, addressOf };
}

test('no route of the app is left out here', () => {
  const routes = readdirSync(join(root, 'mobile/app'), { recursive: true })
    .filter((file) => file.endsWith('index.js'))
    .map((file) => dirname(sep + file).replaceAll(sep, '/'));
  assert.deepEqual(routes.sort(), [...Object.keys(SCREENS), ...BEFORE_THE_FIRST_EVENT].sort());
});

describe('axe-core finds nothing serious, and no text is cut off', needsBrowser, () => {
  let server, wedding;
  before(async () => {
    server = await startQuickServer();
    wedding = await fullWedding(server);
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
