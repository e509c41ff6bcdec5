import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createDesk } from '@/lib/door/desk';
import { cardFor } from '@/lib/door/result-card';
import { isOnline, onOnlineChange } from '@/lib/remote/online';
import { useSession } from '@/lib/account/session';
import { doorOf } from '@/lib/scanner/session-door';

const POLL_MS = 2_000;

/** The signed-in user's door on this device. */
export const useDoor = () => useSession(doorOf);

/** `{waiting, unsaved, notices}`, over all of the user's days. */
export function useBacklog() {
  const door = useDoor();
  return useSyncExternalStore(door.subscribe, door.backlog);
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsInForeground = () =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');

/** Keeps the queue draining and saved rosters fresh, whichever screen is open. */
export function useDoorSync() {
  const door = useDoor();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isInForeground) door.reload().then(door.drain);
    const stopWatching = onOnlineChange((online) => online && door.drain());
    const timer = setInterval(() => {
      door.drain();
      if (isInForeground && isOnline()) door.catchUp();
    }, POLL_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [door, isInForeground]);
}

/** A day as its door sees it, following the other gates while `isFollowed`, for which time this phone is at that door. */
export function useDoorDay(dayId, isFollowed) {
  const door = useDoor();
  useEffect(() => {
    if (!isFollowed) return;
    door.refresh(dayId);
    const timer = setInterval(() => door.follow(dayId), POLL_MS);
    return () => {
      clearInterval(timer);
      door.leave(dayId);
    };
  }, [door, dayId, isFollowed]);
  return useSyncExternalStore(door.subscribe, () => door.view(dayId));
}

/** `{desk, card}`: the ways to find and admit a guest of `day`, and the result card if one is up. */
export function useDesk(dayId, day) {
  const door = useDoor();
  const [shown, setShown] = useState(null);
  const desk = useMemo(() => createDesk({ door, dayId, deviceNow: Date.now, onShow: setShown }), [door, dayId]);
  return { desk, card: shown && { ...cardFor(shown, day), turn: shown.turn, isNextWaiting: shown.isNextWaiting } };
}
