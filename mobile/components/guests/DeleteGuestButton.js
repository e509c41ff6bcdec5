import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDeleteGuest } from '@/hooks/guests/useGuests';
import { peopleOf } from '@/lib/words';

export const DeleteGuestButton = ({ guest, onDeleted }) => {
  const deleteGuest = useDeleteGuest();
  const confirm = async () => {
    await deleteGuest.mutateAsync(guest);
    toast(`${guest.name} was deleted`);
    onDeleted();
  };
  return (
    <ConfirmButton
      label="Delete guest"
      icon="trash-outline"
      destructive
      title={`Delete ${guest.name}?`}
      message="Their card stops working and their messages are deleted. Their contributions stay. This cannot be undone."
      onConfirm={confirm}
    >
      {Boolean(guest.checkedInAt) && (
        <Notice tone="warn">
          This guest is inside. The count loses {peopleOf(guest.checkedInCount)}, and the door log loses their lines.
        </Notice>
      )}
    </ConfirmButton>
  );
};
