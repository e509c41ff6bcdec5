import { useEffect } from 'react';
import { toast } from '@/components/ui/Toast';
import { goBack } from '@/lib/shell/routes';

/** Returns to `guestList` once an import is complete, which is when there is a `message` to say so. */
export function useLeaveOnceSaved(guestList, message) {
  useEffect(() => {
    if (!message) return;
    goBack(guestList);
    toast(message);
  }, [message, guestList]);
}
