// What each column of a table is for, judged by its heading and its cells.
import { LIMITS } from '../limits.js';
import { firstCells, isFilled, isMostly, isPhoneCell, isSurelyPhoneCell } from './cells.js';
import { NAME_KINDS, PHONE_KINDS } from './headings.js';
import { findParties, findPlainList, sizeInCell } from './party-columns.js';
import { hasLetter, tidy } from './text.js';

export const COLUMN_ROLES = ['name', 'phone', 'partySize', 'plusOnes', 'notes', 'skip'];

const NO_GUESTS_NAME = ['other', 'inviter'];
const SAMPLES = 3;
const SHORTEST_COUNT = 5;
const ROW_NUMBER = /^[#(]?(\d{1,5})(?:[.,]0+|[.)])?$/;
const FULL_NAME = /^\D+ [^\p{Ll}\d\s][^\d\s]*$/u;

const distinctCount = ({ cells }) => new Set(cells).size;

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
  const holding = (kinds, test) => columns.filter(({ kind, cells }) => kinds.includes(kind) && isMostly(cells, test));
  const choices = [
    () => holding(['mobile', 'phone'], (cell) => /\d{3}/.test(tidy(cell))),
    () => holding([...PHONE_KINDS, 'likePhone'], isPhoneCell),
    () => holding(['unknown', 'blank'], isSurelyPhoneCell),
    () => columns.filter(({ kind }) => kind === 'mobile' || kind === 'phone').slice(0, 1),
  ];
  return choices.reduce((found, choose) => (found.length > 0 ? found : choose()), []);
}

function findNames(columns, phones) {
  const ofKind = (...kinds) => columns.filter((column) => !column.role && kinds.includes(column.kind));
  const [whole, first] = [ofKind('name'), ofKind('firstName')];
  // Two lists side by side: both are named, so that a row with two guests is handed back.
  if (whole.length > 1 && phones.length > 1) return whole;
  if (whole[0]?.cells.length > 0 && first.length > 0) {
    for (const part of ofKind('firstName', 'middleName', 'lastName')) part.role = 'skip';
  }
  const known = ofKind(...NAME_KINDS).filter((column) => !whole.slice(1).includes(column));
  if (known.length > 0) return known;

  const isName = (cell) => hasLetter(cell) && typeof sizeInCell(cell) !== 'number';
  const texts = columns.filter(
    ({ role, kind, cells }) => !role && !NO_GUESTS_NAME.includes(kind) && isMostly(cells, isName),
  );
  const headed = texts.filter(({ kind }) => ['likeName', 'partySize', 'phone'].includes(kind));
  if (headed.length === 1) return headed;
  // A column such as Side repeats itself, and names do not.
  if (texts.length === 1) return texts[0].heading && distinctCount(texts[0]) * 2 <= texts[0].cells.length ? [] : texts;
  // Two columns of words before the phone may be a name and a surname.
  const [before, ...alsoBefore] = texts.filter(({ at }) => at < phones[0]?.at);
  if (!before || alsoBefore.length > 0) return [];
  const lead = distinctCount(before) - Math.max(...texts.filter((other) => other !== before).map(distinctCount));
  return lead > 1 || (lead >= 0 && isMostly(before.cells, (cell) => cell.length <= LIMITS.name && FULL_NAME.test(cell)))
    ? [before]
    : [];
}

/**
 * Judges a table by the cells of its `rows` → `{columns: [{at, heading, kind, samples, role, isUnsure}], isPlainList}`.
 * A column that `isUnsure` may hold the party size, and only the host can say. The roles `chosen` override ours.
 * It yields after each column.
 */
export function* readColumns({ headings, kinds, headingRow }, rows, chosen = []) {
  const columns = [];
  for (const [at, heading] of headings.entries()) {
    const cells = rows.map((row) => row[at]).filter((cell) => cell && !/^\p{Pd}$/u.test(cell));
    columns.push({ at, heading, kind: kinds[at], cells });
    yield;
  }
  const phones = findPhones(columns);
  for (const column of phones) column.role = 'phone';
  const first = columns.find(isFilled);
  for (const column of columns) if (!column.role && isRowNumbers(column, column === first)) column.role = 'skip';
  for (const column of findNames(columns, phones)) column.role = 'name';
  yield* findParties(columns, rows);
  const isPlainList = headingRow === null && chosen.length === 0 && findPlainList(columns);

  return {
    isPlainList,
    columns: columns.map(({ at, heading, kind, cells, role = 'notes', isUnsure = false }) => ({
      at,
      heading,
      kind,
      samples: [...new Set(firstCells(cells))].slice(0, SAMPLES),
      role: chosen[at] ?? role,
      isUnsure: isUnsure && !chosen[at],
    })),
  };
}

/** `"Heads"`, or `column 3` where it has no heading. */
export const columnName = ({ heading, at }) => (heading ? `"${heading}"` : `column ${at + 1}`);

/** `name` or `phone`, if none of `roles` is that. */
export const missingRole = (roles) => ['name', 'phone'].find((role) => !roles.includes(role));
