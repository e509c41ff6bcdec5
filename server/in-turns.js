import { setImmediate } from 'node:timers/promises';

const LONGEST_TURN_MS = 2;

/** Calls `work` for each of `items`, letting other requests in between, so that a check-in does not wait for a long list. */
export async function forEachInTurns(items, work) {
  let turnEndsAt = performance.now() + LONGEST_TURN_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < turnEndsAt) continue;
    await setImmediate();
    turnEndsAt = performance.now() + LONGEST_TURN_MS;
  }
}
