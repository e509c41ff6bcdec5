import { applyDiff, DIFF_ENCODING } from '@karibu/rules/text-diff.js';
import { request } from './api';
import { queryClient } from './query-client';

// By query, so that an answer is forgotten with it. The query's own data will not do: a save changes that in place.
const lastAnswers = new WeakMap();

/** A query's function, for a GET or a preview as axios's `config`. After its first answer it downloads only changes. */
export async function reread({ queryKey, signal }, config) {
  const query = queryClient.getQueryCache().find({ queryKey });
  const last = lastAnswers.get(query);
  const response = await request({
    ...config,
    signal,
    headers: { 'A-IM': DIFF_ENCODING, 'If-None-Match': last?.etag },
  });
  if (response.status === 304) return last.data;

  const isDiff = response.status === 226;
  const text = isDiff ? applyDiff(last.text, response.data) : response.request?.responseText;
  const data = isDiff ? JSON.parse(text) : response.data;
  lastAnswers.set(query, { etag: response.headers.etag, text, data });
  return data;
}
