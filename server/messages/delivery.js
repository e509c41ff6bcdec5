// Where a guest stands is read from their messages and never copied onto the guest, so a report writes one row,
// cannot hold up a check-in, and gives the same result in any order. Each piece of SQL here expects `guests g`.
import { z } from 'zod';

export const Status = z.enum(['queued', 'sent', 'delivered', 'failed']);
export const ErrorCode = z.enum(['rejected', 'undelivered', 'unreachable', 'cancelled', 'unknown']).nullable();

/** Joins `invitation`: the current card's delivered one, or else its latest. */
export const JOIN_INVITATION = `
  left join lateral (
    select m.outcome, m.error, m.created_at from messages m
    where m.guest_id = g.id and m.kind = 'invite' and m.card_version = g.card_version
    order by m.outcome = 'delivered' desc, m.position desc limit 1
  ) invitation on true`;

/** Joins `reminder`: the latest to the guest's present number. */
export const JOIN_REMINDER = `
  left join lateral (
    select m.outcome, m.error, m.created_at from messages m
    where m.guest_id = g.id and m.kind = 'reminder' and m.phone = g.phone
    order by m.position desc limit 1
  ) reminder on true`;

export const INVITE_STATUS = "coalesce(status_of(invitation.outcome), 'not_sent')";

export const OPTED_OUT_AT = '(select o.at from opt_outs o where (o.day_id, o.phone) = (g.day_id, g.phone))';

/** The places taken on today's date in the zone of the event whose id is the SQL `eventId`. */
export const remindersToday = (eventId) => `(
  select count(*)::int from reminder_places p
  where (p.day_id, p.phone) = (g.day_id, g.phone)
    and p.local_date = (select (clock() at time zone time_zone)::date from events where id = ${eventId})
)`;
