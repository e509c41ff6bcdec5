-- A card that has been replaced stays known: the door names it, and a check-in made before then still stands.
create table replaced_cards (
  guest_id text not null,
  event_id text not null,
  day_id text not null,
  qr_token text not null,
  replaced_at timestamptz not null default clock(),
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (guest_id, qr_token),
  foreign key (guest_id, event_id) references guests (id, event_id) on delete cascade
);
create index on replaced_cards (day_id, changed_in);

create function note_replaced_card() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into replaced_cards (guest_id, event_id, day_id, qr_token)
  values (old.id, old.event_id, old.day_id, old.qr_token);
  return null;
end $$;
create trigger note_replaced_card after update of qr_token on guests
  for each row when (old.qr_token <> new.qr_token) execute function note_replaced_card();

-- One that is taken back stays, so that its opId cannot record it again.
create table walk_ins (
  id text primary key,
  event_id text not null,
  day_id text not null,
  op_id text not null,
  name text not null,
  count int not null check (count between 1 and 20),
  at timestamptz not null,
  is_undone boolean not null default false,
  foreign key (event_id, day_id) references days (event_id, id) on delete cascade,
  unique (id, event_id),
  unique (day_id, op_id)
);

create table gates (
  event_id text not null,
  day_id text not null,
  user_id text not null references users on delete cascade,
  last_seen_at timestamptz not null default clock(),
  primary key (day_id, user_id),
  foreign key (event_id, day_id) references days (event_id, id) on delete cascade
);
create index on gates (user_id);

-- `count` is how many people came, and `counted` how many of them this line added.
alter table door_log
  alter guest_id drop not null,
  add walk_in_id text,
  add counted int not null default 0,
  add recorded_at timestamptz not null default clock(),
  drop constraint door_log_action_check,
  add check (action in ('checked_in', 'more', 'duplicate', 'refused', 'undone', 'walk_in')),
  add check ((guest_id is null) <> (walk_in_id is null)),
  add foreign key (walk_in_id, event_id) references walk_ins (id, event_id) on delete cascade;
create index on door_log (walk_in_id) where walk_in_id is not null;

-- Older lines kept only their door time. None was recorded before a door time that was logged ahead of it.
update door_log l set recorded_at = known.earliest,
  counted = case when action in ('checked_in', 'more') then count else 0 end
from (select id, max(at) over (partition by day_id order by id) as earliest from door_log) known
where known.id = l.id;

alter table replaced_cards enable row level security;
alter table walk_ins enable row level security;
alter table gates enable row level security;

create policy door on replaced_cards using (day_id = any ((select door_days())::text[]));
create policy hosts on walk_ins using (event_id = any ((select hosted_events())::text[]));
create policy hosts on gates using (event_id = any ((select hosted_events())::text[]));

grant select on replaced_cards, gates to karibu_app;
grant select, insert, update (is_undone) on walk_ins to karibu_app;

create or replace view door_day_details with (security_barrier) as
  select d.id, d.event_id, d.label, e.time_zone,
    (select coalesce(json_agg(json_build_object('id', o.id, 'label', o.label, 'type', o.type) order by o.position), '[]')
     from days o where o.event_id = d.event_id and o.id <> d.id) as other_days,
    d.type, e.language
  from my_days d join events e on e.id = d.event_id;

-- A gate asks every 2 s, and is written down every 10. A host's request on `standby` does not make them a gate.
create function hear_gate(day text, standby boolean) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  heard_at timestamptz := (select last_seen_at from gates where day_id = day and user_id = my_id());
begin
  if heard_at < clock() - interval '10 seconds' or (heard_at is null and not (standby and exists (
    select from days where id = day and event_id = any (hosted_events())
  ))) then
    begin
      insert into gates (event_id, day_id, user_id) select event_id, id, my_id() from my_days where id = day
      on conflict (day_id, user_id) do update set last_seen_at = clock();
    exception when disk_full or read_only_sql_transaction then
      -- A server with no room to write still gives the gates their list.
      null;
    end;
  end if;
end $$;

-- A time in the future, or over 30 days old, comes from a wrong clock.
create function door_time(scanned_at timestamptz) returns timestamptz language sql stable
  return case when scanned_at between clock() - interval '30 days' and clock() then scanned_at else clock() end;

drop function admit_as, admit;
alter type admission add attribute counted int;

-- Locks the guest, decides, writes and logs. No row comes back when the guest is not at one of the caller's doors.
-- `intent` is 'first', 'more', or 'repeat' for a card that the door turned away, which admits nobody.
-- `went_in` says that a volunteer let these people in, so that as many as the party has room for are counted.
create function admit(
  guest text, intent text, op text, heads int, scanned_at timestamptz, scanned_token text, went_in boolean default false
) returns setof admission
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  g guests;
  came_at timestamptz := door_time(scanned_at);
  is_replaced boolean := false;
  was_in boolean;
  room int;
  verdict text;
  added int;
begin
  select * into g from guests
  where id = guest and exists (select from my_days d where d.id = day_id) for no key update;
  if not found or intent not in ('first', 'more', 'repeat') then
    return;
  end if;

  select refusal, counted into verdict, added from door_log where guest_id = guest and op_id = op;
  if not found then
    if scanned_token <> g.qr_token then
      is_replaced := not exists (
        select from replaced_cards where guest_id = guest and qr_token = scanned_token and replaced_at > came_at
      );
    end if;
    heads := coalesce(heads, g.party_size);
    went_in := went_in is true and intent <> 'repeat' and not is_replaced;
    was_in := g.checked_in_at is not null;
    room := g.party_size - g.checked_in_count;
    verdict := case
      when is_replaced then 'card_replaced'
      when intent <> 'first' and not was_in and not went_in then 'not_checked_in'
      when intent <> 'more' and was_in then 'already_checked_in'
      when heads <= room then null
      when intent = 'more' then 'party_complete'
      else 'count_above_party'
    end;

    -- The door sends a count that was too high again as 'more', so this must not use up its opId.
    if verdict is distinct from 'count_above_party' then
      added := case when verdict is null or went_in then least(heads, room) else 0 end;
      if added > 0 then
        update guests set checked_in_at = coalesce(checked_in_at, came_at),
          checked_in_by = coalesce(checked_in_by, my_id()), checked_in_count = checked_in_count + added
        where id = guest returning * into g;
      end if;

      insert into door_log (event_id, day_id, guest_id, action, refusal, count, counted, at, by, op_id)
      values (g.event_id, g.day_id, guest, case
        when added > 0 and not was_in then 'checked_in'
        when added = heads then 'more'
        when went_in or verdict = 'already_checked_in' then 'duplicate'
        else 'refused'
      end, verdict, heads, added, came_at, my_id(), op);
    end if;
  end if;

  return next (verdict, g.id, g.name, g.party_size, g.qr_token, g.checked_in_at, g.checked_in_by, g.checked_in_count,
    coalesce(added, 0));
end $$;

-- What asUser() does around admit(), in one statement: a check-in then costs one round trip and not three.
create function admit_as(
  user_id text, guest text, intent text, op text, heads int, scanned_at timestamptz, scanned_token text, went_in boolean
) returns setof admission language plpgsql as $$
begin
  perform set_config('role', 'karibu_app', true), set_config('karibu.user_id', user_id, true);
  return query select * from admit(guest, intent, op, heads, scanned_at, scanned_token, went_in);
end $$;
