import { isFailure } from '../../rules/standing.js';
import { readStandings } from '../standing/standings.js';
import { deliveryOf } from './delivery.js';

const TEXTS = 'select id, batch_id, body, segments, created_at, position::float from messages where guest_id = $1';

/** A guest's messages, newest first. */
export async function listMessages(tx, { id: guestId, dayId }, settings, t) {
  const texts = new Map((await tx.rows(TEXTS, [guestId])).map(({ position, ...text }) => [position, text]));
  const [guest] = (await readStandings(tx, dayId, settings, { guestIds: [guestId], wholeFor: [guestId] })).guests;
  return (guest?.messages ?? [])
    .filter(({ position }) => texts.has(position))
    .reverse()
    .map((message) => ({
      ...texts.get(message.position),
      guestId,
      sendId: message.send.id,
      kind: message.send.kind,
      templateId: message.send.templateId,
      // Kannel gives no id of its own for a message.
      providerId: null,
      ...deliveryOf(message, t),
      open: isFailure(message) && guest.troubles.some((open) => open.message === message),
    }));
}
