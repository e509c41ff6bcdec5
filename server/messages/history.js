import { inWords } from './delivery.js';
import { IS_OPEN } from './standing.js';

// A send's messages are counted once, and not once for each of its batches.
const batches = (...more) => `
  select b.id, b.send_id, b.day_id, s.kind, s.template_id, s.text, s.language, b.created_at,
    coalesce(tally.by_batch -> b.id, '{"queued": 0, "sent": 0, "delivered": 0, "failed": 0}') as ${['counts', ...more].join(', ')}
  from sends s cross join lateral (
    select jsonb_object_agg(batch_id, counts) as by_batch from (
      select batch_id, jsonb_build_object(
        'queued', count(*) filter (where status = 'queued'), 'sent', count(*) filter (where status = 'sent'),
        'delivered', count(*) filter (where status = 'delivered'), 'failed', count(*) filter (where status = 'failed')
      ) as counts
      from (select batch_id, status_of(outcome) as status from messages where send_id = s.id) m group by batch_id
    ) batch
  ) tally
  cross join lateral (select * from batches where send_id = s.id offset 0) b`;

const MESSAGES = `(
  select coalesce(json_agg(json_build_object(
    'guestId', guest_id, 'status', status_of(outcome), 'error', ${inWords('error')}, 'errorCode', error_code_of(outcome)
  ) order by position), '[]') from messages where (send_id, batch_id) = (s.id, b.id)
) as messages`;

export const listBatches = (tx, dayId) =>
  tx.rows(`${batches()} where s.day_id = $1 order by b.created_at desc, b.id = s.id, b.id`, [dayId]);

/** One statement, so that the counts agree with the messages while reports come in. */
export const readBatch = (tx, id) =>
  tx.row(`${batches(MESSAGES)} where s.id = (select send_id from batches where id = $1) and b.id = $1`, [id]);

// Kannel gives no id of its own for a message.
export const listMessages = (tx, guestId) =>
  tx.rows(
    `select id, guest_id, batch_id, send_id, kind, (select template_id from sends where id = m.send_id) as template_id,
       null as provider_id, status_of(outcome) as status, ${inWords('error')} as error,
       error_code_of(outcome) as error_code, ${IS_OPEN} as open, body, segments, created_at
     from messages m where guest_id = $1 order by position desc`,
    [guestId],
  );
