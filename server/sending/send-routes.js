import { z } from 'zod';
import { described, withIdempotencyKey } from '../http/route.js';
import { readMailing } from '../messages/mailing.js';
import { confirmedOrderSchema, readOrder, resendSchema } from '../messages/order.js';
import { previewResend, resend } from '../messages/resend.js';
import { queueSend } from '../messages/send.js';
import { fetchHistory, fetchSend, readQueuedSend } from '../messages/sends.js';
import { ListedSend, Preview, Queued, QueuedSend, Send } from '../messages/shapes.js';
import { stopSend } from '../messages/stop.js';
import { previewAmongPlanned } from '../planned/forecast.js';
import { sendNowAndInTheMorning } from '../planned/morning.js';
import { preparePlan } from '../planned/planning.js';
import { previewSchema, SendPreview } from '../planned/shapes.js';
import { readScene } from '../standing/scene.js';
import { changing, queueing, reading, readingAtLength } from '../requests.js';

export async function sendRoutes(app) {
  const { settings } = app;

  const follow = readingAtLength('send', (tx, send, _request, t) =>
    fetchSend(tx, send.id, settings, t, { isFollowed: true }),
  );
  const stop = changing('send', async (tx, send, { query }) => {
    if ([undefined, send.state].includes(query.only)) await stopSend(tx, send);
  });

  async function carryOut(tx, day, order) {
    if (order.inTheMorning?.length > 0) return sendNowAndInTheMorning(tx, day.id, order, settings);
    if (order.when) {
      const plan = await preparePlan(tx, await readScene(tx, day.id, settings), [order]);
      return { sendId: (await plan())[0], queued: 0 };
    }
    const { sendId, queued } = await queueSend(tx, await readMailing(tx, day.id, order, settings), settings);
    return { sendId, queued };
  }

  app.post(
    '/days/:id/sends/preview',
    described('Show what a send would do', { body: previewSchema, answer: SendPreview }),
    reading('day', (tx, day, { body }, t) => previewAmongPlanned(tx, day, readOrder(body), settings, t)),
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
        return { asked: ['send', day.id, order], queue: (tx) => carryOut(tx, day, order) };
      },
      (tx, kept, t) => readQueuedSend(tx, kept, settings, t),
    ),
  );

  app.get(
    '/days/:id/sends',
    described("List a day's sends, newest first; brief ones leave out whom they skipped", {
      querystring: z.object({ brief: z.enum(['true', 'false']).optional() }),
      answer: z.array(ListedSend),
    }),
    readingAtLength('day', (tx, day, { query }) =>
      fetchHistory(tx, day.id, settings, { brief: query.brief === 'true' }),
    ),
  );

  app.get('/sends/:id', described('Follow a send', { answer: Send }), follow);

  app.delete(
    '/sends/:id',
    described('Stop what has not left of a send, cancel a planned one, or dismiss a missed one', {
      querystring: z.object({
        only: z.literal('missed').optional().describe('Leaves a send that is no longer missed as it is.'),
      }),
      answer: Send,
    }),
    async (request) => {
      // The stop is committed before the send is read back, so that nothing more leaves meanwhile.
      await stop(request);
      return follow(request);
    },
  );

  app.post(
    '/sends/:id/resend/preview',
    described('Show what a resend would do', { body: resendSchema, answer: Preview.extend({ newer: z.int() }) }),
    reading('send', (tx, send, { body }, t) => previewResend(tx, send, body ?? {}, settings, t)),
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
      queue: (tx) => resend(tx, send, body ?? {}, settings),
    })),
  );
}
