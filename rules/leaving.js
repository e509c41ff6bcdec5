// Whether a message that has waited may still go.
import { reasonUnwanted } from './audiences.js';
import { purposeOf } from './details.js';
import { WAIT_HOURS } from './limits.js';
import { HOUR_MS } from './local-time.js';
import { standingOf } from './standing.js';

/** Where a guest stands for one of their waiting messages: as if it, and those behind it, had not been queued. */
export function standingBefore(message, guest, scene) {
  const isAhead = ({ position, result }) => position < message.position || result !== 'queued';
  return standingOf(guest.stored, guest.messages.filter(isAhead), scene);
}

/** Why a waiting message is cancelled at once, as a failure's code, or undefined. */
export function reasonToCancel({ send, position, cardVersion, at }, guest, { event, now }) {
  if (position <= send.stoppedThrough) return 'stopped';
  if (event.deletedAt) return 'event_deleted';
  if (cardVersion !== guest.cardVersion) return 'card_changed';
  const corrects = (later) => later.outcome !== 'cancelled' && later.send.corrects.includes(send.id);
  if (guest.messages.some(corrects)) return 'replaced';
  if (send.kind !== 'reminder') return undefined;
  if (guest.optedOutAt) return 'opted_out';
  return at < now - WAIT_HOURS.reminder * HOUR_MS ? 'waited_too_long' : undefined;
}

/**
 * Why one that is about to leave is cancelled after all. An answer or a check-in can be taken back, so those count only
 * now. `guest` is from `standingBefore`.
 */
export function reasonNotToLeave({ send }, guest) {
  const isSecondTry = purposeOf(send) === 'failed' || guest.messages.some((earlier) => earlier.send === send);
  const hasDeclined = send.kind === 'invite' && isSecondTry && guest.notComingAt;
  if (hasDeclined) return 'not_coming';
  return reasonUnwanted(guest, send);
}
