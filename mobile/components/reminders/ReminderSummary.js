import { Text, View } from 'react-native';
import { audienceWords } from '@/lib/messages/send-words';
import { dueWords, relationWords } from '@/lib/reminders/when';
import { countOf, formatCount } from '@/lib/words';

function reachWords({ guests, onceInvited }) {
  const now = `Would reach ${countOf(guests, 'guest')} now`;
  return onceInvited.guests > guests ? `${now}, ${formatCount(onceInvited.guests)} once invited` : now;
}

/** A reminder that has not gone: when, to whom and in what words, and with its `forecast`, how many it would reach. */
export const ReminderSummary = ({ event, send, forecast }) => {
  const words = send.firstWords ?? forecast?.onceInvited.sample?.body;
  return (
    <View className="gap-0.5">
      <Text className="text-base font-semibold text-ink">{send.dueAt ? dueWords(send.dueAt, event) : 'No date'}</Text>
      <Text className="text-sm text-label">
        {relationWords(send.when)} · {audienceWords(send)}
      </Text>
      {Boolean(words) && (
        <Text numberOfLines={1} className="text-sm text-ink">
          {words}
        </Text>
      )}
      {forecast && !forecast.problem && <Text className="text-xs text-label">{reachWords(forecast)}</Text>}
    </View>
  );
};
