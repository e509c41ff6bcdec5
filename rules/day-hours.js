// The hours around a day, on the venue's clocks. A `day` here needs only its `startsAt`.
import { DAY_MS, datePlus, HOUR_MS, instantAt, localDate, wallClock } from './local-time.js';

const SHORTEST_DAY_MS = 6 * HOUR_MS;
const DAWN = '06:00';
const NIGHT = { from: 21, until: 7 };

/** When a day is over, in milliseconds: at the first dawn that it does not run into, or never if it has no start. */
export function overAt({ startsAt }, timeZone) {
  if (!startsAt) return Infinity;
  const start = new Date(startsAt).getTime();
  const date = localDate(start + SHORTEST_DAY_MS, timeZone);
  const dawns = [date, datePlus(date, 1)].map((each) => Date.parse(instantAt(each, DAWN, timeZone)));
  return Math.min(start + DAY_MS, ...dawns.filter((dawn) => dawn > start + SHORTEST_DAY_MS));
}

export const isDayOver = (day, timeZone, now) => new Date(now) >= overAt(day, timeZone);

export const hasStarted = ({ startsAt }, now) => Boolean(startsAt) && new Date(now) >= new Date(startsAt);

/** Whether a text at `instant` would wake guests. During the day itself they are up. */
export function isAtNight(day, timeZone, instant) {
  if (hasStarted(day, instant) && !isDayOver(day, timeZone, instant)) return false;
  const hour = wallClock(instant, timeZone).getHours();
  return hour >= NIGHT.from || hour < NIGHT.until;
}
