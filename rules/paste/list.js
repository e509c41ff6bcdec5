// A pasted list, from text to guests. Each row is read right or handed back with its reason, never guessed at.
import { LIMITS } from '../limits.js';
import { findAsides, HEADINGS, otherNumberIn } from './asides.js';
import { cellsOf } from './cells.js';
import { readColumns } from './columns.js';
import { layOut } from './layout.js';
import { readGuestLine } from './line.js';
import { readTableRow } from './row.js';
import { followSections } from './sections.js';
import { readPhone } from '../phone.js';
import { typedGuestSchema } from '../schemas.js';

// Titles and totals do not count towards the limit, but they have one too.
const MOST_ROWS = 2 * LIMITS.importRows;
const TOO_MANY = { rows: [], table: null, isTooLong: true };

const holdsOtherNumbers = ({ kind, role }) => role === 'plusOnes' || (role === 'notes' && kind === 'other');

function checked({ notes, partySize, ...named }) {
  const fields = { ...named, ...(partySize !== undefined && { partySize }) };
  const { data, error } = typedGuestSchema.safeParse(
    notes.length > 0 ? { ...fields, notes: notes.join('\n') } : fields,
  );
  return data ? { guest: data } : { error: error.issues[0].message };
}

/** Gives each row of a table its `cells` → a map from each table to what its columns are. `chosen` is for the first. */
function* judgeTables(rows, asides, chosen) {
  const cellsByTable = new Map();
  for (const [at, row] of rows.entries()) {
    if (!row.table) continue;
    if (!cellsByTable.has(row.table)) cellsByTable.set(row.table, []);
    row.cells = cellsOf(row.text, row.table.separator);
    const isUnderColumns = row.cells?.length > 1 && !row.cells.slice(row.table.headings.length).some(Boolean);
    if (isUnderColumns && !asides[at]) cellsByTable.get(row.table).push(row.cells);
    yield;
  }
  const tables = new Map();
  for (const [table, cells] of cellsByTable) {
    const roles = tables.size === 0 ? chosen : undefined;
    tables.set(table, { ...table, ...(yield* readColumns(table, cells, roles)), isChosen: Boolean(roles) });
  }
  return tables;
}

/**
 * Makes `read(text, columns?)`, a generator that yields after each small step, so that a long list holds up nothing.
 * `phoneOptions` is `{country, practice}`, and `columns` a role for each column of the first table. It returns
 * `{rows, table, isTooLong}`:
 * - each row that is not empty as `{line, text, headingRow}` and what `followSections` adds, with `guest`, or with
 *   `error` and perhaps `notAGuest`;
 * - the first table's `{separator, headings, columns, isPlainList, isChosen}`, if there is one.
 * Phones take most of the time, so they are remembered for when the text is read again.
 */
export function createPasteReader(phoneOptions) {
  const phones = new Map();
  const readKnownPhone = (text) => {
    if (!phones.has(text)) phones.set(text, readPhone(text, phoneOptions));
    return phones.get(text);
  };

  return function* read(text, columns) {
    const laidOut = yield* layOut(text, { most: MOST_ROWS, isTable: Boolean(columns) });
    if (!laidOut) return TOO_MANY;
    const asides = yield* findAsides(laidOut);
    if (asides.filter((aside) => !aside).length > LIMITS.importRows) return TOO_MANY;
    const tables = yield* judgeTables(laidOut, asides, columns);

    const rows = [];
    const inSection = followSections();
    let otherNumber;
    for (const [at, row] of laidOut.entries()) {
      const table = tables.get(row.table);
      const alone = row.isHeading
        ? { error: HEADINGS }
        : ((table && readTableRow(row, table, readKnownPhone)) ?? readGuestLine(row.text, readKnownPhone, otherNumber));
      const { fields, error, isUnfilled, isTitle, ...place } = inSection(row, alone, Boolean(asides[at]));
      const aside = asides[at] ?? ((isUnfilled || isTitle) && error);
      const result = fields ? checked(fields) : aside ? { error: aside, notAGuest: true } : { error };
      if (row.isHeading) otherNumber = table.columns.find(holdsOtherNumbers)?.heading;
      else if (result.notAGuest) otherNumber ??= otherNumberIn(row.text);
      rows.push({ line: row.line, text: row.text, headingRow: table?.headingRow ?? null, ...place, ...result });
      yield;
    }
    return { rows, table: [...tables.values()][0] ?? null, isTooLong: false };
  };
}

/** Runs a generator's `steps` for about `ms` → `{done, value}`. */
export function runSteps(steps, ms) {
  const endsAt = Date.now() + ms;
  let step = steps.next();
  while (!step.done && Date.now() < endsAt) step = steps.next();
  return step;
}

/** Rows as read → `{guests: [{line, name, phone, partySize, notes?}], rejected: [{line, message, notAGuest?}]}`. */
export function sortRows(rows) {
  const [guests, rejected] = [[], []];
  for (const { line, guest, error, notAGuest } of rows) {
    if (guest) guests.push({ line, ...guest });
    else rejected.push({ line, message: error, ...(notAGuest && { notAGuest }) });
  }
  return { guests, rejected };
}

/** Reads a whole list at once (see `sortRows`). Repeated numbers are left for the caller to find. */
export function readPastedList(text, { columns, ...phoneOptions }) {
  const { guests, rejected } = sortRows(runSteps(createPasteReader(phoneOptions)(text, columns), Infinity).value.rows);
  return { guests: guests.map((guest) => ({ ...guest, partySize: guest.partySize ?? 1 })), rejected };
}
