import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { apiWith } from '@/lib/remote/api';
import { randomId } from '@/lib/remote/random-id';

const FIRST_TRY_STANDS = 'Your first try went through, without what you changed since. Check it before you try again.';

/**
 * A mutation that is safe to try again. `send(variables, api)` gets an `api` that carries an Idempotency-Key, which
 * stays the same until Karibu has said what became of it. The other options are `useMutation`'s.
 */
export function useSave({ send, ...options }) {
  const key = useRef(null);

  async function mutationFn(variables) {
    key.current ??= randomId();
    try {
      const answer = await send(variables, apiWith({ 'Idempotency-Key': key.current }));
      key.current = null;
      return answer;
    } catch (error) {
      // A server that failed may have saved first.
      if (error.status < 500) key.current = null;
      if (error.code === 'key_reused') error.message = FIRST_TRY_STANDS;
      if (error.refused === false) error.message += ' Nothing will be done twice.';
      throw error;
    }
  }
  return useMutation({ mutationFn, ...options });
}
