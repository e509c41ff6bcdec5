import { router } from 'expo-router';
import { DeletedEvents } from '@/components/events/DeletedEvents';
import { EventCard } from '@/components/events/EventCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvents } from '@/hooks/events/useEvents';
import { useUser } from '@/hooks/account/useUser';
import { eventPath, startAt } from '@/lib/shell/routes';

const CreateButton = () => <Button label="Create event" icon="add" onPress={() => router.push('/events/new')} />;

const NoEvents = () => (
  <EmptyState
    icon="heart"
    title="No events yet"
    message="Create your celebration, or ask its host to add your number to their team."
  >
    <CreateButton />
  </EmptyState>
);

const EventSwitcherScreen = () => {
  const query = useEvents();
  const lastEventId = useUser()?.lastEventId;
  const canReturn = query.data?.some(({ id }) => id === lastEventId);
  return (
    <Screen
      title="Your events"
      back={Boolean(canReturn) && eventPath(lastEventId)}
      query={query}
      actions={<IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />}
      footer={query.data?.length > 0 && <CreateButton />}
    >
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
