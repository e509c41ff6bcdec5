import { DAY_LABELS } from '../../rules/day-types.js';
import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { notFound, overLimit, Refusal } from '../refusal.js';
import { newId } from '../secrets.js';

const SCANNER_COLUMNS = 'id, event_id, type, label, starts_at, position as "order"';
const COLUMNS = `${SCANNER_COLUMNS}, venue, card_message`;

const countDays = (tx, eventId) => tx.value('select count(*)::int from days where event_id = $1', [eventId]);

// PostgreSQL takes fewer UTC offsets than ISO 8601 does.
const storable = ({ type, label, startsAt, venue = '', cardMessage = '' }) => [
  type,
  label || DAY_LABELS[type],
  startsAt && new Date(startsAt).toISOString(),
  venue,
  cardMessage,
];

export async function listDays(tx, eventId) {
  const role = await tx.value('select role from my_events where id = $1', [eventId]);
  if (!role) throw notFound('event');
  const days = role === 'scanner' ? `${SCANNER_COLUMNS} from my_days` : `${COLUMNS} from days`;
  return tx.rows(`select ${days} where event_id = $1 order by position`, [eventId]);
}

export async function readDay(tx, id) {
  const day = await tx.row(`select ${COLUMNS} from days where id = $1`, [id]);
  if (!day) throw notFound('day');
  return day;
}

/** → the new day's id. */
export async function addDay(tx, eventId, day) {
  if ((await countDays(tx, eventId)) >= LIMITS.daysPerEvent) {
    throw overLimit(phrase('server.days.tooMany', { most: LIMITS.daysPerEvent }));
  }
  return tx.value(
    `insert into days (id, event_id, type, label, starts_at, venue, card_message, position)
     values ($1, $2, $3, $4, $5, $6, $7, (select coalesce(max(position) + 1, 0) from days where event_id = $2))
     returning id`,
    [newId(), eventId, ...storable(day)],
  );
}

export function changeDay(tx, day, changes) {
  // A label that the host never chose follows the type.
  const label = day.label === DAY_LABELS[day.type] ? '' : day.label;
  return tx.row(
    `update days set type = $2, label = $3, starts_at = $4, venue = $5, card_message = $6 where id = $1
     returning ${COLUMNS}`,
    [day.id, ...storable({ ...day, label, ...changes })],
  );
}

export async function deleteDay(tx, day) {
  const isInUse = await tx.value(
    'select exists (select from guests where day_id = $1) or exists (select from contributions where day_id = $1)',
    [day.id],
  );
  if (isInUse) {
    throw new Refusal(422, 'day_not_empty', 'server.days.notEmpty');
  }
  if ((await countDays(tx, day.eventId)) === 1) throw new Refusal(422, 'last_day', 'server.days.last');
  await tx.run('delete from days where id = $1', [day.id]);
}
