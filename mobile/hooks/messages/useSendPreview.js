import { useQuery } from '@tanstack/react-query';
import { draftOf, orderOf } from '@/lib/messages/draft';
import { keys } from '@/lib/remote/query-client';
import { reread } from '@/lib/remote/reread';

function questionOf(dayId, { order, planned, resend, guestIds }) {
  if (resend) return [`/sends/${resend.id}/resend/preview`, { guestIds }];
  const asked = order ?? orderOf({ ...draftOf(planned), when: null });
  return [`/days/${dayId}/sends/preview`, { ...asked, sendId: planned?.id }];
}

/** What the server would do with a `SendSheet` request. With both, `order` is a change to `planned`. */
export function useSendPreview(dayId, request, options) {
  const [path, body] = questionOf(dayId, request);
  return useQuery({
    queryKey: keys.day(dayId, 'preview', path, body),
    queryFn: (context) => reread(context, { method: 'post', url: path, data: body }),
    gcTime: 0,
    ...options,
  });
}
