import { hosted, hostedForChange } from '../access.js';
import { answerOnce } from '../idempotency.js';
import { Refusal } from '../refusal.js';

/** A handler that answers `read(tx, row, request)`, for the `what` whose id is in the path. */
export const reading = (what, read) => (request) =>
  request.asUser(async (tx) => read(tx, await hosted(tx, what, request.params.id), request));

// A refusal is kept under the key too, or a retry after midnight would send what the host was told had not gone.
const answerOrRefusal = (queued) =>
  queued.then(
    (answer) => ({ status: 200, answer }),
    (error) => {
      if (error instanceof Refusal && error.status === 422) return { status: 422, answer: error.body };
      throw error;
    },
  );

/**
 * A handler that queues messages once for each Idempotency-Key. `prepare(row, request)` checks the request and gives
 * `{asked, queue(tx)}`. What `queue` gives is kept under the key, and `present(tx, kept)` makes the answer from it.
 */
export const queueing =
  (what, prepare, present = (_tx, kept) => kept) =>
  async (request, reply) => {
    const key = request.headers['idempotency-key'];
    const { status, answer } = await request.asUser(async (tx) => {
      const row = await hostedForChange(tx, what, request.params.id);
      const { asked, queue } = prepare(row, request);
      const first = await answerOnce(tx, { key, eventId: row.eventId, asked }, () => answerOrRefusal(queue(tx)));
      return first.status === 200 ? { status: 200, answer: await present(tx, first.answer) } : first;
    });
    request.server.outbox.wake();
    return reply.code(status).send(answer);
  };
