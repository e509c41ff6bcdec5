// An upload waits in a temporary file, and only so many may be under way, so that they fill neither memory nor disk.
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { invalid, Refusal } from '../refusal.js';

const MOST_AT_ONCE = 4;
const MOST_FOR_AN_ACCOUNT = 2;
const STALL_MS = 30_000;

const noFile = (error) => {
  if (error?.path || error?.code === 'ENOSPC') throw error;
  throw invalid('server.cards.image.noFile', 'file');
};

async function saveUpload(request, file) {
  const giveUp = setTimeout(() => request.raw.destroy(), STALL_MS);
  try {
    const part = await request.file().catch(noFile);
    if (part?.fieldname !== 'file') noFile();
    const saved = pipeline(part.file, createWriteStream(file));
    part.file.on('data', () => giveUp.refresh());
    await saved.catch(noFile);
    if (!part.file.truncated) return;
    throw new Refusal(
      413,
      'too_large',
      phrase('server.cards.image.tooManyBytes', { most: LIMITS.imageBytes / 2 ** 20 }),
    );
  } finally {
    clearTimeout(giveUp);
  }
}

async function withSavedUpload(request, work) {
  const folder = await mkdtemp(join(tmpdir(), 'karibu-upload-'));
  try {
    await saveUpload(request, join(folder, 'photo'));
    return await work(join(folder, 'photo'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** → `withUpload(request, work)`, which gives `work` the uploaded file's path, or refuses before it reads any of it. */
export function boundedUploads() {
  const underWay = new Set();
  return async function withUpload(request, work) {
    if ([...underWay].filter(({ userId }) => userId === request.userId).length >= MOST_FOR_AN_ACCOUNT) {
      throw new Refusal(429, 'too_often', 'server.cards.image.stillUploading');
    }
    if (underWay.size >= MOST_AT_ONCE) {
      throw new Refusal(429, 'too_often', 'server.cards.image.busy');
    }
    underWay.add(request);
    return withSavedUpload(request, work).finally(() => underWay.delete(request));
  };
}
