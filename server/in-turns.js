import { setImmediate } from 'node:timers/promises';

const ITEMS_A_TURN = 500;

/** `items.map(work)`, letting other requests in between, so that a check-in does not wait for a long list. */
export async function mapInTurns(items, work) {
  const results = [];
  for (const item of items) {
    results.push(work(item));
    if (results.length % ITEMS_A_TURN === 0) await setImmediate();
  }
  return results;
}
