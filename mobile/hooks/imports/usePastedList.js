import { useMemo, useState } from 'react';
import { useGuests } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { columnQuestionOf } from '@/lib/imports/paste-columns';
import { sizeQuestionOf, sortPaste } from '@/lib/imports/paste-preview';
import { useImportGuests } from './useImportGuests';
import { usePasteDraft } from './usePasteDraft';
import { usePastedLines } from './usePastedLines';

const NOBODY = [];
const NO_REFUSALS = new Map();

/**
 * The paste box: its draft (`usePasteDraft`), its rows as `sortPaste` sorts them, and the questions that are open.
 * `add()` and `update()` save the guests as the preview shows them. `saved` is `{added, updated, isComplete}` after
 * that, until the text changes.
 */
export function usePastedList({ country }, dayId) {
  const draft = usePasteDraft();
  const { text, answers, corrections } = draft;
  const { rows, tables, refusal, isSlow, isBehind } = usePastedLines(text, answers, {
    country,
    practice: usePractice(),
  });
  const { mutate, isPending, error } = useImportGuests(dayId);
  const [attempt, setAttempt] = useState(null);
  const [last, setLast] = useState(null);
  const saved = last?.text === text ? last : null;
  const stored = useGuests(dayId).data ?? NOBODY;
  // Until its answer comes, the guests that this very paste added are no repeats.
  const listed = attempt?.text === text ? attempt.listed : stored;
  const refusals = saved?.refusals ?? NO_REFUSALS;
  const sorted = useMemo(() => sortPaste(rows, listed, corrections, refusals), [rows, listed, corrections, refusals]);
  const toFix = sorted.faults.length + sorted.phoneless.length;
  const toSave = sorted.ready.length + sorted.differing.length;

  function save(sent, update) {
    if (isBehind) return;
    setAttempt({ text, listed });
    function onSuccess({ added, updated, rejected }) {
      // A guest whom a teammate has just added shows as such once the list is read again.
      const refused = rejected.filter(({ holder }) => !holder);
      const reasons = new Map(refused.map(({ line, message }) => [sent[line - 1].text, message]));
      const isComplete = toFix === 0 && toSave === sent.length && rejected.length === 0;
      setAttempt(null);
      setLast({ text, added, updated, isComplete, refusals: reasons });
    }
    mutate({ guests: sent.map(({ guest }) => guest), update }, { onSuccess });
  }

  const isAllListed = sorted.repeats.length > 0 && toFix + toSave === 0;
  return {
    ...draft,
    sorted,
    tables,
    refusal,
    columnQuestion: columnQuestionOf(tables),
    sizeQuestion: sizeQuestionOf(sorted.faults),
    toFix,
    saved,
    isAllListed,
    isDirty: text.trim() !== '' && !isAllListed && !saved?.isComplete && !(saved && toSave === 0),
    isReading: isSlow,
    busy: isPending,
    error,
    add: () => save(sorted.ready, false),
    update: () => save(sorted.differing, true),
  };
}
