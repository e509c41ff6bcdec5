import { signedCursors, unseenBy, wentBack } from '../db/cursors.js';

const CURSOR_SECONDS = 30 * 60;

/** Notes outlive every cursor that could ask for them, but not their event. */
export const PURGE_CHANGES = `
  delete from changes
  where at < clock() - interval '${2 * CURSOR_SECONDS} seconds' or not exists (select from events where id = event_id)`;

// Nobody can read the notes of an event that they were taken out of, so what is the user's own is compared whole.
const NOW = `
  select pg_current_snapshot()::text as snapshot, extract(epoch from clock())::bigint as second,
    left(encode(sha256(convert_to(concat(
      (select (display_name, last_event_id)::text from users where id = my_id()),
      array(select e::text from my_events e order by id),
      array(select d::text from my_days d order by id),
      array(select i::text from my_invitations i order by id)
    ), 'UTF8')), 'hex'), 12) as account`;

// The order holds the planner to the door log's index, where it might hope for an early row in the table.
const CHANGED = `
  with noted as materialized (select distinct event_id, day_id from changes where ${unseenBy('$1')})
  select array(select event_id from noted where day_id is null) as event_ids,
    array(
      select d.id from days d
      where exists (select from noted where event_id = d.event_id and coalesce(day_id, d.id) = d.id)
        or (select true from door_log where day_id = d.id and ${unseenBy('$1')} order by changed_in limit 1)
    ) as day_ids`;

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
      ...(everything ? { eventIds: [], dayIds: [] } : await tx.row(CHANGED, [snapshot])),
      access: everything || account !== now.account ? await tx.rows(ACCESS) : null,
    };
  };
}
