import { LIMITS } from '../../rules/limits.js';
import {
  INVITE_STATUS,
  inWords,
  JOIN_INVITATION,
  JOIN_REMINDER,
  joinPlaces,
  LAST_REMINDER,
  OPTED_OUT_AT,
  REACHED,
  todayIn,
} from '../messages/delivery.js';
import { worstTroublesOf } from '../messages/not-reached.js';
import { newId } from '../secrets.js';
import { cardLinkBase, drawCards, replaceCard } from './cards.js';

export const LIST_IS_FULL = `A day's list holds at most ${LIMITS.guestsPerDay.toLocaleString('en-US')} guests.`;

// The troubles are gathered once and looked up, since a join that is planned badly would take the square of the list.
const guestsOf = (scope) => `
  select g.id, g.day_id as "dayId", g.event_id as "eventId", g.name, g.phone, g.party_size as "partySize", g.notes,
    g.qr_token as "qrToken", g.door_code as "doorCode", $3 || g.card_key as "cardUrl",
    ${INVITE_STATUS} as "inviteStatus", ${inWords('invitation.error')} as "inviteError",
    error_code_of(invitation.outcome) as "inviteErrorCode", ${REACHED} as reached,
    (select jsonb_object_agg(guest_id, trouble) from (${worstTroublesOf(scope)}) worst) ->> g.id as "notReached",
    iso(greatest(invitation.created_at, reminder.created_at)) as "lastMessageAt",
    places.reminders as "remindersToday", places.invites as "invitesToday", ${LAST_REMINDER} as "lastReminder",
    iso(g.card_opened_at) as "cardOpenedAt", iso(${OPTED_OUT_AT}) as "optedOutAt", iso(g.not_coming_at) as "notComingAt",
    iso(g.checked_in_at) as "checkedInAt", g.checked_in_by as "checkedInBy", g.checked_in_count as "checkedInCount"
  from guests g ${JOIN_INVITATION} ${JOIN_REMINDER} ${joinPlaces(todayIn('$2'))}`;
const [DAYS_GUESTS, ONE_GUEST] = [
  `${guestsOf('day')} where g.day_id = $1 order by g.position`,
  `${guestsOf('guest')} where g.id = $1`,
];

/** A day's guests in the order added, as JSON. */
export const listGuests = (tx, day, settings) => tx.json(DAYS_GUESTS, [day.id, day.eventId, cardLinkBase(settings)]);

export const readGuests = (tx, day, settings) => tx.rows(DAYS_GUESTS, [day.id, day.eventId, cardLinkBase(settings)]);

export const readGuest = (tx, { id, eventId }, settings) => tx.row(ONE_GUEST, [id, eventId, cardLinkBase(settings)]);

export const roomOnList = async (tx, day) =>
  LIMITS.guestsPerDay - (await tx.value('select count(*)::int from guests where day_id = $1', [day.id]));

/** Saves checked guests, each with a new card → their ids. Needs the event's lock. */
export async function insertGuests(tx, day, guests) {
  const cards = await drawCards(tx, day.id, guests.length);
  const rows = guests.map((guest, index) => ({ partySize: 1, notes: '', ...guest, ...cards[index], id: newId() }));
  await tx.run(
    `insert into guests (event_id, day_id, id, name, phone, party_size, notes, qr_token, door_code, card_key)
     select $1, $2, * from json_to_recordset($3) as given (
       id text, name text, phone text, "partySize" int, notes text, "qrToken" text, "doorCode" text, "cardKey" text
     )`,
    [day.eventId, day.id, JSON.stringify(rows)],
  );
  return rows.map((row) => row.id);
}

/** A new number gets a new card, since the old one is on someone else's phone. Needs the event's lock. */
export async function changeGuest(tx, guest, changes) {
  const { name, phone, partySize, notes } = { ...guest, ...changes };
  await tx.run('update guests set name = $2, phone = $3, party_size = $4, notes = $5 where id = $1', [
    guest.id,
    name,
    phone,
    partySize,
    notes,
  ]);
  if (phone !== guest.phone) await replaceCard(tx, guest);
}

/** Says that a guest cannot come, or takes that back. Saying it twice keeps the first time. */
export const setNotComing = (tx, guest, notComing) =>
  tx.run('update guests set not_coming_at = case when $2 then coalesce(not_coming_at, clock()) end where id = $1', [
    guest.id,
    notComing,
  ]);

/** A host's word that this guest has their card, and knows what was sent so far. */
export const markReached = (tx, guest) =>
  tx.run('update guests set marked_at = clock(), marked_card_version = card_version where id = $1', [guest.id]);

export const unmarkReached = (tx, guest) =>
  tx.run('update guests set marked_at = null, marked_card_version = null where id = $1', [guest.id]);

export async function deleteGuest(tx, guest) {
  await tx.run('update contributions set contributor_name = $2 where guest_id = $1 and contributor_name is null', [
    guest.id,
    guest.name,
  ]);
  await tx.run('delete from guests where id = $1', [guest.id]);
}
