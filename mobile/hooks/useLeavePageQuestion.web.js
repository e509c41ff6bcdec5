import { useEffect } from 'react';

/** Has the browser ask before the page is closed or reloaded, while `active`. */
export function useLeavePageQuestion(active) {
  useEffect(() => {
    if (!active) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
}
