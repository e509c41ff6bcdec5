import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/lib/remote/api';
import { followChanges } from '@/lib/remote/changes';
import { useSave } from '@/hooks/remote/useSave';
import { endSession, eraseUser, keepUser, startSession, useSession } from '@/lib/account/session';

const SIGN_OUT_WAIT_MS = 3_000;

/** The signed-in user, or null. */
export const useUser = () => useSession((session) => session.user);

/** Brings in what the signed-in user's teammates change, and what the user changes on another device. */
export function useUserRefresh() {
  const userId = useUser()?.id;
  useEffect(() => userId && followChanges(), [userId]);
  useQuery({
    queryKey: ['user', userId],
    enabled: Boolean(userId),
    queryFn: async () => {
      const before = useSession.getState().user;
      const user = await api.get('/me');
      // A change made here while the answer was on its way is the newer one.
      if (useSession.getState().user === before) await keepUser(user);
      return user;
    },
  });
}

/** Takes `{displayName?, lastEventId?}`. */
export const useUpdateUser = () => useSave({ send: (changes, api) => api.patch('/me', changes), onSuccess: keepUser });

async function requestCode(phone) {
  try {
    return { phone, requestId: (await api.post('/auth/code', { phone })).requestId };
  } catch (error) {
    if (!error.body?.requestId) throw error;
    return { phone, requestId: error.body.requestId, isInDoubt: true };
  }
}

/** Takes a phone → `{phone, requestId, isInDoubt}`. In doubt, the gateway gave no answer, and the code may yet come. */
export const useRequestCode = () => useMutation({ mutationFn: requestCode });

/** Takes `{phone, code, requestId}`, and signs in. */
export const useVerifyCode = () =>
  useMutation({ mutationFn: (attempt) => api.post('/auth/verify', attempt), onSuccess: startSession });

/** Signs out on this device, even when the server cannot be told. */
export const useSignOut = () =>
  useMutation({
    mutationFn: () => api.delete('/auth/token', { timeout: SIGN_OUT_WAIT_MS }).catch(() => {}),
    onSuccess: () => endSession(),
  });

export const useDeleteAccount = (user) =>
  useMutation({ mutationFn: () => api.delete('/me'), onSuccess: () => eraseUser(user) });
