import assert from 'node:assert/strict';
import { beforeEach, it, test } from 'node:test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { qrImage } from '../server/cards/qr-image.js';
import { WORDS } from '../server/cards/words.js';
import { RESULTS } from '../server/sms/results.js';
import { addressOf } from './support/card-page.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding, sendAndSettle } from './support/wedding.js';

const BROWSER = { accept: 'text/html' };

onBothEngines('the card page', (karibu) => {
  let owner, day, guest, path, key;
  beforeEach(async () => {
    karibu.gateway.answers.clear();
    owner = await karibu.signIn();
    const wedding = await createWedding(owner, { guests: [{ name: 'Asha Mushi', phone: '0712000001' }] });
    [day, [guest]] = [wedding.day, wedding.guests];
    path = new URL(guest.cardUrl).pathname;
    key = path.slice('/c/'.length);
  });
  const stored = async () => (await owner.ok.get(`/days/${day.id}/guests`))[0];
  const page = (query = '') => karibu.stranger.ok.get(path + query);
  const languageOf = async (query) => /<html lang="(\w+)"/.exec(await page(query))[1];

  it('opens in the language last sent to its guest, and links to the other', async () => {
    assert.equal(await languageOf(), 'en');
    await sendAndSettle(owner, day, 'invite', 'not_sent', { language: 'sw' });
    assert.match(await page(), new RegExp(`href="${path}\\?lang=en"[^>]*>English<[^]*Umealikwa`));
    assert.match(await page('?lang=en'), /lang=sw"[^>]*>Kiswahili<[^]*You are invited/);
    assert.match(await page('?preview'), /\?lang=en&amp;preview"/);
    assert.equal(await languageOf('?lang=fr'), 'sw');

    await sendAndSettle(owner, day, 'reminder', 'all', { language: 'en' });
    karibu.gateway.answers.set(guest.phone, RESULTS.networkRefused);
    await sendAndSettle(owner, day, 'reminder', 'all', { language: 'sw' });
    assert.equal(await languageOf(), 'en');
  });

  for (const [action, form] of [
    ['stop', 'reminders'],
    ['not-coming', 'coming'],
    ['coming', 'coming'],
  ]) {
    it(`counts ${action} as opened, with no script, and keeps the chosen language`, async () => {
      const { status, headers } = await karibu.stranger.post(addressOf(action, await page('?lang=sw')));
      assert.deepEqual([status, headers.location], [303, `${path}?lang=sw#${form}`]);
      assert.ok((await stored()).cardOpenedAt);
    });
  }

  it('shows an edit at once, and says so when there is no date', async () => {
    assert.match(await page(), /16:00[^]*Msasani[^]*Add to calendar/);
    await owner.ok.patch(`/days/${day.id}`, { startsAt: null, venue: 'Mlimani City' });
    assert.match(await page(), /The date will be announced[^]*Mlimani City/);
    assert.doesNotMatch(await page(), /16:00|Msasani|Add to calendar/);
  });

  it("links to the hosts' number, and to the addresses and numbers in the venue and the message", async () => {
    const links = async () => [...(await page()).matchAll(/<a[^>]* href="(\w+:[^"]*)"/g)].map(([, href]) => href);
    assert.deepEqual(await links(), []);
    await owner.ok.patch(`/events/${day.eventId}`, { contactPhone: '0754123456' });
    await owner.ok.patch(`/days/${day.id}`, {
      venue: 'Msasani, maps.app.goo.gl/Ab1',
      cardMessage: [
        'Karibu sana.Ni saa 10.30, 12/06/2027. Bw.Ally: 0713 555 010, mchango 50,000.',
        '(https://zawadi.example/0713555011?a=1&b=2), kamati@zawadi.co.tz',
        'javascript:alert(1) javascript://%0aalert(1) file:///etc/hosts',
      ].join('\n'),
    });
    assert.deepEqual(await links(), [
      'https://maps.app.goo.gl/Ab1',
      'tel:+255713555010',
      'https://zawadi.example/0713555011?a=1&amp;b=2',
      'mailto:kamati@zawadi.co.tz',
      'tel:+255754123456',
    ]);
  });

  it('opens however its link was typed', async () => {
    const upper = key.toUpperCase();
    const dashed = `${key.slice(0, 6)}-${key.slice(6)}`;
    for (const typed of [`${upper}.`, `${key}/`, `${key}/.`, `/${key}`, `${key}%20`, `${key}%`, `${dashed}?x=1`]) {
      for (const start of ['/c/', '/C/']) assert.match(await karibu.stranger.ok.get(start + typed), /Asha Mushi/);
    }
    assert.equal((await karibu.stranger.post(`/C/${upper}/NOT-COMING/`)).status, 303);
  });

  it('answers any other address under /c/ with the problem page', async () => {
    for (const [address, headers] of [
      ['/c'],
      ['/C/'],
      [`${path}/more`],
      [`${path}/stop`],
      ['/c/wrong', BROWSER],
      ['/c/%zz', BROWSER],
      [`/c/${'a'.repeat(500)}`, BROWSER],
    ]) {
      const { status, body } = await karibu.stranger.get(address, undefined, headers);
      assert.deepEqual([status, /<html.*cannot be opened.*haifunguki/s.test(body)], [404, true], address);
    }
    assert.equal((await stored()).optedOutAt, null);
  });

  it('opens for an address that has tried many wrong keys', async () => {
    const carrier = karibu.strangerAt('127.0.0.7');
    for (let count = 0; count < 60; count += 1) assert.equal((await carrier.get(`/c/wrong${count}`)).status, 404);
    await assertRefused(carrier.post('/c/wrong/stop'), 429, 'too_often');
    assert.match(await carrier.ok.get(path), /Asha Mushi/);
    assert.equal((await carrier.post(`${path}/stop`)).status, 303);
    assert.equal((await karibu.stranger.get('/c/wrong')).status, 404);
  });

  it('lets other work reach the database past a crowd of pages', async () => {
    let served = 0;
    const crowd = Array.from({ length: 200 }, () => page().then(() => (served += 1)));
    await crowd[0];
    await karibu.db.run('select');
    assert.ok(served < 100, `${served} pages went first`);
    await Promise.all(crowd);
  });
});

test("the QR code's picture is, pixel for pixel, the one that the library would draw", async () => {
  const text = 'Ab3dEf6hIj9l:Zy8xWv5uTs2r:0aB1cD2eF3gH4iJ5kL6mN7';
  const pixels = (url) =>
    sharp(Buffer.from(url.split(',')[1], 'base64'))
      .extractChannel(0)
      .raw()
      .toBuffer();
  const drawn = await QRCode.toDataURL([{ data: text, mode: 'byte' }], { maskPattern: 2, margin: 4, scale: 8 });
  assert.ok((await pixels(qrImage(text))).equals(await pixels(drawn)));
});

test('a card has the same words in both languages', () => {
  const shapeOf = (words) => Object.entries(words).map(([key, value]) => [key, typeof value]);
  assert.deepEqual(shapeOf(WORDS.sw), shapeOf(WORDS.en));
});
