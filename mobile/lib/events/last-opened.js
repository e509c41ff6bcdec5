import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'karibu.opened';

/** Notes that the user is in this event → whether they were in another when last on this device. */
export async function isAnotherEvent(eventId) {
  const last = await AsyncStorage.getItem(KEY).catch(() => null);
  // Storage that is full must not keep the event from being remembered.
  await AsyncStorage.setItem(KEY, eventId).catch(() => {});
  return last !== eventId;
}

export const forgetLastOpened = () => AsyncStorage.removeItem(KEY);
