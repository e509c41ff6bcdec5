import { LIMITS } from '../../rules/limits.js';
import { INVITE_STATUS, JOIN_INVITATION, JOIN_REMINDER, OPTED_OUT_AT, remindersToday } from './delivery.js';

/** The guests that each filter picks, before any is skipped. */
export const FILTERS = {
  invite: {
    not_sent: (guest) => guest.inviteStatus === 'not_sent',
    failed: (guest) => guest.inviteStatus === 'failed',
  },
  reminder: {
    all: () => true,
    not_opened: (guest) => !guest.hasOpened,
    not_arrived: (guest) => !guest.hasArrived,
    failed: (guest) => guest.reminderStatus === 'failed',
  },
};

const CANDIDATES = `
  select g.id, g.name, g.phone, g.card_key, g.card_version, g.door_code,
    g.card_opened_at is not null as has_opened, g.checked_in_at is not null as has_arrived,
    ${INVITE_STATUS} as invite_status, invitation.outcome as invite_outcome,
    status_of(reminder.outcome) as reminder_status, reminder.outcome as reminder_outcome,
    ${remindersToday('$2')} as reminders_today,
    ${OPTED_OUT_AT} is not null as has_opted_out`;
const JOINS = `${JOIN_INVITATION} ${JOIN_REMINDER}`;

export const everyoneOn = (tx, day) =>
  tx.rows(`${CANDIDATES} from guests g ${JOINS} where g.day_id = $1 order by g.position`, [day.id, day.eventId]);

export const namedOn = (tx, day, guestIds) =>
  tx.rows(`${CANDIDATES} from guests g ${JOINS} where g.day_id = $1 and g.id = any ($3) order by g.position`, [
    day.id,
    day.eventId,
    guestIds,
  ]);

/** Why this guest gets no message, or undefined. Only naming a guest resends what may have arrived. */
export function reasonToSkip(guest, kind, filter) {
  if (kind === 'invite') {
    if (guest.inviteStatus !== 'not_sent' && guest.inviteStatus !== 'failed') return 'already_invited';
    return filter === 'failed' && guest.inviteOutcome === 'unknown' ? 'may_have_arrived' : undefined;
  }
  if (guest.inviteStatus !== 'sent' && guest.inviteStatus !== 'delivered') return 'not_invited';
  if (guest.hasOptedOut) return 'opted_out';
  if (guest.remindersToday >= LIMITS.remindersPerDay) return 'reminder_limit';
  return filter === 'failed' && guest.reminderOutcome === 'unknown' ? 'may_have_arrived' : undefined;
}

/** How many guests each filter would reach now. */
export async function countAudiences(tx, day) {
  const guests = await everyoneOn(tx, day);
  const countsFor = (kind) =>
    Object.fromEntries(
      Object.entries(FILTERS[kind]).map(([filter, picks]) => [
        filter,
        guests.filter((guest) => picks(guest) && !reasonToSkip(guest, kind, filter)).length,
      ]),
    );
  return { invite: countsFor('invite'), reminder: countsFor('reminder') };
}
