import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { keys } from '@/lib/remote/query-client';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { showSavedGuest } from '@/hooks/guests/useGuests';

const POLL_MS = 5_000;

export const useDoorLog = (dayId) =>
  useLiveQuery(keys.day(dayId, 'door-log'), `/days/${dayId}/door-log`, { refetchInterval: POLL_MS });

export const useUndoCheckIn = (guest) =>
  useMutation({
    mutationFn: () => api.delete(`/guests/${guest.id}/checkin`),
    onSuccess: () => showSavedGuest({ ...guest, checkedInAt: null, checkedInBy: null, checkedInCount: 0 }),
  });

export const useReplaceCard = (guest) =>
  useMutation({ mutationFn: () => api.post(`/guests/${guest.id}/card`), onSuccess: showSavedGuest });
