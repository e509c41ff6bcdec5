import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chooseDay } from '@/lib/door/choose-day';
import { keys, queryClient } from '@/lib/remote/query-client';
import { useDays } from '@/hooks/days/useDays';
import { useDoor } from './useDoor';
import { useEvent, useRememberEvent } from '@/hooks/events/useEvents';

/** What the door's screens show of an event. They work without any of it. */
export function useGate(eventId) {
  const daysQuery = useDays(eventId, { enabled: Boolean(eventId) });
  const event = useEvent(eventId).data;
  return { event, isHost: Boolean(event) && event.role !== 'scanner', days: daysQuery.data, daysQuery };
}

/** The id of the one of `days` whose door to open, once that is known. */
export function useDayToOpen(eventId, days) {
  const door = useDoor();
  const { data: last, isPending } = useQuery({
    queryKey: keys.event(eventId, 'last-gate'),
    queryFn: async () => (await door.gates.load()).find(({ id }) => id === eventId) ?? null,
    networkMode: 'always',
    gcTime: 0,
  });
  return days && !isPending ? chooseDay(days, last, door.now()) : undefined;
}

/** Makes this the gate that the app opens on, and saves a scanner's other days so that they can switch offline. */
export function useKeepGate({ event, isHost, days }, dayId, phase) {
  const door = useDoor();
  const eventId = phase === 'ready' ? event?.id : undefined;
  useRememberEvent(eventId);

  useEffect(() => {
    if (eventId) door.gates.save({ id: eventId, dayId, openedAt: door.now() });
  }, [door, eventId, dayId]);

  useEffect(() => {
    if (eventId && !isHost) days?.forEach(({ id }) => id !== dayId && door.refresh(id));
  }, [door, eventId, isHost, days, dayId]);

  // The lists of events and days are behind then, and would lead back to this door.
  useEffect(() => void (phase === 'gone' && queryClient.invalidateQueries()), [phase]);
}
