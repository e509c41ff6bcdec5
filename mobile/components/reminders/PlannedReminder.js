import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useStopSend } from '@/hooks/messages/useSends';
import { useOnline } from '@/hooks/remote/useOnline';
import { dueWords } from '@/lib/reminders/when';
import { changeSendPath } from '@/lib/shell/routes';
import { ReminderSummary } from './ReminderSummary';

export const PlannedReminder = ({ event, day, send, forecast, isDoubled, onSendNow }) => {
  const stop = useStopSend(day.id);
  const action = { small: true, variant: 'quiet', className: 'grow px-1', disabled: !useOnline() };
  const due = dueWords(send.dueAt, event);

  async function cancel() {
    const { queuedAt } = await stop.mutateAsync(send);
    if (queuedAt) toast('It had just gone. What had not left yet was stopped.', 'warn');
    else toast('Reminder cancelled');
  }

  return (
    <View role="group" aria-label={`Planned for ${due}`} className="rounded-xl border border-line bg-surface">
      <View className="gap-2 px-gutter py-2.5">
        <ReminderSummary event={event} send={send} forecast={forecast} />
        {forecast?.problem && <Notice tone="warn">{forecast.problem.message}</Notice>}
        {isDoubled && (
          <Notice tone="warn">This is planned twice, so guests would get it twice. Change or cancel one.</Notice>
        )}
      </View>
      <View className="flex-row flex-wrap border-t border-hairline">
        <Button {...action} label="Change" onPress={() => router.push(changeSendPath(day, send.id))} />
        <Button {...action} label="Send now" onPress={() => onSendNow(send)} />
        <ConfirmButton
          {...action}
          label="Cancel"
          destructive
          title="Cancel this reminder?"
          message={`Nothing will go on ${due}.`}
          confirmLabel="Cancel reminder"
          cancelLabel="Keep it"
          onConfirm={cancel}
        />
      </View>
    </View>
  );
};
