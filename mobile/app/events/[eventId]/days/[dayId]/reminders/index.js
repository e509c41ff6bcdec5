import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isDayOver } from '@karibu/rules/day-hours.js';
import { ReminderPlan } from '@/components/reminders/ReminderPlan';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDayName } from '@/hooks/days/useDayName';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSends } from '@/hooks/messages/useSends';
import { useNow } from '@/hooks/ui/useNow';
import { sendPath } from '@/lib/shell/routes';

const RemindersScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const query = useSends(day.id);
  const isOver = isDayOver(day, event.timeZone, useNow());
  // Where nobody kept the door, "those who came" would be nobody.
  const audience = useSummary(day.id).data?.checkedIn === 0 && isOver && 'expected';
  const label = t(isOver ? 'send.titles.thanks' : 'send.titles.reminder');
  const footer = (
    <Button
      label={label}
      icon="create-outline"
      variant="secondary"
      onPress={() => router.push(sendPath(day, 'reminder', { audience }))}
    />
  );
  return (
    <Screen title={t('reminders.title')} subtitle={useDayName(day)} query={query} footer={footer}>
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {(sends) => <ReminderPlan event={event} day={day} sends={sends} />}
      </QueryState>
    </Screen>
  );
};

export default RemindersScreen;
