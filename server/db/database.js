import pg from 'pg';
import { OperatorError } from '../operator-error.js';
import { openPostgres } from './postgres.js';
import { DatabaseUnavailable, DiskFull, queriesOver, send } from './queries.js';

// Under a stricter default, a send that waited for the event's lock would not see the send before it.
const BEGIN = 'begin isolation level read committed';
const DEADLOCK = '40P01';
const ATTEMPTS = 3;
const GROW_A_TABLE = 'create table room_probe as select generate_series(1, 10000); drop table room_probe';

async function openEngine({ databaseUrl, dataDir }, log) {
  try {
    if (databaseUrl) return await openPostgres(databaseUrl, log);
    const { openEmbedded } = await import('./embedded.js');
    return await openEmbedded(dataDir, log);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} cannot be opened: ${error.message || error.code}`,
    );
  }
}

/**
 * Either engine, behind one interface. Its own queries and `transaction` read past row-level security;
 * requests use `asUser`. The embedded engine has one connection, so a transaction's work must use only the
 * queries that it is given, and never wait on the network.
 */
export async function openDatabase(settings, log) {
  const { pool, close } = await openEngine(settings, log);
  let ranOutOfRoom = false;

  async function withClient(work) {
    for (let attempt = 1; ; attempt += 1) {
      const client = await pool.connect().catch((error) => {
        throw new DatabaseUnavailable(error);
      });
      let isBroken = false;
      try {
        return await work(client);
      } catch (error) {
        ranOutOfRoom ||= error instanceof DiskFull;
        isBroken = error instanceof DatabaseUnavailable && Boolean(settings.databaseUrl);
        if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      } finally {
        client.release(isBroken);
      }
    }
  }

  const inTransaction = (begin, work) =>
    withClient(async (client) => {
      try {
        await send(client, begin);
        const result = await work(queriesOver((query) => send(client, query)));
        await send(client, 'commit');
        return result;
      } catch (error) {
        await send(client, 'rollback');
        throw error;
      }
    });

  return {
    ...queriesOver((query) => withClient((client) => send(client, query))),
    transaction: (work) => inTransaction(BEGIN, work),
    /** Runs `work` in one transaction that sees and changes only what this user may. */
    asUser: (userId, work) =>
      inTransaction(
        `${BEGIN}; set local role karibu_app; set local karibu.user_id = ${pg.escapeLiteral(userId)}`,
        work,
      ),
    /** Throws unless the database answers, and has room to write. */
    async checkHealth() {
      const isInDoubt = ranOutOfRoom || pool.isFull?.();
      await withClient((client) => send(client, isInDoubt ? GROW_A_TABLE : 'select'));
      if (isInDoubt) ranOutOfRoom = false;
    },
    close,
  };
}
