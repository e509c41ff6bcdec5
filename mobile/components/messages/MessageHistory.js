import { Link } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { useGuestMessages } from '@/hooks/messages/useMessages';
import { hostView, splitAtCardLink } from '@/lib/messages/card-link';
import { failureWords, sendName } from '@/lib/messages/send-words';
import { dueWords } from '@/lib/reminders/when';
import { DeliveryPill } from './DeliveryPill';
import { SmsBubble } from './SmsBubble';

const Message = ({ event, guest, message }) => {
  const { t } = useTranslation();
  const [before, link, after] = splitAtCardLink(message.body, guest.cardUrl) ?? [message.body];
  return (
    <View role="listitem" className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text className="text-sm font-semibold text-ink">{sendName(message, t)}</Text>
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
        {dueWords(message.createdAt, event, t)} · {t('common.count.sms', { count: message.segments })}
        {!link && /\/c\/\w/.test(message.body) && ` · ${t('messages.guest.earlierCard')}`}
      </Text>
      {message.failure && <Text className="text-sm text-bad">{failureWords(message.failure, t)}</Text>}
    </View>
  );
};

/** Every SMS to this guest, newest first. */
export const MessageHistory = ({ event, guest }) => {
  const { t } = useTranslation();
  return (
    <Card icon="chatbubbles" title={t('messages.guest.messages')}>
      <QueryState
        query={useGuestMessages(guest)}
        skeleton={<ListSkeleton rows={2} />}
        empty={<Text className="text-base text-label">{t('messages.guest.noMessages')}</Text>}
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
};
