import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const formatters = new Map();

// Hermes on iOS has no sound `formatToParts`, which rules out the zone libraries. Formatted numbers can be relied on.
function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const fields = ['year', 'month', 'day', 'hour', 'minute', 'second'].map((field) => [field, 'numeric']);
    const options = { timeZone, hourCycle: 'h23', ...Object.fromEntries(fields) };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formatters.get(timeZone);
}

/** A date whose fields read as the clocks in `timeZone` did at `instant`, whatever the device's own zone. */
export function wallClock(instant, timeZone) {
  const text = formatterFor(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute, second] = text.match(/\d+/g).map(Number);
  // An iPhone's own choice of a 12-hour clock can override the one asked for.
  const hourOfDay = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  return new UTCDate(year, month - 1, day, hourOfDay, minute, second);
}

/** `instant` in `timeZone`, through a date-fns pattern. */
export const formatLocal = (instant, timeZone, pattern) => format(wallClock(instant, timeZone), pattern);

/** The calendar date in `timeZone`, as `yyyy-MM-dd`. */
export const localDate = (instant, timeZone) => formatLocal(instant, timeZone, 'yyyy-MM-dd');

/** The date `days` after `date`, both as `yyyy-MM-dd`. */
export const datePlus = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/**
 * The ISO instant at which clocks in `timeZone` show `date` (`yyyy-MM-dd`) and `time` (`HH:mm`).
 * Where clocks change, a time that comes twice is the first, and one that is skipped moves forward.
 */
export function instantAt(date, time, timeZone) {
  const wanted = Date.parse(`${date}T${time}:00Z`);
  const usingOffsetAt = (probe) => wanted - (wallClock(probe, timeZone).getTime() - probe);
  const candidates = [usingOffsetAt(wanted - DAY_MS), usingOffsetAt(wanted + DAY_MS)];
  const exact = candidates.find((instant) => wallClock(instant, timeZone).getTime() === wanted);
  return new Date(exact ?? candidates[0]).toISOString();
}

/** Whether this is the name of a place's time zone, such as `Africa/Nairobi`. */
export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return name === 'UTC' || /^[A-Z][A-Za-z]+\/[A-Z]/.test(name);
  } catch {
    return false;
  }
}
