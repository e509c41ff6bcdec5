// The second tap of a double tap lands on whatever the first one brought up, as that slides in.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { doubleTap, fill, needsBrowser, see, seeTitle, tap } from '../support/browser.js';
import { newPhone } from '../support/client.js';
import { fullWedding } from '../support/full-wedding.js';
import { openApp } from '../support/open-app.js';
import { startQuickServer } from '../support/quick-server.js';
import { addMember } from '../support/wedding.js';

const GAPS_MS = [150, 225, 300];
const [EVENT, DAY] = ['/events/[eventId]', '/events/[eventId]/days/[dayId]'];

/** The buttons that ask first, by who taps them and where. */
const QUESTIONS = {
  owner: {
    [EVENT]: [/Share a summary/],
    [`${EVENT}/edit`]: ['Delete event'],
    [`${EVENT}/team/[memberId]`]: ['Make owner', 'Remove from team'],
    [`${EVENT}/team`]: [/Withdraw/],
    [`${EVENT}/days/EMPTY/edit`]: ['Delete day'],
    [`${DAY}/guests/[guestId]`]: ['Admit more', 'Undo check-in', 'Replace card', 'Delete guest'],
    [`${DAY}/contributions/[contributionId]`]: ['Delete contribution'],
    [`${DAY}/invitations`]: ['Resend failed'],
    [`${DAY}/send?kind=reminder&audience=all`]: [/^Send to/],
    [`${DAY}/reminders`]: ['Send now', 'Cancel', /The rest of the usual plan/],
  },
  scanner: { '/events/door-menu?eventId=[eventId]': ['Sign out', 'Delete account', /^Leave/] },
  invited: { '/events': ['Decline'], '/settings': ['Delete account'] },
};

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** → the requests that `page` makes from now on to change something. */
function watchWrites(page) {
  const writes = [];
  page.on('request', (request) => {
    const onlyReads = request.method() === 'GET' || request.url().endsWith('/preview');
    if (!onlyReads) writes.push(`${request.method()} ${request.url()}`);
  });
  return writes;
}

describe('a double tap', needsBrowser, () => {
  let server, addressOf, users;
  before(async () => {
    server = await startQuickServer();
    const wedding = await fullWedding(server, { named: (what) => what });
    const { owner } = wedding;
    const event = { id: wedding.addressOf('[eventId]') };
    const scanner = await addMember(server, owner, { event, role: 'scanner', dayIds: [wedding.addressOf('[dayId]')] });
    const phone = newPhone();
    const invited = await server.signIn(phone, 'Pendo');
    await owner.ok.post(`/events/${event.id}/members`, { phone, role: 'editor' });
    const empty = await owner.ok.post(`/events/${event.id}/days`, { type: 'send_off' });
    addressOf = (route) => wedding.addressOf(route).replace('EMPTY', empty.id);
    users = { owner, scanner, invited };
  });
  after(() => server.stop());

  const open = (t, who, route) =>
    openApp(t, server, { token: users[who].token, path: addressOf(route), reducedMotion: 'no-preference' });

  async function leavesItsQuestionUp(page, name) {
    await button(page, name).waitFor();
    const writes = watchWrites(page);
    for (const gapMs of GAPS_MS) {
      await doubleTap(button(page, name), gapMs);
      await tap(page.getByRole('dialog'), 'Close');
    }
    assert.deepEqual(writes, []);
  }

  for (const [who, screens] of Object.entries(QUESTIONS)) {
    for (const [route, names] of Object.entries(screens)) {
      test(`leaves the question up: ${names.join(', ')} (${who})`, async (t) => {
        const page = await open(t, who, route);
        for (const name of names) await leavesItsQuestionUp(page, name);
      });
    }
  }

  test('on Back discards nothing that was typed', async (t) => {
    const page = await open(t, 'owner', `${DAY}/guests/new`);
    await fill(page, 'Name', 'Mzee Kimaro');
    await leavesItsQuestionUp(page, 'Back');
  });

  test('on Add day opens the form, and saves no blank day', async (t) => {
    const page = await open(t, 'owner', EVENT);
    await see(page, 'Edit event');
    const writes = watchWrites(page);
    for (const gapMs of GAPS_MS) {
      await doubleTap(button(page, 'Add day'), gapMs);
      await see(page, 'Card message');
      await tap(page, 'Back');
      await seeTitle(page, 'Title');
    }
    assert.deepEqual(writes, []);
  });

  test('on a stepper counts twice', async (t) => {
    const page = await open(t, 'owner', `${DAY}/guests/new`);
    await doubleTap(button(page, 'One more'), 150);
    assert.equal(await page.getByRole('textbox', { name: 'Party size' }).inputValue(), '3');
  });
});
