import { isWell, mayTry, noteSigns, noteTry, readHealth, signOf } from './gateway-health.js';
import { cancelOutdated, handBack, recordAndClaim } from './queue.js';

const neverLeft = (result) => signOf(result) === 'cutOff';

// While they were claimed, a stop or a change of venue passed them by.
async function putBack(tx, results, rewrite) {
  for (const eventId of new Set(results.map((result) => result.eventId).sort())) {
    await tx.run('select lock_event($1)', [eventId]);
    await handBack(
      tx,
      results.filter((result) => result.eventId === eventId),
    );
    await cancelOutdated(tx, eventId);
    await rewrite(tx, eventId);
  }
}

// The lock on the gateway's health makes "one at a time" hold for all processes together.
async function takeCarefulTurn(tx, { results, rewrite, waits, ...claim }) {
  const health = await noteSigns(tx, results.map(signOf).filter(Boolean), waits);
  await putBack(tx, results.filter(neverLeft), rewrite);
  const messages = await recordAndClaim(tx, { ...claim, results: results.filter((result) => !neverLeft(result)) });
  if (isWell(health) || claim.room === 0 || !(await mayTry(tx, health))) return messages;

  const tried = await recordAndClaim(tx, { ...claim, room: 1, isTry: true });
  if (tried[0]?.outcome === 'claimed') await noteTry(tx, health);
  return tried;
}

/**
 * Stores the `results` of calls that have ended, and claims up to `room` messages, as many as the gateway may be
 * given → those messages. While the gateway is well and there is work, that is one statement.
 */
export async function takeTurn(db, turn) {
  if (turn.results.every((result) => (signOf(result) ?? 'answered') === 'answered')) {
    const messages = await recordAndClaim(db, turn);
    if (messages.length > 0 || isWell(await readHealth(db))) return messages;
  }
  return db.transaction((tx) => takeCarefulTurn(tx, turn));
}
