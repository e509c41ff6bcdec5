import pg from 'pg';
import { SESSION_FLAGS } from './session-flags.js';

/** A pool on a PostgreSQL server. It makes new connections by itself after that server restarts. */
export async function openPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    options: SESSION_FLAGS.join(' '),
    max: 10,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
  });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // Losing a connection in use also fails its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select');
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { pool, close: () => pool.end() };
}
