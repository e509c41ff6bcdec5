// Each photo is decoded by a process of its own. The C allocator would keep in this one what a decoder had freed.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { invalid, Refusal } from '../refusal.js';

const PROGRAM = new URL('shrink-photo.js', import.meta.url);
const PATIENCE_MS = 60_000;

async function shrink(file) {
  const options = { execArgv: [], serialization: 'advanced', stdio: 'ignore', timeout: PATIENCE_MS };
  let answer;
  const child = fork(PROGRAM, [file], options).on('message', (message) => (answer = message));
  const [code, signal] = await once(child, 'close');
  if (answer) return answer;
  throw new Error(`The photo's decoder ended with ${signal ?? code}.`);
}

const inTurn = pLimit(1);

/** A photo's file → a small upright JPEG with no metadata, so no trace of where it was taken. */
export async function toCardJpeg(file) {
  const { jpeg, tooLarge } = await inTurn(shrink, file);
  if (jpeg) return jpeg;
  if (tooLarge) throw new Refusal(413, 'too_large', tooLarge);
  throw invalid('server.cards.image.notAPhoto', 'file');
}
