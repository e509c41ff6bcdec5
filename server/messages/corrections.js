// An order with `replaces` corrects an earlier send, and its filter `left_out` finds who got nothing from that one.
import { isAtLimit, reasonNotToSend } from '../../rules/audiences.js';
import { purposeOf } from '../../rules/details.js';
import { isLeftOutOf } from '../../rules/remedies.js';
import { invalid } from '../refusal.js';

function leftOutOf(send, skipped, guests) {
  const atLimit = new Set(skipped.filter(({ reason }) => isAtLimit(reason)).map(({ guestId }) => guestId));
  return guests.filter((guest) => isLeftOutOf(send, guest, atLimit.has(guest.id)));
}

/** How many of `guests` a correction of `send` would be for, today or once the limit has lifted. */
export const countLeftOut = (send, skipped, guests) =>
  leftOutOf(send, skipped, guests).filter((guest) => {
    const reason = reasonNotToSend(guest, send);
    return !reason || isAtLimit(reason);
  }).length;

/** The send that an order corrects, or undefined. It refuses one that cannot be corrected by it. */
export function correctedBy({ kind, replaces }, { sends }) {
  if (!replaces) return undefined;
  const send = sends.get(replaces);
  if (send?.kind !== kind || !send.queuedAt) throw invalid('server.sending.cannotReplace', 'replaces');
  return send;
}

/** The order, with what the rules need to know of the send that it corrects. */
export async function withCorrected(tx, order, { scene, guests }) {
  const send = correctedBy(order, scene);
  if (order.filter !== 'left_out') return order;
  const skipped = await tx.value('select skipped from sends where id = $1', [send.id]);
  const leftOut = new Set(leftOutOf(send, skipped, guests).map(({ id }) => id));
  return { ...order, leftOut, correctedFilter: purposeOf(send) };
}
