// Queues planned sends when they are due. It runs past row-level security, in any number of processes at once.
import { setImmediate } from 'node:timers/promises';
import { reasonToSkip } from '../../rules/audiences.js';
import { DatabaseUnavailable } from '../db/queries.js';
import { readMailing } from '../messages/mailing.js';
import { storedOrder } from '../messages/order.js';
import { queueSend } from '../messages/send.js';
import { Refusal } from '../refusal.js';
import { repeat } from '../repeat.js';

const LOOK_EVERY_MS = 2_000;

// A process still in practice mode must not fire in a database that has gone live under it.
export const EVENTS_DUE = `
  select event_id from sends
  where state = 'planned' and due_at <= clock() and (select has_had_gateway from sms_mode) = $1 order by due_at`;

const FIRST_DUE = `
  select s.*, case
    when e.deleted_at is not null then 'event_deleted'
    when s.due_at < clock() - interval '2 hours' or (s.due_at < d.starts_at and d.starts_at <= clock()) then 'too_late'
  end as obstacle
  from events e join days d on d.event_id = e.id join sends s on s.day_id = d.id
  where e.id = $1 and s.state = 'planned' and s.due_at <= clock() order by s.due_at, s.created_at limit 1`;

/**
 * Queues a stored send as it stands now → `queueSend`'s answer, or throws its refusal. With `confirmedIds`, those of
 * its audience who are not among them are skipped. Needs the event's lock.
 */
export async function fire(tx, send, settings, confirmedIds) {
  const confirmed = confirmedIds && new Set(confirmedIds);
  const whySkip = (guest, order) =>
    reasonToSkip(guest, order) ?? (confirmed?.has(guest.id) === false ? 'no_longer_fits' : undefined);
  return queueSend(tx, await readMailing(tx, send.dayId, storedOrder(send), settings, whySkip), settings, send.id);
}

const miss = (tx, { id }, reason, skipped = []) =>
  tx.run("update sends set state = 'missed', missed_reason = $2, skipped = $3 where id = $1", [
    id,
    reason,
    JSON.stringify(skipped),
  ]);

// The send's new state and its messages are one commit, so a crash leaves it either queued whole or still planned.
async function settleFirstDue(tx, eventId, settings) {
  // An event that another process or a host is busy with is left for the next look, and holds up no other.
  if (!(await tx.value('select try_lock_event($1)', [eventId]))) return;
  const send = await tx.row(FIRST_DUE, [eventId]);
  if (!send) return;
  if (send.obstacle) return miss(tx, send, send.obstacle);
  await fire(tx, send, settings).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    const { code, skipped } = error.body;
    return miss(tx, send, skipped ? 'no_recipients' : code, skipped);
  });
}

/** Settles every send that is due, one transaction each. It ends early once `signal` aborts. */
async function fireDue({ db, settings, log, outbox }, signal) {
  for (const { eventId } of await db.rows(EVENTS_DUE, [!settings.practice])) {
    // The embedded engine would otherwise run them all before any request got a turn.
    await setImmediate();
    if (signal.aborted) return;
    await db
      .transaction((tx) => settleFirstDue(tx, eventId, settings))
      .catch((err) => {
        if (err instanceof DatabaseUnavailable) throw err;
        log.error({ err }, 'A planned reminder could not be queued, and will be tried again');
      });
    outbox.wake();
  }
}

/** → `{look, stop}`, where `look()` does at once what the timer does by itself. */
export function startTimer(parts) {
  const stopping = new AbortController();
  const look = () => fireDue(parts, stopping.signal);
  const stopLooking = repeat(LOOK_EVERY_MS, parts.log, look);
  return {
    look,
    stop() {
      stopping.abort();
      return stopLooking();
    },
  };
}
