import { readMailing } from '../messages/mailing.js';
import { morningFor } from '../messages/preview.js';
import { queueSend } from '../messages/send.js';
import { invalid, Refusal } from '../refusal.js';
import { readStandings } from '../standing/standings.js';
import { preparePlan } from './planning.js';

/** A change of plan for guests who lack a detail is only for those who still do by the morning. */
async function morningOrder(tx, dayId, order) {
  if (order.templateId !== 'update' || order.filter === 'left_out') return order;
  const { guests } = await readStandings(tx, dayId, undefined, { guestIds: order.guestIds, columns: 'rules' });
  return guests.some(({ outdated }) => outdated.length > 0) ? { ...order, filter: 'outdated' } : order;
}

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
  const morning = guestIds.length > 0 ? [await morningOrder(tx, dayId, { ...order, guestIds, when: { at } })] : [];
  // A twin of a correction's morning part is one that the correction withdraws.
  const plan = await preparePlan(tx, mailing.scene, morning, { onlyOnce: !order.replaces });

  if (goesNow.size > 0 || guestIds.length === 0) {
    const { sendId, queued } = await queueSend(tx, mailing, settings);
    return { sendId, queued, morningSendId: (await plan(sendId))[0] };
  }
  const [morningSendId] = await plan();
  return { sendId: morningSendId, queued: 0, morningSendId };
}
