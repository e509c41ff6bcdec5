import { useQuery } from '@tanstack/react-query';
import { keys } from '@/lib/remote/query-client';
import { reread } from '@/lib/remote/reread';

const usePreview = (queryKey, url, data, options) =>
  useQuery({
    queryKey: [...queryKey, url, data],
    queryFn: (context) => reread(context, { method: 'post', url, data }),
    gcTime: 0,
    ...options,
  });

const ofOrders = (dayId) => `/days/${dayId}/sends/preview`;

/** What the server would do with `order`, as things change. Its `sendId` is the stored send that it stands for. */
export const useSendPreview = (dayId, order, options) =>
  usePreview(keys.day(dayId, 'preview'), ofOrders(dayId), order, options);

/** The same, or a resend's at `url`, for a confirmation. It is read once, so that it cannot grow under the host's thumb. */
export const useFixedPreview = (dayId, asked, { url = ofOrders(dayId), ...options } = {}) =>
  usePreview(keys.day(dayId, 'confirmation'), url, asked, { staleTime: 'static', ...options });
