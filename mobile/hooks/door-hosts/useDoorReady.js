import { useEffect } from 'react';
import { useDoor } from '@/hooks/door/useDoor';

/** Keeps the day's roster saved as new as `guests`, so that a host who loses the signal can still open the door. */
export function useDoorReady(dayId, guests) {
  const door = useDoor();
  useEffect(() => void (guests?.length > 0 && door.prepare(dayId)), [door, dayId, guests]);
}
