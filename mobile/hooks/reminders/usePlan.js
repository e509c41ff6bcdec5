import { useMutation, useQuery } from '@tanstack/react-query';
import { useLiveQuery } from '@/hooks/remote/useApiQuery';
import { useSave } from '@/hooks/remote/useSave';
import { api } from '@/lib/remote/api';
import { keys, queryClient, refreshDay } from '@/lib/remote/query-client';

/** The day's planned and missed reminders, soonest first. */
export const usePlanned = (dayId) => useLiveQuery(keys.day(dayId, 'planned'), `/days/${dayId}/planned`);

/** What each of those would do with the guest list as it is now. */
export const useForecasts = (dayId, options) =>
  useLiveQuery(keys.day(dayId, 'forecasts'), `/days/${dayId}/planned/forecasts`, options);

export const useForecast = ({ id, dayId }) => useForecasts(dayId).data?.find(({ sendId }) => sendId === id);

/** The same for `sends` that are not planned yet, with the cost of them all. */
export const usePlanPreview = (dayId, sends) =>
  useQuery({
    queryKey: keys.day(dayId, 'plan-preview', sends),
    gcTime: 0,
    queryFn: ({ signal }) => api.post(`/days/${dayId}/plan/preview`, { sends }, { signal }),
  });

/** Takes the orders, and plans all of them or none. It ends once the screen shows them. */
export const useSavePlan = (dayId) =>
  useSave({
    send: (sends, keyed) => keyed.post(`/days/${dayId}/plan`, { sends }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: keys.day(dayId) }),
  });

/** Takes a missed send → the send as it stands. One that a teammate has sent or planned again meanwhile is left alone. */
export const useDismissMissed = (dayId) =>
  useMutation({ mutationFn: ({ id }) => api.delete(`/sends/${id}?only=missed`), onSuccess: () => refreshDay(dayId) });
