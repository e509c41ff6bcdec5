import { cardLinkBase } from '../guests/cards.js';
import { JOIN_INVITATION, JOIN_REMINDER, OPTED_OUT_AT } from './delivery.js';

const BATCHES = `
  select b.id, b.day_id, b.kind, b.template_id, b.text, b.language, b.created_at, (
    select json_build_object(
      'queued', count(*) filter (where status = 'queued'), 'sent', count(*) filter (where status = 'sent'),
      'delivered', count(*) filter (where status = 'delivered'), 'failed', count(*) filter (where status = 'failed')
    ) from (select status_of(outcome) as status from messages where batch_id = b.id) m
  ) as counts`;

export const listBatches = (tx, dayId) =>
  tx.rows(`${BATCHES} from batches b where b.day_id = $1 order by b.created_at desc`, [dayId]);

/** One statement, so that the counts agree with the messages while reports come in. */
export const readBatch = (tx, id) =>
  tx.row(
    `${BATCHES}, (
       select coalesce(json_agg(json_build_object(
         'guestId', guest_id, 'status', status_of(outcome), 'error', error, 'errorCode', error_code_of(outcome)
       ) order by position), '[]') from messages where batch_id = b.id
     ) as messages
     from batches b where b.id = $1`,
    [id],
  );

// Kannel gives no id of its own for a message.
export const listMessages = (tx, guestId) =>
  tx.rows(
    `select id, guest_id, batch_id, kind, null as provider_id, status_of(outcome) as status, error,
       error_code_of(outcome) as error_code, body, segments, created_at
     from messages where guest_id = $1 order by position desc`,
    [guestId],
  );

// A guest's invitation comes before their reminder, and a failure before a silence. An invitation with no report is
// no worry once the card was opened or a reminder arrived; nor is the reminder of a guest who stopped them.
const NOT_REACHED = `
  select g.id as guest_id, g.name, g.phone, $2 || g.card_key as card_url, worry.kind,
    status_of(worry.outcome) as status, worry.error, error_code_of(worry.outcome) as error_code, worry.at
  from guests g ${JOIN_INVITATION} ${JOIN_REMINDER}
  cross join lateral (
    select * from (
      values ('invite', invitation.outcome, invitation.error, invitation.created_at),
        ('reminder', reminder.outcome, reminder.error, reminder.created_at)
    ) latest (kind, outcome, error, at)
    where outcome <> 'delivered'
      and (status_of(outcome) = 'failed' or at < clock() - interval '1 hour')
      and case kind
        when 'invite' then status_of(outcome) = 'failed'
          or (g.card_opened_at is null and reminder.outcome is distinct from 'delivered')
        else invitation.outcome in ('sent', 'delivered') and ${OPTED_OUT_AT} is null
      end
    order by status_of(outcome) = 'failed' desc, kind limit 1
  ) worry
  where g.day_id = $1
  order by status_of(worry.outcome) = 'failed' desc, g.position`;

export const listNotReached = (tx, dayId, settings) => tx.rows(NOT_REACHED, [dayId, cardLinkBase(settings)]);
