const FINAL_STATUSES = [403, 404, 409, 422];
const [SHORT_WAIT_MS, WHOLE_ROSTER_WAIT_MS] = [10_000, 60_000];

/** The body of Karibu's own last word, or null for what is worth another try: silence, a 401, a 5xx, a portal's page. */
const finalRefusal = (error) => (error.refused && FINAL_STATUSES.includes(error.status) ? error.body : null);

const checkInOf = (guest) => guest && { checkedInAt: guest.checkedInAt, checkedInCount: guest.checkedInCount };

/** The door's two calls, through a client like lib/api.js. Each answers null when it should be made again. */
export function createCalls(api) {
  /** The operation's outcome: `{checkIn}`, or `{refusal: {code, message}, checkIn?}`. */
  async function post(operation) {
    const { id, guestId, action, count, scannedAt, qrToken } = operation;
    const path = `/guests/${guestId}/checkin${action === 'more' ? '/more' : ''}`;
    try {
      const repeat = action === 'repeat' || undefined;
      const guest = await api.post(path, { opId: id, count, scannedAt, qrToken, repeat }, { timeout: SHORT_WAIT_MS });
      return guest.id === guestId ? { checkIn: checkInOf(guest) } : null;
    } catch (error) {
      if (!finalRefusal(error)) return null;
      const { code, message, guest } = error.body;
      // The party shrank while this gate was offline. Those who came are in, so all of it is.
      if (code === 'count_above_party' && action === 'checkin' && count)
        return post({ ...operation, count: undefined });
      return { refusal: { code, message }, checkIn: checkInOf(guest) };
    }
  }

  /** The roster's changes since `cursor`, or `{isGone: true}` when the day is not, or no longer, this user's. */
  function fetchRoster(dayId, cursor) {
    const path = `/days/${encodeURIComponent(dayId)}/scan-roster${cursor ? `?since=${encodeURIComponent(cursor)}` : ''}`;
    return api.get(path, { timeout: cursor ? SHORT_WAIT_MS : WHOLE_ROSTER_WAIT_MS }).then(
      (roster) => (roster?.dayId === dayId ? roster : null),
      (error) => finalRefusal(error) && { isGone: true },
    );
  }

  return { post, fetchRoster };
}
