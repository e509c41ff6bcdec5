// Who may be sent what. A `guest` here is what `standingOf` gives.
import { mayHaveArrived } from './delivery.js';
import { purposeOf } from './details.js';
import { LIMITS } from './limits.js';
import { phrase } from './phrase.js';
import { isReadyMadeReminder, usesPlaceholder } from './templates.js';

export const KINDS = ['invite', 'reminder'];

// The server finds these with `isLeftOutOf`, before the order is judged.
const isAmongLeftOut = (guest, order) => order.leftOut.has(guest.id);

/** The guests that each filter picks, before any is skipped. */
export const FILTERS = {
  invite: {
    not_sent: (guest) => guest.inviteStatus === 'not_sent',
    failed: (guest) => guest.inviteStatus === 'failed',
    left_out: isAmongLeftOut,
  },
  reminder: {
    all: () => true,
    expected: (guest) => !guest.notComingAt,
    no_answer: (guest) => !guest.comingAt && !guest.notComingAt && !guest.checkedInAt,
    not_opened: (guest) => !guest.cardOpenedAt,
    not_arrived: (guest) => !guest.checkedInAt,
    arrived: (guest) => Boolean(guest.checkedInAt),
    owing: (guest) => Boolean(guest.owed),
    outdated: (guest) => guest.outdated.length > 0,
    failed: (guest) => guest.isLastReminderOpen,
    left_out: isAmongLeftOut,
  },
};

/** The filters that find guests without an earlier send to correct. */
export const audiencesOf = (kind) => Object.keys(FILTERS[kind]).filter((filter) => filter !== 'left_out');

// A text to one of these says something about its guest that can stop being true while it waits.
const JUDGED_AGAIN = ['expected', 'no_answer', 'not_arrived', 'owing'];

/** Why a guest can be left out. In a tie for the commonest, the first is the one that a refusal gives. */
export const SKIP_REASONS = [
  'already_invited',
  'not_invited',
  'reminder_limit',
  'opted_out',
  'may_have_arrived',
  'too_long',
  'not_found',
  'invite_limit',
  'not_coming',
  'no_longer_fits',
  'already_resent',
  'already_reached',
  'replaced',
  'stopped',
  'no_phone',
  'owes_nothing',
  'day_over',
];

/** Whether a guest who was skipped for this reason went without something that they should have had. */
export const isLoss = (reason) => ['not_invited', 'reminder_limit', 'may_have_arrived', 'too_long'].includes(reason);

const LIMIT_OF = { reminder_limit: LIMITS.remindersPerDay, invite_limit: LIMITS.invitesPerDay };

export const isAtLimit = (reason) => reason in LIMIT_OF;

/** The phrase for a reason to skip, or for whatever else a remedy is `blockedBy`. */
export const skipPhrase = (reason) =>
  SKIP_REASONS.includes(reason)
    ? phrase(`rules.delivery.skipped.${reason}`, { most: LIMIT_OF[reason] })
    : `rules.delivery.blocked.${reason}`;

/** Whether this guest has their card, as far as is known, and so can be reminded. */
export const isInvited = ({ inviteStatus, reached }) =>
  inviteStatus === 'sent' || inviteStatus === 'delivered' || Boolean(reached);

export const hasNotOpened = (guest) => isInvited(guest) && FILTERS.reminder.not_opened(guest);

function isOnlyForThoseComing(order, news) {
  const purpose = purposeOf(order);
  if (purpose === 'not_arrived' || purpose === 'expected') return true;
  if (order.templateId === 'thanks') return Boolean(purpose);
  // To one who lacks the date it goes as a change of plan, since they may be able to come after all.
  return isReadyMadeReminder(order) && !news.includes('date');
}

/**
 * Why this guest has no use for these words, or undefined. It is asked when they are queued, when they are about to
 * leave, and of a failure, which it closes. `news` is what a ready-made reminder would bring them.
 */
export function reasonUnwanted(guest, order, news = guest.outdated) {
  if (order.kind === 'reminder') {
    const purpose = purposeOf(order);
    if (guest.optedOutAt) return 'opted_out';
    if (guest.notComingAt && isOnlyForThoseComing(order, news)) return 'not_coming';
    if (JUDGED_AGAIN.includes(purpose) && !FILTERS.reminder[purpose](guest)) return 'no_longer_fits';
  }
  return !guest.owed && usesPlaceholder(order, '{balance}') ? 'owes_nothing' : undefined;
}

function reasonNotToInvite(guest, order) {
  const purpose = purposeOf(order);
  if (guest.inviteStatus !== 'not_sent' && guest.inviteStatus !== 'failed') return 'already_invited';
  if (purpose === 'failed' && guest.reached) return 'already_reached';
  if (purpose === 'failed' && guest.notComingAt) return 'not_coming';
  // An opened card proves nothing before an invitation has gone: a host may have opened the link themselves.
  if (purpose === 'not_sent' && guest.reached?.by === 'hand') return 'already_reached';
  if (!order.acceptsDoubt && mayHaveArrived({ errorCode: guest.inviteErrorCode })) return 'may_have_arrived';
  return reasonUnwanted(guest, order) ?? (guest.invitesToday >= LIMITS.invitesPerDay ? 'invite_limit' : undefined);
}

function reasonNotToRemind(guest, order) {
  if (!isInvited(guest)) return 'not_invited';
  const unwanted = reasonUnwanted(guest, order);
  if (unwanted) return unwanted;
  return guest.remindersToday >= LIMITS.remindersPerDay ? 'reminder_limit' : undefined;
}

/** `reasonToSkip`, for a guest whom the order's filter has found already. */
export function reasonNotToSend(guest, order) {
  if (!guest.phone) return 'no_phone';
  return order.kind === 'invite' ? reasonNotToInvite(guest, order) : reasonNotToRemind(guest, order);
}

/**
 * Why this guest gets nothing from the order `{kind, filter?, templateId, text?, acceptsDoubt?}`, or undefined.
 * `acceptsDoubt` lets an invitation follow one that may have arrived.
 */
export function reasonToSkip(guest, order) {
  if (order.filter && !FILTERS[order.kind][order.filter](guest, order)) return 'no_longer_fits';
  const isInDoubt = order.kind === 'reminder' && order.filter === 'failed' && mayHaveArrived(guest.lastReminder);
  return reasonNotToSend(guest, order) ?? (isInDoubt ? 'may_have_arrived' : undefined);
}
