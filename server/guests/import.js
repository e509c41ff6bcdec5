import { LIMITS } from '../../rules/limits.js';
import { isEmptyLine, readPastedList, splitLines } from '../../rules/pasted-list.js';
import { ALREADY_LISTED, guestSchema } from '../../rules/schemas.js';
import { overLimit } from '../refusal.js';
import { insertGuests, LIST_IS_FULL, roomOnList } from './guests.js';

export const TOO_MANY_ROWS = `An import takes at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split the list.`;

function readText(text, phoneOptions) {
  if (splitLines(text).filter((line) => !isEmptyLine(line)).length > LIMITS.importRows) throw overLimit(TOO_MANY_ROWS);
  return readPastedList(text, phoneOptions);
}

function readRows(rows, phoneOptions) {
  const schema = guestSchema(phoneOptions);
  const [guests, rejected] = [[], []];
  rows.forEach((row, index) => {
    const line = index + 1;
    const { data, error } = schema.safeParse(row);
    if (data) guests.push({ line, ...data });
    else
      rejected.push({ line, message: error.issues[0].path.length ? error.issues[0].message : 'This is not a guest.' });
  });
  return { guests, rejected };
}

/** Reads `{text}` or `{guests}` → `{guests, rejected}`, each with its `line`. */
export const readImport = ({ text, guests }, phoneOptions) =>
  guests ? readRows(guests, phoneOptions) : readText(text, phoneOptions);

/** Saves those who are new to the list → `{added, rejected}`. Needs the event's lock. */
export async function saveImport(tx, day, read) {
  const listed = await tx.value('select array(select phone from guests where day_id = $1 and phone = any ($2))', [
    day.id,
    read.guests.map((guest) => guest.phone),
  ]);
  const phones = new Set(listed);
  const room = await roomOnList(tx, day);
  const [accepted, rejected] = [[], [...read.rejected]];

  for (const { line, ...guest } of read.guests) {
    if (phones.has(guest.phone)) rejected.push({ line, message: ALREADY_LISTED });
    else if (accepted.length >= room) rejected.push({ line, message: LIST_IS_FULL });
    else {
      phones.add(guest.phone);
      accepted.push(guest);
    }
  }
  await insertGuests(tx, day, accepted);
  return { added: accepted.length, rejected: rejected.sort((a, b) => a.line - b.line) };
}
