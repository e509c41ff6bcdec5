import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RESULTS } from '../../server/sms/results.js';
import { assertAccessible, confirm, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { actOn, confirmation, loseAnswer, scriptedScreens, sendWith } from '../support/sending.js';
import { ownWords } from '../support/sends.js';
import { eventually } from '../support/waiting.js';
import { addMember } from '../support/wedding.js';

const UPDATE = { templateId: 'update' };
const TALL = { viewport: { width: 390, height: 1600 } };

describe('History, Progress and Not reached', needsBrowser, () => {
  const start = scriptedScreens();

  async function invited(t, guests) {
    const wedding = await start(t, { guests });
    await wedding.invite();
    return wedding;
  }
  const untilTexts = ({ karibu, guests }, expected) =>
    eventually(() => {
      const indexOf = (to) => guests.findIndex(({ phone }) => phone === to);
      const sent = karibu.gateway.sent.map(({ to, text }) => `${indexOf(to)} ${text.split(/[:\n]/)[0]}`);
      assert.deepEqual(sent.sort(), expected);
    });

  test('each send is resent by itself in its own words, and a later reminder closes neither', async (t) => {
    const wedding = await invited(t, 3);
    const { guests, remind } = wedding;
    wedding.failFor(guests, RESULTS.undelivered);
    await remind('all', UPDATE);
    await remind([guests[0]], ownWords('About your pledge'));
    wedding.mendNetwork();
    await remind([guests[0]]);
    wedding.mendNetwork();

    const page = await wedding.open('not-reached', TALL);
    await see(page, 'About your pledge');
    await see(page, /^Change of plan$/);
    await assertAccessible(page);
    await sendWith(page, 'Resend all: Failed, Change of plan', 'Resend to 3 guests?');
    await untilTexts(wedding, ['0 Change of plan', '1 Change of plan', '2 Change of plan']);
    await seeNo(page, /^Change of plan$/);

    wedding.mendNetwork();
    await sendWith(page, `Resend: ${guests[0].name}`, 'Resend to 1 guest?');
    await untilTexts(wedding, ['0 About your pledge']);
    await see(page, 'Nothing to put right');
  });

  test('Resend failed on Invitations keeps the words and the language, and goes once when its answers are lost', async (t) => {
    const wedding = await start(t, { guests: 2 });
    wedding.failFor(wedding.guests);
    await wedding.invite('not_sent', ownWords('Karibu sana', 'sw'));
    wedding.mendNetwork();
    const page = await wedding.open('invitations');
    await page.route('**/resend', loseAnswer);
    await tap(page, 'Resend failed');
    await tap(await confirmation(page, 'Resend 2 invitations?'), 'Send now');
    await see(page, 'Nobody will get it twice.');
    await page.unroute('**/resend');
    await confirm(page, 'Try again');
    await see(page, '2 of 2 delivered');
    assert.equal(wedding.texts().length, 2);
    for (const text of wedding.texts()) assert.match(text, /^Karibu sana\nNamba /);
  });

  test('an older send warns of the newer, and resending it leaves the correction open', async (t) => {
    const wedding = await invited(t, 1);
    wedding.failFor(wedding.guests);
    for (const text of ['Bus at 14:00', 'Correction: 12:00']) await wedding.remind('all', ownWords(text));
    wedding.mendNetwork();
    const page = await wedding.open('invitations', TALL);
    await seeButton(page, /^Own words to 1 guest Correction: 12:00 .* 1 failed$/);
    await tap(page, /^Own words to 1 guest Bus at 14:00/);
    await see(page, 'Bus at 14:00');
    await tap(page, 'Resend failed (1)');
    const sheet = await confirmation(page, 'Resend to 1 guest?');
    await see(sheet, 'There is a newer message for 1 guest.');
    await tap(sheet, 'Send now');
    await see(page, '1 of 1 delivered');
    await tap(page, 'Back');
    await tap(page, /^Not reached 1 guest/);
    await see(page, 'Correction: 12:00');
    await seeNo(page, 'Bus at 14:00');
  });

  test('a guest whom a teammate resends while the question is up gets it once', async (t) => {
    const wedding = await invited(t, 3);
    wedding.failFor(wedding.guests);
    const rain = await wedding.remind('all', ownWords('Rain'));
    wedding.mendNetwork();
    const page = await wedding.open(`progress?send=${rain.id}`);
    await tap(page, 'Resend failed (3)');
    const sheet = await confirmation(page, 'Resend to 3 guests?');
    await wedding.resend(rain, [wedding.guests[0]]);
    await tap(page.getByRole('dialog').or(sheet), 'Send now');
    await see(page, '3 of 3 delivered');
    await untilTexts(wedding, ['0 Rain', '1 Rain', '2 Rain']);
  });

  test('what may have arrived is counted apart on every screen, and resent together behind a warning', async (t) => {
    const wedding = await start(t, { guests: 5 });
    wedding.failFor(wedding.guests.slice(1), RESULTS.unknown);
    await wedding.invite();
    wedding.mendNetwork();
    const page = await wedding.open('invitations', TALL);
    await seeButton(page, /^Not reached 4 guests/);
    await tap(page, /^Invitation to 5 guests .* 1 delivered 4 may have arrived$/);
    await page.getByRole('radio', { name: 'May have arrived, 4' }).waitFor();
    await see(page, '4 guests not reached.');
    await seeNo(page, /failed/i);

    await tap(page, 'Not reached');
    await see(page, 'May have arrived (4)');
    await tap(page, 'Resend all: May have arrived, Invitation');
    const sheet = await confirmation(page, 'Resend 4 invitations?');
    await see(sheet, '4 guests may have it already.');
    await tap(sheet, 'Send now');
    await see(page, 'Nothing to put right');
  });

  test('every kind of trouble can be put right, until the list is empty', async (t) => {
    const wedding = await start(t, { guests: 5 });
    const [fixed, shared, marked, silent, opener] = wedding.guests;
    wedding.failFor([fixed, shared, marked, opener]);
    wedding.failFor([silent], RESULTS.sent);
    await wedding.invite();
    wedding.mendNetwork();
    await wedding.onCard(4, 'opened');
    await wedding.karibu.travelBy('61 minutes');
    const page = await wedding.open('not-reached', { ...TALL, permissions: ['clipboard-read', 'clipboard-write'] });
    await see(page, 'Failed (3)');
    await see(page, 'No report after an hour (1)');
    await seeNo(page, opener.name);

    await tap(page, `Fix number: ${fixed.name}`);
    await fill(page, 'Phone number', '0754 000 111');
    await tap(page, 'Save number');
    await tap(await confirmation(page, 'Resend 1 invitation?'), 'Cancel');
    await see(page, 'Their new card has not been sent');

    await actOn(page, shared, 'Share');
    await see(page, 'Copied. Paste it into a chat.');
    await confirm(page, 'Mark as reached');
    await see(page, 'Failed (2)');
    await actOn(page, marked, 'Mark as reached');
    await see(page, 'Mark as reached?');
    await confirm(page, 'Mark as reached');
    await see(page, 'Failed (1)');
    await sendWith(page, `Remind: ${silent.name}`, 'Send 1 reminder?');
    await sendWith(page, `Resend: ${fixed.name}`, 'Resend 1 invitation?');
    await see(page, 'Nothing to put right');

    await tap(page, 'See invitations');
    await see(page, '4 of 5 guests have their card');
    await tap(page, /^Invitation to 5 guests .* 1 delivered 3 dealt with 1 sent, no report yet$/);
    await tap(page, new RegExp(`^${marked.name} .* marked as reached. Dealt with`));
    await seeButton(page, 'Call');
    await seeButton(page, 'Send reminder', { disabled: false });
    await tap(page, 'Undo mark as reached');
    await seeButton(page, 'Resend: Invitation');
    await seeButton(page, 'Send reminder', { disabled: true });
  });

  test('a send waits for the gateway and says so, and Stop leaves its guests as they were', async (t) => {
    const { karibu, open, texts } = await start(t, { guests: 3 });
    await karibu.gateway.goDown();
    t.after(() => karibu.gateway.comeBack());
    const page = await open('invitations');
    await tap(page, 'Send invitations');
    await sendWith(page, 'Send to 3 guests', 'Send 3 invitations?');
    await see(page, 'Waiting for the SMS gateway.');
    await tap(page, 'Stop');
    await confirm(page, 'Stop');
    await see(page, 'Stopped before it went to 3 guests.');
    await seeNo(page, /Resend failed|^Stop$/);
    await tap(page, 'Back');
    await seeButton(page, /^Invitation to 3 guests .* 3 stopped$/);
    await see(page, '3 not sent');
    assert.deepEqual(texts(), []);
  });

  test('a resend goes to those who were counted, however many more fail before the tap', async (t) => {
    const wedding = await start(t, { guests: 4 });
    const [first, ...late] = wedding.guests;
    let release;
    wedding.failFor([first]);
    wedding.failFor(late, new Promise((resolve) => (release = resolve)));
    const { id } = await wedding.queue('invite', 'not_sent');
    const page = await wedding.open(`progress?send=${id}`);
    await tap(page, 'Resend failed (1)');
    await confirmation(page, 'Resend 1 invitation?');
    release(RESULTS.undelivered);
    await see(page, 'Resend failed (4)');
    wedding.mendNetwork();
    await tap(await confirmation(page, 'Resend 1 invitation?'), 'Send now');
    await see(page, '1 of 4 delivered');
    await seeButton(page, 'Resend failed (3)');
    assert.equal(wedding.texts().length, 1);
  });

  test('a send that ends while Stop is being asked says that all had left', async (t) => {
    const { karibu, open, queue } = await start(t, { guests: 3 });
    await karibu.gateway.goDown();
    const page = await open(`progress?send=${(await queue('invite', 'not_sent')).id}`);
    await tap(page, 'Stop');
    await see(page, '3 guests are still waiting');
    await karibu.gateway.comeBack();
    await see(page.getByRole('dialog'), 'All of it had already left');
    await seeButton(page.getByRole('dialog'), 'Stop', { disabled: true });
    await confirm(page, 'Done');
    await see(page, '3 of 3 delivered');
  });

  test('a stopped resend is only resent, and a stopped reminder is corrected', async (t) => {
    const wedding = await invited(t, 2);
    const { karibu, host, guests } = wedding;
    wedding.failFor(guests, RESULTS.undelivered);
    const rain = await wedding.remind('all', ownWords('Rain'));
    await karibu.gateway.goDown();
    t.after(() => karibu.gateway.comeBack());
    wedding.mendNetwork();
    const page = await wedding.open(`progress?send=${rain.id}`);
    await sendWith(page, 'Resend failed (2)', 'Resend to 2 guests?');
    await tap(page, 'Stop');
    await confirm(page, 'Stop');
    await seeButton(page, 'Resend failed (2)');
    await karibu.gateway.comeBack();
    await sendWith(page, 'Resend failed (2)', 'Resend to 2 guests?');
    await see(page, 'Everyone it went to has it.');

    await karibu.gateway.goDown();
    const bus = await wedding.queue('reminder', 'all', ownWords('Bus at 41:00'));
    await host.ok.delete(`/sends/${bus.id}`);
    await karibu.gateway.comeBack();
    wedding.mendNetwork();
    await page.goto(page.url().replace(rain.id, bus.id));
    await tap(page, 'Correct and send to 2 guests');
    await seeButton(page, 'To: Those who got nothing, 2 guests');
    await see(page, 'These are the words that were stopped.');
    await fill(page, 'Your message', 'Bus at 14h');
    await seeNo(page, 'These are the words that were stopped.');
    await sendWith(page, 'Send to 2 guests', 'Send it to 2 guests?');
    await untilTexts(wedding, ['0 Bus at 14h', '1 Bus at 14h']);
  });

  test('words that were corrected without a stop are not resent, shared or used for a new number', async (t) => {
    const wedding = await start(t, { guests: 3 });
    const [moved, corrected, left] = wedding.guests;
    wedding.failFor([corrected, left], RESULTS.undelivered);
    const typo = await wedding.invite('not_sent', ownWords('Come at 41:00'));
    wedding.mendNetwork();
    await wedding.invite('left_out', { ...ownWords('Come at 14:00'), replaces: typo.id, guestIds: [corrected.id] });
    await wedding.host.ok.patch(`/guests/${moved.id}`, { phone: '0713999888' });

    const page = await wedding.open('invitations', TALL);
    await seeButton(page, /^Invitation to 3 guests/);
    await seeNo(page, 'Resend failed');
    await tap(page, /^Invitation to 3 guests/);
    await seeNo(page, 'Resend failed');
    await tap(page, 'Correct and send to 1 guest');
    await see(page, 'These words have been corrected since.');

    await page.goto(page.url().replace(/send\?.*/, 'not-reached'));
    const sheet = page.getByRole('dialog');
    for (const [button, { name }] of [
      [new RegExp(`^${left.name} `), left],
      [`Invite: ${moved.name}`, moved],
    ]) {
      await tap(page, button);
      await see(sheet, name);
      await see(sheet, '/c/');
      await seeNo(sheet, '41:00');
      await tap(sheet, 'Close');
    }
  });

  test('700 guests and three sends are three rows, and a guest has each by its kind', async (t) => {
    const wedding = await invited(t, 700);
    const { karibu, host, event, day, guests } = wedding;
    const editor = await addMember(karibu, host, { event, role: 'editor', name: 'Zawadi' });
    await editor.ok.post(`/days/${day.id}/sends`, { kind: 'reminder', filter: 'not_opened', ...UPDATE });
    await wedding.queue('reminder', 'all', ownWords('Wear white 👰‍♀️❤️'));
    const page = await wedding.open('invitations', TALL);
    await seeButton(page, /^Invitation to 700 guests Everyone not yet invited · Neema Host · /);
    await seeButton(page, /^Change of plan to 700 guests Card not opened · Zawadi · /);
    assert.equal(await page.getByRole('button', { name: / to \d+ guests / }).count(), 3);
    await tap(page, /^Own words to 700 guests Wear white 👰‍♀️❤️ Everyone invited · Neema Host · /);
    await page.goto(page.url().replace(/progress.*/, `guests/${guests[0].id}`));
    await page.getByRole('listitem').nth(2).waitFor();
    const names = (await page.getByRole('listitem').allInnerTexts()).map((text) => text.split('\n')[0]);
    assert.deepEqual(names, ['Own words', 'Change of plan', 'Invitation']);
  });
});
