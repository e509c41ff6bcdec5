// The one way in which screens learn what others did: a small poll names the events and days that have changed, and
// their queries are read again, now if they are on screen and otherwise when they next are.
import { focusManager } from '@tanstack/react-query';
import { keepToAccess } from './access';
import { api } from './api';
import { isOnline, onOnlineChange } from './online';
import { keys, queryClient } from './query-client';

const POLL_MS = 5_000;
const POLL_TIMEOUT_MS = 10_000;
const CATCH_UP_MS = 3_000;

// The parts of a day that are not read again for a check-in. Where one moves a count in them, the minute's recheck
// brings it.
const AWAY_FROM_THE_DOOR = new Set(['sends', 'messages', 'planned', 'forecasts', 'contributions']);

let following = null;

// Those that need no network read the device itself: its contacts, its camera's permission.
const FROM_SERVER = { predicate: ({ options }) => options.networkMode !== 'always' };

const serverQueries = () => queryClient.getQueryCache().findAll(FROM_SERVER);

// A read under way may have begun before the change, so another follows it. Cancelling it would keep a long list from
// ever arriving during a send, when every poll finds a change.
async function readAgain(query) {
  if (query.state.fetchStatus !== 'idle') await query.promise.catch(() => {});
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
}

function isBehind({ queryKey: [kind, id, part], state }, { eventIds, dayIds, doorOnlyDayIds }) {
  if (state.error && !(state.error.status < 500)) return true;
  if (kind === 'day') return dayIds.includes(id) && !(AWAY_FROM_THE_DOOR.has(part) && doorOnlyDayIds.includes(id));
  return kind === 'event' ? eventIds.includes(id) : kind === 'events' && eventIds.length > 0;
}

/** → the queries to read again. */
async function takeAccess(access, queries, session) {
  // The events go first, so that the screens of a lost one have closed before what they show is taken away.
  const events = queryClient.getQueryCache().find({ queryKey: keys.events });
  if (events) await readAgain(events);
  if (following !== session) return [];
  keepToAccess(access, queries);
  return serverQueries().filter((query) => query !== events);
}

async function poll(session) {
  // A query made while the answer is on its way may be of an event or day that is newer than the answer.
  const queries = queryClient.getQueryCache().getAll();
  const changes = await api.get('/changes', { params: { since: session.cursor }, timeout: POLL_TIMEOUT_MS });
  if (following !== session) return;
  session.cursor = changes.cursor;
  const behind = changes.access
    ? await takeAccess(changes.access, queries, session)
    : serverQueries().filter((query) => isBehind(query, changes));
  session.reading = Promise.all([session.reading, ...behind.map(readAgain)]).then(() => {});
}

/** Asks now what has changed. The API client notes a failure, and the next poll makes up for it. */
export function askForChanges() {
  const session = following;
  if (!session) return undefined;
  session.asking ??= poll(session)
    .catch(() => {})
    .finally(() => (session.asking = null));
  return session.asking;
}

/** Waits until what is on screen has been brought up to date and drawn, but no longer than a moment. */
export async function catchUp() {
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  async function readChanges() {
    // An answer that is on its way may be older than this call.
    await following?.asking;
    await askForChanges();
    await following?.reading;
  }
  if (isOnline()) await Promise.race([readChanges(), pause(CATCH_UP_MS)]);
  // Queries tell their screens from a timer.
  await pause(0);
}

/** Reads again all that is on screen. */
export async function refreshScreen() {
  await askForChanges();
  await queryClient.refetchQueries({ ...FROM_SERVER, type: 'active' }, { cancelRefetch: false });
}

/** Follows the signed-in user's events while the app is in front and online → a function that stops it. */
export function followChanges() {
  following = {};
  const ask = () => focusManager.isFocused() && isOnline() && askForChanges();
  const timer = setInterval(ask, POLL_MS);
  const stops = [focusManager.subscribe(ask), onOnlineChange(ask)];
  ask();

  return () => {
    following = null;
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
