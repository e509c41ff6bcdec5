import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayProblem } from '@karibu/rules/templates.js';
import { NightWarning } from '@/components/messages/SendNotices';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useStopSend } from '@/hooks/messages/useSends';
import { useForecast } from '@/hooks/reminders/usePlan';
import { useOnline } from '@/hooks/remote/useOnline';
import { useNow } from '@/hooks/ui/useNow';
import { explain } from '@/lib/language/explain';
import { dueWords } from '@/lib/reminders/when';
import { changeSendPath } from '@/lib/shell/routes';
import { ReminderSummary } from './ReminderSummary';

export const PlannedReminder = ({ event, day, send, isDoubled, onSendNow }) => {
  const { t } = useTranslation();
  const forecast = useForecast(send);
  const stop = useStopSend(day.id);
  const action = { small: true, variant: 'quiet', className: 'grow px-1', disabled: !useOnline() };
  const canGoNow = !dayProblem(send, { day, event, now: useNow() });
  const due = dueWords(send.dueAt, event, t);

  async function cancel() {
    const { queuedAt } = await stop.mutateAsync(send);
    if (queuedAt) toast(t('reminders.cancel.justGone'), 'warn');
    else toast(t('reminders.cancel.done'));
  }

  return (
    <View
      role="group"
      aria-label={t('reminders.plannedFor', { when: due })}
      className="rounded-xl border border-line bg-surface"
    >
      <View className="gap-2 px-gutter py-2.5">
        <ReminderSummary event={event} send={send} forecast={forecast} />
        {forecast?.problem && <Notice tone="warn">{explain(forecast.problem, t)}</Notice>}
        {forecast?.atNight && <NightWarning />}
        {isDoubled && <Notice tone="warn">{t('reminders.plannedTwice')}</Notice>}
      </View>
      <View className="flex-row flex-wrap border-t border-hairline">
        <Button {...action} label={t('reminders.change')} onPress={() => router.push(changeSendPath(day, send.id))} />
        {canGoNow && <Button {...action} label={t('messages.sendNow')} onPress={() => onSendNow(send)} />}
        <ConfirmButton
          {...action}
          label={t('common.cancel')}
          destructive
          title={t('reminders.cancel.question')}
          message={t('reminders.cancel.message', { when: due })}
          confirmLabel={t('reminders.cancel.confirm')}
          cancelLabel={t('reminders.cancel.keep')}
          onConfirm={cancel}
        />
      </View>
    </View>
  );
};
