import { notFound } from '../refusal.js';
import { newId } from '../secrets.js';
import { inUtc } from './check-in.js';

/** Records and logs people let in without a card, once for each `opId` → the walk-in. */
export async function recordWalkIn(tx, day, { opId, name, count, scannedAt }) {
  await tx.run(
    `with added as (
       insert into walk_ins (id, event_id, day_id, op_id, name, count, at) values ($1, $2, $3, $4, $5, $6, door_time($7))
       on conflict (day_id, op_id) do nothing returning *
     )
     insert into door_log (event_id, day_id, walk_in_id, action, count, counted, at, by, op_id)
     select event_id, day_id, id, 'walk_in', count, count, at, my_id(), op_id from added`,
    [newId(), day.eventId, day.id, opId, name, count, inUtc(scannedAt)],
  );
  return tx.row('select id, day_id, name, count, iso(at) as at from walk_ins where day_id = $1 and op_id = $2', [
    day.id,
    opId,
  ]);
}

export async function undoWalkIn(tx, id) {
  if (!(await tx.row('select from walk_ins where id = $1', [id]))) throw notFound('walk-in');
  await tx.run(
    `with undone as (update walk_ins set is_undone = true where id = $1 and not is_undone returning *)
     insert into door_log (event_id, day_id, walk_in_id, action, count, at, by)
     select event_id, day_id, id, 'undone', count, clock(), my_id() from undone`,
    [id],
  );
}
