import { readGuestLine } from './pasted-line.js';

const PHONE_HEADING = /\b(phones?|telephone|tel|mobile|simu|contacts?|number|namba)\b/i;
const NAME_HEADING = /\b(names?|jina|majina|guest|mgeni)\b/i;
const SIZE_HEADING = /party|size|people|persons|pax|seats|guests|count|idadi|watu/i;
const OTHER_NUMBER_HEADING = /\b(table|meza|age|umri|room|seat|row|group|amount|kiasi)\b/i;

/** The lines of a pasted text. Line numbers count from 1 in this array. */
export const splitLines = (text) => text.split(/\r\n|[\n\r\u0085\u2028\u2029]/);

// An empty row of a spreadsheet keeps its separators and quotes.
const isEmpty = (line) => !/[^\s\p{Cf},;"|]/u.test(line);

/** What a line of column headings says about the numbers under it, or null for any other line. */
function readHeadings(line) {
  if (/\d{3}/.test(line) || !PHONE_HEADING.test(line) || !NAME_HEADING.test(line)) return null;
  const headings = line.split(/[\t,;|]/).filter((heading) => !isEmpty(heading));
  if (headings.length < 2) return null;
  const sizeAt = headings.findIndex((heading) => SIZE_HEADING.test(heading) && !NAME_HEADING.test(heading));
  const otherNumber = OTHER_NUMBER_HEADING.exec(headings.slice(1).join())?.[0];
  return { sizeComesFirst: sizeAt === 0, otherNumber };
}

/**
 * Reads one guest a line → `{guests: [{line, name, phone, partySize}], rejected: [{line, message}]}`.
 * `phoneOptions` is `{country, practice}`. Repeated numbers are left for the caller to find.
 */
export function readPastedList(text, phoneOptions) {
  const [guests, rejected] = [[], []];
  let columns = {};
  splitLines(text).forEach((content, index) => {
    if (isEmpty(content)) return;
    const line = index + 1;
    const headings = readHeadings(content);
    if (headings) {
      columns = headings;
      rejected.push({ line, message: 'These are column headings, not a guest.' });
      return;
    }
    const { guest, error } = readGuestLine(content, phoneOptions, columns);
    if (guest) guests.push({ line, ...guest });
    else rejected.push({ line, message: error });
  });
  return { guests, rejected };
}
