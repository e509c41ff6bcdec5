// Where a guest stands: the one answer that every list, count, audience and remedy goes by.
//
// A guest's `messages` come oldest first, as `{position, send, at, leftAt, outcome, result, failure, cardVersion, phone,
// revision, guestRevision, partySize, news}`. They may be all of them, or their digest.
import { isInvited, reasonUnwanted } from './audiences.js';
import { errorCodeOf, RESULTS_BY_RANK, statusOf, TROUBLES } from './delivery.js';
import { isChangeOfPlan, outdatedDetails, purposeOf, tells } from './details.js';
import { HOUR_MS } from './local-time.js';

const RANK = Object.fromEntries(RESULTS_BY_RANK.map((result, rank) => [result, rank]));

export const isStopped = ({ result }) => result === 'stopped';
export const isFailure = ({ result }) => result === 'failed' || result === 'unknown';
export const isInvitation = (message) => message.send.kind === 'invite' && !isStopped(message);
export const isReminder = (message) => message.send.kind === 'reminder' && !isStopped(message);
export const isDeliveredReminder = (message) => message.result === 'delivered' && isReminder(message);
export const mayHaveReminded = (message) => isReminder(message) && message.result !== 'failed';

/** The best that is known among those of `messages` that fit, and the latest among equals. */
export function bestOf(messages, fits = () => true) {
  let found;
  for (const message of messages) {
    if (fits(message) && (!found || RANK[message.result] >= RANK[found.result])) found = message;
  }
  return found;
}

/** The message by which a guest stands in `send`, or undefined if they have none in it. */
export const bestIn = (send, messages) => bestOf(messages, (message) => message.send === send);

function saysAsMuch(later, message) {
  const { kind, templateId, text } = message.send;
  if (kind === 'invite') return later.send.kind === 'invite';
  if (templateId === 'thanks') return later.send.templateId === 'thanks';
  if (isChangeOfPlan(message)) return isChangeOfPlan(later);
  if (templateId === 'custom') return later.send.text === text;
  return ['reminder', 'ask', 'update'].includes(later.send.templateId);
}

export const isUnconfirmedNews = (message) => message.result === 'sent' && isChangeOfPlan(message);

function confirms(later, { news }) {
  const told = news.length > 0 ? news : ['date', 'time', 'venue'];
  return later.result === 'delivered' && told.every((detail) => tells(later, detail));
}

/** A later message that takes this one's place. It does so even if it fails, since its own failure is then open. */
export const replacementOf = (message, messages) =>
  messages.findLast(
    (later) =>
      later.position > message.position &&
      later.send !== message.send &&
      later.outcome !== 'cancelled' &&
      (later.send.corrects.includes(message.send.id) ||
        (isUnconfirmedNews(message) ? confirms(later, message) : saysAsMuch(later, message))),
  );

/** Why a guest no longer needs a message that has not been delivered, as a key of CLOSINGS, or null while they do. */
export function closingOf(message, guest, { present, dayAt, isOver }) {
  const { send, position, at } = message;
  const isToldSince = (way) => guest.tellings[way]?.position >= position;
  if (isStopped(message)) return 'stopped';
  if (isToldSince('marked') || (isUnconfirmedNews(message) && isToldSince('told'))) return 'marked';
  if (guest.checkedInAt && (Date.parse(guest.checkedInAt) >= at || purposeOf(send) === 'not_arrived')) {
    return 'checked_in';
  }
  if (send.kind === 'invite' ? guest.reached : isChangeOfPlan(message) && isToldSince('opened')) return 'reached';
  if (send.kind === 'invite' && guest.notComingAt) return 'not_coming';
  const unwanted = reasonUnwanted(guest, send, message.news);
  if (unwanted) return unwanted;
  if (replacementOf(message, guest.messages)) return 'replaced';
  const wasInTime = isOver && at < Math.max(present.overAt, dayAt(message.revision).overAt);
  return wasInTime && send.templateId !== 'thanks' ? 'day_over' : null;
}

/** Whether a message was sent an hour ago, with no report since. */
export const isSilent = ({ result, leftAt }, { now }) => result === 'sent' && leftAt < now - HOUR_MS;

// A later reminder ends the worry, since it has the same link and door code. Only news must be known to have arrived.
function isWorrying(message, guest) {
  const follows = (fits) => guest.messages.some((later) => later.position > message.position && fits(later));
  if (message.send.kind === 'invite') return message.cardVersion === guest.cardVersion && !follows(isDeliveredReminder);
  return message.phone === guest.phone && (isChangeOfPlan(message) || !follows(isReminder));
}

function troublesOf(guest, scene) {
  const { messages } = guest;
  const troubles = [];
  for (const message of messages) {
    const hasFailed = isFailure(message);
    if (!hasFailed && !(isSilent(message, scene) && isWorrying(message, guest))) continue;
    if (bestIn(message.send, messages) !== message || closingOf(message, guest, scene)) continue;
    troubles.push({ trouble: hasFailed ? message.result : 'no_report', message });
  }
  const hasFailure = (fits) => troubles.some(({ message }) => message && isFailure(message) && fits(message));

  if (!guest.reached && !guest.notComingAt && !scene.isOver) {
    if (!guest.phone) troubles.push({ trouble: 'no_phone' });
    // Resending a failed invitation would bring the new card too.
    else if (guest.hasNewCard && guest.lastInvitation && !hasFailure(isInvitation)) {
      troubles.push({ trouble: 'needs_invitation' });
    }
  }
  if (guest.outdated.length > 0 && !hasFailure(isChangeOfPlan)) troubles.push({ trouble: 'outdated' });
  return troubles;
}

function reachOf(guest, invitation) {
  if (guest.markedCardVersion === guest.cardVersion) return { by: 'hand', at: guest.markedAt };
  if (invitation?.result === 'delivered') return { by: 'sms', at: invitation.at };
  if (guest.cardOpenedAt) return { by: 'opened', at: guest.cardOpenedAt };
  return guest.checkedInAt ? { by: 'door', at: guest.checkedInAt } : null;
}

const deliveryOf = (message) => ({
  status: statusOf(message),
  errorCode: errorCodeOf(message),
  failure: message.failure,
  at: message.at,
});

/**
 * The stored `guest`, with their status, the details that they lack and their `troubles`, each `{trouble, message?}`.
 * `scene` is from `sceneOf`.
 */
export function standingOf(guest, messages, scene) {
  const invitation = bestOf(messages, (message) => isInvitation(message) && message.cardVersion === guest.cardVersion);
  const reminder = messages.findLast((message) => isReminder(message) && message.phone === guest.phone);
  const reached = reachOf(guest, invitation);
  const standing = {
    stored: guest,
    messages,
    invitation,
    lastInvitation: messages.findLast(isInvitation),
    inviteStatus: invitation ? statusOf(invitation) : 'not_sent',
    inviteErrorCode: invitation ? errorCodeOf(invitation) : null,
    lastReminder: reminder ? deliveryOf(reminder) : null,
    reached,
    hasNewCard: guest.cardVersion > 1 && !invitation && !reached,
    outdated: null,
    troubles: null,
    notReached: null,
    isLastReminderOpen: false,
    // Last, since adding fields after a spread is twenty times slower in Node 20.
    ...guest,
  };
  standing.outdated = isInvited(standing) ? outdatedDetails(guest, messages, scene) : [];

  const troubles = troublesOf(standing, scene);
  standing.troubles = troubles;
  standing.notReached =
    troubles.length > 0 ? TROUBLES.find((kind) => troubles.some(({ trouble }) => trouble === kind)) : null;
  standing.isLastReminderOpen =
    standing.lastReminder?.status === 'failed' &&
    troubles.some(({ message }) => message?.send === reminder.send && isFailure(message));
  return standing;
}
