import { Redirect } from 'expo-router';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDays } from '@/hooks/useDays';
import { useEvent } from '@/hooks/useEvents';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { eventPath } from '@/lib/routes';

const Waiting = ({ query }) => (
  <Screen title="Karibu" back="/events">
    <QueryState query={query} skeleton={<CardsSkeleton />}>
      {() => <CardsSkeleton />}
    </QueryState>
  </Screen>
);

// A saved list may only be behind, so nothing counts as gone while the server is being asked.
const isSettled = (query) => query.data !== undefined && !query.isFetching;

/** Loads the event and day of the address for `useWorkspace`, and sends those who may not see them elsewhere. */
export const WorkspaceGate = ({ eventId, dayId, children }) => {
  const eventQuery = useEvent(eventId);
  const daysQuery = useDays(eventId);
  const [event, days] = [eventQuery.data, daysQuery.data];
  const day = days?.find(({ id }) => id === dayId);

  if (!event) return isSettled(eventQuery) ? <Redirect href="/events" /> : <Waiting query={eventQuery} />;
  if (event.role === 'scanner') return <Redirect href={eventPath(eventId, 'door')} />;
  if (!days || (dayId && !day)) {
    return isSettled(daysQuery) ? <Redirect href={eventPath(eventId)} /> : <Waiting query={daysQuery} />;
  }
  return <WorkspaceContext value={{ event, days, day }}>{children}</WorkspaceContext>;
};
