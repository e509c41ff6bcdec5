// Ends the messages that nothing else will.
import { WAIT_HOURS } from '../../rules/limits.js';
import { cancelExpired } from '../messages/leaving.js';
import { readHealth } from './gateway-health.js';
import { RESULTS } from './results.js';
import { WAITS } from './waits.js';

// A row that is locked is left for the next sweep, so this waits for nobody and cannot deadlock.
const endWhere = (db, { outcome, error }, condition, values) =>
  db.run(
    `update messages set outcome = $1, error = $2
     where id = any (array(select id from messages m where ${condition} for no key update skip locked))`,
    [outcome, error, ...values],
  );

const WAIT_OF_ITS_KIND = 'make_interval(hours => ($3::json ->> m.kind)::int)';

// A living sender has stored an outcome by then, so an older claim is that of a process that died.
const ABANDONED_AFTER_SECONDS = WAITS.answer / 1000 + 5;

const giveUpOnUnheard = (db) =>
  endWhere(
    db,
    RESULTS.unknown,
    `outcome in ('claimed', 'held') and claimed_at < clock()
       - case when outcome = 'claimed' then make_interval(secs => $4) else ${WAIT_OF_ITS_KIND} end`,
    [WAIT_HOURS, ABANDONED_AFTER_SECONDS],
  );

/** Fails what has waited its hours while the gateway's own link is down. */
export const giveUpOnLink = (db) =>
  endWhere(
    db,
    RESULTS.notPassedOn,
    `(select is_link_down from gateway_health) and outcome = 'waiting' and created_at <= clock() - ${WAIT_OF_ITS_KIND}`,
    [WAIT_HOURS],
  );

// An outage is known to last only until the next try is due. So a server that was itself down tries before it gives up.
const giveUpOnGateway = (db, waits) =>
  endWhere(
    db,
    RESULTS.unreachable,
    `(select down_since is not null from gateway_health) and outcome = 'waiting'
     and (select least(clock(), next_try_at) from gateway_health)
       >= greatest(created_at, (select down_since from gateway_health)) + interval '1 millisecond'
         * (select case when timing is null then $3::int else $4::int end from sends where id = m.send_id)`,
    [waits.outage, waits.plannedOutage],
  );

export async function sweep(db, waits) {
  await giveUpOnUnheard(db);
  await ((await readHealth(db)).isLinkDown ? giveUpOnLink(db) : cancelExpired(db));
  await giveUpOnGateway(db, waits);
}
