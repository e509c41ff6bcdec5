const NO_ACCESS_STATUSES = [403, 404];
const FINAL_STATUSES = [...NO_ACCESS_STATUSES, 409, 422];
const [SHORT_WAIT_MS, WHOLE_ROSTER_WAIT_MS] = [10_000, 60_000];

/** The body of Karibu's own last word, or null for what is worth another try: silence, a 401, a 5xx, a portal's page. */
const finalRefusal = (error) => (error.refused && FINAL_STATUSES.includes(error.status) ? error.body : null);

const checkInOf = (guest) =>
  guest && {
    checkedInAt: guest.checkedInAt,
    checkedInCount: guest.checkedInCount,
    checkedInByName: guest.checkedInByName,
  };

const dayPath = (dayId, rest) => `/days/${encodeURIComponent(dayId)}/${rest}`;

/** → `[path, body]`. `admitted` says that a volunteer let these people in, so they count whatever another gate did. */
function requestFor({ id: opId, dayId, guestId, action, name, count, scannedAt, qrToken, provisional }) {
  if (action === 'walk_in') return [dayPath(dayId, 'walk-ins'), { opId, name, count, scannedAt }];
  const path = `/guests/${encodeURIComponent(guestId)}/checkin${action === 'more' ? '/more' : ''}`;
  return [path, { opId, count, scannedAt, qrToken, provisional, [action === 'repeat' ? 'repeat' : 'admitted']: true }];
}

/** The door's calls, through a client like lib/remote/api.js. Each answers null when it should be made again. */
export function createCalls(api) {
  /** The operation's outcome, `{counted, extra?, checkIn?, refusal?: {code}}`, or `{isShutOut: true}` for no access. */
  async function post(operation) {
    const { action, count, dayId, guestId } = operation;
    try {
      const answer = await api.post(...requestFor(operation), { timeout: SHORT_WAIT_MS });
      if (action === 'walk_in') return answer.dayId === dayId ? { counted: count } : null;
      return answer.id === guestId ? { counted: count, checkIn: checkInOf(answer) } : null;
    } catch (error) {
      if (!finalRefusal(error)) return null;
      const { code, guest, counted = 0, extra = 0, deleted } = error.body;
      // The day is still theirs, but as a scanner, who cannot admit without a card.
      if (action === 'walk_in' && error.status === 403) return { counted, refusal: { code: 'hosts_only' } };
      if (NO_ACCESS_STATUSES.includes(error.status) && !deleted) return { isShutOut: true };
      // The party shrank while this gate was offline. As 'more', those who fit are counted and the rest are logged.
      if (code === 'count_above_party' && action === 'checkin') return post({ ...operation, action: 'more' });
      return { counted, extra, refusal: { code }, checkIn: checkInOf(guest) };
    }
  }

  /**
   * The roster's changes since `cursor`, or `{isGone: true}` when the day is not, or no longer, this user's.
   * While there are none, the server keeps its answer back for up to `waitSeconds`.
   */
  function fetchRoster(dayId, { cursor, isStandby, waitSeconds = 0 }) {
    const query = [
      cursor && `since=${encodeURIComponent(cursor)}`,
      isStandby && 'standby=true',
      waitSeconds && `wait=${waitSeconds}`,
    ].filter(Boolean);
    const path = dayPath(dayId, `scan-roster${query.length > 0 ? `?${query.join('&')}` : ''}`);
    return api.get(path, { timeout: cursor ? SHORT_WAIT_MS + 1_000 * waitSeconds : WHOLE_ROSTER_WAIT_MS }).then(
      (roster) => (roster?.dayId === dayId ? roster : null),
      (error) => finalRefusal(error) && { isGone: true },
    );
  }

  const leave = (dayId) => api.postOnLeaving(dayPath(dayId, 'gates/leave')).catch(() => null);

  return { post, fetchRoster, leave };
}
