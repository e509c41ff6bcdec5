import { notFound, Refusal } from '../refusal.js';

const REFUSALS = {
  already_checked_in: [409, 'Already checked in.'],
  party_complete: [409, 'That is more people than are still outside.'],
  not_checked_in: [409, 'This guest has not been checked in yet.'],
  card_replaced: [422, 'This card was replaced. Ask the guest for their newest message.'],
  count_above_party: [422, 'That is more people than this card admits.'],
};

/** Checks a guest in (`first`), admits `more` of their party, or logs a `repeat` of their card → the roster guest. */
export async function admit(request, intent) {
  const { opId, count, scannedAt, qrToken } = request.body ?? {};
  const values = [request.params.id, intent, opId, count, scannedAt && new Date(scannedAt).toISOString(), qrToken];
  const row = await request.server.db.row('select * from admit_as($1, $2, $3, $4, $5, $6, $7)', [
    request.userId,
    ...values,
  ]);
  if (!row) throw notFound('guest');

  const { refusal, ...guest } = row;
  if (!refusal) return guest;
  const [status, message] = REFUSALS[refusal];
  throw new Refusal(status, refusal, message, { checkedInAt: guest.checkedInAt, guest });
}

export async function undoCheckIn(tx, guestId) {
  const inside = await tx.value('select checked_in_count from guests where id = $1 for no key update', [guestId]);
  if (!inside) return;
  await tx.run(
    `with cleared as (
       update guests set checked_in_at = null, checked_in_by = null, checked_in_count = 0 where id = $1 returning *
     )
     insert into door_log (event_id, day_id, guest_id, action, count, at, by)
     select event_id, day_id, id, 'undone', $2, clock(), my_id() from cleared`,
    [guestId, inside],
  );
}

/** The day's door log, newest first, as JSON. */
export const listDoorLog = (tx, dayId) =>
  tx.json(
    `select l.id::text, l.guest_id as "guestId", (select name from guests where id = l.guest_id), l.action, l.count,
       iso(l.at) as at, l.by, u.display_name as "byName"
     from door_log l left join users u on u.id = l.by
     where l.day_id = $1 order by l.at desc, l.id desc`,
    [dayId],
  );
