import { useRef, useState } from 'react';
import { BETWEEN_SHEETS_MS } from '@/components/ui/Sheet';

/**
 * The one sheet that a screen has up → `{sheet, show, close}`. `show(element)` takes the place of any other. It stands
 * with the screen and not in a row, since a row leaves its list as soon as its sheet has done its work.
 */
export function useOneSheet() {
  const [sheet, setSheet] = useState(null);
  const isUp = useRef(false);

  function put(element) {
    isUp.current = Boolean(element);
    setSheet(element);
  }
  function show(element) {
    if (!isUp.current) return put(element);
    put(null);
    setTimeout(put, BETWEEN_SHEETS_MS, element);
  }
  return { sheet, show, close: () => put(null) };
}
