import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayOverview } from '@/components/dashboard/DayOverview';
import { DayTabs } from '@/components/dashboard/DayTabs';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/days/useDays';
import { useRememberEvent } from '@/hooks/events/useEvents';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { currentDay, inDateOrder } from '@/lib/days/day-progress';
import { eventPath } from '@/lib/shell/routes';

const TopActions = () => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="swap-horizontal" label={t('dashboard.switchEvent')} onPress={() => router.push('/events')} />
      <IconButton icon="settings-outline" label={t('dashboard.settings')} onPress={() => router.push('/settings')} />
    </>
  );
};

const DashboardScreen = () => {
  const { event, days } = useWorkspace();
  const params = useLocalSearchParams();
  // Chosen once, so that moving the day's date does not change the tab.
  const [openingId] = useState(() => currentDay(days, event.timeZone, Date.now()).id);
  const day = days.find(({ id }) => id === (params.day ?? openingId)) ?? days[0];
  const summary = useSummary(day.id);
  useRememberEvent(event.id);

  return (
    <Screen
      title={event.title}
      back={false}
      actions={<TopActions />}
      query={summary}
      scroll={false}
      bottomInset={false}
    >
      <DayTabs
        days={inDateOrder(days)}
        chosenId={day.id}
        onChoose={(dayId) => router.setParams({ day: dayId })}
        onAdd={() => router.push(eventPath(event.id, 'new-day'))}
      >
        <ScrollBody>
          <DayOverview event={event} day={day} otherDays={days.filter((other) => other !== day)} query={summary} />
        </ScrollBody>
      </DayTabs>
    </Screen>
  );
};

export default DashboardScreen;
