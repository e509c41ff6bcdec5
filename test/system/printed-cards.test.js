import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { qrPayload } from '../../rules/qr-payload.js';
import { launchBrowser, needsBrowser } from '../support/browser.js';
import { inWideType, longText } from '../support/card-page.js';
import { findProgram, scratchFolder } from '../support/machine.js';
import { startQuickServer } from '../support/quick-server.js';
import { requirement } from '../support/requirement.js';
import { createWedding } from '../support/wedding.js';

const needsPoppler = requirement('pdftoppm', Boolean(findProgram('pdftoppm')), 'apt-get install poppler-utils');
const DOTS_PER_INCH = 150;
const A4_MILLIMETRES = [210, 297];

describe('printed cards', { ...needsBrowser, ...needsPoppler }, () => {
  let server, browser, host;
  before(async () => {
    const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
    await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
    [server, browser] = await Promise.all([startQuickServer(), launchBrowser()]);
    host = await server.signIn();
  });
  after(() => Promise.all([browser.close(), server.stop()]));

  async function codesOnSheet(file) {
    const { data, info } = await sharp(file).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const size = [info.width, info.height].map((dots) => Math.round((dots / DOTS_PER_INCH) * 25.4));
    assert.deepEqual(size, A4_MILLIMETRES);
    return (await readBarcodes({ ...info, data }, { formats: ['QRCode'] })).map(({ text }) => text).sort();
  }

  /** Prints in black and white → `{sheets, text}`, where each sheet is the QR codes that can be read on it. */
  async function print(day, guests) {
    const { html } = await host.ok.post(`/days/${day.id}/cards/print`, { guestIds: guests.map(({ id }) => id) });
    const folder = scratchFolder();
    const path = join(folder, 'cards.pdf');
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    await inWideType(page);
    await page.pdf({ path, preferCSSPageSize: true });
    await page.close();
    execFileSync('pdftoppm', ['-r', DOTS_PER_INCH, '-gray', '-png', path, join(folder, 'sheet')]);
    const pictures = readdirSync(folder).filter((file) => file.endsWith('.png'));
    const sheets = await Promise.all(pictures.sort().map((file) => codesOnSheet(join(folder, file))));
    return { sheets, text: execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' }) };
  }

  const codesOf = (guests) => guests.map(qrPayload).sort();

  test("are four to an A4 sheet, with each guest's QR code, door code and name, phone or no phone", async () => {
    const { day, guests } = await createWedding(host, {
      event: { title: 'Harusi ya Neema Mushi na Baraka Kimaro', hostNames: 'Familia ya Bw. na Bi. Mushi wa Moshi' },
      day: { venue: 'Mlimani City, Barabara ya Sam Nujoma, Dar es Salaam', cardMessage: longText(150) },
      guests: 8,
    });
    guests.push(await host.ok.post(`/days/${day.id}/guests`, { name: 'Mzee Lyimo', phone: null, partySize: 5 }));
    const { sheets, text } = await print(day, guests);
    assert.deepEqual(sheets, [guests.slice(0, 4), guests.slice(4, 8), guests.slice(8)].map(codesOf));
    for (const shown of [...guests.map(({ doorCode }) => doorCode), 'Mzee Lyimo', 'Admits 5', '16:00']) {
      assert.ok(text.includes(shown), shown);
    }
  });

  test('stay whole with the longest texts, at two to a sheet', async () => {
    const { day, guests } = await createWedding(host, {
      event: { title: longText(100), hostNames: longText(90) },
      day: { label: longText(100), venue: longText(200), cardMessage: 'a\n'.repeat(150) },
      guests: [1, 2, 3].map((digit) => ({ name: longText(100), phone: `071200000${digit}` })),
    });
    assert.deepEqual((await print(day, guests)).sheets, [guests.slice(0, 2), guests.slice(2)].map(codesOf));
  });
});
