import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { LIMITS } from '@karibu/rules/limits.js';
import { nextMidnight } from '@karibu/rules/local-time.js';
import { momentAt } from './delivery';

/** Whether this guest can be reminded now, and the line that says why not, or when their count starts again. */
export function reminderAllowance({ optedOutAt, inviteStatus, remindersToday }, event, now) {
  const midnight = `midnight at the venue, in ${formatDistanceStrict(nextMidnight(now, event.timeZone), now)}`;
  if (optedOutAt) {
    return {
      allowed: false,
      note: `Stopped reminders on ${momentAt(optedOutAt, event)}. They can resume them on their card.`,
    };
  }
  if (remindersToday >= LIMITS.remindersPerDay) {
    return { allowed: false, note: `The limit is ${LIMITS.remindersPerDay} reminders a day. It lifts at ${midnight}.` };
  }
  if (inviteStatus !== 'sent' && inviteStatus !== 'delivered') {
    return { allowed: false, note: 'Reminders can go once the invitation is sent.' };
  }
  return { allowed: true, note: remindersToday > 0 ? `The count starts again at ${midnight}.` : null };
}
