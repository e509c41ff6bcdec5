import compress from '@fastify/compress';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../rules/limits.js';
import { accountRoutes, signInRoutes } from './accounts/routes.js';
import { requireSignIn } from './accounts/sessions.js';
import { routedAddress } from './cards/address.js';
import { cardImageRoutes, mediaRoutes } from './cards/image-routes.js';
import { cardPrintRoutes } from './cards/print-routes.js';
import { cardPageRoutes } from './cards/routes.js';
import { changeRoutes } from './changes/routes.js';
import { contributionRoutes } from './contributions/routes.js';
import { dayRoutes } from './days/routes.js';
import { doorRoutes } from './door/routes.js';
import { eventRoutes } from './events/routes.js';
import { exportRoutes } from './export/routes.js';
import { guestRoutes } from './guests/routes.js';
import { setBrowserRules } from './http/browser-rules.js';
import { closePromptly } from './http/closing.js';
import { answerError } from './http/errors.js';
import { describeRoutes } from './http/open-api.js';
import { answerRereads } from './http/rereading.js';
import { checkIdsInPath, described } from './http/route.js';
import { webApp } from './http/web-app.js';
import { notFound } from './refusal.js';
import { sendingRoutes } from './sending/routes.js';
import { reportRoutes } from './sms/routes.js';
import { teamRoutes } from './team/routes.js';

// Reading 2 MB of JSON takes long enough to be felt at the door, so strangers cannot send it.
const OPEN_BODY_BYTES = 4_096;
const OPEN_ROUTES = [webApp, healthRoute, signInRoutes, cardPageRoutes, mediaRoutes, reportRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  eventRoutes,
  cardImageRoutes,
  cardPrintRoutes,
  dayRoutes,
  guestRoutes,
  sendingRoutes,
  doorRoutes,
  contributionRoutes,
  exportRoutes,
  teamRoutes,
  changeRoutes,
];

async function healthRoute(app) {
  const answer = z.object({ status: z.literal('ok'), sms: z.enum(['practice', 'kannel']) });
  app.get('/health', described('Say whether the server is ready', { answer }), async () => {
    await app.db.checkHealth();
    return { status: 'ok', sms: app.settings.practice ? 'practice' : 'kannel' };
  });
}

// Many clients name JSON as the type of every POST, with or without a body.
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );
}

/** The HTTP side of Karibu, not yet listening. */
export async function buildApp({ settings, db, outbox, log }) {
  const app = Fastify({
    loggerInstance: log,
    trustProxy: settings.trustProxy,
    bodyLimit: OPEN_BODY_BYTES,
    requestTimeout: 300_000,
    return503OnClosing: false,
    rewriteUrl: routedAddress,
    frameworkErrors: answerError,
  });
  app.decorate('settings', settings).decorate('db', db).decorate('outbox', outbox);
  app.setValidatorCompiler(validatorCompiler);
  // Answer schemas describe the API, and tests hold the routes to them. Checking every answer would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRoute', checkIdsInPath);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  acceptEmptyJson(app);
  closePromptly(app);

  await setBrowserRules(app);
  // Brotli saves little on lists of random tokens, and holds tens of megabytes while it tries.
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await describeRoutes(app);

  for (const routes of OPEN_ROUTES) app.register(routes);
  app.register(async (signedIn) => {
    requireSignIn(signedIn);
    answerRereads(signedIn);
    signedIn.addHook('onRoute', (route) => void (route.bodyLimit = LIMITS.jsonBytes));
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes);
  });
  return app;
}
