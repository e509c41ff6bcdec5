// The Reminders screen and what leads to it, with a real Kannel behind and a clock that the tests move.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, confirm, dayScreen, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { needsKannel, startKannel } from '../support/kannel.js';
import { startLiveKaribu } from '../support/live.js';
import { openApp } from '../support/open-app.js';
import { choose, confirmation, sendWith } from '../support/sending.js';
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
    await see(page, /^Charged as \d+ SMS · TZS \d+$/);
    await see(page, 'For 3 guests, once all are invited.');
    for (const words of [/coming\?/, /^Reminder: .*tomorrow/, /^Reminder: .*today/])
      await see(page.getByRole('dialog'), words);
    await assertAccessible(page);
    await confirm(page, 'Plan 3 reminders');
    await tap(page, /^Nudge the latecomers/);
    await confirm(page, 'Plan 1 reminder');
    await seePlan(page, ['Sat 5 Jun, 10:00', 'Fri 11 Jun, 18:00', 'Sat 12 Jun, 08:00', 'Sat 12 Jun, 16:30']);
    for (const words of [
      'The evening before · Everyone invited',
      'Say that it is tomorrow',
      'Would reach 2 guests now',
    ]) {
      await see(plannedFor(page, 'Fri 11 Jun, 18:00'), words);
    }
    await assertAccessible(page);

    await sendAndWait(host, day, 'invite', 'not_sent');
    await tap(page, 'Back');
    await tap(page, 'Edit day');
    await tap(page, /^Date/);
    await tap(page, 'Saturday 19 June 2027', 'radio');
    await tap(page, 'Save day');
    await see(page, '3 guests may not have the new date.');
    await confirm(page, 'Not now');
    await see(page, 'The next one goes on Sat 12 Jun, 10:00.');
    await confirm(page, 'Done');
    await tap(page, /^Reminders/);
    await seePlan(page, ['Sat 12 Jun, 10:00', 'Fri 18 Jun, 18:00', 'Sat 19 Jun, 08:00', 'Sat 19 Jun, 16:30']);

    await travelTo('06-11 18:01');
    assert.equal((await host.ok.get(`/days/${day.id}/planned`)).filter(({ state }) => state === 'planned').length, 4);
    const steps = {
      '06-12 10:00': /^Change of plan: /,
      '06-18 18:00': /^Reminder: .*tomorrow/,
      '06-19 08:00': /^Reminder: .*today/,
    };
    for (const [index, [time, words]] of Object.entries(steps).entries()) {
      await travelTo(time);
      const text = await textsHad(Array(3).fill(index + 1));
      assert.match(text, words);
      assert.match(text, /Sat 19 Jun at 16:00, Msasani/);
    }
    await host.ok.post(`/guests/${guests[0].id}/checkin`, {});
    await travelTo('06-19 16:30');
    await textsHad([3, 4, 4]);
    await page.reload();
    await seeButton(page, /^Reminder to 2 guests.*Not yet arrived/);
    await seePlan(page, []);

    await travelTo('06-20 09:00');
    await page.reload();
    await tap(page, 'Thank your guests');
    await page.getByRole('textbox').fill('Asante sana, {name}!');
    await sendWith(page, 'Send to 1 guest', 'Thank 1 guest?');
    assert.equal(await textsHad([4, 4, 4]), 'Asante sana, Asha!');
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
    await tap(await confirmation(page, 'Ask 2 guests?'), 'Send now');
    await textsHad([1, 1, 0]);
    await see(page, '2 of 2 delivered');
    await tap(page, 'Back');
    await seePlan(page, ['Fri 11 Jun, 18:00']);

    await tap(plannedFor(page, 'Fri 11 Jun, 18:00'), 'Change');
    await choose(page, 'Message', 'Own words');
    await page.getByRole('textbox').fill('The bus leaves at 14:00.');
    await tap(page, /^Save/);
    await see(plannedFor(page, 'Fri 11 Jun, 18:00'), 'The bus leaves at 14:00.');
    await travelTo('06-11 18:00');
    assert.match(await textsHad([2, 2, 0]), /^The bus leaves at 14:00\./);
  });

  test('Send now goes only to those who were counted, and not again once a teammate has sent it', async (t) => {
    const { host, day, open, textsHad } = await wedding(t);
    const order = (daysBefore) => ({
      kind: 'reminder',
      templateId: 'reminder',
      filter: 'all',
      when: { daysBefore, time: '10:00' },
    });
    const [, second] = await host.ok.post(`/days/${day.id}/plan`, { sends: [7, 3].map(order) });
    const page = await open('reminders');
    await tap(plannedFor(page, 'Wed 9 Jun, 10:00'), 'Send now');
    const overtaken = await confirmation(page, 'Send 2 reminders?');
    await host.ok.post(`/sends/${second.id}/fire`, {});
    await tap(overtaken, 'Send now');
    await overtaken.getByRole('alert').waitFor();
    await seeButton(overtaken, 'Send now', { disabled: true });
    await tap(overtaken, 'Cancel');

    await tap(plannedFor(page, 'Sat 5 Jun, 10:00'), 'Send now');
    const sheet = await confirmation(page, 'Send 2 reminders?');
    await sendAndWait(host, day, 'invite', 'not_sent');
    await tap(sheet, 'Send now');
    await see(page, '2 of 2 delivered');
    await textsHad([2, 2, 0]);
  });

  test('a day that is put off says what became of its reminders, and is offered the usual ones again', async (t) => {
    const { host, day, open, travelTo } = await wedding(t);
    const order = (templateId, filter, when) => ({ kind: 'reminder', templateId, filter, when });
    await travelTo('06-11 19:00');
    await host.ok.post(`/days/${day.id}/plan`, {
      sends: [
        order('reminder', 'all', { daysBefore: 0, time: '08:00' }),
        order('reminder', 'all', { at: at('06-12 12:00') }),
      ],
    });
    const page = await open('reminders');
    await tap(page, /^Thank them/);
    await confirm(page, 'Plan the thanks');
    await seePlan(page, ['Sat 12 Jun, 08:00', 'Sat 12 Jun, 12:00', 'Sun 13 Jun, 10:00']);

    await page.goto(page.url().replace('reminders', 'edit'));
    await tap(page, /^Date/);
    for (const month of ['July 2027', 'August 2027']) {
      await tap(page, 'Next month');
      await see(page, month);
    }
    await tap(page, 'Saturday 14 August 2027', 'radio');
    await tap(page, 'Save day');
    await confirm(page, 'Not now');
    await see(page, '1 has a set time, and did not move: Sat 12 Jun, 12:00.');
    await assertAccessible(page);
    await confirm(page, 'Plan 2 usual reminders');
    await confirm(page, 'Plan 2 reminders');
    await tap(page, /^Reminders/);
    await seePlan(page, [
      'Sat 12 Jun, 12:00',
      'Sat 7 Aug, 10:00',
      'Fri 13 Aug, 18:00',
      'Sat 14 Aug, 08:00',
      'Sun 15 Aug, 10:00',
    ]);
  });

  test('the missing steps are offered, one that nobody needed is a quiet line, and warnings end with the day', async (t) => {
    const { host, day, guests, open, travelTo } = await wedding(t);
    await sendAndWait(host, day, 'invite', 'not_sent');
    for (const { cardUrl } of guests) await fetch(`${cardUrl}/opened`, { method: 'POST' });
    const order = (filter, daysBefore) => ({
      kind: 'reminder',
      templateId: 'reminder',
      filter,
      when: { daysBefore, time: '10:00' },
    });
    await host.ok.post(`/days/${day.id}/plan`, { sends: [order('not_opened', 7), order('all', 3)] });
    const page = await open('reminders');
    await seeButton(page, 'The rest of the usual plan The evening before · That morning');

    await travelTo('06-05 10:00');
    await page.reload();
    await see(page, 'Not sent: nobody needed it.');
    await seeNo(page, 'A reminder was missed');
    await travelTo('06-10 10:00');
    await page.reload();
    await see(page.getByRole('group', { name: 'Missed reminder' }), 'could not send it in time');
    await travelTo('06-13 09:00');
    await page.reload();
    await see(page, 'could not send it in time');
    await seeNo(page, 'A reminder was missed');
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
    await tap(page, 'See them');
    const missed = page.getByRole('group', { name: 'Missed reminder' });
    await tap(missed.filter({ hasText: 'A week before' }), 'Dismiss');
    await seeNo(page, 'A week before');
    await tap(page, 'Back');
    await see(missed, 'The day was moved, and this time no longer fitted.');
    await assertAccessible(page);
    await textsHad([0, 0, 0]);

    await tap(missed, 'Send now');
    await tap(await confirmation(page, 'Send 2 reminders?'), 'Send now');
    assert.match(await textsHad([1, 1, 0]), /Mon 3 May at 16:00/);
    await tap(page, 'Back');
    await seeButton(page, 'Reminders');
    await seeNo(page, 'A reminder was missed');
  });
});
