import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useBacklog } from '@/hooks/door/useDoor';
import { useLeaveEvent } from '@/hooks/team/useTeam';
import { startAt } from '@/lib/shell/routes';

/** For an editor or a scanner. The owner must hand the event over first. */
export const LeaveEventButton = ({ event }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useLeaveEvent(event);
  const { waiting } = useBacklog();

  async function leave() {
    await mutateAsync();
    startAt('/events');
    toast(t('events.leave.done'));
  }
  return (
    <ConfirmButton
      label={t('events.leave.label')}
      icon="exit-outline"
      variant="secondary"
      destructive
      title={t('events.leave.title', { title: event.title })}
      message={t('events.leave.message')}
      onConfirm={leave}
    >
      {waiting > 0 && <Notice tone="warn">{t('events.leave.waiting', { count: waiting })}</Notice>}
    </ConfirmButton>
  );
};
