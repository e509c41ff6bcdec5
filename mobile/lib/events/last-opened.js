import AsyncStorage from '@react-native-async-storage/async-storage';

/** Notes that the user is in this event → whether they were in another when last on this device. */
export async function isAnotherEvent(userId, eventId) {
  const key = `karibu.opened.${userId}`;
  const last = await AsyncStorage.getItem(key).catch(() => null);
  // Storage that is full must not keep the event from being remembered.
  await AsyncStorage.setItem(key, eventId).catch(() => {});
  return last !== eventId;
}
