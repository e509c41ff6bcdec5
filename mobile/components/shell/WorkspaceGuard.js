import { Redirect } from 'expo-router';
import { useDays } from '@/hooks/days/useDays';
import { useEvent } from '@/hooks/events/useEvents';
import { WorkspaceContext } from '@/hooks/events/useWorkspace';
import { eventPath } from '@/lib/shell/routes';
import { isSettled, WaitingScreen } from './WaitingScreen';

/** Loads the event and day of the address for `useWorkspace`, and sends those who may not see them elsewhere. */
export const WorkspaceGuard = ({ eventId, dayId, children }) => {
  const eventQuery = useEvent(eventId);
  const daysQuery = useDays(eventId);
  const [event, days] = [eventQuery.data, daysQuery.data];
  const day = days?.find(({ id }) => id === dayId);

  if (!event) return isSettled(eventQuery) ? <Redirect href="/events" /> : <WaitingScreen query={eventQuery} />;
  if (event.role === 'scanner') return <Redirect href={eventPath(eventId, 'door')} />;
  if (!days || (dayId && !day)) {
    return isSettled(daysQuery) ? <Redirect href={eventPath(eventId)} /> : <WaitingScreen query={daysQuery} />;
  }
  return <WorkspaceContext value={{ event, days, day }}>{children}</WorkspaceContext>;
};
