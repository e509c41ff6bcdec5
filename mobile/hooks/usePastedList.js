import { useDeferredValue, useMemo, useState } from 'react';
import { LIMITS } from '@karibu/rules/limits.js';
import { isEmptyLine, readPastedList, splitLines } from '@karibu/rules/pasted-list.js';
import { ALREADY_LISTED } from '@karibu/rules/schemas.js';
import { formatCount } from '@/lib/words';
import { usePractice } from './useHealth';
import { useImportGuests, useListedPhones } from './useImportGuests';

const TOO_MANY = `Paste at most ${formatCount(LIMITS.importRows)} lines at a time.`;

/** `reasons` holds the server's refusals by the text of their line, so that they follow the line through edits. */
function preview(text, phoneOptions, listedPhones, reasons) {
  const lines = splitLines(text);
  if (lines.filter((line) => !isEmptyLine(line)).length > LIMITS.importRows) {
    return { ready: [], leftOut: [], problem: TOO_MANY };
  }
  const { guests, rejected } = readPastedList(text, phoneOptions);
  const [ready, taken] = [[], new Set(listedPhones)];
  for (const guest of guests) {
    const message = taken.has(guest.phone) ? ALREADY_LISTED : reasons.get(lines[guest.line - 1]);
    taken.add(guest.phone);
    if (message) rejected.push({ line: guest.line, message });
    else ready.push(guest);
  }
  const leftOut = rejected.map((row) => ({ ...row, text: lines[row.line - 1] }));
  return { ready, leftOut: leftOut.sort((a, b) => a.line - b.line) };
}

/** The paste box: its `text`, who is `ready` and what is `leftOut`. After `add()`, only what was left out stays. */
export function usePastedList({ country }, dayId) {
  const practice = usePractice();
  const listedPhones = useListedPhones(dayId);
  const [text, setText] = useState('');
  const [last, setLast] = useState({ added: null, leftover: '', reasons: new Map() });
  const { mutate, isPending, error } = useImportGuests(dayId);
  const settledText = useDeferredValue(text);
  const read = useMemo(
    () => preview(settledText, { country, practice }, listedPhones, last.reasons),
    [settledText, country, practice, listedPhones, last],
  );

  function keepLeftovers({ added, rejected }) {
    const lines = splitLines(text);
    const leftOut = rejected.map(({ line, message }) => [lines[line - 1], message]);
    const leftover = leftOut.map(([content]) => content).join('\n');
    setText(leftover);
    setLast({ added, leftover, reasons: new Map(leftOut) });
  }

  return {
    ...read,
    text,
    setText,
    added: last.added,
    isComplete: last.added !== null && last.leftover === '',
    isDirty: text.trim() !== '' && text !== last.leftover,
    busy: isPending,
    error,
    add: () => mutate({ text }, { onSuccess: keepLeftovers }),
  };
}
