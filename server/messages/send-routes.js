import { z } from 'zod';
import { hostedForChange } from '../access.js';
import { described, withIdempotencyKey } from '../http/route.js';
import { previewAmongPlanned } from '../planned/forecast.js';
import { planOrders } from '../planned/planning.js';
import { previewSchema, SendPreview } from '../planned/shapes.js';
import { confirmedOrderSchema, readOrder, resendSchema } from './order.js';
import { queueing, reading } from './requests.js';
import { previewResend, resend } from './resend.js';
import { sendTo } from './send.js';
import { listSends, readQueuedSend, readSend } from './sends.js';
import { ListedSend, Preview, Queued, QueuedSend, Send } from './shapes.js';
import { stopSend } from './stop.js';

export async function sendRoutes(app) {
  const { settings } = app;

  app.post(
    '/days/:id/sends/preview',
    described('Show what a send would do', { body: previewSchema, answer: SendPreview }),
    reading('day', (tx, day, { body }) => previewAmongPlanned(tx, day, readOrder(body), settings)),
  );

  app.post(
    '/days/:id/sends',
    described('Send one wording to any number of guests, now or when it is planned for', {
      headers: withIdempotencyKey,
      body: confirmedOrderSchema,
      answer: QueuedSend,
    }),
    queueing(
      'day',
      (day, { body }) => {
        const order = readOrder(body);
        const queue = async (tx) => {
          if (order.when) return { sendId: (await planOrders(tx, day, [order], settings))[0], queued: 0 };
          const { sendId, queued } = await sendTo(tx, day, order, settings);
          return { sendId, queued };
        };
        return { asked: ['send', day.id, order], queue };
      },
      readQueuedSend,
    ),
  );

  app.get(
    '/days/:id/sends',
    described("List a day's sends, newest first; brief ones leave out whom they skipped", {
      querystring: z.object({ brief: z.enum(['true', 'false']).optional() }),
      answer: z.array(ListedSend),
    }),
    reading('day', (tx, day, { query }) => listSends(tx, day.id, { brief: query.brief === 'true' })),
  );

  app.get(
    '/sends/:id',
    described('Follow a send', { answer: Send }),
    reading('send', (tx, send) => readSend(tx, send.id)),
  );

  app.delete(
    '/sends/:id',
    described('Stop what has not left of a send, cancel a planned one, or dismiss a missed one', {
      querystring: z.object({
        only: z.literal('missed').optional().describe('Leaves a send that is no longer missed as it is.'),
      }),
      answer: Send,
    }),
    (request) =>
      request.asUser(async (tx) => {
        const send = await hostedForChange(tx, 'send', request.params.id);
        if ([undefined, send.state].includes(request.query.only)) await stopSend(tx, send);
        return readSend(tx, send.id);
      }),
  );

  app.post(
    '/sends/:id/resend/preview',
    described('Show what a resend would do', { body: resendSchema, answer: Preview.extend({ newer: z.int() }) }),
    reading('send', (tx, send, { body }) => previewResend(tx, send, body?.guestIds, settings)),
  );

  app.post(
    '/sends/:id/resend',
    described('Say a send again to those whom it did not reach', {
      headers: withIdempotencyKey,
      body: resendSchema,
      answer: Queued,
    }),
    queueing('send', (send, { body }) => ({
      asked: ['resend', send.id, body?.guestIds],
      queue: (tx) => resend(tx, send, body?.guestIds, settings),
    })),
  );
}
