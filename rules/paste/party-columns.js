// Which columns of a table say how many a card admits, and which might.
import { LIMITS } from '../limits.js';
import { isFilled, isMostly } from './cells.js';
import { partiesInCell, plusOnesInCell, sizeOfWord, takePartyMarks } from './party.js';
import { tidy } from './text.js';

const LONGEST_PARTY = 40;
const SMALL_NUMBER = /^-?\d{1,3}(?:[.,]\d\d?)?$/;
// The bride's party, or a dress size.
const ALSO_NO_COUNT = /^(?:party|size)$/i;
const MAY_HOLD_SIZE = ['partySize', 'unknown', 'blank', 'number', 'cardType', 'cardCount', 'likeName', 'likePhone'];

export const sizeInCell = (cell) => (cell.length > LONGEST_PARTY ? undefined : partiesInCell(tidy(cell), '')[0]?.size);
const isWordCell = (cell) => cell.length <= LONGEST_PARTY && Boolean(sizeOfWord(cell));

/** Whether a cell would pass for a party size, or has one in it. */
export function mayBeSize(cell) {
  if (cell.length > LONGEST_PARTY) return false;
  const size = sizeInCell(cell);
  return (size >= 1 && size <= LIMITS.partySize) || takePartyMarks(tidy(cell)).parties.length > 0;
}

function isSizeByWords({ kind, cells }) {
  if (cells.length === 0 || kind === 'noCard') return false;
  if (kind === 'cardType') return cells.some(isWordCell);
  // Table D is no double.
  return cells.every((cell) => isWordCell(cell) && (kind !== 'other' || cell.length > 1));
}

/** Gives the `columns` that have no role yet a party's role, or `isUnsure`. It yields after each that it searches. */
export function* findParties(columns, rows) {
  const open = columns.filter(({ role }) => !role);
  const isOfSomethingElse = ({ heading, cells }) => ALSO_NO_COUNT.test(heading) && !isMostly(cells, mayBeSize);
  const headed = open.filter((column) => column.kind === 'partySize' && !isOfSomethingElse(column));
  const plusOnes = open.filter(({ kind }) => kind === 'plusOnes');
  const worded = open.filter((column) => !plusOnes.includes(column) && isSizeByWords(column));
  const sizes = [
    ...headed,
    ...worded.filter(({ kind }) => kind === 'cardType' || (kind !== 'partySize' && !headed.some(isFilled))),
  ];
  for (const column of sizes) column.role = 'partySize';

  for (const column of plusOnes) {
    const size = sizes.find(isFilled);
    const isOnTop = (cells) => {
      const more = plusOnesInCell(cells[column.at] ?? '');
      return more > 0 && sizeInCell(cells[size.at] ?? '') !== 1 + more;
    };
    // Beside a party size, plus ones are either a part of it or on top of it.
    if (size) column.isUnsure = rows.some(isOnTop);
    else column.role = 'plusOnes';
  }
  if ([...sizes, ...plusOnes].some(isFilled)) return;
  for (const column of open.filter(({ kind, role }) => !role && MAY_HOLD_SIZE.includes(kind))) {
    column.isUnsure = [...new Set(column.cells)].some(mayBeSize);
    yield;
  }
}

/** Whether columns without headings hold only what a free line does. A number among them is then the party size. */
export function findPlainList(columns) {
  const others = columns.filter(({ role, cells }) => !['name', 'phone', 'skip'].includes(role) && cells.length > 0);
  const [other] = others;
  const count = (role) => columns.filter((column) => column.role === role).length;
  if (count('phone') > 1) return true;
  if (count('name') !== 1 || others.length > 1) return false;
  if (!other) return true;
  const tooLarge = other.cells.filter((cell) => Number(cell) > LIMITS.partySize).length;
  const isSizes =
    other !== columns.find(isFilled) && other.cells.some((cell) => mayBeSize(cell) || SMALL_NUMBER.test(cell));
  if (!isSizes || (tooLarge >= 3 && tooLarge * 5 >= other.cells.length)) return false;
  Object.assign(other, { role: 'partySize', isUnsure: false });
  return true;
}
