import pLimit from 'p-limit';
import { LIMITS } from '../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';

const PHOTO_READERS = ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);
const LARGEST = { width: 900, height: 1400 };

const unreadable = () => {
  throw invalid('This file is not a photo that can be read. Use a JPEG, PNG or WebP picture.', 'file');
};

// Loaded on first use, since most servers go days without an upload and it holds tens of megabytes.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: PHOTO_READERS });
  return sharp;
}

function refuseTooManyPixels({ format, isProgressive, width, height }) {
  // A baseline JPEG shrinks as it loads. Any other picture may be held whole.
  const most = format === 'jpeg' && !isProgressive ? LIMITS.jpegPixels : LIMITS.imagePixels;
  if (width * height <= most) return;
  throw new Refusal(413, 'too_large', `This kind of image can be at most ${most / 1e6} megapixels.`);
}

const inTurn = pLimit(1);

/** An uploaded photo → a small upright JPEG with no metadata, so no trace of where it was taken. */
export async function toCardJpeg(upload) {
  if (upload.length === 0) unreadable();
  // Some phones' cameras write JPEGs that draw a warning, and are whole all the same.
  const photo = (await loadSharp())(upload, { limitInputPixels: false, failOn: 'error' });
  refuseTooManyPixels(await photo.metadata().catch(unreadable));
  photo
    .autoOrient()
    .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75, progressive: true });
  return inTurn(() => photo.toBuffer()).catch(unreadable);
}
