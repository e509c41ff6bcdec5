// How the door's records lie on the device. Each is JSON with a `version`; one without is of version 1.

const isText = (value) => typeof value === 'string';
const isTime = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isCount = (value) => Number.isInteger(value) && value > 0;

const NEEDS_BY_ACTION = new Map([
  ['checkin', ({ guestId, count }) => isText(guestId) && isCount(count)],
  ['more', ({ guestId, count }) => isText(guestId) && isCount(count)],
  ['repeat', ({ guestId }) => isText(guestId)],
  ['walk_in', ({ name, count }) => isText(name) && isCount(count)],
]);

const unchanged = (record) => record;

/** The first of `upgrades` takes a record from version 1 to 2, and so on to the version that is written now. */
function format({ isWhole, upgrades = [unchanged] }) {
  const latest = upgrades.length + 1;
  return {
    write: (record) => JSON.stringify({ version: latest, ...record }),
    /** The record, or null for none, a damaged one, or one that only a newer app can read. */
    read(text) {
      try {
        const stored = JSON.parse(text);
        const from = stored.version ?? 1;
        const { version, ...record } = upgrades.slice(from - 1).reduce((older, upgrade) => upgrade(older), stored);
        return from <= latest && isWhole(record) ? record : null;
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
});

export const NOTICE = format({
  isWhole: ({ id, name, scannedAt, refusal }) => [id, name, refusal.code].every(isText) && isTime(scannedAt),
  upgrades: [(notice) => ({ ...notice, counted: 0, refusal: { code: notice.refusal.code } })],
});

export const LAST_GATE = format({
  isWhole: ({ id, dayId, openedAt }) => [id, dayId].every(isText) && isTime(openedAt),
});

export const CLOCK = format({
  isWhole: ({ offset }) => Number.isFinite(offset) && !Number.isNaN(new Date(offset).getTime()),
  upgrades: [(offset) => ({ offset })],
});

export const ROSTER_HEAD = format({
  isWhole: ({ details, pieceKeys, rows, removedIds }) =>
    [details.eventId, details.dayId, details.timeZone].every(isText) &&
    isTime(details.syncedAt) &&
    [details.otherDays, pieceKeys, rows, removedIds].every(Array.isArray),
  // What older heads lack comes only with a whole list, so their cursor is dropped.
  upgrades: [unchanged, (head) => ({ ...head, hasOldRows: true, details: { ...head.details, cursor: undefined } })],
});

/** The `rows` of a head or of its pieces, as they are written now. Before version 3 they had no `checkedInByName`. */
export const rowsUnder = ({ hasOldRows }, rows) =>
  hasOldRows ? rows.map((row) => [...row.slice(0, 6), null, ...row.slice(6)]) : rows;
