import { setImmediate, setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';

const AT_ONCE = 4;
const CROWD = 16;
const REST_IN_A_CROWD_MS = 10;

/**
 * Anyone can ask for cards, and the door shares their process and database. → `inTurn(work)`, which runs a few at once,
 * and rests between them when a crowd is waiting, so that a check-in is never behind more than those few.
 */
export function createLane() {
  const limit = pLimit(AT_ONCE);
  const turn = () => (limit.pendingCount > CROWD ? pause(REST_IN_A_CROWD_MS) : setImmediate());
  return (work) => limit(() => turn().then(work));
}
