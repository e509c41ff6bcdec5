import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import sharp from 'sharp';
import { onBothEngines } from './support/in-process.js';
import { picture, upload } from './support/photos.js';
import { assertRefused } from './support/refusals.js';
import { createWedding, WEDDING_YEAR } from './support/wedding.js';

onBothEngines('cards', (karibu) => {
  let owner, event, day, guest, path;
  beforeEach(async () => {
    owner = await karibu.signIn();
    const guests = [{ name: 'Asha Mushi', phone: '0712000001', partySize: 2, notes: 'Owes us money' }];
    const wedding = await createWedding(owner, { guests, day: { cardMessage: 'Karibu sana' } });
    [{ event, day }, [guest]] = [wedding, wedding.guests];
    path = new URL(guest.cardUrl).pathname;
  });
  const stored = async () => (await owner.ok.get(`/days/${day.id}/guests`))[0];
  const setImage = (bytes, field) => owner.post(`/events/${event.id}/card-image`, upload(bytes, field));

  it('shows what a guest needs and nothing private, and marks nothing by being fetched', async () => {
    const { body, headers } = await karibu.stranger.get(path);
    for (const shown of [
      '<h1>Neema &amp; Baraka',
      'Neema and Baraka',
      'Asha Mushi',
      'Admits 2',
      '16:00',
      'Msasani',
      'Karibu sana',
      guest.doorCode,
    ]) {
      assert.ok(body.includes(shown), shown);
    }
    for (const hidden of ['712000001', 'Owes us']) assert.ok(!body.includes(hidden), hidden);
    assert.match(path, /^\/c\/[a-z0-9]{12}$/);
    assert.deepEqual([headers['x-robots-tag'], headers['referrer-policy']], ['noindex, nofollow', 'no-referrer']);
    assert.equal((await stored()).cardOpenedAt, null);
    assert.doesNotMatch(await karibu.stranger.ok.get(`${path}?preview`), /<script|<form/);
  });

  for (const [what, piece] of [
    ['markup', '<script>"&'],
    ['quotes', '"'],
    ['short links', 'a.com '],
    ['one long link', 'a.com/&&&&'],
    ['emoji', '🎉'],
  ]) {
    it(`keeps the longest texts of ${what} as text, under 15 KB and 10 KB on the wire`, async () => {
      const text = (length) => [...piece.repeat(length)].slice(0, length).join('');
      await owner.ok.patch(`/events/${event.id}`, { title: text(100), hostNames: text(99), language: 'sw' });
      await owner.ok.patch(`/events/${event.id}`, { contactPhone: '0754123456' });
      await owner.ok.patch(`/days/${day.id}`, { label: text(100), venue: text(200), cardMessage: text(300) });
      await owner.ok.patch(`/guests/${guest.id}`, { name: text(100), partySize: 20 });
      const page = await karibu.stranger.ok.get(path);
      assert.equal(page.match(/<script/g).length, 1);
      assert.match(page, new RegExp(`Jumamosi 12 Juni ${WEDDING_YEAR}<br>saa 10:00 jioni`));
      assert.ok(Buffer.byteLength(page) < 15_000, `${Buffer.byteLength(page)} bytes`);
      const { bytes, headers } = await karibu.stranger.get(path, undefined, { 'accept-encoding': 'gzip' });
      assert.ok(bytes.length + JSON.stringify(headers).length < 10_000);
    });
  }

  it('keeps the first opening, and lets a stop be taken back', async () => {
    await karibu.stranger.ok.post(`${path}/opened`);
    const { cardOpenedAt } = await stored();
    await karibu.travelBy('1 minute');
    await karibu.stranger.ok.post(`${path}/opened`);
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const stop = await karibu.app.inject({ method: 'POST', url: `${path}/stop`, headers, payload: '' });
    assert.deepEqual([stop.statusCode, stop.headers.location], [303, `${path}#reminders`]);
    assert.match(await karibu.stranger.ok.get(path), /Get reminders again/);
    assert.ok((await stored()).optedOutAt && cardOpenedAt);

    await karibu.stranger.post(`${path}/resume`);
    assert.deepEqual([(await stored()).optedOutAt, (await stored()).cardOpenedAt], [null, cardOpenedAt]);
  });

  it('stores a photo upright and small, without its metadata, in place of the last', async () => {
    const { body: first } = await setImage(await picture().png().toBuffer());
    const photo = picture(4000, 3000)
      .withExif({ IFD0: { Artist: 'Neema' } })
      .withMetadata({ orientation: 6 });
    const { body: second } = await setImage(await photo.jpeg().toBuffer());

    const { bytes } = await karibu.stranger.get(`/media/${second.cardImageKey}`);
    const { format, width, height, exif } = await sharp(bytes).metadata();
    assert.deepEqual([format, width, height, exif], ['jpeg', 900, 1200, undefined]);
    assert.ok((await karibu.stranger.ok.get(path)).includes(`/media/${second.cardImageKey}`));
    await assertRefused(karibu.stranger.get(`/media/${first.cardImageKey}`), 404, 'not_found');
  });

  it('refuses what is no photo, or too large', async () => {
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [svg, 'hello', '', jpeg.subarray(0, 400)]) await assertRefused(setImage(bytes), 422, 'invalid');
    await assertRefused(setImage(jpeg, 'image'), 422, 'invalid', /named file/);
    await assertRefused(setImage(Buffer.alloc(15 * 1024 * 1024 + 1)), 413, 'too_large', /15 MB/);
    await assertRefused(setImage(await picture(8400, 6300).jpeg().toBuffer()), 413, 'too_large', /52 megapixels/);
    assert.equal((await owner.ok.get('/events'))[0].cardImageKey, null);
  });

  it('refuses in Kiswahili when asked to', async () => {
    const KISWAHILI = { 'accept-language': 'sw' };
    const wide = upload(await picture(9000, 10).png().toBuffer());
    await assertRefused(
      owner.post(`/events/${event.id}/card-image`, wide, KISWAHILI),
      413,
      'too_large',
      /pikseli 8192/,
    );
    await assertRefused(karibu.stranger.get('/c/wrong', undefined, KISWAHILI), 404, 'not_found', /haifunguki/);
  });
});
