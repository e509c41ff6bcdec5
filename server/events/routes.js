import { z } from 'zod';
import { DAY_TYPES } from '../../rules/day-types.js';
import { eventSchema, language } from '../../rules/schemas.js';
import { hosted, hostedForChange, requireOwner } from '../access.js';
import { described, sendNothing, time, withIdempotencyKey } from '../http/route.js';
import { addOnce } from '../idempotency.js';
import { cancelUnwanted, rewriteWaiting } from '../messages/leaving.js';
import { followDays } from '../planned/planning.js';
import { newId } from '../secrets.js';
import { changeEvent, createEvent, listEvents, listRestorable, readEvent } from './events.js';
import { checkOwnerLimit } from './owner-limit.js';

const ScannerEvent = z.object({ id: z.string(), title: z.string(), role: z.literal('scanner') });
const Event = ScannerEvent.extend({
  role: z.enum(['owner', 'editor']),
  hostNames: z.string(),
  cardImageKey: z.string().nullable(),
  ownerId: z.string(),
  timeZone: z.string(),
  country: z.string(),
  currency: z.string(),
  language,
  contactPhone: z.string().nullable(),
  createdAt: time,
  deletedAt: time.nullable(),
});
const ListedEvent = Event.extend({
  dates: z
    .array(z.object({ type: z.enum(DAY_TYPES), label: z.string(), startsAt: time }))
    .optional()
    .describe('The days that have a date, earliest first. A deleted event has none.'),
});

export async function eventRoutes(app) {
  app.get(
    '/events',
    described('List my events, or those that I can restore', {
      querystring: z.object({ deleted: z.enum(['true', 'false']).optional() }),
      answer: z.array(z.union([ListedEvent, ScannerEvent])),
    }),
    (request) => request.asUser(request.query.deleted === 'true' ? listRestorable : listEvents),
  );

  app.post(
    '/events',
    described('Create an event with its wedding day', {
      headers: withIdempotencyKey,
      body: eventSchema,
      answer: Event,
    }),
    (request) =>
      request.asUser(async (tx) => {
        const id = newId();
        return readEvent(tx, await addOnce(tx, request, id, () => createEvent(tx, id, request.body, app.settings)));
      }),
  );

  app.patch('/events/:id', described('Change an event', { body: eventSchema.partial(), answer: Event }), (request) =>
    request.asUser(async (tx) => {
      const stored = await hostedForChange(tx, 'event', request.params.id);
      const event = await changeEvent(tx, stored, request.body, app.settings);
      await followDays(tx, event.id);
      await rewriteWaiting(tx, { eventId: event.id }, app.settings);
      return event;
    }),
  );

  app.delete('/events/:id', described('Delete an event; it can be restored for 30 days'), async (request, reply) => {
    await request.asUser(async (tx) => {
      const event = await hostedForChange(tx, 'event', request.params.id);
      requireOwner(event, request.userId, 'server.events.onlyOwnerDeletes');
      await tx.run('select delete_event($1)', [event.id]);
    });
    await cancelUnwanted(app.db, { eventId: request.params.id });
    return sendNothing(reply);
  });

  app.post('/events/:id/restore', described('Restore a deleted event', { answer: Event }), (request) =>
    request.asUser(async (tx) => {
      await tx.run('select restore_event($1)', [request.params.id]);
      const event = await hosted(tx, 'event', request.params.id);
      requireOwner(event, request.userId, 'server.events.onlyOwnerRestores');
      await checkOwnerLimit(tx, event.id);
      return readEvent(tx, event.id);
    }),
  );
}
