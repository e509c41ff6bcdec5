import { setTimeout as pause } from 'node:timers/promises';
import { signedCursors, unseenBy, wentBack } from '../db/cursors.js';
import { joinAsJsonArray } from '../db/queries.js';
import { notFound } from '../refusal.js';

// row_to_json looks up each column's type for every row, and takes twice as long. Ids and tokens need no escaping.
export const GUEST_AS_JSON = `
  '{"id":"' || id || '","name":' || to_json(name)::text || ',"partySize":' || party_size::text
    || (',"qrToken":"' || qr_token || case
      when checked_in_at is null then '","checkedInAt":null,"checkedInBy":null,"checkedInCount":0}'
      else '","checkedInAt":"' || iso(checked_in_at) || '","checkedInBy":'
        || coalesce('"' || checked_in_by || '"', 'null') || ',"checkedInCount":' || checked_in_count::text || '}'
    end)`;

// One statement, so that the cursor is that of the list. The first row is the day. A guest is a row of their own,
// which this process reads while the database is still writing the next.
const rosterOf = (rows, removedIds) => `
  select json_build_object(
    'eventId', event_id, 'dayId', id, 'label', label, 'type', type, 'timeZone', time_zone, 'language', language,
    'otherDays', other_days, 'serverTime', iso(clock()), 'snapshot', pg_current_snapshot()::text,
    'removedIds', ${removedIds}, 'replacedCards', array(
      select json_build_object('qrToken', qr_token, 'guestId', guest_id) from replaced_cards
      where ${rows} order by replaced_at
    )
  )::text from door_day_details, hear_gate(id, $2) where id = $1
  union all select ${GUEST_AS_JSON} from door_guests where ${rows}`;

const CHANGED = `day_id = $1 and ${unseenBy('$3')}`;
const WHOLE = rosterOf('day_id = $1', "'{}'::text[]");
const CHANGES = rosterOf(CHANGED, `array(select id from removed_guests where ${CHANGED})`);

/**
 * → `read(tx, dayId, {since, standby, onlyNews})`, which gives the roster as JSON, and notes that its gate was heard.
 * With `onlyNews` it gives null when no guest or card has changed.
 */
export async function rosterReader(db) {
  const cursors = await signedCursors(db);

  return async function read(tx, dayId, { since, standby = false, onlyNews = false }) {
    const seen = cursors.read(dayId, since);
    const rows = await (seen ? tx.tuples(CHANGES, [dayId, standby, seen]) : tx.tuples(WHOLE, [dayId, standby]));
    if (rows.length === 0) throw notFound('day');
    const { snapshot, ...details } = JSON.parse(rows[0][0]);
    if (seen && wentBack(seen, snapshot)) return read(tx, dayId, { standby });
    const changes = rows.length - 1 + details.removedIds.length + details.replacedCards.length;
    if (onlyNews && seen && changes === 0) return null;
    const head = JSON.stringify({ ...details, cursor: cursors.write(dayId, snapshot), full: !seen });
    return Buffer.concat([
      Buffer.from(`${head.slice(0, -1)},"guests":`),
      joinAsJsonArray(rows.slice(1)),
      Buffer.from('}'),
    ]);
  };
}

const LOOK_AGAIN_SECONDS = 2;

/** Calls `read({onlyNews})` until it has news or `seconds` are up. Nothing of the database is held in between. */
export async function waitForNews(read, seconds) {
  for (let left = seconds; ; left -= LOOK_AGAIN_SECONDS) {
    const roster = await read({ onlyNews: left > 0 });
    if (roster) return roster;
    await pause(1_000 * Math.min(left, LOOK_AGAIN_SECONDS));
  }
}
