import { useIsFocused } from 'expo-router/react-navigation';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { reread } from '@/lib/remote/reread';

// For what changes with time alone, such as the day's reminders at midnight, which no poll reports.
const RECHECK_MS = 60_000;

/**
 * A GET that follows what others change, and whose answer is saved on the device for when there is no network.
 * `options` are `useQuery`'s, and `timeout`.
 */
export const useApiQuery = (queryKey, path, { timeout, ...options } = {}) =>
  useQuery({
    queryKey,
    queryFn: (context) => reread(context, { url: path, timeout }),
    meta: { saved: true },
    gcTime: Infinity,
    ...options,
  });

/** Whether the screen around an independent navigator is in front, which the screens inside it cannot tell. */
export const OuterFocusContext = createContext(true);

/**
 * The same for one screen's own data: it rests while that screen is covered, and reads again on the way back.
 * It is also read each minute, or after `everyMs`, which may be a function of the data.
 */
export function useLiveQuery(queryKey, path, { everyMs, ...options } = {}) {
  const outerFocus = useContext(OuterFocusContext);
  return useApiQuery(queryKey, path, {
    subscribed: useIsFocused() && outerFocus,
    refetchInterval: ({ state }) => (typeof everyMs === 'function' ? everyMs(state.data) : everyMs) || RECHECK_MS,
    ...options,
  });
}
