import { signedCursors, unseenBy, wentBack } from '../db/cursors.js';

const CURSOR_SECONDS = 30 * 60;

/** Notes outlive every cursor that could ask for them, but not their event. */
export const PURGE_CHANGES = `
  delete from changes
  where at < clock() - interval '${2 * CURSOR_SECONDS} seconds' or not exists (select from events where id = event_id)`;

// Someone who is taken off a team can no longer read its notes of changes. So the user's own account, events, days,
// invitations and notices are hashed, and compared with the hash in the cursor.
const NOW = `
  select pg_current_snapshot()::text as snapshot, extract(epoch from clock())::bigint as second,
    left(encode(sha256(convert_to(concat(
      (select (display_name, last_event_id)::text from users where id = my_id()),
      array(select e::text from my_events e order by id),
      array(select d::text from my_days d order by id),
      array(select i::text from my_invitations i order by id),
      array(select id from my_notices() order by id)
    ), 'UTF8')), 'hex'), 12) as account`;

// A check-in writes no note, only its line in the door log. The `order by` makes the planner use that log's index:
// with `exists` it may scan the whole table, hoping for an early match.
const CHANGED = `
  with noted as materialized (select distinct event_id, day_id from changes where ${unseenBy('$1')}),
    changed as (
      select d.id, is_noted from days d,
        lateral (
          select exists (select from noted where event_id = d.event_id and coalesce(day_id, d.id) = d.id) as is_noted
        ) notes
      where is_noted or (select true from door_log where day_id = d.id and ${unseenBy('$1')} order by changed_in limit 1)
    )
  select array(select event_id from noted where day_id is null) as event_ids, array(select id from changed) as day_ids,
    array(select id from changed where not is_noted) as door_only_day_ids`;

const ACCESS = `
  select e.id as event_id, e.role, array(select id from my_days where event_id = e.id order by position) as day_ids
  from my_events e order by e.created_at`;

/** → `read(tx, userId, since)`, which says what has changed for that user since the answer that gave that cursor. */
export async function changesReader(db) {
  const cursors = await signedCursors(db);

  return async function read(tx, userId, since) {
    // First, so that a write that commits between these statements is told twice and not never.
    const now = await tx.row(NOW);
    const cursor = cursors.write(userId, [now.snapshot, now.second, now.account].join(' '));
    const [snapshot, second, account] = cursors.read(userId, since)?.split(' ') ?? [];
    const everything = !snapshot || Math.abs(now.second - second) > CURSOR_SECONDS || wentBack(snapshot, now.snapshot);
    return {
      cursor,
      everything,
      ...(everything ? { eventIds: [], dayIds: [], doorOnlyDayIds: [] } : await tx.row(CHANGED, [snapshot])),
      access: everything || account !== now.account ? await tx.rows(ACCESS) : null,
    };
  };
}
