// A confirmed send is on the device, with its key, before it goes. The server answers a repeated key without queueing
// anything, so it can be tried again, even after a restart, and nobody gets it twice.
// It is `{userId, dayId, key, order, createdAt}`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiWith } from '@/lib/remote/api';

const FINAL_STATUSES = [403, 404, 409, 422];

// One entry for each user and day, so that nothing new is sent past a send whose outcome is in doubt.
const storageKeyOf = ({ userId, dayId }) => `karibu.send.${userId}.${dayId}`;

/** Whether trying again would only bring the same refusal. */
export const isFinal = (error) => FINAL_STATUSES.includes(error.status);

/** The send that this user left unfinished on this day, or null. */
export async function readUnfinishedSend(owner) {
  const send = JSON.parse(await AsyncStorage.getItem(storageKeyOf(owner)));
  return send?.order ? send : null;
}

export const discardSend = (owner) => AsyncStorage.removeItem(storageKeyOf(owner));

const post = ({ dayId, key, order }) => apiWith({ 'Idempotency-Key': key }).post(`/days/${dayId}/sends`, order);

/** Hands a send to the server → the Send. When this throws, the send stays stored, unless it was refused outright. */
export async function runSend(send) {
  const stored = await readUnfinishedSend(send);
  if (stored && stored.key !== send.key) throw new Error('messages.unfinished.blocks');
  await AsyncStorage.setItem(storageKeyOf(send), JSON.stringify(send)).catch((cause) => {
    throw new Error('messages.unfinished.notStored', { cause });
  });
  const sent = await post(send).catch(async (error) => {
    if (isFinal(error)) await discardSend(send);
    throw error;
  });
  await discardSend(send);
  return sent;
}
