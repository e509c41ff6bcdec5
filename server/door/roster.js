import { setTimeout as pause } from 'node:timers/promises';
import { signedCursors, unseenBy, wentBack } from '../db/cursors.js';
import { joinAsJsonArray } from '../db/queries.js';
import { notFound } from '../refusal.js';

// row_to_json looks up each column's type for every row, and takes twice as long. Ids and tokens need no escaping.
export const GUEST_AS_JSON = `
  '{"id":"' || id || '","name":' || to_json(name)::text || ',"partySize":' || party_size::text
    || (',"qrToken":"' || qr_token || case
      when checked_in_at is null then '","checkedInAt":null,"checkedInBy":null,"checkedInByName":null,"checkedInCount":0}'
      else '","checkedInAt":"' || iso(checked_in_at) || '","checkedInBy":'
        || coalesce('"' || checked_in_by || '"', 'null') || ',"checkedInByName":'
        || coalesce(to_json(checked_in_by_name)::text, 'null') || ',"checkedInCount":' || checked_in_count::text || '}'
    end)`;

// A gate sends one operation at a time, so only its latest can have arrived without its knowing.
const MOST_OP_IDS = 100;

// One statement, so that the cursor is that of the list. The first row is the day. A guest is a row of their own,
// which this process reads while the database is still writing the next.
const rosterOf = ({ rows, removedIds, hasNews }) => `
  select json_build_object(
    'eventId', event_id, 'dayId', id, 'label', label, 'type', type, 'timeZone', time_zone, 'language', language,
    'otherDays', other_days, 'serverTime', iso(clock()), 'snapshot', pg_current_snapshot()::text,
    'removedIds', ${removedIds}, 'replacedCards', array(
      select json_build_object('qrToken', qr_token, 'guestId', guest_id) from replaced_cards
      where ${rows} order by replaced_at
    ),
    'recordedOpIds', array(
      select my_op_id from door_lines where ${rows} and my_op_id is not null order by id desc limit ${MOST_OP_IDS}
    ),
    'heads', case when ${hasNews} then (
      select json_build_object('peopleExpected', people_expected, 'walkIns', walk_ins, 'extraPeople', extra_people)
      from day_heads where day_id = $1
    ) end
  )::text from door_day_details, hear_gate(id, $2, $3) where id = $1
  union all select ${GUEST_AS_JSON} from door_guests where ${rows}`;

const CHANGED = `day_id = $1 and ${unseenBy('$4')}`;
const WHOLE = rosterOf({ rows: 'day_id = $1', removedIds: "'{}'::text[]", hasNews: 'true' });
const CHANGES = rosterOf({
  rows: CHANGED,
  removedIds: `array(select id from removed_guests where ${CHANGED})`,
  // Heads are counted over the whole list, which a poll that finds nothing new must not pay for.
  hasNews: ['door_guests', 'removed_guests', 'door_lines']
    .map((view) => `(select count(*) from ${view} where ${CHANGED}) > 0`)
    .join(' or '),
});

/**
 * → `read(tx, dayId, {since, phone, isAtDoor, onlyNews})`, which gives the roster as JSON and notes that `phone` was
 * heard. It gives false for a day that is not the caller's, and with `onlyNews` null when nothing has changed.
 */
export async function rosterReader(db) {
  const cursors = await signedCursors(db);

  return async function read(tx, dayId, { since, phone, isAtDoor, onlyNews = false }) {
    const seen = cursors.read(dayId, since);
    const gate = [dayId, phone, isAtDoor];
    const rows = await (seen ? tx.tuples(CHANGES, [...gate, seen]) : tx.tuples(WHOLE, gate));
    if (rows.length === 0) return tx.run('select forget_gate($1, $2)', [dayId, phone]).then(() => false);
    const { snapshot, ...details } = JSON.parse(rows[0][0]);
    if (seen && wentBack(seen, snapshot)) return read(tx, dayId, { phone, isAtDoor });
    if (onlyNews && !details.heads) return null;
    const head = JSON.stringify({ ...details, cursor: cursors.write(dayId, snapshot), full: !seen });
    return Buffer.concat([
      Buffer.from(`${head.slice(0, -1)},"guests":`),
      joinAsJsonArray(rows.slice(1)),
      Buffer.from('}'),
    ]);
  };
}

const LOOK_AGAIN_SECONDS = 2;

/** Calls `read({isAtDoor, onlyNews})` until it has news or `wait` seconds are up, holding no connection in between. */
export async function waitForNews(read, { wait = 0, standby = false }) {
  for (let left = wait; ; left -= LOOK_AGAIN_SECONDS) {
    // Only the first look says where the phone is, since it may leave the door while this request waits.
    const roster = await read({ isAtDoor: left === wait ? !standby : null, onlyNews: left > 0 });
    if (roster === false) throw notFound('day');
    if (roster) return roster;
    await pause(1_000 * Math.min(left, LOOK_AGAIN_SECONDS));
  }
}
