import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '@/lib/online';

/** Whether our server answered lately. */
export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
