// Cuts a paste into rows, and a row into cells.
import Papa from 'papaparse';
import { digitCount, hasOpenQuote, mayBePhone, tidy } from './text.js';

export const LONGEST_ROW = 5_000;
export const SEPARATORS = ['\t', ';', '|', ','];
// A stray quote must cost its own line only, not every line up to the next quote.
const MOST_LINES_IN_ROW = 30;
const CELLS_TO_JUDGE_BY = 200;
const WHOLE_NUMBER = /^(\+?\d{1,3}(?:,\d{3})+|\+?\d+)(?:[.,]00?)?$/;

export const splitLines = (text) => text.split(/\r\n|[\n\r\u0085\u2028\u2029]/);

/** An empty row of a spreadsheet keeps its separators and quotes. */
export const isEmptyLine = (line) => !/[^\s\p{Cf},;"|]/u.test(line);

const parse = (text, delimiter, options) => Papa.parse(text, { delimiter, newline: '\n', ...options });

/** The text of the row that starts at `lines[at]`: that line, and those that a quoted cell runs on into. */
export function rowAt(lines, at, separators) {
  const line = lines[at];
  if (line.length > LONGEST_ROW || !hasOpenQuote(line)) return line;
  const following = lines.slice(at + 1, at + MOST_LINES_IN_ROW);
  const closesAt = following.findIndex((next) => next.length > LONGEST_ROW || hasOpenQuote(next));
  const text = [line, ...following.slice(0, closesAt + 1)].join('\n');
  const isOneRow = (separator) => {
    const { data, errors } = parse(text, separator);
    return errors.length === 0 && data.length === 1 && data[0].length > 1;
  };
  return text.length <= LONGEST_ROW && separators.some(isOneRow) ? text : line;
}

/** A row's cells, trimmed. Null if it is too long, or leaves a quote open. */
export function cellsOf(row, separator) {
  if (row.length > LONGEST_ROW) return null;
  const quoted = parse(row, separator);
  if (quoted.errors.length > 0 && hasOpenQuote(row)) return null;
  // Google Sheets copies `"Mama J" Mushi` as it is.
  const { data } = quoted.errors.length > 0 ? parse(row, separator, { fastMode: true }) : quoted;
  return (data[0] ?? []).map((cell) => cell.trim().replace(/^=?["“]([^"“”]*)["”]$|^'(.*)'$/, '$1$2'));
}

/** The phone in a cell, without what a spreadsheet did to it when it took it for a quantity. */
export function phoneInCell(cell) {
  const text = tidy(cell)
    .replace(/^'|^tel:/i, '')
    .replace(/^O(?=\d{3})/, '0');
  return WHOLE_NUMBER.exec(text)?.[1].replace(/,/g, '') ?? text;
}

/** Whether a cell holds nothing but a phone, right or faulty. */
export function isPhoneCell(cell = '') {
  const text = phoneInCell(cell);
  return /^[\d+ ().\p{Pd}]+$/u.test(text) && mayBePhone(text);
}

/** As `isPhoneCell`, where no heading helps to tell a phone from an amount or a date. */
export const isSurelyPhoneCell = (cell = '') =>
  isPhoneCell(cell) && (digitCount(phoneInCell(cell)) >= 9 || cell.startsWith('+'));

/** Enough of a column's cells to judge it by. */
export const firstCells = (cells) => cells.slice(0, CELLS_TO_JUDGE_BY);

export const isMostly = (cells, test) => firstCells(cells).filter(test).length * 2 > firstCells(cells).length;
