import { useWording } from '@/hooks/door/useWording';
import { useWorkspace } from '@/hooks/events/useWorkspace';

/** `useWording` on a host's screen, whose event is loaded. */
export const useVenueWording = () => useWording(useWorkspace().event.timeZone);
