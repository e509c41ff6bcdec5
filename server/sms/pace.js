// Messages stay with Karibu until the link can take them, since Stop and a new venue cannot reach Kannel's queue.
// `backlog` is our reckoning of that queue, in segments. `perSecond` is the link's speed, or null for no pace.
import { LIMITS } from '../../rules/limits.js';

// Kannel sends its newest first, so a queue that never emptied would keep its oldest until the send ended.
const SHARE_OF_LINK = 0.95;
// The next message goes this long before the link is free, which makes up for a timer that is late. More would only
// lie in Kannel: with a queue it reaches about 95% of its throughput itself, and so hardly catches up.
const EARLY_SECONDS = 0.25;
const MOST_AHEAD_SECONDS = 2;

// A message is written again after it is chosen, so each is given room for the longest text.
function roomLeft(backlog, perSecond) {
  return Math.min(EARLY_SECONDS * perSecond, MOST_AHEAD_SECONDS * perSecond - LIMITS.smsSegments) - backlog;
}

/** What is left of `backlog` after `elapsedMs`. A clock that stepped back counts as one that stood still. */
export const backlogAfter = (backlog, elapsedMs, perSecond) =>
  Math.max(0, backlog - (Math.max(0, elapsedMs) / 1000) * SHARE_OF_LINK * perSecond);

/** How many messages may be handed over now. An idle link takes one, however slow it is. */
export function messagesAllowed(backlog, perSecond) {
  if (!perSecond) return Infinity;
  return Math.max(backlog === 0 ? 1 : 0, 1 + Math.floor(roomLeft(backlog, perSecond) / LIMITS.smsSegments));
}

/** How long until one may. */
export function msUntilAllowed(backlog, perSecond) {
  if (messagesAllowed(backlog, perSecond) > 0) return 0;
  return Math.ceil((1000 * Math.min(backlog, -roomLeft(backlog, perSecond))) / (SHARE_OF_LINK * perSecond));
}
