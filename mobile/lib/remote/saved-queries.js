import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { deserializeCache, serializeCache } from './cache-format';
import { queryClient } from './query-client';

let open = null;

/** Loads the lists that this user last saw, and keeps saving them for when there is no network. */
export async function openSavedQueries(userId) {
  open?.stop();
  const key = `karibu.cache.${userId}`;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: () => AsyncStorage.getItem(key),
      removeItem: () => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not bring back what signing out erased.
      setItem: (_, text) => open?.persister === persister && AsyncStorage.setItem(key, text),
    },
  });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.saved && state.data) },
  });
  open = { persister, stop };
  // An unreadable cache is discarded, and the lists come from the server.
  await restored.catch(() => {});
}

/** Erases the user's lists from memory and from the device. */
export async function closeSavedQueries() {
  const closing = open;
  open = null;
  closing?.stop();
  queryClient.clear();
  await closing?.persister.removeClient();
}
