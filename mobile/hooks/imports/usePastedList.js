import { useMemo, useState } from 'react';
import { ALREADY_LISTED } from '@karibu/rules/schemas.js';
import { useGuests } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { settled } from '@/lib/imports/paste-columns';
import { sortPaste, textOfRows } from '@/lib/imports/paste-preview';
import { useImportGuests } from './useImportGuests';
import { usePastedLines } from './usePastedLines';

const NOBODY = [];

/**
 * The paste box: its `text`, its `table` and the `unsure` columns of it, and its rows as `sortPaste` sorts them.
 * `choose` takes the host's word on the columns. After `add()`, only the faults stay in the box.
 */
export function usePastedList({ country }, dayId) {
  const [text, setText] = useState('');
  const [chosen, choose] = useState(null);
  const [attempt, setAttempt] = useState(null);
  const [last, setLast] = useState({ added: null, leftover: '', refusals: new Map() });
  const { mutate, isPending, error } = useImportGuests(dayId);
  const { rows, table, isTooLong, isSlow, isBehind } = usePastedLines(text, chosen, {
    country,
    practice: usePractice(),
  });
  const stored = useGuests(dayId).data ?? NOBODY;
  // Until its answer comes, the guests that this very paste added are no repeats.
  const listed = attempt?.text === text ? attempt.listed : stored;
  const sorted = useMemo(() => sortPaste(rows, listed, last.refusals), [rows, listed, last]);

  function keepFaults({ added, rejected }) {
    const reasons = new Map(rejected.map(({ line, message }) => [line, message]));
    const isRefused = ({ line }) => reasons.has(line) && reasons.get(line) !== ALREADY_LISTED;
    const refused = sorted.ready.filter(isRefused);
    const leftover = textOfRows([...sorted.faults, ...refused].sort((a, b) => a.line - b.line));
    // A few faulty rows are too little to judge the columns by again.
    if (table && !table.isPlainList) choose(settled(table));
    setText(leftover);
    setAttempt(null);
    const kept = [...refused, ...sorted.faults.filter(({ dependsOnPlace }) => dependsOnPlace)];
    setLast({ added, leftover, refusals: new Map(kept.map((row) => [row.text, reasons.get(row.line)])) });
  }

  function add() {
    if (isBehind) return;
    setAttempt({ text, listed });
    mutate({ text, ...(table?.isChosen && { columns: settled(table).roles }) }, { onSuccess: keepFaults });
  }

  const isAllListed = sorted.repeats.length > 0 && sorted.ready.length + sorted.faults.length === 0;
  return {
    ...sorted,
    text,
    setText,
    table,
    unsure: table?.columns.filter(({ isUnsure }) => isUnsure) ?? [],
    choose,
    isTooLong,
    isReading: isSlow,
    isAllListed,
    added: last.added,
    isComplete: last.added !== null && last.leftover === '',
    isDirty: text.trim() !== '' && text !== last.leftover && !isAllListed,
    busy: isPending,
    error,
    add,
  };
}
