-- A send is one thing that a host asked to have said. Its messages are queued in batches of at most 500.
create table sends (
  id text primary key,
  event_id text not null,
  day_id text not null,
  kind text not null check (kind in ('invite', 'reminder')),
  template_id text not null,
  text text,
  language text not null,
  filter text,
  -- Whom the host named, kept only until the messages exist.
  guest_ids text[],
  state text not null check (state in ('planned', 'queued', 'missed', 'cancelled')),
  created_by text default my_id(),
  created_at timestamptz not null default clock(),
  queued_at timestamptz,
  stopped_at timestamptz,
  total int not null default 0,
  skipped jsonb not null default '[]',
  foreign key (event_id, day_id) references days (event_id, id) on delete cascade
);
create index on sends (day_id);

-- Each stored batch is a send of its own. Only the answer kept for its key knows its sender and whom it skipped.
insert into sends (
  id, event_id, day_id, kind, template_id, text, language, state, created_by, created_at, queued_at, total, skipped
)
select b.id, b.event_id, b.day_id, b.kind, b.template_id, b.text, b.language, 'queued', r.user_id, b.created_at,
  b.created_at, coalesce((r.answer ->> 'queued')::int, (select count(*) from messages where batch_id = b.id)),
  coalesce((r.answer -> 'skipped')::jsonb, '[]')
from batches b left join send_requests r on r.answer ->> 'batchId' = b.id;

alter table batches add send_id text references sends on delete cascade,
  drop kind, drop template_id, drop text, drop language;
update batches set send_id = id;
alter table batches alter send_id set not null;
create index on batches (send_id);

-- As for batch_id, a reference would slow every send. From here on, `error` holds a code and not a sentence.
drop index messages_batch_id_idx;
alter table messages add send_id text;
update messages set send_id = batch_id, error = case error
  when 'The network refused this number.' then 'number_refused'
  when 'The network refused this message. Tell whoever runs this server.' then 'message_refused'
  when 'The SMS gateway could not pass this on to the network in time. Nothing was sent.' then 'not_passed_on'
  when 'The SMS gateway refused this message. Tell whoever runs this server.' then 'gateway_refused'
  when 'The event was deleted before this was sent.' then 'event_deleted'
  when 'The number or the card changed before this was sent.' then 'card_changed'
  when 'The guest stopped reminders before this was sent.' then 'opted_out'
  when 'This reminder waited over 6 hours, so it was not sent.' then 'waited_too_long'
  else error_code_of(outcome)
end;
alter table messages alter send_id set not null;
create index on messages (send_id);
create index undelivered on messages (day_id) where outcome <> 'delivered';

-- Checking this reference once a row was an eighth of a send's cost. Sends and deletions both hold the event's lock.
alter table messages drop constraint messages_guest_id_event_id_fkey;

create function delete_their_messages() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from messages where guest_id = any (array(select id from removed));
  return null;
end $$;
create trigger delete_their_messages after delete on guests
  referencing old table as removed for each statement execute function delete_their_messages();

-- Of several messages that say the same to a guest, the highest here is where that guest stands.
create type standing as enum ('stopped', 'failed', 'unknown', 'queued', 'sent', 'delivered');

create function standing_of(outcome outcome, error text) returns standing language sql immutable
  return case
    when outcome = 'delivered' then 'delivered'::standing
    when outcome = 'sent' then 'sent'::standing
    when outcome <= 'held' then 'queued'::standing
    when outcome = 'unknown' then 'unknown'::standing
    when error = 'stopped' then 'stopped'::standing
    else 'failed'::standing
  end;

-- A host's mark closes the failures before it for good, but vouches only for the card that the guest had then.
alter table guests add marked_at timestamptz, add marked_card_version int, add not_coming_at timestamptz;

create function clear_not_coming() returns trigger language plpgsql as $$
begin
  new.not_coming_at := null;
  return new;
end $$;
create trigger clear_not_coming before update of checked_in_count on guests
  for each row when (new.not_coming_at is not null and new.checked_in_count > old.checked_in_count)
  execute function clear_not_coming();

-- Invitations get three places a day too.
drop function take_reminder_places cascade;
drop function give_place_back cascade;
alter table reminder_places rename to daily_places;
alter table daily_places add kind text not null default 'reminder',
  drop constraint reminder_places_pkey, add primary key (day_id, phone, local_date, kind, place),
  drop constraint three_reminders_a_day,
  add constraint three_reminders_a_day check (kind <> 'reminder' or place between 1 and 3),
  add constraint three_invitations_a_day check (kind <> 'invite' or place between 1 and 3);
alter table daily_places alter kind drop default;

insert into daily_places (event_id, day_id, phone, local_date, kind, place, message_id)
select * from (
  select m.event_id, m.day_id, m.phone, local_date, m.kind,
    row_number() over (partition by m.day_id, m.phone, local_date order by m.position) as place, m.id
  from messages m join events e on e.id = m.event_id
  cross join lateral (select (m.created_at at time zone e.time_zone)::date as local_date) queued
  where m.kind = 'invite' and m.outcome <= 'delivered' and m.created_at > clock() - interval '2 days'
) recent where place <= 3;

-- The creator stays in the team unless their account is deleted, so the mark finds them there.
alter table events add creator_id text;
alter table events alter creator_id set default my_id();
update events e set creator_id = (
  select u.id from members m join users u on u.phone = m.phone
  where m.event_id = e.id and creator_mark(e.id, m.phone) = e.creator_mark limit 1
);

-- Segments queued, and, as negative rows, those given back. It is only ever added to, so writers never wait for each
-- other, and it refers to nothing, so deleting a guest or an account gives nothing back. The purge clears it.
create table sms_spending (payer bytea not null, segments int not null, at timestamptz not null);
create index on sms_spending (payer, at);

create function payer_of(event text) returns bytea language plpgsql stable as $$
begin
  return (
    select sha256(convert_to(coalesce(u.phone, e.creator_id, e.id), 'UTF8'))
    from events e left join users u on u.id = e.creator_id where e.id = event
  );
end $$;

insert into sms_spending (payer, segments, at)
select payer_of(event_id), sum(segments), created_at from messages
where outcome <= 'delivered' and created_at > clock() - interval '24 hours' group by event_id, created_at;

-- With `to_spend`, the creator's other events wait until this transaction ends, so two cannot share what is left.
create function segments_spent(event text, to_spend boolean) returns int
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  creator bytea := payer_of(event);
begin
  if my_id() is not null and event <> all (hosted_events()) then
    return null;
  end if;
  if to_spend then
    perform pg_advisory_xact_lock(hashtextextended(creator::text, 0));
  end if;
  return (select coalesce(sum(segments), 0) from sms_spending where payer = creator and at > clock() - interval '24 hours');
end $$;

create function count_queued() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into daily_places (event_id, day_id, phone, local_date, kind, place, message_id)
  select m.event_id, m.day_id, m.phone, today.local_date, m.kind, free.place, m.id
  from added m
  join events e on e.id = m.event_id
  cross join lateral (select (m.created_at at time zone e.time_zone)::date as local_date) today
  cross join lateral (
    select case
      when bool_or(place = 1) is not true then 1
      when bool_or(place = 2) is not true then 2
      when bool_or(place = 3) is not true then 3
      else 4
    end as place
    from daily_places p
    where (p.day_id, p.phone, p.local_date, p.kind) = (m.day_id, m.phone, today.local_date, m.kind)
  ) free;

  insert into sms_spending (payer, segments, at)
  select payer_of(event_id), sum(segments), created_at from added group by event_id, created_at;
  return null;
end $$;
create trigger count_queued after insert on messages
  referencing new table as added for each statement execute function count_queued();

create function count_failed() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from daily_places where (day_id, phone, message_id) = (old.day_id, old.phone, old.id);
  insert into sms_spending (payer, segments, at) values (payer_of(old.event_id), -old.segments, old.created_at);
  return null;
end $$;
create trigger count_failed after update of outcome on messages
  for each row when (old.outcome <= 'delivered' and new.outcome > 'delivered') execute function count_failed();

create function count_rewritten() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into sms_spending (payer, segments, at)
  values (payer_of(old.event_id), new.segments - old.segments, old.created_at);
  return null;
end $$;
create trigger count_rewritten after update of segments on messages
  for each row when (new.outcome = 'waiting' and new.segments <> old.segments) execute function count_rewritten();

alter table sends enable row level security;
alter table sms_spending enable row level security;

create policy hosts on sends using (event_id = any ((select hosted_events())::text[]));
create policy server_only on sms_spending using (false);
create policy only_before_it_leaves on messages as restrictive for update
  using (outcome = 'waiting') with check (outcome in ('waiting', 'cancelled'));

grant select, insert,
  update (template_id, text, language, filter, guest_ids, state, queued_at, stopped_at, total, skipped)
  on sends to karibu_app;
grant insert (send_id), update (body, segments, outcome, error) on messages to karibu_app;
grant update (marked_at, marked_card_version, not_coming_at) on guests to karibu_app;
