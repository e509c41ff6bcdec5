// A pasted sheet leaves a line such as "Side: Bride" in each guest's notes, and so sorts them into groups.

const linesOf = ({ notes }) =>
  notes
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);

// Capitals and spacing vary with whoever typed the sheet. Every other sign counts, so that -5,000 is not 5,000.
const keyOf = (line) => line.normalize().toLowerCase().replace(/\s+/g, ' ').replace(/ ?: ?/g, ':');

/** A test for guests whose notes have this whole line: "Side: Bride" does not find "Side: Bridegroom". */
export function hasNoteLine(line) {
  const wanted = keyOf(line);
  return (guest) => linesOf(guest).some((own) => keyOf(own) === wanted);
}

/** Each different line in the notes of `guests` → `[{name, count}]`, the most shared first. */
export function noteLines(guests) {
  const lines = new Map();
  for (const guest of guests) {
    for (const [key, name] of new Map(linesOf(guest).map((line) => [keyOf(line), line]))) {
      if (!lines.has(key)) lines.set(key, { name, count: 0 });
      lines.get(key).count += 1;
    }
  }
  return [...lines.values()].sort((a, b) => b.count - a.count);
}
