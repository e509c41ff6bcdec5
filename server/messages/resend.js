import { reasonNotToResend } from '../../rules/remedies.js';
import { bestIn, isStopped } from '../../rules/standing.js';
import { readStandings } from '../standing/standings.js';
import { mailingFor } from './mailing.js';
import { previewOf } from './preview.js';
import { queueMessages, requireQueueable } from './send.js';

// Unless guests are named, it is about all for whom something in the send failed, so that a second resend can say
// why it leaves them out.
const CONCERNED = `
  select array(
    select distinct guest_id from messages
    where send_id = $1 and ($2 or outcome = 'unknown' or outcome > 'delivered')
  )`;

async function readResend(tx, { id, dayId }, { guestIds, acceptsDoubt = Boolean(guestIds) }, settings) {
  const named = guestIds && new Set(guestIds);
  const ids = (await tx.value(CONCERNED, [id, Boolean(named)])).filter((guestId) => named?.has(guestId) ?? true);
  const { scene, guests } = await readStandings(tx, dayId, settings, { guestIds: ids, wholeFor: ids });
  const send = scene.sends.get(id);
  const whySkip = (guest) => reasonNotToResend(guest, send, scene, { acceptsDoubt: Boolean(named) && acceptsDoubt });
  const mailing = mailingFor({ scene, order: send, guests, guestIds, settings, whySkip });
  // The mailing knows of invitations for the present card. One for a card that has ended is not had twice.
  if (send.kind === 'invite') return mailing;
  const inDoubt = mailing.messages.filter(({ guest }) => bestIn(send, guest.messages).result !== 'failed').length;
  return { ...mailing, inDoubt };
}

/** `asked` is `{guestIds?, acceptsDoubt?}`. */
export async function previewResend(tx, send, asked, settings, t) {
  const mailing = await readResend(tx, send, asked, settings);
  const isNewer = (message) => !isStopped(message) && message.send.queuedAt > mailing.order.queuedAt;
  const newer = mailing.messages.filter(({ guest }) => guest.messages.some(isNewer)).length;
  return { ...(await previewOf(tx, mailing, settings, t)), newer };
}

/** Says a send again, to those named or else to all whose failure is open and certain. Needs the event's lock. */
export async function resend(tx, send, asked, settings) {
  const mailing = await readResend(tx, send, asked, settings);
  await requireQueueable(tx, mailing, settings);
  await queueMessages(tx, mailing, send.id, { isResend: true });
  return { queued: mailing.messages.length, skipped: mailing.skipped };
}
