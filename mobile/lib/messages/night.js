import { formatLocal, wallClock } from '@karibu/rules/local-time.js';

const [NIGHT_STARTS, NIGHT_ENDS] = [21, 7];

/** A line for the host when an SMS would wake people at the venue, or null by day. */
export function nightNotice(now, timeZone) {
  const hour = wallClock(now, timeZone).getHours();
  if (hour >= NIGHT_ENDS && hour < NIGHT_STARTS) return null;
  return `It is ${formatLocal(now, timeZone, 'HH:mm')} at the venue. An SMS goes at once, and may wake your guests.`;
}
