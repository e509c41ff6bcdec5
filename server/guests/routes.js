import { z } from 'zod';
import { headCount } from '../../rules/fields.js';
import { guestSchema, typedGuestSchema } from '../../rules/schemas.js';
import { hosted, hostedForChange, phoneOptionsOf } from '../access.js';
import { joinAsJsonArray } from '../db/queries.js';
import { described, sendJson, sendNothing, trueOrFalse, withIdempotencyKey } from '../http/route.js';
import { addOnce } from '../idempotency.js';
import { speakerFor } from '../language.js';
import { rewriteWaiting } from '../messages/leaving.js';
import { overLimit, parseOrRefuse } from '../refusal.js';
import { markReached, unmarkReached } from '../standing/tellings.js';
import { answerAfter, setAnswer, setOptedOut } from './answers.js';
import { replaceCard } from './cards.js';
import { requireFreePhone } from './free-phone.js';
import { changeGuest, deleteGuest, insertGuests, LIST_IS_FULL, roomOnList } from './guests.js';
import { importBody, Imported, readImport, saveImport } from './import.js';
import { fetchGuests, Guest, readGuest } from './view.js';

const changesBody = typedGuestSchema
  .extend({
    coming: trueOrFalse('coming'),
    comingCount: headCount('server.guests.comingCount').nullable(),
    notComing: trueOrFalse('notComing'),
    optedOut: trueOrFalse('optedOut'),
  })
  .partial();

export async function guestRoutes(app) {
  const { settings } = app;
  const schemaFor = async (tx, { eventId }) => guestSchema(await phoneOptionsOf(tx, eventId, settings));

  const show = async (tx, id, request) => readGuest(tx, await hosted(tx, 'guest', id), settings, speakerFor(request));

  /** A handler for a change to a guest, which their waiting messages then follow. */
  const changing = (change) => (request) =>
    request.asUser(async (tx) => {
      const guest = await hostedForChange(tx, 'guest', request.params.id);
      await change(tx, guest, request.body);
      await rewriteWaiting(tx, { guestId: guest.id }, settings);
      return show(tx, guest.id, request);
    });

  async function addGuest(tx, day, typed) {
    const guest = parseOrRefuse(await schemaFor(tx, day), typed);
    await requireFreePhone(tx, day.id, guest.phone);
    if ((await roomOnList(tx, day)) <= 0) throw overLimit(LIST_IS_FULL);
    const [id] = await insertGuests(tx, day, [guest]);
    return id;
  }

  async function editGuest(tx, guest, body) {
    const changes = parseOrRefuse((await schemaFor(tx, guest)).partial(), body);
    if (changes.phone !== guest.phone) await requireFreePhone(tx, guest.dayId, changes.phone);
    await changeGuest(tx, guest, changes);
    const changed = await hosted(tx, 'guest', guest.id);
    await setAnswer(tx, changed, answerAfter(changed, body));
    if ('optedOut' in body) await setOptedOut(tx, changed, body.optedOut);
  }

  app.get('/days/:id/guests', described("List a day's guests", { answer: z.array(Guest) }), async (request, reply) => {
    const guests = await request.asUser(async (tx) =>
      fetchGuests(tx, await hosted(tx, 'day', request.params.id), settings, speakerFor(request)),
    );
    return sendJson(reply, joinAsJsonArray(await guests((guest) => [JSON.stringify(guest)])));
  });

  app.post(
    '/days/:id/guests',
    described('Add a guest', { headers: withIdempotencyKey, body: typedGuestSchema, answer: Guest }),
    (request) =>
      request.asUser(async (tx) => {
        const day = await hostedForChange(tx, 'day', request.params.id);
        return show(tx, await addOnce(tx, request, day.eventId, () => addGuest(tx, day, request.body)), request);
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
        const saved = await addOnce(tx, request, day.eventId, () => saveImport(tx, day, read, speakerFor(request)));
        if (saved.updated > 0) await rewriteWaiting(tx, day, settings);
        return saved;
      });
    },
  );

  app.get('/guests/:id', described('Show a guest', { answer: Guest }), (request) =>
    request.asUser((tx) => show(tx, request.params.id, request)),
  );

  app.patch(
    '/guests/:id',
    described('Change a guest; another number makes a new card', { body: changesBody, answer: Guest }),
    changing(editGuest),
  );

  app.post('/guests/:id/card', described("Replace a guest's card", { answer: Guest }), changing(replaceCard));

  app.post(
    '/guests/:id/reached',
    described('Mark a guest as reached', { answer: Guest }),
    changing((tx, guest) => markReached(tx, guest.dayId, [guest.id])),
  );

  app.delete('/guests/:id/reached', described('Take back the mark', { answer: Guest }), changing(unmarkReached));

  app.delete('/guests/:id', described('Delete a guest and their messages'), async (request, reply) => {
    await request.asUser(async (tx) => deleteGuest(tx, await hostedForChange(tx, 'guest', request.params.id)));
    return sendNothing(reply);
  });
}
