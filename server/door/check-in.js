import { phrase } from '../../rules/phrase.js';
import { rowForUser } from '../accounts/sessions.js';
import { notFound, Refusal } from '../refusal.js';
import { GUEST_AS_JSON } from './roster.js';

const STATUS_OF_REFUSAL = {
  already_checked_in: 409,
  party_complete: 409,
  not_checked_in: 409,
  card_replaced: 422,
  count_above_party: 422,
};

/** A time that a client wrote, in a form that the database reads whatever its offset. */
export const inUtc = (instant) => instant && new Date(instant).toISOString();

// A gate gives up the check-in of a guest who was deleted, but keeps one for a day that may be given back to it.
async function missingGuest(request) {
  const removed = await request.asUser((tx) => tx.row('select from removed_guests where id = $1', [request.params.id]));
  const { status, body } = notFound('guest');
  return new Refusal(status, body.code, body.message, removed && { deleted: true });
}

/** Checks a guest in (`first`), admits `more` of their party, or logs a `repeat` of their card → the roster guest, as JSON. */
export async function admit(request, intent) {
  const { opId, count, scannedAt, qrToken, admitted, provisional } = request.body ?? {};
  const values = [request.params.id, intent, opId, count, inUtc(scannedAt), qrToken, admitted, provisional];
  const row = await rowForUser(
    request,
    `refusal, counted, extra, ${GUEST_AS_JSON} as json`,
    'admit_as(user_id, $2, $3, $4, $5, $6, $7, $8, $9)',
    values,
  );
  if (!row) throw await missingGuest(request);

  const { refusal, counted, extra, json } = row;
  if (!refusal) return json;
  const guest = JSON.parse(json);
  const details = { checkedInAt: guest.checkedInAt, counted, extra, guest };
  throw new Refusal(STATUS_OF_REFUSAL[refusal], refusal, `server.door.refused.${refusal}`, details);
}

/**
 * Takes back everyone who went in on a guest's card, extra people too. With `expected`, only while the card counts
 * that many: a gate may have admitted more since the host was asked.
 */
export async function undoCheckIn(tx, guestId, expected) {
  const { inside, extra } =
    (await tx.row(
      'select checked_in_count as inside, extra_count as extra from guests where id = $1 for no key update',
      [guestId],
    )) ?? {};
  if (!inside && !extra) return;
  if (inside && expected && expected !== inside) {
    const message = phrase('server.door.countChanged', { inside });
    throw new Refusal(409, 'count_changed', message, { checkedInCount: inside });
  }
  await tx.run(
    `with cleared as (
       update guests set checked_in_at = null, checked_in_by = null, checked_in_count = 0, extra_count = 0
       where id = $1 returning *
     )
     insert into door_log (event_id, day_id, guest_id, action, count, at, by)
     select event_id, day_id, id, 'undone', $2, clock(), my_id() from cleared`,
    [guestId, inside + extra],
  );
}
