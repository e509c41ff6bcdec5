// What hosts do about the door.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsBrowser, see, seeNo, tap } from '../support/browser.js';
import { checkIn, openAs, prepareWedding, seeResult, shareVenue, typeCode } from '../support/gate.js';

const venue = shareVenue();

test('an undone check-in is green again at the gate, and a replaced card is red', needsBrowser, async (t) => {
  const { event, day, guests, owner, scanner } = await prepareWedding(venue.server);
  const gate = await openAs(t, venue, scanner);
  await checkIn(gate, guests[1], typeCode);
  const page = await openAs(t, venue, owner, { path: `/events/${event.id}/days/${day.id}/door-log` });
  await page.getByRole('button', { name: guests[1].name }).click();
  await see(page, /^Checked in at \d\d:\d\d\s2 of 2 in$/);

  async function confirm(action) {
    await tap(page, action);
    await see(page.getByRole('dialog'), guests[1].name);
    await tap(page.getByRole('dialog'), action);
  }
  await confirm('Undo check-in');
  await see(page, 'Not arrived');
  await see(gate, '0 of 3 guests in');
  await typeCode(gate, guests[1]);
  await seeResult(gate, 'green', 'On the list');

  await confirm('Replace card');
  await seeNo(page, guests[1].doorCode);
  await seeResult(gate, 'red', /Not on (this day's|the) list/);
});

test('the printed list is alphabetical, holds no phone, and keeps names as text', needsBrowser, async (t) => {
  const names = ['Zawadi', '<img src=x> & "Sons"', 'émile', 'Asha', 'Frank'];
  const rows = names.map((name, index) => ({ name, phone: `+25571200000${index}`, partySize: index + 1 }));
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
