import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  assertAccessible,
  confirm,
  dayScreen,
  fill,
  needsBrowser,
  see,
  seeButton,
  seeNo,
  tap,
} from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { picture } from '../support/photos.js';
import { addMember } from '../support/wedding.js';

const host = sharedServer();
const photo = () => picture().png().toBuffer();

async function choosePhoto(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a photo')]);
  await chooser.setFiles({ name: 'card.png', mimeType: 'image/png', buffer });
}

test('an event is saved when its card image fails, and a retry puts the image on the card', needsBrowser, async (t) => {
  const { open, owner } = await host(t);
  const page = await open('/events/new');
  await fill(page, 'Event title', 'Harusi ya Rehema');
  await fill(page, 'Couple or host names', 'Rehema & Ali');
  await choosePhoto(page, await photo());
  await seeButton(page, 'Remove photo');
  await assertAccessible(page);

  await page.route('**/card-image', (route) => route.abort(), { times: 1 });
  await tap(page, 'Create event');
  await see(page, 'The card image was not uploaded');
  const event = (await owner.ok.get('/events')).find(({ title }) => title === 'Harusi ya Rehema');
  assert.equal(event.cardImageKey, null);
  await tap(page, 'Try again');
  await seeNo(page, 'The card image was not uploaded');
  await tap(page, 'Show the whole card image');
  await page.getByRole('dialog').getByRole('img', { name: 'The card image' }).waitFor({ state: 'attached' });
  await tap(page, 'Close');

  const [day] = await owner.ok.get(`/events/${event.id}/days`);
  const { cardUrl } = await owner.ok.post(`/days/${day.id}/guests`, { name: 'Asha', phone: '0712000001' });
  const card = await page.context().newPage();
  await card.goto(new URL(cardUrl).pathname);
  await card.waitForFunction(() => document.querySelector('img[src*="/media/"]')?.naturalWidth > 0);

  await tap(page, 'Edit event');
  await tap(page, 'Remove photo');
  await tap(page, /^Save/);
  await page.getByRole('button', { name: 'Switch event' }).waitFor();
  await card.reload();
  assert.equal(await card.locator('img[src*="/media/"]').count(), 0);
});

test(
  'Edit event refuses a file that is no photo, shrinks one that is, and says there if it fails',
  needsBrowser,
  async (t) => {
    const { open, owner, event } = await host(t);
    const page = await open(`/events/${event.id}/edit`);
    await choosePhoto(page, Buffer.from('not a picture'));
    await see(page.getByRole('alert'), 'This file is not a photo');

    const sideways = sharp({ create: { width: 4_000, height: 3_000, channels: 3, background: 'teal' } });
    await choosePhoto(page, await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
    await seeButton(page, 'Remove photo');
    await page.waitForFunction(() => document.querySelector('img[src^="blob:"]')?.naturalHeight === 1_400);
    await fill(page, 'Event title', 'Harusi');
    await page.route('**/card-image', (route) => route.abort(), { times: 1 });
    await tap(page, 'Save event');
    await see(page.getByRole('alert'), 'The card image was not uploaded, but the rest is saved.');
    await seeNo(page, 'Event saved');

    await tap(page, 'Save event');
    await seeButton(page, 'Switch event');
    await seeNo(page, 'The card image was not uploaded');
    const [{ title, cardImageKey }] = await owner.ok.get('/events');
    const { width, height } = await sharp(await (await page.request.get(`/media/${cardImageKey}`)).body()).metadata();
    assert.deepEqual([title, width, height], ['Harusi', 900, 1_200]);
  },
);

test('an empty day is deleted, and a day with guests or the last day is not', needsBrowser, async (t) => {
  const { server, open, owner, event, day } = await host(t);
  const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
  await addMember(server, owner, { event, role: 'scanner', dayIds: [party.id], name: 'Juma Said' });
  await addMember(server, owner, { event, role: 'scanner', dayIds: [party.id, day.id], name: 'Rehema Ali' });
  const guest = await owner.ok.post(`/days/${party.id}/guests`, { name: 'Asha', phone: '0712000001' });
  const page = await open(`/events/${event.id}?day=${party.id}`);
  await tap(page, 'Edit day');
  await tap(page, 'Delete day');
  await see(page, 'Delete Kitchen party?');
  await see(page, 'This is the only day at the door for Juma Said. They');
  await confirm(page, 'Delete day');
  await see(page.getByRole('alert'), /guests/);

  await owner.ok.delete(`/guests/${guest.id}`);
  await confirm(page, 'Delete day');
  await page.getByRole('tab', { name: 'Wedding' }).waitFor();
  assert.equal(await page.getByRole('tab').count(), 1);

  await page.goto(`/app${dayScreen(day, 'edit')}`);
  await see(page, 'only day cannot be deleted');
});

test('an event is deleted, which ends its cards, and is restored with its guests', needsBrowser, async (t) => {
  const { open, event, guests } = await host(t, { guests: 1 });
  const page = await open(`/events/${event.id}`);
  const cardStatus = async () => (await page.request.get(new URL(guests[0].cardUrl).pathname)).status();
  await tap(page, 'Edit event');
  await fill(page, 'Event title', 'Half typed');
  await tap(page, 'Delete event');
  await see(page, `Delete ${event.title}?`);
  await confirm(page, 'Delete event');
  await see(page, 'No events yet');
  await see(page, 'Erased for good on');
  await assertAccessible(page);
  assert.equal(await cardStatus(), 404);

  await tap(page, `Restore ${event.title}`);
  await seeNo(page, 'Recently deleted');
  await page.getByRole('button', { name: event.title }).click();
  await tap(page, 'Guests');
  await see(page, guests[0].name);
  assert.equal(await cardStatus(), 200);
});
