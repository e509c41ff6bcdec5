import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

const DAY_MS = 86_400_000;
const formatters = new Map();

// Numeric parts are all that Hermes can be relied on for, which rules out the zone libraries that ask for offsets.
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
  const parts = formatterFor(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute, second } = Object.fromEntries(parts.map((p) => [p.type, Number(p.value)]));
  return new UTCDate(year, month - 1, day, hour % 24, minute, second);
}

/** `instant` in `timeZone`, through a date-fns pattern. */
export const formatLocal = (instant, timeZone, pattern) => format(wallClock(instant, timeZone), pattern);

/** The calendar date in `timeZone`, as `yyyy-MM-dd`. */
export const localDate = (instant, timeZone) => formatLocal(instant, timeZone, 'yyyy-MM-dd');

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

/** The ISO instant at which the next calendar day starts in `timeZone`. */
export function nextMidnight(instant, timeZone) {
  const tomorrow = new UTCDate(wallClock(instant, timeZone).getTime() + DAY_MS);
  return instantAt(format(tomorrow, 'yyyy-MM-dd'), '00:00', timeZone);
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
