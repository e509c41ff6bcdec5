import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { OperatorError } from '../operator-error.js';

export const VERSION_TABLE = 'schema_version';
const FOLDER = fileURLToPath(new URL('migrations', import.meta.url));

const ADVICE_BY_CODE = {
  42501: "DATABASE_URL's user must own the database, and have CREATEROLE or the role karibu_app",
  '42P07': "DATABASE_URL must name a database of Karibu's own, with no other program's tables",
};

const postgratorOn = (tx) =>
  new Postgrator({
    driver: 'pg',
    migrationPattern: `${FOLDER.replaceAll(sep, '/').replace(/[[\]{}()*?!+@]/g, '\\$&')}/*.sql`,
    schemaTable: `public.${VERSION_TABLE}`,
    // A checkout on Windows has other line ends, and must not count as a changed migration.
    newline: 'LF',
    execQuery: tx.script,
    execSqlScript: tx.script,
  });

/** The number of the last migration that this database has had, or 0. */
export const schemaVersion = (tx) => postgratorOn(tx).getDatabaseVersion();

/** The migrations, run on `tx`, which then holds the lock that makes other starting processes wait. */
export async function migrationsOn(tx) {
  await tx.run("select pg_advisory_xact_lock(hashtextextended('karibu migrations', 0))");
  const postgrator = postgratorOn(tx);
  return {
    current: await schemaVersion(tx),
    latest: await postgrator.getMaxVersion(),
    migrateTo: (version) => postgrator.migrate(String(version)).catch(explain),
  };
}

function explain(error) {
  const advice = ADVICE_BY_CODE[error.code];
  throw advice ? new OperatorError(`${advice}: ${error.message}`) : error;
}

/** Brings the database up to date, wholly or not at all. */
export const migrate = (db) =>
  db.longTransaction(async (tx) => {
    const { current, latest, migrateTo } = await migrationsOn(tx);
    if (current > latest) throw new OperatorError('This database was written by a newer karibu. Upgrade karibu.');
    await migrateTo(latest);
  });
