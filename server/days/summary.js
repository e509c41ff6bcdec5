import { walkInHeads } from '../door/walk-ins.js';
import { JOIN_INVITATION } from '../messages/delivery.js';

const COUNTS = `
  select count(*)::int as invited, coalesce(sum(g.party_size), 0)::int as people,
    count(*) filter (where invitation.outcome is null)::int as not_sent,
    count(*) filter (where status_of(invitation.outcome) = 'queued')::int as queued,
    count(*) filter (where status_of(invitation.outcome) = 'sent')::int as sent,
    count(*) filter (where status_of(invitation.outcome) = 'delivered')::int as delivered,
    count(*) filter (where status_of(invitation.outcome) = 'failed')::int as failed,
    count(g.checked_in_at)::int as checked_in, coalesce(sum(g.checked_in_count), 0)::int as people_in,
    ${walkInHeads('$1')} as walk_ins
  from guests g ${JOIN_INVITATION} where g.day_id = $1`;

const TOTALS = `
  select e.currency, trim_scale(coalesce(sum(c.amount), 0)) as total,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind <> 'pledge'), 0)) as received,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind in ('cash', 'mobile_money')), 0)) as money,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'item'), 0)) as items,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'pledge'), 0)) as pledged
  from events e left join contributions c on c.day_id = $1 and c.currency = e.currency
  where e.id = $2 group by e.currency`;

export const summariseDay = async (tx, day) => ({
  ...(await tx.row(COUNTS, [day.id])),
  contributions: await tx.row(TOTALS, [day.id, day.eventId]),
});
