// An upload is held in memory, so only so many may be under way.
import { LIMITS } from '../../rules/limits.js';
import { invalid, Refusal } from '../refusal.js';

const MOST_AT_ONCE = 4;
const MOST_FOR_AN_ACCOUNT = 2;
const STALL_MS = 30_000;

const noFile = () => {
  throw invalid('Send the image as multipart/form-data, in the field named file.', 'file');
};

async function readUpload(request) {
  const giveUp = setTimeout(() => request.raw.destroy(), STALL_MS);
  try {
    const part = await request.file().catch(noFile);
    if (part?.fieldname !== 'file') noFile();
    const chunks = await part.file
      .map((chunk) => giveUp.refresh() && chunk)
      .toArray()
      .catch(noFile);
    if (!part.file.truncated) return Buffer.concat(chunks);
    throw new Refusal(413, 'too_large', `An image can be at most ${LIMITS.imageBytes / 2 ** 20} MB.`);
  } finally {
    clearTimeout(giveUp);
  }
}

/** → `withUpload(request, work)`, which gives `work` the file's bytes, or refuses before it reads any. */
export function boundedUploads() {
  const underWay = new Set();
  return async function withUpload(request, work) {
    if ([...underWay].filter(({ userId }) => userId === request.userId).length >= MOST_FOR_AN_ACCOUNT) {
      throw new Refusal(429, 'too_often', 'Your other photos are still uploading. Try again in a moment.');
    }
    if (underWay.size >= MOST_AT_ONCE) {
      throw new Refusal(429, 'too_often', 'The server is busy with other photos. Try again in a moment.');
    }
    underWay.add(request);
    try {
      return await work(await readUpload(request));
    } finally {
      underWay.delete(request);
    }
  };
}
