import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeletedEvents } from '@/components/events/DeletedEvents';
import { EventCard } from '@/components/events/EventCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { TeamNotices } from '@/components/team/TeamNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvents } from '@/hooks/events/useEvents';
import { useUser } from '@/hooks/account/useUser';
import { eventPath, startAt } from '@/lib/shell/routes';

const CreateButton = () => {
  const { t } = useTranslation();
  return <Button label={t('events.create')} icon="add" onPress={() => router.push('/events/new')} />;
};

const NoEvents = () => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="heart" title={t('events.none.title')} message={t('events.none.message')}>
      <CreateButton />
    </EmptyState>
  );
};

const EventSwitcherScreen = () => {
  const { t } = useTranslation();
  const query = useEvents();
  const lastEventId = useUser()?.lastEventId;
  const canReturn = query.data?.some(({ id }) => id === lastEventId);
  return (
    <Screen
      title={t('events.title')}
      back={Boolean(canReturn) && eventPath(lastEventId)}
      query={query}
      actions={
        <IconButton icon="settings-outline" label={t('account.settings')} onPress={() => router.push('/settings')} />
      }
      footer={query.data?.length > 0 && <CreateButton />}
    >
      <TeamNotices />
      <PendingInvitations />
      <QueryState query={query} skeleton={<CardsSkeleton />} empty={<NoEvents />}>
        {(events) =>
          events.map((event) => (
            <EventCard
              key={event.id}
              event={event}
              current={event.id === lastEventId}
              onPress={() => startAt(eventPath(event.id))}
            />
          ))
        }
      </QueryState>
      <DeletedEvents />
    </Screen>
  );
};

export default EventSwitcherScreen;
