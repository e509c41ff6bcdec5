import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DoorFrame } from '@/components/door/DoorFrame';
import { DoorNotices } from '@/components/door/DoorNotices';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useDayToOpen, useGate } from '@/hooks/door/useGate';
import { dayPath } from '@/lib/shell/routes';

/** Finds the day whose door to open, without waiting for the network when one is saved. */
const ChooseDoorScreen = () => {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams();
  const gate = useGate(eventId);
  const { days, daysQuery } = gate;
  const dayId = useDayToOpen(eventId, days);

  if (daysQuery.error?.status === 404) return <Redirect href="/events" />;
  if (dayId) return <Redirect href={dayPath({ eventId, id: dayId }, 'door')} />;

  const noDays = (
    <EmptyState icon="calendar-outline" title={t('door.noDay.title')} message={t('door.noDay.message')}>
      <Button label={t('door.noDay.again')} icon="refresh" busy={daysQuery.isFetching} onPress={daysQuery.refetch} />
    </EmptyState>
  );
  return (
    <DoorFrame title={t('door.title')} params={{ eventId }} gate={gate}>
      <DoorNotices />
      <QueryState query={daysQuery} skeleton={<CardsSkeleton />} empty={noDays}>
        {() => <CardsSkeleton />}
      </QueryState>
    </DoorFrame>
  );
};

export default ChooseDoorScreen;
