/** SQL over `messages m`: why a waiting message must no longer go, as a key of FAILURES, or null. Each claim asks it. */
export const WHY_OUTDATED = `case
  when (select m.position <= stopped_through from sends where id = m.send_id) then 'stopped'
  when (select deleted_at is not null from events where id = m.event_id) then 'event_deleted'
  when (select card_version <> m.card_version from guests where id = m.guest_id) then 'card_changed'
  when m.kind <> 'reminder' then null
  when (select true from opt_outs o where (o.day_id, o.phone) = (m.day_id, m.phone)) then 'opted_out'
  when m.created_at < clock() - interval '6 hours' then 'waited_too_long'
end`;
