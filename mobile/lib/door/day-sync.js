import { oneAtATime } from './one-at-a-time.js';
import { succeeds } from './records.js';
import { createRoster } from './roster.js';

// With nothing new, a save only keeps "saved at 17:42" true.
const IDLE_SAVE_MS = 30_000;

/**
 * Keeps one day's roster in step with the server, and in storage. `state.phase` is `loading` until there is a roster
 * (`ready`), no roster and no answer (`missing`), or word that the day is not this user's (`gone`).
 */
export function createDaySync({ dayId, saved, queue, calls, clock, deviceNow, queueLoaded, onChange }) {
  const state = { phase: 'loading', roster: null, details: null, saveFailed: false, isInTouch: false };
  let lastSaveAt = -Infinity;

  function update(changes) {
    Object.assign(state, changes);
    onChange();
  }

  // A roster that cannot be read is as good as none. One shown without the queue would call a guest green who is in.
  const loaded = Promise.all([saved.load().catch(() => null), queueLoaded]).then(
    ([found]) => found && update({ ...found, phase: 'ready' }),
  );

  async function wipe(settledIds) {
    queue.release(settledIds);
    update({ phase: 'gone', roster: null, details: null, isInTouch: true });
    await Promise.all([succeeds(saved.remove()), queue.erase(settledIds)]);
  }

  async function take({ full, guests, removedIds, serverTime, ...day }, settledIds) {
    const roster = full ? createRoster(guests) : state.roster;
    const ids = full ? null : [...removedIds.filter(roster.remove), ...guests.filter(roster.put).map(({ id }) => id)];
    const details = { ...day, syncedAt: serverTime };
    queue.release(settledIds);
    update({ phase: 'ready', roster, details, isInTouch: true });

    const hasNews = full || ids.length > 0 || settledIds.length > 0;
    if (!hasNews && Math.abs(deviceNow() - lastSaveAt) < IDLE_SAVE_MS) return;
    lastSaveAt = deviceNow();
    const isSaved = await succeeds(saved.save(details, roster, ids));
    if (isSaved === state.saveFailed) update({ saveFailed: !isSaved });
    if (isSaved && settledIds.length > 0) await queue.erase(settledIds);
  }

  const refresh = oneAtATime(async () => {
    await loaded;
    // Only a roster asked for after an operation ended is sure to include it.
    const settledIds = queue.settled().flatMap((operation) => (operation.dayId === dayId ? [operation.id] : []));
    const askedAt = deviceNow();
    const answer = await calls.fetchRoster(dayId, state.details?.cursor);
    if (!answer) return update({ isInTouch: false, phase: state.phase === 'loading' ? 'missing' : state.phase });
    if (answer.isGone) return wipe(settledIds);
    await Promise.all([clock.correct(answer.serverTime, askedAt), take(answer, settledIds)]);
  });

  return { state, loaded, refresh };
}
