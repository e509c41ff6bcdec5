// Guests' messages, as the rules take them. A message travels, and is kept in a digest, as a row of these values.
import { resultOf } from '../../rules/delivery.js';

const ROW = `json_build_array(
  m.position, m.send_id, floor(extract(epoch from m.created_at) * 1000), m.outcome, m.error, m.card_version, m.phone,
  m.revision, m.guest_revision, m.party_size, m.news,
  coalesce(extract(epoch from m.claimed_at - m.created_at)::int, 0)
)`;

/** The rows as messages. Going live deletes the sends of practice, and with them whatever was kept of theirs. */
export function messagesOf(rows, sends) {
  const messages = [];
  for (const row of rows) {
    const send = sends.get(row[1]);
    if (!send) continue;
    messages.push({
      row,
      position: row[0],
      send,
      at: row[2],
      leftAt: row[2] + row[11] * 1000,
      outcome: row[3],
      failure: row[4],
      result: resultOf(row[3], row[4]),
      cardVersion: row[5],
      phone: row[6],
      revision: row[7],
      guestRevision: row[8],
      partySize: row[9],
      news: row[10],
    });
  }
  return messages;
}

/** SQL for the rows of all the messages of the guest whose id is the SQL `guestId`. */
export const historyOf = (guestId) =>
  `(select coalesce(json_agg(${ROW} order by m.position), '[]') from messages m where m.guest_id = ${guestId})`;

/** SQL for the rows of that guest's digest, or null. */
export const digestOfGuest = (guestId) => `(select messages from digests where guest_id = ${guestId})`;

/**
 * SQL for what brings digests up to date with the messages whose ids are the SQL `ids`: for each of their guests, the
 * `rows` of those, or with `is_whole` of all that guest's messages. A digest cannot take in a change to a message that
 * others were dropped for, or a resend, which is judged with messages that may have been dropped.
 */
export const changesAmong = (ids) => `
  select guest_id, is_whole, case when is_whole then ${historyOf('changed.guest_id')} else rows end as rows from (
    select m.guest_id, json_agg(${ROW}) as rows, bool_or(m.is_resend)
      or min(m.position) <= coalesce((select through from digests where guest_id = m.guest_id), 0) as is_whole
    from (select distinct unnest(${ids}) as id) noted
    -- Looked up one by one, since the statistics may not know of a new send yet.
    cross join lateral (select * from messages where id = noted.id limit 1) m group by m.guest_id
  ) changed`;

/** The rows of a digest, after a `change` from `changesAmong`. */
export function withChange(digest, { isWhole, rows }) {
  if (isWhole) return rows;
  return [...new Map([...digest, ...rows].map((row) => [row[0], row])).values()].sort((a, b) => a[0] - b[0]);
}
