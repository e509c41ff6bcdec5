import { useRef } from 'react';
import { ALREADY_LISTED } from '@karibu/rules/schemas.js';
import { useImportGuests } from '@/hooks/imports/useImportGuests';

// With the longest notes, this many still fit in one request.
const GUESTS_AT_A_TIME = 400;

/** `copy(onCopied)` imports `guests` into a day, then gives `{added, repeats, refused}`. After a failure it goes on. */
export function useCopyGuests(dayId, guests) {
  const { mutate, isPending, error } = useImportGuests(dayId);
  const answers = useRef([]);

  function copy(onCopied) {
    const part = guests.slice(answers.current.length * GUESTS_AT_A_TIME).slice(0, GUESTS_AT_A_TIME);
    if (part.length > 0) {
      const rows = part.map(({ name, phone, partySize, notes }) => ({ name, phone, partySize, notes }));
      const onSuccess = (answer) => {
        answers.current.push(answer);
        copy(onCopied);
      };
      return mutate({ guests: rows }, { onSuccess });
    }
    const rejected = answers.current.flatMap((answer) => answer.rejected);
    const refused = rejected.filter(({ message }) => message !== ALREADY_LISTED);
    onCopied({ added: guests.length - rejected.length, repeats: rejected.length - refused.length, refused });
  }
  return { copy, busy: isPending, error };
}
