// How the door's records lie on the device. Each is JSON with a `version`; one without is of version 1.
const VERSION = 2;

const isText = (value) => typeof value === 'string';
const isTime = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isCount = (value) => Number.isInteger(value) && value > 0;

const NEEDS_BY_ACTION = new Map([
  ['checkin', ({ guestId, count }) => isText(guestId) && isCount(count)],
  ['more', ({ guestId, count }) => isText(guestId) && isCount(count)],
  ['repeat', ({ guestId }) => isText(guestId)],
  ['walk_in', ({ name, count }) => isText(name) && isCount(count)],
]);

function format({ isWhole, fromVersion1 = (record) => record }) {
  return {
    write: (record) => JSON.stringify({ version: VERSION, ...record }),
    /** The record, or null for none, a damaged one, or one that only a newer app can read. */
    read(text) {
      try {
        const stored = JSON.parse(text);
        const { version, ...record } = stored.version ? stored : { ...fromVersion1(stored), version: VERSION };
        return version === VERSION && isWhole(record) ? record : null;
      } catch {
        return null;
      }
    },
  };
}

export const OPERATION = format({
  isWhole: (operation) =>
    [operation.id, operation.dayId].every(isText) &&
    isCount(operation.order) &&
    isTime(operation.scannedAt) &&
    NEEDS_BY_ACTION.get(operation.action)?.(operation),
  fromVersion1: (operation) =>
    operation.action === 'checkin' ? { ...operation, insideAfter: operation.count } : operation,
});

export const NOTICE = format({
  isWhole: ({ id, name, scannedAt, refusal }) => [id, name, refusal.code].every(isText) && isTime(scannedAt),
  fromVersion1: (notice) => ({ ...notice, counted: 0, refusal: { code: notice.refusal.code } }),
});

export const LAST_GATE = format({
  isWhole: ({ id, dayId, openedAt }) => [id, dayId].every(isText) && isTime(openedAt),
});

export const CLOCK = format({
  isWhole: ({ offset }) => Number.isFinite(offset) && !Number.isNaN(new Date(offset).getTime()),
  fromVersion1: (offset) => ({ offset }),
});

export const ROSTER_HEAD = format({
  isWhole: ({ details, pieceKeys, rows, removedIds }) =>
    [details.eventId, details.dayId, details.timeZone].every(isText) &&
    isTime(details.syncedAt) &&
    [details.otherDays, pieceKeys, rows, removedIds].every(Array.isArray),
  // It kept no replaced cards, which only a whole list brings.
  fromVersion1: (head) => ({ ...head, details: { ...head.details, cursor: undefined } }),
});
