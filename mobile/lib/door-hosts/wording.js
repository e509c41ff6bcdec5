// What hosts are told about the door. `place` is `{timeZone, now}`.
import { formatLocal, localDate } from '@karibu/rules/local-time.js';
import { peopleOf } from '@/lib/words';

// A check-in that reached the server this long after its door time was made offline.
const LATE_MS = 60_000;

const REASONS = {
  card_replaced: 'This card had been replaced',
  party_complete: 'The party had no room for that many',
  not_checked_in: 'The gate had them as inside, but that check-in had been undone',
};

/** "17:42" at the venue, or "17:42 on Fri 11 Jun" when that is not today there. */
export function venueTime(instant, { timeZone, now }) {
  const isToday = localDate(instant, timeZone) === localDate(now, timeZone);
  return formatLocal(instant, timeZone, isToday ? 'HH:mm' : "HH:mm 'on' EEE d MMM");
}

function outcomeOf({ action, reason, count, counted }) {
  if (reason) return REASONS[reason];
  if (counted > 0 && counted < count) return `Only ${counted} counted: the party was then complete`;
  return action === 'duplicate' ? 'Not counted again' : null;
}

/** The lines under a name in the door log → `{when, outcome, source}`. */
export function describeEntry(entry, place) {
  const { at, recordedAt, count, byName } = entry;
  const isLate = Date.parse(recordedAt) - Date.parse(at) > LATE_MS;
  return {
    when: `${venueTime(at, place)} · ${peopleOf(count)}`,
    outcome: outcomeOf(entry),
    source: [byName && `By ${byName}`, isLate && `Synced at ${venueTime(recordedAt, place)}`]
      .filter(Boolean)
      .join(' · '),
  };
}

export const gateName = ({ name }) => name ?? 'A scanner with no name yet';

export const lastHeard = (gate, place) => `${gateName(gate)} was last heard at ${venueTime(gate.lastSeenAt, place)}.`;
