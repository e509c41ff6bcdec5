import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { audienceWords, purposeWords, readableWords } from '@/lib/messages/send-words';
import { dueWords, relationWords } from '@/lib/reminders/when';

function reachWords({ guests, onceInvited }, t) {
  const key = onceInvited.guests > guests ? 'reminders.wouldReachOnceInvited' : 'reminders.wouldReach';
  return t(key, { count: guests, onceInvited: onceInvited.guests });
}

/** A reminder that has not gone: when, what for and to whom, and with its `forecast`, how many it would reach. */
export const ReminderSummary = ({ event, send, forecast }) => {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <Text className="text-base font-semibold text-ink">
        {send.dueAt ? dueWords(send.dueAt, event, t) : t('reminders.noDate')}
      </Text>
      <Text numberOfLines={2} className="text-sm text-ink">
        {send.text ? readableWords(send.text, t) : purposeWords(send, t)}
      </Text>
      <Text className="text-sm text-label">
        {relationWords(send.when, t)} · {audienceWords(send, t)}
      </Text>
      {forecast && !forecast.problem && <Text className="text-xs text-label">{reachWords(forecast, t)}</Text>}
    </View>
  );
};
