import { setTimeout as pause } from 'node:timers/promises';

/** Runs `assertion` until it stops throwing → its answer. When time is up, its last error stands. */
export async function eventually(assertion, { withinMs = 30_000, everyMs = 50 } = {}) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await pause(everyMs);
  }
}
