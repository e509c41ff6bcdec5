import { useEffect, useMemo, useState } from 'react';
import { readGuestLine } from '@karibu/rules/pasted-line.js';
import { createLineReader, splitLines } from '@karibu/rules/pasted-list.js';

const SLICE_MS = 40;

function rememberingReader(phoneOptions) {
  const known = new Map();
  return (content) => {
    if (!known.has(content)) known.set(content, readGuestLine(content, phoneOptions));
    return known.get(content);
  };
}

/**
 * The last `text` that was read to its end, and the `results` of its lines. Thousands of lines would
 * freeze a phone, so they are read in slices while `isReading`, and after an edit only the changed ones again.
 */
export function usePastedLines(text, { country, practice }) {
  const readGuest = useMemo(() => rememberingReader({ country, practice }), [country, practice]);
  const [read, setRead] = useState({ text: '', results: [], isReading: false });

  useEffect(() => {
    const [lines, results] = [splitLines(text), []];
    const readLine = createLineReader({ country, practice }, readGuest);
    let timer = setTimeout(readSlice);
    function readSlice() {
      const endsAt = Date.now() + SLICE_MS;
      while (results.length < lines.length && Date.now() < endsAt) results.push(readLine(lines[results.length]));
      if (results.length === lines.length) return setRead({ text, results, isReading: false });
      setRead((last) => (last.isReading ? last : { ...last, isReading: true }));
      timer = setTimeout(readSlice);
    }
    return () => clearTimeout(timer);
  }, [text, country, practice, readGuest]);

  return read;
}
