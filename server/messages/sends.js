// Sends as the API gives them.
import { isLoss } from '../../rules/audiences.js';
import { resultOf } from '../../rules/delivery.js';
import { bestIn, bestOf, closingOf, isFailure, isStopped } from '../../rules/standing.js';
import { WAS_CORRECTED } from '../standing/scene.js';
import { fetchStandings } from '../standing/standings.js';
import { leftOutTest } from './corrections.js';
import { deliveryOf } from './delivery.js';
import { commonestReason } from './refusals.js';

const FIRST_WORDS = 80;

const sends = (...more) => `
  select s.id, s.day_id, s.kind, s.template_id, s.text, s.filter, s.state, s.replaces,
    coalesce(s.language, (select language from events where id = s.event_id)) as language,
    s.guest_ids, s.timing as "when", s.due_at, s.missed_reason, s.created_at, s.queued_at,
    (select display_name from users where id = s.created_by) as by_name, s.total,
    jsonb_array_length(s.skipped) as skipped_count, case when s.state = 'missed' then s.skipped end as missed_skipped,
    (select body from messages where send_id = s.id order by position limit 1) as sample,
    ${WAS_CORRECTED} as was_corrected, (select gateway_is_down()) as is_gateway_down, ${['totals_of(s.id) as totals', ...more].join(', ')}
  from sends s`;

// In the statement that reads the totals, so that the two agree while reports come in.
const RECIPIENTS = `(
  select coalesce(json_agg(json_build_array(m.guest_id, g.name, m.outcome, m.error) order by g.position, m.position), '[]')
  from messages m cross join lateral (select position, name from guests where id = m.guest_id limit 1) g
  where m.send_id = s.id
) as recipients`;

const SKIPPED_NAMES = `(
  select coalesce(json_object_agg(id, name order by position), '{}') from guests
  where id = any (array(select skip ->> 'guestId' from jsonb_array_elements(s.skipped) skip)) and day_id = s.day_id
) as skipped_names`;

const MORNING = "(select id from sends where follows = s.id and state <> 'cancelled' limit 1) as morning_send_id";

function firstWordsOf({ text, sample }) {
  const characters = [...(text ?? sample ?? '').replace(/\s+/g, ' ')];
  const start = characters.slice(0, FIRST_WORDS).join('');
  return (characters.length > FIRST_WORDS ? `${start.replace(/ \S*$/, '')}…` : start) || null;
}

/** Adds a guest's open failures to `open`, a map from each send's id to its counts. */
export function countOpen(open, { troubles }) {
  for (const { trouble, message } of troubles) {
    if (!message || !isFailure(message)) continue;
    if (!open.has(message.send.id)) open.set(message.send.id, { failed: 0, unknown: 0 });
    open.get(message.send.id)[trouble] += 1;
  }
}

function present({ totals, missedSkipped, isGatewayDown, ...send }, open, { practice, smsPerSecond }) {
  const { queued, sent, delivered, failed, unknown, stopped, stoppable, held, waitingSegments } = totals;
  const waitingForGateway = held > 0 || (stoppable > 0 && isGatewayDown);
  const isPaced = !practice && !waitingForGateway && stoppable > 0;
  return {
    ...send,
    firstWords: firstWordsOf(send),
    counts: { queued, sent, delivered, failed, unknown },
    open: open.get(send.id) ?? { failed: 0, unknown: 0 },
    stopped,
    stoppable,
    wasStopped: send.state === 'cancelled' && send.queuedAt !== null,
    waitingForGateway,
    secondsLeft: isPaced ? Math.ceil(waitingSegments / smsPerSecond) : null,
    missedFor: commonestReason(missedSkipped?.filter(({ reason }) => isLoss(reason)) ?? []) ?? null,
  };
}

/**
 * Reads a day's sends, newest first: all, or those in `ids`. → `{present(open), mayHaveOpenFailures}`, where
 * `present` gives them without their guests, with the failures that `countOpen` has found.
 * Only those of which the SQL `skippedOf` holds say whom they skipped.
 */
export async function fetchSends(tx, dayId, settings, { ids, skippedOf = 'false' } = {}) {
  const rows = await tx.rows(
    `${sends(`case when ${skippedOf} then s.skipped end as skipped`)}
     where s.day_id = $1 and ($2::text[] is null or s.id = any ($2)) order by coalesce(s.queued_at, s.created_at) desc`,
    [dayId, ids],
  );
  return {
    mayHaveOpenFailures: rows.some(({ totals }) => totals.failed - totals.stopped + totals.unknown > 0),
    present: (open = new Map()) =>
      rows.map((row) => present({ ...row, skipped: row.skipped ?? undefined }, open, settings)),
  };
}

/** → a function that gives a day's sends, with no database. `brief` leaves out whom they skipped. */
export async function fetchHistory(tx, dayId, settings, { brief }) {
  const history = await fetchSends(tx, dayId, settings, { skippedOf: String(!brief) });
  const standings = history.mayHaveOpenFailures && (await fetchStandings(tx, dayId, settings, { columns: 'rules' }));
  return async () => {
    const open = new Map();
    if (standings) await standings.forEachGuest((guest) => countOpen(open, guest));
    return history.present(open);
  };
}

/** Each recipient once, in the list's order, with the `message` by which they stand. */
function recipientsOf(rows) {
  const byGuest = new Map();
  for (const [guestId, name, outcome, failure] of rows) {
    if (!byGuest.has(guestId)) byGuest.set(guestId, { guestId, name, messages: [] });
    byGuest.get(guestId).messages.push({ outcome, failure, result: resultOf(outcome, failure) });
  }
  return Array.from(byGuest.values(), ({ guestId, name, messages }) => ({ guestId, name, message: bestOf(messages) }));
}

/**
 * Reads a send → a function that gives it with its guests, with no database. `isFollowed` adds what only Progress
 * shows: who is `outdated`, and how many are `leftOut`.
 */
export async function fetchSend(tx, id, settings, t, { isFollowed = false } = {}) {
  const { recipients: rows, ...row } = await tx.row(
    `${sends('s.skipped', SKIPPED_NAMES, RECIPIENTS, MORNING)} where s.id = $1`,
    [id],
  );
  const recipients = recipientsOf(rows);
  const wholeFor = recipients.filter(({ message }) => isFailure(message)).map(({ guestId }) => guestId);
  const asked = { wholeFor, guestIds: isFollowed ? undefined : wholeFor, columns: 'rules' };
  const { scene, forEachGuest } =
    isFollowed || wholeFor.length > 0 ? await fetchStandings(tx, row.dayId, settings, asked) : {};
  const send = scene?.sends.get(id);

  return async () => {
    const lines = new Map(recipients.map((recipient) => [recipient.guestId, recipient]));
    const [open, isLeftOut] = [new Map(), leftOutTest(send, row.skipped)];
    let leftOut = 0;
    await forEachGuest?.((guest) => {
      countOpen(open, guest);
      leftOut += isLeftOut(guest);
      const line = lines.get(guest.id);
      if (!line) return;
      line.outdated = guest.outdated;
      if (isFailure(line.message)) line.closedBy = closingOf(bestIn(send, guest.messages), guest, scene);
    });
    const guests = recipients.map(({ guestId, name, message, closedBy, outdated = [] }) => ({
      guestId,
      name,
      ...deliveryOf(message, t),
      open: closedBy === null,
      closedBy: isStopped(message) ? 'stopped' : (closedBy ?? null),
      outdated: isFollowed ? outdated : undefined,
    }));
    return {
      ...present(row, open, settings),
      guests,
      ...(isFollowed && { leftOut, outdated: guests.filter(({ outdated }) => outdated.length > 0).length }),
    };
  };
}

export const readSend = async (...asked) => (await fetchSend(...asked))();

/** The answer to a request that queued `queued` messages of a send. */
export const readQueuedSend = async (tx, { sendId, ...queued }, settings, t) => ({
  ...(await readSend(tx, sendId, settings, t)),
  ...queued,
});

/** The SMS of a day that are billed, as segments. */
export const countBilled = (tx, dayId) =>
  tx.value("select coalesce(sum((totals_of(id) -> 'billed')::int), 0)::int from sends where day_id = $1", [dayId]);
