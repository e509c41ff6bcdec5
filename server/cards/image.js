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

/** An uploaded photo → a small upright JPEG with no metadata, so no trace of where it was taken. */
export async function toCardJpeg(upload) {
  if (upload.length === 0) unreadable();
  const photo = (await loadSharp())(upload, { limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(unreadable);
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal(413, 'too_large', `An image can be at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  }
  return photo
    .autoOrient()
    .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75, progressive: true })
    .toBuffer()
    .catch(unreadable);
}
