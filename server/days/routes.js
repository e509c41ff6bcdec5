import { z } from 'zod';
import { startFields } from '../../rules/day-start.js';
import { DAY_TYPES } from '../../rules/day-types.js';
import { daySchema } from '../../rules/schemas.js';
import { hostedForChange } from '../access.js';
import { described, sendNothing, time, withIdempotencyKey } from '../http/route.js';
import { addOnce } from '../idempotency.js';
import { rewriteWaiting } from '../messages/leaving.js';
import { followDays } from '../planned/planning.js';
import { readingAtLength } from '../requests.js';
import { addDay, changeDay, deleteDay, listDays, readDay } from './days.js';
import { withStart } from './start.js';
import { fetchSummary, Summary } from './summary.js';

const ScannerDay = z.object({
  id: z.string(),
  eventId: z.string(),
  type: z.enum(DAY_TYPES),
  label: z.string(),
  startsAt: time.nullable(),
  order: z.int(),
});
const Day = ScannerDay.extend({ venue: z.string(), cardMessage: z.string() });
const dayBody = daySchema.extend(startFields);

export async function dayRoutes(app) {
  app.get(
    '/events/:id/days',
    described("List an event's days; a scanner gets their own", { answer: z.array(z.union([Day, ScannerDay])) }),
    (request) => request.asUser((tx) => listDays(tx, request.params.id)),
  );

  app.post(
    '/events/:id/days',
    described('Add a day', { headers: withIdempotencyKey, body: dayBody, answer: Day }),
    (request) =>
      request.asUser(async (tx) => {
        const { id: eventId } = await hostedForChange(tx, 'event', request.params.id);
        const day = await withStart(tx, { eventId }, request.body);
        return readDay(tx, await addOnce(tx, request, eventId, () => addDay(tx, eventId, day)));
      }),
  );

  app.patch('/days/:id', described('Change a day', { body: dayBody.partial(), answer: Day }), (request) =>
    request.asUser(async (tx) => {
      const day = await hostedForChange(tx, 'day', request.params.id);
      const changed = await changeDay(tx, day, await withStart(tx, day, request.body));
      await followDays(tx, day.eventId);
      await rewriteWaiting(tx, day, app.settings);
      return changed;
    }),
  );

  app.delete('/days/:id', described('Delete an empty day'), async (request, reply) => {
    await request.asUser(async (tx) => deleteDay(tx, await hostedForChange(tx, 'day', request.params.id)));
    return sendNothing(reply);
  });

  app.get(
    '/days/:id/summary',
    described("Count a day's guests and contributions", { answer: Summary }),
    readingAtLength('day', (tx, day) => fetchSummary(tx, day, app.settings)),
  );
}
