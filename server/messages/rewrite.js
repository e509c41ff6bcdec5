import { dayProblem } from '../../rules/templates.js';
import { writerFor } from './plan.js';

const IS_WAITING_IN_EVENT = "m.day_id = any (array(select id from days where event_id = $1)) and m.outcome = 'waiting'";

// Locked, so that the outbox passes over them until they are true again.
const WAITING = `
  select m.id, m.send_id, m.body, g.name, g.card_key, g.door_code, g.party_size
  from messages m cross join lateral (select * from guests where id = m.guest_id limit 1) g
  where ${IS_WAITING_IN_EVENT} and m.card_version = g.card_version and ($2::text is null or m.guest_id = $2)
  for no key update of m`;

const WORDINGS = `
  select s.id, s.template_id, s.text, s.language, clock() as now,
    json_build_object('type', d.type, 'label', d.label, 'startsAt', iso(d.starts_at), 'venue', d.venue) as day,
    json_build_object('hostNames', e.host_names, 'timeZone', e.time_zone) as event
  from sends s join days d on d.id = s.day_id join events e on e.id = s.event_id where s.id = any ($1)`;

// Each message looks up its change by id. A join would take the square of a send that the statistics do not know yet.
const STORE = `
  update messages m set (body, segments, error, outcome) = (
    select coalesce(new.body, m.body), coalesce(new.segments, m.segments), new.error,
      case when new.error is null then 'waiting' else 'cancelled' end::outcome
    from jsonb_to_record($2::jsonb -> m.id) as new (body text, segments int, error text)
  )
  where ${IS_WAITING_IN_EVENT} and $2::jsonb ? m.id`;

/** `(message) → {body, segments}` as it would be written now, or `{error}` if it no longer can be. */
function rewriterFor({ day, event, now, ...wording }, settings) {
  const problem = dayProblem(wording, day, now);
  if (problem) return () => ({ error: problem.code });
  const write = writerFor(wording, { day, event, now }, settings);
  return (message) => {
    const { body, segments, fits } = write(message);
    return fits ? { body, segments } : { error: 'too_long' };
  };
}

/**
 * Writes an event's unclaimed messages again, or only those to `guestId`, after a change to what they tell.
 * It belongs in the transaction of that change, and needs the event's lock.
 */
export async function rewriteWaiting(tx, eventId, settings, guestId) {
  const messages = await tx.rows(WAITING, [eventId, guestId]);
  if (messages.length === 0) return;
  const wordings = await tx.rows(WORDINGS, [[...new Set(messages.map((message) => message.sendId))]]);
  const rewriters = new Map(wordings.map((wording) => [wording.id, rewriterFor(wording, settings)]));
  const changes = messages.flatMap((message) => {
    const change = rewriters.get(message.sendId)(message);
    return change.body === message.body ? [] : [[message.id, change]];
  });
  await tx.run(STORE, [eventId, JSON.stringify(Object.fromEntries(changes))]);
}
