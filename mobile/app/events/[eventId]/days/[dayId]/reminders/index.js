import { router } from 'expo-router';
import { View } from 'react-native';
import { ReminderPlan } from '@/components/reminders/ReminderPlan';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSends } from '@/hooks/messages/useSends';
import { sendPath } from '@/lib/shell/routes';

const RemindersScreen = () => {
  const { event, day } = useWorkspace();
  const query = useSends(day.id);
  const write = (options) => router.push(sendPath(day, 'reminder', options));
  const footer = (
    <View className="flex-row gap-2.5">
      <Button label="Plan one" variant="secondary" className="grow" onPress={() => write({ when: 'later' })} />
      <Button label="Send a reminder" variant="secondary" className="shrink grow" onPress={() => write()} />
    </View>
  );
  return (
    <Screen title="Reminders" subtitle={day.label} query={query} footer={footer}>
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {(sends) => <ReminderPlan event={event} day={day} sends={sends} />}
      </QueryState>
    </Screen>
  );
};

export default RemindersScreen;
