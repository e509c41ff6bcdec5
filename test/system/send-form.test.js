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

  test('warns before the last reminder and of one that it crowds out, and at the limit offers to plan a change of plan for the morning', async (t) => {
    const { open, get, queue, event, now } = await reminded(t, 2);
    await queue('reminder', 'all', { when: { at: new Date(Date.parse(now) + 9 * 3_600_000).toISOString() } });
    const page = await open('reminders');
    await tap(page, 'Send a reminder');
    await see(page, '2 of 3 reminders today');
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
    await tap(page, 'Change of plan', 'radio');
    const audience = page.getByRole('button', { name: "To: Everyone invited, 3, all at today's limit" });
    assert.ok((await topOf(page.getByText("3, all at today's limit of 3 reminders."))) < (await topOf(audience)));
    await seeButton(page, 'Send', { disabled: true });
    await assertAccessible(page);
    await tap(page, 'Plan it for 08:00 tomorrow');
    await see(page, '3 guests as things stand');
    await tap(page, 'Plan reminder');
    await seeTitle(page, 'Reminders');
    const [, planned] = await get('planned');
    assert.deepEqual([planned.templateId, planned.dueAt], ['update', nextMorning(now, event.timeZone).at]);

    await tap(page, 'Send a reminder');
    await tap(page, 'Change of plan', 'radio');
    await tap(page, 'Plan it for 08:00 tomorrow');
    await see(page, 'The same is already planned for that time');
  });

  test("refuses a past time, plans own words before anyone is invited, and a change leaves a teammate's alone", async (t) => {
    const { open, get, host, event, day } = await start(t, { guests: 3 });
    const page = await open(`send?kind=reminder&when=${encodeURIComponent('{"daysBefore":60,"time":"10:00"}')}`);
    await see(page, 'That time has already passed at the venue.');
    await seeButton(page, 'Plan reminder', { disabled: true });
    await tap(page, 'Own words', 'radio');
    await fill(page, 'Your message', 'The bus leaves from the church at noon, {name}.');
    await tap(page, /^When: /);
    await tap(page, /^Day: /);
    await tap(page, /^3 days before/, 'radio');
    await assertAccessible(page);
    await confirm(page, 'Done');
    await see(page, /^3 guests once invited · Charged as \d+ SMS/);
    await assertSmsInView(page, /^The bus leaves/);
    await tap(page, 'Plan reminder');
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

  test('after the day, thanks go to those who came with no link, and ready-made words are refused', async (t) => {
    const { open, host, day, guests, now, texts, mendNetwork } = await reminded(t, 0);
    await host.ok.post(`/guests/${guests[0].id}/checkin`);
    await host.ok.patch(`/days/${day.id}`, { startsAt: new Date(Date.parse(now) - 48 * 3_600_000).toISOString() });
    mendNetwork();
    const page = await open('send?kind=reminder&template=thanks&audience=arrived');
    await seeButton(page, 'To: Those who came, 1');
    await tap(page, 'Reminder', 'radio');
    await see(page, 'This day is over.');
    await seeButton(page, 'Send', { disabled: true });
    await tap(page, 'Own words', 'radio');
    const thanks = `Dear ${guests[0].name}, thank you for celebrating with us. Neema and Baraka`;
    await see(page, thanks);
    await seeNo(page, '/c/');
    await sendWith(page, 'Send to 1 guest', 'Send 1 reminder?');
    await see(page, '1 of 1 delivered');
    assert.deepEqual(texts(), [thanks]);
  });
});
