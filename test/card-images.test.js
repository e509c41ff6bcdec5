import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { startInProcess } from './support/in-process.js';
import { picture, upload } from './support/photos.js';
import { assertRefused } from './support/refusals.js';
import { eventually } from './support/waiting.js';
import { createWedding } from './support/wedding.js';

describe('photos that a small server can bear', () => {
  let karibu;
  before(async () => (karibu = await startInProcess({ DATA_DIR: ':memory:' })));
  after(() => karibu.stop());

  async function newHost() {
    const client = await karibu.signIn();
    const url = `/events/${(await createWedding(client)).event.id}/card-image`;
    function stall() {
      const payload = new PassThrough();
      payload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nsome');
      const headers = { authorization: `Bearer ${client.token}`, 'content-type': 'multipart/form-data; boundary=x' };
      const answer = karibu.app.inject({ method: 'POST', url, headers, payload }).then(({ statusCode }) => statusCode);
      return () => payload.end('\r\n--x--\r\n') && answer;
    }
    return { send: (bytes) => client.post(url, upload(bytes)), stall };
  }

  it("takes a 50-megapixel camera's JPEG, and one that draws a warning", async () => {
    const { send } = await newHost();
    assert.equal((await send(await picture(8160, 6144).jpeg({ optimiseCoding: false }).toBuffer())).status, 200);

    const odd = await picture(800, 600).jpeg().toBuffer();
    const scan = odd.indexOf(Buffer.from([0xff, 0xda]));
    odd[scan + odd.readUInt16BE(scan + 2)] = 0;
    await assert.rejects(sharp(odd).toBuffer(), /Invalid SOS parameters/);
    assert.equal((await send(odd)).status, 200);
  });

  it('refuses over 16 megapixels of a kind that is decoded whole', async () => {
    const { send } = await newHost();
    for (const photo of [
      picture(4100, 4000).png({ compressionLevel: 1 }),
      picture(4100, 4000).jpeg({ progressive: true }),
    ]) {
      await assertRefused(send(await photo.toBuffer()), 413, 'too_large', /16 megapixels/);
    }
    await assertRefused(send(await picture(100_000, 16).png().toBuffer()), 413, 'too_large', /8192 pixels wide/);
  });

  it('holds two uploads of an account and four in all, and takes more when they end', async () => {
    const [first, second, third] = [await newHost(), await newHost(), await newHost()];
    const png = await picture().png().toBuffer();
    const stalled = [first.stall(), first.stall()];
    await eventually(() => assertRefused(first.send(png), 429, 'too_often', /Your other photos/));
    assert.equal((await third.send(png)).status, 200);

    stalled.push(second.stall(), second.stall());
    await eventually(() => assertRefused(third.send(png), 429, 'too_often', /busy/));
    for (const finish of stalled) assert.equal(await finish(), 422);
    assert.equal((await first.send(png)).status, 200);
  });
});
