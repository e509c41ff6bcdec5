import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useStopSend } from '@/hooks/messages/useSends';

/** Asks whether to stop `send`, which goes on meanwhile and may end before the answer. */
export const StopSheet = ({ day, send, onClose }) => {
  const { t } = useTranslation();
  const stop = useStopSend(day.id);
  const hasEnded = send.stoppable === 0 && !stop.isPending;

  async function confirm() {
    const { counts } = await stop.mutateAsync(send);
    // What is stopped counts as failed.
    if (counts.failed + counts.unknown === send.counts.failed + send.counts.unknown)
      toast(t('progress.stop.allLeft'), 'warn');
  }

  const whyEnded = send.wasStopped ? 'progress.stop.alreadyStopped' : 'progress.stop.allLeft';
  const whoLoses = send.morningSendId ? 'progress.stop.withMorning' : 'progress.stop.message';
  return (
    <ConfirmSheet
      open
      destructive
      title={t('progress.stop.question')}
      message={hasEnded ? t(whyEnded) : t(whoLoses, { count: send.stoppable })}
      confirmLabel={t('progress.stop.label')}
      cancelLabel={t(hasEnded ? 'common.done' : 'progress.stop.keepSending')}
      disabled={hasEnded}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
};
