import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { apiWith } from '@/lib/remote/api';
import { randomId } from '@/lib/remote/random-id';

/**
 * A mutation that is safe to try again. `send(variables, api)` gets an `api` that carries an Idempotency-Key, which
 * stays the same until Karibu has said what became of it. The other options are `useMutation`'s.
 */
export function useSave({ send, ...options }) {
  const key = useRef(null);

  async function mutationFn(variables) {
    const followsDoubt = Boolean(key.current);
    key.current ??= randomId();
    try {
      const answer = await send(variables, apiWith({ 'Idempotency-Key': key.current }));
      key.current = null;
      return answer;
    } catch (error) {
      // A server that failed may have saved first, and the refusal of a field says nothing of an earlier try.
      const isInDoubt = !(error.status < 500) || (followsDoubt && Boolean(error.field));
      if (!isInDoubt) key.current = null;
      if (error.code === 'key_reused') error.message = 'account.forms.firstTryStands';
      if (error.code === 'unreachable') error.message = 'account.forms.unreachable';
      throw error;
    }
  }
  return useMutation({ mutationFn, ...options });
}
