import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { countsOfSend, momentAt } from '@/lib/messages/delivery';
import { audienceWords, sendName } from '@/lib/messages/send-words';
import { progressPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { DeliveryLegend } from './DeliveryBar';
import { SmsBubble } from './SmsBubble';

/** To whom, by whom and when a send went. */
const SendByline = ({ event, send }) => (
  <Text className="text-sm text-label">
    {[audienceWords(send), send.byName, momentAt(send.queuedAt, event)].filter(Boolean).join(' · ')}
  </Text>
);

/** What a send said. A ready-made text is known only as one guest's copy, with their link and door code. */
export const SentText = ({ event, send }) => (
  <View className="gap-1.5">
    <SendByline event={event} send={send} />
    {Boolean(send.text ?? send.sample) && <SmsBubble>{send.text ?? send.sample}</SmsBubble>}
    {!send.text && send.total > 1 && (
      <Text className="text-xs text-label">This is one copy. Each guest has their own.</Text>
    )}
  </View>
);

/** A send that was queued. It opens its progress. */
export const SendRow = ({ event, day, send }) => (
  <ListRow
    title={`${sendName(send)} to ${countOf(send.total, 'guest')}`}
    onPress={() => router.push(progressPath(day, send.id))}
  >
    <Text numberOfLines={1} className="text-sm text-ink">
      {send.firstWords}
    </Text>
    <SendByline event={event} send={send} />
    <DeliveryLegend counts={countsOfSend(send)} />
  </ListRow>
);
