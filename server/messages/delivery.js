// Where a guest stands is read from their messages and never copied onto the guest, so a report writes one row,
// cannot hold up a check-in, and gives the same result in any order. Each piece of SQL here expects `guests g`.
import pg from 'pg';
import { FAILURES } from '../../rules/delivery.js';

/** The sentence for the failure whose code is the SQL `code`. */
export const inWords = (code) => `(${pg.escapeLiteral(JSON.stringify(FAILURES))}::jsonb ->> ${code})`;

/** A stopped message leaves its guest as they were. */
export const notStopped = (message) => `${message}.error is distinct from 'stopped'`;

/** Joins `invitation`: the best that is known of those for the current card. */
export const JOIN_INVITATION = `
  left join lateral (
    select i.outcome, i.error, i.created_at from messages i
    where i.guest_id = g.id and i.kind = 'invite' and i.card_version = g.card_version and ${notStopped('i')}
    order by standing_of(i.outcome, i.error) desc, i.position desc limit 1
  ) invitation on true`;

/** Joins `reminder`: the latest to the guest's present number. */
export const JOIN_REMINDER = `
  left join lateral (
    select r.outcome, r.error, r.created_at from messages r
    where r.guest_id = g.id and r.kind = 'reminder' and r.phone = g.phone and ${notStopped('r')}
    order by r.position desc limit 1
  ) reminder on true`;

export const LAST_REMINDER = `case when reminder.outcome is not null then json_build_object(
  'status', status_of(reminder.outcome), 'error', ${inWords('reminder.error')},
  'errorCode', error_code_of(reminder.outcome), 'at', iso(reminder.created_at)
) end`;

export const INVITE_STATUS = "coalesce(status_of(invitation.outcome), 'not_sent')";

const WAYS_TO_REACH = [
  ['hand', 'g.marked_card_version = g.card_version', 'g.marked_at'],
  ['sms', "invitation.outcome = 'delivered'", 'invitation.created_at'],
  ['opened', 'g.card_opened_at is not null', 'g.card_opened_at'],
  ['door', 'g.checked_in_at is not null', 'g.checked_in_at'],
];
const firstWay = (give) =>
  `case ${WAYS_TO_REACH.map(([by, holds, at]) => `when ${holds} then ${give(by, at)}`).join(' ')} end`;

/** These three need `invitation`. The last is the API's `{by, at}`, or null. */
export const REACHED_BY = firstWay((by) => `'${by}'`);
export const IS_REACHED = `(${REACHED_BY} is not null)`;
export const REACHED = firstWay((by, at) => `json_build_object('by', '${by}', 'at', iso(${at}))`);

export const OPTED_OUT_AT = '(select o.at from opt_outs o where (o.day_id, o.phone) = (g.day_id, g.phone))';

/** Today's date at the venue of the event whose id is the SQL `eventId`. */
export const todayIn = (eventId) => `(select (clock() at time zone time_zone)::date from events where id = ${eventId})`;

/** Joins `places`: how many `reminders` and `invites` count against the guest's phone on the SQL `date`. */
export const joinPlaces = (date) => `
  cross join lateral (
    select count(*) filter (where p.kind = 'reminder')::int as reminders,
      count(*) filter (where p.kind = 'invite')::int as invites
    from daily_places p where (p.day_id, p.phone) = (g.day_id, g.phone) and p.local_date = ${date}
  ) places`;
