import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/remote/api';
import { defaultWording, wordingOf } from '@/lib/messages/wording';
import { keys } from '@/lib/remote/query-client';

async function lastWording({ event, day, kind, guestId }) {
  const [messages, batches] = await Promise.all([
    api.get(`/guests/${guestId}/messages`),
    api.get(`/days/${day.id}/batches`),
  ]);
  const batchId = messages.find((message) => message.kind === kind)?.batchId;
  const batch = batches.find(({ id }) => id === batchId);
  return batch ? wordingOf(batch) : defaultWording(kind, event);
}

/**
 * What the server would do with `request`, `{kind, guestIds | filter, wording?}`, and the wording that it used.
 * Without one, the words are those last sent to the first guest. It is read again whenever `version` changes.
 */
export const useSendPreview = ({ event, day, request, version }, options) =>
  useQuery({
    queryKey: keys.day(day.id, 'preview', request, version),
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const { kind, guestIds, filter } = request;
      const wording = request.wording ?? (await lastWording({ event, day, kind, guestId: guestIds[0] }));
      const body = { kind, guestIds, filter, ...wording };
      return { ...(await api.post(`/days/${day.id}/messages/preview`, body, { signal })), wording };
    },
    ...options,
  });
