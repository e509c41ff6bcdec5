// Finds the tables in a paste, by their heading rows or else by their shape.
import { cellsOf, isEmptyLine, isSurelyPhoneCell, LONGEST_ROW, rowAt, SEPARATORS, splitLines } from './cells.js';
import { kindOfHeading, NAME_KINDS, PHONE_KINDS } from './headings.js';
import { sizeOfWord } from './party.js';
import { CHAT_STAMP, hasLetter, holdsPhone, tidy } from './text.js';

const HEADING_SEPARATORS = [...SEPARATORS, ' - ', ' – '];
export const MOST_COLUMNS = 200;
const MOST_TABLES = 100;
const ROWS_TO_JUDGE_BY = 50;

const someOf = (kinds, wanted) => kinds.some((kind) => wanted.includes(kind));
const isNumber = (cell = '') => /^\d+$/.test(cell);

/** Whether the cells that `separator` parts in `text` were typed as a sentence is. */
export const isProse = (text, separator) =>
  separator.includes(' ') || (/[,;]/.test(separator) && text.includes(`${separator} `));

function namesNameAndPhone({ kinds, separator, headingRow }) {
  const mayBeGreeting = kinds[0] === 'unknown' && isProse(headingRow, separator);
  return someOf(kinds, NAME_KINDS) && someOf(kinds, PHONE_KINDS) && !mayBeGreeting;
}

// Headings that we do not all know must line up with the row beneath, and not be a greeting or a guest without a phone.
function headsRow({ separator, headings, kinds, headingRow }, row) {
  const cells = cellsOf(row.text, separator) ?? [];
  const phoneAt = cells.findIndex(isSurelyPhoneCell);
  if (phoneAt < 0 || cells.length > headings.length || !hasLetter(headings[phoneAt])) return false;
  if (headings.some((heading) => isNumber(heading) || sizeOfWord(heading))) return false;
  const phoneKinds = [...PHONE_KINDS, 'likePhone'];
  if (phoneKinds.includes(kinds[phoneAt]))
    return kinds[phoneAt] !== 'likePhone' || someOf(kinds, [...NAME_KINDS, 'likeName']);
  if (someOf(kinds, ['mobile', 'phone', 'likePhone'])) return false;
  const headsNumber = cells.some((cell, at) => at !== phoneAt && isNumber(cell) && hasLetter(headings[at]));
  return someOf(kinds, [...NAME_KINDS, 'partySize', 'plusOnes']) || (headsNumber && !isProse(headingRow, separator));
}

function tableHeadedBy(text, isHeadingRow) {
  for (const separator of HEADING_SEPARATORS) {
    const cells = text.includes(separator) ? cellsOf(text, separator) : null;
    if (!cells || cells.length < 2 || cells.length > MOST_COLUMNS) continue;
    const headings = cells.map((cell) => tidy(cell).replace(/ ?:$/, ''));
    const table = { separator, headings, kinds: headings.map(kindOfHeading), headingRow: text };
    if (isHeadingRow(table)) return table;
  }
  return null;
}

function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
}

/** The table that rows without headings make, when most have their phone in one column. */
function tableShapedBy(rows, isForced) {
  const sample = rows.filter((row) => row.holdsPhone).slice(0, ROWS_TO_JUDGE_BY);
  if (sample.some(({ text }) => CHAT_STAMP.test(tidy(text)))) return null;
  for (const separator of SEPARATORS) {
    const split = sample.map(({ text }) => cellsOf(text, separator) ?? []).filter((cells) => cells.length > 1);
    const [phoneAt, count] = commonest(split.map((cells) => cells.findIndex(isSurelyPhoneCell)));
    const width = Math.max(0, ...split.map((cells) => cells.length));
    if (split.length * 2 <= sample.length || width > MOST_COLUMNS) continue;
    // Commas are typed by hand too, where one more of them shifts every cell.
    const isTyped = separator === ',' || isProse(sample[0].text, separator);
    const isEven = !isTyped || (count > 1 && split.every((cells) => cells.length === width));
    if (isForced || (phoneAt >= 0 && count * 2 > sample.length && isEven)) {
      return { separator, headings: Array(width).fill(''), kinds: Array(width).fill('blank'), headingRow: null };
    }
  }
  return null;
}

/**
 * Cuts `text` into its rows that are not empty → `[{line, text, holdsPhone, isHeading, table}]`, or null past `most`.
 * `table` is `{separator, headings, kinds, headingRow}`, one for all the rows under like headings, or null for a free
 * line. With `isTable`, any separator makes a table. It yields after each row.
 */
export function* layOut(text, { most, isTable }) {
  const [lines, rows, tables] = [splitLines(text), [], new Map()];
  let [table, hasSeenPhone] = [null, false];
  const begin = (row, found) => {
    if (!found) return;
    const key = found.headings.join(found.separator).toLowerCase();
    if (!tables.has(key)) tables.set(key, found);
    table = tables.get(key);
    Object.assign(row, { isHeading: true, table });
  };

  for (let at = 0; at < lines.length; at += 1) {
    if (isEmptyLine(lines[at])) continue;
    if (rows.length === most || tables.size > MOST_TABLES) return null;
    const content = rowAt(lines, at, table ? [table.separator] : SEPARATORS);
    const isReadable = content.length <= LONGEST_ROW;
    const row = { line: at + 1, text: content, holdsPhone: !isReadable || holdsPhone(content), isHeading: false };
    const above = rows[rows.length - 1];
    if (!row.holdsPhone) begin(row, tableHeadedBy(content, namesNameAndPhone));
    else if (above && !table && !hasSeenPhone) {
      begin(
        above,
        tableHeadedBy(above.text, (found) => headsRow(found, row)),
      );
    }
    hasSeenPhone ||= row.holdsPhone;
    rows.push(Object.assign(row, { table }));
    at += content.split('\n').length - 1;
    yield;
  }

  if (table) return rows;
  const shaped = tableShapedBy(rows, isTable);
  return rows.map((row) => ({ ...row, table: shaped }));
}
