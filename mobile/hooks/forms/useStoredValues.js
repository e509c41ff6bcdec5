import { useEffect, useRef } from 'react';

const KEEP_THE_REST = { keepFieldsRef: true, keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true };

const differing = (values, others) =>
  Object.keys(values).filter((name) => JSON.stringify(values[name]) !== JSON.stringify(others[name]));

/**
 * Has the untouched fields of `form` follow `stored`, the row as it is now.
 * - `edited()` names the fields that differ from it.
 * - `takeClashes()` gives, once, `[name, stored value]` for each of those that someone else changed meanwhile.
 * - `settle(values)` takes those values as stored, after a save.
 */
export function useStoredValues({ getValues, reset, setValue }, stored) {
  const untouched = useRef(stored);
  const clashing = useRef([]);

  const storedText = JSON.stringify(stored);
  useEffect(() => {
    if (storedText === JSON.stringify(untouched.current)) return;
    const [typed, before, now] = [getValues(), untouched.current, JSON.parse(storedText)];
    const edits = differing(typed, before).map((name) => [name, typed[name]]);
    clashing.current.push(...differing(now, before).filter((name) => edits.some(([edited]) => edited === name)));
    untouched.current = now;
    reset(now, KEEP_THE_REST);
    for (const [name, value] of edits) setValue(name, value, { shouldDirty: true });
  }, [storedText, getValues, reset, setValue]);

  const edited = () => differing(getValues(), untouched.current);
  return {
    edited,
    takeClashes() {
      const names = edited().filter((name) => clashing.current.includes(name));
      clashing.current = [];
      return names.map((name) => [name, untouched.current[name]]);
    },
    settle(values) {
      untouched.current = values;
      clashing.current = [];
    },
  };
}
