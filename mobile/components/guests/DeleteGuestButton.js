import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDeleteGuest } from '@/hooks/guests/useGuests';

export const DeleteGuestButton = ({ guest, onDeleted }) => {
  const { t } = useTranslation();
  const deleteGuest = useDeleteGuest();
  const confirm = async () => {
    await deleteGuest.mutateAsync(guest);
    toast(t('guests.delete.done', { name: guest.name }));
    onDeleted();
  };
  return (
    <ConfirmButton
      label={t('guests.delete.label')}
      icon="trash-outline"
      destructive
      title={t('guests.delete.title', { name: guest.name })}
      message={t('guests.delete.message')}
      onConfirm={confirm}
    >
      {Boolean(guest.checkedInAt) && (
        <Notice tone="warn">{t('guests.delete.inside', { count: guest.checkedInCount })}</Notice>
      )}
    </ConfirmButton>
  );
};
