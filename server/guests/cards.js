import { doorCode } from '../../rules/door-code.js';
import { newCardKey, newQrToken } from '../secrets.js';

/** `count` new cards whose door codes differ from each other's and from the day's. Needs the event's lock. */
export async function drawCards(tx, dayId, count, drawToken = newQrToken) {
  const cards = new Map();
  while (cards.size < count) {
    while (cards.size < count) {
      const qrToken = drawToken();
      const code = doorCode(qrToken);
      cards.set(code, { qrToken, doorCode: code, cardKey: newCardKey() });
    }
    const taken = await tx.rows('select door_code from guests where day_id = $1 and door_code = any ($2)', [
      dayId,
      [...cards.keys()],
    ]);
    for (const guest of taken) cards.delete(guest.doorCode);
  }
  return [...cards.values()];
}

/** Ends a guest's QR code, door code and link, and gives them new ones. Needs the event's lock. */
export async function replaceCard(tx, guest) {
  const [card] = await drawCards(tx, guest.dayId, 1);
  await tx.run(
    `update guests set qr_token = $2, door_code = $3, card_key = $4, card_version = card_version + 1,
       card_opened_at = null
     where id = $1`,
    [guest.id, card.qrToken, card.doorCode, card.cardKey],
  );
}
