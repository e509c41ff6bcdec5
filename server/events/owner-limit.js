import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { overLimit } from '../refusal.js';

/** Refuses, and so undoes, a change that has given the owner of `eventId` one event too many. */
export async function checkOwnerLimit(tx, eventId) {
  if ((await tx.value('select events_of_owner($1)', [eventId])) <= LIMITS.eventsPerOwner) return;
  throw overLimit(phrase('server.events.tooMany', { most: LIMITS.eventsPerOwner }));
}
