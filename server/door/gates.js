/**
 * The day's scanners, and the hosts who have opened its door, in the order that they joined.
 * Silence is judged here, since a host's own clock may be wrong.
 */
export const listGates = (tx, day) =>
  tx.rows(
    `select m.user_id, u.display_name as name, iso(g.last_seen_at) as last_seen_at,
       coalesce(g.last_seen_at < clock() - interval '1 minute', false) as is_silent
     from members m join users u on u.id = m.user_id left join gates g on g.day_id = $1 and g.user_id = m.user_id
     where m.event_id = $2 and m.status = 'active'
       and case m.role when 'scanner' then $1 = any (m.day_ids) else g.last_seen_at is not null end
     order by m.created_at, m.id`,
    [day.id, day.eventId],
  );
