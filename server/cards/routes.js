import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { language } from '../../rules/schemas.js';
import { answerError } from '../http/errors.js';
import { described, sendNothing } from '../http/route.js';
import { Refusal } from '../refusal.js';
import { findCard, markComing, markNotComing, markOpened, resumeReminders, stopReminders } from './card.js';
import { createLane } from './lane.js';
import { cardPage, languageQuery, PAGE_HEADERS, problemPage } from './page.js';
import { WORDS } from './words.js';

const params = z.object({ key: z.string() });
const querystring = z.object({ lang: language.optional().catch(undefined) });
const PROBLEM_BY_STATUS = { 404: 'notFound', 429: 'tooOften' };

// Each is a form on the card, which the guest is sent back to.
const BUTTONS = [
  { action: 'stop', form: 'reminders', summary: 'Stop reminders', change: stopReminders },
  { action: 'resume', form: 'reminders', summary: 'Resume reminders', change: resumeReminders },
  { action: 'not-coming', form: 'coming', summary: 'Say that the guest cannot come', change: markNotComing },
  { action: 'coming', form: 'coming', summary: 'Take back that the guest cannot come', change: markComing },
];

const sendProblem = (reply, status, problem) => reply.code(status).headers(PAGE_HEADERS).send(problemPage(problem));

function answerCardError(error, request, reply) {
  if (!request.headers.accept?.includes('html')) return answerError(error, request, reply);
  const status = error.status ?? error.statusCode ?? 503;
  if (status >= 500) request.log.error({ err: error, req: request }, 'A card could not be shown');
  return sendProblem(reply, status, PROBLEM_BY_STATUS[status] ?? 'unavailable');
}

async function cardRoutes(app) {
  const { db, outbox } = app;
  const basePath = new URL(app.settings.publicUrl).pathname.replace(/\/$/, '');
  const pathOf = (card) => `${basePath}/c/${card.cardKey}`;

  // A carrier puts many guests behind one address, so the limit never touches a right key.
  await app.register(rateLimit, { global: false });
  const wrongKeys = app.createRateLimit({ max: 60, timeWindow: 60_000 });

  const inTurn = createLane();

  async function cardOf(request) {
    const card = await inTurn(() => findCard(db, request.params.key));
    if (card) return card;
    const { isExceeded } = await wrongKeys(request);
    throw isExceeded
      ? new Refusal(429, 'too_often', WORDS.en.tooOften)
      : new Refusal(404, 'not_found', WORDS.en.notFound);
  }

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, _text, done) =>
    done(null, undefined),
  );
  app.setErrorHandler(answerCardError);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, 404, 'notFound'));

  app.get(
    '/:key',
    {
      // For a page this small, a stream would cost more than the compressing.
      compress: { syncThreshold: 16_384, zlibOptions: { level: 1, chunkSize: 4_000 } },
      schema: {
        summary: "A guest's card page; with ?preview it marks nothing",
        params,
        querystring: querystring.extend({ preview: z.unknown().optional() }),
      },
    },
    async (request, reply) => {
      if (!request.params.key) return reply.callNotFound();
      const card = await cardOf(request);
      const view = { chosenLanguage: request.query.lang, isPreview: 'preview' in request.query };
      return reply.headers(PAGE_HEADERS).send(cardPage(card, { basePath, cardPath: pathOf(card), ...view }));
    },
  );

  app.post('/:key/opened', described('Mark a card as opened', { params }), async (request, reply) => {
    await markOpened(db, await cardOf(request));
    return sendNothing(reply);
  });

  for (const { action, form, summary, change } of BUTTONS) {
    const schema = { summary: `${summary}, and go back to the card`, params, querystring };
    app.post(`/:key/${action}`, { schema }, async (request, reply) => {
      const card = await cardOf(request);
      // With no JavaScript, a tap is the only sign that a person has seen the card.
      await markOpened(db, card);
      if (await change(db, card)) await outbox.cancelOutdated(card.eventId);
      return reply.redirect(`${pathOf(card)}${languageQuery(request.query.lang)}#${form}`, 303);
    });
  }
}

export const cardPageRoutes = async (app) => app.register(cardRoutes, { prefix: '/c' });
