// The Reminders screen and what leads to it, with a real Kannel behind and a clock that the tests move.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  assertAccessible,
  confirm,
  dayScreen,
  fill,
  needsBrowser,
  see,
  seeButton,
  seeNo,
  seeTitle,
  tap,
} from '../support/browser.js';
import { needsKannel, startKannel } from '../support/kannel.js';
import { startLiveKaribu } from '../support/live.js';
import { openApp } from '../support/open-app.js';
import { confirmation, sendWith } from '../support/sending.js';
import { sendAndWait } from '../support/sends.js';
import { phoneThatIs } from '../support/smsc.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

/** An instant by the clocks in Dar es Salaam, where the wedding is on 12 June at 16:00. */
const at = (dateAndTime) => `2027-${dateAndTime.replace(' ', 'T')}:00+03:00`;

const plannedFor = (page, time) => page.getByRole('group', { name: `Planned for ${time}` });

const seePlan = (page, times) =>
  eventually(async () => {
    const groups = page.getByRole('group', { name: /^Planned for/ });
    assert.deepEqual(
      await groups.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.replace('Planned for ', ''))),
      times,
    );
  });

describe('planned reminders in the app', { ...needsBrowser, ...needsKannel }, () => {
  let kannel, karibu;
  before(async () => {
    kannel = await startKannel();
    karibu = await startLiveKaribu(kannel, { SMS_PRICE: '22 TZS' });
  });
  after(() => karibu.stop().finally(kannel.stop));

  /** A wedding of three guests on 1 May, of whom the first two are invited. */
  async function wedding(t) {
    await karibu.travelTo(at('05-01 09:00'));
    const host = await karibu.signIn();
    const list = ['Asha', 'Juma', 'Rehema'].map((name) => ({ name, phone: phoneThatIs('delivered') }));
    const { event, day, guests } = await createWedding(host, { guests: list, day: { startsAt: at('06-12 16:00') } });
    await sendAndWait(host, day, 'invite', guests.slice(0, 2));

    const pages = [];
    const afterInvitation = ({ phone }) => kannel.textsTo(phone).filter((text) => !text.includes('invited'));
    return {
      host,
      day,
      guests,
      async open(screen) {
        const path = screen ? dayScreen(day, screen) : `/events/${event.id}`;
        const page = await openApp(t, { url: karibu.env.PUBLIC_URL }, { token: host.token, path });
        await page.clock.setSystemTime(await karibu.db.value('select clock()'));
        await page.reload();
        pages.push(page);
        return page;
      },
      /** Moves every clock, and lets the server do what has come due. */
      async travelTo(time) {
        await karibu.travelTo(at(time));
        for (const page of pages) await page.clock.setSystemTime(at(time));
        await karibu.timer.look();
      },
      /** Waits until each guest has had so many texts since their invitation → the first guest's last. */
      textsHad: (counts) =>
        eventually(() => {
          assert.deepEqual(
            guests.map((guest) => afterInvitation(guest).length),
            counts,
          );
          return afterInvitation(guests[0]).at(-1);
        }),
    };
  }

  test('the usual three follow a wedding that is moved, and thanks follow the day', async (t) => {
    const { host, day, guests, open, travelTo, textsHad } = await wedding(t);
    const page = await open();
    await tap(page, 'Reminders');
    await tap(page, 'Use this plan');
    await see(page, 'Charged as 9 SMS · TZS 198');
    await see(page, '3 guests, once you have invited them all');
    await assertAccessible(page);
    await confirm(page, 'Plan 3 reminders');
    await tap(page, /^Not yet arrived, 30 minutes after the start/);
    await confirm(page, 'Plan 1 reminder');
    await seePlan(page, ['Sat 5 Jun, 10:00', 'Fri 11 Jun, 18:00', 'Sat 12 Jun, 08:00', 'Sat 12 Jun, 16:30']);
    for (const words of ['The evening before · Everyone invited', /^Reminder: Wedding/, 'Would reach 2 guests now']) {
      await see(plannedFor(page, 'Fri 11 Jun, 18:00'), words);
    }
    await assertAccessible(page);

    await sendAndWait(host, day, 'invite', 'not_sent');
    await tap(page, 'Back');
    await tap(page, 'Edit day');
    await tap(page, /^Date/);
    await tap(page, 'Saturday 19 June 2027', 'radio');
    await tap(page, 'Save day');
    await see(page, 'Planned reminders will carry the change.');
    await confirm(page, 'Not now');
    await see(page, '4 reminders are planned. Next: Sat 12 Jun, 10:00.');
    await tap(page, 'See the plan');
    await seePlan(page, ['Sat 12 Jun, 10:00', 'Fri 18 Jun, 18:00', 'Sat 19 Jun, 08:00', 'Sat 19 Jun, 16:30']);

    await travelTo('06-11 18:01');
    assert.equal((await host.ok.get(`/days/${day.id}/planned`)).filter(({ state }) => state === 'planned').length, 4);
    for (const [index, time] of ['06-12 10:00', '06-18 18:00', '06-19 08:00'].entries()) {
      await travelTo(time);
      assert.match(await textsHad(Array(3).fill(index + 1)), /^Reminder: Wedding .*Sat 19 Jun at 16:00, Msasani/);
    }
    await host.ok.post(`/guests/${guests[0].id}/checkin`, {});
    await travelTo('06-19 16:30');
    await textsHad([3, 4, 4]);
    await page.reload();
    await seeButton(page, /^Reminder to 2 guests.*Not yet arrived/);
    await seePlan(page, []);

    await travelTo('06-20 17:00');
    await tap(page, 'Back');
    await tap(page, 'Thank those who came');
    await page.getByRole('textbox').fill('Asante sana, {name}!');
    await sendWith(page, 'Send to 1 guest', 'Send 1 reminder?');
    assert.equal(await textsHad([4, 4, 4]), 'Asante sana, Asha!');
    await tap(page, 'Back');
    await seeButton(page, 'See the door log');
  });

  test('a plan is made once through a lost answer, and is changed, sent now and cancelled', async (t) => {
    const { open, travelTo, textsHad } = await wedding(t);
    const page = await open('reminders');
    await page.route('**/plan', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await tap(page, 'Use this plan');
    await confirm(page, 'Plan 3 reminders');
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await confirm(page, 'Plan 3 reminders');
    await seePlan(page, ['Sat 5 Jun, 10:00', 'Fri 11 Jun, 18:00', 'Sat 12 Jun, 08:00']);

    await tap(plannedFor(page, 'Sat 12 Jun, 08:00'), 'Cancel');
    await confirm(page, 'Cancel reminder');
    await tap(plannedFor(page, 'Sat 5 Jun, 10:00'), 'Send now');
    await tap(await confirmation(page, 'Send 2 reminders?'), 'Send now');
    await textsHad([1, 1, 0]);
    await see(page, '2 of 2 delivered');
    await tap(page, 'Back');
    await seePlan(page, ['Fri 11 Jun, 18:00']);

    await tap(plannedFor(page, 'Fri 11 Jun, 18:00'), 'Change');
    await tap(page, 'Own words', 'radio');
    await page.getByRole('textbox').fill('The bus leaves at 14:00.');
    await tap(page, /^Save/);
    await see(plannedFor(page, 'Fri 11 Jun, 18:00'), 'The bus leaves at 14:00.');
    await travelTo('06-11 18:00');
    assert.match(await textsHad([2, 2, 0]), /^The bus leaves at 14:00\./);
  });

  test('missed reminders stay on the dashboard until they are dismissed or sent', async (t) => {
    const { host, day, open, textsHad } = await wedding(t);
    const reminder = (daysBefore) => ({
      kind: 'reminder',
      filter: 'all',
      templateId: 'reminder',
      when: { daysBefore, time: '10:00' },
    });
    await host.ok.post(`/days/${day.id}/plan`, { sends: [7, 3, 0].map(reminder) });
    await host.ok.patch(`/days/${day.id}`, { startsAt: at('05-03 16:00') });
    await host.ok.post(`/events/${day.eventId}/days`, { type: 'kitchen_party', startsAt: at('05-02 14:00') });

    const page = await open();
    await see(page, 'Wedding: 2 reminders were missed');
    await tap(page, 'Wedding', 'tab');
    await see(page, '2 missed reminders');
    await see(page, /^2 reminders were missed/);
    await seeButton(page, /^Next reminder Mon 3 May, 10:00/);
    await tap(page, 'See them');
    const missed = page.getByRole('group', { name: 'Missed reminder' });
    await tap(missed.filter({ hasText: 'A week before' }), 'Dismiss');
    await seeNo(page, 'A week before');
    await tap(page, 'Back');
    await see(missed, 'The day was moved, and this time had already passed.');
    await assertAccessible(page);
    await textsHad([0, 0, 0]);

    await tap(missed, 'Send now');
    await tap(await confirmation(page, 'Send 2 reminders?'), 'Send now');
    assert.match(await textsHad([1, 1, 0]), /Mon 3 May at 16:00/);
    await tap(page, 'Back');
    await seeButton(page, 'Reminders');
    await seeNo(page, 'A reminder was missed');
  });

  test('a new venue, also through a lost answer, offers to tell the guests, and a card message does not', async (t) => {
    const { day, open, textsHad } = await wedding(t);
    const page = await open();
    await tap(page, 'Edit day');
    await fill(page, 'Card message', 'Karibu sana');
    await tap(page, 'Save day');
    await tap(page, 'Edit day');
    await fill(page, 'Venue', 'Mlimani City Hall');
    await page.route(`**/days/${day.id}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    const readAgain = page.waitForResponse(`**/events/${day.eventId}/days`);
    await tap(page, 'Save day');
    await see(page, 'Karibu could not be reached');
    await readAgain;
    await tap(page, 'Save day');
    await see(page, 'every card shows the new venue');
    await confirm(page, 'Write a change of plan');
    await sendWith(page, 'Send to 2 guests', 'Send 2 reminders?');
    assert.match(await textsHad([1, 1, 0]), /^Change of plan: .*Mlimani City Hall/);
    await tap(page, 'Back');
    await seeTitle(page, 'Neema & Baraka');
  });
});
