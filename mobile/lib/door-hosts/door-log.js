// How hosts read the door log. `wording` is that of `useWording`.
import { doorTime } from '@/lib/scanner/wording';

// A check-in that reached the server this long after its door time was made offline.
const LATE_MS = 60_000;

/** The log, newest first, with `turnedAway` on each line, and `isUndone` on those that a later line took back. */
export function readLog(log) {
  const undone = new Set();
  return log.map((line) => {
    const { guestId, walkInId, action, count, counted, extra = 0 } = line;
    const isUndone = undone.has(guestId ?? walkInId);
    if (action === 'undone') undone.add(guestId ?? walkInId);
    return { ...line, extra, isUndone, turnedAway: action === 'undone' ? 0 : count - counted - extra };
  });
}

const stillInside = (people) => (line) => (line.isUndone ? 0 : people(line));

/** The log's tabs. Each shows the lines that it `fits`, and counts the `people` on them. */
export const LOG_FILTERS = [
  { value: 'all', icon: 'list-outline', fits: () => true, people: stillInside((line) => line.counted + line.extra) },
  { value: 'extra', icon: 'copy-outline', fits: (line) => line.extra > 0, people: stillInside((line) => line.extra) },
  {
    value: 'turned_away',
    icon: 'close-circle-outline',
    fits: (line) => line.turnedAway > 0,
    people: (line) => line.turnedAway,
  },
  {
    value: 'walk_in',
    icon: 'walk-outline',
    fits: (line) => Boolean(line.walkInId),
    people: stillInside((line) => line.counted),
  },
];

export const peopleUnder = ({ fits, people }, lines) => lines.filter(fits).reduce((sum, line) => sum + people(line), 0);

/** What became of a line's people: its `action`, unless that is `duplicate` or `refused`. */
export function resultOf({ action, reason, extra }) {
  if (action !== 'duplicate' && action !== 'refused') return action;
  if (extra === 0) return 'turned_away';
  return reason === 'card_replaced' ? 'old_card' : 'extra';
}

/** The lines under a name in the door log → `{when, outcome, source}`. */
export function describeLine({ at, recordedAt, reason, count, counted, extra, turnedAway, byName }, wording) {
  const { t } = wording;
  const isLate = Date.parse(recordedAt) - Date.parse(at) > LATE_MS;
  const sideBySide = (...parts) => parts.filter(Boolean).join(' · ');
  return {
    when: sideBySide(doorTime(at, wording), t('common.count.people', { count })),
    outcome: sideBySide(
      reason && t(`doorHosts.log.reasons.${reason}`),
      !reason && turnedAway === count && t('doorHosts.log.usedCard'),
      counted > 0 && counted < count && t('doorHosts.log.fitted', { count: counted }),
      extra > 0 && t('doorHosts.log.apart', { count: extra }),
    ),
    source: sideBySide(
      byName && t('doorHosts.log.by', { name: byName }),
      isLate && t('doorHosts.log.synced', { time: doorTime(recordedAt, wording) }),
    ),
  };
}
