// After a change: who lacks it, and how a host tells them.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { nextMorning } from '../../rules/planned.js';
import { RESULTS } from '../../server/sms/results.js';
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
import { confirmation, loseAnswer, scriptedScreens, sendWith } from '../support/sending.js';
import { ownWords } from '../support/sends.js';

const DAY_MS = 86_400_000;

describe('telling guests of a change', needsBrowser, () => {
  const start = scriptedScreens();

  async function invited(t, guests) {
    const wedding = await start(t, { guests });
    await wedding.invite();
    wedding.mendNetwork();
    const outdated = async () => (await wedding.get('summary')).outdated;
    return { ...wedding, outdated };
  }
  const weekLater = ({ startsAt }) => ({ startsAt: new Date(Date.parse(startsAt) + 7 * DAY_MS).toISOString() });

  test('a new venue goes now to some, in the morning to those at the limit, and by hand to the rest', async (t) => {
    const wedding = await invited(t, 5);
    const { karibu, guests, event, now } = wedding;
    const [, , , , stopped] = guests;
    for (let sent = 0; sent < 3; sent += 1) await wedding.remind(guests.slice(1, 4));
    await wedding.onCard(4, 'stop');
    wedding.mendNetwork();

    const page = await wedding.open('edit');
    await fill(page, 'Venue', 'Mlimani City Hall');
    await tap(page, 'Save day');
    await page.getByRole('checkbox', { name: /^Send to 3 guests tomorrow at 08:00/, checked: true }).waitFor();
    const sheet = await confirmation(page, 'Tell your guests?');
    for (const words of ['5 guests may not have the new venue.', /^Change of plan: .*Mlimani/, stopped.name])
      await see(sheet, words);
    await assertAccessible(page);
    await tap(sheet, 'Send now');
    await seeTitle(page, event.title);
    await wedding.atGateway(1);

    await page.goto(`/app/events/${event.id}/days/${wedding.day.id}/not-reached`);
    await see(page, 'Old details (4)');
    await see(page, /^A change of plan goes on .*, 08:00\.$/);
    await seeButton(page, `Call: ${stopped.name}`);
    await karibu.travelTo(Date.parse(nextMorning(now, event.timeZone).at) + 500);
    await karibu.timer.look();
    await see(page, 'Old details (1)');

    await tap(page, new RegExp(`^${stopped.name} `));
    await see(page.getByRole('dialog'), new RegExp(`^Change of plan: .*Mlimani.*${stopped.doorCode}`));
    await confirm(page, 'Mark as reached');
    await see(page, 'News of the new venue');
    await confirm(page, 'Mark as reached');
    await see(page, 'Nothing to put right');
    assert.equal(wedding.texts().filter((text) => text.includes('Mlimani')).length, 4);
  });

  test('a corrected spelling is cleared in one tap, also after a lost answer, and a card message asks nothing', async (t) => {
    const { open, day, event, outdated, texts } = await invited(t, 2);
    const page = await open('edit');
    await fill(page, 'Venue', 'Msasani Beech Hall');
    await page.route(`**/days/${day.id}`, loseAnswer, { times: 1 });
    const readAgain = page.waitForResponse(
      async (answer) => answer.url().endsWith('/days') && (await answer.text()).includes('Beech'),
    );
    await tap(page, 'Save day');
    await readAgain;
    await tap(page, 'Save day');
    await tap(await confirmation(page, 'Tell your guests?'), 'No need to tell them');
    await seeTitle(page, event.title);
    assert.deepEqual([await outdated(), texts()], [0, []]);

    await tap(page, 'Edit day');
    await fill(page, 'Card message', 'Karibu sana');
    await tap(page, 'Save day');
    await seeTitle(page, event.title);
  });

  test('a date that is taken away is news too, and other words can say it', async (t) => {
    const { open, outdated, texts } = await invited(t, 2);
    const page = await open('edit');
    await tap(page, /^Date/);
    await confirm(page, 'No date yet');
    await tap(page, 'Save day');
    await tap(await confirmation(page, 'Tell your guests?'), 'Other words or time');
    await seeButton(page, 'To: Those with old details, 2 guests');
    await tap(page, /^Message: /);
    await tap(page, 'Own words', 'radio');
    await fill(page, 'Your message', 'We have had to put it off.');
    await sendWith(page, 'Send to 2 guests', 'Send it to 2 guests?');
    await see(page, '2 of 2 delivered');
    assert.deepEqual([await outdated(), texts().length], [0, 2]);
  });

  test('a start that has passed is saved only after a question', async (t) => {
    const { open, host, event, day } = await start(t, { guests: 0 });
    const page = await open('edit');
    await tap(page, /^Date/);
    for (let back = 0; back < 3; back += 1) await tap(page, 'Previous month');
    await tap(page, /day 15 /, 'radio');
    await tap(page, 'Save day');
    await see(page, 'Save a start that has passed?');
    await confirm(page, 'Change it');
    const storedStart = async () => (await host.ok.get(`/events/${event.id}/days`))[0].startsAt;
    assert.equal(await storedStart(), day.startsAt);
    await tap(page, 'Save day');
    await confirm(page, 'Save it anyway');
    await seeTitle(page, event.title);
    assert.ok(Date.parse(await storedStart()) < Date.now());
  });

  test('own words from before a move are resent behind a warning, and leave their guest to be told', async (t) => {
    const wedding = await start(t, { guests: 1 });
    wedding.failFor(wedding.guests, RESULTS.undelivered);
    await wedding.invite('not_sent', ownWords('Come on 12 June'));
    await wedding.host.ok.patch(`/days/${wedding.day.id}`, weekLater(wedding.day));
    wedding.mendNetwork();
    const [{ name }] = wedding.guests;
    const page = await wedding.open('not-reached');
    await tap(page, `Resend: ${name}`);
    const sheet = await confirmation(page, 'Resend 1 invitation?');
    await see(sheet, 'These words are from before a change, and do not give the new date.');
    await tap(sheet, 'Send now');
    await sendWith(page, `Tell: ${name}`, 'Tell this guest?');
    await see(page, 'Nothing to put right');
  });

  test('Progress keeps the first text after a resend, and says how many lack the change', async (t) => {
    const wedding = await start(t, { guests: 4 });
    wedding.failFor(wedding.guests.slice(3));
    const invitation = await wedding.invite();
    await wedding.host.ok.patch(`/days/${wedding.day.id}`, { venue: 'Mlimani City Hall' });
    wedding.mendNetwork();
    const page = await wedding.open(`progress?send=${invitation.id}`);
    await sendWith(page, 'Resend failed (1)', 'Resend 1 invitation?');
    await see(page, '4 of 4 delivered');
    await see(page, /Msasani Beach Hall/);
    await see(page, '3 of these guests have not been told of a change.');
    await sendWith(page, 'Tell them', 'Tell your guests?');
    await seeNo(page, 'have not been told');
  });

  test('Singles that became Doubles are told how many their card admits', async (t) => {
    const wedding = await invited(
      t,
      ['Asha', 'Juma'].map((name, index) => ({ name, phone: `071200000${index}` })),
    );
    for (const { id } of wedding.guests) await wedding.host.ok.patch(`/guests/${id}`, { partySize: 2 });
    const page = await wedding.open('not-reached');
    await tap(page, 'Tell them: Old details');
    const sheet = await confirmation(page, 'Tell your guests?');
    await see(sheet, /Admits 2/);
    await tap(sheet, 'Send now');
    await see(page, 'Nothing to put right');
  });
});
