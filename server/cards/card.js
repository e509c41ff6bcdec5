// A guest has no account: the key in their link is what opens these queries, past row-level security.
import { cancelUnwanted } from '../messages/leaving.js';
import { DAY_AS_JSON } from './invitation.js';

// A guest is most likely to have come from an SMS that may have arrived, so those count first.
const LANGUAGE_LAST_SENT = `(
  select language from sends where id = (
    select send_id from messages m where m.guest_id = g.id and m.outcome <> 'cancelled'
    order by m.outcome <= 'delivered' desc, m.position desc limit 1
  )
)`;

const STOPPED_BY = `(
  select case when by_host then 'host' else 'guest' end from opt_outs o where (o.day_id, o.phone) = (g.day_id, g.phone)
)`;

export const findCard = (db, key) =>
  db.row(
    `select g.id, g.event_id, g.day_id, g.card_key, g.name, g.phone, g.party_size, g.qr_token, g.door_code,
       g.coming_count, g.not_coming_at is not null as is_not_coming, g.checked_in_at is not null as has_arrived,
       ${STOPPED_BY} as stopped_by, ${DAY_AS_JSON} as day_json, d.revision, g.revision as guest_revision,
       clock() as now, coalesce(${LANGUAGE_LAST_SENT}, e.language) as language,
       (select key from card_images where event_id = e.id) as image_key
     from guests g join days d on d.id = g.day_id join events e on e.id = g.event_id
     where g.card_key = $1 and e.deleted_at is null`,
    [key],
  );

/** The stop becomes the guest's own even if a host made it first, so that no host can undo it. */
export async function stopReminders(db, { id, eventId, dayId, phone }) {
  if (!phone) return;
  await db.run(
    `insert into opt_outs (event_id, day_id, phone) values ($1, $2, $3)
     on conflict (day_id, phone) do update set by_host = false where opt_outs.by_host`,
    [eventId, dayId, phone],
  );
  await cancelUnwanted(db, { guestId: id });
}

export const resumeReminders = (db, { dayId, phone }) =>
  db.run('delete from opt_outs where day_id = $1 and phone = $2', [dayId, phone]);
