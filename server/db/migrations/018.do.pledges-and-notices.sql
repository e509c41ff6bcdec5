-- A payment is cash or mobile money towards a pledge with an amount, of the same day and currency. The key can be
-- deferred, since a restore may load a payment before its pledge.
alter table contributions
  drop constraint contributions_pledge_id_fkey,
  add unique (id, day_id, currency),
  add constraint payment_matches_pledge foreign key (pledge_id, day_id, currency)
    references contributions (id, day_id, currency) on delete set null (pledge_id) deferrable,
  add constraint only_money_pays check (pledge_id is null or kind in ('cash', 'mobile_money'));

-- What a key cannot say: that the row which is paid is a pledge with an amount.
create function check_paid_pledge() returns trigger language plpgsql as $$
begin
  if exists (
    select from contributions pledge
    where pledge.id in (new.id, new.pledge_id) and (pledge.kind <> 'pledge' or pledge.amount is null)
      and exists (select from contributions where pledge_id = pledge.id)
  ) then
    raise check_violation using message = 'Only a pledge with an amount can be paid', constraint = 'only_pledges_are_paid';
  end if;
  return null;
end $$;

create trigger only_pledges_are_paid after insert or update of kind, amount, pledge_id on contributions
  for each row execute function check_paid_pledge();

-- News of a team for someone who was not there to see it: their removal, their event's deletion, or a refusal of
-- their invitation. It keeps the title as it was, since whoever was removed may no longer read the event.
create table notices (
  id text primary key default gen_random_uuid(),
  user_id text not null references users on delete cascade,
  member_id text not null references members on delete cascade,
  kind text not null check (kind in ('removed', 'deleted', 'declined')),
  event_title text not null,
  created_at timestamptz not null default clock()
);
create index on notices (user_id);
create index on notices (member_id);

alter table notices enable row level security;
create policy server_only on notices using (false);

create function give_member_notices() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if old.status = 'active' and old.user_id <> my_id() then
    insert into notices (user_id, member_id, kind, event_title)
    select old.user_id, old.id, 'removed', title from events where id = old.event_id;
  elsif old.status = 'pending' and old.phone = (select phone from users where id = my_id()) then
    insert into notices (user_id, member_id, kind, event_title)
    select host.user_id, old.id, 'declined', e.title from members host join events e on e.id = host.event_id
    where e.id = old.event_id and host.status = 'active' and (host.role = 'owner' or host.user_id = old.invited_by);
  end if;
  return null;
end $$;

create trigger give_notices after update of status on members
  for each row when (new.status = 'removed') execute function give_member_notices();

-- Inviting a number again outdates what was said about it.
create function take_back_member_notices() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from notices where member_id in (select id from members where event_id = new.event_id and phone = new.phone);
  return null;
end $$;

create trigger take_back_notices after insert on members for each row execute function take_back_member_notices();

create function keep_event_notices() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.deleted_at is null then
    delete from notices where kind = 'deleted' and member_id in (select id from members where event_id = new.id);
  else
    insert into notices (user_id, member_id, kind, event_title)
    select user_id, id, 'deleted', new.title from members
    where event_id = new.id and status = 'active' and role <> 'owner';
  end if;
  return null;
end $$;

create trigger keep_notices after update of deleted_at on events
  for each row when ((old.deleted_at is null) <> (new.deleted_at is null)) execute function keep_event_notices();

-- The number that declined is shown only to someone who still hosts the event.
create function my_notices()
returns table (id text, kind text, event_id text, event_title text, phone text, created_at timestamptz)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
    select n.id, n.kind, m.event_id, n.event_title, case n.kind when 'declined' then m.phone end, n.created_at
    from notices n join members m on m.id = n.member_id
    where n.user_id = my_id() and (n.kind <> 'declined' or m.event_id = any (hosted_events()));
end $$;

create function dismiss_notice(notice text) returns void
language sql security definer set search_path = public, pg_temp as $$
  delete from notices where id = notice and user_id = my_id();
$$;
