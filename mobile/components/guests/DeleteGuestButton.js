import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useDeleteGuest } from '@/hooks/guests/useGuests';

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
    />
  );
};
