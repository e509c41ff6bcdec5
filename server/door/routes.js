import { z } from 'zod';
import { headCount, id, instant } from '../../rules/fields.js';
import { hosted } from '../access.js';
import { described, sendJson, sendNothing, time } from '../http/route.js';
import { admit, listDoorLog, undoCheckIn } from './check-in.js';
import { rosterReader } from './roster.js';

export const RosterGuest = z.object({
  id: z.string(),
  name: z.string(),
  partySize: z.int(),
  qrToken: z.string(),
  checkedInAt: time.nullable(),
  checkedInBy: z.string().nullable(),
  checkedInCount: z.int(),
});
const Roster = z.object({
  eventId: z.string(),
  dayId: z.string(),
  label: z.string(),
  timeZone: z.string(),
  otherDays: z.array(z.object({ id: z.string(), label: z.string() })),
  serverTime: time,
  cursor: z.string(),
  full: z.boolean(),
  guests: z.array(RosterGuest),
  removedIds: z.array(z.string()),
});
const LogEntry = z.object({
  id: z.string(),
  guestId: z.string(),
  name: z.string(),
  action: z.enum(['checked_in', 'more', 'duplicate', 'refused', 'undone']),
  count: z.int(),
  at: time,
  by: z.string(),
  byName: z.string().nullable(),
});

const admission = z.object({
  opId: z
    .string()
    .regex(/^[ -~]{1,128}$/, 'An opId is 1 to 128 ASCII characters.')
    .optional(),
  count: headCount('The count'),
  scannedAt: instant('scannedAt').optional(),
  qrToken: id.optional(),
});

export async function doorRoutes(app) {
  const readRoster = await rosterReader(app.db);

  app.get(
    '/days/:id/scan-roster',
    described("Read a day's roster, or what changed since a cursor", {
      querystring: z.object({ since: z.string().optional() }),
      answer: Roster,
    }),
    async (request, reply) =>
      sendJson(reply, await request.asUser((tx) => readRoster(tx, request.params.id, request.query.since))),
  );

  app.post(
    '/guests/:id/checkin',
    described('Check a guest in; with repeat, only log that a used card was shown', {
      body: admission.extend({ repeat: z.boolean() }).partial().nullish(),
      answer: RosterGuest,
    }),
    (request) => admit(request, request.body?.repeat ? 'repeat' : 'first'),
  );

  app.post(
    '/guests/:id/checkin/more',
    described('Admit more of a party that is partly in', { body: admission, answer: RosterGuest }),
    (request) => admit(request, 'more'),
  );

  app.delete('/guests/:id/checkin', described('Undo a check-in'), async (request, reply) => {
    await request.asUser(async (tx) => undoCheckIn(tx, (await hosted(tx, 'guest', request.params.id)).id));
    return sendNothing(reply);
  });

  app.get(
    '/days/:id/door-log',
    described('List what happened at the door, newest first', { answer: z.array(LogEntry) }),
    async (request, reply) =>
      sendJson(
        reply,
        await request.asUser(async (tx) => listDoorLog(tx, (await hosted(tx, 'day', request.params.id)).id)),
      ),
  );
}
