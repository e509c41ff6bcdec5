import { guestColumns, readHeadings } from './pasted-columns.js';
import { readGuestLine } from './pasted-line.js';

/** The lines of a pasted text. Line numbers count from 1 in this array. */
export const splitLines = (text) => text.split(/\r\n|[\n\r\u0085\u2028\u2029]/);

/** An empty row of a spreadsheet keeps its separators and quotes. */
export const isEmptyLine = (line) => !/[^\s\p{Cf},;"|]/u.test(line);

/**
 * → `readLine(content)`, to be called on each line in turn, since headings govern the lines under them. It answers
 * `{guest}`, `{error}`, or nothing for an empty line. `phoneOptions` is `{country, practice}`.
 * A caller that reads the same lines again can give a `readGuest` that remembers them.
 */
export function createLineReader(phoneOptions, readGuest = readGuestLine) {
  let headings = null;
  return (content) => {
    if (isEmptyLine(content)) return undefined;
    const newHeadings = readHeadings(content);
    if (!newHeadings) return readGuest(headings ? guestColumns(content, headings) : content, phoneOptions);
    headings = newHeadings;
    return { error: 'These are column headings, not a guest.' };
  };
}

/** What was read of each line, in order → `{guests: [{line, name, phone, partySize}], rejected: [{line, message}]}`. */
export function sortReadLines(results) {
  const [guests, rejected] = [[], []];
  results.forEach(({ guest, error } = {}, index) => {
    if (guest) guests.push({ line: index + 1, ...guest });
    else if (error) rejected.push({ line: index + 1, message: error });
  });
  return { guests, rejected };
}

/** Reads one guest a line (see `sortReadLines`). Repeated numbers are left for the caller to find. */
export const readPastedList = (text, phoneOptions) =>
  sortReadLines(splitLines(text).map(createLineReader(phoneOptions)));
