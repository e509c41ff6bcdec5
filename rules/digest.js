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
  // One that is kept for another reason must not come to look open.
  for (const message of kept) {
    if (!message) continue;
    kept.add(bestIn(message.send, settled));
    if (canBeOpen(message)) kept.add(replacementOf(message, settled));
  }
  return settled.filter((message) => kept.has(message));
}

/**
 * → `{messages, through}`. The newest message, and all from the first that is queued, are expected to change, so
 * nothing is dropped on the strength of them. `through` is the position of the last one before those: the digest holds
 * until one up to there changes.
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
