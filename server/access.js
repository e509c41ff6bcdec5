// Row-level security decides what a caller sees. These lookups turn "nothing" into the right refusal: 403 for a
// scanner, who knows that the thing exists, and 404 for anyone else.
import { forbidden, notFound } from './refusal.js';

const TABLES = {
  event: { table: 'events', eventId: 'id', scannerView: 'my_events' },
  day: { table: 'days', eventId: 'event_id', scannerView: 'my_days' },
  guest: { table: 'guests', eventId: 'event_id', scannerView: 'door_guests' },
  contribution: { table: 'contributions', eventId: 'event_id' },
  send: { table: 'sends', eventId: 'event_id' },
  batch: { table: 'batches', eventId: 'event_id' },
};

// An owner also sees their deleted events, which only the restore routes may use.
const from = (what) => `from ${TABLES[what].table} where id = $1 ${what === 'event' ? 'and deleted_at is null' : ''}`;

/** The row of an `event`, `day`, `guest`, `contribution`, `send` or `batch` that the caller hosts. */
export async function hosted(tx, what, id) {
  const row = await tx.row(`select * ${from(what)}`, [id]);
  if (row) return row;
  const { scannerView } = TABLES[what];
  if (scannerView && (await tx.row(`select from ${scannerView} where id = $1`, [id]))) {
    throw forbidden('server.common.hostsOnly');
  }
  throw notFound(what);
}

/** Like `hosted`, after waiting for the event's lock, which is then held until the transaction ends. */
export async function hostedForChange(tx, what, id) {
  // A statement of its own: the next one must see what the last holder of the lock wrote.
  await tx.run(`select lock_event(${TABLES[what].eventId}) ${from(what)}`, [id]);
  return hosted(tx, what, id);
}

/** `refusal` is the phrase for anyone else. */
export function requireOwner(event, userId, refusal) {
  if (event.ownerId !== userId) throw forbidden(refusal);
}

/** How phones are read in this event. */
export const phoneOptionsOf = async (tx, eventId, { practice }) => ({
  country: await tx.value('select country from events where id = $1', [eventId]),
  practice,
});
