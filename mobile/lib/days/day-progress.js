import { localDate } from '@karibu/rules/local-time.js';
import { countOf } from '@/lib/words';

const DAY_MS = 86_400_000;
// A party that starts in the evening is still on after midnight.
const LASTS_MS = 12 * 3_600_000;

/** Calendar days at the venue until `day`: 0 while it is on, negative after, null without a date. */
export function daysUntil({ startsAt }, timeZone, now) {
  if (!startsAt) return null;
  const sinceStart = now - Date.parse(startsAt);
  if (sinceStart >= 0 && sinceStart < LASTS_MS) return 0;
  return (Date.parse(localDate(startsAt, timeZone)) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}

export function countdown(days) {
  if (days === 0) return 'Today';
  if (Math.abs(days) === 1) return days > 0 ? 'Tomorrow' : 'Yesterday';
  return days > 0 ? `In ${countOf(days, 'day')}` : `${countOf(-days, 'day')} ago`;
}

/** The day that the dashboard opens on: the one that is on now, or else the first. */
export const openingDay = (days, timeZone, now) => days.find((day) => daysUntil(day, timeZone, now) === 0) ?? days[0];

/** What the host does next → `{message, label, icon, path}`, with `path` under the day. */
export function nextStep(day, summary, daysLeft) {
  const step = (message, label, icon, path) => ({ message, label, icon, path });
  if (daysLeft < 0) return step('This day has passed. See who came, and when.', 'See the door log', 'list', 'door-log');
  if (summary.invited === 0) return step('Start with the people you want there.', 'Add guests', 'person-add', 'guests');
  if (daysLeft === 0 && summary.notSent < summary.invited) {
    return step('It is today. Scan each card at the door.', 'Open the scanner', 'qr-code', 'door');
  }
  if (summary.notSent > 0 && !(day.startsAt && day.venue)) {
    return step('Invitations should say when and where.', 'Set the date and venue', 'calendar', 'edit');
  }
  if (summary.notSent > 0) {
    const waiting = countOf(summary.notSent, 'guest has', 'guests have');
    return step(`${waiting} no invitation yet.`, 'Send invitations', 'paper-plane', 'send?kind=invite');
  }
  if (summary.sent + summary.delivered === 0) {
    return step('No invitation has reached a guest yet.', 'See the invitations', 'paper-plane', 'invitations');
  }
  return step(
    'Invitations are out. Remind guests as the day comes near.',
    'Send a reminder',
    'notifications',
    'send?kind=reminder',
  );
}
