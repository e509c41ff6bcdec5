import { useIsFocused } from 'expo-router/react-navigation';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { api } from '@/lib/remote/api';

/** A GET whose answer is saved on the device, for when there is no network. `options` are `useQuery`'s, and `timeout`. */
export const useApiQuery = (queryKey, path, { timeout, ...options } = {}) =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(path, { signal, timeout }),
    meta: { saved: true },
    gcTime: Infinity,
    ...options,
  });

/** Whether the screen around an independent navigator is in front, which the screens inside it cannot tell. */
export const OuterFocusContext = createContext(true);

/** The same for what keeps changing: it rests while its screen is covered, and reads again on the way back. */
export function useLiveQuery(queryKey, path, options) {
  const outerFocus = useContext(OuterFocusContext);
  return useApiQuery(queryKey, path, { subscribed: useIsFocused() && outerFocus, ...options });
}
