// The outbox's statements. They run past row-level security, and any number of processes may run them at once.
import { RECORD_RESULTS } from './recorder.js';

// The order makes this read the index. Without it, statistics from the middle of a send have it read every message.
export const isAnyWaiting = async (db) =>
  Boolean(await db.value("select kind from messages where outcome = 'waiting' order by kind limit 1"));

const firstEventWaiting = (condition) => `(
  select event_id from messages where outcome = 'waiting' and kind = (select kind from first_kind) and ${condition}
  order by event_id limit 1
)`;

// Reminders come first: 'reminder' sorts after 'invite'. The $2 turns then go round the events that have any waiting,
// starting after the event $4. Each step is one look in the index, however long the queue is.
// A process still in practice mode must not take the messages of a database that has gone live under it.
const RECORD_AND_LOCK_NEXT = `
  with recursive ${RECORD_RESULTS}, first_kind as materialized (
    select kind from messages where outcome = 'waiting' and (select has_had_gateway from sms_mode) = $3
    order by kind desc limit 1
  ), turns (event_id, turn) as (
    select $4::text, 0
    union all
    select coalesce(${firstEventWaiting('event_id > t.event_id')}, ${firstEventWaiting('true')}), turn + 1
    from turns t where turn < $2 and event_id is not null
  ), shares as (
    select event_id, count(*) as share, max(turn) as last_turn from turns where turn > 0 group by event_id
  )
  select own.id, shares.event_id from shares cross join lateral (
    select m.id, m.position from messages m
    where m.outcome = 'waiting' and m.kind = (select kind from first_kind) and m.event_id = shares.event_id
    order by m.position limit shares.share for no key update skip locked
  ) own
  order by last_turn, position`;

/** Stores `results`, and locks up to `room` waiting messages → their `{id, eventId}`, in the order of their turns. */
export const recordAndLockNext = (tx, { results, room, afterEventId = '', practice }) =>
  tx.rows(RECORD_AND_LOCK_NEXT, [JSON.stringify(results), room, !practice, afterEventId]);

/** Marks locked messages as on their way to the gateway → a Map from each id to the secret of its reports. */
export const claim = async (tx, ids) =>
  new Map(
    await tx.tuples(
      `update messages
       set outcome = 'claimed', claimed_at = clock(), report_secret = replace(gen_random_uuid()::text, '-', '')
       where id = any ($1) returning id, report_secret`,
      [ids],
    ),
  );

export const isStillWaiting = (tx, ids) =>
  tx.value("select coalesce(bool_or(outcome = 'waiting'), false) from messages where id = any ($1)", [ids]);

/** Puts back in the queue the claimed messages for which no connection was made, and so which never left → their ids. */
export const handBack = (tx, results) =>
  tx.value(
    `with back as (
       update messages m set outcome = 'waiting', claimed_at = null, report_secret = null
       from json_to_recordset($1) as given (id text, secret text)
       where m.id = given.id and m.report_secret = given.secret and m.outcome = 'claimed' returning m.id
     )
     select array(select id from back)`,
    [JSON.stringify(results)],
  );
