import { guestColumns, readHeadings } from './pasted-columns.js';
import { readGuestLine } from './pasted-line.js';

/** The lines of a pasted text. Line numbers count from 1 in this array. */
export const splitLines = (text) => text.split(/\r\n|[\n\r\u0085\u2028\u2029]/);

/** An empty row of a spreadsheet keeps its separators and quotes. */
export const isEmptyLine = (line) => !/[^\s\p{Cf},;"|]/u.test(line);

/**
 * Reads one guest a line → `{guests: [{line, name, phone, partySize}], rejected: [{line, message}]}`.
 * `phoneOptions` is `{country, practice}`. Repeated numbers are left for the caller to find.
 */
export function readPastedList(text, phoneOptions) {
  const [guests, rejected] = [[], []];
  let headings = null;
  splitLines(text).forEach((content, index) => {
    if (isEmptyLine(content)) return;
    const line = index + 1;
    const newHeadings = readHeadings(content);
    if (newHeadings) {
      headings = newHeadings;
      rejected.push({ line, message: 'These are column headings, not a guest.' });
      return;
    }
    const { guest, error } = readGuestLine(headings ? guestColumns(content, headings) : content, phoneOptions);
    if (guest) guests.push({ line, ...guest });
    else rejected.push({ line, message: error });
  });
  return { guests, rejected };
}
