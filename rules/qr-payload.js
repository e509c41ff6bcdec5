const PAYLOAD = /^([A-Za-z0-9]{1,16}):([A-Za-z0-9]{1,16}):([\w-]{22})$/;

/** The text that a guest's QR code holds. */
export const qrPayload = ({ eventId, dayId, qrToken }) => `${eventId}:${dayId}:${qrToken}`;

/** A scanned text → `{eventId, dayId, qrToken}`, or null when it is no Karibu card. */
export function readQrPayload(text) {
  const match = PAYLOAD.exec(text.trim());
  return match && { eventId: match[1], dayId: match[2], qrToken: match[3] };
}
