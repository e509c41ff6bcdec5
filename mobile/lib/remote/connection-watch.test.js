import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { answerWith, cutNetwork } from '@/testing/fake-network';
import { watchConnection } from './connection-watch';
import { isOnline, noteAnswer } from './online';

const answerHealth = () => answerWith(() => ({ status: 200, data: { status: 'ok' } }));
const netInfoSays = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
const appBecomes = (state) => AppState.addEventListener.mock.lastCall[1](state);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  noteAnswer();
  stop = watchConnection();
});
afterEach(() => stop());

test('netinfo is pointed at our own server', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://karibu.test/health');
});

test('netinfo saying offline changes nothing while the server answers', async () => {
  const network = answerHealth();
  netInfoSays(false);
  await pass(0);
  expect(network).toHaveBeenCalledTimes(1);
  expect(isOnline()).toBe(true);
});

test('a silent server is noticed, and so is its return, with no word from netinfo', async () => {
  cutNetwork();
  await pass(20_000);
  expect(isOnline()).toBe(false);
  answerHealth();
  await pass(2_000);
  expect(isOnline()).toBe(true);
});

test('nothing is asked in the background, and one try is made on the way back', async () => {
  const network = answerHealth();
  appBecomes('background');
  await pass(60_000);
  expect(network).not.toHaveBeenCalled();
  appBecomes('active');
  await pass(0);
  expect(network).toHaveBeenCalledTimes(1);
});
