import pg from 'pg';
import { OperatorError } from '../operator-error.js';
import { openPostgres, TAKE_YOUR_TIME } from './postgres.js';
import { DatabaseUnavailable, DiskFull, queriesOver, senderOn } from './queries.js';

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
  const { pool, silenceMs, close } = await openEngine(settings, log);
  let ranOutOfRoom = false;

  // Such a connection is closed, which also ends its transaction. The embedded engine's only one is always kept.
  const spoilsConnection = (error) => error instanceof DatabaseUnavailable && Boolean(settings.databaseUrl);

  async function withConnection(work, { isPatient } = {}) {
    for (let attempt = 1; ; attempt += 1) {
      const client = await pool.connect().catch((error) => {
        throw new DatabaseUnavailable(error);
      });
      let spoiledBy;
      try {
        return await work(senderOn(client, isPatient ? undefined : silenceMs));
      } catch (error) {
        ranOutOfRoom ||= error instanceof DiskFull;
        if (spoilsConnection(error)) spoiledBy = error;
        if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      } finally {
        client.release(spoiledBy);
      }
    }
  }

  const inTransaction = (begin, work, options) =>
    withConnection(async (send) => {
      const tx = queriesOver(send);
      try {
        await tx.script(begin);
        const result = await work(tx);
        await tx.script('commit');
        return result;
      } catch (error) {
        if (!spoilsConnection(error)) await tx.script('rollback');
        throw error;
      }
    }, options);

  const db = queriesOver((query) => withConnection((send) => send(query)));
  return {
    ...db,
    transaction: (work) => inTransaction(BEGIN, work),
    /** A transaction with no time limit, for work that grows with the whole database. */
    longTransaction: (work) => inTransaction(`${BEGIN}; ${TAKE_YOUR_TIME}`, work, { isPatient: true }),
    /** Runs `work` in one transaction that sees and changes only what this user may. */
    asUser: (userId, work) =>
      inTransaction(
        `${BEGIN}; set local role karibu_app; set local karibu.user_id = ${pg.escapeLiteral(userId)}`,
        work,
      ),
    /** Throws unless the database answers, and has room to write. */
    async checkHealth() {
      const isInDoubt = ranOutOfRoom || pool.isFull?.();
      await db.script(isInDoubt ? GROW_A_TABLE : 'select');
      if (isInDoubt) ranOutOfRoom = false;
    },
    close,
  };
}
