// Whether a message that has waited may still go.
import { reasonUnwanted } from './audiences.js';
import { WAIT_HOURS } from './limits.js';
import { HOUR_MS } from './local-time.js';
import { standingOf } from './standing.js';

/** Where a guest stands for one of their waiting messages: as if it, and those behind it, had not been queued. */
export const standingBefore = (message, guest, scene) =>
  standingOf(
    guest.stored,
    guest.messages.filter(({ position, result }) => position < message.position || result !== 'queued'),
    scene,
  );

/** Why a waiting message is cancelled at once, as a failure's code, or undefined. */
export function reasonToCancel({ send, position, cardVersion, at }, guest, { event, now }) {
  if (position <= send.stoppedThrough) return 'stopped';
  if (event.deletedAt) return 'event_deleted';
  if (cardVersion !== guest.cardVersion) return 'card_changed';
  if (send.kind !== 'reminder') return undefined;
  if (guest.optedOutAt) return 'opted_out';
  return at < now - WAIT_HOURS.reminder * HOUR_MS ? 'waited_too_long' : undefined;
}

/** The same when it is about to leave. An answer or a check-in can be taken back, so those count only now. */
export const reasonNotToLeave = (message, guest, scene) =>
  reasonToCancel(message, guest, scene) ?? reasonUnwanted(guest, message.send);
