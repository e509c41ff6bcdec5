import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSave } from '@/hooks/remote/useSave';
import { inParts, outcomeOf, rowOf } from '@/lib/guests/copying';
import { refreshDay } from '@/lib/remote/query-client';

const IMPORT_TIMEOUT_MS = 60_000;

/**
 * A mutation that puts `guests` on a day's list → `outcomeOf`, which is also there as `soFar`. After a failure it goes
 * on where it stopped. It runs to its end, and calls the `useMutation` `options`, even when its sheet has been closed.
 */
export function useCopyGuests(dayId, guests, options) {
  const parts = useMemo(() => inParts(guests), [guests]);
  const [answers, setAnswers] = useState([]);
  const importPart = useSave({
    send: (part, api) =>
      api.post(`/days/${dayId}/guests/import`, { guests: part.map(rowOf) }, { timeout: IMPORT_TIMEOUT_MS }),
    // An import whose answer was lost may still have been saved.
    onSettled: () => refreshDay(dayId),
  });

  async function mutationFn() {
    let answered = answers;
    for (const part of parts.slice(answers.length)) {
      answered = [...answered, await importPart.mutateAsync(part)];
      setAnswers(answered);
    }
    return outcomeOf(parts, answered);
  }
  return { ...useMutation({ mutationFn, ...options }), soFar: outcomeOf(parts, answers) };
}
