import { readItem, succeeds } from './records.js';
import { CLOCK } from './stored-formats.js';

/** The server's time, as well as this device can tell it, also after a restart with no network. */
export function createClock({ storage, key, deviceNow }) {
  let offset = 0;

  return {
    now: () => new Date(deviceNow() + offset).toISOString(),

    async load() {
      offset = CLOCK.read(await readItem(storage, key).catch(() => null))?.offset ?? offset;
    },

    /**
     * The server read `serverTime` between the device's `askedAt` and now. The offset moves only as far as that
     * proves it wrong, so a slow answer cannot spoil a good clock.
     */
    async correct(serverTime, askedAt) {
      const time = Date.parse(serverTime);
      const corrected = Math.min(Math.max(offset, time - deviceNow()), time - askedAt);
      if (corrected === offset) return;
      offset = corrected;
      await succeeds(storage.setItem(key, CLOCK.write({ offset })));
    },
  };
}
