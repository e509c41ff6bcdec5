import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keys, queryClient } from '@/lib/query-client';
import { useDays } from './useDays';
import { useDoor } from './useDoor';
import { useEvent, useRememberEvent } from './useEvents';

/**
 * `{event, isHost, days, last, daysQuery}` for the door's screens. What the query cache has dropped comes from `last`, the
 * record of the gate that was last open here. That is undefined while it loads, and null when there is none.
 */
export function useGate(eventId) {
  const door = useDoor();
  const daysQuery = useDays(eventId);
  const cachedEvent = useEvent(eventId).data;
  const { data: last } = useQuery({
    queryKey: keys.event(eventId, 'last-gate'),
    queryFn: async () => (await door.gates.load()).find(({ id }) => id === eventId) ?? null,
    networkMode: 'always',
    gcTime: 0,
  });
  const event = cachedEvent ?? last?.event;
  return {
    event,
    isHost: Boolean(event) && event.role !== 'scanner',
    days: daysQuery.data ?? last?.days,
    last,
    daysQuery,
  };
}

/** Makes this the gate that the app opens on, and saves a scanner's other days so that they can switch offline. */
export function useKeepGate({ event, days }, dayId, phase) {
  const door = useDoor();
  const isOwn = Boolean(event && days) && phase === 'ready';
  useRememberEvent(isOwn ? event.id : null);
  useEffect(() => {
    if (!isOwn) return;
    const { id, title, role } = event;
    const brief = days.map(({ id, eventId, label, startsAt }) => ({ id, eventId, label, startsAt }));
    door.gates.save({ id, event: { id, title, role }, days: brief, dayId, openedAt: door.now() });
    if (role === 'scanner') days.forEach((day) => day.id !== dayId && door.refresh(day.id));
  }, [door, isOwn, event, days, dayId]);

  // The lists of events and days are behind then, and would lead back to this door.
  useEffect(() => void (phase === 'gone' && queryClient.invalidateQueries()), [phase]);
}
