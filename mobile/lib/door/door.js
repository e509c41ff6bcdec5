import { createCalls } from './calls.js';
import { createClock } from './clock.js';
import { createDaySync } from './day-sync.js';
import { viewOfDay } from './day-view.js';
import { createNotices } from './notices.js';
import { oneAtATime } from './one-at-a-time.js';
import { createQueue } from './queue.js';
import { createRecords, keysUnder } from './records.js';
import { createSavedRoster } from './saved-roster.js';
import { createSender } from './sender.js';
import { LAST_GATE, NOTICE, OPERATION } from './stored-formats.js';

const RECHECK_MS = 40_000;
const RECHECK_HELD_MS = 10_000;

/**
 * One user's door on this device: rosters, the queue of check-ins and the notices, all kept in `storage`
 * (AsyncStorage's interface). It starts no timer: whoever holds it calls `follow`, `drain` and `catchUp`.
 */
export function createDoor({ userId, userName, storage, api, deviceNow, newId }) {
  const prefix = `door/${userId}`;
  const calls = createCalls(api);
  const clock = createClock({ storage, key: 'door/clock', deviceNow });
  const queueRecords = createRecords(storage, `${prefix}/queue`, OPERATION);
  const noticeRecords = createRecords(storage, `${prefix}/notices`, NOTICE);
  const [queue, notices] = [createQueue(queueRecords), createNotices(noticeRecords)];
  const [days, views, askedAt, listeners] = [new Map(), new Map(), new Map(), new Set()];
  let backlog = { waiting: 0, unsaved: 0, held: 0, notices: [] };

  function publish() {
    views.clear();
    const waiting = queue.waiting();
    const held = waiting.filter(({ heldAt }) => heldAt).length;
    const next = { waiting: waiting.length, unsaved: queue.unsaved().length, held, notices: notices.all() };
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

  /** Reads and writes again what storage failed to. */
  async function mendStorage() {
    await loaded;
    if (!queueRecords.isAllRead() || !noticeRecords.isAllRead()) await load();
    if (await queue.saveUnsaved()) publish();
  }

  const isOpen = (dayId) => day(dayId).state.phase === 'ready' && day(dayId).state.isInTouch;
  const sender = createSender({
    queue,
    notices,
    calls,
    clock,
    deviceNow,
    isOpen,
    beforeSending: mendStorage,
    onChange: publish,
  });

  /** Resolves once the operation is on disk, or could not be put there, to `{isSaved, outcome}`: the server's last word. */
  async function record(dayId, fields, isAtGate) {
    const id = newId();
    const outcome = sender.outcomeOf(id, isAtGate);
    const isSaved = await queue.add({ id, dayId, ...fields, scannedAt: clock.now(), timeZone: view(dayId).timeZone });
    publish();
    sender.drain();
    return { isSaved, outcome };
  }

  /**
   * Lets `count` of a guest's party in. `qrToken` names the card that they showed, if any, and `isAtGate()` says
   * whether the volunteer is still holding them for the server's answer.
   */
  function admit(dayId, { guest, count, qrToken, isAtGate }) {
    const action = guest.checkedInAt ? 'more' : 'checkin';
    return record(
      dayId,
      { action, guestId: guest.id, name: guest.name, count, byName: userName?.(), qrToken },
      isAtGate,
    );
  }

  async function sync(dayId, ask) {
    const { state } = day(dayId);
    const hadRoster = Boolean(state.roster);
    await ask();
    // Someone taken off one day has probably lost the others too.
    if (hadRoster && state.phase === 'gone') askedAt.clear();
    if (!state.isInTouch) return;
    askedAt.set(dayId, deviceNow());
    if (state.phase === 'gone') await sender.expire(dayId);
    else if (queue.held().length > 0) sender.drain();
  }

  const refresh = (dayId, isStandby) => sync(dayId, () => day(dayId).refresh({ isStandby }));

  const rosterKeys = () => keysUnder(storage, `${prefix}/rosters`).catch(() => []);
  const notAskedFor = (span) => (dayId) => !(Math.abs(deviceNow() - askedAt.get(dayId)) < span);
  const dayIdOf = ({ dayId }) => dayId;

  /** Refreshes the days that no open screen follows: those with synced or held check-ins, and saved ones now and then. */
  const catchUp = oneAtATime(async () => {
    const savedDayIds = (await rosterKeys()).map((key) => key.split('/').at(-2));
    const dueDayIds = new Set([
      ...queue.settled().map(dayIdOf),
      ...queue.held().map(dayIdOf).filter(notAskedFor(RECHECK_HELD_MS)),
      ...savedDayIds.filter(notAskedFor(RECHECK_MS)),
    ]);
    for (const dayId of dueDayIds) await refresh(dayId, true);
  });

  const dismiss = (ids) => notices.dismiss(ids).then(publish);

  return {
    view,
    admit,
    /** Lets in people who have no card, which only a host may do. */
    admitWalkIn: (dayId, { name, count }) => record(dayId, { action: 'walk_in', name, count }),
    /** Tells the door log of a card that was turned away: a used one, or the replaced one with this `qrToken`. */
    reportRepeat: (dayId, guest, qrToken) => record(dayId, { action: 'repeat', guestId: guest.id, qrToken }),
    drain: sender.drain,
    refresh: (dayId) => refresh(dayId, false),
    /** As `refresh`, for a timer: at a quiet door it costs less data, and may take some seconds. */
    follow: (dayId) => sync(dayId, day(dayId).follow),
    leave: (dayId) => day(dayId).leave(),
    /** Saves a day's roster for a door that may be opened later. */
    prepare: (dayId) => refresh(dayId, true),
    catchUp,
    /** For when the user's access has changed: asks about every day now, and wipes those that are refused. */
    recheck() {
      askedAt.clear();
      return catchUp();
    },
    /** For each event, the day that was last open here: `{id, dayId, openedAt}`. */
    gates: createRecords(storage, `${prefix}/gates`, LAST_GATE),
    now: clock.now,
    backlog: () => backlog,
    open: (dayId) => day(dayId).loaded,
    /** Picks up what another tab has queued since. */
    reload: load,
    dismiss: (noticeId) => dismiss([noticeId]),
    dismissAll: () => dismiss(notices.all().map(({ id }) => id)),
    /** Guests' names leave the device with their user. Waiting check-ins and notices stay for the next sign-in. */
    forgetRosters: async () => storage.multiRemove(await rosterKeys()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
