import { oneAtATime } from './one-at-a-time.js';
import { succeeds } from './records.js';
import { createRoster } from './roster.js';

// With nothing new, a save only brings the list's time up to date.
const IDLE_SAVE_MS = 30_000;
// After this long with no news, one request that waits replaces four polls, to save data. A busy door keeps polling,
// which tells it sooner that the signal is lost.
const QUIET_AFTER_MS = 20_000;
const WAIT_SECONDS = 6;

/**
 * Keeps one day's roster in step with the server, and in storage. `state.phase` is `loading` until there is a roster
 * (`ready`), no roster and no answer (`missing`), or word that the day is not this user's (`gone`).
 */
export function createDaySync({ dayId, saved, queue, calls, clock, deviceNow, queueLoaded, onChange }) {
  const state = { phase: 'loading', roster: null, details: null, saveFailed: false, isInTouch: false };
  let lastSaveAt = -Infinity;
  let isUnread = false;
  let isDoorOpen = false;
  let lastNewsAt = deviceNow();
  let isListening = false;
  let heard = null;

  function update(changes) {
    Object.assign(state, changes);
    onChange();
  }

  async function readSaved() {
    const found = await saved.load().catch(() => undefined);
    isUnread = found === undefined;
    // A roster shown without the queue would call a guest green who is in.
    await queueLoaded;
    if (found) update({ ...found, phase: 'ready' });
  }
  const loaded = readSaved();

  async function wipe(settledIds) {
    queue.release(settledIds);
    update({ phase: 'gone', roster: null, details: null, isInTouch: true });
    await Promise.all([succeeds(saved.remove()), queue.erase(settledIds)]);
  }

  async function take({ full, guests, removedIds, replacedCards = [], serverTime, ...day }, settledIds) {
    const roster = full ? createRoster([]) : state.roster;
    const changedIds = [...removedIds.filter(roster.remove), ...guests.filter(roster.put).map(({ id }) => id)];
    const retiredIds = replacedCards.map(roster.retire);
    const ids = full ? null : [...changedIds, ...retiredIds];
    queue.release(settledIds);
    // The server sends heads only when they may have changed, and names each recorded operation once.
    const recorded = new Set([state.details?.recordedOpIds, day.recordedOpIds].flat());
    const details = {
      ...day,
      heads: day.heads ?? state.details?.heads,
      recordedOpIds: queue.ofDay(dayId).flatMap(({ id }) => (recorded.has(id) ? [id] : [])),
      syncedAt: serverTime,
    };
    update({ phase: 'ready', roster, details, isInTouch: true });

    const hasNews = full || ids.length > 0 || settledIds.length > 0 || Boolean(day.heads);
    if (hasNews) lastNewsAt = deviceNow();
    if (!hasNews && Math.abs(deviceNow() - lastSaveAt) < IDLE_SAVE_MS) return;
    lastSaveAt = deviceNow();
    const isSaved = await succeeds(saved.save(details, roster, ids));
    if (isSaved === state.saveFailed) update({ saveFailed: !isSaved });
    if (isSaved && settledIds.length > 0) await queue.erase(settledIds);
  }

  async function request(options) {
    // Only a roster asked for after an operation ended is sure to include it.
    const settledIds = queue.settled().flatMap((operation) => (operation.dayId === dayId ? [operation.id] : []));
    const [cursor, askedAt] = [state.details?.cursor, deviceNow()];
    return { cursor, settledIds, askedAt, answer: await calls.fetchRoster(dayId, { cursor, ...options }) };
  }

  const ask = oneAtATime(async () => {
    await loaded;
    if (isUnread && !state.roster && state.phase !== 'gone') await readSaved();
    // The waiting request's answer is out of date if another answer has moved the cursor meanwhile.
    const current = heard?.cursor === state.details?.cursor ? heard : null;
    heard = null;
    const { answer, settledIds, askedAt } = current ?? (await request({ isStandby: !isDoorOpen }));
    if (!answer) return update({ isInTouch: false, phase: state.phase === 'loading' ? 'missing' : state.phase });
    if (answer.isGone) return wipe(settledIds);
    await Promise.all([clock.correct(answer.serverTime, askedAt), take(answer, settledIds)]);
  });

  /** On standby the roster is only kept ready. Otherwise the hosts see this phone at the door, until it leaves. */
  function refresh({ isStandby }) {
    isDoorOpen ||= !isStandby;
    return ask();
  }

  /** An open door's poll. Its wait is outside the line of requests, so that looking up a card is not held behind it. */
  async function follow() {
    isDoorOpen = true;
    if (isListening) return;
    const isQuiet = state.phase === 'ready' && state.isInTouch && deviceNow() - lastNewsAt > QUIET_AFTER_MS;
    if (isQuiet) {
      isListening = true;
      heard = await request({ waitSeconds: WAIT_SECONDS });
      isListening = false;
    }
    await ask();
  }

  /** Tells the hosts that silence from now on is no alarm, unless check-ins are still to come from this phone. */
  function leave() {
    isDoorOpen = false;
    if (!queue.waiting().some((operation) => operation.dayId === dayId)) calls.leave(dayId);
  }

  return { state, loaded, refresh, follow, leave };
}
