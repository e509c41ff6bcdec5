import { useApiQuery } from './useApiQuery';

export const useHealth = () => useApiQuery(['health'], '/health', { staleTime: 60_000 });

/** Whether the server only pretends to send SMS. */
export const usePractice = () => useHealth().data?.sms === 'practice';
