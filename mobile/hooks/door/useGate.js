import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { toast } from '@/components/ui/Toast';
import { chooseDay } from '@/lib/door/choose-day';
import { keys, queryClient } from '@/lib/remote/query-client';
import { useDays } from '@/hooks/days/useDays';
import { prefer } from '@/lib/shell/preferences';
import { languageOf } from '@/lib/words';
import { useDoor } from './useDoor';
import { useEvent, useRememberEvent } from '@/hooks/events/useEvents';

const NOTE_EVERY_MS = 5 * 60_000;

const lastGateOf = async (door, eventId) => (await door.gates.load()).find(({ id }) => id === eventId) ?? null;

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
    queryFn: () => lastGateOf(door, eventId),
    networkMode: 'always',
    gcTime: 0,
  });
  return days && !isPending ? chooseDay(days, last, door.now()) : undefined;
}

/** Makes this the event that the app opens on, in its language, and saves a scanner's other days so that they can switch offline. */
export function useKeepGate({ event, isHost, days }, dayId, { phase, language }) {
  const door = useDoor();
  const eventId = phase === 'ready' ? event?.id : undefined;
  useRememberEvent(eventId);

  useEffect(() => void (language && prefer('doorLanguage', language)), [language]);

  useEffect(() => {
    if (eventId && !isHost) days?.forEach(({ id }) => id !== dayId && door.prepare(id));
  }, [door, eventId, isHost, days, dayId]);

  // The lists of events and days are behind then, and would lead back to this door.
  useEffect(() => void (phase === 'gone' && queryClient.invalidateQueries()), [phase]);
}

/** Once this door `isGone` and the list of days agrees, goes on with `onSwitch(dayId)` to one that is still theirs. */
export function useOwnDoor({ days = [] }, dayId, isGone, onSwitch) {
  const { t } = useTranslation();
  const door = useDoor();
  const isMoved = isGone && days.length > 0 && !days.some(({ id }) => id === dayId);
  const move = useEffectEvent(() => {
    const ownId = chooseDay(days, null, door.now());
    const own = days.find(({ id }) => id === ownId);
    toast(t('door.gone.moved', { day: dayName(own, languageOf(t)) }), 'warn');
    onSwitch(ownId);
  });
  useEffect(() => void (isMoved && move()), [isMoved]);
}

/**
 * Notes that this day's door is being kept, while it `isKept`. A scanner who comes back to it after a long break, as to
 * a tab left open since the kitchen party, is sent on with `onSwitch(dayId)` if another of their days is nearer.
 */
export function useShift({ event, isHost, days }, dayId, isKept, onSwitch) {
  const door = useDoor();
  const eventId = isKept && days ? event?.id : undefined;
  const note = useEffectEvent(() => door.gates.save({ id: eventId, dayId, openedAt: door.now() }));
  const resume = useEffectEvent((last) => {
    const due = !isHost && last?.dayId === dayId ? chooseDay(days, last, door.now()) : dayId;
    if (due && due !== dayId) onSwitch(due);
    else note();
  });

  useEffect(() => {
    if (!eventId) return;
    let isCurrent = true;
    const check = () => lastGateOf(door, eventId).then((last) => isCurrent && resume(last));
    check();
    const timer = setInterval(check, NOTE_EVERY_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [door, eventId, dayId]);
}
