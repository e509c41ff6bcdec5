// One row of a table, read by the roles of its columns.
import { isPhoneCell, isSurelyPhoneCell, phoneInCell } from './cells.js';
import { columnName, missingRole } from './columns.js';
import { NAME_KINDS, PHONE_KINDS } from './headings.js';
import { isProse } from './layout.js';
import { LONGEST_PHONE, TWO_PHONES } from './number.js';
import { mayBeSize } from './party-columns.js';
import { agreedSize, NUMBER_AFTER_NAME, partiesInCell, plusOnesInCell, sizeOfWord, takePartyMarks } from './party.js';
import {
  damage,
  digitCount,
  hasLetter,
  holdsPhone,
  NO_NAME,
  NO_PHONE,
  OPEN_QUOTE,
  tidy,
  unlisted,
  unpadded,
} from './text.js';

const OUT_OF_LINE = 'This row does not line up with the columns. Look for a missing cell, or a comma too many.';

const rankIn = (kinds) => (column) => (kinds.includes(column.kind) ? kinds.indexOf(column.kind) : 1);
const sortedBy = (rank, columns) => [...columns].sort((a, b) => rank(a) - rank(b));
const isPartyColumn = ({ role }) => role === 'partySize' || role === 'plusOnes';
const noteOf = ({ heading, text }) => (heading ? `${heading}: ${text}` : text);

/** A surname that is also in the whole name is not said twice. */
const joinNames = (parts) =>
  parts.reduce((name, part) => (name.includes(' ') && name.endsWith(` ${part}`) ? name : `${name} ${part}`.trim()), '');

function readParty(filled, nameMarks) {
  const unsure = filled.filter(
    ({ isUnsure, kind, text }) => isUnsure && (kind === 'plusOnes' ? plusOnesInCell(text) : mayBeSize(text)),
  );
  if (unsure.length > 0) {
    const [values, names] = [unsure.map(({ text }) => text), unsure.map(columnName)];
    return { error: `Is ${values.join(' or ')} the party size? Say what is in ${names.join(' and ')}.` };
  }
  const cells = filled.filter(isPartyColumn).map((cell) => ({ ...cell, text: tidy(cell.text) }));
  const sizes = cells.filter(({ role }) => role === 'partySize');
  const { size, error } = agreedSize([
    ...sizes.flatMap(({ text, heading }) => partiesInCell(text, heading)),
    ...nameMarks,
  ]);
  if (error) return { error };
  const cards = filled.find(({ kind, role, text }) => kind === 'cardCount' && role === 'notes' && text > 1);
  if (cards && sizes.some(({ text }) => sizeOfWord(text))) {
    return { error: `This row has ${cards.text} cards, and a guest gets one. Write how many people it admits.` };
  }
  if (typeof size === 'string' && hasLetter(size)) {
    return { error: `"${size}" is not a party size. Write a number, Single or Double.` };
  }
  const plusOnes = cells.filter(({ role }) => role === 'plusOnes');
  const unread = plusOnes.find(({ text }) => plusOnesInCell(text) === undefined);
  if (unread) return { error: `Write a number under ${columnName(unread)}, in place of "${unread.text}".` };
  if (typeof size === 'string' || plusOnes.length === 0) return { size };
  return { size: plusOnes.reduce((sum, { text }) => sum + plusOnesInCell(text), size ?? 1) };
}

function readCells(filled, { columns, isChosen }, readPhone) {
  const withRole = (role) => filled.filter((cell) => cell.role === role);
  const names = sortedBy(rankIn(NAME_KINDS), withRole('name'));
  const [phoneCell, ...otherPhones] = sortedBy(rankIn(PHONE_KINDS), withRole('phone'));
  const written = joinNames(names.map(({ text }) => tidy(text.replace(/\t/g, ' '))));
  const problem = [written, ...[phoneCell, ...filled.filter(isPartyColumn)].map((cell) => tidy(cell?.text ?? ''))]
    .map(damage)
    .find(Boolean);
  if (problem) return { error: problem };
  const isSideBySide = columns.filter(({ role }) => role === 'phone').length > 1;
  if (isSideBySide && names.filter(({ kind }) => kind === 'name').length > 1) {
    return { error: 'There are two guests in this row. Put each in a row of their own.' };
  }
  if (holdsPhone(written))
    return { error: 'There is a phone number in this name. Give each guest a row, and each number a cell.' };
  if (!phoneCell || !/\d/.test(tidy(phoneCell.text))) return { error: NO_PHONE, isUnfilled: !written && !phoneCell };
  const rival = otherPhones.find(({ kind, text }) => kind === 'likePhone' && text !== phoneCell.text);
  if (rival && phoneCell.kind === 'likePhone' && !isChosen) {
    return { error: `Is the guest's phone under ${columnName(phoneCell)} or ${columnName(rival)}? Say which.` };
  }

  const digits = phoneInCell(phoneCell.text);
  const { phone, error } = digitCount(digits) > LONGEST_PHONE ? { error: TWO_PHONES } : readPhone(digits);
  if (error) return { error };
  if (!hasLetter(written)) return { error: NO_NAME };

  const { body } = unlisted(written);
  const { parties, pieces } = filled.some(isPartyColumn) ? { parties: [], pieces: [body] } : takePartyMarks(body);
  const party = readParty(filled, parties);
  if (party.error) return party;
  const notes = filled.filter((cell) => cell.role === 'notes' || otherPhones.includes(cell)).map(noteOf);
  return { fields: { name: unpadded(pieces.join(' ')), phone, partySize: party.size, notes } };
}

// Where a table has other columns, a number out of its place may be a table or an age, so it is never guessed at.
function isSimple(columns) {
  const used = columns.filter(
    ({ at, heading, samples, role }) => (heading || samples.length > 0) && !(at === 0 && role === 'skip'),
  );
  const others = used.filter(({ role }) => role !== 'phone' && role !== 'partySize');
  return others.length === 1 && others[0].role === 'name';
}

/**
 * Reads a row's `cells` under a table's `{separator, columns, isPlainList, isChosen}` → `{fields}` or `{error}`.
 * → null where it is better read as a free line: it is no row of this table, or the table adds nothing to it.
 */
export function readTableRow({ text, cells }, table, readPhone) {
  const { separator, columns, isPlainList, isChosen } = table;
  if (isPlainList || !text.includes(separator)) return null;
  if (!cells) return { error: damage(text) ?? OPEN_QUOTE };
  const missing = missingRole(columns.map(({ role }) => role));
  if (missing) return { error: `Say which column holds the ${missing}.` };

  const filled = columns
    .map((column) => ({ ...column, text: cells[column.at] ?? '' }))
    .filter(({ text }) => /[^\s\p{Pd}\p{Cf}]/u.test(text));
  const overflows = cells.slice(columns.length).some(Boolean);
  const hasPhone = filled.some(({ role, text }) => role === 'phone' && isPhoneCell(text));
  const isChatLine = isProse(text, separator) && !filled.some(isPartyColumn);
  if (isSimple(columns) && (overflows || isChatLine || !(hasPhone || isChosen))) return null;
  if (overflows || (!hasPhone && cells.some(isSurelyPhoneCell))) return { error: OUT_OF_LINE };
  const read = readCells(filled, table, readPhone);
  const [, , afterName] = (isChatLine && NUMBER_AFTER_NAME.exec(read.fields?.name)) || [];
  return afterName ? { error: `Is ${afterName} the party size? Write it as (${afterName}), or take it out.` } : read;
}
