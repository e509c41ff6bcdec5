import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { pictureForm } from '../../server/demo/picture.js';
import { RESULTS } from '../../server/sms/results.js';
import { assertAccessible, needsBrowser, see, seeButton, seeNo, seeTitle, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { scriptedScreens } from '../support/sending.js';
import { addMember, createWedding, sendAndSettle } from '../support/wedding.js';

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
  await owner.ok.patch(`/guests/${guests.find(({ partySize }) => partySize === 1).id}`, { notComing: true });
  await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id] });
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
  await see(page, '5 people expected · 1 guest cannot come');
  const tabs = await page.getByRole('tab').evaluateAll((all) => all.map((tab) => tab.ariaLabel.slice(0, 7)));
  assert.deepEqual(tabs, ['Kitchen', 'Harusi ', 'Other']);
  await assertShortcutsInReach(page);
  await assertAccessible(page);

  await sendAndSettle(owner, day, 'invite', 'not_sent', { templateId: 'custom', text: 'Karibu' });
  await owner.ok.patch(`/days/${day.id}`, { startsAt: daysFromNow(0) });
  await owner.ok.post(`/guests/${guests.find(({ partySize }) => partySize === 2).id}/checkin`, {});
  await page.reload();
  await seeButton(page, 'Checked in: 1 of 4 cards, 2 of 5 people are in');
  await seeButton(page, 'Invited: 4, 6 people');
  await seeButton(page, 'Open the scanner');
  await see(page, 'Zawadi scanner');
  await assertShortcutsInReach(page);
  await assertAccessible(page);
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

describe('the dashboard’s counts', needsBrowser, () => {
  const start = scriptedScreens();

  test('keep what may have arrived, and a failed reminder, apart from failed invitations', async (t) => {
    const { event, guests, failFor, invite, remind, open } = await start(t, { guests: 4 });
    failFor(guests.slice(0, 2), RESULTS.unknown);
    await invite();
    failFor([guests[2]]);
    await remind('all');

    const page = await open('invitations');
    await page.goto(`/app/events/${event.id}`);
    for (const name of ['Delivered: 2', 'Failed: 0', /^3 guests not reached .*1 missed a reminder$/]) {
      await seeButton(page, name);
    }
    await tap(page, 'May have arrived: 2');
    await seeButton(page, new RegExp(`^${guests[0].name}`));
    await seeNo(page, guests[2].name);
  });
});
