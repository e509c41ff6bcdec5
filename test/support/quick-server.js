import { newPostgresDatabase } from './in-process.js';
import { needsPostgres } from './postgres.js';
import { startServer } from './server.js';

/** A server for tests of screens, which do not depend on the engine. It starts in half the time on PostgreSQL. */
export const startQuickServer = async () => startServer(needsPostgres.skip ? {} : { env: await newPostgresDatabase() });
