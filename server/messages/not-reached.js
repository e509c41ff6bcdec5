// One query says who is not reached, so the list, the guests' filter and the counts cannot disagree.
import { isInvited } from '../../rules/audiences.js';
import { TROUBLES } from '../../rules/delivery.js';
import { cardLinkBase } from '../guests/cards.js';
import { inWords, INVITE_STATUS, IS_REACHED, JOIN_INVITATION, notStopped, REACHED } from './delivery.js';
import { CLOSED_BY, HAS_FAILED, IS_AN_HOUR_OLD, IS_BEST, IS_OPEN } from './standing.js';

// A missing report is no worry once a later reminder has arrived, and of reminders only the latest is asked about.
const IS_SILENT = `case
  when not ${IS_AN_HOUR_OLD} then false
  when exists (
    select from messages later
    where later.guest_id = m.guest_id and later.kind = 'reminder' and later.position > m.position
      and ${notStopped('later')} and (m.kind = 'reminder' or later.outcome = 'delivered')
  ) then false
  else ${IS_BEST} and ${CLOSED_BY} is null and (
    select case m.kind when 'invite' then card_version = m.card_version else phone = m.phone end
    from guests where id = m.guest_id
  )
end`;

const HAS_NEW_CARD = `(g.card_version > 1 and invitation.outcome is null and not ${IS_REACHED})`;

const SCOPES = { day: ['m.day_id', 'g.day_id'], guest: ['m.guest_id', 'g.id'] };

/**
 * SQL for what is amiss on the `day`, or for the `guest`, whose id is `$1`: a row for each open failure and each
 * silence, and one for a guest whose new card has no invitation, unless resending a failed one would bring it.
 */
function troublesOf(scope) {
  const [ofMessage, ofGuest] = SCOPES[scope];
  return `
    select m.guest_id, m.send_id, m.kind, m.outcome, m.error, m.created_at as at, m.position,
      case when m.outcome = 'unknown' then 'unknown' when ${HAS_FAILED} then 'failed' else 'no_report' end as trouble
    from messages m
    where ${ofMessage} = $1 and m.outcome <> 'delivered' and case when ${HAS_FAILED} then ${IS_OPEN} else ${IS_SILENT} end
    union all
    select g.id, last.send_id, 'invite', null, null, last.created_at, last.position, 'needs_invitation'
    from guests g ${JOIN_INVITATION} cross join lateral (
      select (array_agg(m.send_id order by m.position desc))[1] as send_id, max(m.created_at) as created_at,
        max(m.position) as position
      from messages m where m.guest_id = g.id and m.kind = 'invite' and ${notStopped('m')}
      having not bool_or(${IS_OPEN})
    ) last
    where ${ofGuest} = $1 and ${HAS_NEW_CARD}`;
}

const URGENCY = `array_position('{${TROUBLES}}'::text[], trouble)`;

/** SQL for each such guest's most pressing `trouble`, and whether it `is_only_reminders` that they miss, by `guest_id`. */
export const worstTroublesOf = (scope) => `
  select guest_id, ('{${TROUBLES}}'::text[])[min(${URGENCY})] as trouble, bool_and(kind = 'reminder') as is_only_reminders
  from (${troublesOf(scope)}) t group by guest_id`;

const ROWS = `
  select t.guest_id, t.send_id, t.kind, coalesce(status_of(t.outcome), 'not_sent') as status,
    ${inWords('t.error')} as error, error_code_of(t.outcome) as error_code, iso(t.at) as at, t.trouble, guest.name,
    guest.phone, $2 || guest.card_key as card_url, guest.door_code, guest.party_size, guest.has_new_card,
    guest.invite_status, guest.reached
  from (${troublesOf('day')}) t cross join lateral (
    select g.position, g.name, g.phone, g.card_key, g.door_code, g.party_size, ${HAS_NEW_CARD} as has_new_card,
      ${INVITE_STATUS} as invite_status, ${REACHED} as reached
    from guests g ${JOIN_INVITATION} where g.id = t.guest_id limit 1
  ) guest
  order by t.trouble = 'no_report', guest.position, t.kind, ${URGENCY}, t.position desc`;

// An invitation that was sent cannot be repeated, but a reminder carries the same link and code.
function remedyFor({ kind, status }, guest) {
  if (status === 'queued' || guest.inviteStatus === 'queued') return null;
  if (kind === 'reminder') return isInvited(guest) ? 'resend' : 'invite';
  return { failed: 'resend', not_sent: 'invite', sent: 'remind' }[status];
}

/** Everything amiss on a day: failures before silences, then in the list's order, a guest's invitation first. */
export async function listTroubles(tx, dayId, settings) {
  const rows = await tx.rows(ROWS, [dayId, cardLinkBase(settings)]);
  return rows.map(({ inviteStatus, reached, ...row }) => ({
    ...row,
    remedy: remedyFor(row, { inviteStatus, reached }),
  }));
}

/** The first of each guest's troubles. An invitation for a card that has since ended reads as not sent. */
export function oneRowAGuest(troubles) {
  const rows = new Map();
  for (const row of troubles) {
    if (rows.has(row.guestId)) continue;
    const isOutdated = row.kind === 'invite' && row.hasNewCard;
    rows.set(row.guestId, isOutdated ? { ...row, status: 'not_sent', error: null, errorCode: null } : row);
  }
  return [...rows.values()];
}

/** The troubles under their `sends`, in those sends' order, and last the guests who only need a new invitation. */
export function groupBySend(troubles, sends) {
  const groups = new Map([...sends, null].map((send) => [send?.id, { send, guests: [] }]));
  for (const row of troubles) groups.get(row.trouble === 'needs_invitation' ? undefined : row.sendId).guests.push(row);
  return [...groups.values()].filter(({ guests }) => guests.length > 0);
}
