import { Redirect } from 'expo-router';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { useEvents } from '@/hooks/events/useEvents';
import { useOpenedLink } from '@/hooks/account/useOpenedLink';
import { useUser } from '@/hooks/account/useUser';
import { eventPath } from '@/lib/shell/routes';

const StartScreen = () => {
  const lastEventId = useUser()?.lastEventId;
  const { data: events = [], isFetching } = useEvents();
  const link = useOpenedLink();

  if (link) return <Redirect href={link} />;
  // The event's own screen goes on to the switcher if it is no longer the user's.
  if (lastEventId) return <Redirect href={eventPath(lastEventId)} />;
  if (isFetching) {
    return (
      <Screen title="Karibu" back={false}>
        <CardsSkeleton />
      </Screen>
    );
  }
  // A volunteer with one gate to keep has nothing to choose.
  const onlyScans = events.length === 1 && events[0].role === 'scanner';
  return <Redirect href={onlyScans ? eventPath(events[0].id) : '/events'} />;
};

export default StartScreen;
