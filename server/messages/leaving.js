// A waiting message is judged and written again whenever what it tells has changed, and last when it is about to leave.
// Nothing here waits for a message that another transaction holds, since that last look makes up for passing it over.
import { reasonNotToLeave, reasonToCancel, standingBefore } from '../../rules/leaving.js';
import { WAIT_HOURS } from '../../rules/limits.js';
import { localDate } from '../../rules/local-time.js';
import { dayProblem, newsIn, usesPlaceholder } from '../../rules/templates.js';
import { readStandings } from '../standing/standings.js';
import { segmentsSpent } from './refusals.js';
import { noteStopped } from './stop.js';
import { writerFor } from './writer.js';

// Writing a message twice in one transaction has its guest checked again, so the guest is held from the start. Otherwise
// this and the deletion of that guest could wait for each other.
const waitingWhere = (condition) => `
  select id, event_id, day_id, guest_id, kind, phone, body, segments, position::float from messages m
  cross join lateral (select from guests where id = m.guest_id for key share skip locked) held
  where outcome = 'waiting' and ${condition} order by position for no key update of m skip locked`;

const IN_EVENT = "kind in ('invite', 'reminder') and event_id = $1";

const lockWaiting = (tx, { eventId, guestId }) =>
  tx.rows(waitingWhere(guestId ? 'guest_id = $1' : IN_EVENT), [guestId ?? eventId]);

/** Calls `work(scene, waiting)` for each day that `rows` are on, each row with its `message` and its `guest`. */
async function forEachDay(tx, rows, settings, work) {
  for (const dayId of new Set(rows.map((row) => row.dayId))) {
    const own = rows.filter((row) => row.dayId === dayId);
    const { scene, guests } = await readStandings(tx, dayId, settings, { guestIds: own.map((row) => row.guestId) });
    const byId = new Map(guests.map((guest) => [guest.id, guest]));
    const waiting = own.map((row) => {
      const guest = byId.get(row.guestId);
      return Object.assign(row, { guest, message: guest.messages.find(({ position }) => position === row.position) });
    });
    await work(scene, waiting);
  }
}

/** `(waiting) → what to store of it`, or undefined if it stands as it is. */
function rewriterFor(scene, settings, isLeaving) {
  const writers = new Map();
  return ({ message, guest, body }) => {
    const { send } = message;
    const before = standingBefore(message, guest, scene);
    if (!writers.has(send)) writers.set(send, [dayProblem(send, scene), writerFor(send, scene, settings)]);
    const [problem, write] = writers.get(send);
    const written = { revision: scene.day.revision, guestRevision: guest.revision };
    const failure =
      reasonToCancel(message, guest, scene) ?? ((isLeaving && reasonNotToLeave(message, before)) || problem?.code);
    if (failure) return { ...written, failure };
    if (!guest.owed && usesPlaceholder(send, '{balance}')) return undefined;

    const sms = write(before);
    if (!sms.fits) return { ...written, failure: 'too_long' };
    const partySize = send.tells.implied.includes('partySize') ? message.partySize : guest.partySize;
    const news = newsIn(send, before.outdated);
    const isSame =
      sms.body === body && message.revision + message.guestRevision === scene.day.revision + guest.revision;
    // The guest's next waiting message is judged by what this one now tells.
    Object.assign(message, written, { partySize, news });
    return isSame ? undefined : { ...written, partySize, news, body: sms.body, segments: sms.segments };
  };
}

// One that is cancelled gives back its own segments, which the next may then have.
async function cancelPastBudget(tx, { day }, waiting, { practice, smsDailyLimit }) {
  const grown = waiting.filter(({ change, segments }) => change?.segments > segments);
  if (practice || grown.length === 0) return;
  let left = smsDailyLimit - (await segmentsSpent(tx, day.eventId, true));
  for (const each of grown) {
    const growth = each.change.segments - each.segments;
    if (growth > left) each.change = { failure: 'sms_budget' };
    left += growth > left ? each.segments : -growth;
  }
}

// Each message looks up its change by id. A join would take the square of a send that the statistics do not know yet.
const STORE = `
  update messages m set (body, segments, revision, guest_revision, party_size, news, error, outcome) = (
    select coalesce(new.body, m.body), coalesce(new.segments, m.segments), coalesce(new.revision, m.revision),
      coalesce(new."guestRevision", m.guest_revision), coalesce(new."partySize", m.party_size),
      coalesce(new.news, m.news), new.failure, case when new.failure is null then 'waiting' else 'cancelled' end::outcome
    from jsonb_to_record($1::jsonb -> m.id) as new (
      body text, segments int, revision int, "guestRevision" int, "partySize" int, news jsonb, failure text
    )
  )
  where m.id = any (array(select jsonb_object_keys($1)))`;

async function store(tx, waiting) {
  const changed = waiting.filter(({ change }) => change);
  if (changed.length === 0) return;
  await tx.run(STORE, [JSON.stringify(Object.fromEntries(changed.map(({ id, change }) => [id, change])))]);
  const stopped = changed.filter(({ change }) => change.failure === 'stopped');
  if (stopped.length > 0)
    await noteStopped(
      tx,
      stopped.map(({ message }) => message.send.id),
    );
}

async function rewrite(tx, scene, waiting, settings, { isLeaving = false } = {}) {
  const rewriteOne = rewriterFor(scene, settings, isLeaving);
  for (const each of waiting) each.change = rewriteOne(each);
  await cancelPastBudget(tx, scene, waiting, settings);
}

/** Writes the waiting messages of `{eventId}` or `{guestId}` again, in the transaction that changed what they tell. */
export async function rewriteWaiting(tx, whose, settings) {
  await forEachDay(tx, await lockWaiting(tx, whose), settings, async (scene, waiting) => {
    await rewrite(tx, scene, waiting, settings);
    await store(tx, waiting);
  });
}

const cancelAmong = (tx, rows) =>
  forEachDay(tx, rows, undefined, (scene, waiting) => {
    for (const each of waiting) {
      const failure = reasonToCancel(each.message, each.guest, scene);
      each.change = failure && { failure };
    }
    return store(tx, waiting);
  });

/** Cancels at once those waiting messages of `{eventId}` or `{guestId}` that can no longer go. */
export const cancelUnwanted = (db, whose) =>
  db.transaction(async (tx) => cancelAmong(tx, await lockWaiting(tx, whose)));

const EXPIRED = waitingWhere("kind = 'reminder' and created_at < clock() - make_interval(hours => $1)");

/** Cancels the reminders that have waited too long. */
export const cancelExpired = (db) =>
  db.transaction(async (tx) => cancelAmong(tx, await tx.rows(EXPIRED, [WAIT_HOURS.reminder])));

// Places are taken under the event's lock. While a host holds it, these stay waiting for the outbox's next turn.
async function movePlacesToToday(tx, { day, event, now }, waiting) {
  const today = localDate(now, event.timeZone);
  const late = waiting.filter(
    ({ kind, message, change }) =>
      kind === 'reminder' && !change?.failure && localDate(message.at, event.timeZone) < today,
  );
  if (late.length === 0) return;
  const mayMove = await tx.value('select try_lock_event($1)', [day.eventId]);
  for (const each of late) {
    if (!mayMove) each.mustWait = true;
    else if (!(await tx.value('select move_place($1, $2)', [each.id, today])))
      each.change = { failure: 'reminder_limit' };
  }
}

/**
 * The last look at waiting messages that `tx` has locked → those that may leave now, in the order of `ids`, as
 * `{id, eventId, kind, phone, body, segments}`. The others are cancelled, or left waiting for a moment.
 */
export async function settleLeaving(tx, ids, settings) {
  const leaving = new Map();
  await forEachDay(tx, await tx.rows(waitingWhere('id = any ($1)'), [ids]), settings, async (scene, waiting) => {
    await rewrite(tx, scene, waiting, settings, { isLeaving: true });
    await movePlacesToToday(tx, scene, waiting);
    await store(tx, waiting);
    // A message was written as if those ahead of it would go. Behind one that does not, it waits to be written again.
    const heldUp = new Set();
    for (const { id, eventId, guestId, kind, phone, change, mustWait, ...stored } of waiting) {
      const { body, segments, failure } = { ...stored, ...change };
      if (failure || mustWait) heldUp.add(guestId);
      if (!heldUp.has(guestId)) leaving.set(id, { id, eventId, kind, phone, body, segments });
    }
  });
  return ids.map((id) => leaving.get(id)).filter(Boolean);
}
