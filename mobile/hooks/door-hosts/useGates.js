import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { keys } from '@/lib/remote/query-client';

// A gate that falls silent changes nothing that could be reported.
const POLL_MS = 10_000;

/** The day's `[{userId, name, lastSeenAt, isSilent}]`, or none until they are known. A day that `isAhead` can wait longer. */
export const useGates = (dayId, isAhead = false) =>
  useLiveQuery(keys.day(dayId, 'gates'), `/days/${dayId}/gates`, { everyMs: !isAhead && POLL_MS }).data ?? [];
