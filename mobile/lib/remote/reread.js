import { applyDiff, DIFF_ENCODING } from '@karibu/rules/text-diff.js';
import { request } from './api';

// By query, so that an answer is forgotten with it. The query's own data will not do: a save changes that in place.
const lastAnswers = new WeakMap();

/** GETs `url` for `query` → the body. Of an answer that it has had before, only what has changed is downloaded. */
export async function reread(query, url, config) {
  const last = lastAnswers.get(query);
  const response = await request({
    ...config,
    url,
    headers: { 'A-IM': DIFF_ENCODING, 'If-None-Match': last?.etag },
  });
  if (response.status === 304) return last.data;

  const isDiff = response.status === 226;
  const text = isDiff ? applyDiff(last.text, response.data) : response.request?.responseText;
  const data = isDiff ? JSON.parse(text) : response.data;
  lastAnswers.set(query, { etag: response.headers.etag, text, data });
  return data;
}
