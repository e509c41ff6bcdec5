// What a host can do about a trouble. Each answer comes from the rules that the send itself is judged by, so a remedy
// that is offered goes. A `guest` here is what `standingOf` gives.
import { isInvited, reasonNotToSend } from './audiences.js';
import { CLOSINGS } from './delivery.js';
import { announcesChange, purposeOf } from './details.js';
import { bestIn, closingOf, isSilent, replacementOf } from './standing.js';
import { dayProblem } from './templates.js';

/** Why this guest, who has a message in `send`, does not get it again, or undefined. */
export function reasonNotToResend(guest, send, scene, { acceptsDoubt }) {
  if (send.wasStopped) return 'stopped';
  const message = bestIn(send, guest.messages);
  const isOnItsWay = guest.messages.some((other) => other.send === send && other.result === 'queued');
  const isWorthRepeating = acceptsDoubt && send.kind === 'reminder' && isSilent(message, scene);
  if (isOnItsWay || message.result === 'delivered' || (message.result === 'sent' && !isWorthRepeating)) {
    return 'already_resent';
  }
  const closing = closingOf(message, guest, scene);
  if (closing) return CLOSINGS[closing];
  if (message.result === 'unknown' && !acceptsDoubt) return 'may_have_arrived';
  return reasonNotToSend(guest, { ...send, acceptsDoubt });
}

/** Whether this guest got nothing from `send`, and has had no correction. `wasAtLimit` says that it skipped them so. */
export function isLeftOutOf(send, guest, wasAtLimit) {
  const makesUpForIt = (later) =>
    later.outcome !== 'cancelled' && (later.send.corrects.includes(send.id) || later.send.follows === send.id);
  if (guest.messages.some(makesUpForIt)) return false;
  const message = bestIn(send, guest.messages);
  if (message && message.result !== 'stopped') {
    return guest.troubles.some((open) => open.message === message && open.trouble === 'failed');
  }
  const wasForNews = announcesChange(send) && (purposeOf(send) === 'outdated' || message?.news.length > 0);
  if (wasForNews && guest.outdated.length === 0) return false;
  return message ? !replacementOf(message, guest.messages) : wasAtLimit;
}

const READY_MADE = {
  invite: { kind: 'invite', templateId: 'invite' },
  remind: { kind: 'reminder', templateId: 'reminder' },
  update: { kind: 'reminder', templateId: 'update' },
};

function chooseRemedy({ trouble, message }, guest) {
  if (trouble === 'outdated') return 'update';
  if (!message || (message.send.kind === 'reminder' && !isInvited(guest))) return 'invite';
  // An invitation that was sent cannot be repeated, but a reminder carries the same link and door code.
  if (trouble === 'no_report' && message.send.kind === 'invite') return 'remind';
  const isWithdrawn = message.send.wasStopped || message.send.wasCorrected;
  return trouble === 'failed' && isWithdrawn ? 'correct' : 'resend';
}

/** The way to put one of a guest's troubles right → `{remedy, blockedBy}`, of which one is null. */
export function remedyFor(open, guest, scene) {
  const remedy = chooseRemedy(open, guest);
  const wording = READY_MADE[remedy] ?? open.message.send;
  const blockedBy =
    (remedy === 'resend'
      ? reasonNotToResend(guest, wording, scene, { acceptsDoubt: true })
      : reasonNotToSend(guest, wording)) ??
    dayProblem(wording, scene)?.code ??
    (scene.maySend ? null : 'sms_not_enabled');
  return { remedy: blockedBy ? null : remedy, blockedBy };
}
