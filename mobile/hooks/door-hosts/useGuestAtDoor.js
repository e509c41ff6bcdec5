import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showSavedGuest } from '@/hooks/guests/useGuests';
import { api } from '@/lib/remote/api';
import { refreshDay } from '@/lib/remote/query-client';
import { randomId } from '@/lib/remote/random-id';

/** Takes how many came. A gate may have counted the same people, so this never adds to a check-in that it did not see. */
export function useCheckIn(guest) {
  const opId = useRef(null);
  const path = `/guests/${guest.id}/checkin${guest.checkedInAt ? '/more' : ''}`;
  return useMutation({
    mutationFn: (count) => api.post(path, { opId: (opId.current ??= randomId()), count }),
    onSuccess: (checkIn) => showSavedGuest({ ...guest, ...checkIn }),
    onError: () => refreshDay(guest.dayId),
    onSettled(_, error) {
      // After a lost answer, the same opId keeps a second try from counting them twice.
      if (!error || error.status < 500) opId.current = null;
    },
  });
}

/** Undoes as many as the host was shown, or nothing. */
export const useUndoCheckIn = (guest) =>
  useMutation({
    mutationFn: () =>
      api.delete(`/guests/${guest.id}/checkin`, { params: { count: guest.checkedInCount || undefined } }),
    onSuccess: () =>
      showSavedGuest({ ...guest, checkedInAt: null, checkedInBy: null, checkedInCount: 0, extraPeople: 0 }),
    onError: () => refreshDay(guest.dayId),
  });

export const useReplaceCard = (guest) =>
  useMutation({ mutationFn: () => api.post(`/guests/${guest.id}/card`), onSuccess: showSavedGuest });
