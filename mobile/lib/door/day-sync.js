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
  let isUnread = false;
  let isDoorOpen = false;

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

  const ask = oneAtATime(async () => {
    await loaded;
    if (isUnread && !state.roster && state.phase !== 'gone') await readSaved();
    const isStandby = !isDoorOpen;
    isDoorOpen = false;
    // Only a roster asked for after an operation ended is sure to include it.
    const settledIds = queue.settled().flatMap((operation) => (operation.dayId === dayId ? [operation.id] : []));
    const askedAt = deviceNow();
    const answer = await calls.fetchRoster(dayId, { cursor: state.details?.cursor, isStandby });
    if (!answer) return update({ isInTouch: false, phase: state.phase === 'loading' ? 'missing' : state.phase });
    if (answer.isGone) return wipe(settledIds);
    await Promise.all([clock.correct(answer.serverTime, askedAt), take(answer, settledIds)]);
  });

  /** On standby the roster is only kept ready, and the hosts are not told of a new gate. */
  function refresh({ isStandby }) {
    isDoorOpen ||= !isStandby;
    return ask();
  }

  return { state, loaded, refresh };
}
