import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { dropFromList, keys, putInList, refreshDay } from '@/lib/remote/query-client';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';

const DELIVERY_POLL_MS = 2_000;
const POLL_MS_A_GUEST = 2;
const QUIET_POLL_MS = 30_000;
const REPORT_WAIT_MS = 2 * 60_000;
// Thousands of guests take this long over a poor signal.
const LIST_TIMEOUT_MS = 60_000;

const isOnItsWay = (status, at) =>
  status === 'queued' || (status === 'sent' && Date.now() - Date.parse(at) < REPORT_WAIT_MS);

const awaitsDelivery = ({ inviteStatus, lastMessageAt, lastReminder }) =>
  isOnItsWay(inviteStatus, lastMessageAt) || isOnItsWay(lastReminder?.status, lastReminder?.at);

// A long list costs more of the host's data, so it is read less often.
const pollInterval = (guests = []) =>
  guests.some(awaitsDelivery) ? Math.max(DELIVERY_POLL_MS, guests.length * POLL_MS_A_GUEST) : QUIET_POLL_MS;

const useGuestList = (dayId, options) =>
  useLiveQuery(keys.day(dayId, 'guests'), `/days/${dayId}/guests`, { timeout: LIST_TIMEOUT_MS, ...options });

/** The day's guests, following delivery while anything is queued or lately sent. */
export const useGuests = (dayId) => useGuestList(dayId, { refetchInterval: ({ state }) => pollInterval(state.data) });

const byId = (guests) => new Map(guests.map((guest) => [guest.id, guest]));

/** The day's guests by id. It does not follow delivery, which would fetch the whole list at every beat of a send. */
export const useGuestsById = (dayId) => useGuestList(dayId, { select: byId });

/** Shows a guest that the server just answered with, and refreshes the rest of their day. */
export function showSavedGuest(guest) {
  putInList(keys.day(guest.dayId, 'guests'), guest);
  refreshDay(guest.dayId);
}

/** Takes the guest's fields, with `id` to change one that exists. */
export const useSaveGuest = (dayId) =>
  useMutation({
    mutationFn: ({ id, ...fields }) =>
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
