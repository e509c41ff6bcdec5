import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { COLUMN_ROLES, missingRole } from '../../rules/paste/columns.js';
import { MOST_COLUMNS, TOO_MANY_ROWS } from '../../rules/paste/layout.js';
import { createPasteReader, faultOf, runSteps } from '../../rules/paste/list.js';
import { matchWithList } from '../../rules/paste/listed.js';
import { inWords, phrase } from '../../rules/phrase.js';
import { guestSchema } from '../../rules/schemas.js';
import { listOf, trueOrFalse } from '../http/route.js';
import { english } from '../language.js';
import { overLimit } from '../refusal.js';
import { insertGuests, LIST_IS_FULL, roomOnList } from './guests.js';

const LONGEST_TURN_MS = 5;

export const importBody = z
  .object({
    guests: listOf(z.unknown(), LIMITS.importRows, TOO_MANY_ROWS),
    text: z.string(),
    columns: listOf(
      z.enum(COLUMN_ROLES, phrase('server.imports.unknownRole', { roles: COLUMN_ROLES.join(', ') })),
      MOST_COLUMNS,
      phrase('server.imports.tooManyColumns', { most: MOST_COLUMNS }),
    ).refine((roles) => !missingRole(roles), 'server.imports.missingRole'),
    update: trueOrFalse('update'),
    rejectNamesakes: trueOrFalse('rejectNamesakes'),
  })
  .partial()
  .refine(({ guests, text }) => (guests === undefined) !== (text === undefined), 'server.imports.guestsOrText')
  .refine(({ guests, columns }) => !(guests && columns), 'server.imports.columnsWithGuests');

const Rejected = z.object({
  line: z.int(),
  message: z.string(),
  notAGuest: z.literal(true).optional(),
  holder: z.object({ id: z.string(), name: z.string() }).optional(),
  differs: z.literal(true).optional(),
});
export const Imported = z.object({ added: z.int(), updated: z.int(), rejected: z.array(Rejected) });

// A long list takes about a second to read, and check-ins must not wait behind it.
async function runInTurns(steps) {
  for (;;) {
    const { done, value } = runSteps(steps, LONGEST_TURN_MS);
    if (done) return value;
    await setImmediate();
  }
}

function* readGiven(guests, phoneOptions) {
  const [schema, rows] = [guestSchema(phoneOptions), []];
  for (const given of guests) {
    const { data, error } = schema.safeParse(given);
    const [issue] = error?.issues ?? [];
    const message = issue && (issue.path.length > 0 ? issue.message : 'server.imports.notAGuest');
    rows.push({ line: rows.length + 1, guest: data, message });
    yield;
  }
  return rows;
}

function* readPasted(text, columns, phoneOptions) {
  const rolesOf = (_, index) => (index === 0 ? columns : undefined);
  const { rows, refusal } = yield* createPasteReader(phoneOptions)(text, { rolesOf });
  if (refusal) throw overLimit(refusal);
  return rows.map((row) => ({ ...row, message: faultOf(row) }));
}

/** Reads an import's body → its `rows` and options. A row has its `line`, and a `guest` or the `message` that rejects it. */
export async function readImport({ text, columns, guests, update = false, rejectNamesakes = !guests }, phoneOptions) {
  const steps = guests ? readGiven(guests, phoneOptions) : readPasted(text, columns, phoneOptions);
  return { rows: await runInTurns(steps), update, rejectNamesakes };
}

// Check-ins do not take the event's lock, so only the statement itself can know how many are inside.
async function setPartySizes(tx, rows) {
  if (rows.length === 0) return new Set();
  const changed = await tx.rows(
    `update guests g set party_size = given.size from unnest($1::text[], $2::int[]) as given (id, size)
     where g.id = given.id and g.checked_in_count <= given.size returning g.id`,
    [rows.map(({ holder }) => holder.id), rows.map(({ partySize }) => partySize)],
  );
  return new Set(changed.map(({ id }) => id));
}

/**
 * Saves those who are new to the list and, with `update`, the party sizes that differ → `{added, updated, rejected}`,
 * in the language of `t`. Needs the event's lock.
 */
export async function saveImport(tx, day, { rows, update, rejectNamesakes }, t = english) {
  const [read, rejected] = [rows.filter(({ message }) => !message), rows.filter(({ message }) => message)];
  const listed = await tx.rows(
    'select id, name, phone, party_size from guests where day_id = $1 and (phone = any ($2) or phone is null)',
    [day.id, read.map(({ guest }) => guest.phone).filter(Boolean)],
  );
  const match = matchWithList(listed, { findsNamesakes: rejectNamesakes });
  const room = await roomOnList(tx, day);
  const [fresh, differing] = [[], []];

  for (const { line, guest } of read) {
    const { verdict, holder } = match(guest);
    if (verdict === 'new') fresh.push({ line, guest });
    else if (verdict === 'namesake') rejected.push({ line, message: 'rules.paste.listedWithNoPhone' });
    else if (verdict === 'differs' && update) differing.push({ line, holder, partySize: guest.partySize });
    else rejected.push({ line, message: 'rules.fields.alreadyListed', holder, differs: verdict === 'differs' });
  }

  const added = fresh.slice(0, room).map(({ guest }) => guest);
  // An earlier row of this import may be the holder that a later one names.
  (await insertGuests(tx, day, added)).forEach((id, at) => (added[at].id = id));
  for (const { line } of fresh.slice(room)) rejected.push({ line, message: LIST_IS_FULL });

  const updated = await setPartySizes(tx, differing);
  for (const { line, holder } of differing.filter(({ holder }) => !updated.has(holder.id))) {
    rejected.push({ line, message: 'server.common.belowThoseInside', holder, differs: true });
  }

  const shown = ({ line, message, notAGuest, holder, differs }) => ({
    line,
    message: inWords(holder && !holder.id ? LIST_IS_FULL : message, t),
    ...(holder?.id && { holder: { id: holder.id, name: holder.name } }),
    ...(notAGuest && { notAGuest }),
    ...(differs && { differs }),
  });
  return { added: added.length, updated: updated.size, rejected: rejected.sort((a, b) => a.line - b.line).map(shown) };
}
