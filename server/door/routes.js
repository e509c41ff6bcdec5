import { z } from 'zod';
import { headCount, id, instant, requiredLine } from '../../rules/fields.js';
import { hosted } from '../access.js';
import { inOneTrip, tokenHashOf } from '../accounts/sessions.js';
import { described, sendJson, sendNothing } from '../http/route.js';
import { admit, undoCheckIn } from './check-in.js';
import { dismissGate, leaveGate, listGates } from './gates.js';
import { listDoorLog } from './log.js';
import { rosterReader, waitForNews } from './roster.js';
import { Gate, GuestAtDoor, LogEntry, Roster, WalkIn } from './shapes.js';
import { recordWalkIn, undoWalkIn } from './walk-ins.js';

const WAIT_RULE = 'server.door.wait';
const OP_ID_RULE = 'server.door.opId';
const arrival = z.object({
  opId: z.string(OP_ID_RULE).regex(/^[ -~]{1,128}$/, OP_ID_RULE),
  count: headCount('server.door.names.count'),
  scannedAt: instant('server.door.names.scannedAt').optional(),
});
const admission = arrival
  .partial({ opId: true })
  .extend({ qrToken: id.optional(), admitted: z.boolean().optional(), provisional: z.boolean().optional() });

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
      const asked = { since: request.query.since, phone: tokenHashOf(request) };
      const read = (options) => request.asUser((tx) => readRoster(tx, request.params.id, { ...asked, ...options }));
      return sendJson(reply, await waitForNews(read, request.query));
    },
  );

  app.post(
    '/guests/:id/checkin',
    {
      ...inOneTrip,
      ...described('Check a guest in; with repeat, only log that a used card was shown', {
        body: admission.extend({ repeat: z.boolean() }).partial().nullish(),
        answer: GuestAtDoor,
      }),
    },
    async (request, reply) => sendJson(reply, await admit(request, request.body?.repeat ? 'repeat' : 'first')),
  );

  app.post(
    '/guests/:id/checkin/more',
    { ...inOneTrip, ...described('Admit more of a party that is partly in', { body: admission, answer: GuestAtDoor }) },
    async (request, reply) => sendJson(reply, await admit(request, 'more')),
  );

  app.delete(
    '/guests/:id/checkin',
    described('Undo a check-in; with count, only if that many are inside', {
      querystring: z.object({ count: headCount('server.door.names.count').optional() }),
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
      body: arrival.extend({ name: requiredLine('server.door.names.name') }),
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
    described("List the phones of a day's door, and how each stands", { answer: z.array(Gate) }),
    (request) => request.asUser(async (tx) => listGates(tx, await hosted(tx, 'day', request.params.id))),
  );

  app.post('/days/:id/gates/leave', described("Say that this phone has left a day's door"), async (request, reply) => {
    await request.asUser((tx) => leaveGate(tx, request.params.id, tokenHashOf(request)));
    return sendNothing(reply);
  });

  app.post('/gates/:id/dismiss', described("End a silent gate's alarm"), async (request, reply) => {
    await request.asUser((tx) => dismissGate(tx, request.params.id));
    return sendNothing(reply);
  });
}
