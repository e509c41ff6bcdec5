import { askProgram, inTurn } from '../own-process.js';
import { invalid, Refusal } from '../refusal.js';

const PROGRAM = new URL('shrink-photo.js', import.meta.url);

/** A photo's file → a small upright JPEG with no metadata, so no trace of where it was taken. */
export async function toCardJpeg(file) {
  const { jpeg, tooLarge } = await inTurn(askProgram, PROGRAM, file);
  if (jpeg) return jpeg;
  if (tooLarge) throw new Refusal(413, 'too_large', tooLarge);
  throw invalid('server.cards.image.notAPhoto', 'file');
}
