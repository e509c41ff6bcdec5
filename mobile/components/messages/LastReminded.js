import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { momentAt } from '@/lib/messages/delivery';
import { ago } from '@/lib/words';

const RECENT_MS = 60 * 60_000;

/** When any of a preview's recipients last got a reminder. */
export const LastReminded = ({ event, preview: { lastRemindedAt, guestIds } }) => {
  const now = useNow();
  if (!lastRemindedAt || guestIds.length === 0) return null;
  return (
    <Notice tone={now - Date.parse(lastRemindedAt) < RECENT_MS ? 'warn' : 'neutral'} icon="time-outline">
      Last reminded {ago(lastRemindedAt, now)} ({momentAt(lastRemindedAt, event)}).
    </Notice>
  );
};
