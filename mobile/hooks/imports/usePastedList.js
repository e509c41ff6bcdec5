import { useMemo, useState } from 'react';
import { LIMITS } from '@karibu/rules/limits.js';
import { isEmptyLine, splitLines } from '@karibu/rules/pasted-list.js';
import { ALREADY_LISTED } from '@karibu/rules/schemas.js';
import { formatCount } from '@/lib/words';
import { usePractice } from '@/hooks/remote/usePractice';
import { useImportGuests, useListedPhones } from './useImportGuests';
import { usePastedLines } from './usePastedLines';

const TOO_MANY = `Paste at most ${formatCount(LIMITS.importRows)} lines at a time.`;

/** `reasons` holds the server's refusals by the text of their line, so that they follow the line through edits. */
function preview({ text, results }, listedPhones, reasons) {
  const [lines, taken] = [splitLines(text), new Set(listedPhones)];
  const [ready, leftOut] = [[], []];
  for (const [index, { guest, error } = {}] of results.entries()) {
    if (!guest && !error) continue;
    const line = index + 1;
    const message = error ?? (taken.has(guest.phone) ? ALREADY_LISTED : reasons.get(lines[index]));
    if (guest) taken.add(guest.phone);
    if (message) leftOut.push({ line, message, text: lines[index] });
    else ready.push({ line, ...guest });
  }
  return { ready, leftOut };
}

const isTooLong = (text) => splitLines(text).filter((line) => !isEmptyLine(line)).length > LIMITS.importRows;

/** The paste box: its `text`, who is `ready` and what is `leftOut`. After `add()`, only what was left out stays. */
export function usePastedList({ country }, dayId) {
  const practice = usePractice();
  const listedPhones = useListedPhones(dayId);
  const [text, setText] = useState('');
  const [last, setLast] = useState({ added: null, leftover: '', reasons: new Map() });
  const { mutate, isPending, error } = useImportGuests(dayId);
  const problem = useMemo(() => isTooLong(text) && TOO_MANY, [text]);
  const read = usePastedLines(problem ? '' : text, { country, practice });
  const sorted = useMemo(() => preview(read, listedPhones, last.reasons), [read, listedPhones, last]);

  function keepLeftovers({ added, rejected }) {
    const lines = splitLines(text);
    const leftOut = rejected.map(({ line, message }) => [lines[line - 1], message]);
    const leftover = leftOut.map(([content]) => content).join('\n');
    setText(leftover);
    setLast({ added, leftover, reasons: new Map(leftOut) });
  }

  return {
    ...sorted,
    problem,
    isReading: read.isReading,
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
