import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/config/server';
import { api } from './api';
import { isOnline, msSinceAnswer } from './online';

const TICK_MS = 2_000;
const QUIET_MS = 15_000;
const PROBE_TIMEOUT_MS = 6_000;

/** Keeps the online state true to life while no screen is asking the server anything → a function that stops it. */
export function watchConnection() {
  let probing = null;
  // The API client notes the outcome, so a failure needs no handling here.
  const probe = () => {
    probing ??= api
      .get('/health', { timeout: PROBE_TIMEOUT_MS })
      .catch(() => {})
      .finally(() => (probing = null));
  };

  // Left to itself, netinfo would probe a Google address.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(probe);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') probe();
  });
  const timer = setInterval(() => {
    if (focusManager.isFocused() && (!isOnline() || msSinceAnswer() > QUIET_MS)) probe();
  }, TICK_MS);

  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}
