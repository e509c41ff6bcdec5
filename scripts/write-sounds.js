// Writes the door's sounds for phones from mobile/lib/scanner/tunes.json, which a browser plays by itself.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';

const RATE = 16_000;
const [SILENCE, LOUDNESS] = [128, 100];

const samplesOf = ([hertz, milliseconds]) =>
  Array.from({ length: (RATE * milliseconds) / 1000 }, (_, at) => {
    const wave = Math.sin((2 * Math.PI * hertz * at) / RATE);
    // Clipped to nearly a square, which carries over a crowd.
    return SILENCE + Math.round(LOUDNESS * Math.tanh(3 * wave));
  });

function littleEndian(size, value) {
  const bytes = Buffer.alloc(size);
  bytes.writeUIntLE(value, 0, size);
  return bytes;
}

const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(4, body.length), body]);
};

// PCM, one channel, samples and bytes a second, one byte a sample, 8 bits.
const FORMAT = [
  [2, 1],
  [2, 1],
  [4, RATE],
  [4, RATE],
  [2, 1],
  [2, 8],
].map((field) => littleEndian(...field));

const tunes = JSON.parse(readFileSync(join(root, 'mobile/lib/scanner/tunes.json')));
for (const [tone, notes] of Object.entries(tunes)) {
  const sound = chunk('data', Buffer.from(notes.flatMap(samplesOf)));
  const file = chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...FORMAT), sound);
  writeFileSync(join(root, `mobile/assets/sounds/${tone}.wav`), file);
}
