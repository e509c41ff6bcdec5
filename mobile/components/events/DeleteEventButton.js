import { useTranslation } from 'react-i18next';
import { LIMITS } from '@karibu/rules/limits.js';
import { UnsentCheckInsWarning } from '@/components/door-hosts/UnsentCheckInsWarning';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useDeleteEvent } from '@/hooks/events/useEvents';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { startAt } from '@/lib/shell/routes';

/** Only the owner sees it. */
export const DeleteEventButton = ({ event }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useDeleteEvent(event);
  const { days } = useWorkspace();
  if (event.role !== 'owner') return null;

  async function remove() {
    await mutateAsync();
    startAt('/events');
    toast(t('eventForm.delete.done'));
  }
  return (
    <ConfirmButton
      label={t('eventForm.delete.label')}
      icon="trash-outline"
      destructive
      title={t('eventForm.delete.title', { title: event.title })}
      message={t('eventForm.delete.message', { days: LIMITS.restoreDays })}
      onConfirm={remove}
    >
      <UnsentCheckInsWarning days={days} remedy={t('eventForm.delete.unsentCheckIns')} />
    </ConfirmButton>
  );
};
