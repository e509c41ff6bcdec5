-- A planned send is an order that waits for `due_at`. `timing` is the API's `when`, from which that is worked out.
alter table sends add timing jsonb, add due_at timestamptz, add missed_reason text,
  add check (state <> 'planned' or due_at is not null),
  add check (state <> 'missed' or missed_reason is not null);
-- One that was planned without a language takes the event's when it fires.
alter table sends alter language drop not null, add check (language is not null or queued_at is null);
create index due on sends (due_at) where state = 'planned';

grant update (timing, due_at, missed_reason) on sends to karibu_app;

-- Takes the lock of `lock_event` only if it is free.
create function try_lock_event(event_id text) returns boolean language sql
  return pg_try_advisory_xact_lock(hashtextextended(event_id, 0));

-- The timer marks what comes due in a deleted event. This is for what it had not yet come to.
create function miss_while_deleted() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update sends set state = 'missed', missed_reason = 'event_deleted'
  where state = 'planned' and due_at <= clock() and event_id = new.id;
  return null;
end $$;
create trigger miss_while_deleted after update of deleted_at on events
  for each row when (old.deleted_at is not null and new.deleted_at is null) execute function miss_while_deleted();
