import { z } from 'zod';
import { TEMPLATE_IDS } from '../../rules/templates.js';
import { described, withIdempotencyKey } from '../http/route.js';
import { plannedRoutes } from '../planned/routes.js';
import { invalid } from '../refusal.js';
import { countAudiences } from './audiences.js';
import { listBatches, listMessages, readBatch } from './history.js';
import { groupBySend, listTroubles, oneRowAGuest } from './not-reached.js';
import { asBatchOrder, batchOrderSchema, orderSchema, readOrder } from './order.js';
import { planSend } from './plan.js';
import { previewOf } from './preview.js';
import { queueing, reading } from './requests.js';
import { sendRoutes } from './send-routes.js';
import { sendBatch } from './send.js';
import { listSends } from './sends.js';
import { Audiences, Batch, BriefSend, Delivery, Message, NotReached, Preview, Queued } from './shapes.js';

export async function messageRoutes(app) {
  const { settings } = app;
  await app.register(sendRoutes);
  await app.register(plannedRoutes);

  app.post(
    '/days/:id/messages/preview',
    described('Show what a batch would do', { body: orderSchema, answer: Preview }),
    reading('day', async (tx, day, { body }) =>
      previewOf(tx, await planSend(tx, day, asBatchOrder(readOrder(body)), settings), settings),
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
      if (body.guestIds && body.filter !== undefined) throw invalid('Give either guestIds or filter.');
      const order = readOrder(body);
      return { asked: [day.id, order], queue: (tx) => sendBatch(tx, day, asBatchOrder(order), settings) };
    }),
  );

  app.get(
    '/days/:id/audiences',
    described('Count whom each filter would reach', {
      querystring: z.object({ templateId: z.enum(TEMPLATE_IDS.reminder).default('reminder') }),
      answer: Audiences,
    }),
    reading('day', (tx, day, { query }) => countAudiences(tx, day, query.templateId)),
  );

  app.get(
    '/days/:id/not-reached',
    described('List the guests who are not reached, each once', { answer: z.array(NotReached) }),
    reading('day', async (tx, day) => oneRowAGuest(await listTroubles(tx, day.id, settings))),
  );

  app.get(
    '/days/:id/failures',
    described('List every open failure and silence, under its send', {
      answer: z.array(z.object({ send: BriefSend.nullable(), guests: z.array(NotReached) })),
    }),
    reading('day', async (tx, day) => {
      const troubles = await listTroubles(tx, day.id, settings);
      const ids = [...new Set(troubles.map((row) => row.sendId))];
      return groupBySend(troubles, await listSends(tx, day.id, { brief: true, ids }));
    }),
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
