// A pasted list, from text to guests. Each row is read right or handed back with its reason, never guessed at.
import { LIMITS } from '../limits.js';
import { readPhone } from '../phone.js';
import { typedGuestSchema } from '../schemas.js';
import { findAsides, otherNumberIn } from './asides.js';
import { cellsOf } from './cells.js';
import { readColumns } from './columns.js';
import { layOut, TOO_MANY_ROWS } from './layout.js';
import { readGuestLine } from './line.js';
import { followParts } from './parts.js';
import { readTableRow } from './row.js';
import { sizeGuest } from './size.js';

const PASSED_OVER = { headings: 'rules.paste.headings', total: 'rules.paste.total', title: 'rules.paste.noPhone' };
const LETTER_AFTER_NAME = /[ /-][SD]$/;

const holdsOtherNumbers = ({ kind, role }) =>
  ['plusOnes', 'double'].includes(role) || (role === 'notes' && kind === 'other');

/** Gives each row of a table its `cells` → a map from each table to what its columns are. */
function* judgeTables(rows, rolesOf) {
  const cellsByTable = new Map();
  for (const row of rows.filter(({ table }) => table)) {
    if (!cellsByTable.has(row.table)) cellsByTable.set(row.table, []);
    row.cells = cellsOf(row.text, row.table.separator);
    const isUnderColumns = row.cells?.length > 1 && !row.cells.slice(row.table.headings.length).some(Boolean);
    if (isUnderColumns && !row.aside) cellsByTable.get(row.table).push(row.cells);
    yield;
  }
  const tables = new Map();
  for (const [table, cells] of cellsByTable) {
    tables.set(table, { ...table, ...(yield* readColumns(table, cells, rolesOf(table.shape, tables.size))) });
  }
  return tables;
}

/** Gives each row its `fields` or its `error`. */
function* readRows(rows, tables, readKnownPhone) {
  let otherNumber;
  for (const row of rows) {
    const table = tables.get(row.table);
    if (row.isHeading) {
      row.columns = table.columns;
      otherNumber = table.columns.find(holdsOtherNumbers)?.heading;
    } else {
      const read =
        (table && readTableRow(row, table, readKnownPhone)) ?? readGuestLine(row.text, readKnownPhone, otherNumber);
      Object.assign(row, read, read.isUnfilled && { aside: row.aside ?? 'title' });
      if (!row.holdsPhone && row.text.length < 200) otherNumber ??= otherNumberIn(row.text);
    }
    yield;
  }
  // One Juma S has an initial. Where many names end in S or D, those may be their cards.
  const guests = rows.map(({ fields }) => fields).filter((fields) => fields?.phone);
  const lettered = guests.filter(({ name, parties }) => parties.length === 0 && LETTER_AFTER_NAME.test(name));
  if (lettered.length < Math.max(2, guests.length / 10)) return;
  for (const fields of lettered) fields.letter = fields.name.slice(-1);
}

function resultOf({ text, aside, fields, error, part }, next, sizes) {
  if (aside && !fields?.phone) return { error: PASSED_OVER[aside], notAGuest: true };
  if (!fields) return { error };
  if (!fields.phone && next?.error === 'rules.paste.noName' && !next.table) return { error: 'rules.paste.phoneBelow' };
  const { name, notes, partySize, question } = sizeGuest(fields, part, { set: sizes.get(text), answers: sizes });
  const given = { name, phone: fields.phone, ...(partySize && { partySize }) };
  if (notes.length > 0) given.notes = notes.join('\n');
  const { data: guest, error: refusal } = typedGuestSchema.safeParse(given);
  return guest ? { guest, question } : { error: refusal.issues[0].message };
}

/**
 * Makes `read(text, answers?)`, a generator that yields after each small step, so that a long list holds up nothing.
 * `phoneOptions` is `{country, practice}`. `answers` are the host's: `rolesOf(shape, index)` gives roles for a table's
 * columns, and `sizes` maps a question's key, or a row's text, to a size. It returns `{rows, tables, refusal}`. A row is
 * `{line, text}` with an `error` and perhaps `notAGuest`, or with a `guest` and perhaps a `question` about their size.
 * Phones take most of the time, so they are remembered for when the text is read again.
 */
export function createPasteReader(phoneOptions) {
  const phones = new Map();
  const readKnownPhone = (text) => {
    if (!phones.has(text)) phones.set(text, readPhone(text, phoneOptions));
    return phones.get(text);
  };

  return function* read(text, { rolesOf = () => undefined, sizes = new Map() } = {}) {
    const { rows, refusal } = yield* layOut(text, (shape) => rolesOf(shape, 0));
    if (rows) yield* findAsides(rows);
    if (refusal || rows.filter(({ aside }) => !aside).length > LIMITS.importRows) {
      return { rows: [], tables: [], refusal: refusal ?? TOO_MANY_ROWS };
    }
    const tables = yield* judgeTables(rows, rolesOf);
    yield* readRows(rows, tables, readKnownPhone);
    yield* followParts(rows);
    const results = [];
    for (const [at, row] of rows.entries()) {
      results.push({ line: row.line, text: row.text, ...resultOf(row, rows[at + 1], sizes) });
      yield;
    }
    return { rows: results, tables: [...tables.values()] };
  };
}

/** Runs a generator's `steps` for about `ms` → `{done, value}`. */
export function runSteps(steps, ms) {
  const endsAt = Date.now() + ms;
  let step = steps.next();
  while (!step.done && Date.now() < endsAt) step = steps.next();
  return step;
}

/** Why a row cannot be saved unless the host says more, if so. */
export const faultOf = ({ guest, question, error }) =>
  error ?? (guest.phone ? question?.message : 'rules.paste.noPhone');
