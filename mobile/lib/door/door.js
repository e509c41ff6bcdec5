import { createCalls } from './calls.js';
import { createClock } from './clock.js';
import { createDaySync } from './day-sync.js';
import { viewOfDay } from './day-view.js';
import { createNotices } from './notices.js';
import { oneAtATime } from './one-at-a-time.js';
import { createQueue } from './queue.js';
import { createRecords, keysUnder } from './records.js';
import { createSavedRoster } from './saved-roster.js';

const RECHECK_MS = 60_000;

/**
 * One user's door on this device: rosters, the queue of check-ins and the notices, all kept in `storage`
 * (AsyncStorage's interface). It starts no timer: whoever holds it calls `refresh`, `drain` and `catchUp`.
 */
export function createDoor({ userId, storage, api, deviceNow, newId }) {
  const prefix = `door/${userId}`;
  const calls = createCalls(api);
  const clock = createClock({ storage, key: 'door/clock', deviceNow });
  const queue = createQueue(createRecords(storage, `${prefix}/queue`));
  const notices = createNotices(createRecords(storage, `${prefix}/notices`));
  const [days, views, askedAt] = [new Map(), new Map(), new Map()];
  const [listeners, outcomeListeners] = [new Set(), new Map()];
  let backlog = { waiting: 0, unsaved: 0, notices: [] };

  function publish() {
    views.clear();
    const next = { waiting: queue.waiting().length, unsaved: queue.unsaved().length, notices: notices.all() };
    if (Object.keys(next).some((key) => next[key] !== backlog[key])) backlog = next;
    listeners.forEach((listener) => listener());
  }

  const load = () => Promise.all([clock.load(), queue.load(), notices.load()]).then(publish);
  const loaded = load();

  function day(dayId) {
    if (!days.has(dayId)) {
      const saved = createSavedRoster({ storage, key: `${prefix}/rosters/${dayId}`, newId });
      const parts = { saved, queue, calls, clock, deviceNow };
      days.set(dayId, createDaySync({ dayId, ...parts, queueLoaded: loaded, onChange: publish }));
    }
    return days.get(dayId);
  }

  function view(dayId) {
    if (!views.has(dayId)) views.set(dayId, viewOfDay(day(dayId).state, queue.ofDay(dayId)));
    return views.get(dayId);
  }

  async function settle(operation, outcome) {
    if (outcome.refusal && operation.action !== 'repeat') await notices.raise(operation, outcome);
    await queue.settle(operation, outcome);
    outcomeListeners.get(operation.id)?.(outcome);
    outcomeListeners.delete(operation.id);
    publish();
  }

  /** Posts what waits, in order, and stops at the first operation that gets no final answer. */
  const drain = oneAtATime(async () => {
    await loaded;
    for (const operation of queue.unsent()) {
      const outcome = await calls.post(operation);
      if (!outcome) return;
      await settle(operation, outcome);
    }
  });

  /**
   * Lets `count` of a guest's party in; `qrToken` names the card that they showed, if any. Resolves once the
   * check-in is on disk, or could not be put there, to `{isSaved, outcome}`: a promise of the server's last word.
   */
  async function admit(dayId, { guest, count, qrToken }) {
    const id = newId();
    const outcome = new Promise((resolve) => outcomeListeners.set(id, resolve));
    const isSaved = await queue.add({
      id,
      dayId,
      guestId: guest.id,
      name: guest.name,
      count,
      ...(guest.checkedInAt ? { action: 'more' } : { action: 'checkin', qrToken }),
      scannedAt: clock.now(),
      timeZone: view(dayId).timeZone,
    });
    publish();
    drain();
    return { isSaved, outcome };
  }

  /** Tells the door log that the card of a party that is all inside was shown again. */
  const reportRepeat = (dayId, guest) =>
    queue.add({ id: newId(), dayId, guestId: guest.id, action: 'repeat', scannedAt: clock.now() }).then(drain);

  async function refresh(dayId) {
    const { state, refresh: ask } = day(dayId);
    const hadRoster = Boolean(state.roster);
    await ask();
    // Someone taken off one day has probably lost the others too.
    if (hadRoster && state.phase === 'gone') askedAt.clear();
    if (state.isInTouch) askedAt.set(dayId, deviceNow());
  }

  const rosterKeys = () => keysUnder(storage, `${prefix}/rosters`);

  /** Refreshes the days that no open screen follows: those with synced check-ins, and saved ones now and then. */
  const catchUp = oneAtATime(async () => {
    const savedDayIds = (await rosterKeys()).map((key) => key.split('/').at(-2));
    const dueDayIds = savedDayIds.filter((dayId) => !(Math.abs(deviceNow() - askedAt.get(dayId)) < RECHECK_MS));
    for (const dayId of new Set([...queue.settled().map(({ dayId }) => dayId), ...dueDayIds])) await refresh(dayId);
  });

  return {
    view,
    admit,
    reportRepeat,
    drain,
    refresh,
    catchUp,
    /** For each event, the day that was last open here: `{id, dayId, openedAt}`. */
    gates: createRecords(storage, `${prefix}/gates`),
    now: clock.now,
    backlog: () => backlog,
    open: (dayId) => day(dayId).loaded,
    /** Picks up what another tab has queued since. */
    reload: load,
    dismiss: (noticeId) => notices.dismiss(noticeId).then(publish),
    /** Guests' names leave the device with their user. Waiting check-ins and notices stay for the next sign-in. */
    forgetRosters: async () => storage.multiRemove(await rosterKeys()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
