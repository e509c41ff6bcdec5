// The outbox's statements. They run past row-level security, and any number of processes may run them at once.
import { WHY_OUTDATED } from '../messages/outdated.js';
import { GATEWAY_IS_WELL } from './gateway-health.js';
import { RECORD_RESULTS } from './recorder.js';
import { RESULTS, VALIDITY_MINUTES } from './results.js';
import { WAITS } from './waits.js';

const firstEventWaiting = (condition) => `(
  select event_id from messages where outcome = 'waiting' and kind = (select kind from first_kind) and ${condition}
  order by event_id limit 1
)`;

// Reminders come first, as they do in this order of the two words. The $2 places then go round the events that have
// any waiting, starting after the event $4. Each step is one look in the index, however long the queue is.
// A process still in practice mode must not take the messages of a database that has gone live under it.
const TURNS = `
  first_kind as materialized (
    select kind from messages
    where outcome = 'waiting' and (select has_had_gateway from sms_mode) = $3 and ($5 or ${GATEWAY_IS_WELL})
    order by kind desc limit 1
  ), turns (event_id, turn) as (
    select $4::text, 0
    union all
    select coalesce(${firstEventWaiting('event_id > t.event_id')}, ${firstEventWaiting('true')}), turn + 1
    from turns t where turn < $2 and event_id is not null
  ), shares as (
    select event_id, count(*) as places, max(turn) as last_turn from turns where turn > 0 group by event_id
  )`;

const RECORD_AND_CLAIM = `
  with recursive ${RECORD_RESULTS}, ${TURNS}, next as materialized (
    select own.*, last_turn from shares cross join lateral (
      select m.id, ${WHY_OUTDATED} as outdated from messages m
      where m.outcome = 'waiting' and m.kind = (select kind from first_kind) and m.event_id = shares.event_id
      order by m.position limit shares.places for no key update of m skip locked
    ) own
  ), claimed as (
    update messages m set outcome = case when outdated is null then 'claimed' else 'cancelled' end::outcome,
      error = outdated, claimed_at = clock(), report_secret = replace(gen_random_uuid()::text, '-', '')
    from next where m.id = next.id and m.id = any (array(select id from next))
    returning m.id, m.report_secret as secret, m.outcome, m.event_id, m.kind, m.phone, m.body, m.position, last_turn
  )
  select * from claimed order by last_turn, position`;

/**
 * In one commit, stores `results` and takes up to `room` waiting messages, those of the event served last at the end.
 * Unless it `isTry`, it takes none while the gateway is not well. Those that come back `cancelled` are not to be sent.
 */
export const recordAndClaim = (db, { results = [], room = 0, afterEventId = '', practice, isTry = false }) =>
  db.rows(RECORD_AND_CLAIM, [JSON.stringify(results), room, !practice, afterEventId, isTry]);

/** Puts back in the queue the claimed messages for which no connection was made, and so which certainly never left. */
export const handBack = (db, results) =>
  db.run(
    `update messages m set outcome = 'waiting', claimed_at = null, report_secret = null
     from json_to_recordset($1) as given (id text, secret text)
     where m.id = given.id and m.report_secret = given.secret and m.outcome = 'claimed'`,
    [JSON.stringify(results)],
  );

const cancelWhere = (condition) => `
  update messages m set outcome = 'cancelled', error = ${WHY_OUTDATED}
  where m.outcome = 'waiting' and ${condition} and ${WHY_OUTDATED} is not null`;

export const cancelOutdated = (db, eventId) => db.run(cancelWhere('m.event_id = $1'), [eventId]);

// An outage is known to last only until the next try is due. So a server that was itself down tries before it gives up.
const FAIL_UNREACHED = `
  update messages m set outcome = $1, error = $2 from gateway_health h
  where (select gateway_is_down()) and m.outcome = 'waiting'
    and least(clock(), h.next_try_at) >= greatest(m.created_at, h.down_since) + interval '1 millisecond'
      * (select case when timing is null then $3::int else $4::int end from sends where id = m.send_id)`;

// A living sender has stored an outcome by then, so an older claim is that of a process that died.
const ABANDONED_AFTER_SECONDS = WAITS.answer / 1000 + 5;

/** Settles the messages that nothing else will. */
export async function sweep(db, waits) {
  await db.run(
    `update messages set outcome = $1, error = $2
     where outcome in ('claimed', 'held') and claimed_at < clock() - make_interval(secs => case
       when outcome = 'claimed' then $3 else ($4::json ->> kind)::int * 60
     end)`,
    [RESULTS.unknown.outcome, RESULTS.unknown.error, ABANDONED_AFTER_SECONDS, VALIDITY_MINUTES],
  );
  await db.run(cancelWhere("m.created_at < clock() - interval '6 hours'"));
  const { outcome, error } = RESULTS.unreachable;
  await db.run(FAIL_UNREACHED, [outcome, error, waits.outage, waits.plannedOutage]);
}
