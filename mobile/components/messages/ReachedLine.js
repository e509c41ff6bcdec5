import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useUnmarkReached } from '@/hooks/messages/useMessages';
import { explain } from '@/lib/language/explain';
import { dueWords } from '@/lib/reminders/when';

// The card says in other ways that an SMS was delivered, or that it was opened.
const WAYS = { hand: 'messages.guest.marked', door: 'messages.guest.checkedIn' };

/** How a guest was reached, with the way to take back a mark by hand. */
export const ReachedLine = ({ event, guest, online }) => {
  const { t } = useTranslation();
  const { reached } = guest;
  const mark = useUnmarkReached();
  const unmark = () => mark.mutate(guest, { onError: (error) => toast(explain(error, t), 'bad') });
  const undo = (
    <Button
      small
      variant="quiet"
      label={t('messages.guest.undo')}
      aria-label={t('messages.guest.undoMark')}
      className="-my-2"
      disabled={!online}
      onPress={unmark}
    />
  );
  return (
    WAYS[reached?.by] && (
      <Notice tone="good" action={reached.by === 'hand' && undo}>
        {t(WAYS[reached.by], { when: dueWords(reached.at, event, t) })}
      </Notice>
    )
  );
};
