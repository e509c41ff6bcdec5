// What the gateway's last calls say about it, and whether it may be given messages. All processes share it, in one row.

const DOUBTS_TO_BE_DOWN = 3;
const WELL = {
  doubts: 0,
  isCutOff: false,
  isLinkDown: false,
  downSince: null,
  nextTryAt: null,
  tries: 0,
  triedThrough: null,
};

export const isWell = (health) => health.doubts === 0 && !health.isCutOff && !health.isLinkDown;
const isPastDoubt = (health) => health.doubts >= DOUBTS_TO_BE_DOWN;
const isPaused = (health) => isPastDoubt(health) || health.isLinkDown;

/** For each sign of the gateway's state, `(health, waits)` → what it changes. */
const AFTER = {
  accepted: () => WELL,
  // A refusal shows that the gateway is there, and says nothing of its link.
  refused: (health, waits) => (health.isLinkDown ? AFTER.linkDown(health, waits) : WELL),
  linkDown: (health, waits) => ({ ...WELL, isLinkDown: true, tries: health.tries, ...pauseFrom(health, waits) }),
  linkUp: (health) => (isWell({ ...health, isLinkDown: false }) ? WELL : { isLinkDown: false }),
  cutOff: ({ downSince, now }) => ({ isCutOff: true, downSince: downSince ?? now, nextTryAt: now }),
  // A proxy takes connections with nothing behind it, so they end only an outage that was about connections.
  connected: (health) => health.isCutOff && { isCutOff: false, ...(!isPastDoubt(health) && { downSince: null }) },
  doubt(health, waits) {
    const doubted = { doubts: health.doubts + 1, ...pauseFrom(health, waits) };
    return isPastDoubt(doubted) ? { ...doubted, downSince: health.downSince ?? health.now } : doubted;
  },
};

function pauseFrom({ now, tries, triedThrough, newest }, { firstPause, longestPause }) {
  const pause = Math.min(firstPause * 2 ** Math.min(tries, 30), longestPause);
  return { nextTryAt: new Date(now.getTime() + pause), triedThrough: triedThrough ?? newest };
}

const SIGNS = { held: 'linkDown', unknown: 'doubt', unreachable: 'cutOff', rejected: 'refused' };

/** What a gateway's result says of the gateway itself → a key of AFTER, or undefined for nothing. */
export const signOf = ({ outcome, isOurOwn }) => (isOurOwn ? undefined : (SIGNS[outcome] ?? 'accepted'));

export const readHealth = (db) => db.row('select * from gateway_health');

// The link runs on real time, which is read once the lock is held. `clock()` is the time of the statement's start.
const LOCK = `
  select *, clock() as now, clock_timestamp() as real_now from (select * from gateway_health for no key update) locked`;
const NEWEST_WAITING = "select coalesce(max(position), 0) from messages where outcome = 'waiting'";
const SEGMENTS_HELD = "select coalesce(sum(segments), 0)::int from messages where outcome = 'held'";

/** Stores `changes` → the health with them. */
export async function changeHealth(tx, before, changes) {
  const health = { ...before, ...changes };
  const { doubts, isCutOff, isLinkDown, downSince, nextTryAt, tries, triedThrough, backlog, backlogAt } = health;
  await tx.run(
    `update gateway_health set doubts = $1, is_cut_off = $2, is_link_down = $3, down_since = $4, next_try_at = $5,
       tries = $6, tried_through = $7, backlog = $8, backlog_at = $9`,
    [doubts, isCutOff, isLinkDown, downSince, nextTryAt, tries, triedThrough, backlog, backlogAt],
  );
  return health;
}

/** Takes in `signs`, oldest first → the health, which stays locked until `tx` ends. */
export async function noteSigns(tx, signs, waits) {
  const stored = await tx.row(LOCK);
  if (isWell(stored) && signs.every((sign) => AFTER[sign](stored, waits) === WELL)) return stored;

  stored.newest = await tx.value(NEWEST_WAITING);
  if (signs.length === 0) return stored;
  const health = signs.reduce((before, sign) => ({ ...before, ...AFTER[sign](before, waits) }), stored);
  const isLinkBack = stored.isLinkDown && !health.isLinkDown;
  // What the gateway held goes out now, and would wait behind anything newer that we gave it.
  return changeHealth(tx, health, isLinkBack && { backlog: await tx.value(SEGMENTS_HELD), backlogAt: health.realNow });
}

/** Whether one message may try a gateway that is not well, now that the calls for the messages `ended` are over. */
export async function mayTry(tx, health, ended) {
  const hasNewSend = Number(health.newest) > Number(health.triedThrough);
  if (health.isCutOff || (isPaused(health) && health.nextTryAt > health.now && !hasNewSend)) return false;
  return tx.value("select count(*) = 0 from messages where outcome = 'claimed' and id <> all ($1)", [
    ended.map(({ id }) => id),
  ]);
}

/** What a try changes. */
export const afterTry = (health) => ({ tries: health.tries + Number(isPaused(health)), triedThrough: health.newest });
