import { inWords } from '../rules/phrase.js';
import { hosted, hostedForChange } from './access.js';
import { answerOnce } from './idempotency.js';
import { speakerFor } from './language.js';
import { Refusal } from './refusal.js';

// A key is kept as long as its event, and a repeat needs the reason, not thousands of ids.
const MOST_SKIPPED_KEPT = 50;

/** A handler that answers `read(tx, row, request, t)`, for the `what` whose id is in the path. */
export const reading = (what, read) => (request) =>
  request.asUser(async (tx) => read(tx, await hosted(tx, what, request.params.id), request, speakerFor(request)));

/**
 * The same for a long answer. `read` gives a function that works the answer out, which runs after the transaction,
 * since the embedded engine's one connection is also the door's.
 */
export const readingAtLength = (what, read) => async (request) => (await reading(what, read)(request))();

/** Like `reading`, under the event's lock. */
export const changing = (what, change) => (request) =>
  request.asUser(async (tx) =>
    change(tx, await hostedForChange(tx, what, request.params.id), request, speakerFor(request)),
  );

// A refusal is kept under the key too, or a retry after midnight would send what the host was told had not gone.
const answerOrRefusal = (queued) =>
  queued.then(
    (answer) => ({ status: 200, answer }),
    (error) => {
      if (!(error instanceof Refusal) || error.status !== 422) throw error;
      const { skipped, ...reason } = error.body;
      return { status: 422, answer: error.body, kept: skipped?.length > MOST_SKIPPED_KEPT ? reason : error.body };
    },
  );

/**
 * A handler that queues messages once for each Idempotency-Key. `prepare(row, request)` checks the request and gives
 * `{asked, queue(tx)}`. What `queue` gives is kept under the key, and `present(tx, kept, t)` makes the answer from it.
 */
export const queueing =
  (what, prepare, present = (_tx, kept) => kept) =>
  async (request, reply) => {
    const key = request.headers['idempotency-key'];
    const { status, answer } = await changing(what, async (tx, row, _request, t) => {
      const { asked, queue } = prepare(row, request);
      const first = await answerOnce(tx, { key, eventId: row.eventId, asked }, () => answerOrRefusal(queue(tx)));
      if (first.status === 200) return { status: 200, answer: await present(tx, first.answer, t) };
      return { status: first.status, answer: { ...first.answer, message: inWords(first.answer.message, t) } };
    })(request);
    request.server.outbox.wake();
    return reply.code(status).send(answer);
  };
