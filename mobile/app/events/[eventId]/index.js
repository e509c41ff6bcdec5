import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Counts, CountsSkeleton } from '@/components/dashboard/Counts';
import { DayCard } from '@/components/dashboard/DayCard';
import { DayLinks, DayShortcuts } from '@/components/dashboard/DayLinks';
import { DayTabs } from '@/components/dashboard/DayTabs';
import { CardImageRetry } from '@/components/events/CardImageRetry';
import { NotReachedCard } from '@/components/messages/NotReachedCard';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/days/useDays';
import { useRememberEvent } from '@/hooks/events/useEvents';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { openingDay } from '@/lib/days/day-progress';
import { eventPath } from '@/lib/shell/routes';

const TopActions = () => (
  <>
    <IconButton icon="swap-horizontal" label="Switch event" onPress={() => router.push('/events')} />
    <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
  </>
);

const DashboardScreen = () => {
  const { event, days } = useWorkspace();
  const params = useLocalSearchParams();
  // Chosen once, so that moving the day's date does not change the tab.
  const [openingId] = useState(() => openingDay(days, event.timeZone, Date.now()).id);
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
        days={days}
        chosenId={day.id}
        onChoose={(dayId) => router.setParams({ day: dayId })}
        onAdd={() => router.push(eventPath(event.id, 'new-day'))}
      >
        <ScrollBody>
          <CardImageRetry event={event} />
          <UnfinishedSendCard eventId={event.id} dayId={day.id} />
          <DayCard event={event} day={day} summary={summary.data} />
          <DayShortcuts day={day} />
          <NotReachedCard eventId={event.id} dayId={day.id} />
          <QueryState query={summary} skeleton={<CountsSkeleton />}>
            {(figures) => <Counts day={day} summary={figures} />}
          </QueryState>
          <DayLinks day={day} />
        </ScrollBody>
      </DayTabs>
    </Screen>
  );
};

export default DashboardScreen;
