import { contributionSchema } from '../../rules/contribution.js';
import { answerOnce } from '../idempotency.js';
import { invalid, notFound, parseOrRefuse } from '../refusal.js';
import { newId, sha256 } from '../secrets.js';

const CONTRIBUTIONS = `
  select c.id, c.day_id, c.guest_id,
    coalesce(c.contributor_name, (select name from guests where id = c.guest_id)) as contributor_name,
    c.kind, trim_scale(c.amount) as amount, c.currency, c.note, c.recorded_by, c.created_at
  from contributions c`;

async function readContribution(tx, id) {
  const entry = await tx.row(`${CONTRIBUTIONS} where c.id = $1`, [id]);
  if (!entry) throw notFound('contribution');
  return entry;
}

export const listContributions = (tx, dayId) =>
  tx.rows(`${CONTRIBUTIONS} where c.day_id = $1 order by c.created_at desc`, [dayId]);

async function storable(tx, dayId, entry) {
  const { guestId, contributorName, kind, amount, currency, note = '' } = parseOrRefuse(contributionSchema, entry);
  const guestName =
    guestId && (await tx.value('select name from guests where id = $1 and day_id = $2', [guestId, dayId]));
  if (guestId && !guestName) throw invalid("That guest is not on this day's list.", 'guestId');
  // An entry under its guest's own name follows when that name is corrected.
  const ownName = contributorName && contributorName !== guestName ? contributorName : null;
  return [guestId ?? null, ownName, kind, amount, currency, note];
}

/** Records an entry once for each `key` of a day → the entry. */
export async function addContribution(tx, day, given, key) {
  // Entries recorded by version 0.1 have no stored key, and are known by this id alone.
  const id = key ? sha256(`${day.id} ${key}`).toString('hex').slice(0, 16) : newId();
  const currency = await tx.value('select currency from events where id = $1', [day.eventId]);
  const values = await storable(tx, day.id, { currency, ...given });

  await answerOnce(tx, { key: key && id, eventId: day.eventId, asked: values }, async () => {
    await tx.run(
      `insert into contributions
         (id, event_id, day_id, recorded_by, guest_id, contributor_name, kind, amount, currency, note)
       values ($1, $2, $3, my_id(), $4, $5, $6, $7, $8, $9) on conflict (id) do nothing`,
      [id, day.eventId, day.id, ...values],
    );
    return { status: 200, answer: id };
  });
  return readContribution(tx, id);
}

export async function changeContribution(tx, id, changes) {
  const stored = await readContribution(tx, id);
  const isAnotherGuest = changes.guestId && changes.guestId !== stored.guestId;
  const entry = { ...stored, ...(isAnotherGuest && { contributorName: '' }), ...changes };
  await tx.run(
    `update contributions set guest_id = $2, contributor_name = $3, kind = $4, amount = $5, currency = $6, note = $7
     where id = $1`,
    [id, ...(await storable(tx, stored.dayId, entry))],
  );
  return readContribution(tx, id);
}
