// Who may be sent what. A `guest` here is a Guest as the API gives it.
import { CLOSINGS, mayHaveArrived } from './delivery.js';
import { LIMITS } from './limits.js';

export const KINDS = ['invite', 'reminder'];

/** The guests that each filter picks, before any is skipped. */
export const FILTERS = {
  invite: {
    not_sent: (guest) => guest.inviteStatus === 'not_sent',
    failed: (guest) => guest.inviteStatus === 'failed',
  },
  reminder: {
    all: () => true,
    not_opened: (guest) => !guest.cardOpenedAt,
    not_arrived: (guest) => !guest.checkedInAt,
    arrived: (guest) => Boolean(guest.checkedInAt),
    failed: (guest) => guest.lastReminder?.status === 'failed',
  },
};

/** Why a guest can be left out → what the host is told when that leaves nobody. */
export const SKIP_REASONS = {
  already_invited: 'Already invited. Only an invitation that failed or was never sent can be sent.',
  not_invited: 'Send the invitation first. A reminder goes only to a guest whose invitation was sent.',
  reminder_limit: `The limit is ${LIMITS.remindersPerDay} reminders a guest a day. It lifts at midnight at the venue.`,
  opted_out: 'Reminders were stopped from the card.',
  may_have_arrived: 'The last message may already have arrived. To send it again, choose the guest by name.',
  too_long: `The text is longer than ${LIMITS.smsSegments} SMS segments. Shorten it.`,
  not_found: 'The chosen guests are not on this list.',
  invite_limit: `The limit is ${LIMITS.invitesPerDay} invitations a phone a day. It lifts at midnight at the venue.`,
  not_coming: 'The chosen guests have said that they cannot come.',
  no_longer_fits: 'The chosen guests no longer belong to this audience.',
  already_resent: 'This message is already on its way, or has arrived.',
  already_reached: 'The chosen guests have been reached another way.',
  replaced: 'A later message has taken the place of this one.',
  stopped: 'This message was stopped. To say it after all, make a new send.',
};

/** Whether this guest has their card, as far as is known, and so can be reminded. */
export const isInvited = ({ inviteStatus, reached }) =>
  inviteStatus === 'sent' || inviteStatus === 'delivered' || Boolean(reached);

export const hasNotOpened = (guest) => isInvited(guest) && FILTERS.reminder.not_opened(guest);

function reasonNotToInvite(guest, { filter, acceptsDoubt }) {
  if (guest.inviteStatus !== 'not_sent' && guest.inviteStatus !== 'failed') return 'already_invited';
  if (filter === 'failed' && guest.reached) return 'already_reached';
  // An opened card proves nothing before an invitation has gone: a host may have opened the link themselves.
  if (filter === 'not_sent' && guest.reached?.by === 'hand') return 'already_reached';
  if (!acceptsDoubt && mayHaveArrived({ errorCode: guest.inviteErrorCode })) return 'may_have_arrived';
  return guest.invitesToday >= LIMITS.invitesPerDay ? 'invite_limit' : undefined;
}

function reasonNotToRemind(guest, { filter, templateId }) {
  if (!isInvited(guest)) return 'not_invited';
  if (guest.optedOutAt) return 'opted_out';
  if (guest.notComingAt && (templateId === 'reminder' || filter === 'not_arrived')) return 'not_coming';
  if (guest.remindersToday >= LIMITS.remindersPerDay) return 'reminder_limit';
  return filter === 'failed' && mayHaveArrived(guest.lastReminder) ? 'may_have_arrived' : undefined;
}

/**
 * Why this guest gets nothing from the order `{kind, filter?, templateId?, acceptsDoubt?}`, or undefined.
 * `acceptsDoubt` lets an invitation follow one that may have arrived.
 */
export function reasonToSkip(guest, order) {
  if (order.filter && !FILTERS[order.kind][order.filter](guest)) return 'no_longer_fits';
  return order.kind === 'invite' ? reasonNotToInvite(guest, order) : reasonNotToRemind(guest, order);
}

/**
 * Why this guest does not get `send` again, or undefined. `standing` is the best that is known of their messages in
 * it, as `{status, errorCode, closedBy, isSilent}`; a silent one was sent an hour ago, with no report since.
 */
export function reasonNotToResend(guest, standing, { send, isNamed }) {
  const isWorthRepeating = isNamed && send.kind === 'reminder' && standing.status === 'sent' && standing.isSilent;
  if (standing.status !== 'failed' && !isWorthRepeating) return 'already_resent';
  if (standing.closedBy) return CLOSINGS[standing.closedBy];
  if (!isNamed && mayHaveArrived(standing)) return 'may_have_arrived';
  // The filter chose the guests once. Only this one says something that can stop being true of them.
  const filter = send.filter === 'not_arrived' ? send.filter : undefined;
  return reasonToSkip(guest, { kind: send.kind, templateId: send.templateId, filter, acceptsDoubt: isNamed });
}
