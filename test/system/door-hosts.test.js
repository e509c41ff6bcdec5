// What hosts do about the door.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  assertAccessible,
  confirm,
  dayScreen,
  launchBrowser,
  needsBrowser,
  see,
  seeNo,
  tap,
} from '../support/browser.js';
import { checkIn, openAs, prepareWedding, savedForOffline, seeResult, setHidden, typeCode } from '../support/gate.js';
import { startInProcess } from '../support/in-process.js';
import { eventually } from '../support/waiting.js';
import { sendAndSettle } from '../support/wedding.js';

// In this process, so that a test can put back the time at which a gate was heard.
const venue = {};
before(async () => {
  if (needsBrowser.skip) return;
  const [karibu, browser] = await Promise.all([startInProcess({ DATA_DIR: ':memory:' }), launchBrowser()]);
  const url = await karibu.app.listen({ host: '127.0.0.1', port: 0 });
  Object.assign(venue, { server: { ...karibu, url }, browser });
});
after(async () => {
  await venue.browser?.close();
  await venue.server?.stop();
});

const admit = (gate, guest, body) => gate.post(`/guests/${guest.id}/checkin`, { admitted: true, ...body });
const row = (page, name) => page.getByRole('button', { name });

test(
  'an undone check-in is green again at the gate, and a replaced card is red and logged',
  needsBrowser,
  async (t) => {
    const { day, guests, owner, scanner, stored } = await prepareWedding(venue.server);
    const gate = await openAs(t, venue, scanner);
    await checkIn(gate, guests[1], typeCode);
    const page = await openAs(t, venue, owner, { path: dayScreen(day, 'door-log') });
    await row(page, guests[1].name).click();
    await see(page, /^Checked in at \d\d:\d\d\s2 of 2 in$/);

    async function ask(action) {
      await tap(page, action);
      await see(page.getByRole('dialog'), guests[1].name);
      await confirm(page, action);
    }
    await ask('Undo check-in');
    await see(page, 'Not arrived');
    await seeResult(gate, 'green', 'On the list');
    await see(gate, '0 of 3 guests in');

    await ask('Replace card');
    await seeNo(page, guests[1].doorCode);
    const { qrToken } = (await stored())[1];
    await gate.waitForFunction((token) => JSON.stringify(localStorage).includes(token), qrToken);
    await tap(gate, 'Close result');
    await typeCode(gate, guests[1]);
    await seeResult(gate, 'red', 'This card was replaced');
    await tap(page, 'Back');
    await row(page, /This card had been replaced.*Turned away/)
      .first()
      .waitFor();
  },
);

test("a guest's page checks in part of a party, and its questions name the true number", needsBrowser, async (t) => {
  const { day, guests, owner, scanner, stored } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, owner, { path: dayScreen(day, `guests/${guests[2].id}`) });
  const question = page.getByRole('dialog');
  const inside = async () => (await stored())[2].checkedInCount;

  await tap(page, 'Check in');
  for (let step = 0; step < 3; step += 1) await tap(question, 'One fewer');
  await assertAccessible(page);
  await confirm(page, 'Check in 1 person');
  await see(page, '1 of 4 in');

  // The gate gets in between the host's tap and the server.
  await page.route(/checkin\?count=1$/, async (route) => {
    await admit(scanner, guests[2], { count: 2 });
    await route.continue();
  });
  await tap(page, 'Undo check-in');
  await see(question, '(1 person)');
  await confirm(page, 'Undo check-in');
  await see(question, 'Nothing was undone');
  await see(question, '(3 people)');
  assert.equal(await inside(), 3);
  await confirm(page, 'Cancel');

  await tap(page, 'Admit more');
  await confirm(page, 'Check in 1 person');
  await see(page, '4 of 4 in');
  await tap(page, 'Delete guest');
  await see(question, 'This guest is inside. The count loses 4 people');
  await confirm(page, 'Cancel');
  await tap(page, 'Undo check-in');
  await confirm(page, 'Undo check-in');
  await see(page, 'Not arrived');
  assert.equal(await inside(), 0);
});

test('the door log has totals, reasons and a search, and takes a walk-in back', needsBrowser, async (t) => {
  const { day, guests, owner, scanner } = await prepareWedding(venue.server);
  await admit(scanner, guests[0], { repeat: true });
  await admit(scanner, guests[2], { count: 3 });
  await admit(scanner, guests[2], { count: 3, scannedAt: new Date(Date.now() - 600_000).toISOString() });
  await owner.ok.post(`/days/${day.id}/walk-ins`, { opId: 'band', name: 'The band', count: 5 });
  const page = await openAs(t, venue, owner, { path: dayScreen(day, 'door-log') });
  await see(page, '11 of 7 people inside');
  await see(page, '1 of 3 cards · 5 people with no card · 2 people on a used or old card');
  await assertAccessible(page);

  await tap(page, 'Turned away, 1', 'radio');
  await row(page, /Asha.*that check-in had been undone/).waitFor();
  await tap(page, 'Let in twice, 2', 'radio');
  await row(page, /Wanjirũ.*3 people.*room for 1 · 2 counted apart.*Synced at.*Let in twice/).waitFor();

  await page.getByRole('searchbox').fill('wanjiru');
  await tap(page, 'All, 6', 'radio');
  await seeNo(page, 'The band');
  await page.getByRole('searchbox').fill('band');
  await row(page, /The band.*5 people.*No card/).click();
  await confirm(page, 'Undo admission');
  await see(page, /^Undone$/);
  await tap(page, 'No card, 0', 'radio');
  assert.equal(await row(page, /The band/).count(), 0);
  assert.equal((await owner.ok.get(`/days/${day.id}/summary`)).walkIns, 0);
});

test('hosts see a silent gate, and are warned before they remind, move, remove or delete', needsBrowser, async (t) => {
  const { event, day, kitchen, owner, scanner, addScanner } = await prepareWedding(venue.server);
  await sendAndSettle(owner, day, 'invite', 'not_sent');
  const [silent, heard] = [await addScanner({ name: 'Pendo' }), await addScanner({ name: 'Baraka' })];
  await owner.ok.post(`/events/${event.id}/members`, { phone: '0712300001', role: 'scanner', dayIds: [day.id] });
  for (const gate of [silent, heard]) await gate.ok.get(`/days/${day.id}/scan-roster`);
  const lastHeard = (gate, interval) =>
    venue.server.db.run('update gates set last_seen_at = clock() + $2::interval where member_id = $1', [
      gate.member.id,
      interval,
    ]);
  await lastHeard(silent, '-61 seconds');
  await lastHeard(heard, '1 hour');

  const page = await openAs(t, venue, owner, { path: `/events/${event.id}` });
  await see(page, 'Has never opened the door');
  await see(page, /^PendoLast heard at .*Ready$/);
  await owner.ok.patch(`/days/${day.id}`, { startsAt: new Date(Date.now() - 600_000).toISOString() });
  await page.reload();
  const gates = [
    `${scanner.user.displayName}Has never opened the door`,
    /^PendoLast heard at .*Silent$/,
    /^BarakaLast heard at .*In touch$/,
    '+255 712 300 001Invited, not joined yet',
  ];
  for (const gate of gates) await see(page, gate);
  await tap(page, 'Door log');
  for (const gate of gates) await see(page, gate);

  await page.goto(`/app${dayScreen(day, 'send?kind=reminder&audience=not_arrived')}`);
  await see(
    page,
    /^A gate is silent, so some of these guests may be inside already\. Pendo was last heard at [^.]+\.$/,
  );

  const warning = /^Check-ins for Wedding may still be waiting on a phone\..* Pendo was last heard/;
  await page.goto(`/app/events/${event.id}/team/${silent.member.id}`);
  await tap(page, kitchen.label, 'checkbox');
  assert.equal(await page.getByText(warning).count(), 0);
  await tap(page, 'Wedding', 'checkbox');
  await see(page, warning);
  await tap(page, 'Wedding', 'checkbox');
  await tap(page, kitchen.label, 'checkbox');
  await tap(page, 'Remove from team');
  await see(page.getByRole('dialog'), warning);

  await page.goto(`/app/events/${event.id}`);
  await tap(page, 'Dismiss the alarm about Pendo');
  await see(page, /^PendoLast heard at .*Not at the door$/);

  await page.goto(`/app/events/${event.id}/edit`);
  await tap(page, 'Delete event');
  await see(page.getByRole('dialog'), /waiting on 2 phones\. They are counted only if you restore the event/);
});

test('the gate, the dashboard and the log show one head count, and the log leads', needsBrowser, async (t) => {
  const { event, day, guests, owner, scanner, addScanner } = await prepareWedding(venue.server);
  await owner.ok.patch(`/days/${day.id}`, { startsAt: new Date().toISOString() });
  for (const name of ['Pendo', 'Baraka', 'Eli'])
    await (await addScanner({ name })).ok.get(`/days/${day.id}/scan-roster`);
  await venue.server.db.run("update gates set last_seen_at = clock() - interval '2 minutes'");
  const gate = await openAs(t, venue, scanner);
  await see(gate, '0 of 7 people');
  await owner.ok.patch(`/guests/${guests[0].id}`, { notComing: true });
  for (let twice = 0; twice < 2; twice += 1) await admit(owner, guests[1]);
  await owner.ok.post(`/days/${day.id}/walk-ins`, { opId: 'driver', name: 'Driver', count: 1 });
  await see(gate, '5 of 6 people');

  const page = await openAs(t, venue, owner, { path: `/events/${event.id}`, viewport: { width: 320, height: 568 } });
  await see(page, '5 of 6 people');
  await page.goto(`/app${dayScreen(day, 'door-log')}`);
  await see(page, '5 of 6 people');
  await see(page, 'Silent: Pendo, Baraka and Eli');
  const [line, foot] = await Promise.all(
    [page.getByText('Driver'), row(page, 'Print list')].map((each) => each.boundingBox()),
  );
  assert.ok(line.y + line.height < foot.y, 'the newest line is in view');
  await tap(page, /Silent: /);
  await tap(page.getByRole('dialog'), 'Dismiss the alarm about Eli');
  await see(page, 'Silent: Pendo and Baraka');
});

test('a phone that leaves the door, in any way, raises no alarm', needsBrowser, async (t) => {
  const { day, owner, scanner } = await prepareWedding(venue.server);
  await owner.ok.patch(`/days/${day.id}`, { startsAt: new Date().toISOString() });
  const page = await openAs(t, venue, scanner);
  const seeState = (state) =>
    eventually(async () => assert.equal((await owner.ok.get(`/days/${day.id}/gates`))[0].state, state));
  for (const [leave, comeBack] of [
    [() => tap(page, 'Menu'), () => tap(page, 'Back')],
    [() => setHidden(page, true), () => page.reload()],
    [() => page.goto('about:blank'), () => null],
  ]) {
    await seeState('at_door');
    await leave();
    await seeState('away');
    await comeBack();
  }
});

test('a host who has the guest list open and goes offline finds the door ready', needsBrowser, async (t) => {
  const { event, day, guests, owner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, owner, { path: `/events/${event.id}`, serviceWorkers: 'allow' });
  await tap(page, 'Guests');
  await savedForOffline(page);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/head')));
  const gates = await owner.ok.get(`/days/${day.id}/gates`);
  assert.ok(!gates.some(({ userId }) => userId === owner.user.id), 'a saved list makes nobody a gate');

  await page.context().setOffline(true);
  await tap(page, 'Back');
  await tap(page, 'Scanner');
  await see(page, 'Ready offline, 3 guests');
  await checkIn(page, guests[0], typeCode);
});

test('the printed list is alphabetical, holds no phone, and keeps names as text', needsBrowser, async (t) => {
  const names = ['Zawadi', '<img src=x> & "Sons"', 'émile', 'Asha', 'Frank'];
  const rows = names.map((name, index) => ({
    name,
    phone: index ? `+25571200000${index}` : null,
    partySize: index + 1,
  }));
  const { event, day, guests, owner } = await prepareWedding(venue.server, rows);
  const page = await openAs(t, venue, owner, { path: `/events/${event.id}/days/${day.id}/door-log` });
  await page.addInitScript(() => (window.print = () => (window.top.printed = document)));
  await page.reload();
  await tap(page, 'Print list');

  await page.waitForFunction(() => window.printed);
  const printed = await page.evaluate(() =>
    [...window.printed.querySelectorAll('tbody tr')].map(({ cells }) => [...cells].map((cell) => cell.textContent)),
  );
  const expected = [1, 3, 2, 4, 0].map((at) => [names[at], String(at + 1), guests[at].doorCode, '☐']);
  assert.deepEqual(printed, expected);
});
