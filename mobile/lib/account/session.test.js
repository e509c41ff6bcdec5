import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { keys, queryClient } from '@/lib/remote/query-client';
import { endSession, keepUser, restoreSession, startSession, useSession } from './session';

const AMINA = { token: 'secret-token', user: { id: 'u1', displayName: 'Amina' } };
const GUESTS = [{ id: 'g1', name: 'Asha Mushi', phone: '+255712000001' }];

const loadGuests = (guests = GUESTS) =>
  queryClient.fetchQuery({ queryKey: keys.day('d1', 'guests'), queryFn: () => guests, meta: { saved: true } });
const letWritesFinish = () => jest.advanceTimersByTimeAsync(3_000);
const everythingStored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/** Leaves the device's storage as it is and forgets all else, as killing the app does. */
async function restart() {
  const [stored, token] = [await everythingStored(), await SecureStore.getItemAsync('karibu.token')];
  await endSession();
  await AsyncStorage.multiSet(stored);
  await SecureStore.setItemAsync('karibu.token', token);
  await restoreSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startSession(AMINA);
});
afterEach(() => endSession());

test('the token is in the keychain and nowhere else', async () => {
  await loadGuests();
  await letWritesFinish();
  expect(await SecureStore.getItemAsync('karibu.token')).toBe(AMINA.token);
  expect(JSON.stringify(await everythingStored())).not.toContain(AMINA.token);
});

test('a cold start weeks later finds the user, the lists and their age', async () => {
  const loadedAt = Date.now();
  await loadGuests();
  await letWritesFinish();
  jest.setSystemTime(loadedAt + 40 * 86_400_000);
  await restart();
  expect(useSession.getState()).toMatchObject({ restored: true, ...AMINA });
  expect(queryClient.getQueryState(keys.day('d1', 'guests'))).toMatchObject({ data: GUESTS, dataUpdatedAt: loadedAt });
});

test('a damaged cache is dropped, and the user stays signed in', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await AsyncStorage.setItem('karibu.cache.u1', '[[{"queryKey"');
  await restart();
  expect(useSession.getState()).toMatchObject(AMINA);
  expect(await AsyncStorage.getItem('karibu.cache.u1')).toBeNull();
});

test('signing out leaves nothing, even with a write of the cache waiting', async () => {
  await loadGuests();
  await loadGuests([...GUESTS, { id: 'g2', name: 'Juma', phone: '+255712000002' }]);
  await endSession();
  await keepUser(AMINA.user);
  await letWritesFinish();
  expect(await everythingStored()).toEqual([]);
  expect(await SecureStore.getItemAsync('karibu.token')).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
