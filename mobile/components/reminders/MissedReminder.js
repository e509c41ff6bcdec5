import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDismissMissed, useForecast } from '@/hooks/reminders/usePlan';
import { useOnline } from '@/hooks/remote/useOnline';
import { explain } from '@/lib/language/explain';
import { whyMissed } from '@/lib/reminders/missed';
import { ReminderSummary } from './ReminderSummary';

function tellIfOvertaken({ state }, t) {
  if (state === 'cancelled') return;
  toast(t(state === 'planned' ? 'reminders.missed.plannedAgain' : 'reminders.missed.sentMeanwhile'), 'warn');
}

/** A reminder that did not go, and why. It stays until a host sends or dismisses it. */
export const MissedReminder = ({ event, day, send, onSendNow }) => {
  const { t } = useTranslation();
  const dismiss = useDismissMissed(day.id);
  const forecast = useForecast(send);
  const action = { small: true, variant: 'secondary', className: 'flex-1', disabled: !useOnline() };
  return (
    <View role="group" aria-label={t('reminders.missed.label')} className="gap-2 rounded-xl bg-warn-soft p-gutter">
      <View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="warning" color="warn" />
          <Text className="flex-1 text-base font-semibold text-warn">{t('reminders.missed.title')}</Text>
        </View>
        <Text className="text-sm text-warn">{whyMissed(send, t)}</Text>
      </View>
      <ReminderSummary event={event} send={send} forecast={forecast} />
      {dismiss.error && <Notice tone="bad">{explain(dismiss.error, t)}</Notice>}
      <View className="flex-row gap-2.5">
        <Button
          {...action}
          label={t('reminders.missed.dismiss')}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate(send, { onSuccess: (answer) => tellIfOvertaken(answer, t) })}
        />
        {forecast?.guests !== 0 && (
          <Button {...action} label={t('messages.sendNow')} icon="send" onPress={() => onSendNow(send)} />
        )}
      </View>
    </View>
  );
};
