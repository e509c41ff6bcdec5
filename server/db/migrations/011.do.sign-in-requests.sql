-- A phone has a code for each address that asked, so that a stranger's requests and guesses end nobody else's.
-- A try that names no request is for the phone's newest code, and is counted apart from that code's own.
alter table sign_in_codes rename column wrong_tries to unnamed_tries;
alter table sign_in_codes
  add column address text not null default '',
  add column request_hash bytea,
  add column named_tries int not null default 0,
  add column is_newest boolean not null default true,
  drop constraint sign_in_codes_pkey,
  add primary key (phone_hash, address);

-- How many events the owner of this one has. Two requests that each give them one more take turns.
create function events_of_owner(event text) returns int
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  owner text := (select owner_id from events where id = event and id = any (hosted_events()));
begin
  perform pg_advisory_xact_lock(hashtextextended('events of ' || owner, 0));
  return (select count(*) from events where owner_id = owner and deleted_at is null);
end $$;
