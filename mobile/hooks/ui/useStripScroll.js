import { useEffect, useRef } from 'react';

// Some of the item before stays in view, to show that the strip goes on.
const LEAD = 96;

/** Keeps the `chosen` item of a sideways strip in view → the `ScrollView`'s ref, and each item's `onLayout`. */
export function useStripScroll(chosen) {
  const strip = useRef(null);
  const offsets = useRef({});
  const reveal = (item) => strip.current?.scrollTo({ x: Math.max(0, (offsets.current[item] ?? 0) - LEAD) });
  useEffect(() => reveal(chosen), [chosen]);

  const onLayoutOf =
    (item) =>
    ({ nativeEvent }) => {
      offsets.current[item] = nativeEvent.layout.x;
      if (item === chosen) reveal(item);
    };
  return [strip, onLayoutOf];
}
