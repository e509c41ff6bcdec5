import { useApiQuery } from './useApiQuery';

/** Whether the server only pretends to send SMS. */
export const usePractice = () => useApiQuery(['health'], '/health', { staleTime: 60_000 }).data?.sms === 'practice';
