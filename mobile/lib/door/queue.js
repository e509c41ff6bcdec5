/**
 * Check-ins made on this device, in order. An operation is
 * `{id, order, dayId, guestId, name, action: 'checkin' | 'more' | 'repeat', count, scannedAt, qrToken?, outcome?}`.
 * A repeat only tells the hosts that a used card was shown, so it does not count as a check-in that waits.
 * An operation stays after its outcome is known, until a roster that includes it is saved; else a restart could forget it.
 */
export function createQueue(records) {
  const operations = new Map();
  const unsavedIds = new Set();
  const all = () => [...operations.values()].sort((a, b) => a.order - b.order);
  const unsent = () => all().filter(({ outcome }) => !outcome);
  const waiting = () => unsent().filter(({ action }) => action !== 'repeat');

  async function store(operation) {
    operations.set(operation.id, operation);
    const isSaved = await records.save(operation);
    unsavedIds[isSaved ? 'delete' : 'add'](operation.id);
    return isSaved;
  }

  return {
    unsent,
    waiting,
    unsaved: () => waiting().filter(({ id }) => unsavedIds.has(id)),
    settled: () => all().filter(({ outcome }) => outcome),
    ofDay: (dayId) => all().filter((operation) => operation.dayId === dayId),

    /** Takes in what storage holds, another tab's operations included. */
    async load() {
      for (const stored of await records.load()) if (!operations.has(stored.id)) operations.set(stored.id, stored);
    },

    /** Whether it reached the disk. Its place is counted, not timed, since a device's clock can jump. */
    add: (operation) => store({ ...operation, order: (all().at(-1)?.order ?? 0) + 1 }),
    settle: (operation, outcome) => store({ ...operation, outcome }),
    release: (ids) => ids.forEach((id) => operations.delete(id)),
    erase: records.remove,
  };
}

/** A guest of the roster as they stand after this device's `operations` on them. */
export const afterOperations = (guest, operations) => operations.reduce(afterOperation, guest);

function afterOperation(guest, { action, count, scannedAt, outcome }) {
  if (outcome) return { ...guest, ...outcome.checkIn };
  if (action === 'repeat' || (action === 'checkin' && guest.checkedInAt)) return guest;
  return {
    ...guest,
    checkedInAt: guest.checkedInAt ?? scannedAt,
    checkedInCount: Math.min(guest.partySize, guest.checkedInCount + count),
  };
}
