import { LIMITS } from '@karibu/rules/limits.js';
import { UnsentCheckInsWarning } from '@/components/door-hosts/UnsentCheckInsWarning';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useDeleteEvent } from '@/hooks/events/useEvents';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { startAt } from '@/lib/shell/routes';

/** Only the owner sees it. */
export const DeleteEventButton = ({ event }) => {
  const { mutateAsync } = useDeleteEvent(event);
  const { days } = useWorkspace();
  if (event.role !== 'owner') return null;

  async function remove() {
    await mutateAsync();
    startAt('/events');
    toast('Event deleted');
  }
  return (
    <ConfirmButton
      label="Delete event"
      icon="trash-outline"
      destructive
      title={`Delete ${event.title}?`}
      message={`Its days, guest lists, messages and contributions go with it, for the whole team. Guests' cards stop working, and no more SMS are sent.\n\nYou can restore it for ${LIMITS.restoreDays} days. After that it is erased for good.`}
      onConfirm={remove}
    >
      <UnsentCheckInsWarning days={days} remedy="They are counted only if you restore the event." />
    </ConfirmButton>
  );
};
