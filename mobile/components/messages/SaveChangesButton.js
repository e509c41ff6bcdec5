import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderSummary } from '@/components/reminders/ReminderSummary';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { catchUp } from '@/lib/remote/changes';

/** Has `onSave(changes)` change the send `planned`. Where they have `clashes`, it first shows what they would replace. */
export const SaveChangesButton = ({ planned, changes, clashes, onSave, busy, ...button }) => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const [step, setStep] = useState(null);
  const latest = useRef(null);
  useLayoutEffect(() => void (latest.current = { changes, clashes }));

  async function saveOrAsk() {
    setStep('checking');
    // A teammate may have saved since the last poll.
    await catchUp();
    if (latest.current.clashes.length > 0) return setStep('asking');
    setStep(null);
    onSave(latest.current.changes);
  }
  return (
    <>
      <Button {...button} label={t('send.saveChanges')} busy={busy || step === 'checking'} onPress={saveOrAsk} />
      <ConfirmSheet
        open={step === 'asking'}
        title={t('send.clash.question')}
        message={t('send.clash.message')}
        confirmLabel={t('send.clash.confirm')}
        onConfirm={() => onSave(changes)}
        onClose={() => setStep(null)}
      >
        <ReminderSummary event={event} send={planned} />
      </ConfirmSheet>
    </>
  );
};
