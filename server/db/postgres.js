import pg from 'pg';
import { SESSION_FLAGS } from './session-flags.js';

/** A pool on a PostgreSQL server. It makes new connections by itself after that server restarts. */
export async function openPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    // For statements outside a transaction, which a stricter default would fail when they race.
    options: [...SESSION_FLAGS, '-c', 'default_transaction_isolation=read\\ committed'].join(' '),
    max: 10,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
  });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // Losing a connection in use also fails its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    const [{ server_encoding: encoding }] = (await pool.query('show server_encoding')).rows;
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and guests' names need UTF8.`);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { pool, close: () => pool.end() };
}
