-- Columns that say who did something hold a user's id with no reference, since they outlive the account.
create table events (
  id text primary key,
  title text not null,
  host_names text not null,
  time_zone text not null,
  country text not null,
  currency text not null,
  language text not null check (language in ('en', 'sw')),
  owner_id text not null,
  -- The right to send follows the creator's phone, which a deleted account must not leave behind.
  creator_mark bytea not null,
  created_at timestamptz not null default clock(),
  deleted_at timestamptz
);
create index on events (deleted_at) where deleted_at is not null;

alter table users add foreign key (last_event_id) references events on delete set null;
create index on users (last_event_id);

create table card_images (
  key text primary key,
  event_id text not null unique references events on delete cascade,
  jpeg bytea not null
);

create table days (
  id text primary key,
  event_id text not null references events on delete cascade,
  type text not null check (type in ('wedding', 'kitchen_party', 'send_off', 'other')),
  label text not null,
  starts_at timestamptz,
  venue text not null default '',
  card_message text not null default '',
  position int not null,
  unique (event_id, id)
);

create table members (
  id text primary key,
  event_id text not null references events on delete cascade,
  user_id text references users on delete cascade,
  phone text not null,
  role text not null check (role in ('owner', 'editor', 'scanner')),
  day_ids text[] not null default '{}',
  status text not null default 'pending' check (status in ('pending', 'active', 'removed')),
  invited_by text not null,
  created_at timestamptz not null default clock()
);
create unique index one_membership_a_phone on members (event_id, phone) where status <> 'removed';
create unique index one_owner on members (event_id) where role = 'owner';
create index on members (event_id);
create index on members (user_id);
create index on members (phone);

create function creator_mark(event_id text, phone text) returns bytea language sql stable
  return sha256(convert_to(event_id || phone, 'UTF8'));

-- `owners` is the SMS_OWNERS setting; null stands for everyone.
create function may_send(event events, owners text[]) returns boolean language sql stable
  return owners is null
    or exists (select from unnest(owners) phone where creator_mark(event.id, phone) = event.creator_mark);

create function can_be_restored(deleted_at timestamptz) returns boolean language sql stable
  return deleted_at > clock() - interval '30 days';

-- Hosts' writes to one event take turns, so that what they count and check still holds when they commit.
create function lock_event(event_id text) returns void language sql
  return pg_advisory_xact_lock(hashtextextended(event_id, 0));

-- These views read past row-level security, and are all that a scanner or an invited person sees of an event.
create view my_events with (security_barrier) as
  select e.id, e.title, m.role, m.day_ids, e.created_at
  from members m join events e on e.id = m.event_id
  where m.user_id = my_id() and m.status = 'active' and e.deleted_at is null;

create view my_days with (security_barrier) as
  select d.id, d.event_id, d.type, d.label, d.starts_at, d.position
  from my_events e join days d on d.event_id = e.id
  where e.role <> 'scanner' or d.id = any (e.day_ids);

create view my_invitations with (security_barrier) as
  select m.id, m.event_id, e.title as event_title, m.role, m.created_at
  from users u join members m on m.phone = u.phone join events e on e.id = m.event_id
  where u.id = my_id() and m.status = 'pending' and e.deleted_at is null;

-- Policies call these as `= any ((select f())::text[])`: once a statement, where a plain call runs once a row.
create function hosted_events() returns text[] language plpgsql stable as $$
begin
  return array(select id from my_events where role <> 'scanner');
end $$;

create function owned_events() returns text[] language plpgsql stable as $$
begin
  return array(select id from my_events where role = 'owner');
end $$;

create function door_days() returns text[] language plpgsql stable as $$
begin
  return array(select id from my_days);
end $$;

alter table events enable row level security;
alter table card_images enable row level security;
alter table days enable row level security;
alter table members enable row level security;

create policy hosts on events using (id = any ((select hosted_events())::text[]));
create policy owner_sees_deleted on events for select using (owner_id = (select my_id()));
create index on events (owner_id);
create policy hosts on card_images using (event_id = any ((select hosted_events())::text[]));
create policy hosts on days using (event_id = any ((select hosted_events())::text[]));
create policy hosts_read on members for select using (event_id = any ((select hosted_events())::text[]));
create policy hosts_invite on members for insert
  with check (event_id = any ((select hosted_events())::text[]) and role <> 'owner' and invited_by = my_id());
create policy owner_changes on members for update
  using (event_id = any ((select owned_events())::text[]) and role <> 'owner' and status <> 'removed')
  with check (role <> 'owner');
create policy hosts_see_their_team on users for select
  using (exists (select from members m where m.user_id = users.id));

grant select on my_events, my_days, my_invitations to karibu_app;
grant select, update (title, host_names, time_zone, country, currency, language) on events to karibu_app;
grant select, insert, delete on card_images to karibu_app;
grant select, insert, delete, update (type, label, starts_at, venue, card_message) on days to karibu_app;
grant select, insert (id, event_id, phone, role, day_ids, invited_by), update (role, day_ids, status)
  on members to karibu_app;

-- What no policy can allow, because it changes who belongs to an event. Each checks the caller itself.
create function create_event(new_id text, member_id text, details json) returns void
language sql security definer set search_path = public, pg_temp as $$
  insert into events (id, title, host_names, time_zone, country, currency, language, owner_id, creator_mark)
  select new_id, details ->> 'title', details ->> 'hostNames', details ->> 'timeZone', details ->> 'country',
    details ->> 'currency', details ->> 'language', id, creator_mark(new_id, phone)
  from users where id = my_id();

  insert into members (id, event_id, user_id, phone, role, status, invited_by)
  select member_id, new_id, id, phone, 'owner', 'active', id from users where id = my_id();
$$;

create function delete_event(event text) returns void
language sql security definer set search_path = public, pg_temp as $$
  update events set deleted_at = clock() where id = event and owner_id = my_id() and deleted_at is null;
$$;

create function restore_event(event text) returns void
language sql security definer set search_path = public, pg_temp as $$
  update events set deleted_at = null where id = event and owner_id = my_id() and can_be_restored(deleted_at);
$$;

create function hand_over(member text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  heir members;
begin
  select * into strict heir from members
  where id = member and status = 'active' and event_id = any (owned_events()) for update;
  update members set role = 'editor' where event_id = heir.event_id and role = 'owner';
  update members set role = 'owner', day_ids = '{}' where id = member;
  update events set owner_id = heir.user_id where id = heir.event_id;
end $$;

create function answer_invitation(member text, accepted boolean) returns setof members
language sql security definer set search_path = public, pg_temp as $$
  update members set user_id = case when accepted then my_id() end,
    status = case when accepted then 'active' else 'removed' end
  where id = member and status = 'pending' and id in (select id from my_invitations)
  returning *;
$$;

-- Answers false, and keeps the account, while it owns an event.
create function delete_my_account() returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- A hand-over or a new event under way finishes first, and so is seen below.
  perform from users where id = my_id() for update;
  perform from members where user_id = my_id() for update;
  if exists (select from my_events where role = 'owner') then
    return false;
  end if;
  delete from members where phone = (select phone from users where id = my_id());
  delete from users where id = my_id();
  return true;
end $$;

create function unassign_day() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update members set day_ids = array_remove(day_ids, old.id) where event_id = old.event_id and old.id = any (day_ids);
  return null;
end $$;
create trigger unassign_day after delete on days for each row execute function unassign_day();
