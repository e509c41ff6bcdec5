import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, confirm, fill, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { addMember } from '../support/wedding.js';

const host = sharedServer();
const openMember = (page, name) => page.getByRole('button', { name }).click();

async function invite(page, phone, role) {
  await tap(page, 'Invite a member');
  await fill(page, 'Phone number', phone);
  await tap(page, role, 'radio');
  await tap(page, 'Invite');
}

test(
  'a scanner is invited for one day, accepts, becomes an editor, and is handed the event',
  needsBrowser,
  async (t) => {
    const { server, open, owner, event } = await host(t);
    const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    const juma = await server.signIn('+255712000001', 'Juma Said');
    const page = await open(`/events/${event.id}/team`);

    await invite(page, '0712 000 001', 'Scanner');
    await see(page, 'Choose at least one day for this scanner.');
    await assertAccessible(page);
    await tap(page, 'Kitchen party', 'checkbox');
    await tap(page, 'Invite');
    await page.waitForURL('**/team');
    await page.getByRole('heading', { name: 'Invited' }).waitFor();
    await assertAccessible(page);

    const theirs = await open('/events', juma);
    await see(theirs, 'You are invited to check guests in');
    await assertAccessible(theirs);
    await tap(theirs, 'Accept');
    await theirs.getByRole('button', { name: event.title }).waitFor();
    const theirDays = await juma.ok.get(`/events/${event.id}/days`);
    assert.deepEqual(
      theirDays.map(({ id }) => id),
      [party.id],
    );

    await page.reload();
    await openMember(page, 'Juma Said');
    await tap(page, 'Editor', 'radio');
    await tap(page, 'Save');
    await page.waitForURL('**/team');
    await openMember(page, /Juma Said.*Editor/);
    await assertAccessible(page);
    await tap(page, 'Make owner');
    await see(page, 'Hand the event over to Juma Said?');
    await confirm(page, 'Hand over');

    await see(page, 'Only the owner can change a role or remove someone.');
    assert.equal((await juma.ok.get('/events'))[0].role, 'owner');
    assert.equal((await owner.ok.get('/events'))[0].role, 'editor');
  },
);

test('an invitation is declined, and the host is told', needsBrowser, async (t) => {
  const { server, open, owner, event } = await host(t);
  const zuhura = await server.signIn('+255712000002', 'Zuhura');
  await owner.ok.post(`/events/${event.id}/members`, { phone: '0712000002', role: 'editor' });

  const page = await open('/events', zuhura);
  await tap(page, 'Decline');
  await confirm(page, 'Decline');
  await seeNo(page, 'You are invited');
  assert.deepEqual(await zuhura.ok.get('/events'), []);
  assert.equal((await owner.ok.get(`/events/${event.id}/members`)).length, 1);

  const dashboard = await open(`/events/${event.id}`);
  await see(dashboard, '+255 712 000 002 declined to join the team of Neema & Baraka.');
  await tap(dashboard, 'Dismiss');
  await seeNo(dashboard, 'declined');
  assert.deepEqual(await owner.ok.get('/me/notices'), []);
});

test('an editor is told why their event has closed', needsBrowser, async (t) => {
  const { server, open, owner, event } = await host(t);
  const editor = await addMember(server, owner, { event, role: 'editor' });
  const page = await open(`/events/${event.id}/team`, editor);
  await see(page, 'Members');
  await owner.ok.delete(`/events/${event.id}`);
  await see(page, 'Neema & Baraka was deleted by its owner.');
  await assertAccessible(page);

  await owner.ok.post(`/events/${event.id}/restore`);
  await owner.ok.delete(`/events/${event.id}/members/${editor.member.id}`);
  await see(page, 'You were taken off the team of Neema & Baraka.');
  await seeNo(page, 'was deleted');
});

test('a number is invited once, joins by signing in, and is removed', needsBrowser, async (t) => {
  const { server, open, event } = await host(t);
  const page = await open(`/events/${event.id}/team`);
  await invite(page, '+255712000003', 'Editor');
  await page.waitForURL('**/team');
  await see(page, '+255 712 000 003');
  await invite(page, '0712000003', 'Editor');
  await see(page.getByRole('alert'), 'Already on this team');

  const ali = await server.signIn('+255 0712000003', 'Mjomba Ali');
  assert.equal((await ali.ok.get('/events'))[0].id, event.id);

  await tap(page, 'Back');
  await confirm(page, 'Discard');
  await page.waitForURL('**/team');
  await openMember(page, 'Mjomba Ali');
  await tap(page, 'Remove from team');
  await see(page, 'Remove Mjomba Ali?');
  await confirm(page, 'Remove from team');
  await see(page, 'Only you so far');
  assert.equal((await ali.get(`/events/${event.id}/days`)).status, 404);
});

test('an editor invites a scanner, shares the link, withdraws that invitation, and leaves', needsBrowser, async (t) => {
  const { server, open, owner, event } = await host(t);
  const team = `/events/${event.id}/members`;
  await owner.ok.patch(`/events/${event.id}`, { language: 'sw' });
  await owner.ok.post(team, { phone: '0712000004', role: 'editor' });
  const editor = await addMember(server, owner, { event, role: 'editor' });
  const page = await open(`/events/${event.id}/team`, editor);
  await page.evaluate(() => (navigator.share = async ({ text }) => (window.shared = text)));

  await tap(page, 'Invite a member');
  await fill(page, 'Phone number', owner.user.phone);
  await tap(page, 'Invite');
  await see(page.getByRole('alert'), 'Choose a role.');
  await tap(page, 'Scanner', 'radio');
  await tap(page, 'Invite');
  await see(page.getByRole('alert'), 'Already on this team: Neema Mushi');
  await fill(page, 'Phone number', '0712000005');
  await tap(page, 'Invite');

  await tap(page.getByRole('group', { name: '+255 712 000 005' }), 'Share the link');
  const text = await page.evaluate(() => window.shared);
  for (const part of ['kupokea wageni', event.title, `${server.url}/app/ `, '+255 712 000 005'])
    assert.ok(text.includes(part), text);

  await tap(page, 'Withdraw');
  await confirm(page, 'Withdraw');
  await seeNo(page, '+255 712 000 005');
  await tap(page, 'Leave this event');
  await assertAccessible(page);
  await confirm(page, 'Leave this event');
  await see(page, 'No events yet');
  assert.deepEqual(
    (await owner.ok.get(team)).map(({ phone }) => phone),
    [owner.user.phone, '+255712000004'],
  );
});

test("a scanner leaves from the door's menu", needsBrowser, async (t) => {
  const { server, open, owner, event, day } = await host(t);
  const scanner = await addMember(server, owner, { event, role: 'scanner', dayIds: [day.id] });
  const page = await open('/', scanner);
  await tap(page, 'Menu');
  await tap(page, 'Leave this event');
  await confirm(page, 'Leave this event');
  await seeTitle(page, 'Your events');
  assert.deepEqual(await scanner.ok.get('/events'), []);
});
