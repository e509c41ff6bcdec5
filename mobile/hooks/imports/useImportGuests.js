import { useMemo } from 'react';
import { refreshDay } from '@/lib/remote/query-client';
import { useGuests } from '@/hooks/guests/useGuests';
import { useSave } from '@/hooks/remote/useSave';

const IMPORT_TIMEOUT_MS = 60_000;

/** The set of numbers that a day's list has already. */
export function useListedPhones(dayId) {
  const guests = useGuests(dayId).data;
  return useMemo(() => new Set(guests?.map(({ phone }) => phone)), [guests]);
}

/** Takes `{guests, update?}` → `{added, updated, rejected: [{line, message, holder?}]}`. */
export const useImportGuests = (dayId) =>
  useSave({
    send: (list, api) =>
      api.post(`/days/${dayId}/guests/import`, { ...list, rejectNamesakes: true }, { timeout: IMPORT_TIMEOUT_MS }),
    // An import whose answer was lost may still have been saved.
    onSettled: () => refreshDay(dayId),
  });
