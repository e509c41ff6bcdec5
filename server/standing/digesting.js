// Keeps guests' digests and sends' totals up with their messages. Reads are right without it, only slower.
import { setImmediate } from 'node:timers/promises';
import { digestOf, updated } from '../../rules/digest.js';
import { unlessDiskFull } from '../db/queries.js';
import { repeat } from '../repeat.js';
import { messagesOf, readHistories, readMessages } from './histories.js';
import { readScene } from './scene.js';

const EVERY_MS = 2_000;
// The embedded engine has one connection, so a check-in may wait for this many.
const MESSAGES_AT_ONCE = 100;

const TAKE_OLDEST = `
  delete from undigested where id = any (array(
    select id from (
      select id, sum(cardinality(message_ids)) over (order by id) - cardinality(message_ids) as before from (
        select * from undigested where day_id = (select day_id from undigested order by id limit 1) order by id limit $1
      ) oldest
    ) counted where before < $1
  )) returning event_id, day_id, send_id, message_ids`;

const DIGESTS = `
  select d.* from unnest($1::text[]) given (id)
  cross join lateral (select guest_id, messages, through::float from digests where guest_id = given.id limit 1) d`;

const STORE_DIGESTS = `
  insert into digests (guest_id, event_id, through, messages)
  select given.* from json_to_recordset($1) as given (id text, "eventId" text, through bigint, messages json)
  cross join lateral (select from guests where id = given.id for key share) still_listed
  on conflict (guest_id) do update set through = excluded.through, messages = excluded.messages`;

// Totals are kept only of a send that has come to rest.
const STORE_TOTALS = `
  insert into send_totals (send_id, event_id, totals)
  select id, event_id, count_send(id) from sends s
  where id = any ($1) and not exists (select from undigested where send_id = s.id)
    and not exists (select from messages where send_id = s.id and outcome <= 'held')
  for key share`;

async function storeDigests(tx, { dayId, eventId }, messageIds) {
  const changes = await readMessages(tx, messageIds);
  if (changes.size === 0) return;
  const stored = new Map((await tx.rows(DIGESTS, [[...changes.keys()]])).map((row) => [row.guestId, row]));
  let { sends } = await readScene(tx, dayId);

  const digests = new Map();
  for (const [id, changed] of changes) {
    const { messages: rows = [], through = 0 } = stored.get(id) ?? {};
    const messages = updated({ messages: messagesOf(rows, sends), through }, messagesOf(changed, sends));
    if (messages) digests.set(id, digestOf(messages, through));
  }
  const stale = [...changes.keys()].filter((id) => !digests.has(id));
  if (stale.length > 0) {
    const histories = await readHistories(tx, stale);
    ({ sends } = await readScene(tx, dayId));
    for (const [id, rows] of histories) digests.set(id, digestOf(messagesOf(rows, sends)));
  }

  const rows = [...digests].map(([id, { through, messages }]) => ({
    id,
    eventId,
    through,
    messages: messages.map(({ row }) => row),
  }));
  await tx.run(STORE_DIGESTS, [JSON.stringify(rows)]);
}

// The notes are taken before their messages are read, so a change that comes later has a note of its own.
async function digestOldest(tx) {
  if (!(await tx.value("select pg_try_advisory_xact_lock(hashtextextended('karibu digests', 0))"))) return false;
  const notes = await tx.rows(TAKE_OLDEST, [MESSAGES_AT_ONCE]);
  if (notes.length === 0) return false;
  await storeDigests(
    tx,
    notes[0],
    notes.flatMap((note) => note.messageIds),
  );
  const sendIds = [...new Set(notes.map((note) => note.sendId))];
  await tx.run('delete from send_totals where send_id = any ($1)', [sendIds]);
  await tx.run(STORE_TOTALS, [sendIds]);
  return true;
}

/** Digests all that is waiting, a little at a time. It ends early once `signal` aborts. */
export async function digestAll(db, signal) {
  if (!(await db.value('select exists (select from undigested)'))) return;
  while (!signal?.aborted && (await db.transaction(digestOldest))) await setImmediate();
}

/** → a function that stops it. */
export function startDigesting({ db, log }) {
  const stopping = new AbortController();
  const stopRepeating = repeat(EVERY_MS, log, () => digestAll(db, stopping.signal).catch(unlessDiskFull));
  return () => {
    stopping.abort();
    return stopRepeating();
  };
}
