import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayScreen, needsBrowser, see, seeButton, seeNo, seeTitle, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { eventually } from '../support/waiting.js';
import { addMember, createWedding, sendAndSettle } from '../support/wedding.js';

const host = sharedServer();
const POLL_MS = 5_000;

/** Opens `path` under a clock that the test can move, and waits for the first poll → `{page, afterPoll(change)}`. */
async function openFollowing(open, path, client) {
  const page = await open('/settings', client);
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/changes'), page.goto(`/app${path}`)]);
  return { page, afterPoll: (change) => change.then(() => page.clock.fastForward(POLL_MS)) };
}

const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("open screens follow the team's changes, and a removed editor's phone is wiped", needsBrowser, async (t) => {
  const { server, open, owner, event, day, guests } = await host(t, { guests: 2 });
  const scanner = await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id] });
  const own = await createWedding(scanner, { event: { title: 'Their own' } });
  const member = `/events/${event.id}/members/${scanner.member.id}`;
  const { page, afterPoll } = await openFollowing(open, dayScreen(day, 'door'), scanner);
  await see(page, 'Door code');

  await afterPoll(owner.ok.patch(member, { role: 'editor' }));
  await tap(page, 'Back');
  await afterPoll(owner.ok.patch(`/days/${day.id}`, { venue: 'Diamond Jubilee Hall' }));
  await see(page, 'Diamond Jubilee Hall');
  await afterPoll(owner.ok.post(`/events/${event.id}/days`, { type: 'send_off' }));
  await page.getByRole('tab', { name: 'Send-off' }).waitFor();

  await tap(page, 'Team');
  await see(page, 'Only the owner can change a role');
  await afterPoll(owner.ok.patch(member, { role: 'owner' }));
  await seeNo(page, 'Only the owner can change a role');
  const formerOwner = (await owner.ok.get(`/events/${event.id}/members`)).find(
    ({ userId }) => userId === owner.user.id,
  );
  await afterPoll(scanner.ok.patch(`/events/${event.id}/members/${formerOwner.id}`, { role: 'owner' }));
  await see(page, 'Only the owner can change a role');

  await tap(page, 'Back');
  await tap(page, 'Guests');
  const secrets = [
    guests[0].phone,
    guests[0].cardUrl,
    guests[0].qrToken,
    guests[0].name,
    'Diamond Jubilee',
    owner.user.phone,
  ];
  const secretsStored = async () => {
    const stored = await storedOn(page);
    return secrets.filter((secret) => stored.includes(secret));
  };
  await eventually(async () => assert.deepEqual(await secretsStored(), secrets));
  await afterPoll(owner.ok.patch(member, { role: 'scanner', dayIds: [day.id] }));
  await see(page, 'Door code');
  await eventually(async () => assert.deepEqual(await secretsStored(), [guests[0].qrToken, guests[0].name]));

  await afterPoll(owner.ok.patch(member, { role: 'editor' }));
  await tap(page, 'Back');
  await tap(page, 'Guests');
  await eventually(async () => assert.ok((await secretsStored()).includes(guests[0].phone)));
  await afterPoll(owner.ok.delete(member));
  await seeTitle(page, 'Your events');
  await eventually(async () => assert.deepEqual(await secretsStored(), []));
  assert.ok((await storedOn(page)).includes(own.event.title));
});

test('a guest list at rest only polls, and downloads no more than the rows that change', needsBrowser, async (t) => {
  const { open, owner, day, guests } = await host(t, { guests: 300 });
  const { page, afterPoll } = await openFollowing(open, dayScreen(day, 'guests'));
  await see(page, guests[0].name);
  await page.waitForLoadState('networkidle');
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  for (let polls = 0; polls < 3; polls += 1)
    await Promise.all([page.waitForResponse('**/changes?*'), page.clock.fastForward(POLL_MS)]);
  assert.deepEqual(new Set(asked), new Set(['/changes']));

  const nextList = (work) => Promise.all([page.waitForResponse('**/guests'), work]).then(([answer]) => answer);
  const diff = await nextList(afterPoll(sendAndSettle(owner, day, 'invite', guests.slice(0, 2))));
  assert.equal(diff.status(), 226);
  assert.equal((await diff.json()).length, 3);
  await page.getByRole('button', { name: new RegExp(`${guests[1].name}.*Delivered`) }).waitFor();

  // What changes with time alone is found by asking again each minute.
  assert.equal((await nextList(page.clock.fastForward(60_000))).status(), 304);
});

test('pulling a screen down reads it again, with no poll to help', needsBrowser, async (t) => {
  const { open, owner, event, day } = await host(t);
  const gifts = `/days/${day.id}/contributions`;
  await owner.ok.post(gifts, { kind: 'cash', amount: 50_000, contributorName: 'Juma' });
  const page = await open(`/events/${event.id}`);
  await page.route('**/changes*', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Busy' } }),
  );
  const touchScreen = await page.context().newCDPSession(page);
  async function pull() {
    const touch = (type, ...ys) =>
      touchScreen.send('Input.dispatchTouchEvent', { type, touchPoints: ys.map((y) => ({ x: 200, y })) });
    await page.getByRole('progressbar', { name: 'Refreshing' }).waitFor({ state: 'detached' });
    await touch('touchStart', 200);
    for (const y of [240, 300, 360]) await touch('touchMove', y);
    await page.getByRole('progressbar', { name: 'Refreshing' }).waitFor();
    await touch('touchEnd');
  }

  await seeButton(page, /^Contributions total: TZS 50,000/);
  await owner.ok.post(gifts, { kind: 'pledge', amount: 20_000, contributorName: 'Rose' });
  await pull();
  await tap(page, /^Contributions total: TZS 70,000/);
  await see(page, 'Rose');

  await owner.ok.post(gifts, { kind: 'item', amount: 800_000, contributorName: 'Mjomba' });
  await pull();
  await see(page, /Received\s*TZS 50,000\s*Items, by value\s*TZS 800,000/);
  await see(page.getByRole('group', { name: 'Total' }), '870,000');

  for (const { id } of await owner.ok.get(gifts)) await owner.ok.delete(`/contributions/${id}`);
  await pull();
  await see(page, 'No contributions yet');
  await owner.ok.post(gifts, { kind: 'cash', amount: 5_000, contributorName: 'Bibi' });
  await pull();
  await see(page, 'Bibi');
});
