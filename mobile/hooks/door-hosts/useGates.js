import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { keys } from '@/lib/remote/query-client';

// A gate that falls silent changes nothing that could be reported.
const POLL_MS = 10_000;

/** The day's `[{userId, name, lastSeenAt, isSilent}]`, or none until they are known. */
export const useGates = (dayId) =>
  useLiveQuery(keys.day(dayId, 'gates'), `/days/${dayId}/gates`, { everyMs: POLL_MS }).data ?? [];
