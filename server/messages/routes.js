import { z } from 'zod';
import { language } from '../../rules/schemas.js';
import { hosted, hostedForChange } from '../access.js';
import { countsOf, described, time, withIdempotencyKey } from '../http/route.js';
import { countAudiences } from './audiences.js';
import { ErrorCode, Status } from './delivery.js';
import { listBatches, listMessages, listNotReached, readBatch } from './history.js';
import { Kind, orderSchema, readOrder } from './order.js';
import { previewSend } from './preview.js';
import { NOBODY_LEFT, sendBatch } from './send.js';

const Skipped = z.array(z.object({ guestId: z.string(), reason: z.enum(Object.keys(NOBODY_LEFT)) }));
const Delivery = z.object({ guestId: z.string(), status: Status, error: z.string().nullable(), errorCode: ErrorCode });
const Preview = z.object({
  guestIds: z.array(z.string()),
  skipped: Skipped,
  segments: z.int(),
  cost: z.object({ amount: z.string(), currency: z.string() }).nullable(),
  missing: z.array(z.enum(['date', 'venue'])),
  sample: z.object({ guestId: z.string(), body: z.string(), segments: z.int() }).nullable(),
  lastRemindedAt: time.nullable(),
});
const Batch = z.object({
  id: z.string(),
  dayId: z.string(),
  kind: Kind,
  templateId: z.string(),
  text: z.string().nullable(),
  language,
  createdAt: time,
  counts: countsOf('queued sent delivered failed'),
});
const Message = Delivery.extend({
  id: z.string(),
  batchId: z.string(),
  kind: Kind,
  providerId: z.null(),
  body: z.string(),
  segments: z.int(),
  createdAt: time,
});
const NotReached = Delivery.extend({ name: z.string(), phone: z.string(), cardUrl: z.string(), kind: Kind, at: time });
const Audiences = z.object({
  invite: countsOf('not_sent failed'),
  reminder: countsOf('all not_opened not_arrived failed'),
});

export async function messageRoutes(app) {
  const { settings, outbox } = app;
  const reading = (what, read) => (request) =>
    request.asUser(async (tx) => read(tx, await hosted(tx, what, request.params.id), request));

  app.post(
    '/days/:id/messages/preview',
    described('Show what a send would do', { body: orderSchema, answer: Preview }),
    reading('day', (tx, day, { body }) => previewSend(tx, day, readOrder(body), settings)),
  );

  app.post(
    '/days/:id/messages',
    described('Queue invitations or reminders', {
      headers: withIdempotencyKey,
      body: orderSchema,
      answer: z.object({ batchId: z.string(), queued: z.int(), skipped: Skipped }),
    }),
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      const { status, answer } = await request.asUser(async (tx) => {
        const day = await hostedForChange(tx, 'day', request.params.id);
        return sendBatch(tx, { day, order: readOrder(request.body), key, settings });
      });
      outbox.wake();
      return reply.code(status).send(answer);
    },
  );

  app.get(
    '/days/:id/audiences',
    described('Count whom each filter would reach', { answer: Audiences }),
    reading('day', countAudiences),
  );

  app.get(
    '/days/:id/not-reached',
    described('List failures, then messages with no report after an hour', { answer: z.array(NotReached) }),
    reading('day', (tx, day) => listNotReached(tx, day.id, settings)),
  );

  app.get(
    '/days/:id/batches',
    described("List a day's batches, newest first", { answer: z.array(Batch) }),
    reading('day', (tx, day) => listBatches(tx, day.id)),
  );

  app.get(
    '/batches/:id',
    described('Follow a batch', { answer: Batch.extend({ messages: z.array(Delivery) }) }),
    reading('batch', (tx, batch) => readBatch(tx, batch.id)),
  );

  app.get(
    '/guests/:id/messages',
    described("List a guest's messages, newest first", { answer: z.array(Message) }),
    reading('guest', (tx, guest) => listMessages(tx, guest.id)),
  );
}
