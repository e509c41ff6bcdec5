// A program: reads the photo in the file that it is sent, and answers `{jpeg}`, `{tooLarge}` (a phrase) or `{}`.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';

const LARGEST = { width: 900, height: 1400 };
// Shrinking holds hundreds of whole rows, so a picture of few pixels can still be too wide.
const WIDEST = 8_192;

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });

function limitPassedBy({ format, isProgressive, width, height }) {
  // A baseline JPEG shrinks as it loads. Any other picture may be held whole.
  const shrinksOnLoad = format === 'jpeg' && !isProgressive;
  const most = shrinksOnLoad ? LIMITS.jpegPixels : LIMITS.imagePixels;
  if (width * height > most) return phrase('server.cards.image.tooManyPixels', { most: most / 1e6 });
  if (width > WIDEST && !shrinksOnLoad) return phrase('server.cards.image.tooWide', { most: WIDEST });
}

async function shrink(upload) {
  // Some phones' cameras write JPEGs that draw a warning, and are whole all the same.
  const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const tooLarge = limitPassedBy(await photo.metadata());
  if (tooLarge) return { tooLarge };
  photo
    .autoOrient()
    .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75, progressive: true });
  return { jpeg: await photo.toBuffer() };
}

process.once('message', async (file) => process.send(await shrink(readFileSync(file)).catch(() => ({}))));
