// A guest has no account: the key in their link is what opens these queries, past row-level security.
import { OPTED_OUT_AT } from '../messages/delivery.js';

// A guest is most likely to have come from an SMS that may have arrived, so those count first.
const LANGUAGE_LAST_SENT = `(
  select language from sends where id = (
    select send_id from messages m where m.guest_id = g.id and m.outcome <> 'cancelled'
    order by m.outcome <= 'delivered' desc, m.position desc limit 1
  )
)`;

export const findCard = (db, key) =>
  db.row(
    `select g.id, g.event_id, g.day_id, g.card_key, g.name, g.phone, g.party_size, g.qr_token, g.door_code,
       ${OPTED_OUT_AT} is not null as has_opted_out, g.not_coming_at is not null as is_not_coming,
       g.checked_in_at is not null as has_arrived, d.type, d.label, d.starts_at, d.venue, d.card_message,
       e.host_names, e.time_zone, coalesce(${LANGUAGE_LAST_SENT}, e.language) as language,
       (select key from card_images where event_id = e.id) as image_key
     from guests g join days d on d.id = g.day_id join events e on e.id = g.event_id
     where g.card_key = $1 and e.deleted_at is null`,
    [key],
  );

export const markOpened = (db, { cardKey }) =>
  db.run('update guests set card_opened_at = clock() where card_key = $1 and card_opened_at is null', [cardKey]);

export const stopReminders = (db, { eventId, dayId, phone }) =>
  db.run('insert into opt_outs (event_id, day_id, phone) values ($1, $2, $3) on conflict do nothing', [
    eventId,
    dayId,
    phone,
  ]);

export const resumeReminders = (db, { dayId, phone }) =>
  db.run('delete from opt_outs where day_id = $1 and phone = $2', [dayId, phone]);

export const markNotComing = (db, { cardKey }) =>
  db.run(
    'update guests set not_coming_at = clock() where card_key = $1 and not_coming_at is null and checked_in_at is null',
    [cardKey],
  );

export const markComing = (db, { cardKey }) =>
  db.run('update guests set not_coming_at = null where card_key = $1 and not_coming_at is not null', [cardKey]);
