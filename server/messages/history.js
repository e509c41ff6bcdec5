import { inWords } from './delivery.js';
import { IS_OPEN } from './standing.js';

const batches = (...more) => `
  select b.id, b.send_id, b.day_id, s.kind, s.template_id, s.text, s.language, b.created_at, (
    select json_build_object(
      'queued', count(*) filter (where status = 'queued'), 'sent', count(*) filter (where status = 'sent'),
      'delivered', count(*) filter (where status = 'delivered'), 'failed', count(*) filter (where status = 'failed')
    ) from (select status_of(outcome) as status from messages where (send_id, batch_id) = (s.id, b.id)) m
  ) as ${['counts', ...more].join(', ')}
  from batches b join sends s on s.id = b.send_id`;

const MESSAGES = `(
  select coalesce(json_agg(json_build_object(
    'guestId', guest_id, 'status', status_of(outcome), 'error', ${inWords('error')}, 'errorCode', error_code_of(outcome)
  ) order by position), '[]') from messages where (send_id, batch_id) = (s.id, b.id)
) as messages`;

export const listBatches = (tx, dayId) =>
  tx.rows(`${batches()} where b.day_id = $1 order by b.created_at desc, b.id = s.id, b.id`, [dayId]);

/** One statement, so that the counts agree with the messages while reports come in. */
export const readBatch = (tx, id) => tx.row(`${batches(MESSAGES)} where b.id = $1`, [id]);

// Kannel gives no id of its own for a message.
export const listMessages = (tx, guestId) =>
  tx.rows(
    `select id, guest_id, batch_id, send_id, kind, (select template_id from sends where id = m.send_id) as template_id,
       null as provider_id, status_of(outcome) as status, ${inWords('error')} as error,
       error_code_of(outcome) as error_code, ${IS_OPEN} as open, body, segments, created_at
     from messages m where guest_id = $1 order by position desc`,
    [guestId],
  );
