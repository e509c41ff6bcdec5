import { z } from 'zod';
import { phone } from '../../rules/fields.js';
import { addDay } from '../days/days.js';
import { invalid, parseOrRefuse, Refusal } from '../refusal.js';
import { newId } from '../secrets.js';
import { checkOwnerLimit } from './owner-limit.js';

const DEFAULTS = { timeZone: 'Africa/Dar_es_Salaam', country: 'TZ', currency: 'TZS', language: 'en' };
const INVALID_PARAMETER = '22023';

const DETAILS = `
  e.host_names, (select key from card_images where event_id = e.id) as card_image_key, e.owner_id, e.time_zone,
  e.country, e.currency, e.language, e.contact_phone, e.created_at, e.deleted_at`;
const MY_EVENTS = `select mine.id, mine.title, mine.role, ${DETAILS} from my_events mine left join events e using (id)`;
const DATED_DAYS =
  'select event_id, type, label, starts_at from my_days where starts_at is not null order by starts_at';
const RESTORABLE = `
  select e.id, e.title, 'owner' as role, ${DETAILS} from events e
  where e.owner_id = my_id() and can_be_restored(e.deleted_at)`;

export const readEvent = (tx, id) => tx.row(`${MY_EVENTS} where mine.id = $1`, [id]);

export async function listEvents(tx) {
  const events = await tx.rows(`${MY_EVENTS} order by mine.created_at desc`);
  const dates = new Map(events.map(({ id }) => [id, []]));
  for (const { eventId, ...day } of await tx.rows(DATED_DAYS)) dates.get(eventId)?.push(day);
  return events.map(({ id, title, role, ...details }) => ({
    id,
    title,
    role,
    ...(role !== 'scanner' && { ...details, dates: dates.get(id) }),
  }));
}

export const listRestorable = (tx) => tx.rows(`${RESTORABLE} order by e.deleted_at desc`);

// The database counts reminders in this zone, and its list of zones may be older than Node's.
const checkZone = (tx, timeZone) =>
  tx.run('select clock() at time zone $1', [timeZone]).catch((error) => {
    if (error.code !== INVALID_PARAMETER) throw error;
    throw invalid('server.events.unknownZone', 'timeZone');
  });

/** The contact number as typed → E.164, or null for none. */
const readContact = ({ contactPhone, country }, { practice }) =>
  contactPhone?.trim()
    ? parseOrRefuse(z.object({ contactPhone: phone({ country, practice }) }), { contactPhone }).contactPhone
    : null;

/** Creates the event `id` with its wedding day → that id. */
export async function createEvent(tx, id, given, settings) {
  const { contactPhone, ...details } = { ...DEFAULTS, ...given };
  await checkZone(tx, details.timeZone);
  await tx.run('select create_event($1, $2, $3)', [id, newId(), details]);
  await tx.run('update events set contact_phone = $2 where id = $1', [
    id,
    readContact({ ...details, contactPhone }, settings),
  ]);
  await checkOwnerLimit(tx, id);
  await addDay(tx, id, { type: 'wedding' });
  return id;
}

// Another zone can mean another date, and with it three more reminders.
async function checkZoneMayChange(tx, eventId) {
  const remindedLately = await tx.row(
    `select from days d join batches b on b.day_id = d.id join sends s on s.id = b.send_id
     where d.event_id = $1 and s.kind = 'reminder' and b.created_at > clock() - interval '24 hours' limit 1`,
    [eventId],
  );
  if (!remindedLately) return;
  throw new Refusal(422, 'time_zone_locked', 'server.events.zoneLocked', {
    field: 'timeZone',
  });
}

export async function changeEvent(tx, event, changes, settings) {
  const changed = { ...event, ...changes };
  const { id, title, hostNames, timeZone, country, currency, language } = changed;
  const contactPhone = 'contactPhone' in changes ? readContact(changed, settings) : event.contactPhone;
  if (timeZone !== event.timeZone) {
    await checkZoneMayChange(tx, id);
    await checkZone(tx, timeZone);
  }
  await tx.run(
    `update events set title = $2, host_names = $3, time_zone = $4, country = $5, currency = $6, language = $7,
       contact_phone = $8
     where id = $1`,
    [id, title, hostNames, timeZone, country, currency, language, contactPhone],
  );
  return readEvent(tx, id);
}
