// One row of a table, read by the roles of its columns.
import { phrase } from '../phrase.js';
import { isPhoneCell, isSurelyPhoneCell, phoneInCell } from './cells.js';
import { missingRole, PARTY_ROLES } from './columns.js';
import { NAME_KINDS, PHONE_KINDS } from './headings.js';
import { isProse } from './layout.js';
import { countInCell, isSizeCell, NUMBER_AFTER_NAME, partiesInCell, partyWordsIn, takePartyMarks } from './party.js';
import { ask } from './size.js';
import { damage, hasLetter, holdsPhone, holdsTwoPhones, quoted, tidy, unlisted, unpadded } from './text.js';

const rankIn = (kinds, { kind }) => (kinds.includes(kind) ? kinds.indexOf(kind) : 1);
const sortedBy = (kinds, cells) => [...cells].sort((a, b) => rankIn(kinds, a) - rankIn(kinds, b));
const isPartyColumn = ({ role }) => PARTY_ROLES.includes(role);
const noteOf = ({ heading, text }) => (heading ? `${heading}: ${text}` : text);
const nameOf = ({ heading, at }) =>
  phrase(heading ? 'rules.paste.heading' : 'rules.paste.column', { heading: quoted(heading), number: at + 1 });

// Spreading the column into each cell would take a tenth of the time that a sheet needs.
function cellUnder({ at, heading, kind, role, isChosen, isUnsure }, cells) {
  return { at, heading, kind, role, isChosen, isUnsure, text: cells[at] };
}

/** A surname that is also in the whole name is not said twice. */
const joinNames = (parts) =>
  parts.reduce((name, part) => (name.includes(' ') && name.endsWith(` ${part}`) ? name : `${name} ${part}`.trim()), '');

/** The words for a party in a cell or a heading that its column does not account for. Room: Double is no card. */
export function unreadIn(text, { role, kind, heading, isChosen }) {
  if (PARTY_ROLES.includes(role) || kind === 'noCard' || (isChosen && role !== 'name' && role !== 'phone')) return [];
  const words = partyWordsIn(text).filter(({ written }) => kind !== 'other' || written.length > 1);
  return words.map((word) => ({ ...word, heading: quoted(heading) }));
}

/** The parties that a cell gives by its role. One that has no size becomes a question. */
function partiesOf(cell) {
  const [{ role, heading }, text, note] = [cell, tidy(cell.text), noteOf(cell)];
  if (/^n\/?a$/i.test(text)) return [];
  if (role === 'partySize') return partiesInCell(text).map((party) => ({ note, ...party }));
  const [count, size] = [countInCell(text), role === 'single' ? 1 : 2];
  if (count === 0 || (role === 'plusOnes' && count)) return [];
  const isMark = role !== 'plusOnes' && (count === 1 || !/\d/.test(text));
  return isMark ? [{ written: quoted(heading) || String(size), size }, ...partyWordsIn(text)] : [{ written: note }];
}

/** The first of a row's `cells` of phones that has a number → `{phone, cell}`, or `{error}`. */
function phoneOf(cells, readPhone) {
  const [cell, ...others] = sortedBy(PHONE_KINDS, cells).filter(({ text }) => /\d/.test(tidy(text)));
  if (!cell) return { phone: null };
  const rival = others.find(({ kind, text, isChosen }) => kind === cell.kind && text !== cell.text && !isChosen);
  if (rival?.kind === 'likePhone') {
    return { error: phrase('rules.paste.whichPhone', { one: nameOf(cell), other: nameOf(rival) }) };
  }
  const digits = phoneInCell(cell.text);
  const error = damage(digits) ?? (holdsTwoPhones(digits) && 'rules.paste.twoPhones');
  return error ? { error } : { cell, ...readPhone(digits) };
}

function readCells(filled, columns, readPhone) {
  const withRole = (role) => filled.filter((cell) => cell.role === role);
  const [names, sizeCells] = [sortedBy(NAME_KINDS, withRole('name')), filled.filter(isPartyColumn)];
  const written = joinNames(names.map(({ text }) => tidy(text.replace(/\t/g, ' '))));
  const problem = [written, ...sizeCells.map(({ text }) => tidy(text))].map(damage).find(Boolean);
  if (problem) return { error: problem };
  const isSideBySide = columns.filter(({ role }) => role === 'phone').length > 1;
  if (isSideBySide && names.filter(({ kind }) => kind === 'name').length > 1) return { error: 'rules.paste.twoGuests' };
  if (holdsPhone(written)) return { error: 'rules.paste.phoneInName' };
  const { phone, cell: phoneCell, error } = phoneOf(withRole('phone'), readPhone);
  if (error) return { error };
  const marks = takePartyMarks(unlisted(written).body);
  const name = unpadded(marks.pieces.join(' '));
  if (!hasLetter(name)) return phone ? { error: 'rules.paste.noName' } : { isUnfilled: true };

  const unsure = filled.find(({ isUnsure, text }) => isUnsure && (countInCell(text) === 1 || isSizeCell(text)));
  if (unsure) return { error: phrase('rules.paste.whichColumn', { value: unsure.text, column: nameOf(unsure) }) };
  const rest = filled.filter((cell) => cell !== phoneCell && cell.role !== 'name' && !isPartyColumn(cell));
  const cards = rest.find(({ kind, role, text }) => kind === 'cardCount' && role === 'notes' && text > 1);
  const card = cards && sizeCells.find(({ role, text }) => role !== 'partySize' || hasLetter(text));
  const fields = {
    name,
    phone,
    notes: rest.filter(({ role }) => role !== 'skip').map(noteOf),
    parties: [...sizeCells.flatMap(partiesOf), ...marks.parties],
    plusOnes: withRole('plusOnes').map(({ text }) => countInCell(tidy(text)) ?? 0),
    unread: rest.flatMap((cell) => unreadIn(cell.text, cell)),
    doubt: card && ask('cards', { cards: cards.text, card: quoted(noteOf(card)) }, []),
  };
  return { fields };
}

// Where a table has other columns, a number out of its place may be a table or an age, so it is never guessed at.
function isSimple(columns) {
  const used = columns.filter(({ at, heading, samples, role }) => (heading || samples[0]) && (at || role !== 'skip'));
  return used.filter(({ role }) => role !== 'phone' && role !== 'partySize').length === 1;
}

/**
 * Reads a row's `cells` under a table's `{separator, columns, isPlainList}`, as `readGuestLine` does a line.
 * → null where it is better read as one: it is no row of this table, or the table adds nothing to it.
 */
export function readTableRow({ text, cells }, { separator, columns, isPlainList }, readPhone) {
  if (isPlainList || !text.includes(separator)) return null;
  if (!cells) return { error: damage(text) ?? 'rules.paste.openQuote' };
  const missing = missingRole(columns.map(({ role }) => role));
  if (missing) return { error: `rules.paste.missing.${missing}` };

  const filled = columns
    .filter(({ at }) => /[^\s\p{Pd}\p{Cf}]/u.test(cells[at] ?? ''))
    .map((column) => cellUnder(column, cells));
  const overflows = cells.slice(columns.length).some(Boolean);
  const hasPhone = filled.some(({ role, text }) => role === 'phone' && isPhoneCell(text));
  const isChatLine = isProse(text, separator) && !filled.some(isPartyColumn);
  const isAstray = !hasPhone && holdsPhone(text) && !columns.some(({ isChosen }) => isChosen);
  if ((overflows || isChatLine || isAstray) && isSimple(columns)) return null;
  if (overflows || (!hasPhone && cells.some(isSurelyPhoneCell))) return { error: 'rules.paste.outOfLine' };
  const read = readCells(filled, columns, readPhone);
  const [, , word] = (isChatLine && NUMBER_AFTER_NAME.exec(read.fields?.name)) || [];
  if (word) read.fields.unread.push({ written: word, size: Number(word) });
  return { hasSizeCell: filled.some(isPartyColumn), ...read };
}
