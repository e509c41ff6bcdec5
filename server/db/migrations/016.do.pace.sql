alter table gateway_health
  -- The gateway answers, but says that its own link to the network is down.
  add is_link_down boolean not null default false,
  -- The segments that the link had yet to send at `backlog_at`, as server/sms/pace.js reckons it.
  add backlog double precision not null default 0,
  add backlog_at timestamptz not null default now();

create or replace function gateway_is_down() returns boolean
language sql stable security definer set search_path = public, pg_temp
  return (select down_since is not null or is_link_down from gateway_health);
