import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { showSavedGuest } from '@/hooks/guests/useGuests';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { troublesOf } from '@/lib/messages/not-reached';
import { api } from '@/lib/remote/api';
import { keys, refreshDay } from '@/lib/remote/query-client';

/** How many guests each filter would reach now with this template, by kind of message, and how many are `atLimit`. */
export const useAudiences = (dayId, templateId) =>
  useLiveQuery(keys.day(dayId, 'audiences', templateId), `/days/${dayId}/audiences?templateId=${templateId}`, {
    placeholderData: keepPreviousData,
  });

/** Everything that is amiss on a day. See `troublesOf`. */
export const useTroubles = (dayId) =>
  useLiveQuery(keys.day(dayId, 'failures'), `/days/${dayId}/failures`, { select: troublesOf });

const guestFailuresPath = ({ id, dayId }) => `/days/${dayId}/failures?guestId=${id}`;

export const useGuestTroubles = (guest) =>
  useLiveQuery(keys.day(guest.dayId, 'failures', guest.id), guestFailuresPath(guest), { select: troublesOf });

export const readGuestTroubles = (guest) => api.get(guestFailuresPath(guest)).then(troublesOf);

export const useGuestMessages = ({ id, dayId }) =>
  useLiveQuery(keys.day(dayId, 'messages', id), `/guests/${id}/messages`);

/** `wording` as this guest would get it now. Ask before the tap on Share: a browser shares only straight after a tap. */
export const useGuestText = (dayId, guestId, wording) =>
  useQuery({
    queryKey: keys.day(dayId, 'text', guestId, wording),
    queryFn: ({ signal }) => api.post(`/guests/${guestId}/text`, wording, { signal }),
    select: ({ body }) => body,
    gcTime: 0,
  });

/** Takes `{guestIds, optOut}`: marks those guests as reached by hand, and stops texts to those in `optOut`. */
export const useMarkReached = (dayId) =>
  useMutation({ mutationFn: (who) => api.post(`/days/${dayId}/reached`, who), onSuccess: () => refreshDay(dayId) });

/** Takes the guest, and takes their mark back. */
export const useUnmarkReached = () =>
  useMutation({ mutationFn: ({ id }) => api.delete(`/guests/${id}/reached`), onSuccess: showSavedGuest });
