import { openDatabase } from '../../server/db/database.js';
import { migrationsOn } from '../../server/db/migrate.js';
import { createLog } from '../../server/log.js';
import { newPostgresDatabase } from './in-process.js';

const RELEASED_SCHEMA = 5;

/** A PostgreSQL database as release 0.1.0 left it, after the SQL `contents` → `{db, env}`. The caller closes `db`. */
export async function releasedDatabase(contents) {
  const env = await newPostgresDatabase();
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL }, createLog());
  await db.transaction(async (tx) => {
    await (await migrationsOn(tx)).migrateTo(RELEASED_SCHEMA);
    await tx.script(contents);
  });
  return { db, env };
}
