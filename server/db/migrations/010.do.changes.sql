-- Every route that adds something now keeps its keys here.
alter table send_requests rename to idempotency_keys;

-- A note for each statement that changed an event, or one of its days. Notes are only ever added, so no two writers
-- wait for each other here. The purge clears them after an hour, so they need no reference to cascade from.
create table changes (
  event_id text not null,
  day_id text,
  changed_in xid8 not null default pg_current_xact_id(),
  at timestamptz not null default clock()
);
create index on changes (event_id, changed_in);

alter table changes enable row level security;
create policy hosts on changes using (event_id = any ((select hosted_events())::text[]));
grant select on changes to karibu_app;

create function note_day_changes() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into changes (event_id, day_id) select distinct event_id, day_id from changed;
  return null;
end $$;

create function note_event_changes() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into changes (event_id) select distinct event_id from changed;
  return null;
end $$;

-- Has open screens follow a table that has an event_id, and perhaps a day_id. Call it for each new one.
create procedure follow_changes(followed regclass) language plpgsql as $$
declare
  operation text;
  by_day boolean := exists (select from pg_attribute where attrelid = followed and attname = 'day_id');
begin
  foreach operation in array '{insert, update, delete}'::text[] loop
    execute format(
      'create trigger note_%1$s after %1$s on %2$s referencing %3$s table as changed
       for each statement execute function note_%4$s_changes()',
      operation, followed, case operation when 'delete' then 'old' else 'new' end,
      case when by_day then 'day' else 'event' end
    );
  end loop;
end $$;

-- The tables that are left out change only together with another, but for the gates, which write every few seconds.
do $$
declare
  followed regclass;
begin
  for followed in
    select c.oid from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'event_id'
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and c.relname not in (
        'changes', 'idempotency_keys', 'daily_places', 'removed_guests', 'replaced_cards', 'gates'
      )
  loop
    call follow_changes(followed);
  end loop;
end $$;

-- A check-in writes no note, which would slow the door. Its line in the door log serves as one.
alter table door_log add changed_in xid8 not null default pg_current_xact_id();
create index on door_log (day_id, changed_in);
drop index if exists door_log_day_id_idx;
drop trigger note_insert on door_log;

create function note_changed_row() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  case tg_table_name
    when 'guests' then insert into changes (event_id, day_id) values (new.event_id, new.day_id);
    when 'events' then insert into changes (event_id) values (new.id);
    when 'users' then insert into changes (event_id) select event_id from members where user_id = new.id;
  end case;
  return null;
end $$;

create or replace trigger note_update after update on guests
  for each row when (new.checked_in_count <= old.checked_in_count) execute function note_changed_row();
create trigger note_update after update on events for each row execute function note_changed_row();
create trigger note_update after update of display_name on users
  for each row when (new.display_name is distinct from old.display_name) execute function note_changed_row();

-- Ends the caller's own place on a team, or an invitation of theirs that still waits. Answers whether it did.
create function leave_or_withdraw(event text, member text) returns boolean
language sql security definer set search_path = public, pg_temp as $$
  with ended as (
    update members set status = 'removed'
    where event_id = event and role <> 'owner' and case status
      when 'active' then user_id = my_id() and member in (id, 'me') and event in (select id from my_events)
      when 'pending' then invited_by = my_id() and member = id and event = any (hosted_events())
    end
    returning 1
  )
  select exists (select from ended);
$$;
