// Fetches what `standingOf` needs of a day's guests, and asks it.
import { standingOf } from '../../rules/standing.js';
import { owedByGuest } from '../contributions/totals.js';
import { forEachInTurns } from '../in-turns.js';
import { changesAmong, digestOfGuest, historyOf, messagesOf, withChange } from './histories.js';
import { readScene } from './scene.js';

// For so few, whole histories cost less than all that is undigested on their day.
const FEW_GUESTS = 50;
// A row from the database costs more than its contents, so guests come as pieces of JSON.
const GUESTS_A_PIECE = 200;

const FOR_RULES = `
  g.id, g.phone, g.party_size, g.revision, g.card_version, g.marked_card_version, iso(g.marked_at),
  iso(g.card_opened_at), iso(g.checked_in_at), iso(g.not_coming_at), iso(g.coming_at), g.coming_count, g.tellings`;
const FOR_TEXTS = `${FOR_RULES}, g.name, g.card_key, g.door_code`;
const COLUMNS = {
  rules: FOR_RULES,
  texts: FOR_TEXTS,
  all: `${FOR_TEXTS}, g.notes, g.qr_token, g.checked_in_by, g.checked_in_count, g.extra_count`,
};

function guestOf(row, { optOuts, places }, owed) {
  const [id, phone] = [row[2], row[3]];
  return {
    id,
    phone,
    partySize: row[4],
    revision: row[5],
    cardVersion: row[6],
    markedCardVersion: row[7],
    markedAt: row[8],
    cardOpenedAt: row[9],
    checkedInAt: row[10],
    notComingAt: row[11],
    comingAt: row[12],
    comingCount: row[13],
    tellings: row[14],
    name: row[15],
    cardKey: row[16],
    doorCode: row[17],
    notes: row[18],
    qrToken: row[19],
    checkedInBy: row[20],
    checkedInCount: row[21],
    extraPeople: row[22],
    optedOutAt: optOuts.get(phone)?.[0] ?? null,
    optedOutByHost: optOuts.get(phone)?.[1] ?? false,
    remindersToday: places.get(phone)?.[0] ?? 0,
    invitesToday: places.get(phone)?.[1] ?? 0,
    owed: owed.get(id),
  };
}

const EVERYONE = '(select * from guests where $2::json is null)';
// Looked up one by one, since a plan that tries each guest of the day against the ids takes the square of the list.
const NAMED = `(
  select guest.* from json_array_elements_text($2) as named (id)
  cross join lateral (select * from guests where id = named.id limit 1) guest
)`;

// Sorting rows this wide would cost the database more than the reading, so each piece is sorted when it is parsed.
const piecesOf = (guests, columns, messages) => `
  select g.position / ${GUESTS_A_PIECE}, json_agg(json_build_array(g.position, ${messages}, ${columns}))::text
  from ${guests} g where g.day_id = $1 group by 1`;

// The first piece has what the digests lack. It is read in their statement, so that nothing falls between the two.
const UNDIGESTED = `
  select -1, coalesce(json_agg(json_build_array(guest_id, is_whole, rows)), '[]')::text from (
    ${changesAmong('array(select unnest(message_ids) from undigested where day_id = $1)')}
    union all select id, true, ${historyOf('given.id')} from unnest($3::text[]) given (id)
  ) changes`;

async function readPieces(tx, dayId, { guestIds, wholeFor = [], columns = 'texts' }) {
  const named = guestIds && JSON.stringify([...new Set(guestIds)]);
  if (guestIds?.length <= FEW_GUESTS) {
    return [
      [-1, '[]'],
      ...(await tx.tuples(`${piecesOf(NAMED, COLUMNS[columns], historyOf('g.id'))} order by 1`, [dayId, named])),
    ];
  }
  const listed = piecesOf(guestIds ? NAMED : EVERYONE, COLUMNS[columns], digestOfGuest('g.id'));
  return tx.tuples(`${UNDIGESTED} union all ${listed} order by 1`, [dayId, named, wholeFor]);
}

const TODAY = '($2::timestamptz at time zone $3)::date';
const PLACES = "array[count(*) filter (where kind = 'reminder'), count(*) filter (where kind = 'invite')]";

const ofPhones = (places) => `
  select
    (select json_agg(json_build_array(phone, json_build_array(iso(at), by_host))) from opt_outs where day_id = $1),
    (select json_agg(json_build_array(phone, places)) from (${places}) today)`;
const OF_ALL_PHONES = ofPhones(`
  select phone, ${PLACES} as places from daily_places
  where day_id = $1 and local_date = ${TODAY} and $4::json is null group by phone`);
const OF_NAMED_PHONES = ofPhones(`
  select taken.* from json_array_elements_text($4) as named (id) cross join lateral (
    select phone, ${PLACES} as places from daily_places
    where (day_id, local_date, phone) = ($1, ${TODAY}, (select phone from guests where id = named.id)) group by phone
  ) taken`);

async function readPhones(tx, { day, event, now }, guestIds) {
  const values = [day.id, now, event.timeZone, guestIds && JSON.stringify(guestIds)];
  const [[optOuts, places]] = await tx.tuples(guestIds ? OF_NAMED_PHONES : OF_ALL_PHONES, values);
  return { optOuts: new Map(optOuts), places: new Map(places) };
}

/**
 * Reads a day's guests: all of them, or those in `guestIds`. → `{scene, forEachGuest}`, which gives `visit` where each
 * stands, in the list's order. That needs no database, so a long list is best gone through after its transaction, and
 * without keeping the standings, which costs more than making them.
 * Their messages are digests, but for those in `wholeFor`. `columns` says which of their fields are needed.
 */
export async function fetchStandings(tx, dayId, settings, options = {}) {
  const [[, undigested], ...pieces] = await readPieces(tx, dayId, options);
  // Read after the messages, so that it knows the send and the revision of each.
  const scene = await readScene(tx, dayId, settings);
  const phones = await readPhones(tx, scene, options.guestIds);
  const owed = await owedByGuest(tx, scene.day);

  function* rows() {
    for (const [, piece] of pieces) yield* JSON.parse(piece).sort((a, b) => a[0] - b[0]);
  }

  function forEachGuest(visit) {
    const changes = new Map(JSON.parse(undigested).map(([id, isWhole, rows]) => [id, { isWhole, rows }]));
    return forEachInTurns(rows(), (row) => {
      const [kept, change] = [row[1] ?? [], changes.get(row[2])];
      const messages = messagesOf(change ? withChange(kept, change) : kept, scene.sends);
      visit(standingOf(guestOf(row, phones, owed), messages, scene));
    });
  }
  return { scene, forEachGuest };
}

/** `fetchStandings`, with all its guests at once → `{scene, guests}`. */
export async function readStandings(...asked) {
  const { scene, forEachGuest } = await fetchStandings(...asked);
  const guests = [];
  await forEachGuest((guest) => guests.push(guest));
  return { scene, guests };
}
