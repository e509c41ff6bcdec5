import { z } from 'zod';
import { hosted, hostedForChange } from '../access.js';
import { described, withIdempotencyKey } from '../http/route.js';
import { readOrder } from '../messages/order.js';
import { costOf } from '../messages/preview.js';
import { queueing, reading } from '../messages/requests.js';
import { listSends, readQueuedSend, readSend } from '../messages/sends.js';
import { BriefSend, QueuedSend, Send } from '../messages/shapes.js';
import { forecast, readOutlook, readStoredOutlooks } from './forecast.js';
import { changePlanned, planOrders, requireState } from './planning.js';
import { changesSchema, PlanPreview, planSchema, StoredForecast } from './shapes.js';
import { fire } from './timer.js';

const WAITING = "select array(select id from sends where day_id = $1 and state in ('planned', 'missed'))";

async function listWaiting(tx, day) {
  const sends = await listSends(tx, day.id, { brief: true, ids: await tx.value(WAITING, [day.id]) });
  return sends.reverse().sort((a, b) => a.dueAt - b.dueAt);
}

export async function plannedRoutes(app) {
  const { settings } = app;

  function chargeOf(figures) {
    const segments = figures.reduce((sum, each) => sum + each.segments, 0);
    return { segments, cost: costOf(segments, settings) };
  }

  app.get(
    '/days/:id/planned',
    described("List a day's planned and missed sends, soonest first", { answer: z.array(BriefSend) }),
    reading('day', listWaiting),
  );

  app.get(
    '/days/:id/planned/forecasts',
    described('Say how many each planned or missed send would reach', { answer: z.array(StoredForecast) }),
    async (request) => {
      const forecasts = [];
      const outlooks = await reading('day', (tx, day) => readStoredOutlooks(tx, day, settings))(request);
      for (const outlook of outlooks) forecasts.push(...(await forecast(outlook, settings)));
      return forecasts;
    },
  );

  app.post(
    '/days/:id/plan/preview',
    described('Show what several planned reminders would do', { body: planSchema, answer: PlanPreview }),
    async (request) => {
      const read = reading('day', (tx, day) => readOutlook(tx, day, request.body.sends.map(readOrder), settings));
      const sends = await forecast(await read(request), settings);
      return { sends, ...chargeOf(sends), onceInvited: chargeOf(sends.map((send) => send.onceInvited)) };
    },
  );

  app.post(
    '/days/:id/plan',
    described('Plan several reminders, all or none; one that is planned already is not planned again', {
      headers: withIdempotencyKey,
      body: planSchema,
      answer: z.array(Send),
    }),
    queueing(
      'day',
      (day, { body }) => {
        const orders = body.sends.map(readOrder);
        const queue = (tx) => planOrders(tx, day, orders, settings, { onlyOnce: true });
        return { asked: ['plan', day.id, orders], queue };
      },
      async (tx, ids) => {
        const sends = [];
        for (const id of ids) sends.push(await readSend(tx, id));
        return sends;
      },
    ),
  );

  app.patch('/sends/:id', described('Change a planned send', { body: changesSchema, answer: Send }), (request) =>
    request.asUser(async (tx) => {
      const send = await hostedForChange(tx, 'send', request.params.id);
      await changePlanned(tx, await hosted(tx, 'day', send.dayId), send, request.body, settings);
      return readSend(tx, send.id);
    }),
  );

  app.post(
    '/sends/:id/fire',
    described('Queue a planned or missed send now', { headers: withIdempotencyKey, answer: QueuedSend }),
    queueing(
      'send',
      (send) => ({
        asked: ['fire', send.id],
        async queue(tx) {
          requireState(send, 'planned', 'missed');
          const { sendId, queued } = await fire(tx, send, settings);
          return { sendId, queued };
        },
      }),
      readQueuedSend,
    ),
  );
}
