const HOUR_MS = 3_600_000;
// A restart or a flat battery must not move a volunteer to another day in the middle of their shift.
const SHIFT_BREAK_MS = 2 * HOUR_MS;
const SAME_DAY_MS = 12 * HOUR_MS;

/**
 * The id of the day whose door to open: the one that starts nearest to `now`, unless `gate`, the one last open here,
 * is still being kept. A day with no date is kept until a dated one is at hand.
 */
export function chooseDay(days, gate, now) {
  const distance = (instant) => (instant ? Math.abs(Date.parse(now) - Date.parse(instant)) : Number.MAX_VALUE);
  const last = days.find(({ id }) => id === gate?.dayId);
  const [nearest] = (last ? [last, ...days] : [...days]).sort((a, b) => distance(a.startsAt) - distance(b.startsAt));
  if (!last) return nearest?.id;
  const isKept = distance(gate.openedAt) < SHIFT_BREAK_MS;
  return isKept || (!last.startsAt && distance(nearest.startsAt) > SAME_DAY_MS) ? last.id : nearest.id;
}
