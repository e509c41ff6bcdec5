// The spec's batches, and the other views that a program may know from before sends. The app uses none of them.
import { z } from 'zod';
import { resultOf } from '../../rules/delivery.js';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { described, withIdempotencyKey } from '../http/route.js';
import { deliveryOf } from '../messages/delivery.js';
import { readMailing } from '../messages/mailing.js';
import { listNotReached } from '../messages/not-reached.js';
import { batchOrderSchema, orderSchema, readOrder } from '../messages/order.js';
import { previewOf } from '../messages/preview.js';
import { queueSend } from '../messages/send.js';
import { Batch, Delivery, NotReached, Preview, Queued } from '../messages/shapes.js';
import { invalid, Refusal } from '../refusal.js';
import { readStandings } from '../standing/standings.js';
import { queueing, reading } from '../requests.js';

// A send's messages are counted once, and not once for each of its batches.
const batches = (...more) => `
  select b.id, b.send_id, b.day_id, s.kind, s.template_id, s.text, s.language, b.created_at,
    coalesce(tally.by_batch -> b.id, '{"queued": 0, "sent": 0, "delivered": 0, "failed": 0}') as ${['counts', ...more].join(', ')}
  from sends s cross join lateral (
    select jsonb_object_agg(batch_id, counts) as by_batch from (
      select batch_id, jsonb_build_object(
        'queued', count(*) filter (where status = 'queued'), 'sent', count(*) filter (where status = 'sent'),
        'delivered', count(*) filter (where status = 'delivered'), 'failed', count(*) filter (where status = 'failed')
      ) as counts
      from (select batch_id, status_of(outcome) as status from messages where send_id = s.id) m group by batch_id
    ) batch
  ) tally
  cross join lateral (select * from batches where send_id = s.id offset 0) b`;

const MESSAGES = `(
  select coalesce(json_agg(json_build_array(guest_id, outcome, error) order by position), '[]')
  from messages where (send_id, batch_id) = (s.id, b.id)
) as messages`;

// One statement, so that the counts agree with the messages while reports come in.
async function readBatch(tx, { id, sendId }, _request, t) {
  const batch = await tx.row(`${batches(MESSAGES)} where s.id = $1 and b.id = $2`, [sendId, id]);
  const messages = batch.messages.map(([guestId, outcome, failure]) => {
    const { status, error, errorCode } = deliveryOf({ outcome, failure, result: resultOf(outcome, failure) }, t);
    return { guestId, status, error, errorCode };
  });
  return { ...batch, messages };
}

export async function batchRoutes(app) {
  const { settings } = app;

  // Here, naming a guest sends them an invitation although an earlier one may have arrived.
  const readBatchMailing = (tx, day, order) =>
    readMailing(tx, day.id, { ...order, acceptsDoubt: order.filter === undefined }, settings);

  async function sendBatch(tx, day, order) {
    const mailing = await readBatchMailing(tx, day, order);
    const [guests, most] = [mailing.messages.length, LIMITS.batchSize];
    if (guests > most)
      throw new Refusal(422, 'batch_too_large', phrase('server.sending.batchTooLarge', { most, guests }));
    const { sendId, ...answer } = await queueSend(tx, mailing, settings);
    return { batchId: sendId, ...answer };
  }

  app.post(
    '/days/:id/messages/preview',
    described('Show what a batch would do', { body: orderSchema, answer: Preview }),
    reading('day', async (tx, day, { body }, t) =>
      previewOf(tx, await readBatchMailing(tx, day, readOrder(body)), settings, t),
    ),
  );

  app.post(
    '/days/:id/messages',
    described('Queue one batch of invitations or reminders', {
      headers: withIdempotencyKey,
      body: batchOrderSchema,
      answer: Queued.extend({ batchId: z.string() }),
    }),
    queueing('day', (day, { body }) => {
      if (body.guestIds && body.filter !== undefined) throw invalid('server.sending.noAudience');
      const order = readOrder(body);
      return { asked: [day.id, order], queue: (tx) => sendBatch(tx, day, order) };
    }),
  );

  app.get(
    '/days/:id/batches',
    described("List a day's batches, newest first", { answer: z.array(Batch) }),
    reading('day', (tx, day) =>
      tx.rows(`${batches()} where s.day_id = $1 order by b.created_at desc, b.id = s.id, b.id`, [day.id]),
    ),
  );

  app.get(
    '/batches/:id',
    described('Follow a batch', { answer: Batch.extend({ messages: z.array(Delivery) }) }),
    reading('batch', readBatch),
  );

  app.get(
    '/days/:id/not-reached',
    described('List the guests who are not reached, each once', { answer: z.array(NotReached) }),
    reading('day', async (tx, day, _request, t) =>
      listNotReached(await readStandings(tx, day.id, settings, { columns: 'all' }), settings, t),
    ),
  );
}
