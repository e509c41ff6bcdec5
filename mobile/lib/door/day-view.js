import { peopleInside } from '@karibu/rules/head-count.js';
import { afterOperations, peopleLetIn } from './queue.js';
import { tally } from './roster.js';

/** A day as its door sees it: the server's roster with this device's own operations on top. */
export function viewOfDay({ roster, details, ...status }, queued) {
  if (!roster) return status;

  // An operation whose answer was lost is still queued, though the roster has its people already.
  const operations = queued.filter(({ id }) => !details.recordedOpIds?.includes(id));
  const operationsByGuest = new Map();
  for (const operation of operations) {
    operationsByGuest.set(operation.guestId, [...(operationsByGuest.get(operation.guestId) ?? []), operation]);
  }
  const current = (guest) => guest && afterOperations(guest, operationsByGuest.get(guest.id) ?? []);
  function withGuest(card) {
    const guest = card && current(roster.byId(card.guestId));
    return guest && { guest, qrToken: card.qrToken };
  }

  const heads = details.heads ?? { peopleExpected: roster.counts.people, walkIns: 0, extraPeople: 0 };
  const inside = operations.reduce(
    (sum, operation) => sum + peopleLetIn(operation),
    peopleInside({ ...heads, peopleIn: roster.counts.peopleIn }),
  );
  const counts = { ...roster.counts, inside, expected: heads.peopleExpected };
  for (const guest of [...operationsByGuest.keys()].map(roster.byId).filter(Boolean)) {
    tally(counts, guest, -1);
    tally(counts, current(guest), 1);
  }

  return {
    ...status,
    ...details,
    counts,
    search: roster.search,
    all: () => roster.all().map(current),
    byId: (id) => current(roster.byId(id)),
    byToken: (qrToken) => current(roster.byToken(qrToken)),
    byCode: (code) => current(roster.byCode(code)),
    replacedByToken: (qrToken) => withGuest(roster.replacedByToken(qrToken)),
    replacedByCode: (code) => withGuest(roster.replacedByCode(code)),
  };
}
