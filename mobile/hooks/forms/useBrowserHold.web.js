import { useEffect } from 'react';

/** Keeps the browser on a screen while it is `unsaved`. `heldAction` is the navigation that was just stopped. */
export function useBrowserHold(unsaved, heldAction) {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  // The browser's back button comes as a reset, and has changed the address by the time it is stopped.
  useEffect(() => {
    if (heldAction?.type === 'RESET') window.history.forward();
  }, [heldAction]);
}
