import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { answerError } from '../http/errors.js';
import { described, sendNothing } from '../http/route.js';
import { Refusal } from '../refusal.js';
import { findCard, markOpened, resumeReminders, stopReminders } from './card.js';
import { cardPage, PAGE_HEADERS, problemPage } from './page.js';
import { WORDS } from './words.js';

const params = z.object({ key: z.string() });
const PROBLEM_BY_STATUS = { 404: 'notFound', 429: 'tooOften' };

// A key is typed from a basic phone, or comes with the full stop that followed it in the SMS.
const keyIn = (typed) => typed.toLowerCase().replace(/[^a-z0-9]/g, '');

export async function cardPageRoutes(app) {
  const { db, outbox } = app;
  const basePath = new URL(app.settings.publicUrl).pathname.replace(/\/$/, '');
  const pathOf = (card) => `${basePath}/c/${card.cardKey}`;

  // Only wrong keys count, since a carrier puts many guests behind one address.
  await app.register(rateLimit, { global: false });
  const wrongKeys = app.createRateLimit({ max: 60, timeWindow: 60_000 });

  async function cardOf(request) {
    const card = await findCard(db, keyIn(request.params.key));
    // Right keys are refused too while the limit holds, or it would not slow a guesser down.
    const { isExceeded } = await wrongKeys(request, { increment: !card });
    if (isExceeded) throw new Refusal(429, 'too_often', WORDS.en.tooOften);
    if (!card) throw new Refusal(404, 'not_found', WORDS.en.notFound);
    return card;
  }

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, _text, done) =>
    done(null, undefined),
  );
  app.setErrorHandler((error, request, reply) => {
    const problem = PROBLEM_BY_STATUS[error.status];
    if (!problem || !request.headers.accept?.includes('text/html')) return answerError(error, request, reply);
    return reply.code(error.status).headers(PAGE_HEADERS).send(problemPage(problem));
  });

  app.get(
    '/c/:key',
    {
      schema: {
        summary: "A guest's card page; with ?preview it marks nothing",
        params,
        querystring: z.object({ preview: z.unknown().optional() }),
      },
    },
    async (request, reply) => {
      const card = await cardOf(request);
      const page = await cardPage(card, { basePath, cardPath: pathOf(card), isPreview: 'preview' in request.query });
      return reply.headers(PAGE_HEADERS).send(page);
    },
  );

  app.post('/c/:key/opened', described('Mark a card as opened', { params }), async (request, reply) => {
    await markOpened(db, await cardOf(request));
    return sendNothing(reply);
  });

  for (const [action, summary, change] of [
    ['stop', 'Stop reminders, and go back to the card', stopReminders],
    ['resume', 'Resume reminders, and go back to the card', resumeReminders],
  ]) {
    app.post(`/c/:key/${action}`, { schema: { summary, params } }, async (request, reply) => {
      const card = await cardOf(request);
      await change(db, card);
      await outbox.cancelOutdated(card.eventId);
      return reply.redirect(`${pathOf(card)}#reminders`, 303);
    });
  }
}
