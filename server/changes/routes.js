import { z } from 'zod';
import { described } from '../http/route.js';
import { Role } from '../team/routes.js';
import { changesReader } from './changes.js';

const ids = z.array(z.string());
const Changes = z.object({
  cursor: z.string(),
  everything: z.boolean(),
  eventIds: ids,
  dayIds: ids,
  doorOnlyDayIds: ids,
  access: z.array(z.object({ eventId: z.string(), role: Role, dayIds: ids })).nullable(),
});

export async function changeRoutes(app) {
  const readChanges = await changesReader(app.db);
  app.get(
    '/changes',
    described('Say which of my events and days have changed', {
      querystring: z.object({ since: z.string().optional() }),
      answer: Changes,
    }),
    (request) => request.asUser((tx) => readChanges(tx, request.userId, request.query.since)),
  );
}
