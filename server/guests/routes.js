import { z } from 'zod';
import { guestSchema, typedGuestSchema } from '../../rules/schemas.js';
import { hosted, hostedForChange, phoneOptionsOf } from '../access.js';
import { RosterGuest } from '../door/routes.js';
import { described, sendJson, sendNothing, time, withIdempotencyKey } from '../http/route.js';
import { addOnce } from '../idempotency.js';
import { rewriteWaiting } from '../messages/rewrite.js';
import { ErrorCode, InviteStatus, Outcome, Trouble } from '../messages/shapes.js';
import { overLimit, parseOrRefuse } from '../refusal.js';
import { replaceCard } from './cards.js';
import { requireFreePhone } from './free-phone.js';
import {
  changeGuest,
  deleteGuest,
  insertGuests,
  LIST_IS_FULL,
  listGuests,
  markReached,
  readGuest,
  roomOnList,
  setNotComing,
  unmarkReached,
} from './guests.js';
import { importBody, Imported, readImport, saveImport } from './import.js';

const Guest = RosterGuest.extend({
  dayId: z.string(),
  eventId: z.string(),
  phone: z.string(),
  notes: z.string(),
  doorCode: z.string(),
  cardUrl: z.string(),
  inviteStatus: InviteStatus,
  inviteError: z.string().nullable(),
  inviteErrorCode: ErrorCode,
  reached: z.object({ by: z.enum(['hand', 'sms', 'opened', 'door']), at: time }).nullable(),
  notReached: Trouble.nullable(),
  lastMessageAt: time.nullable(),
  remindersToday: z.int(),
  invitesToday: z.int(),
  lastReminder: Outcome.extend({ at: time }).nullable(),
  cardOpenedAt: time.nullable(),
  optedOutAt: time.nullable(),
  notComingAt: time.nullable(),
});
const changesBody = typedGuestSchema.extend({ notComing: z.boolean('notComing must be true or false.') }).partial();

export async function guestRoutes(app) {
  const { settings, outbox } = app;
  const schemaFor = async (tx, { eventId }) => guestSchema(await phoneOptionsOf(tx, eventId, settings));

  const show = async (tx, id) => readGuest(tx, await hosted(tx, 'guest', id), settings);

  /** Runs a change that may end the guest's card, and so the messages that carry it. */
  async function changing(request, change) {
    const guest = await request.asUser(async (tx) => {
      const stored = await hostedForChange(tx, 'guest', request.params.id);
      await change(tx, stored);
      return stored;
    });
    await outbox.cancelOutdated(guest.eventId);
    return request.asUser((tx) => show(tx, guest.id));
  }

  async function addGuest(tx, day, typed) {
    const guest = parseOrRefuse(await schemaFor(tx, day), typed);
    await requireFreePhone(tx, day.id, guest.phone);
    if ((await roomOnList(tx, day)) <= 0) throw overLimit(LIST_IS_FULL);
    const [id] = await insertGuests(tx, day, [guest]);
    return id;
  }

  app.get('/days/:id/guests', described("List a day's guests", { answer: z.array(Guest) }), async (request, reply) => {
    const list = await request.asUser(async (tx) =>
      listGuests(tx, await hosted(tx, 'day', request.params.id), settings),
    );
    return sendJson(reply, list);
  });

  app.post(
    '/days/:id/guests',
    described('Add a guest', { headers: withIdempotencyKey, body: typedGuestSchema, answer: Guest }),
    (request) =>
      request.asUser(async (tx) => {
        const day = await hostedForChange(tx, 'day', request.params.id);
        return show(tx, await addOnce(tx, request, day.eventId, () => addGuest(tx, day, request.body)));
      }),
  );

  app.post(
    '/days/:id/guests/import',
    described('Add many guests, from rows or from pasted text', {
      headers: withIdempotencyKey,
      body: importBody,
      answer: Imported,
    }),
    async (request) => {
      const phoneOptions = await request.asUser(async (tx) =>
        phoneOptionsOf(tx, (await hosted(tx, 'day', request.params.id)).eventId, settings),
      );
      const read = await readImport(request.body, phoneOptions);
      return request.asUser(async (tx) => {
        const day = await hostedForChange(tx, 'day', request.params.id);
        return addOnce(tx, request, day.eventId, () => saveImport(tx, day, read));
      });
    },
  );

  app.get('/guests/:id', described('Show a guest', { answer: Guest }), (request) =>
    request.asUser((tx) => show(tx, request.params.id)),
  );

  app.patch(
    '/guests/:id',
    described('Change a guest; a new number makes a new card', { body: changesBody, answer: Guest }),
    (request) =>
      changing(request, async (tx, guest) => {
        const changes = parseOrRefuse((await schemaFor(tx, guest)).partial(), request.body);
        if (changes.phone && changes.phone !== guest.phone) await requireFreePhone(tx, guest.dayId, changes.phone);
        await changeGuest(tx, guest, changes);
        if ('notComing' in request.body) await setNotComing(tx, guest, request.body.notComing);
        await rewriteWaiting(tx, guest.eventId, settings, guest.id);
      }),
  );

  app.post('/guests/:id/card', described("Replace a guest's card", { answer: Guest }), (request) =>
    changing(request, replaceCard),
  );

  app.post('/guests/:id/reached', described('Mark a guest as reached', { answer: Guest }), (request) =>
    changing(request, markReached),
  );

  app.delete('/guests/:id/reached', described('Take back the mark', { answer: Guest }), (request) =>
    changing(request, unmarkReached),
  );

  app.delete('/guests/:id', described('Delete a guest and their messages'), async (request, reply) => {
    await request.asUser(async (tx) => deleteGuest(tx, await hostedForChange(tx, 'guest', request.params.id)));
    return sendNothing(reply);
  });
}
