// Fitting a card's words to a quarter of an A4 sheet. The page runs no script and the printer's fonts are unknown, so
// their height is estimated for a wide font. The sizes are those of views/printed.eta, in points.
const SIZES = [13, 12, 11, 10, 9];
const SMALLEST = 8;
const ROOM = { width: 214, height: 172 };
const LETTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.25;
const MOST_MESSAGE_LINES = 5;

const heightOf = (text, size) => Math.ceil((text.length * size * LETTER_WIDTH) / ROOM.width) * size * LINE_HEIGHT;

/** A card message with no empty lines, and as one paragraph if it has many. */
export function inFewLines(message) {
  const lines = message.split(/\s*\n\s*/);
  return lines.join(lines.length > MOST_MESSAGE_LINES ? ' ' : '\n');
}

/** The largest type at which a card fits. Nothing is cut: one that does not fit at the smallest grows taller. */
export function typeSizeFor({ title, dayName, hostNames, date, time, venue, message }, { name }) {
  const texts = [
    [title, 1.7],
    [dayName, 1.2],
    [hostNames, 0.9],
    [date, 1],
    [time, 1],
    [venue, 1],
    ...message.split('\n').map((line) => [line, 0.9]),
    [name, 1.2],
  ];
  const heightAt = (size) => texts.reduce((sum, [text, scale]) => sum + heightOf(text ?? '', size * scale), 0);
  return SIZES.find((size) => heightAt(size) <= ROOM.height) ?? SMALLEST;
}
