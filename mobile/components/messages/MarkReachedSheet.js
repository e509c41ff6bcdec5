import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useMarkReached } from '@/hooks/messages/useMessages';

export const MarkReachedSheet = ({ guest, note, onClose }) => {
  const mark = useMarkReached();
  return (
    <ConfirmSheet
      open={Boolean(guest)}
      title="Mark as reached?"
      subtitle={guest?.name}
      message="Do this once they have their card and know all that was sent so far. They then leave Not reached, and can be reminded."
      confirmLabel="Mark as reached"
      cancelLabel="Not yet"
      onConfirm={() => mark.mutateAsync({ id: guest.id, reached: true })}
      onClose={onClose}
    >
      {note && <Notice tone="good">{note}</Notice>}
    </ConfirmSheet>
  );
};
