// The main job, through the screens and a real Kannel at the shipped speed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt, localDate } from '../../rules/local-time.js';
import { nextMorning } from '../../rules/planned.js';
import { madeUpGuests } from '../../server/demo/guests.js';
import { confirm, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { checkIn, typeCode } from '../support/gate.js';
import { needsKannel, shippedValue, startKannel } from '../support/kannel.js';
import { startLiveKaribu } from '../support/live.js';
import { openApp } from '../support/open-app.js';
import { choose, sendWith } from '../support/sending.js';
import { phoneThatIs } from '../support/smsc.js';
import { createWedding } from '../support/wedding.js';

// Their invitations take long enough to be stopped, and all that they get leaves in half a minute.
const GUESTS = 40;
const REACHABLE = GUESTS - 1;
const INVITATION = 'Dear {name}, with great joy we invite you to the wedding of {hosts} on {date} at {time}, {venue}.';
const WITH_A_TYPO = INVITATION.replace('wedding', 'weeding');
const NEW_VENUE = 'Mlimani Hall';

async function pasteGuests(page, guests) {
  await tap(page, 'Add guests');
  await tap(page, 'Paste a list');
  await fill(page, 'Guest list', guests.map(({ name, phone }) => `${name}, ${phone}`).join('\n'));
  await tap(page, `Add ${GUESTS} guests`);
  await see(page, `${GUESTS} cards · ${GUESTS} people`);
  await seeButton(page, 'Add guest');
  await tap(page, 'Back');
}

async function inviteStopAndCorrect(page) {
  await tap(page, 'Send invitations');
  await choose(page, 'Message', 'Own words');
  await fill(page, 'Your message', WITH_A_TYPO);
  await sendWith(page, `Send to ${GUESTS} guests`, `Send ${GUESTS} invitations?`);
  await tap(page, 'Stop');
  await confirm(page, 'Stop');
  await see(page, /^Dear Asha Mushi, .* weeding of Neema and Baraka/);

  await tap(page, /^Correct and send to/);
  await fill(page, 'Your message', INVITATION);
  await tap(page, /^Send to \d+ guests?$/);
  await confirm(page, 'Send now');
  await see(page, '1 guest not reached.');
  await tap(page, 'Back');
  await see(page, /^A correction was sent to/);
  await tap(page, 'Back');
}

async function remindThreeTimes(page) {
  await tap(page, 'Reminders');
  for (const isLast of [false, false, true]) {
    await tap(page, 'Send a reminder');
    await sendWith(page, `Send to ${REACHABLE} guests`, `Send ${REACHABLE} reminders?`);
    await see(page, `${isLast ? REACHABLE : ''} of ${REACHABLE} delivered`);
    await tap(page, 'Back');
  }
  await tap(page, 'Back');
}

async function changeVenueAndChase(page, unreachable) {
  await tap(page, 'Edit day');
  await fill(page, 'Venue', NEW_VENUE);
  await tap(page, 'Save day');
  await confirm(page, 'Send in the morning');
  await tap(page, 'See who');
  await see(page, /^A change of plan goes on .*, 08:00\.$/);
  await seeNo(page, /^Tell/);

  await tap(page, new RegExp(`^${unreachable.name} `));
  await confirm(page, 'Mark as reached');
  await see(page, 'Do this once they have:');
  await confirm(page, 'Mark as reached');
  await seeNo(page, unreachable.name);
  await see(page, `Old details (${REACHABLE})`);
}

const needsBoth = { ...needsKannel, ...needsBrowser };

test(
  'a host corrects a typo, uses the day’s reminders, moves the venue, and leaves nobody out',
  needsBoth,
  async (t) => {
    const kannel = await startKannel({ throughput: shippedValue('throughput') });
    const karibu = await startLiveKaribu(kannel, { SMS_PER_SECOND: '' });
    const host = await karibu.signIn();
    const { event, day } = await createWedding(host);
    const now = instantAt(localDate(Date.now(), event.timeZone), '09:00', event.timeZone);
    await karibu.travelTo(now);
    const page = await openApp(t, { url: karibu.env.PUBLIC_URL }, { token: host.token, path: `/events/${event.id}` });
    t.after(() => kannel.stop().then(karibu.stop));
    const reachable = madeUpGuests(REACHABLE);
    const unreachable = { name: 'Mzee Kimaro', phone: phoneThatIs('undelivered') };

    await pasteGuests(page, [...reachable, unreachable]);
    await inviteStopAndCorrect(page);
    await remindThreeTimes(page);
    await changeVenueAndChase(page, unreachable);
    await karibu.travelTo(Date.parse(nextMorning(now, event.timeZone).at) + 500);
    await karibu.timer.look();
    await see(page, 'Nothing to put right');

    await tap(page, 'Back');
    await tap(page, 'Scanner');
    const guests = await host.ok.get(`/days/${day.id}/guests`);
    for (const guest of [guests[0], guests.at(-1)]) await checkIn(page, guest, typeCode);
    await see(page, `2 of ${GUESTS} guests in`);

    await kannel.statusShows(/store size 0\b/);
    const phones = reachable.map(({ phone }) => kannel.textsTo(phone));
    for (const texts of phones) {
      assert.deepEqual(
        texts.map((text) => text.split(/\W/)[0]),
        ['Dear', 'Reminder', 'Reminder', 'Reminder', 'Change'],
      );
      assert.ok(texts.at(-1).includes(NEW_VENUE));
    }
    assert.deepEqual(
      [phones[0], phones.at(-1)].map(([invitation]) => /wee?dd?ing/.exec(invitation)[0]),
      ['weeding', 'wedding'],
    );
  },
);
