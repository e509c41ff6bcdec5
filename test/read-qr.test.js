import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readQr } from '../mobile/lib/qr/read-qr.js';
import { HEIGHT, pictureOfCard, WIDTH } from './support/card-pictures.js';

// Apart from the tilted ones, the library reads none of these without our own thresholds.
const SEEDS = { tilted: [1, 2, 3], dim: [1, 2, 3], blurred: [4, 7, 10], 'tilted, dim and blurred': [3, 4, 5] };

for (const [condition, seeds] of Object.entries(SEEDS)) {
  test(`the web app's decoder reads cards that are ${condition}`, async () => {
    for (const seed of seeds) {
      const { text, picture } = await pictureOfCard(condition, seed);
      assert.equal(readQr(picture), text);
    }
  });
}

test('a black picture, and one of grain alone, hold no code', () => {
  const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT);
  assert.equal(readQr({ width: WIDTH, height: HEIGHT, data }), null);
  const grain = data.map((_, at) => Math.imul(at >> 2, at >> 2) % 251);
  assert.equal(readQr({ width: WIDTH, height: HEIGHT, data: grain }), null);
});
