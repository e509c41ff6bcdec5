// What the gateway's last calls say about it, and how many messages it may be given. All processes share it.

const DOUBTS_TO_BE_DOWN = 3;
const WELL = { doubts: 0, isCutOff: false, downSince: null, nextTryAt: null, tries: 0, triedThrough: null };

/** SQL that holds while the gateway may be given many messages at once. */
export const GATEWAY_IS_WELL = '(select doubts = 0 and not is_cut_off from gateway_health)';

export const isWell = (health) => health.doubts === 0 && !health.isCutOff;
const isPaused = (health) => health.doubts >= DOUBTS_TO_BE_DOWN;

const AFTER = {
  answered: () => WELL,
  cutOff: ({ downSince, now }) => ({ isCutOff: true, downSince: downSince ?? now, nextTryAt: now }),
  // A proxy takes connections with nothing behind it, so they end only an outage that was about connections.
  connected: (health) => health.isCutOff && { isCutOff: false, ...(!isPaused(health) && { downSince: null }) },
  doubt({ doubts, downSince, tries, triedThrough, newest, now }, { firstPause, longestPause }) {
    const doubted = { doubts: doubts + 1, triedThrough: triedThrough ?? newest };
    if (!isPaused(doubted)) return doubted;
    const pause = Math.min(firstPause * 2 ** Math.min(tries, 30), longestPause);
    return { ...doubted, downSince: downSince ?? now, nextTryAt: new Date(now.getTime() + pause) };
  },
};

/** What a gateway's result says of the gateway itself → a key of AFTER, or undefined for nothing. */
export function signOf({ outcome, isOurOwn }) {
  if (!isOurOwn) return { unknown: 'doubt', unreachable: 'cutOff' }[outcome] ?? 'answered';
}

const save = (tx, { doubts, isCutOff, downSince, nextTryAt, tries, triedThrough }) =>
  tx.run(
    `update gateway_health
     set doubts = $1, is_cut_off = $2, down_since = $3, next_try_at = $4, tries = $5, tried_through = $6`,
    [doubts, isCutOff, downSince, nextTryAt, tries, triedThrough],
  );

export const readHealth = (db) => db.row('select * from gateway_health');

/** Takes in `signs`, oldest first → the health, which stays locked until `tx` ends. */
export async function noteSigns(tx, signs, waits) {
  const stored = await tx.row(
    `select *, clock() as now, (select coalesce(max(position), 0) from messages where outcome = 'waiting') as newest
     from gateway_health for update`,
  );
  const health = signs.reduce((before, sign) => ({ ...before, ...AFTER[sign](before, waits) }), stored);
  if (signs.length > 0) await save(tx, health);
  return health;
}

/** Whether one message may try a gateway that is not well. `health` is from `noteSigns`. */
export async function mayTry(tx, health) {
  const hasNewSend = Number(health.newest) > Number(health.triedThrough);
  if (health.isCutOff || (isPaused(health) && health.nextTryAt > health.now && !hasNewSend)) return false;
  return tx.value("select not exists (select from messages where outcome = 'claimed')");
}

export const noteTry = (tx, health) =>
  save(tx, { ...health, tries: health.tries + Number(isPaused(health)), triedThrough: health.newest });
