import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { openApp } from '../support/open-app.js';
import { startQuickServer } from '../support/quick-server.js';
import { createWedding } from '../support/wedding.js';

const seeChosenDay = (page, name) => page.getByRole('tab', { name, selected: true }).waitFor();

describe('events, days and the dashboard', needsBrowser, () => {
  let server, host;
  before(async () => {
    server = await startQuickServer();
    host = await server.signIn('+255712200001', 'Amina');
  });
  after(() => server.stop());

  async function openDashboard(t, { guests, day, ...device } = {}) {
    const wedding = await createWedding(host, { guests, day });
    const page = await openApp(t, server, { token: host.token, path: `/events/${wedding.event.id}`, ...device });
    const storedDays = () => host.ok.get(`/events/${wedding.event.id}/days`);
    return { ...wedding, page, storedDays };
  }

  test('a day is added, becomes the chosen tab, and stays so through a reload', async (t) => {
    const { page, storedDays } = await openDashboard(t);
    await tap(page, 'Add day');
    await tap(page, 'Send-off', 'radio');
    await fill(page, 'Venue', 'Mlimani City Hall');
    await fill(page, 'Card message', 'x'.repeat(301));
    await tap(page, /^Date/);
    await tap(page, 'Next month');
    await assertAccessible(page);
    await tap(page, /day 15 /, 'radio');
    await tap(page, 'Add day');
    await see(page, 'The card message can be at most 300 characters.');

    await fill(page, 'Card message', 'Karibu sana');
    await see(page, 'Choose the time too.');
    await tap(page, /^Time/);
    await tap(page.getByRole('radiogroup', { name: 'Hour' }), '18', 'radio');
    await assertAccessible(page);
    await tap(page, 'Done');
    await assertAccessible(page);
    await tap(page, 'Add day');

    await seeChosenDay(page, 'Send-off');
    await page.reload();
    await seeChosenDay(page, 'Send-off');
    await see(page, 'Mlimani City Hall');
    const { type, startsAt, cardMessage } = (await storedDays())[1];
    assert.deepEqual([type, startsAt.slice(8, 16), cardMessage], ['send_off', '15T15:00', 'Karibu sana']);
  });

  // London's clocks skip 01:00 on 28 March 2027, and show it twice on 31 October.
  for (const { month, from, to, stored } of [
    { month: '06', from: 'Fri 11 Jun', to: 'Saturday 12 June', stored: '2027-06-11T22:00:00.000Z' },
    { month: '03', from: 'Thu 11 Mar', to: 'Sunday 28 March', stored: '2027-03-27T22:00:00.000Z' },
    { month: '10', from: 'Mon 11 Oct', to: 'Sunday 31 October', stored: '2027-10-30T22:00:00.000Z' },
  ]) {
    test(`01:00 in Dar es Salaam on ${to} stays 01:00 for an editor in London`, async (t) => {
      const day = { startsAt: `2027-${month}-11T01:00:00+03:00` };
      const { page, storedDays } = await openDashboard(t, { day, timezoneId: 'Europe/London' });
      await see(page, `${from} 2027, 01:00`);
      await tap(page, 'Edit day');
      await tap(page, `Date: ${from} 2027`);
      await tap(page, `${to} 2027`, 'radio');
      await seeButton(page, 'Time: 01:00');
      await tap(page, 'Save day');

      const shown = to.replace(/([A-Z]\w\w)\w+/g, '$1');
      await see(page, `${shown} 2027, 01:00`);
      assert.equal((await storedDays())[0].startsAt, stored);
      await tap(page, 'Edit day');
      await seeButton(page, `Date: ${shown} 2027`);
      await seeButton(page, 'Time: 01:00');
    });
  }

  test('saving a day keeps what a teammate changed meanwhile', async (t) => {
    const { page, day, storedDays } = await openDashboard(t);
    await tap(page, 'Edit day');
    await fill(page, 'Label', 'Harusi');
    await host.ok.patch(`/days/${day.id}`, { venue: 'The new hall' });
    await tap(page, 'Save day');
    await seeChosenDay(page, 'Harusi');
    assert.equal((await storedDays())[0].venue, 'The new hall');
  });

  test('leaving a form with changes asks first, by the app’s back button or the browser’s', async (t) => {
    const { page, day, storedDays } = await openDashboard(t);
    await tap(page, 'Edit day');
    await fill(page, 'Venue', 'Half typed');
    await page.evaluate(() => history.back());
    await tap(page, 'Keep editing');
    await page.waitForURL(/\/edit$/);
    assert.equal(await page.getByRole('textbox', { name: 'Venue' }).inputValue(), 'Half typed');
    await tap(page, 'Back');
    await tap(page, 'Keep editing');
    await page.evaluate(() => history.back());
    await tap(page, 'Discard');
    await seeChosenDay(page, 'Wedding');
    await page.waitForURL(`/app/events/${day.eventId}`);
    assert.equal((await storedDays())[0].venue, day.venue);
  });

  test('a browser that is slow to step back does not undo the next tap', async (t) => {
    const { page, event } = await openDashboard(t);
    await page.evaluate(() => {
      const go = history.go.bind(history);
      history.go = (steps) => setTimeout(go, 1_500, steps);
      window.arrived = new Promise((resolve) => addEventListener('popstate', () => resolve()));
    });
    await tap(page, 'Team');
    await tap(page, 'Invite a member');
    await tap(page, 'Back');
    await tap(page, 'Invite a member');
    await fill(page, 'Phone number', '0712 000 001');
    await page.evaluate(() => window.arrived);
    await page.waitForURL('**/team/invite');
    await tap(page, 'Editor', 'radio');
    await tap(page, 'Invite');
    await page.waitForURL('**/team');
    await page.goBack();
    await page.waitForURL(`/app/events/${event.id}`);
    await seeChosenDay(page, 'Wedding');
  });

  test('a form that was reloaded still asks, and then goes back to its own day', async (t) => {
    const { page, event } = await openDashboard(t);
    const { id } = await host.ok.post(`/events/${event.id}/days`, { type: 'send_off' });
    await page.goto(`/app/events/${event.id}/days/${id}/edit`);
    await fill(page, 'Venue', 'Half typed');
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await seeChosenDay(page, 'Send-off');
  });

  test('the country sets the currency, and one with several zones asks which', async (t) => {
    const page = await openApp(t, server, { token: host.token, path: '/events/new', timezoneId: 'Asia/Tokyo' });
    await fill(page, 'Event title', 'Mariage');
    await fill(page, 'Couple or host names', 'Grace & Patrice');
    await tap(page, /^Country/);
    await page.getByRole('searchbox').fill('democratic congo');
    await tap(page, /Democratic Republic of the Congo/, 'radio');
    await tap(page, 'Kiswahili', 'radio');
    await tap(page, 'Create event');
    await see(page, 'Choose the time zone of the venue.');
    await tap(page, /^Time zone/);
    await tap(page, /Lubumbashi/, 'radio');
    await tap(page, 'Create event');
    await seeButton(page, 'Contributions total: CDF 0');

    await tap(page, 'Edit event');
    await fill(page, 'Event title', 'Le mariage');
    await tap(page, 'Save event');
    await page.getByRole('heading', { name: 'Le mariage' }).waitFor();
    const { country, timeZone, language } = (await host.ok.get('/events')).find(({ title }) => title === 'Le mariage');
    assert.deepEqual([country, timeZone, language], ['CD', 'Africa/Lubumbashi', 'sw']);
  });

  test('the dashboard follows check-ins, and says how old its figures are when it cannot', async (t) => {
    const { page, guests } = await openDashboard(t, { guests: 3 });
    await seeButton(page, /^Checked in: 0,/);
    await host.ok.post(`/guests/${guests[0].id}/checkin`, {});
    await seeButton(page, /^Checked in: 1,/);

    await page.context().setOffline(true);
    await see(page, /Offline\. Updated .* ago\./);
    await host.ok.post(`/guests/${guests[1].id}/checkin`, {});
    await seeButton(page, /^Checked in: 1,/);

    await page.context().setOffline(false);
    await seeButton(page, /^Checked in: 2,/);
    await seeNo(page, 'Offline.');
  });

  test('an open dashboard leaves an event that was deleted elsewhere', async (t) => {
    const { page, event } = await openDashboard(t);
    await seeButton(page, /^Invited: 0,/);
    await host.ok.delete(`/events/${event.id}`);
    await page.getByRole('heading', { name: 'Your events' }).waitFor();
  });
});
