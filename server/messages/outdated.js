/** SQL over `messages m`: why a waiting message must no longer go, or null. Each claim asks it. */
export const WHY_OUTDATED = `case
  when (select deleted_at is not null from events where id = m.event_id) then 'The event was deleted before this was sent.'
  when (select card_version <> m.card_version from guests where id = m.guest_id)
    then 'The number or the card changed before this was sent.'
  when m.kind <> 'reminder' then null
  when (select true from opt_outs o where (o.day_id, o.phone) = (m.day_id, m.phone))
    then 'The guest stopped reminders before this was sent.'
  when m.created_at < clock() - interval '6 hours' then 'This reminder waited over 6 hours, so it was not sent.'
end`;
