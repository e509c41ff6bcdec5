import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, refreshDay } from '@/lib/remote/query-client';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';

// Thousands of guests take this long over a poor signal.
const LIST_TIMEOUT_MS = 60_000;

export const useGuests = (dayId, options) =>
  useLiveQuery(keys.day(dayId, 'guests'), `/days/${dayId}/guests`, { timeout: LIST_TIMEOUT_MS, ...options });

const byId = (guests) => new Map(guests.map((guest) => [guest.id, guest]));

export const useGuestsById = (dayId, options) => useGuests(dayId, { select: byId, ...options });

/** Shows a guest that the server just answered with, and refreshes the rest of their day. */
export function showSavedGuest(guest) {
  putInList(keys.day(guest.dayId, 'guests'), guest);
  refreshDay(guest.dayId);
}

/** Takes the guest's fields, with `id` to change one that exists. */
export const useSaveGuest = (dayId) =>
  useSave({
    send: ({ id, ...fields }, api) =>
      id ? api.patch(`/guests/${id}`, fields) : api.post(`/days/${dayId}/guests`, fields),
    onSuccess: showSavedGuest,
  });

/** Takes the guest. */
export const useDeleteGuest = () =>
  useMutation({
    mutationFn: ({ id }) => api.delete(`/guests/${id}`),
    onSuccess: (_, { id, dayId }) => {
      dropFromList(keys.day(dayId, 'guests'), id);
      refreshDay(dayId);
    },
  });

/** Takes `{guestIds?}`: those guests, or all who are outdated, count as knowing today's details → `{told}`. */
export const useMarkTold = (dayId) =>
  useMutation({
    mutationFn: (who) => api.post(`/days/${dayId}/told`, who),
    onSuccess: () => refreshDay(dayId),
  });
