// A guest's digest is the few of their messages that can still matter. With it `standingOf` gives the same answer as
// with all of them, whatever becomes of the guest and the day, and whatever sends follow.
import { DETAILS, lastToTell } from './details.js';
import {
  bestIn,
  isDeliveredReminder,
  isFailure,
  isInvitation,
  isReminder,
  isStopped,
  isUnconfirmedNews,
  mayHaveReminded,
  replacementOf,
} from './standing.js';

const canBeOpen = (message) => isFailure(message) || isUnconfirmedNews(message);
const bearsOnCorrections = (message) => isStopped(message) || message.send.corrects.length > 0 || message.send.follows;

function stillMattering(settled, unsettled) {
  const isUnanswered = (message) =>
    canBeOpen(message) && bestIn(message.send, settled) === message && !replacementOf(message, settled);
  const kept = new Set([
    ...settled.filter((message) => isInvitation(message) || isUnanswered(message) || bearsOnCorrections(message)),
    ...new Map(settled.filter(isReminder).map((message) => [message.phone, message])).values(),
    settled.findLast(isDeliveredReminder),
    settled.findLast(mayHaveReminded),
    ...DETAILS.map((detail) => lastToTell(settled, detail)),
    ...unsettled.map(({ send }) => bestIn(send, settled)),
  ]);
  // A failure that is kept as the last reminder to an old number, say, needs the resend or the replacement that
  // answered it. Without that it would count as open.
  for (const message of kept) {
    if (!message) continue;
    kept.add(bestIn(message.send, settled));
    if (canBeOpen(message) || isStopped(message)) kept.add(replacementOf(message, settled));
  }
  return settled.filter((message) => kept.has(message));
}

/**
 * → `{messages, through}`. Reports are still expected for the newest message, and for all from the first that is
 * queued, so those are kept and make no earlier one needless. `through` is the position of the last one before them.
 * If a message up to there changes after all, the digest must be made again from the whole history.
 */
export function digestOf(messages) {
  const firstQueued = messages.findIndex(({ result }) => result === 'queued');
  const cut = firstQueued < 0 ? messages.length - 1 : firstQueued;
  const [settled, unsettled] = [messages.slice(0, cut), messages.slice(cut)];
  return {
    messages: [...stillMattering(settled, unsettled), ...unsettled],
    through: settled.at(-1)?.position ?? 0,
  };
}
