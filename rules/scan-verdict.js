// What the door says about a guest. `roster` is `{eventId, dayId, otherDays, byToken(qrToken), byCode(doorCode)}`.
import { readQrPayload } from './qr-payload.js';

export const DOOR_CODE_LENGTH = 6;

/** `admit` or `already_in`, with how many of the party are still `outside`; `unknown` when there is no such guest. */
export function guestVerdict(guest) {
  if (!guest) return { kind: 'unknown' };
  return { kind: guest.checkedInAt ? 'already_in' : 'admit', guest, outside: guest.partySize - guest.checkedInCount };
}

/** The verdict on a scanned text: a guest's, or `invalid`, `other_event`, or `other_day` with that day's `label`. */
export function scanVerdict(text, roster) {
  const card = readQrPayload(text);
  if (!card) return { kind: 'invalid' };
  if (card.eventId !== roster.eventId) return { kind: 'other_event' };
  if (card.dayId === roster.dayId) return guestVerdict(roster.byToken(card.qrToken));
  const day = roster.otherDays.find(({ id }) => id === card.dayId);
  return day ? { kind: 'other_day', label: day.label } : { kind: 'unknown' };
}

/** The digits of a door code, or of its start, as typed or pasted; null when the text is something else. */
export function readDoorCode(text) {
  const digits = text.normalize('NFKC').replace(/[\p{Cf}\p{Pd}\s.]/gu, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** The verdict on a whole door code. */
export const doorCodeVerdict = (code, roster) => guestVerdict(roster.byCode(code));
