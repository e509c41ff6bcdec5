import { z } from 'zod';

/** SQL for contributions, each with `paid` and `balance`, which are null unless it is a pledge. */
export const WITH_BALANCES = `
  select *, case when paid is not null and amount is not null then greatest(amount - paid, 0) end as balance
  from (
    select *, case kind when 'pledge' then (
      select coalesce(sum(payment.amount), 0) from contributions payment where payment.pledge_id = entry.id
    ) end as paid
    from contributions entry
  ) entries`;

export const Totals = z.object({
  currency: z.string(),
  total: z.string().describe('What has been received and what is still owed.'),
  received: z.string().describe('The money and the items together.'),
  money: z.string(),
  items: z.string(),
  pledged: z.string().describe('What is still owed on pledges.'),
});

const TOTALS = `
  select e.currency, trim_scale(coalesce(sum(coalesce(c.balance, c.amount)), 0)) as total,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind <> 'pledge'), 0)) as received,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind in ('cash', 'mobile_money')), 0)) as money,
    trim_scale(coalesce(sum(c.amount) filter (where c.kind = 'item'), 0)) as items,
    trim_scale(coalesce(sum(c.balance), 0)) as pledged
  from events e left join (${WITH_BALANCES} where day_id = $1) c on c.currency = e.currency
  where e.id = $2 group by e.currency`;

export const totalsOf = (tx, day) => tx.row(TOTALS, [day.id, day.eventId]);

const OWED = `
  select guest_id, trim_scale(sum(balance))::text from (${WITH_BALANCES}) c
  where day_id = $1 and guest_id is not null and balance > 0 and currency = (select currency from events where id = $2)
  group by guest_id`;

/** A map from each guest who has an unpaid pledge in the event's currency to what they owe, as a decimal string. */
export const owedByGuest = async (tx, day) => new Map(await tx.tuples(OWED, [day.id, day.eventId]));
