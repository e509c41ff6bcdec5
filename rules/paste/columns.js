// What each column of a table is for, judged by its heading and its cells.
import { LIMITS } from '../limits.js';
import { firstCells, isMostly, isPhoneCell, isSurelyPhoneCell } from './cells.js';
import { NAME_KINDS, PHONE_KINDS } from './headings.js';
import { countInCell, isSizeCell, LONGEST_SIZE, partiesInCell, partyWordsIn, sizeOfWord } from './party.js';
import { hasLetter } from './text.js';

export const PARTY_ROLES = ['partySize', 'plusOnes', 'single', 'double'];
export const COLUMN_ROLES = ['name', 'phone', ...PARTY_ROLES, 'notes', 'skip'];

const MAY_HOLD_SIZE = ['partySize', 'unknown', 'blank', 'number', 'cardType', 'cardCount', 'likeName', 'likePhone'];
const SHORTEST_COUNT = 5;
const ROW_NUMBER = /^[#(]?(\d{1,5})(?:[.,]0+|[.)])?$/;
const FULL_NAME = /^\D{1,100} [^\p{Ll}\d\s][^\d\s]*$/u;

const isFilled = ({ cells }) => cells.length > 0;
const distinctCount = ({ cells }) => new Set(cells).size;
const samplesOf = (cells) => [...new Set(firstCells(cells))].slice(0, 3);
const ofKind = (columns, ...kinds) => columns.filter(({ role, kind }) => !role && kinds.includes(kind));

function isRowNumbers({ at, kind, cells }, isFirst) {
  if (!['serial', 'number', 'unknown', 'blank'].includes(kind) || !isMostly(cells, (cell) => ROW_NUMBER.test(cell)))
    return false;
  if (kind === 'serial') return true;
  const numbers = cells.map((cell) => Number(ROW_NUMBER.exec(cell)?.[1])).filter((number) => number >= 0);
  const steps = numbers.filter((number, row) => number === numbers[row - 1] + 1).length;
  const counts = steps * 5 >= (numbers.length - 1) * 4;
  // A sheet that was sorted by name has its row numbers in any order, and one in parts starts them again.
  const isExpected = isFirst && (kind === 'number' || (kind === 'blank' && at === 0));
  if (isExpected) return new Set(numbers).size === numbers.length || steps * 2 >= numbers.length;
  return (kind !== 'blank' || isFirst) && counts && numbers.length >= SHORTEST_COUNT;
}

function findPhones(columns) {
  const holding = (kinds, test) => ofKind(columns, ...kinds).filter(({ cells }) => isMostly(cells, test));
  return [
    holding(['mobile', 'phone'], (cell) => /\d{3}/.test(cell)),
    holding([...PHONE_KINDS, 'likePhone'], isPhoneCell),
    holding(['unknown', 'blank'], isSurelyPhoneCell),
    ofKind(columns, 'mobile', 'phone').slice(0, 1),
  ].find((found) => found.length > 0);
}

function findNames(columns) {
  const phones = columns.filter(({ role }) => role === 'phone');
  const whole = ofKind(columns, 'name');
  // Two lists side by side: both are named, so that a row with two guests is handed back.
  if (whole.length > 1 && phones.length > 1) return whole;
  if (whole[0]?.cells.length > 0 && ofKind(columns, 'firstName').length > 0) {
    for (const part of ofKind(columns, 'firstName', 'middleName', 'lastName')) part.role = 'skip';
  }
  const known = ofKind(columns, ...NAME_KINDS).filter((column) => !whole.slice(1).includes(column));
  if (known.length > 0) return known;

  const holdsNames = ({ cells }) => isMostly(cells, (cell) => hasLetter(cell) && !isSizeCell(cell));
  const headed = ofKind(columns, 'likeName', 'partySize', 'phone').filter(holdsNames);
  const texts = [...headed, ...ofKind(columns, 'unknown', 'blank').filter(holdsNames)];
  if (headed.length === 1) return headed;
  if (texts.length === 1 && !texts[0].heading) return texts;
  // Two columns of words before the phone may be a name and a surname. A side repeats itself, and names do not.
  const before = texts.filter(({ at }) => at < phones[0]?.at);
  const most = Math.max(...texts.map(distinctCount));
  const areNames = (each) => distinctCount(each) === most && most * 2 > each.cells.length;
  return before.filter((each) => !before[1] && areNames(each) && isMostly(each.cells, (cell) => FULL_NAME.test(cell)));
}

function isSizeByWords({ kind, cells }) {
  // A lone S or D under a heading such as Table is that table's name.
  const isWord = (cell) => cell.length <= LONGEST_SIZE && sizeOfWord(cell) && (kind !== 'other' || cell.length > 1);
  return kind === 'cardType' ? cells.some((cell) => hasLetter(cell) && isSizeCell(cell)) : cells.every(isWord);
}

/** Gives a party's role to the `columns` that plainly have one. Those that might are `isUnsure`. */
function* findParties(columns, rows) {
  const filled = columns.filter(isFilled);
  const having = (role) => filled.find((column) => column.role === role);
  // Two of a kind, such as the cards of the send-off and of the wedding, cannot both be this day's.
  const give = (role, found) => found.forEach((each) => Object.assign(each, found[1] ? { isUnsure: true } : { role }));
  for (const role of ['single', 'double']) give(role, ofKind(filled, role));
  if (!having('partySize')) {
    // Party may mean a side and Size a dress size, so their cells must look like party sizes too.
    const counts = ({ heading, cells }) => !/^(?:party|size)$/i.test(heading) || isMostly(cells, isSizeCell);
    const headed = ofKind(filled, 'partySize').filter(counts);
    const kinds = headed.length > 0 ? ['cardType'] : [...MAY_HOLD_SIZE, 'other'];
    for (const found of [headed, ofKind(filled, ...kinds).filter(isSizeByWords)]) give('partySize', found);
  }
  for (const column of ofKind(filled, 'plusOnes')) {
    // Beside a party size, plus ones are either a part of it or on top of it.
    const isOnTop = ({ [column.at]: more = '', [having('partySize').at]: size = '' }) =>
      countInCell(more) > 0 && partiesInCell(size)[0].size !== 1 + countInCell(more);
    if (having('partySize')) column.isUnsure = rows.some(isOnTop);
    else column.role = 'plusOnes';
  }
  if (having('partySize') || having('plusOnes') || (having('single') && having('double'))) return;
  for (const column of ofKind(filled, ...MAY_HOLD_SIZE)) {
    // A word such as Double is asked about by itself, and a number or a letter only makes sense by its column.
    const isBare = (cell) => !/\p{L}{4}/u.test(cell) && isSizeCell(cell);
    const { heading, cells } = column;
    // Ticks say nothing themselves, so their heading may: 1 and 2, or the price of each card.
    const isTicked = (sizeOfWord(heading) || /^\d/.test(heading)) && cells.some((cell) => countInCell(cell) === 1);
    column.isUnsure ||= isTicked || partyWordsIn(heading).length > 0 || [...new Set(cells)].some(isBare);
    yield;
  }
}

/** Whether columns without headings hold only what a free line does. A number among them is then the party size. */
function findPlainList(columns) {
  const [other, ...more] = columns.filter(isFilled).filter(({ role }) => !['name', 'phone', 'skip'].includes(role));
  const count = (role) => columns.filter((column) => column.role === role).length;
  if (count('phone') > 1) return true;
  if (count('name') !== 1 || more.length > 0) return false;
  if (!other) return true;
  const tooLarge = other.cells.filter((cell) => Number(cell) > LIMITS.partySize).length;
  const isSmall = (cell) => isSizeCell(cell) || /^-?\d{1,3}(?:[.,]\d\d?)?$/.test(cell);
  const isSizes = other !== columns.find(isFilled) && other.cells.some(isSmall);
  if (!isSizes || (tooLarge >= 3 && tooLarge * 5 >= other.cells.length)) return false;
  Object.assign(other, { role: 'partySize', isUnsure: false });
  return true;
}

/**
 * Judges a table by the cells of its `rows` → `{columns: [{at, heading, kind, samples, role, isChosen, isUnsure}],
 * isPlainList}`. The roles `chosen` by the host stand, and we find the others. It yields after each column.
 */
export function* readColumns({ headings, kinds, headingRow }, rows, chosen = []) {
  const columns = [];
  for (const [at, heading] of headings.entries()) {
    const cells = rows.map((row) => row[at]).filter((cell) => cell && !/^\p{Pd}$/u.test(cell));
    columns.push({ at, heading, kind: kinds[at], cells, role: chosen[at], isChosen: Boolean(chosen[at]) });
    yield;
  }
  if (!chosen.includes('phone')) for (const column of findPhones(columns) ?? []) column.role = 'phone';
  const first = columns.find(isFilled);
  for (const column of columns) if (!column.role && isRowNumbers(column, column === first)) column.role = 'skip';
  if (!chosen.includes('name')) for (const column of findNames(columns)) column.role = 'name';
  yield* findParties(columns, rows);
  const isPlainList = headingRow === null && chosen.length === 0 && findPlainList(columns);
  const judged = ({ cells, role = 'notes', ...column }) => ({ ...column, role, samples: samplesOf(cells) });
  return { isPlainList, columns: columns.map(judged) };
}

/** `name` or `phone`, if none of `roles` is that. */
export const missingRole = (roles) => ['name', 'phone'].find((role) => !roles.includes(role));
