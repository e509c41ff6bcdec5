import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useImportGuests } from '@/hooks/imports/useImportGuests';
import { inParts, outcomeOf, rowOf } from '@/lib/guests/copying';

/**
 * A mutation that puts `guests` on a day's list → `outcomeOf`, which is also there as `soFar`. After a failure it goes
 * on where it stopped. It runs to its end, and calls the `useMutation` `options`, even when its sheet has been closed.
 */
export function useCopyGuests(dayId, guests, options) {
  const parts = useMemo(() => inParts(guests), [guests]);
  const [answers, setAnswers] = useState([]);
  const importPart = useImportGuests(dayId);

  async function mutationFn() {
    let answered = answers;
    for (const part of parts.slice(answers.length)) {
      answered = [...answered, await importPart.mutateAsync({ guests: part.map(rowOf) })];
      setAnswers(answered);
    }
    return outcomeOf(parts, answered);
  }
  return { ...useMutation({ mutationFn, ...options }), soFar: outcomeOf(parts, answers) };
}
