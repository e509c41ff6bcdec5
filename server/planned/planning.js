// Orders that wait for their time. Each function needs the event's lock, which the timer takes too.
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { dueAt, isBeforeStart, whenProblem } from '../../rules/planned.js';
import { correctedBy } from '../messages/corrections.js';
import { readOrder, storedOrder } from '../messages/order.js';
import { cancelFollowers } from '../messages/stop.js';
import { requireMaySend, requireSayable, sceneAt } from '../messages/writer.js';
import { invalid, overLimit, Refusal } from '../refusal.js';
import { newId } from '../secrets.js';

/** The instant at which an order's `when` comes, or a refusal if it cannot be planned for then. */
export function dueAtOrRefuse({ kind, when }, { day, event, now }) {
  if (kind !== 'reminder') throw invalid('server.sending.onlyReminders', 'when');
  const start = { startsAt: day.startsAt, timeZone: event.timeZone };
  const problem = whenProblem(when, start, now);
  if (problem) throw new Refusal(422, problem.code, problem.message, { field: 'when' });
  return dueAt(when, start);
}

/** Refuses a send that is in none of these `states`. */
export function requireState(send, ...states) {
  if (!states.includes(send.state)) throw new Refusal(409, 'already_sent', `server.sending.already.${send.state}`);
}

/** Refuses an order that could not go at `due` → the values to store of it. */
function checked(order, due, scene) {
  requireMaySend(scene);
  requireSayable(order, sceneAt(scene, due));
  correctedBy(order, scene);
  const { templateId, text, language, filter, guestIds, when, replaces } = order;
  const asked = [
    templateId,
    text,
    language,
    filter,
    guestIds && [...new Set(guestIds)],
    JSON.stringify(when),
    replaces,
  ];
  return { asked, timing: [due, isBeforeStart(due, scene.day)] };
}

const ASKED = 'template_id, text, language, filter, guest_ids, timing, replaces';

const FIND_TWIN = `
  select id from sends where day_id = $1 and state = 'planned' and (${ASKED}) is not distinct from ($2, $3, $4, $5, $6, $7, $8)`;

const INSERT = `
  insert into sends (event_id, day_id, follows, id, due_at, is_before_start, ${ASKED}, kind, state)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, 'reminder', 'planned')`;

const roomToPlan = async (tx, dayId) =>
  LIMITS.plannedPerDay -
  (await tx.value("select count(*)::int from sends where day_id = $1 and state = 'planned'", [dayId]));

/**
 * Checks `orders`, and writes nothing → `store(follows?)`, which plans them and gives their sends' ids.
 * With `onlyOnce`, an order that is planned already gives that send's id.
 */
export async function preparePlan(tx, scene, orders, { onlyOnce = false } = {}) {
  const { day } = scene;
  const [ids, added] = [[], new Map()];
  for (const order of orders) {
    const { asked, timing } = checked(order, dueAtOrRefuse(order, scene), scene);
    const twinId = onlyOnce && (await tx.value(FIND_TWIN, [day.id, ...asked]));
    const sameness = JSON.stringify(asked);
    if (!twinId && !added.has(sameness)) added.set(sameness, [newId(), ...timing, ...asked]);
    ids.push(twinId || added.get(sameness)[0]);
  }
  if (added.size > Math.max(await roomToPlan(tx, day.id), 0)) {
    throw overLimit(phrase('server.sending.tooManyPlanned', { most: LIMITS.plannedPerDay }));
  }
  const corrected = orders.flatMap(({ replaces }) => replaces ?? []);
  return async function store(follows) {
    if (corrected.length > 0) await cancelFollowers(tx, corrected);
    for (const row of added.values()) await tx.run(INSERT, [day.eventId, day.id, follows, ...row]);
    return ids;
  };
}

/** A null among `changes` clears that field. */
export async function changePlanned(tx, scene, send, changes) {
  requireState(send, 'planned');
  // Thanks take a text too, and must not inherit the words of another template.
  const text = changes.templateId && changes.templateId !== send.templateId ? null : send.text;
  const order = { ...readOrder(storedOrder({ ...send, text, ...changes })), when: changes.when ?? send.timing };
  const { asked, timing } = checked(order, changes.when ? dueAtOrRefuse(order, scene) : send.dueAt, scene);
  await tx.run(
    `update sends set (due_at, is_before_start, ${ASKED}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10) where id = $1`,
    [send.id, ...timing, ...asked],
  );
  if (order.replaces) await cancelFollowers(tx, [order.replaces]);
}

// Those that are planned come first, so that one which was missed takes only the room that they leave.
const FOLLOWERS = `
  select s.id, s.day_id, s.state, s.template_id, s.timing, s.is_before_start, iso(s.due_at) as due_at, d.starts_at, e.time_zone,
    clock() as now
  from events e join days d on d.event_id = e.id join sends s on s.day_id = d.id
  where e.id = $1 and (s.state = 'planned' or (s.state = 'missed' and s.missed_reason = 'day_moved'))
  order by s.state = 'missed', s.created_at`;

function followed({ timing, templateId, state, isBeforeStart: wasBefore, dueAt: before, now, ...start }) {
  const due = dueAt(timing, start);
  const isBefore = start.startsAt ? isBeforeStart(due, start) : wasBefore;
  // One that has just come due, and was not moved, is the timer's.
  const hasPassed = (state === 'missed' || due !== before) && whenProblem(timing, start, now);
  const isMissed = Boolean(hasPassed) || (wasBefore && !isBefore && templateId !== 'thanks');
  return { due, isMissed, isBefore: isMissed ? wasBefore : isBefore };
}

/** Moves an event's planned sends after a change to a start or to the time zone, in that change's transaction. */
export async function followDays(tx, eventId) {
  for (const send of await tx.rows(FOLLOWERS, [eventId])) {
    const { due, isMissed, isBefore } = followed(send);
    const isPlanned = !isMissed && (send.state === 'planned' || (await roomToPlan(tx, send.dayId)) > 0);
    await tx.run(
      `update sends set (due_at, is_before_start, state, missed_reason) = ($2, $3, $4, $5)
       where id = $1 and (due_at, is_before_start, state) is distinct from ($2, $3, $4)`,
      [send.id, due, isBefore, ...(isPlanned ? ['planned', null] : ['missed', 'day_moved'])],
    );
  }
}

/** After a restore, marks what is already due, since it may have gone out after the backup was made → how many. */
export const missRestored = (tx) =>
  tx.run("update sends set state = 'missed', missed_reason = 'restored' where state = 'planned' and due_at <= clock()");
