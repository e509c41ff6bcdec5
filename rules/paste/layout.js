// Finds the tables in a paste, by their heading rows or else by their shape.
import { LIMITS } from '../limits.js';
import { phrase } from '../phrase.js';
import { cellsOf, isEmptyLine, isSurelyPhoneCell, LONGEST_ROW, rowAt, SEPARATORS, splitLines } from './cells.js';
import { kindOfHeading, NAME_KINDS, PHONE_KINDS } from './headings.js';
import { sizeOfWord } from './party.js';
import { CHAT_STAMP, hasLetter, holdsPhone, tidy } from './text.js';

const HEADING_SEPARATORS = [...SEPARATORS, ' - ', ' – '];
export const TOO_MANY_ROWS = phrase('rules.paste.tooManyRows', { most: LIMITS.importRows });
// Titles and totals do not count towards the limit, but they have one too.
const MOST_ROWS = 2 * LIMITS.importRows;
export const MOST_COLUMNS = 100;
const MOST_TABLES = 100;
const ROWS_TO_JUDGE_BY = 50;

const someOf = (kinds, wanted) => kinds.some((kind) => wanted.includes(kind));
const isTooWide = (row) =>
  row.length > MOST_COLUMNS &&
  SEPARATORS.some((by) => row.split(by).length > MOST_COLUMNS && cellsOf(row, by)?.slice(MOST_COLUMNS).some(Boolean));
const isNumber = (cell = '') => /^\d+$/.test(cell);

/** Whether the cells that `separator` parts in `text` were typed as a sentence is. */
export const isProse = (text, separator) =>
  separator.includes(' ') || (/[,;]/.test(separator) && text.includes(`${separator} `));

function tableOf(separator, cells, headingRow) {
  const headings = cells.slice(0, MOST_COLUMNS).map((cell) => tidy(cell).replace(/ ?:$/, ''));
  const shape = headings.join(separator).toLowerCase();
  return { separator, headings, kinds: headings.map(kindOfHeading), headingRow, shape };
}

function namesNameAndPhone({ kinds, separator, headingRow }) {
  const mayBeGreeting = ['unknown', 'likeName'].includes(kinds[0]) && isProse(headingRow, separator);
  return someOf(kinds, [...NAME_KINDS, 'likeName']) && someOf(kinds, [...PHONE_KINDS, 'likePhone']) && !mayBeGreeting;
}

// Headings that we do not all know must line up with the row beneath, and not be a greeting or a guest without a phone.
function headsRow({ separator, headings, kinds, headingRow }, row) {
  const cells = cellsOf(row.text, separator) ?? [];
  const phoneAt = cells.findIndex(isSurelyPhoneCell);
  if (phoneAt < 0 || cells.length > headings.length || !hasLetter(headings[phoneAt])) return false;
  if (headings.some((heading) => isNumber(heading) || sizeOfWord(heading))) return false;
  if (someOf(kinds, ['mobile', 'phone', 'likePhone'])) return PHONE_KINDS.includes(kinds[phoneAt]);
  const headsNumber = cells.some((cell, at) => at !== phoneAt && isNumber(cell) && hasLetter(headings[at]));
  return (
    someOf(kinds, [...NAME_KINDS, 'number', 'partySize', 'plusOnes']) ||
    (headsNumber && !isProse(headingRow, separator))
  );
}

function tableHeadedBy(text, isHeadingRow) {
  for (const separator of HEADING_SEPARATORS) {
    const cells = text.includes(separator) ? cellsOf(text, separator) : null;
    const table = cells?.length > 1 && tableOf(separator, cells, text);
    if (table && isHeadingRow(table)) return table;
  }
  return null;
}

/** `table` with the second row of its headings, such as SINGLE and DOUBLE under AINA YA KADI, if `text` is that. */
function withSubheadings({ separator, headings, kinds, headingRow }, text) {
  const cells = cellsOf(text, separator) ?? [];
  const isUnderGuest = (cell, at) => cell && [...NAME_KINDS, ...PHONE_KINDS].includes(kinds[at]);
  const isHeading = (cell) => hasLetter(cell) || /^[12]$/.test(cell);
  if (cells[0] || cells.filter(isHeading).length < 2 || cells.some(isUnderGuest)) return null;
  const merged = Object.assign([...headings], cells).map((cell, at) => cell || (headings[at] ?? ''));
  return tableOf(separator, merged, headingRow);
}

function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
}

/** The table that rows without headings make, when most have their phone in one column. */
function tableShapedBy(rows, isChosen) {
  const sample = rows.filter((row) => row.holdsPhone).slice(0, ROWS_TO_JUDGE_BY);
  if (sample.some(({ text }) => CHAT_STAMP.test(tidy(text)))) return null;
  for (const separator of SEPARATORS) {
    const split = sample.map(({ text }) => cellsOf(text, separator) ?? []).filter((cells) => cells.length > 1);
    const [phoneAt, count] = commonest(split.map((cells) => cells.findIndex(isSurelyPhoneCell)));
    const width = Math.max(0, ...split.map((cells) => cells.length));
    if (split.length * 2 <= sample.length) continue;
    // Commas are typed by hand too, where one more of them shifts every cell.
    const isTyped = separator === ',' || isProse(sample[0].text, separator);
    const isEven = !isTyped || (count > 1 && split.every((cells) => cells.length === width));
    const table = tableOf(separator, Array(width).fill(''), null);
    if (isChosen(table.shape) || (phoneAt >= 0 && count * 2 > sample.length && isEven)) return table;
  }
  return null;
}

/**
 * Cuts `text` into its rows that are not empty → `{rows: [{line, text, holdsPhone, isHeading, table}]}`, or a `refusal`.
 * `table` is `{separator, headings, kinds, headingRow, shape}`, one for all the rows under like headings, or null for a
 * free line. Any separator makes a table of a shape that `isChosen`. It yields after each row.
 */
export function* layOut(text, isChosen) {
  const [lines, rows, tables] = [splitLines(text), [], new Map()];
  let [table, hasSeenPhone] = [null, false];
  const begin = (found, ...headingRows) => {
    if (!found) return;
    if (!tables.has(found.shape)) tables.set(found.shape, found);
    table = tables.get(found.shape);
    for (const row of headingRows) Object.assign(row, { isHeading: true, table });
  };

  for (let at = 0; at < lines.length; at += 1) {
    if (isEmptyLine(lines[at])) continue;
    if (rows.length === MOST_ROWS || tables.size > MOST_TABLES) return { refusal: TOO_MANY_ROWS };
    const content = rowAt(lines, at, table ? [table.separator] : SEPARATORS);
    const isReadable = content.length <= LONGEST_ROW;
    if (isReadable && isTooWide(content))
      return { refusal: phrase('rules.paste.tooWide', { line: at + 1, most: MOST_COLUMNS }) };
    const row = { line: at + 1, text: content, holdsPhone: !isReadable || holdsPhone(content), isHeading: false };
    const above = rows[rows.length - 1];
    const headsThis = (found) => headsRow(found, row);
    if (above?.isHeading && !row.holdsPhone) begin(withSubheadings(table, content), above, row);
    if (!row.holdsPhone) begin(tableHeadedBy(content, namesNameAndPhone), row);
    else if (above && !table && !hasSeenPhone) begin(tableHeadedBy(above.text, headsThis), above);
    hasSeenPhone ||= row.holdsPhone;
    rows.push(Object.assign(row, { table }));
    at += content.split('\n').length - 1;
    yield;
  }

  const shaped = !table && tableShapedBy(rows, isChosen);
  return { rows: shaped ? rows.map((row) => ({ ...row, table: shaped })) : rows };
}
