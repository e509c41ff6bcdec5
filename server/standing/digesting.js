// Keeps guests' digests and sends' totals up with their messages. Reads are right without it, only slower.
import { setImmediate } from 'node:timers/promises';
import { digestOf } from '../../rules/digest.js';
import { unlessDiskFull } from '../db/queries.js';
import { repeat } from '../repeat.js';
import { changesAmong, digestOfGuest, messagesOf, withChange } from './histories.js';
import { readScene } from './scene.js';

const EVERY_MS = 2_000;
// The embedded engine has one connection, so a check-in may wait for this many.
const MESSAGES_AT_ONCE = 100;

const TAKE_OLDEST = `
  delete from undigested where id = any (array(
    select id from (
      select id, sum(cardinality(message_ids)) over (order by id) - cardinality(message_ids) as before from (
        select * from undigested
        where day_id = (select day_id from undigested order by id limit 1) and id <= $2 order by id limit $1
      ) oldest
    ) counted where before < $1
  )) returning event_id, day_id, send_id, message_ids`;

const CHANGES = `
  select json_agg(json_build_array(guest_id, is_whole, rows, ${digestOfGuest('changes.guest_id')}))
  from (${changesAmong('$1::text[]')}) changes`;

const STORE_DIGESTS = `
  insert into digests (guest_id, event_id, through, messages)
  select given.* from json_to_recordset($1) as given (id text, "eventId" text, through bigint, messages json)
  cross join lateral (select from guests where id = given.id for key share) still_listed
  on conflict (guest_id) do update set through = greatest(digests.through, excluded.through), messages = excluded.messages`;

// Totals are kept only of a send that has come to rest.
const STORE_TOTALS = `
  insert into send_totals (send_id, event_id, totals)
  select id, event_id, count_send(id) from sends s
  where id = any ($1) and not exists (select from undigested where send_id = s.id)
    and not exists (select from messages where send_id = s.id and outcome <= 'held')
  for key share`;

async function storeDigests(tx, { dayId, eventId }, messageIds) {
  const changes = await tx.value(CHANGES, [messageIds]);
  if (!changes) return;
  const { sends } = await readScene(tx, dayId);
  const digests = changes.map(([id, isWhole, rows, digest]) => {
    const { through, messages } = digestOf(messagesOf(withChange(digest ?? [], { isWhole, rows }), sends));
    return { id, eventId, through, messages: messages.map(({ row }) => row) };
  });
  await tx.run(STORE_DIGESTS, [JSON.stringify(digests)]);
}

// The notes are taken before their messages are read, so a change that comes later has a note of its own.
async function digestOldest(tx, lastId) {
  if (!(await tx.value("select pg_try_advisory_xact_lock(hashtextextended('karibu digests', 0))"))) return false;
  const notes = await tx.rows(TAKE_OLDEST, [MESSAGES_AT_ONCE, lastId]);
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

/** Digests all that is waiting now, a little at a time. What comes meanwhile is left to gather. It ends early once `signal` aborts. */
export async function digestAll(db, signal) {
  const lastId = await db.value('select max(id) from undigested');
  while (lastId && !signal?.aborted && (await db.transaction((tx) => digestOldest(tx, lastId)))) await setImmediate();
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
