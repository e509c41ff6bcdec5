import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useNow } from '@/hooks/ui/useNow';

/** What a time at the door is told against: `{timeZone, now}`. */
export const usePlace = () => ({ timeZone: useWorkspace().event.timeZone, now: useNow() });
