/**
 * Check-ins whose people the server did not all count on their card, as
 * `{id, name, count, counted, extra?, scannedAt, timeZone, refusal: {code}, checkedInAt?}`.
 */
export function createNotices(records) {
  let notices = [];

  return {
    all: () => notices,

    async load() {
      const stored = (await records.load()).filter((found) => !notices.some(({ id }) => id === found.id));
      if (stored.length > 0) notices = [...notices, ...stored].sort((a, b) => a.scannedAt.localeCompare(b.scannedAt));
    },

    /** A notice has its operation's id, so a replay cannot raise it twice. */
    raise({ id, name, count, scannedAt, timeZone }, { checkIn, ...outcome }) {
      const notice = { id, name, count, scannedAt, timeZone, ...outcome, checkedInAt: checkIn?.checkedInAt };
      notices = [...notices.filter((other) => other.id !== id), notice];
      return records.save(notice);
    },

    dismiss(ids) {
      notices = notices.filter(({ id }) => !ids.includes(id));
      return records.remove(ids);
    },
  };
}
