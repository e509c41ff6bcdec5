// A choice made tonight holds through a restart, but last week's kitchen party must not open at the wedding.
const CHOICE_HOLDS_MS = 12 * 3_600_000;

/** The id of the day whose door to open: the one open here lately, or else the one that starts nearest to `now`. */
export function chooseDay(days, gate, now) {
  const distance = (instant) => (instant ? Math.abs(Date.parse(now) - Date.parse(instant)) : Number.MAX_VALUE);
  const last = days.find(({ id }) => id === gate?.dayId);
  if (last && distance(gate.openedAt) < CHOICE_HOLDS_MS) return last.id;
  const candidates = last ? [last, ...days] : [...days];
  return candidates.sort((a, b) => distance(a.startsAt) - distance(b.startsAt))[0]?.id;
}
