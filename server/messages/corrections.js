// An order with `replaces` corrects an earlier send, and its filter `left_out` finds who got nothing from that one.
import { isAtLimit, reasonNotToSend } from '../../rules/audiences.js';
import { purposeOf } from '../../rules/details.js';
import { isLeftOutOf } from '../../rules/remedies.js';
import { invalid } from '../refusal.js';

function gotNothing(send, skipped) {
  const atLimit = new Set(skipped.filter(({ reason }) => isAtLimit(reason)).map(({ guestId }) => guestId));
  return (guest) => isLeftOutOf(send, guest, atLimit.has(guest.id));
}

/** `(guest) → whether a correction of this send would be for them`, today or once the limit has lifted. */
export function leftOutTest(send, skipped) {
  const isLeftOut = gotNothing(send, skipped);
  return (guest) => {
    if (!isLeftOut(guest)) return false;
    const reason = reasonNotToSend(guest, send);
    return !reason || isAtLimit(reason);
  };
}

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
  const leftOut = new Set(guests.filter(gotNothing(send, skipped)).map(({ id }) => id));
  return { ...order, leftOut, correctedFilter: purposeOf(send) };
}
