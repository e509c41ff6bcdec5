import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useMarkReached } from '@/hooks/messages/useMessages';
import { momentAt } from '@/lib/messages/delivery';

// A delivered SMS is said by its own pill.
const WAYS = { hand: 'Marked as reached', opened: 'Reached: they opened their card', door: 'Reached: they checked in' };

/** How a guest was reached, with the way to take back a mark by hand. */
export const ReachedLine = ({ event, guest, online }) => {
  const { id, reached } = guest;
  const mark = useMarkReached();
  const unmark = () => mark.mutate({ id, reached: false }, { onError: ({ message }) => toast(message, 'bad') });
  const undo = (
    <Button
      small
      variant="quiet"
      label="Undo"
      aria-label="Undo mark as reached"
      className="-my-2"
      disabled={!online}
      onPress={unmark}
    />
  );
  return (
    WAYS[reached?.by] && (
      <Notice tone="good" action={reached.by === 'hand' && undo}>
        {WAYS[reached.by]}, {momentAt(reached.at, event)}.
      </Notice>
    )
  );
};
