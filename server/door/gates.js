import { gateState, SILENT_AFTER_MS } from '../../rules/gate-state.js';
import { notFound } from '../refusal.js';

const GATES = `
  select g.id, m.user_id, u.display_name as name, iso(g.last_seen_at) as last_seen_at, g.is_at_door
  from members m join users u on u.id = m.user_id left join gates g on g.day_id = $1 and g.member_id = m.id
  where m.event_id = $2 and m.status = 'active'
    and case m.role when 'scanner' then $1 = any (m.day_ids) else g.id is not null end
  order by m.created_at, m.id, g.id`;

/**
 * The phones of the day's scanners, and of hosts who have opened its door, in the order that they joined the team.
 * Their state is judged here, since a host's own clock may be wrong.
 */
export async function listGates(tx, day) {
  const gates = await tx.rows(GATES, [day.id, day.eventId]);
  const { now, ...hours } = await tx.row(
    `select iso(clock()) as now, iso(d.starts_at) as starts_at, e.time_zone
     from days d join events e on e.id = d.event_id where d.id = $1`,
    [day.id],
  );
  return gates.map(({ isAtDoor, ...gate }) => ({
    ...gate,
    isSilent: Date.parse(now) - Date.parse(gate.lastSeenAt) > SILENT_AFTER_MS,
    state: gateState({ ...gate, isAtDoor }, hours, Date.parse(now)),
  }));
}

/** Notes that the caller's `phone` has left the day's door. */
export async function leaveGate(tx, dayId, phone) {
  if (!(await tx.row('select from my_days, hear_gate(id, $2, false) where id = $1', [dayId, phone]))) {
    throw notFound('day');
  }
}

/** A host's word that a phone is not at the door, which ends its alarm until it works the door again. */
export async function dismissGate(tx, id) {
  if (!(await tx.run('update gates set is_at_door = false where id = $1', [id]))) throw notFound('gate');
}
