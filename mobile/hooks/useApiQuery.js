import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';

/** A GET whose answer is saved on the device, for when there is no network. `options` are `useQuery`'s. */
export const useApiQuery = (queryKey, path, options) =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get(path, { signal }),
    meta: { saved: true },
    gcTime: Infinity,
    ...options,
  });

/** The same for what keeps changing: it rests while its screen is covered, and reads again on the way back. */
export const useLiveQuery = (queryKey, path, options) =>
  useApiQuery(queryKey, path, { subscribed: useIsFocused(), ...options });
