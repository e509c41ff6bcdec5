// Where a guest stands in one send, and whether a failure there is still open. The SQL here expects `messages m`.
import { IS_REACHED, JOIN_INVITATION, OPTED_OUT_AT } from './delivery.js';

/** The order in which the first of a guest's messages in a send is the one that they stand by. */
export const BEST_FIRST = 'standing_of(m.outcome, m.error) desc, m.position desc';

// With `=`, a plan made before the statistics know of a send reads all of it, through its index, for each message.
export const IS_BEST = `not exists (
  select from messages other where other.guest_id = m.guest_id and other.send_id is not distinct from m.send_id
    and (standing_of(other.outcome, other.error), other.position) > (standing_of(m.outcome, m.error), m.position)
)`;

export const HAS_FAILED = "(m.outcome = 'unknown' or m.outcome > 'delivered')";

export const IS_AN_HOUR_OLD = "m.created_at < clock() - interval '1 hour'";

// A later message replaces this one even if it fails, since its own failure is then the open one.
const IS_REPLACED = `exists (
  select from messages later
  where later.guest_id = m.guest_id and later.position > m.position and later.send_id <> m.send_id
    and later.outcome <> 'cancelled' and (
      select case
        when s.kind = 'invite' then its.kind = 'invite'
        when s.template_id = 'reminder' then its.template_id in ('reminder', 'update')
        when s.template_id = 'update' then its.template_id = 'update'
        else its.text = s.text
      end from sends its where its.id = later.send_id
    )
)`;

/** Why the guest no longer needs these words, as a key of CLOSINGS, or null while they do. */
export const CLOSED_BY = `(
  select case
    when m.error = 'stopped' then 'stopped'
    when g.marked_at >= m.created_at then 'marked'
    when g.checked_in_at >= m.created_at or (s.filter = 'not_arrived' and g.checked_in_at is not null) then 'checked_in'
    when m.kind = 'invite' and ${IS_REACHED} then 'reached'
    when m.kind = 'reminder' and ${OPTED_OUT_AT} is not null then 'opted_out'
    when ${IS_REPLACED} then 'replaced'
  end
  from guests g ${JOIN_INVITATION} cross join sends s where g.id = m.guest_id and s.id = m.send_id
)`;

/** The `case` keeps the costly questions for the few messages that failed. */
export const IS_OPEN = `case when not ${HAS_FAILED} then false when ${IS_BEST} then ${CLOSED_BY} is null else false end`;
