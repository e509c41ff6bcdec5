import { router } from 'expo-router';
import { Text } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { countsOfSend, momentAt } from '@/lib/messages/delivery';
import { audienceWords, firstWords, sendName } from '@/lib/messages/send-words';
import { progressPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { DeliveryLegend } from './DeliveryBar';

/** To whom, by whom and when a send went. */
export const SendByline = ({ event, send }) => (
  <Text className="text-sm text-label">
    {[audienceWords(send), send.byName, momentAt(send.queuedAt, event)].filter(Boolean).join(' · ')}
  </Text>
);

/** A send that was queued. It opens its progress. */
export const SendRow = ({ event, day, send }) => (
  <ListRow
    title={`${sendName(send)} to ${countOf(send.total, 'guest')}`}
    onPress={() => router.push(progressPath(day, send.id))}
  >
    <Text numberOfLines={1} className="text-sm text-ink">
      {firstWords(send)}
    </Text>
    <SendByline event={event} send={send} />
    <DeliveryLegend counts={countsOfSend(send)} />
  </ListRow>
);
