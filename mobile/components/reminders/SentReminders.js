import { useState } from 'react';
import { View } from 'react-native';
import { SendRow } from '@/components/messages/SendRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TimelineStop } from './Timeline';

const PAGE = 10;

export const SentReminders = ({ event, day, sent }) => {
  const [count, setCount] = useState(PAGE);
  const shown = sent.slice(0, count);
  return (
    <Section title="Sent">
      <View>
        {shown.map((send, index) => (
          <TimelineStop key={send.id} mark="sent" isLast={index === shown.length - 1}>
            <RowGroup>
              <SendRow event={event} day={day} send={send} />
            </RowGroup>
          </TimelineStop>
        ))}
      </View>
      {sent.length > count && <Button variant="quiet" label="Show older" onPress={() => setCount(count + PAGE)} />}
    </Section>
  );
};
