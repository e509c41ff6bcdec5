import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { refreshDay } from '@/lib/query-client';

const IMPORT_TIMEOUT_MS = 60_000;

/** Takes `{text}` or `{guests}` → `{added, rejected: [{line, message}]}`. */
export const useImportGuests = (dayId) =>
  useMutation({
    mutationFn: (list) => api.post(`/days/${dayId}/guests/import`, list, { timeout: IMPORT_TIMEOUT_MS }),
    // An import whose answer was lost may still have been saved.
    onSettled: () => refreshDay(dayId),
  });
