import { totalsOf } from '../contributions/totals.js';
import { countHeads } from '../door/heads.js';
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
    count(*) filter (where ${IS_REACHED})::int as reached, count(g.not_coming_at)::int as not_coming
  from guests g ${JOIN_INVITATION} where g.day_id = $1`;

const NOT_REACHED = `
  select count(*)::int as not_reached, count(*) filter (where trouble = 'failed')::int as open_failed,
    count(*) filter (where trouble = 'unknown')::int as open_unknown,
    count(*) filter (where trouble = 'needs_invitation')::int as need_invitation,
    count(*) filter (where trouble = 'no_report')::int as no_report,
    count(*) filter (where is_only_reminders)::int as missed_reminder
  from (${worstTroublesOf('day')}) worst`;

export const summariseDay = async (tx, day) => ({
  ...(await tx.row(`select * from (${COUNTS}) guests, (${NOT_REACHED}) troubles`, [day.id])),
  ...(await countHeads(tx, day.id)),
  contributions: await totalsOf(tx, day),
});
