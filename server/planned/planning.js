// Orders that wait for their time. Each function needs the event's lock, which the timer takes too.
import { LIMITS } from '../../rules/limits.js';
import { dueAt, whenProblem } from '../../rules/planned.js';
import { readOrder } from '../messages/order.js';
import { readScene, requireSayable } from '../messages/plan.js';
import { orderOf } from '../messages/send.js';
import { invalid, overLimit, Refusal } from '../refusal.js';
import { newId } from '../secrets.js';

/** The instant at which an order's `when` comes, or a refusal if it cannot be planned for then. */
export function dueAtOrRefuse({ kind, when }, { day, event, now }) {
  if (kind !== 'reminder') throw invalid('Only a reminder can be planned.', 'when');
  const place = { startsAt: day.startsAt, timeZone: event.timeZone };
  const problem = whenProblem(when, place, now);
  if (problem) throw new Refusal(422, problem.code, problem.message, { field: 'when' });
  return dueAt(when, place);
}

/** Refuses a send that is in none of these `states`. */
export function requireState(send, ...states) {
  if (states.includes(send.state)) return;
  const news = { queued: 'has been sent already', missed: 'was missed. Send it now, or plan a new one' };
  throw new Refusal(409, 'already_sent', `This reminder ${news[send.state] ?? 'was cancelled'}.`);
}

const storable = ({ templateId, text, language, filter, guestIds, when }) => [
  templateId,
  text,
  language,
  filter,
  guestIds && [...new Set(guestIds)],
  JSON.stringify(when),
];

const FIND_TWIN = `
  select id from sends where day_id = $1 and state = 'planned'
    and (template_id, text, language, filter, guest_ids, timing) is not distinct from ($2, $3, $4, $5, $6, $7)`;

const INSERT = `
  insert into sends (event_id, day_id, id, due_at, template_id, text, language, filter, guest_ids, timing, kind, state)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, 'reminder', 'planned')`;

/**
 * Plans `orders` → their sends' ids. Every refusal is thrown before anything is written. With `onlyOnce`, an order
 * that is planned already gives that send's id.
 */
export async function planOrders(tx, day, orders, settings, { onlyOnce = false } = {}) {
  const scene = await readScene(tx, day, settings);
  const [ids, added] = [[], new Map()];
  for (const order of orders) {
    const [due, values] = [dueAtOrRefuse(order, scene), storable(order)];
    requireSayable(order, scene);
    const twinId = onlyOnce && (await tx.value(FIND_TWIN, [day.id, ...values]));
    const sameness = JSON.stringify(values);
    if (!twinId && !added.has(sameness)) added.set(sameness, [newId(), due, ...values]);
    ids.push(twinId || added.get(sameness)[0]);
  }

  const planned = await tx.value("select count(*)::int from sends where day_id = $1 and state = 'planned'", [day.id]);
  if (added.size > 0 && planned + added.size > LIMITS.plannedPerDay) {
    throw overLimit(`A day can have at most ${LIMITS.plannedPerDay} planned reminders. Cancel one first.`);
  }
  for (const row of added.values()) await tx.run(INSERT, [day.eventId, day.id, ...row]);
  return ids;
}

/** A null among `changes` clears that field. */
export async function changePlanned(tx, day, send, changes, settings) {
  requireState(send, 'planned');
  const scene = await readScene(tx, day, settings);
  const order = { ...readOrder(orderOf({ ...send, ...changes })), when: changes.when ?? send.timing };
  const due = changes.when ? dueAtOrRefuse(order, scene) : send.dueAt;
  requireSayable(order, scene);
  await tx.run(
    `update sends set due_at = $2, template_id = $3, text = $4, language = $5, filter = $6, guest_ids = $7, timing = $8
     where id = $1`,
    [send.id, due, ...storable(order)],
  );
}

const FOLLOWERS = `
  select s.id, s.timing, iso(s.due_at) as due_at, d.starts_at, e.time_zone, clock() as now
  from events e join days d on d.event_id = e.id join sends s on s.day_id = d.id
  where e.id = $1 and (s.state = 'planned' or (s.state = 'missed' and s.missed_reason = 'day_moved'))`;

/** Moves an event's planned sends after a change to a start or to the time zone, in that change's transaction. */
export async function followDays(tx, eventId) {
  for (const { id, timing, dueAt: before, now, ...place } of await tx.rows(FOLLOWERS, [eventId])) {
    const due = dueAt(timing, place);
    // One that has just come due, and was not moved, is the timer's.
    if (due === before) continue;
    const [state, reason] = whenProblem(timing, place, now) ? ['missed', 'day_moved'] : ['planned', null];
    await tx.run('update sends set due_at = $2, state = $3, missed_reason = $4 where id = $1', [
      id,
      due,
      state,
      reason,
    ]);
  }
}

/** After a restore, marks what is already due, since it may have gone out after the backup was made → how many. */
export const missRestored = (tx) =>
  tx.run("update sends set state = 'missed', missed_reason = 'restored' where state = 'planned' and due_at <= clock()");
