import { Text, View } from 'react-native';
import { wordingProblem } from '@karibu/rules/templates.js';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDismissMissed } from '@/hooks/reminders/usePlan';
import { useOnline } from '@/hooks/remote/useOnline';
import { useNow } from '@/hooks/ui/useNow';
import { whyMissed } from '@/lib/reminders/missed';
import { ReminderSummary } from './ReminderSummary';

function tellIfOvertaken({ state }) {
  if (state === 'cancelled') return;
  toast(`Not dismissed: it has been ${state === 'planned' ? 'planned again' : 'sent'} meanwhile.`, 'warn');
}

/** A reminder that did not go, and why. It stays until a host sends or dismisses it. */
export const MissedReminder = ({ event, day, send, forecast, onSendNow }) => {
  const dismiss = useDismissMissed(day.id);
  const action = { small: true, variant: 'secondary', className: 'flex-1', disabled: !useOnline() };
  const canStillGo = !wordingProblem(send, day, useNow());
  return (
    <View role="group" aria-label="Missed reminder" className="gap-2 rounded-xl bg-warn-soft p-gutter">
      <View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="warning" color="warn" />
          <Text className="flex-1 text-base font-semibold text-warn">A reminder was missed</Text>
        </View>
        <Text className="text-sm text-warn">{whyMissed(send)}</Text>
      </View>
      <ReminderSummary event={event} send={send} forecast={forecast} />
      {dismiss.error && <Notice tone="bad">{dismiss.error.message}</Notice>}
      <View className="flex-row gap-2.5">
        <Button
          {...action}
          label="Dismiss"
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate(send, { onSuccess: tellIfOvertaken })}
        />
        {canStillGo && <Button {...action} label="Send now" icon="send" onPress={() => onSendNow(send)} />}
      </View>
    </View>
  );
};
