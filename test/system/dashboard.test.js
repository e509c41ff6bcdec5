import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pictureForm } from '../../server/demo/picture.js';
import { needsBrowser, see, seeButton, seeNo, seeTitle, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { createWedding, sendAndSettle } from '../support/wedding.js';

const host = sharedServer();
const DAY_MS = 86_400_000;
const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

async function assertShortcutsInReach(page) {
  const tabs = await page.getByRole('tablist', { name: 'Days' }).boundingBox();
  for (const name of ['Guests', 'Invitations', 'Reminders', 'Scanner']) {
    const { y, height } = await page.getByRole('button', { name, exact: true }).boundingBox();
    assert.ok(y + height <= tabs.y, `${name} is below the fold`);
  }
}

test('the picture and the next date lead, and on the day the arrivals do', needsBrowser, async (t) => {
  const { server, owner, event, day, guests, open } = await host(t, { guests: 4 });
  const longest = { label: 'Harusi '.repeat(14), venue: 'Msasani '.repeat(25) };
  await owner.ok.patch(`/days/${day.id}`, { ...longest, startsAt: daysFromNow(20) });
  await owner.ok.post(`/events/${event.id}/days`, { type: 'other' });
  await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party', startsAt: daysFromNow(-3) });
  const upload = { method: 'POST', headers: { authorization: `Bearer ${owner.token}` }, body: await pictureForm() };
  const { cardImageKey } = await (await fetch(`${server.url}/events/${event.id}/card-image`, upload)).json();
  const picture = `img[src$="/media/${cardImageKey}"]`;

  const page = await open('/events');
  const card = page.getByRole('button', { name: /^Neema & Baraka .*Harusi · .*In 20 days$/ });
  await card.locator(picture).waitFor({ state: 'attached' });
  await card.click();
  await seeButton(page, 'On the list: 4, 6 people');
  await page.locator(picture).waitFor({ state: 'attached' });
  await see(page, '4 cards · 6 people');
  await see(page, '6 people expected');
  const tabs = await page.getByRole('tab').evaluateAll((all) => all.map((tab) => tab.ariaLabel.slice(0, 7)));
  assert.deepEqual(tabs, ['Kitchen', 'Harusi ', 'Other']);
  await assertShortcutsInReach(page);

  await sendAndSettle(owner, day, 'invite', 'not_sent', { templateId: 'custom', text: 'Karibu' });
  await owner.ok.patch(`/days/${day.id}`, { startsAt: daysFromNow(0) });
  await owner.ok.post(`/guests/${guests.find(({ partySize }) => partySize === 2).id}/checkin`, {});
  await page.reload();
  await seeButton(page, 'Checked in: 1, 2 of 6 people are in');
  await seeButton(page, 'Invited: 4, 6 people');
  await seeButton(page, 'Open the scanner');
  await assertShortcutsInReach(page);
});

test('someone who already has an event finds a team’s invitation on their dashboard', needsBrowser, async (t) => {
  const { owner, event, open } = await host(t);
  const { owner: aunt } = await host(t);
  const { event: sendOff } = await createWedding(aunt, { event: { title: 'Send-off ya Rehema' } });
  await aunt.ok.post(`/events/${sendOff.id}/members`, { phone: owner.user.phone, role: 'editor' });

  const page = await open(`/events/${event.id}`);
  await see(page, 'You are invited to help plan this event');
  await tap(page, 'Accept');
  await seeNo(page, 'You are invited');
  await tap(page, 'Switch event');
  await tap(page, /^Send-off ya Rehema .*Editor/);
  await seeTitle(page, 'Send-off ya Rehema');
});
