import { hasStarted, isDayOver } from '@karibu/rules/day-hours.js';
import { DAY_MS, formatLocal, localDate } from '@karibu/rules/local-time.js';
import { shortDate, spokenTime } from '@karibu/rules/spoken-time.js';

/** Calendar days at the venue until `day`: 0 while it is on, also past midnight, negative once it is over, null without a date. */
export function daysUntil(day, timeZone, now) {
  const { startsAt } = day;
  if (!startsAt) return null;
  if (hasStarted(day, now) && !isDayOver(day, timeZone, now)) return 0;
  return (Date.parse(localDate(startsAt, timeZone)) - Date.parse(localDate(now, timeZone))) / DAY_MS;
}

export function countdown(days, t) {
  if (days === 0) return t('events.countdown.today');
  return t(days > 0 ? 'events.countdown.ahead' : 'events.countdown.past', { count: Math.abs(days) });
}

/** "Sat 12 Jun 2027, 16:00", by the clocks at the venue. */
export const startWords = ({ startsAt }, timeZone, language = 'en') =>
  `${shortDate(startsAt, timeZone, language)} ${formatLocal(startsAt, timeZone, 'yyyy')}, ${spokenTime(startsAt, timeZone, language)}`;

/** Earliest first, and then those without a date, as they were added. */
export const inDateOrder = (days) => [
  ...days.filter((day) => day.startsAt).sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
  ...days.filter((day) => !day.startsAt),
];

/** The day that matters now: the one that is on, or the next, or one still to be dated, or else the last. */
export function currentDay(days, timeZone, now) {
  const ordered = inDateOrder(days);
  return ordered.find((day) => !day.startsAt || daysUntil(day, timeZone, now) >= 0) ?? ordered.pop();
}
