import { contributionSchema } from '../../rules/contribution.js';
import { answerOnce } from '../idempotency.js';
import { invalid, notFound, parseOrRefuse } from '../refusal.js';
import { newId, sha256 } from '../secrets.js';
import { checkKeepsPayments, checkPaysPledge } from './pledges.js';
import { WITH_BALANCES } from './totals.js';

const CONTRIBUTIONS = `
  select c.id, c.day_id, c.guest_id,
    coalesce(c.contributor_name, (select name from guests where id = c.guest_id)) as contributor_name,
    c.kind, trim_scale(c.amount) as amount, c.currency, c.note, c.pledge_id, trim_scale(c.paid) as paid,
    trim_scale(c.balance) as balance, c.recorded_by, c.created_at
  from (${WITH_BALANCES}) c`;

async function readContribution(tx, id) {
  const entry = await tx.row(`${CONTRIBUTIONS} where c.id = $1`, [id]);
  if (!entry) throw notFound('contribution');
  return entry;
}

export const listContributions = (tx, dayId) =>
  tx.rows(`${CONTRIBUTIONS} where c.day_id = $1 order by c.created_at desc, c.id`, [dayId]);

/** Checks the entry that `stored` would become with `changes` → its values, from `guest_id` to `pledge_id`. */
async function storable(tx, stored, changes) {
  const entry = parseOrRefuse(contributionSchema, { ...stored, ...changes });
  const { guestId = null, contributorName, kind, amount, currency, note = '', pledgeId = null } = entry;
  const guestName =
    guestId && (await tx.value('select name from guests where id = $1 and day_id = $2', [guestId, stored.dayId]));
  if (guestId && !guestName) throw invalid('server.contributions.noSuchGuest', 'guestId');
  checkKeepsPayments(stored, entry);
  await checkPaysPledge(tx, { ...stored, ...entry });
  // An entry under its guest's own name follows when that name is corrected.
  const ownName = contributorName && contributorName !== guestName ? contributorName : null;
  return [guestId, ownName, kind, amount, currency, note, pledgeId];
}

/** A payment that names nobody is from whoever made the pledge. */
async function giverByDefault(tx, day, { pledgeId, guestId, contributorName }) {
  if (!pledgeId || guestId || contributorName) return {};
  const pledge = await tx.row(`${CONTRIBUTIONS} where c.id = $1 and c.day_id = $2`, [pledgeId, day.id]);
  if (!pledge) throw invalid('server.contributions.noSuchPledge', 'pledgeId');
  return { guestId: pledge.guestId, contributorName: pledge.contributorName };
}

/** Records an entry once for each `key` of a day → the entry. */
export async function addContribution(tx, day, given, key) {
  // Entries recorded by version 0.1 have no stored key, and are known by this id alone.
  const id = key ? sha256(`${day.id} ${key}`).toString('hex').slice(0, 16) : newId();
  const currency = await tx.value('select currency from events where id = $1', [day.eventId]);
  const values = await storable(
    tx,
    { dayId: day.id, currency },
    { ...given, ...(await giverByDefault(tx, day, given)) },
  );
  // Keys stored before there were payments were made from the values without a pledge.
  const asked = given.pledgeId ? values : values.slice(0, -1);

  await answerOnce(tx, { key: key && id, eventId: day.eventId, asked }, async () => {
    await tx.run(
      `insert into contributions
         (id, event_id, day_id, recorded_by, guest_id, contributor_name, kind, amount, currency, note, pledge_id)
       values ($1, $2, $3, my_id(), $4, $5, $6, $7, $8, $9, $10) on conflict (id) do nothing`,
      [id, day.eventId, day.id, ...values],
    );
    return { status: 200, answer: id };
  });
  return readContribution(tx, id);
}

export async function changeContribution(tx, id, changes) {
  const stored = await readContribution(tx, id);
  const isAnotherGuest = changes.guestId && changes.guestId !== stored.guestId;
  await tx.run(
    `update contributions
     set guest_id = $2, contributor_name = $3, kind = $4, amount = $5, currency = $6, note = $7, pledge_id = $8
     where id = $1`,
    [id, ...(await storable(tx, stored, { ...(isAnotherGuest && { contributorName: '' }), ...changes }))],
  );
  return readContribution(tx, id);
}
