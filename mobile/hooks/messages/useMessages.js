import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { showSavedGuest } from '@/hooks/guests/useGuests';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { api } from '@/lib/remote/api';
import { keys } from '@/lib/remote/query-client';

/** How many guests each filter would reach now with this template, by kind of message, and how many are `atLimit`. */
export const useAudiences = (dayId, templateId) =>
  useLiveQuery(keys.day(dayId, 'audiences', templateId), `/days/${dayId}/audiences?templateId=${templateId}`, {
    placeholderData: keepPreviousData,
  });

/** Every open failure, under its send. */
export const useFailures = (dayId) => useLiveQuery(keys.day(dayId, 'failures'), `/days/${dayId}/failures`);

export const useGuestMessages = ({ id, dayId }) =>
  useLiveQuery(keys.day(dayId, 'messages', id), `/guests/${id}/messages`);

/** Takes `{id, reached}`: marks a guest as reached by hand, or takes that back. */
export const useMarkReached = () =>
  useMutation({
    mutationFn: ({ id, reached }) => api[reached ? 'post' : 'delete'](`/guests/${id}/reached`),
    onSuccess: showSavedGuest,
  });
