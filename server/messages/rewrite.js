import { dayProblem } from '../../rules/templates.js';
import { writerFor } from './plan.js';

// Locked, so that the outbox passes over them until they are true again.
const WAITING = `
  select m.id, m.send_id, m.body, g.name, g.card_key, g.door_code, g.party_size
  from messages m cross join lateral (select * from guests where id = m.guest_id limit 1) g
  where m.day_id = any (array(select id from days where event_id = $1)) and m.outcome = 'waiting'
    and m.card_version = g.card_version and ($2::text is null or m.guest_id = $2)
  for no key update of m`;

const WORDINGS = `
  select s.id, s.template_id, s.text, s.language, clock() as now,
    json_build_object('type', d.type, 'label', d.label, 'startsAt', iso(d.starts_at), 'venue', d.venue) as day,
    json_build_object('hostNames', e.host_names, 'timeZone', e.time_zone) as event
  from sends s join days d on d.id = s.day_id join events e on e.id = s.event_id where s.id = any ($1)`;

const STORE = `
  update messages m set body = coalesce(new.body, m.body), segments = coalesce(new.segments, m.segments),
    error = new.error, outcome = case when new.error is null then 'waiting' else 'cancelled' end::outcome
  from json_to_recordset($1) as new (id text, body text, segments int, error text)
  where m.id = new.id and m.id = any ($2)`;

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
    return change.body === message.body ? [] : [{ id: message.id, ...change }];
  });
  await tx.run(STORE, [JSON.stringify(changes), changes.map((change) => change.id)]);
}
