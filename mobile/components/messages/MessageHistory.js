import { Link } from 'expo-router';
import { Text, View } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { useGuestMessages } from '@/hooks/messages/useMessages';
import { hostView, splitAtCardLink } from '@/lib/messages/card-link';
import { momentAt } from '@/lib/messages/delivery';
import { sendName } from '@/lib/messages/send-words';
import { DeliveryPill } from './DeliveryPill';
import { SmsBubble } from './SmsBubble';

const Message = ({ event, guest, message }) => {
  const [before, link, after] = splitAtCardLink(message.body, guest.cardUrl) ?? [message.body];
  return (
    <View role="listitem" className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text className="text-sm font-semibold text-ink">{sendName(message)}</Text>
        <DeliveryPill status={message.status} errorCode={message.errorCode} />
      </View>
      <SmsBubble>
        {before}
        {link && (
          <Link href={hostView(guest.cardUrl)} target="_blank">
            <Text className="text-heading underline">{link}</Text>
          </Link>
        )}
        {after}
      </SmsBubble>
      <Text className="text-xs text-label">
        {momentAt(message.createdAt, event)} · {message.segments} SMS
        {!link && /\/c\/\w/.test(message.body) && ' · for an earlier card, which no longer works'}
      </Text>
      {message.error && <Text className="text-sm text-bad">{message.error}</Text>}
    </View>
  );
};

/** Every SMS to this guest, newest first. */
export const MessageHistory = ({ event, guest }) => (
  <Card icon="chatbubbles" title="Messages">
    <QueryState
      query={useGuestMessages(guest)}
      skeleton={<ListSkeleton rows={2} />}
      empty={<Text className="text-base text-label">No SMS yet. Each one will show here, with its status.</Text>}
    >
      {(messages) => (
        <View role="list" className="gap-5">
          {messages.map((message) => (
            <Message key={message.id} event={event} guest={guest} message={message} />
          ))}
        </View>
      )}
    </QueryState>
  </Card>
);
