import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '../../rules/limits.js';
import { createLineReader, isEmptyLine, sortReadLines, splitLines } from '../../rules/pasted-list.js';
import { ALREADY_LISTED, guestSchema } from '../../rules/schemas.js';
import { overLimit } from '../refusal.js';
import { insertGuests, LIST_IS_FULL, roomOnList } from './guests.js';

export const TOO_MANY_ROWS = `An import takes at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split the list.`;

const LONGEST_TURN_MS = 5;

// A long list takes about a second to read, and check-ins must not wait behind it.
async function mapInTurns(items, read) {
  const results = [];
  let turnStarted = performance.now();
  for (const item of items) {
    results.push(read(item));
    if (results.length % 16 > 0 || performance.now() - turnStarted < LONGEST_TURN_MS) continue;
    await setImmediate();
    turnStarted = performance.now();
  }
  return results;
}

function linesOf(text) {
  const lines = splitLines(text);
  if (lines.filter((line) => !isEmptyLine(line)).length > LIMITS.importRows) throw overLimit(TOO_MANY_ROWS);
  return lines;
}

function createRowReader(phoneOptions) {
  const schema = guestSchema(phoneOptions);
  return (row) => {
    const { data, error } = schema.safeParse(row);
    if (data) return { guest: data };
    const [{ path, message }] = error.issues;
    return { error: path.length > 0 ? message : 'This is not a guest.' };
  };
}

/** Reads `{text}` or `{guests}` → `{guests, rejected}`, each with its `line`. */
export async function readImport({ text, guests }, phoneOptions) {
  const read = guests ? createRowReader(phoneOptions) : createLineReader(phoneOptions);
  return sortReadLines(await mapInTurns(guests ?? linesOf(text), read));
}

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
