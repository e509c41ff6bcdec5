// Sends as the API gives them. Each is read in one statement, so its counts agree with its guests while reports come in.
import { inWords } from './delivery.js';
import { BEST_FIRST, CLOSED_BY, HAS_FAILED, IS_OPEN } from './standing.js';

const FIRST_WORDS = 80;

const COUNTS = `
  select json_build_object(
      'queued', count(*) filter (where best = 'queued'), 'sent', count(*) filter (where best = 'sent'),
      'delivered', count(*) filter (where best = 'delivered'), 'failed', count(*) filter (where best <= 'failed'),
      'unknown', count(*) filter (where best = 'unknown')
    ) as counts,
    count(*) filter (where best = 'stopped')::int as stopped, count(*) filter (where is_waiting)::int as stoppable,
    coalesce(bool_or(is_held) or (bool_or(is_waiting) and gateway_is_down()), false) as waiting_for_gateway,
    json_build_object(
      'failed', count(*) filter (where is_open and best = 'failed'),
      'unknown', count(*) filter (where is_open and best = 'unknown')
    ) as open
  from (
    select max(standing_of(m.outcome, m.error)) as best, bool_or(m.outcome = 'waiting') as is_waiting,
      bool_or(m.outcome = 'held') as is_held, bool_or(${IS_OPEN}) as is_open
    from messages m where m.send_id = sent.id group by m.guest_id
  ) guest`;

// The last to be queued tells the day as it stood last. The offset keeps the search to this send's own index entries.
const SAMPLE = `(
  select body from (select body, position from messages where send_id = sent.id offset 0) m order by position desc limit 1
)`;

const GUESTS = `(
  select coalesce(json_agg(json_build_object(
    'guestId', guest_id, 'name', name, 'status', status_of(outcome), 'error', ${inWords('error')},
    'errorCode', error_code_of(outcome), 'open', has_failed and closed_by is null, 'closedBy', closed_by
  ) order by place), '[]')
  from (
    select m.*, ${HAS_FAILED} as has_failed, case when ${HAS_FAILED} then ${CLOSED_BY} end as closed_by
    from (
      select distinct on (guest.position) guest.position as place, guest.name, m.guest_id, m.send_id, m.kind,
        m.outcome, m.error, m.position, m.created_at
      from messages m cross join lateral (select position, name from guests where id = m.guest_id limit 1) guest
      where m.send_id = sent.id order by guest.position, ${BEST_FIRST}
    ) m offset 0
  ) standing
)`;

const SKIPPED_NAMES = `(
  select coalesce(json_object_agg(id, name order by position), '{}') from guests
  where id = any (array(select skip ->> 'guestId' from jsonb_array_elements(sent.skipped) skip)) and day_id = sent.day_id
)`;

const sends = (...more) => `
  select sent.id, sent.day_id, sent.kind, sent.template_id, sent.text, sent.filter, sent.state,
    coalesce(sent.language, (select language from events where id = sent.event_id)) as language,
    sent.guest_ids, sent.timing as "when", sent.due_at, sent.missed_reason,
    sent.created_at, sent.queued_at, (select display_name from users where id = sent.created_by) as by_name,
    sent.total, jsonb_array_length(sent.skipped) as skipped_count, ${SAMPLE} as sample, ${['tally.*', ...more].join(', ')}
  from sends sent cross join lateral (${COUNTS}) tally`;

function withFirstWords(send) {
  const characters = [...(send.text ?? send.sample ?? '').replace(/\s+/g, ' ')];
  const start = characters.slice(0, FIRST_WORDS).join('');
  const firstWords = characters.length > FIRST_WORDS ? `${start.replace(/ \S*$/, '')}…` : start;
  return { ...send, firstWords: firstWords || null };
}

export const readSend = async (tx, id) =>
  withFirstWords(
    await tx.row(
      `${sends('sent.skipped', `${SKIPPED_NAMES} as skipped_names`, `${GUESTS} as guests`)} where sent.id = $1`,
      [id],
    ),
  );

/** The answer to a request that queued `queued` messages of a send. */
export const readQueuedSend = async (tx, { sendId, queued }) => ({ ...(await readSend(tx, sendId)), queued });

/** A day's sends without their guests, newest first: all, or those in `ids`. `brief` leaves out `skipped` too. */
export async function listSends(tx, dayId, { brief = false, ids } = {}) {
  const rows = await tx.rows(
    `${brief ? sends() : sends('sent.skipped')} where sent.day_id = $1 and ($2::text[] is null or sent.id = any ($2))
     order by coalesce(sent.queued_at, sent.created_at) desc`,
    [dayId, ids],
  );
  return rows.map(withFirstWords);
}
