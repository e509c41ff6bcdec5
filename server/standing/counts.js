// A day's guests, counted by where they stand.
import { audiencesOf, FILTERS, isInvited, reasonToSkip } from '../../rules/audiences.js';
import { DETAILS } from '../../rules/details.js';

const hasStatus = (status) => (guest) => guest.inviteStatus === status;
const isMostly = (trouble) => (guest) => guest.notReached === trouble;
const hasNotAnswered = (guest) => isInvited(guest) && FILTERS.reminder.no_answer(guest);

// Each gives what one guest adds to its count.
const ADDS = {
  invited: () => 1,
  people: (guest) => guest.partySize,
  coming: (guest) => guest.comingAt !== null,
  peopleComing: (guest) => guest.comingCount,
  notComing: (guest) => guest.notComingAt !== null,
  peopleNotComing: (guest) => guest.notComingAt !== null && guest.partySize,
  noAnswer: hasNotAnswered,
  peopleNoAnswer: (guest) => hasNotAnswered(guest) && guest.partySize,
  notSent: hasStatus('not_sent'),
  toInvite: (guest) => guest.inviteStatus === 'not_sent' && guest.phone !== null && guest.reached?.by !== 'hand',
  queued: hasStatus('queued'),
  sent: hasStatus('sent'),
  delivered: hasStatus('delivered'),
  failed: hasStatus('failed'),
  unknown: (guest) => guest.inviteErrorCode === 'unknown',
  failedButReached: (guest) => guest.inviteStatus === 'failed' && guest.reached !== null,
  reached: (guest) => guest.reached !== null,
  outdated: FILTERS.reminder.outdated,
  notReached: (guest) => guest.notReached !== null,
  openFailed: isMostly('failed'),
  openUnknown: isMostly('unknown'),
  needInvitation: isMostly('needs_invitation'),
  noPhone: isMostly('no_phone'),
  openOutdated: isMostly('outdated'),
  noReport: isMostly('no_report'),
  missedReminder: ({ troubles }) =>
    troubles.length > 0 && troubles.every(({ message }) => message?.send.kind === 'reminder'),
};

export const GUEST_COUNTS = Object.keys(ADDS).join(' ');

const total = (guests, adds) => guests.reduce((sum, guest) => sum + adds(guest), 0);
const byName = (names, count) => Object.fromEntries(names.map((name) => [name, count(name)]));

/** The GUEST_COUNTS, and how many are `lacking` each detail. */
export const countGuests = (guests) => ({
  ...byName(Object.keys(ADDS), (name) => total(guests, ADDS[name])),
  lacking: byName(DETAILS, (detail) => total(guests, (guest) => guest.outdated.includes(detail))),
});

/** How many guests each filter would reach now, and how many more but for today's limit on reminders. */
export function countAudiences(guests, templateId) {
  const countsFor = (kind, reason) =>
    byName(audiencesOf(kind), (filter) => {
      const order = { kind, filter, templateId };
      return total(guests, (guest) => reasonToSkip(guest, order) === reason);
    });
  return {
    invite: countsFor('invite'),
    reminder: countsFor('reminder'),
    atLimit: countsFor('reminder', 'reminder_limit'),
  };
}
