-- What every process knows of the gateway, in one row. server/sms/gateway-health.js has its rules.
create table gateway_health (
  -- Calls in a row that ended unknown.
  doubts int not null default 0,
  -- No connection could be made at the last try.
  is_cut_off boolean not null default false,
  -- The start of the unbroken outage.
  down_since timestamptz,
  next_try_at timestamptz,
  -- The tries since the first pause. Each doubles the next pause.
  tries int not null default 0,
  -- The newest message that was waiting at the last try. A later one belongs to a new send.
  tried_through bigint
);
insert into gateway_health default values;

alter table gateway_health enable row level security;
create policy server_only on gateway_health using (false);

create function gateway_is_down() returns boolean
language sql stable security definer set search_path = public, pg_temp
  return (select down_since is not null from gateway_health);

-- Each event has a line of its own, for each kind of message.
drop index outbox;
create index outbox on messages (kind, event_id, position) where outcome = 'waiting';
