import cors from '@fastify/cors';
import helmet from 'helmet';
import { isLoopbackUrl } from '../loopback.js';

/** Tells browsers which sites may call us, and that our pages load nothing from anywhere else. */
export async function setBrowserRules(app) {
  const publicOrigin = new URL(app.settings.publicUrl).origin;
  await app.register(cors, {
    origin: (origin, decide) => decide(null, origin === publicOrigin || isLoopbackUrl(origin)),
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 600,
  });

  const strictTransportSecurity = { includeSubDomains: false };
  // Fastify's plugin for helmet builds the policy anew for every request.
  const setPageHeaders = helmet({
    // The app's development server shows card images from another port.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity,
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which breaks a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'blob:', 'data:'],
        scriptSrc: ["'self'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  const [insistOnHttps, trustTheType] = [
    helmet.strictTransportSecurity(strictTransportSecurity),
    helmet.xContentTypeOptions(),
  ];

  // An answer that needs a token is never a page, and a page's headers would be a third of each poll's bytes.
  app.addHook('onRequest', ({ raw, routeOptions }, reply, done) => {
    if (!routeOptions.schema?.security) return setPageHeaders(raw, reply.raw, done);
    insistOnHttps(raw, reply.raw, () => trustTheType(raw, reply.raw, done));
  });
}
