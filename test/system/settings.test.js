import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, confirm, dayScreen, fill, needsBrowser, see, seeTitle, tap } from '../support/browser.js';
import { checkIn, typeCode } from '../support/gate.js';
import { sharedServer } from '../support/host.js';
import { confirmation } from '../support/sending.js';
import { eventually } from '../support/waiting.js';
import { addMember } from '../support/wedding.js';

const host = sharedServer();

test('a host changes their name and default event, and signs out', needsBrowser, async (t) => {
  const { open, owner, event } = await host(t);
  await owner.ok.post('/events', { title: 'Send-off ya Rehema', hostNames: 'Rehema' });
  const page = await open(`/events/${event.id}`);
  await tap(page, 'Settings');

  await fill(page, 'Your name', ' ');
  await tap(page, 'Save name');
  await see(page, 'Your name is needed.');
  await assertAccessible(page);
  await fill(page, 'Your name', 'Mama Neema');
  await tap(page, 'Save name');
  await see(page, 'Name saved');
  assert.equal((await owner.ok.get('/me')).displayName, 'Mama Neema');

  await tap(page, /^Default event/);
  await tap(page, /^Send-off ya Rehema/, 'radio');
  await see(page, 'Default event saved');
  await tap(page, 'Back');
  await tap(page, 'Scanner');
  await see(page, 'Door code');
  await page.goto(`/app/events/${event.id}`);
  await seeTitle(page, event.title);
  await page.goto('/app/');
  await seeTitle(page, 'Send-off ya Rehema');

  await tap(page, 'Switch event');
  await page.getByRole('button', { name: event.title }).click();
  await eventually(async () => assert.equal((await owner.ok.get('/me')).lastEventId, event.id));

  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await confirm(page, 'Sign out');
  await page.waitForURL('**/sign-in');
  assert.equal((await owner.get('/me')).status, 401);
});

test('an account is deleted only once it owns no event, and leaves nothing on the device', needsBrowser, async (t) => {
  const { open, owner, event } = await host(t);
  const page = await open('/settings');
  const question = page.getByRole('dialog');
  await tap(page, 'Delete account');
  await see(question, `First hand over or delete what you own: ${event.title}.`);
  assert.ok(await question.getByRole('button', { name: 'Delete account' }).isDisabled());
  await assertAccessible(page);

  await owner.ok.delete(`/events/${event.id}`);
  await page.reload();
  await tap(page, 'Delete account');
  await tap(question, 'Delete account');
  await page.waitForURL('**/sign-in');
  assert.equal((await owner.get('/me')).status, 401);
  await page.waitForFunction(() => !JSON.stringify({ ...localStorage }).includes('Neema'));
});

test('a deleted account takes its waiting check-ins and its stored send off the device', needsBrowser, async (t) => {
  const { server, open, owner, event, day, guests } = await host(t, { guests: 1 });
  const editor = await addMember(server, owner, { event, role: 'editor' });
  const page = await open(dayScreen(day, 'send?kind=invite'), editor);
  await page.route(/\/(sends|checkin)$/, (route) => route.abort());
  await tap(page, 'Send to 1 guest');
  await tap(await confirmation(page, 'Send 1 invitation?'), 'Send now');
  await tap(page, 'Finish later');
  await see(page, 'A send is not finished');
  await page.goto(`/app${dayScreen(day, 'door')}`);
  await checkIn(page, guests[0], typeCode);

  await page.goto('/app/settings');
  await tap(page, 'Delete account');
  await see(page, '1 check-in not synced yet will be lost.');
  await confirm(page, 'Delete account');
  await page.waitForURL('**/sign-in');
  await page.waitForFunction(() =>
    Object.keys(localStorage).every((key) => ['door/clock', 'karibu.preferences'].includes(key)),
  );
});
