import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { COLUMN_ROLES, missingRole } from '../../rules/paste/columns.js';
import { MOST_COLUMNS } from '../../rules/paste/layout.js';
import { createPasteReader, runSteps, sortRows } from '../../rules/paste/list.js';
import { ALREADY_LISTED, guestSchema } from '../../rules/schemas.js';
import { listOf } from '../http/route.js';
import { overLimit } from '../refusal.js';
import { insertGuests, LIST_IS_FULL, roomOnList } from './guests.js';

const TOO_MANY_ROWS = `An import takes at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split the list.`;

const LONGEST_TURN_MS = 5;

export const importBody = z
  .object({
    guests: listOf(z.unknown(), LIMITS.importRows, TOO_MANY_ROWS),
    text: z.string(),
    columns: listOf(
      z.enum(COLUMN_ROLES, `A column must be one of ${COLUMN_ROLES.join(', ')}.`),
      MOST_COLUMNS,
      `A table has at most ${MOST_COLUMNS} columns.`,
    ).refine((roles) => !missingRole(roles), 'The columns must have a name and a phone among them.'),
  })
  .partial()
  .refine(({ guests, text }) => (guests === undefined) !== (text === undefined), 'Give either guests or text.')
  .refine(({ guests, columns }) => !(guests && columns), 'Columns go with text, not with guests.');

export const Imported = z.object({
  added: z.int(),
  rejected: z.array(z.object({ line: z.int(), message: z.string(), notAGuest: z.literal(true).optional() })),
});

// A long list takes about a second to read, and check-ins must not wait behind it.
async function runInTurns(steps) {
  for (;;) {
    const { done, value } = runSteps(steps, LONGEST_TURN_MS);
    if (done) return value;
    await setImmediate();
  }
}

function* readGivenRows(guests, phoneOptions) {
  const [schema, rows] = [guestSchema(phoneOptions), []];
  for (const given of guests) {
    const { data, error } = schema.safeParse(given);
    const [issue] = error?.issues ?? [];
    rows.push({
      line: rows.length + 1,
      guest: data,
      error: issue?.path.length ? issue.message : 'This is not a guest.',
    });
    yield;
  }
  return { rows };
}

/** Reads `{text, columns?}` or `{guests}` → `{guests, rejected}`, each with its `line`. */
export async function readImport({ text, columns, guests }, phoneOptions) {
  const steps = guests ? readGivenRows(guests, phoneOptions) : createPasteReader(phoneOptions)(text, columns);
  const { rows, isTooLong } = await runInTurns(steps);
  if (isTooLong) throw overLimit(TOO_MANY_ROWS);
  return sortRows(rows);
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
