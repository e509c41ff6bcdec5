import pg from 'pg';
import { SESSION_FLAGS } from './session-flags.js';

// The app gives up on a request after this long, so a longer statement serves nobody.
const LONGEST_STATEMENT_MS = 20_000;
// A living PostgreSQL has ended the statement by then, so no answer means that it has gone silent.
const SILENCE_MS = LONGEST_STATEMENT_MS + 5_000;

const SETTINGS = [
  // For statements outside a transaction, which a stricter default would fail when they race.
  'default_transaction_isolation=read\\ committed',
  `statement_timeout=${LONGEST_STATEMENT_MS}`,
  // PostgreSQL may never hear that we gave a connection up, and would keep its transaction's locks for hours.
  `idle_in_transaction_session_timeout=${LONGEST_STATEMENT_MS}`,
];

/** SQL that lifts those limits for the rest of a transaction. */
export const TAKE_YOUR_TIME = 'set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0';

// Whatever cut one connection has probably cut the idle ones, and each would cost a request to find that out.
function dropIdleWithTheLost(pool) {
  const idle = new Set();
  for (const event of ['acquire', 'remove']) pool.on(event, (client) => idle.delete(client));
  pool.on('release', (error, client) => {
    if (!error) idle.add(client);
    else if (error.isUnanswered) idle.forEach(({ connection }) => connection.stream.destroy());
  });
}

/** A pool on a PostgreSQL server. It makes new connections by itself after that server restarts or goes silent. */
export async function openPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    options: [...SESSION_FLAGS, ...SETTINGS.flatMap((setting) => ['-c', setting])].join(' '),
    max: 10,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 15_000,
    // Ends the statements that have no time limit, if the other machine is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // Losing a connection in use also fails its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  dropIdleWithTheLost(pool);

  try {
    const { rows } = await pool.query({ text: 'show server_encoding', query_timeout: SILENCE_MS });
    const encoding = rows[0].server_encoding;
    if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and guests' names need UTF8.`);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { pool, silenceMs: SILENCE_MS, close: () => pool.end() };
}
