// Guests' messages, as the rules take them. A message travels, and is kept in a digest, as a row of these values.
import { resultOf } from '../../rules/delivery.js';

const ROW = `json_build_array(
  m.position, m.send_id, floor(extract(epoch from m.created_at) * 1000), m.outcome, m.error, m.card_version, m.phone,
  m.revision, m.guest_revision, m.party_size, m.news, m.is_resend
)`;

export const messageOf = (row, sends) => ({
  row,
  position: row[0],
  send: sends.get(row[1]),
  at: row[2],
  outcome: row[3],
  failure: row[4],
  result: resultOf(row[3], row[4]),
  cardVersion: row[5],
  phone: row[6],
  revision: row[7],
  guestRevision: row[8],
  partySize: row[9],
  news: row[10],
  isResend: row[11],
});

/** SQL for the rows of all the messages of the guest whose id is the SQL `guestId`. */
export const historyOf = (guestId) =>
  `(select coalesce(json_agg(${ROW} order by m.position), '[]') from messages m where m.guest_id = ${guestId})`;

/** A map from each of `guestIds` to the rows of all their messages. */
export const readHistories = async (tx, guestIds) =>
  new Map(await tx.tuples(`select given.id, ${historyOf('given.id')} from unnest($1::text[]) given (id)`, [guestIds]));

// Looked up one by one, since the statistics may not know of a new send yet.
const byGuest = (ids) => `
  select m.guest_id, json_agg(${ROW}) from (select distinct unnest(${ids}) as id) noted
  cross join lateral (select * from messages where id = noted.id limit 1) m group by m.guest_id`;

/** A map from guests to the rows of those of `messageIds` that are theirs. */
export const readMessages = async (tx, messageIds) => new Map(await tx.tuples(byGuest('$1::text[]'), [messageIds]));

const UNDIGESTED = byGuest('array(select unnest(message_ids) from undigested where day_id = $1)');

/** The same for a day's messages that have changed since their guests' digests were made. */
export const readUndigested = async (tx, dayId) => new Map(await tx.tuples(UNDIGESTED, [dayId]));

/** The rows as messages. Going live deletes the sends of practice, and with them whatever was kept of theirs. */
export const messagesOf = (rows, sends) => rows.map((row) => messageOf(row, sends)).filter(({ send }) => send);
