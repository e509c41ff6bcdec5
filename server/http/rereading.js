// Reading something again costs little: 304 when it is as it was, and a diff for a caller who can apply one.
import { hash } from 'node:crypto';
import { DIFF_ENCODING, diffOf, piecesOf } from '../../rules/text-diff.js';

const WORTH_A_DIFF_BYTES = 1_000;
const MOST_MARKS = 1_000_000;
const MOST_ANSWERS = 2_000;

const markOf = (piece) => parseInt(hash('sha1', piece).slice(0, 13), 16);

/** A hash of each piece of the answers last given, by ETag. One that has been forgotten only costs a whole answer. */
function createMemory() {
  const answers = new Map();
  let size = 0;

  function forget(etag) {
    size -= answers.get(etag)?.length ?? 0;
    answers.delete(etag);
  }

  function keep(etag, marks) {
    forget(etag);
    answers.set(etag, marks);
    size += marks.length;
    while (size > MOST_MARKS || answers.size > MOST_ANSWERS) forget(answers.keys().next().value);
  }
  return { keep, recall: (etag) => answers.get(etag) };
}

const opaqueTags = (header = '') => header.match(/"[^"]*"/g) ?? [];

/** Gives an ETag to every GET and preview that is added to `app` after this, but for those that have a cursor. */
export function answerRereads(app) {
  const memory = createMemory();

  function asDiff(reply, text, etag, oldMarks) {
    const pieces = piecesOf(text);
    const marks = memory.recall(etag) ?? Float64Array.from(pieces, markOf);
    memory.keep(etag, marks);
    if (!oldMarks) return text;
    reply.code(226).header('im', DIFF_ENCODING);
    return JSON.stringify(diffOf(pieces, marks, oldMarks));
  }

  async function onSend({ method, headers }, reply, payload) {
    if (reply.statusCode !== 200) return payload;
    const etag = `"${hash('sha1', payload, 'base64url')}"`;
    const known = opaqueTags(headers['if-none-match']);
    const oldMarks = memory.recall(known[0]);
    // Weak, since the same answer may go compressed or not.
    reply.header('etag', `W/${etag}`);

    if (method === 'GET' && known.includes(etag)) {
      if (oldMarks) memory.keep(known[0], oldMarks);
      reply.code(304).removeHeader('content-type');
      return null;
    }
    const wantsDiff = headers['a-im'] === DIFF_ENCODING && payload.length > WORTH_A_DIFF_BYTES;
    const isJson = reply.getHeader('content-type').startsWith('application/json');
    return wantsDiff && isJson ? asDiff(reply, payload.toString(), etag, oldMarks) : payload;
  }

  app.addHook('onRoute', (route) => {
    const onlyReads = route.method === 'GET' || route.url.endsWith('/preview');
    if (!onlyReads || route.schema.querystring?.shape.since) return;
    // Before the hook that compresses.
    route.onSend = [onSend, route.onSend ?? []].flat();
  });
}
