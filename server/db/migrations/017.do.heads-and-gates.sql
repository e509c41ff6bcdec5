-- Extra people went in on a card that could not count them: its party had no room, or it had been replaced.
alter table guests add extra_count int not null default 0 check (extra_count >= 0);
grant update (extra_count) on guests to karibu_app;

-- `is_provisional` marks a line whose uncounted people were still at the gate, and may yet be reported as let in.
alter table door_log add extra int not null default 0, add is_provisional boolean not null default false;

-- A check-in writes no note of a change, since its line in the door log serves as one.
create or replace trigger note_update after update on guests for each row
  when (new.checked_in_count + new.extra_count <= old.checked_in_count + old.extra_count)
  execute function note_changed_row();

-- An answer changes how many people the gates expect.
create or replace trigger mark_roster_change
  before update of name, party_size, qr_token, checked_in_at, checked_in_by, checked_in_count, not_coming_at, coming_count
  on guests for each row execute function mark_roster_change();

create or replace view door_guests with (security_barrier) as
  select g.id, g.day_id, g.name, g.party_size, g.qr_token, g.checked_in_at, g.checked_in_by, g.checked_in_count,
    g.changed_in, u.display_name as checked_in_by_name
  from guests g left join users u on u.id = g.checked_in_by
  where g.day_id = any ((select door_days())::text[]);

-- The head count that the dashboard, the door log and the gates all show.
create view day_heads with (security_barrier) as
  select d.id as day_id, listed.*,
    (select coalesce(sum(count), 0)::int from walk_ins where day_id = d.id and not is_undone) as walk_ins
  from days d, lateral (
    select count(checked_in_at)::int as checked_in, coalesce(sum(checked_in_count), 0)::int as people_in,
      coalesce(sum(extra_count), 0)::int as extra_people,
      coalesce(sum(least(coming_count, party_size)) filter (where not_coming_at is null), 0)::int as people_expected
    from guests where day_id = d.id
  ) listed
  where d.id = any ((select door_days())::text[]);

-- All that a gate learns of the door log: that it has grown, and which of the gate's own operations it holds.
create view door_lines with (security_barrier) as
  select id, day_id, changed_in, case when by = my_id() then op_id end as my_op_id
  from door_log where day_id = any ((select door_days())::text[]);

grant select on day_heads, door_lines to karibu_app;

-- A gate is a phone, which is one sign-in. It belongs to a membership, so a person who is invited again starts afresh.
alter table gates
  drop constraint gates_pkey,
  add id text not null primary key default gen_random_uuid(),
  add member_id text references members on delete cascade,
  add token_hash bytea references sessions on delete cascade,
  add is_at_door boolean not null default true;

-- Until now a gate was a person. Their phone is taken to be the one that they used last.
update gates g set
  member_id = (select id from members where event_id = g.event_id and user_id = g.user_id and status = 'active'),
  token_hash = (select token_hash from sessions where user_id = g.user_id order by last_used_at desc limit 1);
delete from gates where member_id is null or token_hash is null;

alter table gates drop user_id, alter member_id set not null, alter token_hash set not null, add unique (token_hash, day_id);
create index on gates (day_id);
create index on gates (member_id);

revoke select on gates from karibu_app;
grant select (id, event_id, day_id, member_id, last_seen_at, is_at_door), update (is_at_door) on gates to karibu_app;

drop function hear_gate;

-- Notes that the phone with this `sign_in` was heard, and whether it is `at_door`; null leaves that as it was.
-- A gate asks every 2 s, and is written down every 10. A host's phone becomes a gate only by opening the door.
create function hear_gate(day text, sign_in bytea, at_door boolean) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gate gates;
  member members;
begin
  select * into gate from gates where token_hash = sign_in and day_id = day;
  if gate.last_seen_at >= clock() - interval '10 seconds' and gate.is_at_door = coalesce(at_door, gate.is_at_door)
    and exists (select from members where id = gate.member_id and status = 'active') then
    return;
  end if;

  select m.* into member from my_days d join members m on m.event_id = d.event_id join sessions s using (user_id)
  where d.id = day and m.user_id = my_id() and m.status = 'active' and s.token_hash = sign_in;
  if not found or (member.role <> 'scanner' and at_door is not true and gate.member_id is distinct from member.id) then
    return;
  end if;

  begin
    -- One phone's requests take turns here, and a sign-out cannot slip in before the insert.
    perform from sessions where token_hash = sign_in for no key update;
    if not found then
      return;
    end if;
    update gates set is_at_door = false where at_door and token_hash = sign_in and day_id <> day and is_at_door;
    insert into gates as g (event_id, day_id, member_id, token_hash, is_at_door)
    values (member.event_id, day, member.id, sign_in, at_door is true)
    on conflict (token_hash, day_id) do update
    set last_seen_at = clock(), member_id = member.id, is_at_door = coalesce(at_door, g.is_at_door);
  exception when disk_full or read_only_sql_transaction then
    -- A server with no room to write still gives the gates their list.
    null;
  end;
end $$;

-- A phone that is refused a day's roster erases its copy, so it is no longer that day's gate.
create function forget_gate(day text, sign_in bytea) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from gates g using members m
  where g.token_hash = sign_in and g.day_id = day and m.id = g.member_id and m.user_id = my_id();
exception when disk_full or read_only_sql_transaction then
  null;
end $$;

drop function admit_as, admit;
alter type admission add attribute extra int, add attribute checked_in_by_name text;

-- Locks the guest, decides, writes and logs. No row comes back when the guest is not at one of the caller's doors.
-- The lock is FOR NO KEY UPDATE and no key column changes, so a send, whose messages refer to the guest, holds nobody up.
-- `intent` is 'first', 'more', or 'repeat' for a card that the door turned away, which admits nobody.
-- `went_in` says that a volunteer let these people in: those whom the card has room for are counted, and the rest are
-- extra. If that is `provisional`, the rest are still at the gate, and become extra only if `op` comes again without it.
create function admit(
  guest text, intent text, op text, heads int, scanned_at timestamptz, scanned_token text,
  went_in boolean default false, provisional boolean default false
) returns setof admission
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  g guests;
  line door_log;
  came_at timestamptz := door_time(scanned_at);
  is_replaced boolean := false;
  was_in boolean;
  room int;
  verdict text;
  added int := 0;
  beyond int := 0;
begin
  select * into g from guests
  where id = guest and exists (select from my_days d where d.id = day_id) for no key update;
  if not found or intent not in ('first', 'more', 'repeat') then
    return;
  end if;
  went_in := went_in is true and intent <> 'repeat';
  provisional := provisional is true;

  select * into line from door_log where guest_id = guest and op_id = op;
  if found then
    if line.is_provisional and went_in and not provisional
      and not exists (select from door_log where guest_id = guest and action = 'undone' and id > line.id) then
      update door_log set extra = count - counted, is_provisional = false, changed_in = pg_current_xact_id()
      where id = line.id returning * into line;
      update guests set extra_count = extra_count + line.extra where id = guest;
    end if;
    verdict := line.refusal;
    added := line.counted;
    beyond := line.extra;
  else
    if scanned_token <> g.qr_token then
      is_replaced := not exists (
        select from replaced_cards where guest_id = guest and qr_token = scanned_token and replaced_at > came_at
      );
    end if;
    heads := coalesce(heads, g.party_size);
    was_in := g.checked_in_at is not null;
    room := case when is_replaced then 0 else g.party_size - g.checked_in_count end;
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
      beyond := case when went_in and not provisional then heads - added else 0 end;
      if added > 0 then
        update guests set checked_in_at = coalesce(checked_in_at, came_at),
          checked_in_by = coalesce(checked_in_by, my_id()), checked_in_count = checked_in_count + added,
          extra_count = extra_count + beyond
        where id = guest returning * into g;
      elsif beyond > 0 then
        update guests set extra_count = extra_count + beyond where id = guest;
      end if;

      insert into door_log (event_id, day_id, guest_id, action, refusal, count, counted, extra, is_provisional, at, by, op_id)
      values (g.event_id, g.day_id, guest, case
        when is_replaced then 'refused'
        when added > 0 and not was_in then 'checked_in'
        when added = heads then 'more'
        when went_in or verdict = 'already_checked_in' then 'duplicate'
        else 'refused'
      end, verdict, heads, added, beyond, went_in and provisional and added < heads, came_at, my_id(), op);
    end if;
  end if;

  return next (verdict, g.id, g.name, g.party_size, g.qr_token, g.checked_in_at, g.checked_in_by, g.checked_in_count,
    added, beyond, (select display_name from users where id = g.checked_in_by));
end $$;

-- What asUser() does around admit(), in one statement: a check-in then costs one round trip and not three.
create function admit_as(
  user_id text, guest text, intent text, op text, heads int, scanned_at timestamptz, scanned_token text,
  went_in boolean, provisional boolean default false
) returns setof admission language plpgsql as $$
begin
  perform set_config('role', 'karibu_app', true), set_config('karibu.user_id', user_id, true);
  return query select * from admit(guest, intent, op, heads, scanned_at, scanned_token, went_in, provisional);
end $$;
