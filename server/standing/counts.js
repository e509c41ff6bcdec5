// A day's guests, counted by where they stand.
import { audiencesOf, FILTERS, isInvited, KINDS, reasonToSkip } from '../../rules/audiences.js';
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

/** Goes through `standings` → for each name in `adds`, the sum of what its function gives for each guest. */
async function tally({ forEachGuest }, adds) {
  const [names, functions] = [Object.keys(adds), Object.values(adds)];
  const sums = names.map(() => 0);
  await forEachGuest((guest) => {
    for (let index = 0; index < sums.length; index += 1) sums[index] += functions[index](guest);
  });
  return Object.fromEntries(names.map((name, index) => [name, sums[index]]));
}

const byName = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));

const LACKS = byName(DETAILS, (detail) => (guest) => guest.outdated.includes(detail));

/** The GUEST_COUNTS, and how many are `lacking` each detail. */
export async function countGuests(standings) {
  const sums = await tally(standings, { ...ADDS, ...LACKS });
  return { ...byName(Object.keys(ADDS), (name) => sums[name]), lacking: byName(DETAILS, (name) => sums[name]) };
}

/** How many guests each filter would reach now, and how many more but for today's limit on reminders. */
export async function countAudiences({ forEachGuest }, templateId) {
  const none = (kind) => byName(audiencesOf(kind), () => 0);
  const counts = { invite: none('invite'), reminder: none('reminder'), atLimit: none('reminder') };
  const orders = KINDS.flatMap((kind) => audiencesOf(kind).map((filter) => ({ kind, filter, templateId })));
  await forEachGuest((guest) => {
    for (const order of orders) {
      const reason = reasonToSkip(guest, order);
      if (!reason) counts[order.kind][order.filter] += 1;
      else if (reason === 'reminder_limit') counts.atLimit[order.filter] += 1;
    }
  });
  return counts;
}
