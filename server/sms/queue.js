// The outbox's statements. They run past row-level security, and any number of processes may run them at once.
import { WHY_OUTDATED } from '../messages/outdated.js';
import { RECORD_RESULTS } from './recorder.js';
import { ANSWER_WITHIN_MS, RESULTS, VALIDITY_MINUTES } from './results.js';

// A process still in practice mode must not take the messages of a database that has gone live under it.
// With the limit hidden in a subquery, one plan serves every call, and it walks the index instead of sorting the queue.
const RECORD_AND_CLAIM = `
  with ${RECORD_RESULTS}, next as materialized (
    select m.id, ${WHY_OUTDATED} as outdated from messages m
    where m.outcome = 'waiting' and (select has_had_gateway from sms_mode) = $3
    order by m.position limit (select $2::int) for no key update of m skip locked
  )
  update messages m set outcome = case when outdated is null then 'claimed' else 'cancelled' end::outcome,
    error = outdated, claimed_at = clock(), report_secret = replace(gen_random_uuid()::text, '-', '')
  from next where m.id = next.id and m.id = any (array(select id from next))
  returning m.id, m.report_secret as secret, m.outcome, m.kind, m.phone, m.body, iso(m.claimed_at) as claimed_at`;

/**
 * In one commit, stores `results` and takes up to `room` of the oldest waiting messages.
 * Those that come back `cancelled` are not to be sent.
 */
export const recordAndClaim = (db, { results, room, practice }) =>
  db.rows(RECORD_AND_CLAIM, [JSON.stringify(results), room, !practice]);

const cancelWhere = (condition) => `
  update messages m set outcome = 'cancelled', error = ${WHY_OUTDATED}
  where m.outcome = 'waiting' and ${condition} and ${WHY_OUTDATED} is not null`;

export const cancelOutdated = (db, eventId) => db.run(cancelWhere('m.event_id = $1'), [eventId]);

/** Fails what was waiting at `instant`, when the gateway could not be reached. */
export const failWaiting = (db, instant) =>
  db.run("update messages set outcome = $1, error = $2 where outcome = 'waiting' and created_at <= $3", [
    RESULTS.unreachable.outcome,
    RESULTS.unreachable.error,
    instant,
  ]);

// A living sender has stored an outcome by then, so an older claim is that of a process that died.
const ABANDONED_AFTER_SECONDS = ANSWER_WITHIN_MS / 1000 + 5;

/** Settles the messages that nothing else will. */
export async function sweep(db) {
  await db.run(
    `update messages set outcome = $1, error = $2
     where outcome in ('claimed', 'held') and claimed_at < clock() - make_interval(secs => case
       when outcome = 'claimed' then $3 else ($4::json ->> kind)::int * 60
     end)`,
    [RESULTS.unknown.outcome, RESULTS.unknown.error, ABANDONED_AFTER_SECONDS, VALIDITY_MINUTES],
  );
  await db.run(cancelWhere("m.created_at < clock() - interval '6 hours'"));
}
