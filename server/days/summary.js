import { walkInHeads } from '../door/walk-ins.js';
import { IS_REACHED, JOIN_INVITATION, REACHED_BY } from '../messages/delivery.js';
import { worstTroublesOf } from '../messages/not-reached.js';

const COUNTS = `
  select count(*)::int as invited, coalesce(sum(g.party_size), 0)::int as people,
    count(*) filter (where invitation.outcome is null)::int as not_sent,
    count(*) filter (where invitation.outcome is null and ${REACHED_BY} is distinct from 'hand')::int as to_invite,
    count(*) filter (where status_of(invitation.outcome) = 'queued')::int as queued,
    count(*) filter (where status_of(invitation.outcome) = 'sent')::int as sent,
    count(*) filter (where status_of(invitation.outcome) = 'delivered')::int as delivered,
    count(*) filter (where status_of(invitation.outcome) = 'failed')::int as failed,
    count(*) filter (where invitation.outcome = 'unknown')::int as unknown,
    count(*) filter (where status_of(invitation.outcome) = 'failed' and ${IS_REACHED})::int as failed_but_reached,
    count(*) filter (where ${IS_REACHED})::int as reached, count(g.not_coming_at)::int as not_coming,
    coalesce(sum(g.party_size) filter (where g.not_coming_at is null), 0)::int as people_expected,
    count(g.checked_in_at)::int as checked_in, coalesce(sum(g.checked_in_count), 0)::int as people_in,
    ${walkInHeads('$1')} as walk_ins
  from guests g ${JOIN_INVITATION} where g.day_id = $1`;

const NOT_REACHED = `
  select count(*)::int as not_reached, count(*) filter (where trouble = 'failed')::int as open_failed,
    count(*) filter (where trouble = 'unknown')::int as open_unknown,
    count(*) filter (where trouble = 'needs_invitation')::int as need_invitation,
    count(*) filter (where trouble = 'no_report')::int as no_report,
    count(*) filter (where is_only_reminders)::int as missed_reminder
  from (${worstTroublesOf('day')}) worst`;

const TOTALS = `
  select e.currency, trim_scale(coalesce(sum(c.amount), 0)) as total,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind <> 'pledge'), 0)) as received,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind in ('cash', 'mobile_money')), 0)) as money,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'item'), 0)) as items,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'pledge'), 0)) as pledged
  from events e left join contributions c on c.day_id = $1 and c.currency = e.currency
  where e.id = $2 group by e.currency`;

export const summariseDay = async (tx, day) => ({
  ...(await tx.row(`select * from (${COUNTS}) guests, (${NOT_REACHED}) troubles`, [day.id])),
  contributions: await tx.row(TOTALS, [day.id, day.eventId]),
});
