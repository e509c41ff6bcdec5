// Who has not been reached, and the ways to put that right by hand.
import { z } from 'zod';
import { FILTERS, skipPhrase } from '../../rules/audiences.js';
import { id } from '../../rules/fields.js';
import { TEMPLATE_IDS, usesPlaceholder } from '../../rules/templates.js';
import { stopByHost } from '../guests/answers.js';
import { described, sendJson } from '../http/route.js';
import { listMessages } from '../messages/history.js';
import { rewriteWaiting } from '../messages/leaving.js';
import { fetchFailures } from '../messages/not-reached.js';
import { guestIdsSchema, readWording, someGuestsSchema, wordingSchema } from '../messages/order.js';
import { Audiences, BriefSend, Message, NotReached } from '../messages/shapes.js';
import { requireSayable, writerFor } from '../messages/writer.js';
import { notFound, Refusal } from '../refusal.js';
import { countAudiences } from '../standing/counts.js';
import { fetchStandings, readStandings } from '../standing/standings.js';
import { markReached, markTold } from '../standing/tellings.js';
import { changing, reading, readingAtLength } from '../requests.js';

export async function reachRoutes(app) {
  const { settings } = app;
  const readFailures = readingAtLength('day', (tx, day, { query }, t) =>
    fetchFailures(tx, day.id, settings, t, query.guestId),
  );

  app.get(
    '/days/:id/audiences',
    described('Count whom each filter would reach', {
      querystring: z.object({ templateId: z.enum(TEMPLATE_IDS.reminder).default('reminder') }),
      answer: Audiences,
    }),
    readingAtLength('day', async (tx, day, { query }) => {
      const standings = await fetchStandings(tx, day.id, settings, { columns: 'rules' });
      return () => countAudiences(standings, query.templateId);
    }),
  );

  app.get(
    '/days/:id/failures',
    described("List every trouble under its send: all, or one guest's", {
      querystring: z.object({ guestId: id.optional() }),
      answer: z.array(z.object({ send: BriefSend.nullable(), guests: z.array(NotReached) })),
    }),
    async (request, reply) => sendJson(reply, await readFailures(request)),
  );

  app.post(
    '/days/:id/told',
    described('Say that guests know their details: those named, or all who are outdated', {
      body: someGuestsSchema.nullish(),
      answer: z.object({ told: z.int() }),
    }),
    changing('day', async (tx, day, { body }) => {
      const outdated = async () => (await readStandings(tx, day.id, settings)).guests.filter(FILTERS.reminder.outdated);
      return { told: await markTold(tx, day.id, body?.guestIds ?? (await outdated()).map((guest) => guest.id)) };
    }),
  );

  app.post(
    '/days/:id/reached',
    described('Mark several guests as reached, and stop reminders to those in optOut', {
      body: z.object({ guestIds: guestIdsSchema, optOut: guestIdsSchema.optional() }),
      answer: z.object({ marked: z.int() }),
    }),
    changing('day', async (tx, day, { body: { guestIds, optOut = [] } }) => {
      if (await stopByHost(tx, day.id, optOut)) await rewriteWaiting(tx, day, settings);
      return { marked: await markReached(tx, day.id, guestIds) };
    }),
  );

  app.get(
    '/guests/:id/messages',
    described("List a guest's messages, newest first", { answer: z.array(Message) }),
    reading('guest', (tx, guest, _request, t) => listMessages(tx, guest, settings, t)),
  );

  app.post(
    '/guests/:id/text',
    described('Write a text for one guest, to be shared by hand', {
      body: wordingSchema,
      answer: z.object({ body: z.string() }),
    }),
    reading('guest', async (tx, { id: guestId, dayId }, { body }) => {
      const wording = readWording({ ...body, kind: body.templateId === 'invite' ? 'invite' : 'reminder' });
      const { scene, guests } = await readStandings(tx, dayId, settings, { guestIds: [guestId] });
      const [guest] = guests;
      if (!guest) throw notFound('guest');
      requireSayable(wording, scene);
      if (!guest.owed && usesPlaceholder(wording, '{balance}')) {
        throw new Refusal(422, 'owes_nothing', skipPhrase('owes_nothing'));
      }
      return { body: writerFor(wording, scene, settings)(guest).body };
    }),
  );
}
