import { z } from 'zod';

export const Totals = z.object({
  currency: z.string(),
  total: z.string(),
  received: z.string().describe('The money and the items together.'),
  money: z.string(),
  items: z.string(),
  pledged: z.string(),
});

const TOTALS = `
  select e.currency, trim_scale(coalesce(sum(c.amount), 0)) as total,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind <> 'pledge'), 0)) as received,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind in ('cash', 'mobile_money')), 0)) as money,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'item'), 0)) as items,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'pledge'), 0)) as pledged
  from events e left join contributions c on c.day_id = $1 and c.currency = e.currency
  where e.id = $2 group by e.currency`;

export const totalsOf = (tx, day) => tx.row(TOTALS, [day.id, day.eventId]);

const OWED = `
  select guest_id, trim_scale(sum(balance))::text from (
    select guest_id, amount - (select coalesce(sum(amount), 0) from contributions where pledge_id = p.id) as balance
    from contributions p
    where day_id = $1 and kind = 'pledge' and guest_id is not null and currency = (select currency from events where id = $2)
  ) pledge where balance > 0 group by guest_id`;

/** A map from each guest who has an unpaid pledge in the event's currency to what they owe, as a decimal string. */
export const owedByGuest = async (tx, day) => new Map(await tx.tuples(OWED, [day.id, day.eventId]));
