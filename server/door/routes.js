import { z } from 'zod';
import { headCount, id, instant, requiredLine } from '../../rules/fields.js';
import { hosted } from '../access.js';
import { inOneTrip } from '../accounts/sessions.js';
import { described, sendJson, sendNothing, time } from '../http/route.js';
import { admit, undoCheckIn } from './check-in.js';
import { listGates } from './gates.js';
import { listDoorLog } from './log.js';
import { rosterReader, waitForNews } from './roster.js';
import { recordWalkIn, undoWalkIn } from './walk-ins.js';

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
  type: z.string(),
  timeZone: z.string(),
  language: z.string(),
  otherDays: z.array(z.object({ id: z.string(), label: z.string(), type: z.string() })),
  serverTime: time,
  cursor: z.string(),
  full: z.boolean(),
  guests: z.array(RosterGuest),
  removedIds: z.array(z.string()),
  replacedCards: z.array(z.object({ qrToken: z.string(), guestId: z.string() })),
});
const LogEntry = z.object({
  id: z.string(),
  guestId: z.string().nullable(),
  walkInId: z.string().nullable(),
  name: z.string(),
  action: z.enum(['checked_in', 'more', 'duplicate', 'refused', 'undone', 'walk_in']),
  reason: z.enum(['card_replaced', 'party_complete', 'not_checked_in']).nullable(),
  count: z.int(),
  counted: z.int(),
  at: time,
  recordedAt: time,
  by: z.string(),
  byName: z.string().nullable(),
});
const WalkIn = z.object({ id: z.string(), dayId: z.string(), name: z.string(), count: z.int(), at: time });
const Gate = z.object({
  userId: z.string(),
  name: z.string().nullable(),
  lastSeenAt: time.nullable(),
  isSilent: z.boolean(),
});

const WAIT_RULE = 'A wait is 0 to 10 seconds.';
const OP_ID_RULE = 'An opId is 1 to 128 ASCII characters.';
const arrival = z.object({
  opId: z.string(OP_ID_RULE).regex(/^[ -~]{1,128}$/, OP_ID_RULE),
  count: headCount('The count'),
  scannedAt: instant('scannedAt').optional(),
});
const admission = arrival.partial({ opId: true }).extend({ qrToken: id.optional(), admitted: z.boolean().optional() });

export async function doorRoutes(app) {
  const readRoster = await rosterReader(app.db);

  app.get(
    '/days/:id/scan-roster',
    described("Read a day's roster, or what changed since a cursor", {
      querystring: z.object({
        since: z.string().optional(),
        standby: z.stringbool().optional(),
        wait: z.coerce.number(WAIT_RULE).min(0, WAIT_RULE).max(10, WAIT_RULE).optional(),
      }),
      answer: Roster,
    }),
    async (request, reply) => {
      const { wait = 0, ...query } = request.query;
      const read = (options) => request.asUser((tx) => readRoster(tx, request.params.id, { ...query, ...options }));
      return sendJson(reply, await waitForNews(read, wait));
    },
  );

  app.post(
    '/guests/:id/checkin',
    {
      ...inOneTrip,
      ...described('Check a guest in; with repeat, only log that a used card was shown', {
        body: admission.extend({ repeat: z.boolean() }).partial().nullish(),
        answer: RosterGuest,
      }),
    },
    async (request, reply) => sendJson(reply, await admit(request, request.body?.repeat ? 'repeat' : 'first')),
  );

  app.post(
    '/guests/:id/checkin/more',
    { ...inOneTrip, ...described('Admit more of a party that is partly in', { body: admission, answer: RosterGuest }) },
    async (request, reply) => sendJson(reply, await admit(request, 'more')),
  );

  app.delete(
    '/guests/:id/checkin',
    described('Undo a check-in; with count, only if that many are inside', {
      querystring: z.object({ count: headCount('The count').optional() }),
    }),
    async (request, reply) => {
      await request.asUser(async (tx) =>
        undoCheckIn(tx, (await hosted(tx, 'guest', request.params.id)).id, request.query.count),
      );
      return sendNothing(reply);
    },
  );

  app.get(
    '/days/:id/door-log',
    described('List what happened at the door, newest first', { answer: z.array(LogEntry) }),
    async (request, reply) =>
      sendJson(
        reply,
        await request.asUser(async (tx) => listDoorLog(tx, (await hosted(tx, 'day', request.params.id)).id)),
      ),
  );

  app.post(
    '/days/:id/walk-ins',
    described('Record people let in without a card', {
      body: arrival.extend({ name: requiredLine('A name') }),
      answer: WalkIn,
    }),
    (request) =>
      request.asUser(async (tx) => recordWalkIn(tx, await hosted(tx, 'day', request.params.id), request.body)),
  );

  app.delete('/walk-ins/:id', described('Take a walk-in back'), async (request, reply) => {
    await request.asUser((tx) => undoWalkIn(tx, request.params.id));
    return sendNothing(reply);
  });

  app.get(
    '/days/:id/gates',
    described("List who works a day's door, and when each was last heard", { answer: z.array(Gate) }),
    (request) => request.asUser(async (tx) => listGates(tx, await hosted(tx, 'day', request.params.id))),
  );
}
