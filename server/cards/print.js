import { qrPayload } from '../../rules/qr-payload.js';
import { Refusal } from '../refusal.js';
import { DAY_AS_JSON, invitationOf } from './invitation.js';
import { inFewLines, typeSizeFor } from './print-fit.js';
import { qrImage } from './qr-image.js';
import { views } from './views.js';
import { WORDS } from './words.js';

const CARDS_IN_A_ROW = 2;

/** The day, and these guests of it in the order given, each once. One who is not on its list is a 404. */
export async function readCardsToPrint(tx, dayId, guestIds) {
  const wanted = [...new Set(guestIds)];
  const { dayJson, language } = await tx.row(
    `select ${DAY_AS_JSON} as day_json, e.language from days d join events e on e.id = d.event_id where d.id = $1`,
    [dayId],
  );
  const guests = await tx.rows(
    `select event_id, day_id, name, party_size, qr_token, door_code from guests
     where day_id = $1 and id = any ($2) order by array_position($2, id)`,
    [dayId, wanted],
  );
  if (guests.length < wanted.length) throw new Refusal(404, 'not_found', 'server.cards.print.notListed');
  return { day: JSON.parse(dayJson), language, guests };
}

/** A page of HTML that needs nothing else, with four cards to each A4 sheet. */
export function printedCards({ day, language, guests }) {
  const words = WORDS[language];
  const { message, ...rest } = invitationOf(day, language);
  const invitation = { ...rest, message: inFewLines(message) };
  const cards = guests.map((guest) => ({
    ...guest,
    points: typeSizeFor(invitation, guest),
    qrImage: qrImage(qrPayload(guest)),
  }));
  const rows = [];
  while (cards.length > 0) rows.push(cards.splice(0, CARDS_IN_A_ROW));
  return views.render('@printed', { language, words, invitation, rows });
}
