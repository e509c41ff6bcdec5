import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound, Refusal } from '../refusal.js';

const WEB_BUILD = fileURLToPath(new URL('../../web', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;
const hidden = { schema: { hide: true } };

function cacheRuleFor(path) {
  if (NAMED_BY_CONTENT.test(path)) return 'max-age=31536000, immutable';
  // A browser would ask about the icon again at every change of screen.
  return path.includes('favicon.ico') ? 'max-age=86400' : 'no-cache';
}

async function serveBuild(app) {
  // The API's no-store would outrank the header set below.
  app.addHook('onRequest', async (_request, reply) => void reply.removeHeader('cache-control'));
  await app.register(fastifyStatic, {
    root: WEB_BUILD,
    cacheControl: false,
    preCompressed: true,
    setHeaders(response, path) {
      response.setHeader('cache-control', cacheRuleFor(path));
      // This worker answers for the bare address, which is above its own folder.
      if (path.includes('bare-address.js')) response.setHeader('service-worker-allowed', '/');
    },
  });

  // Screens have addresses of their own, and a reload must open the app there. A missing file is no screen.
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound('file');
    return reply.code(200).sendFile('index.html');
  });
}

async function explainMissingBuild(app) {
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'server.common.notBuilt');
  });
}

/** The app's web build, under /app/. */
export async function webApp(app) {
  for (const path of ['/', '/app']) app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  await app.register(existsSync(join(WEB_BUILD, 'index.html')) ? serveBuild : explainMissingBuild, { prefix: '/app' });
}
