import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { countsOfSend } from '@/lib/messages/delivery';
import { audienceWords, readableWords, sendName } from '@/lib/messages/send-words';
import { dueWords } from '@/lib/reminders/when';
import { progressPath } from '@/lib/shell/routes';
import { DeliveryLegend } from './DeliveryBar';

/** To whom, by whom and when a send went. */
export const SendByline = ({ event, send }) => {
  const { t } = useTranslation();
  return (
    <Text className="text-sm text-label">
      {[audienceWords(send, t), send.byName, dueWords(send.queuedAt, event, t)].filter(Boolean).join(' · ')}
    </Text>
  );
};

/** A send that was queued. It opens its progress. */
export const SendRow = ({ event, day, send }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('messages.sentTo', { name: sendName(send, t), count: send.total })}
      onPress={() => router.push(progressPath(day, send.id))}
    >
      {Boolean(send.text) && (
        <Text numberOfLines={2} className="text-sm text-ink">
          {readableWords(send.firstWords, t)}
        </Text>
      )}
      <SendByline event={event} send={send} />
      <DeliveryLegend counts={countsOfSend(send)} />
    </ListRow>
  );
};
