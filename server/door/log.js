/**
 * The day's door log as JSON, the last recorded first. A gate that was offline reports old door times, so in their
 * order the top line could contradict the guest. A walk-in's own line goes by the walk-in's id.
 */
export const listDoorLog = (tx, dayId) =>
  tx.json(
    `select case l.action when 'walk_in' then l.walk_in_id else l.id::text end as id,
       l.guest_id as "guestId", l.walk_in_id as "walkInId",
       coalesce((select name from guests where id = l.guest_id), (select name from walk_ins where id = l.walk_in_id))
         as name,
       l.action, case l.action when 'refused' then l.refusal end as reason, l.count, l.counted, l.extra,
       iso(l.at) as at, iso(l.recorded_at) as "recordedAt", l.by, u.display_name as "byName"
     from door_log l left join users u on u.id = l.by
     where l.day_id = $1 order by l.id desc`,
    [dayId],
  );
