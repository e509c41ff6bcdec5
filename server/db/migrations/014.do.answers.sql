-- A guest may have no phone, and may answer that they are coming, with how many.
alter table guests alter phone drop not null, add coming_at timestamptz, add coming_count int,
  add constraint one_answer check (coming_at is null or not_coming_at is null),
  add constraint coming_has_a_count check ((coming_at is null) = (coming_count is null)),
  add constraint party_holds_those_coming check (coming_count between 1 and party_size);

-- `revision` counts the changes of a guest's party size, as a day's counts those of its details.
alter table guests add revision int not null default 0;

create function revise_party() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  if new.coming_count > new.party_size then
    new.coming_count := new.party_size;
  end if;
  return new;
end $$;
create trigger revise_party before update of party_size on guests
  for each row when (new.party_size <> old.party_size) execute function revise_party();

-- A host can stop reminders for a guest, and undo that. A guest's own stop is theirs alone to undo.
alter table opt_outs add by_host boolean not null default false;
create policy only_a_hosts_stop on opt_outs as restrictive for insert with check (by_host);
create policy only_a_hosts_undoing on opt_outs as restrictive for delete using (by_host);

alter table events add contact_phone text;

alter table contributions add pledge_id text references contributions on delete set null;
create index on contributions (pledge_id) where pledge_id is not null;

-- `past_details` has the day's start, zone and venue as they stood at each revision before the present one.
alter table days add revision int not null default 0, add past_details jsonb not null default '[]';

create function details_of(starts_at timestamptz, venue text, time_zone text) returns jsonb language sql stable
  return jsonb_build_object('startsAt', iso(starts_at), 'timeZone', time_zone, 'venue', venue);

create function revise_day() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  new.past_details := old.past_details
    || details_of(old.starts_at, old.venue, (select time_zone from events where id = old.event_id));
  return new;
end $$;
create trigger revise_day before update of starts_at, venue on days
  for each row when ((new.starts_at, new.venue) is distinct from (old.starts_at, old.venue)) execute function revise_day();

create function revise_days() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update days set revision = revision + 1, past_details = past_details || details_of(starts_at, venue, old.time_zone)
  where event_id = new.id;
  return null;
end $$;
create trigger revise_days after update of time_zone on events
  for each row when (new.time_zone <> old.time_zone) execute function revise_days();

grant update (coming_at, coming_count) on guests to karibu_app;
grant insert, delete on opt_outs to karibu_app;
grant update (contact_phone) on events to karibu_app;
grant update (pledge_id) on contributions to karibu_app;
