import { useEffect } from 'react';
import { toast } from '@/components/ui/Toast';
import { goBack } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';

/** Returns to `guestList` once an import `isComplete`, and says how many were `added`. */
export function useLeaveOnceAdded(guestList, { isComplete, added }) {
  useEffect(() => {
    if (!isComplete) return;
    goBack(guestList);
    toast(`${countOf(added, 'guest')} added`);
  }, [isComplete, added, guestList]);
}
