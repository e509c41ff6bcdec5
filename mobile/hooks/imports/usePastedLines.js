import { useEffect, useMemo, useState } from 'react';
import { createPasteReader, runSteps } from '@karibu/rules/paste/list.js';
import { shapeOf } from '@/lib/imports/paste-columns';

const SLICE_MS = 40;
const NOTHING = { text: '', chosen: null, rows: [], table: null, isTooLong: false, isSlow: false };

function* readWithChoice(read, text, chosen) {
  const result = yield* read(text, chosen?.roles);
  // What was chosen for one sheet says nothing of the next.
  return chosen && shapeOf(result.table) !== chosen.shape ? yield* read(text) : result;
}

/**
 * The last reading that came to its end: `{rows, table, isTooLong}`, which `isBehind` until it is of this `text` and
 * these `chosen` columns. Thousands of lines would freeze a phone, so they are read in slices, while `isSlow`.
 */
export function usePastedLines(text, chosen, { country, practice }) {
  const reader = useMemo(() => createPasteReader({ country, practice }), [country, practice]);
  const [read, setRead] = useState(NOTHING);

  useEffect(() => {
    const steps = readWithChoice(reader, text, chosen);
    let timer = setTimeout(readSlice);
    function readSlice() {
      const { done, value } = runSteps(steps, SLICE_MS);
      if (done) return setRead({ ...value, text, chosen, isSlow: false });
      setRead((last) => (last.isSlow ? last : { ...last, isSlow: true }));
      timer = setTimeout(readSlice);
    }
    return () => clearTimeout(timer);
  }, [text, chosen, reader]);

  return { ...read, isBehind: read.text !== text || read.chosen !== chosen };
}
