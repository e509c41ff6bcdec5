import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/lib/shell/double-tap';

/** Whether what `key` stands for came up too lately to have been read, so that a tap now was meant for something else. */
export function useIsNew(key) {
  const [readKey, setReadKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return Boolean(key) && key !== readKey;
}
