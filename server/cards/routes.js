import { parse as parseForm } from 'node:querystring';
import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { headCount } from '../../rules/fields.js';
import { qrPayload } from '../../rules/qr-payload.js';
import { language } from '../../rules/schemas.js';
import { cardLinkOf } from '../card-link.js';
import { setAnswer } from '../guests/answers.js';
import { answerError } from '../http/errors.js';
import { described, sendNothing } from '../http/route.js';
import { parseOrRefuse, Refusal } from '../refusal.js';
import { noteOpened } from '../standing/tellings.js';
import { calendarFile } from './calendar.js';
import { findCard, resumeReminders, stopReminders } from './card.js';
import { createLane } from './lane.js';
import { OUT_OF_DATE, stamp, stampOf } from './opening.js';
import { cardPage, languageQuery, PAGE_HEADERS, problemPage } from './page.js';
import { qrPng } from './qr-image.js';

const params = z.object({ key: z.string() });
const querystring = z.object({ lang: language.optional().catch(undefined) });
const fromAPage = querystring.extend({ shown: stamp.optional() });

function comingCountIn(form, { partySize }) {
  const count = headCount('server.cards.count', partySize).default(partySize);
  return parseOrRefuse(z.object({ count }), { count: form?.count }).count;
}

// Each is a form in the `part` of the card that the guest is sent back to.
const BUTTONS = [
  { action: 'stop', part: 'reminders', summary: 'Stop reminders', change: stopReminders },
  { action: 'resume', part: 'reminders', summary: 'Resume reminders', change: resumeReminders },
  {
    action: 'not-coming',
    part: 'coming',
    summary: 'Say that the guest cannot come',
    change: (db, card) => !card.hasArrived && setAnswer(db, card, { notComing: true }),
  },
  {
    action: 'coming',
    part: 'coming',
    summary: 'Say that the guest is coming, with the form field count for how many',
    change: (db, card, form) => setAnswer(db, card, { comingCount: comingCountIn(form, card) }),
  },
];

const sendProblem = (reply, status, problem) =>
  reply.code(status).headers(PAGE_HEADERS).send(problemPage(problem, reply.request.cardPath));

function answerCardError(error, request, reply) {
  if (!request.headers.accept?.includes('html')) return answerError(error, request, reply);
  if (error instanceof Refusal) return sendProblem(reply, error.status, error.body.message);
  const status = error.statusCode ?? 503;
  if (status >= 500) request.log.error({ err: error, req: request }, 'A card could not be shown');
  return sendProblem(reply, status, 'server.cards.unavailable');
}

const sendFile = (reply, type, name, contents) =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(contents);

async function cardRoutes(app) {
  const { db, settings } = app;
  const { publicUrl } = settings;
  const basePath = new URL(publicUrl).pathname.replace(/\/$/, '');

  // A carrier puts many guests behind one address, so the limit never touches a right key.
  await app.register(rateLimit, { global: false });
  const wrongKeys = app.createRateLimit({ max: 60, timeWindow: 60_000 });

  const inTurn = createLane();

  /** The card that the address names. Finding it sets `request.cardPath`. */
  async function cardOf(request) {
    const card = await inTurn(() => findCard(db, request.params.key));
    if (card) {
      request.cardPath = `${basePath}/c/${card.cardKey}`;
      return card;
    }
    const { isExceeded } = await wrongKeys(request);
    throw isExceeded
      ? new Refusal(429, 'too_often', 'server.cards.tooOften')
      : new Refusal(404, 'not_found', 'server.cards.notFound');
  }

  /** Records an opening → whether its page shows today's details. A request with no stamp counts as one that does. */
  async function countAsOpened(card, { query: { shown = card } }) {
    await noteOpened(db, card, shown);
    return stampOf(shown) === stampOf(card);
  }

  app.decorateRequest('cardPath', '');
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, text, done) =>
    done(null, parseForm(text)),
  );
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
    done();
  });
  app.setErrorHandler(answerCardError);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, 404, 'server.cards.notFound'));

  app.get(
    '/:key',
    {
      // For a page this small, a stream would cost more than the compressing.
      compress: { syncThreshold: 16_384, zlibOptions: { level: 1, chunkSize: 6_000 } },
      schema: {
        summary: "A guest's card page; with ?preview it marks nothing",
        params,
        querystring: querystring.extend({ preview: z.unknown().optional() }),
      },
    },
    async (request, reply) => {
      if (!request.params.key) return reply.callNotFound();
      const card = await cardOf(request);
      const { cardPath, query } = request;
      const view = { publicUrl, basePath, cardPath, chosenLanguage: query.lang, isPreview: 'preview' in query };
      return reply.headers(PAGE_HEADERS).send(cardPage(card, view));
    },
  );

  app.get('/:key/qr.png', { schema: { summary: "Download a card's QR code", params } }, async (request, reply) => {
    const card = await cardOf(request);
    return sendFile(reply, 'image/png', `karibu-${card.doorCode}.png`, qrPng(qrPayload(card)));
  });

  app.get(
    '/:key/calendar.ics',
    { schema: { summary: "Download a card's day as a calendar event", params, querystring } },
    async (request, reply) => {
      const card = await cardOf(request);
      const view = { language: request.query.lang ?? card.language, link: cardLinkOf(card, settings) };
      return sendFile(reply, 'text/calendar; charset=utf-8', 'karibu.ics', calendarFile(card, view));
    },
  );

  app.post(
    '/:key/opened',
    described('Record that a card was opened', { params, querystring: fromAPage }),
    async (request, reply) =>
      (await countAsOpened(await cardOf(request), request)) ? sendNothing(reply) : reply.code(OUT_OF_DATE).send(),
  );

  for (const { action, part, summary, change } of BUTTONS) {
    const schema = { summary: `${summary}, and go back to the card`, params, querystring: fromAPage };
    app.post(`/:key/${action}`, { schema }, async (request, reply) => {
      const card = await cardOf(request);
      await change(db, card, request.body);
      // With no JavaScript, a tap is the only sign that a person has seen the card.
      const isUpToDate = await countAsOpened(card, request);
      // A guest who answered on an old page goes to the top of the new one, where its details are.
      const address = `${request.cardPath}${languageQuery(request.query.lang)}${isUpToDate ? `#${part}` : ''}`;
      return reply.redirect(address, 303);
    });
  }
}

export const cardPageRoutes = async (app) => app.register(cardRoutes, { prefix: '/c' });
