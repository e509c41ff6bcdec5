// A cursor is the database snapshot that the last answer was read under. Whatever that snapshot could not see is
// sent next time, whichever order the writes committed in; a time or a sequence number would miss a slow commit.
import { createHmac } from 'node:crypto';
import { notFound } from '../refusal.js';

const GUESTS = `
  select id, name, party_size as "partySize", qr_token as "qrToken", iso(checked_in_at) as "checkedInAt",
    checked_in_by as "checkedInBy", checked_in_count as "checkedInCount"
  from door_guests where day_id = $1`;
const UNSEEN = 'changed_in >= (select pg_snapshot_xmin($2)) and not pg_visible_in_snapshot(changed_in, $2)';

const rosterWith = (guests, removedIds) => `
  select event_id, id as day_id, label, time_zone, other_days, clock() as server_time,
    pg_current_snapshot()::text as snapshot, ${removedIds} as removed_ids,
    (select coalesce(string_agg(row_to_json(guest)::text, ','), '') from (${guests}) guest) as guests
  from door_day_details where id = $1`;

const WHOLE = rosterWith(GUESTS, "'{}'::text[]");
const CHANGES = rosterWith(
  `${GUESTS} and ${UNSEEN}`,
  `array(select id from removed_guests where day_id = $1 and ${UNSEEN})`,
);

const nextTransaction = (snapshot) => BigInt(snapshot.split(':')[1]);

/** → `read(tx, dayId, since)`, which gives the roster as JSON text. */
export async function rosterReader(db) {
  const key = await db.value('select key from cursor_key');

  function cursorOf(dayId, snapshot) {
    const signature = createHmac('sha256', key).update(`${dayId} ${snapshot}`).digest('hex').slice(0, 16);
    return `${signature}.${Buffer.from(snapshot).toString('base64url')}`;
  }

  // A cursor from another day or another database fails its signature, and gets the whole list.
  function snapshotIn(cursor, dayId) {
    const snapshot = Buffer.from(cursor.split('.')[1] ?? '', 'base64url').toString();
    return cursorOf(dayId, snapshot) === cursor ? snapshot : null;
  }

  return async function read(tx, dayId, since = '') {
    const seen = snapshotIn(since, dayId);
    const row = await (seen ? tx.row(CHANGES, [dayId, seen]) : tx.row(WHOLE, [dayId]));
    if (!row) throw notFound('day');
    const { snapshot, guests, ...details } = row;
    // A database that was put back to an earlier state has lost changes that the device still holds.
    if (seen && nextTransaction(seen) > nextTransaction(snapshot)) return read(tx, dayId);
    const head = JSON.stringify({ ...details, cursor: cursorOf(dayId, snapshot), full: !seen });
    return `${head.slice(0, -1)},"guests":[${guests}]}`;
  };
}
