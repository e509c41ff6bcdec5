import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/local-time.js';
import { pictureForm } from '../../server/demo/picture.js';
import { RESULTS } from '../../server/sms/results.js';
import { assertAccessible, needsBrowser, see, seeButton, seeNo, seeTitle, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { scriptedScreens } from '../support/sending.js';
import { ownWords } from '../support/sends.js';
import { eventually } from '../support/waiting.js';
import { addMember, createWedding, sendAndSettle, WEDDING_YEAR } from '../support/wedding.js';

const host = sharedServer();
const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

const june = (date, time) => `${WEDDING_YEAR}-06-${date}T${time}:00+03:00`;
const IN_JUNE = { guests: 2, now: june('01', '09:00'), day: { startsAt: june('12', '16:00') } };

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
  await seeButton(page, 'Cannot come: 1, in people');
  const tabs = await page.getByRole('tab').evaluateAll((all) => all.map((tab) => tab.ariaLabel.slice(0, 7)));
  assert.deepEqual(tabs, ['Kitchen', 'Harusi ', 'Celebra']);
  await assertShortcutsInReach(page);
  await assertAccessible(page);

  await sendAndSettle(owner, day, 'invite', 'not_sent', { templateId: 'custom', text: 'Karibu' });
  await owner.ok.patch(`/days/${day.id}`, { startsAt: daysFromNow(0) });
  await owner.ok.post(`/guests/${guests.find(({ partySize }) => partySize === 2).id}/checkin`, {});
  await page.reload();
  await seeButton(page, /2 of 5 people inside.*1 of 4 cards/);
  await seeButton(page, 'Invited: 4, 6 people');
  await see(page, '3 guests may not have the new date');
  await assertShortcutsInReach(page);
  await tap(page, 'No need to tell them');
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

describe('the dashboard', needsBrowser, () => {
  const start = scriptedScreens();

  /** `start`, with `openAt(instant)`, which moves the server's clock and opens the dashboard on a phone that agrees. */
  async function startAtDashboard(t, options) {
    const wedding = await start(t, options);
    const { karibu, event, open } = wedding;
    async function openAt(instant = wedding.now) {
      if (instant !== wedding.now) await karibu.travelTo(instant);
      const page = await open('invitations');
      await page.clock.setSystemTime(instant);
      await page.goto(`/app/events/${event.id}`);
      return page;
    }
    return { ...wedding, openAt };
  }

  test('has the counts of invitations, and one line for all who are not reached', async (t) => {
    const { guests, failFor, invite, remind, openAt } = await startAtDashboard(t, { guests: 5 });
    failFor(guests.slice(0, 2), RESULTS.unknown);
    failFor([guests[4]]);
    await invite();
    failFor([guests[2]]);
    await remind('all');

    const page = await openAt();
    await seeButton(page, 'Delivered: 2');
    await tap(page, 'Failed: 1');
    await seeButton(page, new RegExp(`^${guests[4].name}`));
    await seeNo(page, guests[0].name);
    await tap(page, 'Back');
    await tap(page, '4 guests may lack their card or a message');
    await seeTitle(page, 'Not reached');
  });

  test('says who has the old venue, and who of them will be told in the morning', async (t) => {
    const { host, day, guests, invite, remind, openAt, texts, mendNetwork } = await startAtDashboard(t, { guests: 4 });
    await invite();
    for (let round = 0; round < 3; round += 1) await remind(guests.slice(0, 2));
    await host.ok.patch(`/guests/${guests[3].id}`, { optedOut: true });
    await host.ok.patch(`/days/${day.id}`, { venue: 'Diamond Jubilee Hall' });
    mendNetwork();

    const page = await openAt();
    await see(page, '4 guests may not have the new venue');
    await assertShortcutsInReach(page);
    await assertAccessible(page);
    await tap(page, 'Tell them');
    await tap(page.getByRole('dialog'), 'Send now');
    await see(page, '3 guests may not have the new venue');
    await see(page, /2 will be told on .*08:00\. 1 cannot be texted/);
    await eventually(() => assert.match(texts().join('|'), /^Change of plan[^|]*Diamond Jubilee Hall[^|]*$/));
    await tap(page, 'See who');
    await seeTitle(page, 'Not reached');
    await see(page, guests[3].name);
  });

  test('lets a change that is no news be cleared, for one guest or for all', async (t) => {
    const { host, day, guests, get, invite, openAt, texts, mendNetwork } = await startAtDashboard(t, { guests: 3 });
    await invite();
    await host.ok.patch(`/days/${day.id}`, { venue: 'Msassani Beach Hall' });
    mendNetwork();

    const page = await openAt();
    await tap(page, 'Guests');
    await tap(page, new RegExp(`^${guests[0].name}.*Not told of a change`));
    await see(page, 'May not have the new venue');
    await assertAccessible(page);
    await tap(page, 'No need to tell them');
    await see(page, '1 guest counts as told');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await see(page, '2 guests may not have the new venue');
    await tap(page, 'No need to tell them');
    await seeButton(page, 'Plan reminders');
    assert.deepEqual([(await get('summary')).outdated, texts()], [0, []]);
  });

  test('counts answers in people, and after a day its next step asks the silent', async (t) => {
    const list = [3, 2, 4].map((partySize, at) => ({ name: `Mgeni ${at}`, phone: `+25571500000${at}`, partySize }));
    const { host, guests, now, invite, openAt } = await startAtDashboard(t, { guests: list });
    await invite();
    await host.ok.patch(`/guests/${guests[0].id}`, { coming: true, comingCount: 1 });
    await host.ok.patch(`/guests/${guests[1].id}`, { notComing: true });

    const page = await openAt(Date.parse(now) + DAY_MS + HOUR_MS);
    for (const count of ['Coming: 1', 'Cannot come: 2', 'No answer: 4']) await seeButton(page, `${count}, in people`);
    await see(page, '1 guest has not answered.');
    await tap(page, 'Ask who is coming');
    await seeButton(page, 'Send to 1 guest');
  });

  test('offers thanks the morning after, until some have really gone', async (t) => {
    const wedding = await startAtDashboard(t, IN_JUNE);
    const { host, karibu, guests, invite, remind, failFor, mendNetwork, openAt } = wedding;
    await invite();
    await host.ok.post(`/guests/${guests[0].id}/checkin`, {});
    await karibu.travelTo(june('13', '08:00'));
    await remind('arrived', ownWords('A handbag was left at the hall.'));
    failFor(guests);
    await remind('arrived', { templateId: 'thanks' });
    mendNetwork();

    const page = await openAt(june('13', '09:00'));
    await seeButton(page, 'Thank those who came');
    await seeButton(page, /people came/);
    await remind('arrived', { templateId: 'thanks' });
    await see(page, 'its thanks have been sent');
  });

  test('warns of a missed reminder until the day is over, unless nobody needed it', async (t) => {
    const { karibu, invite, queue, get, openAt } = await startAtDashboard(t, IN_JUNE);
    await invite();
    await queue('reminder', 'all', { when: { daysBefore: 7, time: '10:00' } });
    await queue('reminder', 'owing', { when: { daysBefore: 1, time: '18:00' } });
    await karibu.travelTo(june('11', '18:01'));
    await karibu.timer.look();
    assert.deepEqual(
      (await get('planned')).map(({ state }) => state),
      ['missed', 'missed'],
    );
    await see(await openAt(june('11', '19:00')), '1 missed reminder');

    const page = await openAt(june('13', '06:01'));
    await seeButton(page, 'Thank your guests');
    await seeNo(page, /missed/);
  });
});
