import { z } from 'zod';
import { described, withIdempotencyKey } from '../http/route.js';
import { speakerFor } from '../language.js';
import { readOrder, someGuestsSchema } from '../messages/order.js';
import { costOf } from '../messages/preview.js';
import { fetchSends, readQueuedSend, readSend } from '../messages/sends.js';
import { BriefSend, QueuedSend, Send } from '../messages/shapes.js';
import { forecast, readOutlook, readStoredOutlooks } from '../planned/forecast.js';
import { changePlanned, preparePlan, requireState } from '../planned/planning.js';
import { changesSchema, PlanPreview, planSchema, StoredForecast } from '../planned/shapes.js';
import { fire } from '../planned/timer.js';
import { readScene } from '../standing/scene.js';
import { changing, queueing, reading } from '../requests.js';

const WAITING = "select array(select id from sends where day_id = $1 and state in ('planned', 'missed'))";

async function listWaiting(tx, day, settings) {
  const sends = await fetchSends(tx, day.id, settings, { ids: await tx.value(WAITING, [day.id]) });
  return sends
    .present()
    .reverse()
    .sort((a, b) => a.dueAt - b.dueAt);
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
    reading('day', (tx, day) => listWaiting(tx, day, settings)),
  );

  app.get(
    '/days/:id/planned/forecasts',
    described('Say how many each planned or missed send would reach', { answer: z.array(StoredForecast) }),
    async (request) => {
      const forecasts = [];
      const outlooks = await reading('day', (tx, day) => readStoredOutlooks(tx, day, settings))(request);
      for (const outlook of outlooks) forecasts.push(...(await forecast(outlook, settings, speakerFor(request))));
      return forecasts;
    },
  );

  app.post(
    '/days/:id/plan/preview',
    described('Show what several planned reminders would do', { body: planSchema, answer: PlanPreview }),
    async (request) => {
      const read = reading('day', (tx, day) => readOutlook(tx, day, request.body.sends.map(readOrder), settings));
      const sends = await forecast(await read(request), settings, speakerFor(request));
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
        async function queue(tx) {
          const plan = await preparePlan(tx, await readScene(tx, day.id, settings), orders, { onlyOnce: true });
          return plan();
        }
        return { asked: ['plan', day.id, orders], queue };
      },
      async (tx, ids, t) => {
        const sends = [];
        for (const id of ids) sends.push(await readSend(tx, id, settings, t));
        return sends;
      },
    ),
  );

  app.patch(
    '/sends/:id',
    described('Change a planned send', { body: changesSchema, answer: Send }),
    changing('send', async (tx, send, { body }, t) => {
      await changePlanned(tx, await readScene(tx, send.dayId, settings), send, body);
      return readSend(tx, send.id, settings, t);
    }),
  );

  app.post(
    '/sends/:id/fire',
    described('Queue a planned or missed send now', {
      headers: withIdempotencyKey,
      body: someGuestsSchema.nullish(),
      answer: QueuedSend,
    }),
    queueing(
      'send',
      (send, { body }) => ({
        asked: ['fire', send.id, ...(body?.guestIds ?? [])],
        async queue(tx) {
          requireState(send, 'planned', 'missed');
          const { sendId, queued } = await fire(tx, send, settings, body?.guestIds);
          return { sendId, queued };
        },
      }),
      (tx, kept, t) => readQueuedSend(tx, kept, settings, t),
    ),
  );
}
