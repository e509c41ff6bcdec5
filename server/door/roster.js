import { signedCursors, unseenBy, wentBack } from '../db/cursors.js';
import { notFound } from '../refusal.js';

// row_to_json looks up each column's type for every row, and takes twice as long. Ids and tokens need no escaping.
const GUEST_AS_JSON = `
  '{"id":"' || id || '","name":' || to_json(name)::text || ',"partySize":' || party_size::text
    || (',"qrToken":"' || qr_token || case
      when checked_in_at is null then '","checkedInAt":null,"checkedInBy":null,"checkedInCount":0}'
      else '","checkedInAt":"' || iso(checked_in_at) || '","checkedInBy":'
        || coalesce('"' || checked_in_by || '"', 'null') || ',"checkedInCount":' || checked_in_count::text || '}'
    end)`;

const rosterOf = (rows, removedIds) => `
  select event_id, id as day_id, label, type, time_zone, language, other_days, clock() as server_time,
    pg_current_snapshot()::text as snapshot, hear_gate(id, $2) as heard, ${removedIds} as removed_ids,
    (select coalesce(json_agg(json_build_object('qrToken', qr_token, 'guestId', guest_id) order by replaced_at), '[]')
     from replaced_cards where ${rows}) as replaced_cards,
    (select coalesce(string_agg(${GUEST_AS_JSON}, ','), '') from door_guests where ${rows}) as guests
  from door_day_details where id = $1`;

const CHANGED = `day_id = $1 and ${unseenBy('$3')}`;
const WHOLE = rosterOf('day_id = $1', "'{}'::text[]");
const CHANGES = rosterOf(CHANGED, `array(select id from removed_guests where ${CHANGED})`);

/** → `read(tx, dayId, {since, standby})`, which gives the roster as JSON, and notes that its gate was heard. */
export async function rosterReader(db) {
  const cursors = await signedCursors(db);

  return async function read(tx, dayId, { since, standby = false }) {
    const seen = cursors.read(dayId, since);
    const row = await (seen ? tx.row(CHANGES, [dayId, standby, seen]) : tx.row(WHOLE, [dayId, standby]));
    if (!row) throw notFound('day');
    const { snapshot, guests, ...details } = row;
    if (seen && wentBack(seen, snapshot)) return read(tx, dayId, { standby });
    const head = JSON.stringify({ ...details, heard: undefined, cursor: cursors.write(dayId, snapshot), full: !seen });
    // Joined as text, the list would be copied once more, and then measured before it is encoded.
    return Buffer.concat([`${head.slice(0, -1)},"guests":[`, guests, ']}'].map((text) => Buffer.from(text)));
  };
}
