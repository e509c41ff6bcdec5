import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { newId } from '../secrets.js';
import { drawCards, replaceCard } from './cards.js';

export const LIST_IS_FULL = phrase('server.guests.listIsFull', { most: LIMITS.guestsPerDay });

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

/** Giving up a number ends the card, since it is on someone else's phone. Needs the event's lock. */
export async function changeGuest(tx, guest, changes) {
  const { name, phone, partySize, notes } = { ...guest, ...changes };
  await tx.run('update guests set name = $2, phone = $3, party_size = $4, notes = $5 where id = $1', [
    guest.id,
    name,
    phone,
    partySize,
    notes,
  ]);
  if (guest.phone && phone !== guest.phone) await replaceCard(tx, guest);
}

export async function deleteGuest(tx, guest) {
  await tx.run('update contributions set contributor_name = $2 where guest_id = $1 and contributor_name is null', [
    guest.id,
    guest.name,
  ]);
  await tx.run('delete from guests where id = $1', [guest.id]);
}
