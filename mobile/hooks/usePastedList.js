import { useDeferredValue, useMemo, useState } from 'react';
import { LIMITS } from '@karibu/rules/limits.js';
import { isEmptyLine, readPastedList, splitLines } from '@karibu/rules/pasted-list.js';
import { formatCount } from '@/lib/words';
import { usePractice } from './useHealth';
import { useImportGuests } from './useImportGuests';

const TOO_MANY = `Paste at most ${formatCount(LIMITS.importRows)} lines at a time.`;

/** `reasons` holds the server's refusals by the text of their line, so that they follow the line through edits. */
function preview(text, phoneOptions, reasons) {
  const lines = splitLines(text);
  if (lines.filter((line) => !isEmptyLine(line)).length > LIMITS.importRows) {
    return { ready: [], leftOut: [], problem: TOO_MANY };
  }
  const { guests, rejected } = readPastedList(text, phoneOptions);
  const withText = (row) => ({ ...row, text: lines[row.line - 1] });
  const readable = guests.map(withText).map((guest) => ({ ...guest, message: reasons.get(guest.text) }));
  return {
    ready: readable.filter(({ message }) => !message),
    leftOut: [...rejected.map(withText), ...readable.filter(({ message }) => message)].sort((a, b) => a.line - b.line),
  };
}

/** The paste box: its `text`, who is `ready` and what is `leftOut`. After `add()`, only what was left out stays. */
export function usePastedList({ country }, dayId) {
  const practice = usePractice();
  const [text, setText] = useState('');
  const [last, setLast] = useState({ added: null, leftover: '', reasons: new Map() });
  const { mutate, isPending, error } = useImportGuests(dayId);
  const settledText = useDeferredValue(text);
  const read = useMemo(
    () => preview(settledText, { country, practice }, last.reasons),
    [settledText, country, practice, last],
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
