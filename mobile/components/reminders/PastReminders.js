import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { SendRow } from '@/components/messages/SendRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { sendTitle } from '@/lib/messages/send-words';
import { whyMissed } from '@/lib/reminders/missed';
import { dueWords } from '@/lib/reminders/when';
import { TimelineStop } from './Timeline';

const PAGE = 10;

const NotSent = ({ event, send }) => {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 justify-center">
      <Text className="text-sm font-medium text-label">
        {[sendTitle(send, t), send.dueAt && dueWords(send.dueAt, event, t)].filter(Boolean).join(' · ')}
      </Text>
      <Text className="text-sm text-label">{whyMissed(send, t)}</Text>
    </View>
  );
};

/** Reminders that went, and in a quiet line those that did not and ask for nothing. */
export const PastReminders = ({ event, day, past }) => {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  const shown = past.slice(0, count);
  return (
    <Section title={t('reminders.past')}>
      <View>
        {shown.map((send, index) => (
          <TimelineStop key={send.id} mark={send.queuedAt ? 'sent' : 'notSent'} isLast={index === shown.length - 1}>
            {send.queuedAt ? (
              <RowGroup>
                <SendRow event={event} day={day} send={send} />
              </RowGroup>
            ) : (
              <NotSent event={event} send={send} />
            )}
          </TimelineStop>
        ))}
      </View>
      {past.length > count && (
        <Button variant="quiet" label={t('messages.showOlder')} onPress={() => setCount(count + PAGE)} />
      )}
    </Section>
  );
};
