// Fetches what `standingOf` needs of a day's guests, and asks it.
import { updated } from '../../rules/digest.js';
import { standingOf } from '../../rules/standing.js';
import { owedByGuest } from '../contributions/totals.js';
import { historyOf, messagesOf, readHistories, readUndigested } from './histories.js';
import { readScene } from './scene.js';

// For so few, whole histories cost less than all that is undigested on their day.
const FEW_GUESTS = 50;

const COLUMNS = `
  g.id, g.name, g.phone, g.party_size, g.revision, g.card_key, g.card_version, g.door_code, g.marked_card_version,
  iso(g.marked_at), iso(g.card_opened_at), iso(g.checked_in_at), iso(g.not_coming_at), iso(g.coming_at), g.coming_count,
  nullif(g.tellings, '{}'), case when $3 then json_build_array(g.notes, g.qr_token, g.checked_in_by, g.checked_in_count, g.extra_count) end`;

const EVERYONE = '(select * from guests where $2::json is null)';
// Looked up one by one, since a plan that tries each guest of the day against the ids takes the square of the list.
const NAMED = `(
  select guest.* from json_array_elements_text($2) as named (id)
  cross join lateral (select * from guests where id = named.id limit 1) guest
)`;

const withDigests = (guests) => `
  select ${COLUMNS}, d.messages, d.through::float from ${guests} g
  left join lateral (select * from digests where guest_id = g.id limit 1) d on true
  where g.day_id = $1 order by g.position`;
const WITH_HISTORIES = `select ${COLUMNS}, ${historyOf('g.id')}, 0 from ${NAMED} g where g.day_id = $1 order by g.position`;

const ofPhones = (phones) => `
  select
    (select json_object_agg(phone, json_build_array(iso(at), by_host)) from opt_outs where day_id = $1 and ${phones}),
    (select json_object_agg(phone, counts) from (
      select phone, array[count(*) filter (where kind = 'reminder'), count(*) filter (where kind = 'invite')] as counts
      from daily_places where day_id = $1 and local_date = ($2::timestamptz at time zone $3)::date and ${phones}
      group by phone
    ) today)`;

async function readPhones(tx, { day, event, now }, phones) {
  const [[optOuts, places]] = await tx.tuples(ofPhones(phones ? 'phone = any ($4)' : 'true'), [
    day.id,
    now,
    event.timeZone,
    ...(phones ? [phones] : []),
  ]);
  return { optOuts: optOuts ?? {}, places: places ?? {} };
}

const guestOf = (row, { optOuts, places }, owed) => ({
  id: row[0],
  name: row[1],
  phone: row[2],
  partySize: row[3],
  revision: row[4],
  cardKey: row[5],
  cardVersion: row[6],
  doorCode: row[7],
  markedCardVersion: row[8],
  markedAt: row[9],
  cardOpenedAt: row[10],
  checkedInAt: row[11],
  notComingAt: row[12],
  comingAt: row[13],
  comingCount: row[14],
  tellings: row[15] ?? {},
  notes: row[16]?.[0],
  qrToken: row[16]?.[1],
  checkedInBy: row[16]?.[2],
  checkedInCount: row[16]?.[3],
  extraPeople: row[16]?.[4],
  optedOutAt: optOuts[row[2]]?.[0] ?? null,
  optedOutByHost: optOuts[row[2]]?.[1] ?? false,
  remindersToday: places[row[2]]?.[0] ?? 0,
  invitesToday: places[row[2]]?.[1] ?? 0,
  owed: owed.get(row[0]),
});
const [MESSAGES, THROUGH] = [17, 18];

/**
 * Where a day's guests stand → `{scene, guests}`, in the list's order: all of them, or those in `guestIds`.
 * Their messages are digests, but for those in `wholeFor`. `inFull` adds the fields that no rule looks at.
 */
export async function readStandings(tx, dayId, settings, { guestIds, wholeFor = [], inFull = false } = {}) {
  const areFew = guestIds?.length <= FEW_GUESTS;
  // In this order a digest that is made meanwhile hides nothing, and the scene knows every message's send and revision.
  const undigested = areFew ? new Map() : await readUndigested(tx, dayId);
  const histories = areFew || wholeFor.length === 0 ? new Map() : await readHistories(tx, wholeFor);
  const rows = await tx.tuples(areFew ? WITH_HISTORIES : withDigests(guestIds ? NAMED : EVERYONE), [
    dayId,
    guestIds && JSON.stringify([...new Set(guestIds)]),
    inFull,
  ]);
  let scene = await readScene(tx, dayId, settings);

  const messagesIn = (row) => {
    const history = histories.get(row[0]);
    const messages = messagesOf(history ?? row[MESSAGES] ?? [], scene.sends);
    const changed = !history && undigested.get(row[0]);
    return changed ? updated({ messages, through: row[THROUGH] ?? 0 }, messagesOf(changed, scene.sends)) : messages;
  };
  const stale = rows.filter((row) => undigested.has(row[0]) && !messagesIn(row)).map(([id]) => id);
  if (stale.length > 0) {
    for (const [id, history] of await readHistories(tx, stale)) histories.set(id, history);
    scene = await readScene(tx, dayId, settings);
  }

  const phones = await readPhones(tx, scene, areFew && rows.map((row) => row[2]));
  const owed = await owedByGuest(tx, scene.day);
  return { scene, guests: rows.map((row) => standingOf(guestOf(row, phones, owed), messagesIn(row), scene)) };
}
