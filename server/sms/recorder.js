import { setTimeout as pause } from 'node:timers/promises';

const REST_IN_A_FLOOD_MS = 25;

/**
 * The `with` clauses that store the results in `$1`, for gateway answers and delivery reports alike. Outcomes are
 * ranked, and a message only moves up. Locking in the order of ids keeps two writers from deadlock.
 */
export const RECORD_RESULTS = `
  risen as materialized (
    select told.*, locked.was from (
      select distinct on (id, secret) *
      from json_to_recordset($1) as given (id text, secret text, outcome outcome, error text)
      order by id, secret, outcome desc
    ) told cross join lateral (
      select m.outcome as was from messages m
      where m.id = told.id and m.report_secret = told.secret and m.outcome < told.outcome for no key update
    ) locked
  ), recorded as (
    update messages m set outcome = risen.outcome, error = risen.error from risen
    where m.id = risen.id and m.id = any (array(select id from risen))
  )`;

const RECORD_REPORTS = `
  with ${RECORD_RESULTS}
  select exists (select from risen where was = 'held' and outcome in ('sent', 'delivered', 'undelivered'))`;

/**
 * The way in for delivery reports → `record({id, secret}, result)`, which resolves once it is stored. Whatever comes
 * during a write shares the next one, so a flood of reports holds one connection, and that only now and then.
 * `onLinkUp` is called when the network has taken a message that the gateway was holding.
 */
export function createRecorder(db, onLinkUp) {
  let gathering;
  let ready = Promise.resolve();

  function startGathering() {
    const entries = [];
    const stored = ready.then(async () => {
      gathering = undefined;
      if (await db.value(RECORD_REPORTS, [JSON.stringify(entries)])) await onLinkUp();
    });
    const rest = () => entries.length > 1 && pause(REST_IN_A_FLOOD_MS);
    ready = stored.then(rest, rest);
    return { entries, stored };
  }

  return ({ id, secret }, result) => {
    gathering ??= startGathering();
    gathering.entries.push({ id, secret, ...result });
    return gathering.stored;
  };
}
