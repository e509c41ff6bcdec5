import { useState } from 'react';
import { refreshScreen } from '@/lib/remote/changes';

/** `{refreshing, onRefresh}`, as a `RefreshControl` takes them. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refreshScreen();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
