// The embedded engine runs on the main thread. When it stalls, no timer or signal handler runs, so another thread watches.
import { writeSync } from 'node:fs';
import { isMainThread, Worker, workerData } from 'node:worker_threads';

const STALL_MS = 60_000;
const BEATS = 20;

/** Ends this process, with a line that says why, once its main thread has been stuck for `ms`. */
export function watchForStall(ms = STALL_MS) {
  const missedBeats = new Int32Array(new SharedArrayBuffer(4));
  setInterval(() => Atomics.store(missedBeats, 0, 0), ms / BEATS).unref();
  new Worker(new URL(import.meta.url), { workerData: { missedBeats, ms }, execArgv: [] }).unref();
}

// Beats are counted and the clock is not read, so a laptop that slept is no stall.
function watch({ missedBeats, ms }) {
  setInterval(() => {
    if (Atomics.add(missedBeats, 0, 1) < BEATS) return;
    // A worker's console would wait for the main thread.
    writeSync(
      2,
      `The embedded database has stalled for ${ms / 1000} s. Exiting, so that karibu can be started again.\n`,
    );
    process.kill(process.pid, 'SIGKILL');
  }, ms / BEATS);
}

if (!isMainThread) watch(workerData);
