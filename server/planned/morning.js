import { readMailing } from '../messages/mailing.js';
import { morningFor } from '../messages/preview.js';
import { queueSend } from '../messages/send.js';
import { cancelFollowers } from '../messages/stop.js';
import { invalid, Refusal } from '../refusal.js';
import { preparePlan } from './planning.js';

/**
 * Queues an order for its guests now, and plans it for those named in `inTheMorning` → `{sendId, queued, morningSendId}`.
 * With nobody to send it to now, both ids are the planned send's. Every refusal is thrown before anything is written.
 */
export async function sendNowAndInTheMorning(tx, dayId, { inTheMorning, ...order }, settings) {
  if (order.when || !order.guestIds) throw invalid('server.sending.morningGoesWithNow', 'inTheMorning');
  const mailing = await readMailing(tx, dayId, order, settings);
  const at = morningFor(order, mailing.scene);
  if (!at) throw new Refusal(422, 'too_late', 'server.sending.morningTooLate', { field: 'inTheMorning' });

  const goesNow = new Set(mailing.messages.map(({ guest }) => guest.id));
  // A teammate's reminder may have used the last place of some since the preview.
  const lately = mailing.skipped.filter(({ reason }) => reason === 'reminder_limit').map(({ guestId }) => guestId);
  const guestIds = [...inTheMorning.filter((id) => !goesNow.has(id)), ...lately];
  const plan = await preparePlan(tx, mailing.scene, guestIds.length > 0 ? [{ ...order, guestIds, when: { at } }] : [], {
    onlyOnce: order.filter !== 'left_out',
  });

  if (goesNow.size > 0 || guestIds.length === 0) {
    const { sendId, queued } = await queueSend(tx, mailing, settings);
    return { sendId, queued, morningSendId: (await plan(sendId))[0] };
  }
  if (order.filter === 'left_out') await cancelFollowers(tx, [order.replaces]);
  const [morningSendId] = await plan();
  return { sendId: morningSendId, queued: 0, morningSendId };
}
