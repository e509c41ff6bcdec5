/**
 * Check-ins made on this device, in order. An operation is
 * `{id, order, dayId, action, guestId, name, count, byName, scannedAt, qrToken?, heldAt?, outcome?}`, and its
 * action is `checkin`, `more`, `walk_in` (which has no guest) or `repeat`.
 * A repeat only tells the hosts that a card was turned away, so it does not count as a check-in that waits.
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
    held: () => unsent().filter(({ heldAt }) => heldAt),
    settled: () => all().filter(({ outcome }) => outcome),
    ofDay: (dayId) => all().filter((operation) => operation.dayId === dayId),

    /** Takes in what storage holds, another tab's operations included. */
    async load() {
      for (const stored of await records.load()) if (!operations.has(stored.id)) operations.set(stored.id, stored);
    },

    /** Whether it reached the disk. Its order is counted, not timed, since a device's clock can jump. */
    add: (operation) => store({ ...operation, order: (all().at(-1)?.order ?? 0) + 1 }),
    settle: (operation, outcome) => store({ ...operation, outcome }),
    hold: (operation, heldAt) => store({ ...operation, heldAt }),
    /** Tries again to write what a full disk refused. Whether there was any. */
    async saveUnsaved() {
      const unsaved = unsent().filter(({ id }) => unsavedIds.has(id));
      for (const operation of unsaved) await store(operation);
      return unsaved.length > 0;
    },
    release: (ids) => ids.forEach((id) => operations.delete(id)),
    erase: records.remove,
  };
}

/** A guest of the roster as they stand after those of this device's `operations` that the roster lacks. */
export const afterOperations = (guest, operations) => operations.reduce(afterOperation, guest);

function afterOperation(guest, { action, count, byName, scannedAt, outcome }) {
  if (outcome) return { ...guest, ...outcome.checkIn };
  if (action === 'repeat') return guest;
  return {
    ...guest,
    ...(!guest.checkedInAt && { checkedInAt: scannedAt, checkedInByName: byName }),
    checkedInCount: Math.min(guest.partySize, guest.checkedInCount + count),
  };
}

/** How many people an operation lets in. */
export const peopleLetIn = ({ count = 0, outcome }) =>
  outcome ? (outcome.counted ?? 0) + (outcome.extra ?? 0) : count;
