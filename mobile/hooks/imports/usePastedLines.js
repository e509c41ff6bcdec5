import { useEffect, useMemo, useState } from 'react';
import { createPasteReader, runSteps } from '@karibu/rules/paste/list.js';

const SLICE_MS = 40;
const NOTHING = { text: '', rows: [], tables: [], isSlow: false };

/**
 * The last reading that came to its end: `{rows, tables, refusal}`, which `isBehind` until it is of this `text` and
 * these `answers`. Thousands of lines would freeze a phone, so they are read in slices, while `isSlow`.
 */
export function usePastedLines(text, answers, { country, practice }) {
  const reader = useMemo(() => createPasteReader({ country, practice }), [country, practice]);
  const [read, setRead] = useState(NOTHING);

  useEffect(() => {
    const steps = reader(text, { rolesOf: (shape) => answers.roles.get(shape), sizes: answers.sizes });
    let timer = setTimeout(readSlice);
    function readSlice() {
      const { done, value } = runSteps(steps, SLICE_MS);
      if (done) return setRead({ ...value, text, answers, isSlow: false });
      setRead((last) => (last.isSlow ? last : { ...last, isSlow: true }));
      timer = setTimeout(readSlice);
    }
    return () => clearTimeout(timer);
  }, [text, answers, reader]);

  return { ...read, isBehind: read.text !== text || read.answers !== answers };
}
