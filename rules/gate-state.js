import { isDayOver } from './day-hours.js';
import { DAY_MS, HOUR_MS } from './local-time.js';

export const SILENT_AFTER_MS = 60_000;
const DOOR_OPENS_BEFORE_MS = 3 * HOUR_MS;
// A day with no start has no hours to go by, so its alarm lasts about as long as a party does.
const UNDATED_ALARM_MS = 6 * HOUR_MS;
// Safari erases a site's storage after 7 days without a visit.
const LIST_IS_KEPT_MS = 7 * DAY_MS;

export const GATE_STATES = ['never_opened', 'ready', 'lapsed', 'at_door', 'silent', 'away'];

/**
 * How a phone stands for a day's door at `now`. `silent` is the only alarm: it was working this door in the day's
 * hours, and has gone unheard without leaving. `lapsed` may have lost its list, and `away` is not at the door.
 */
export function gateState({ lastSeenAt, isAtDoor }, { startsAt, timeZone }, now) {
  if (!lastSeenAt) return 'never_opened';
  if (isDayOver({ startsAt }, timeZone, now)) return 'away';
  const heardAt = Date.parse(lastSeenAt);
  const opensAt = startsAt ? Date.parse(startsAt) - DOOR_OPENS_BEFORE_MS : now - UNDATED_ALARM_MS;
  if (now - heardAt > LIST_IS_KEPT_MS) return 'lapsed';
  if (isAtDoor && heardAt >= opensAt) return now - heardAt > SILENT_AFTER_MS ? 'silent' : 'at_door';
  return startsAt && now >= opensAt ? 'away' : 'ready';
}
