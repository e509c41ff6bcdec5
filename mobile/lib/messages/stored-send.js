// A send is on the device, with a key for each of its batches, before the first of them goes. The server answers a
// repeated key without queueing anything, so a send can be tried again, even after a restart, and nobody gets it twice.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@karibu/rules/limits.js';
import { api } from '@/lib/remote/api';
import { randomId } from '@/lib/remote/random-id';

const FINAL_STATUSES = [403, 404, 422];

// One place for each user and day, so that nothing new is sent past a send whose outcome is in doubt.
const placeOf = ({ userId, dayId }) => `karibu.send.${userId}.${dayId}`;

/** Whether trying again would only bring the same refusal. */
export const isFinal = (error) => Boolean(error.refused) && FINAL_STATUSES.includes(error.status);

/** Splits a confirmed send into batches. `wording` is `{templateId, text?, language}`. */
export function createSend({ userId, dayId, kind, wording, guestIds }) {
  const batches = [];
  for (let start = 0; start < guestIds.length; start += LIMITS.batchSize) {
    batches.push({ key: randomId(), guestIds: guestIds.slice(start, start + LIMITS.batchSize) });
  }
  return { id: randomId(), userId, dayId, kind, wording, batches, createdAt: new Date().toISOString() };
}

/** The send that this user left unfinished on this day, or null. */
export const readUnfinishedSend = async (owner) => JSON.parse(await AsyncStorage.getItem(placeOf(owner)));

export const discardSend = (owner) => AsyncStorage.removeItem(placeOf(owner));

/** How many guests a send is for, and for how many of them the server has not answered. */
export function countGuests({ batches }) {
  const sum = (some) => some.reduce((total, { guestIds }) => total + guestIds.length, 0);
  return { total: sum(batches), unconfirmed: sum(batches.filter(({ answer }) => !answer)) };
}

const store = (send) =>
  AsyncStorage.setItem(placeOf(send), JSON.stringify(send)).catch((cause) => {
    throw new Error('This device could not save the send, so it has stopped. Free some space and try again.', {
      cause,
    });
  });

async function postBatch({ dayId, kind, wording }, { key, guestIds }) {
  const headers = { 'Idempotency-Key': key };
  try {
    return await api.post(`/days/${dayId}/messages`, { kind, guestIds, ...wording }, { headers });
  } catch (error) {
    // That nobody is left in one batch is no reason to hold back the next.
    if (isFinal(error) && error.body.skipped) return { queued: 0, skipped: error.body.skipped, refusal: error.message };
    throw error;
  }
}

function outcomeOf(batches) {
  const answers = batches.map(({ answer }) => answer);
  return {
    batchIds: answers.flatMap(({ batchId }) => batchId ?? []),
    queued: answers.reduce((total, { queued }) => total + queued, 0),
    skipped: answers.flatMap(({ skipped }) => skipped),
    refusal: answers.find(({ refusal }) => refusal)?.refusal,
  };
}

/**
 * Hands the server each batch that it has not answered → `{batchIds, queued, skipped, refusal}`, where `refusal`
 * says why a batch had nobody left. When this throws, the send stays stored, unless it was refused outright.
 */
export async function runSend(confirmed) {
  const stored = await readUnfinishedSend(confirmed);
  if (stored && stored.id !== confirmed.id)
    throw new Error('An earlier send is not finished. Finish or discard it first.');
  const send = stored ?? { ...confirmed, batches: confirmed.batches.map((batch) => ({ ...batch })) };

  for (const [index, batch] of send.batches.entries()) {
    if (batch.answer) continue;
    await store(send);
    try {
      batch.answer = await postBatch(send, batch);
    } catch (error) {
      if (index === 0 && isFinal(error)) await discardSend(send);
      throw error;
    }
  }
  await discardSend(send);
  return outcomeOf(send.batches);
}
