/** Check-ins that the server did not take, as `{id, name, count, scannedAt, timeZone, refusal, checkedInAt}`. */
export function createNotices(records) {
  let notices = [];

  return {
    all: () => notices,

    async load() {
      const stored = (await records.load()).filter((found) => !notices.some(({ id }) => id === found.id));
      notices = [...notices, ...stored].sort((a, b) => a.scannedAt.localeCompare(b.scannedAt));
    },

    /** A notice has its operation's id, so a replay cannot raise it twice. */
    raise({ id, name, count, scannedAt, timeZone }, { refusal, checkIn }) {
      const notice = { id, name, count, scannedAt, timeZone, refusal, checkedInAt: checkIn?.checkedInAt };
      notices = [...notices.filter((other) => other.id !== id), notice];
      return records.save(notice);
    },

    dismiss(id) {
      notices = notices.filter((notice) => notice.id !== id);
      return records.remove([id]);
    },
  };
}
