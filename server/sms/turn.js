import { settleLeaving } from '../messages/leaving.js';
import { afterTry, changeHealth, isWell, mayTry, noteSigns, signOf } from './gateway-health.js';
import { backlogAfter, messagesAllowed, msUntilAllowed } from './pace.js';
import { claim, handBack, isStillWaiting, recordAndLockNext } from './queue.js';
import { giveUpOnLink } from './sweep.js';

// For a message that cannot be settled while a host is busy with its event.
const ASK_AGAIN_MS = 100;

const neverLeft = (result) => signOf(result) === 'cutOff';

async function roomAtGateway(tx, health, results) {
  if (isWell(health)) return Infinity;
  if (!(await mayTry(tx, health, results))) return 0;
  // Otherwise the try could cancel a reminder as too old, which would hide that the link is to blame.
  await giveUpOnLink(tx);
  return 1;
}

async function settleAndClaim(tx, ids, settings) {
  const messages = await settleLeaving(tx, ids, settings);
  const secrets = await claim(
    tx,
    messages.map(({ id }) => id),
  );
  return messages.map((message) => ({ ...message, secret: secrets.get(message.id) }));
}

/**
 * Stores the `results` of calls that have ended, and claims up to `room` messages, as many as the gateway and the pace
 * allow → `{messages, lastEventId, restMs}`. `lastEventId` is the event served last, if any was, and `restMs` how long
 * the next one must wait. The lock on the gateway's health makes both limits hold for all processes together.
 */
export async function takeTurn(tx, { results, room, afterEventId, settings, waits }) {
  const { practice, smsPerSecond } = settings;
  const health = await noteSigns(tx, results.map(signOf).filter(Boolean), waits);
  // A stop passed these by while they were claimed, and the gateway may be away for too long to wait for their turn.
  if (results.some(neverLeft)) await settleLeaving(tx, await handBack(tx, results.filter(neverLeft)), settings);

  const before = backlogAfter(health.backlog, health.realNow - health.backlogAt, smsPerSecond);
  const next = await recordAndLockNext(tx, {
    results: results.filter((result) => !neverLeft(result)),
    room: Math.min(room, messagesAllowed(before, smsPerSecond), await roomAtGateway(tx, health, results)),
    afterEventId,
    practice,
  });
  const ids = next.map(({ id }) => id);
  const messages = ids.length > 0 ? await settleAndClaim(tx, ids, settings) : [];

  const backlog = messages.reduce((sum, { segments }) => sum + segments, before);
  const changes = {
    ...(smsPerSecond && backlog > 0 && { backlog, backlogAt: health.realNow }),
    ...(messages.length > 0 && !isWell(health) && afterTry(health)),
  };
  if (Object.keys(changes).length > 0) await changeHealth(tx, health, changes);
  const isPutOff = ids.length > 0 && messages.length === 0 && (await isStillWaiting(tx, ids));
  const restMs = isPutOff ? ASK_AGAIN_MS : msUntilAllowed(backlog, smsPerSecond);
  return { messages, lastEventId: next.at(-1)?.eventId, restMs };
}
