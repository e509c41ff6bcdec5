import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dueAt, nextMorning } from '../../rules/planned.js';
import {
  assertAccessible,
  confirm,
  fill,
  needsBrowser,
  see,
  seeButton,
  seeNo,
  seeTitle,
  tap,
} from '../support/browser.js';
import { choose, confirmation, scriptedScreens, sendWith } from '../support/sending.js';
import { ownWords } from '../support/sends.js';

const topOf = async (locator) => (await locator.boundingBox()).y;

async function assertSmsInView(page, start) {
  const sms = await page.getByText(start).filter({ hasText: '/c/', visible: true }).boundingBox();
  const footer = await topOf(page.locator('[role=main] > div').last());
  assert.ok(sms.y > 0 && sms.y + sms.height <= footer, `The SMS ends at ${sms.y + sms.height}, under ${footer}`);
}

describe('the Send form', needsBrowser, () => {
  const start = scriptedScreens();

  async function reminded(t, times) {
    const wedding = await start(t, { guests: 3 });
    await wedding.invite();
    for (let sent = 0; sent < times; sent += 1) await wedding.remind('all');
    return wedding;
  }

  test('warns before the last reminder and of one that it crowds out, and at the limit offers the morning, once', async (t) => {
    const { open, get, queue, event, now } = await reminded(t, 2);
    await queue('reminder', 'all', { when: { at: new Date(Date.parse(now) + 9 * 3_600_000).toISOString() } });
    const page = await open('reminders');
    await tap(page, 'Send a reminder');
    await see(page, "3 guests have had 2 of today's 3 reminders.");
    await see(page, "This is the last of today's 3 reminders for 3 guests.");
    await see(page, 'The reminder planned for 18:00 would then miss 3 guests.');
    await assertSmsInView(page, /^Reminder: /);
    await tap(page, 'Send to 3 guests');
    const sheet = await confirmation(page, 'Send 3 reminders?');
    await see(sheet, "This is the last of today's 3 reminders");
    await tap(sheet, 'Send now');
    await see(page, '3 of 3 delivered');

    await tap(page, 'Back');
    await tap(page, 'Send a reminder');
    await see(page, "3 guests have had all 3 of today's reminders.");
    await assertAccessible(page);
    await tap(page, 'Send in the morning');
    await see(page.getByRole('dialog'), /^Reminder: /);
    await confirm(page, 'Send in the morning');
    await seeTitle(page, 'Reminders');
    const [, planned] = await get('planned');
    assert.deepEqual([planned.guestIds.length, planned.dueAt], [3, nextMorning(now, event.timeZone).at]);

    await tap(page, 'Send a reminder');
    await tap(page, 'Send in the morning');
    await see(page, '3 guests get it tomorrow at 08:00, as already planned.');
    await seeButton(page.getByRole('dialog'), 'Send in the morning', { disabled: true });
  });

  test('with one of four at the limit, one confirmation sends three now and one in the morning', async (t) => {
    const wedding = await start(t, { guests: 4 });
    const [atLimit] = wedding.guests;
    await wedding.invite();
    for (let sent = 0; sent < 3; sent += 1) await wedding.remind([atLimit]);
    wedding.mendNetwork();
    const page = await wedding.open('send?kind=reminder');
    await tap(page, 'Send to 3 guests');
    await tap(await confirmation(page, 'Send 3 reminders?'), /^Send to 1 guest tomorrow at 08:00/, 'checkbox');
    await assertAccessible(page);
    await tap(await confirmation(page, 'Send 4 reminders?'), 'Send now');
    await see(page, '3 of 3 delivered');
    await see(page, /^1 more guest gets it on .*, 08:00\.$/);
    await seeNo(page, /skipped|got nothing/);
    assert.deepEqual(
      (await wedding.get('planned')).map(({ guestIds }) => guestIds),
      [[atLimit.id]],
    );
    await page.goto(page.url().replace(/progress.*/, 'reminders'));
    await see(page, 'At a set time · Selected guests');
  });

  test("night is by the venue's clocks, and a reminder is offered the morning", async (t) => {
    const { open, karibu } = await reminded(t, 0);
    const night = 'It would go at night at the venue';
    await karibu.travelBy('13 hours');
    const page = await open('send?kind=reminder', { timezoneId: 'America/New_York' });
    await see(page, night);
    await seeButton(page, 'Plan it for 08:00');
    await tap(page, 'Send to 3 guests');
    await see(await confirmation(page, 'Send 3 reminders?'), night);
  });

  test('03:00 in a Kiswahili event shows its Swahili hour, and warns of the night', async (t) => {
    const { open, get } = await start(t, { guests: 1, event: { language: 'sw' } });
    const page = await open('send?kind=reminder');
    await choose(page, 'When', 'Before or on the day');
    await tap(page, 'Time: 18:00 (saa 12:00 jioni)');
    await tap(page, '03 saa 9', 'radio');
    await tap(page.getByRole('dialog', { name: 'Time' }), 'Done');
    await confirm(page, 'Done');
    await seeButton(page, /^When: The day before, .* 03:00 \(saa 9:00 usiku\)$/);
    await tap(page, 'Plan it for 08:00 (saa 2:00 asubuhi)');
    await seeNo(page, 'at night');
    await tap(page, 'Plan it');
    await seeTitle(page, 'Reminders');
    assert.deepEqual((await get('planned'))[0].when, { daysBefore: 1, time: '08:00' });
  });

  test('each text starts on the guests that it is for', async (t) => {
    const { open, host, day, guests, texts, mendNetwork, remind } = await reminded(t, 0);
    await host.ok.patch(`/guests/${guests[0].id}`, { notComing: true });
    await host.ok.patch(`/guests/${guests[1].id}`, { coming: true });
    await host.ok.post(`/days/${day.id}/contributions`, { guestId: guests[1].id, kind: 'pledge', amount: '35000' });
    mendNetwork();
    const page = await open('send?kind=reminder');
    await choose(page, 'Message', 'Own words');
    await seeButton(page, 'To: All but those who cannot come, 2 guests');
    await choose(page, 'Message', 'Are you coming?');
    await seeButton(page, 'To: No answer yet, 1 guest');
    await sendWith(page, 'Send to 1 guest', 'Ask 1 guest?');
    await see(page, '1 of 1 delivered');

    await page.goto(page.url().replace(/progress.*/, 'send?kind=reminder&audience=owing'));
    await see(page, 'The balance is TZS 35,000.');
    await sendWith(page, 'Send to 1 guest', 'Send it to 1 guest?');
    await see(page, '1 of 1 delivered');
    assert.match(texts()[1], new RegExp(`^Dear ${guests[1].name}, .* TZS 35,000`));

    await remind([guests[1]]);
    await remind([guests[1]]);
    await page.goto(page.url().replace(/progress.*/, 'send?kind=reminder&audience=owing'));
    await seeButton(page, 'Send in the morning');
    await see(page, new RegExp(`^Dear ${guests[1].name}, .* TZS 35,000`));
  });

  test("refuses a past time, plans own words before anyone is invited, and a change leaves a teammate's alone", async (t) => {
    const { open, get, host, event, day } = await start(t, { guests: 3 });
    const page = await open(`send?kind=reminder&when=${encodeURIComponent('{"daysBefore":60,"time":"10:00"}')}`);
    await see(page, 'That time has already passed at the venue.');
    await seeButton(page, 'Plan it', { disabled: true });
    await choose(page, 'Message', 'Own words');
    await fill(page, 'Your message', 'The bus leaves from the church at noon, {name}.');
    await tap(page, /^When: /);
    await tap(page, /^Day: /);
    await page.getByRole('dialog', { name: 'Day' }).waitFor();
    await assertAccessible(page);
    await tap(page, /^3 days before/, 'radio');
    await assertAccessible(page);
    await confirm(page, 'Done');
    await see(page, /^3 guests once invited · Charged as \d+ SMS/);
    await assertSmsInView(page, /^The bus leaves/);
    await tap(page, 'Plan it');
    await seeTitle(page, 'Reminders');
    const [{ id, ...planned }] = await get('planned');
    assert.equal(planned.dueAt, dueAt({ daysBefore: 3, time: '10:00' }, { ...event, ...day }));

    await page.goto(page.url().replace('reminders', `send?change=${id}`));
    await seeButton(page, /^When: 3 days before/);
    await choose(page, 'When', 'After the start');
    await confirm(page, 'Done');
    await choose(page, 'To', /^Not yet arrived/);
    await host.ok.patch(`/sends/${id}`, { text: 'The bus is full.' });
    await tap(page, 'Save changes');
    await seeTitle(page, 'Reminders');
    const [{ when, filter, text }] = await get('planned');
    assert.deepEqual([when, filter, text], [{ minutesAfterStart: 30 }, 'not_arrived', 'The bus is full.']);
  });

  test("a teammate's change to the words is shown to a host who is changing them too", async (t) => {
    const { open, queue, host } = await start(t, { guests: 1 });
    const { id } = await queue('reminder', 'all', {
      ...ownWords('Bus at noon'),
      when: { daysBefore: 1, time: '10:00' },
    });
    const page = await open(`send?change=${id}`);
    await fill(page, 'Your message', 'Bus at one');
    await host.ok.patch(`/sends/${id}`, { text: 'No bus' });
    await see(page, 'While you were typing, this was changed to “No bus”.');
    assert.equal(await page.getByRole('textbox').inputValue(), 'Bus at one');
  });

  test("a teammate's change of the last moment is saved over only after a question", async (t) => {
    const { open, queue, get, host } = await start(t, { guests: 1 });
    const { id } = await queue('reminder', 'all', { when: { daysBefore: 1, time: '10:00' } });
    const page = await open(`send?change=${id}`);
    await choose(page, 'To', /^Not yet arrived/);
    await seeButton(page, 'Save changes', { disabled: false });
    await host.ok.patch(`/sends/${id}`, { filter: 'no_answer' });
    await tap(page, 'Save changes');
    const sheet = page.getByRole('dialog', { name: 'Replace this change with yours?' });
    await see(sheet, 'No answer yet');
    assert.equal((await get('planned'))[0].filter, 'no_answer');
    await tap(sheet, 'Save mine');
    await seeTitle(page, 'Reminders');
    assert.equal((await get('planned'))[0].filter, 'not_arrived');
  });

  test('after the day, thanks go to those who came with no link, and ready-made words are refused', async (t) => {
    const { open, host, day, guests, now, texts, mendNetwork } = await reminded(t, 0);
    await host.ok.post(`/guests/${guests[0].id}/checkin`);
    await host.ok.patch(`/days/${day.id}`, { startsAt: new Date(Date.parse(now) - 48 * 3_600_000).toISOString() });
    mendNetwork();
    const page = await open('reminders');
    await tap(page, 'Thank your guests');
    await seeButton(page, 'To: Those who came, 1 guest');
    await choose(page, 'Message', 'Reminder');
    await see(page, 'This day is over.');
    await seeButton(page, 'Send', { disabled: true });
    await choose(page, 'Message', 'Thanks');
    await see(page, /^Dear .*thank you/);
    await seeNo(page, '/c/');
    await sendWith(page, 'Send to 1 guest', 'Thank 1 guest?');
    await see(page, '1 of 1 delivered');
    assert.match(texts().join('|'), /^Dear [^|/]*thank you[^|/]*$/);
  });
});
