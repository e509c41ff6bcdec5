import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '@/lib/remote/online';

/** Whether our server answered lately. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
