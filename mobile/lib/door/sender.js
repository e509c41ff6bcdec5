import { LIMITS } from '@karibu/rules/limits.js';
import { DAY_MS } from '@karibu/rules/local-time.js';
import { oneAtATime } from './one-at-a-time.js';

const HELD_RETRY_MS = 5_000;
// As long as a deleted event can be restored.
const HELD_AT_MOST_MS = LIMITS.restoreDays * DAY_MS;

const notCounted = (code) => ({ counted: 0, refusal: { code } });

/**
 * Sends the queue. An operation for a day that is no longer this user's is held, since its people are inside,
 * and goes once `isOpen(dayId)` says that the day has been given back.
 */
export function createSender({ queue, notices, calls, clock, deviceNow, isOpen, beforeSending, onChange }) {
  const [refusedAt, watchers] = [new Map(), new Map()];
  const isExpired = ({ heldAt }) => Date.parse(clock.now()) - Date.parse(heldAt) > HELD_AT_MOST_MS;
  const tell = (operation, outcome) => operation.action !== 'repeat' && notices.raise(operation, outcome);

  async function settle(operation, outcome) {
    // When another gate had the party first and all of these fitted too, nothing is wrong.
    if (outcome.refusal && outcome.counted !== operation.count) await tell(operation, outcome);
    else if (notices.all().some(({ id }) => id === operation.id)) await notices.dismiss([operation.id]);
    await queue.settle(operation, outcome);
    watchers.get(operation.id)?.resolve(outcome);
    watchers.delete(operation.id);
    onChange();
  }

  async function hold(operation) {
    if (isExpired(operation)) return settle(operation, notCounted('expired'));
    refusedAt.set(operation.id, deviceNow());
    if (operation.heldAt) return;
    await tell(operation, notCounted('no_access'));
    await queue.hold(operation, clock.now());
    onChange();
  }

  const isDue = ({ id, dayId, heldAt }) =>
    !heldAt || (isOpen(dayId) && !(Math.abs(deviceNow() - refusedAt.get(id)) < HELD_RETRY_MS));

  /** People who are refused while the volunteer still has them at the gate are turned away. Any others have gone in. */
  async function post(operation) {
    const isAtGate = watchers.get(operation.id)?.isAtGate;
    if (!isAtGate?.()) return calls.post(operation);
    const outcome = await calls.post({ ...operation, provisional: true });
    return outcome?.counted < operation.count && !isAtGate() ? calls.post(operation) : outcome;
  }

  /** Posts what waits, in order, and stops at the first operation that gets no answer from Karibu. */
  const drain = oneAtATime(async () => {
    await beforeSending();
    for (const operation of queue.unsent()) {
      if (isDue(operation)) {
        const outcome = await post(operation);
        if (!outcome) return;
        await (outcome.isShutOut ? hold(operation) : settle(operation, outcome));
      }
    }
  });

  /** Gives up what has long been held for a day that the server has just refused again. */
  async function expire(dayId) {
    const expired = queue.held().filter((held) => held.dayId === dayId && isExpired(held));
    for (const operation of expired) await settle(operation, notCounted('expired'));
  }

  const outcomeOf = (id, isAtGate) => new Promise((resolve) => watchers.set(id, { resolve, isAtGate }));

  return { drain, expire, outcomeOf };
}
