// What the door says about a guest. `roster` is `{eventId, dayId, otherDays}` with `byToken(qrToken)` and
// `byCode(doorCode)`, which find a guest, and `replacedByToken` and `replacedByCode`, which find `{guest, qrToken}`.
import { readQrPayload } from './qr-payload.js';

export const DOOR_CODE_LENGTH = 6;

/** `admit` or `already_in`, with how many of the party are still `outside`; `unknown` when there is no such guest. */
export function guestVerdict(guest) {
  if (!guest) return { kind: 'unknown' };
  return { kind: guest.checkedInAt ? 'already_in' : 'admit', guest, outside: guest.partySize - guest.checkedInCount };
}

// Six digits can belong to a live card and to a replaced one, and the live one wins.
const cardVerdict = (guest, replaced) => (!guest && replaced ? { kind: 'replaced', ...replaced } : guestVerdict(guest));

/** The verdict on a scanned text: a guest's, `replaced`, `invalid`, `other_event`, or `other_day`, which names it. */
export function scanVerdict(text, roster) {
  const card = readQrPayload(text);
  if (!card) return { kind: 'invalid' };
  if (card.eventId !== roster.eventId) return { kind: 'other_event' };
  if (card.dayId === roster.dayId)
    return cardVerdict(roster.byToken(card.qrToken), roster.replacedByToken(card.qrToken));
  const day = roster.otherDays.find(({ id }) => id === card.dayId);
  return day ? { kind: 'other_day', dayId: day.id, label: day.label, type: day.type } : { kind: 'unknown' };
}

/** The digits of a door code, or of its start, as typed or pasted; null when the text is something else. */
export function readDoorCode(text) {
  const digits = text.normalize('NFKC').replace(/[\p{Cf}\p{Pd}\s.]/gu, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** The verdict on a whole door code. */
export const doorCodeVerdict = (code, roster) => cardVerdict(roster.byCode(code), roster.replacedByCode(code));
