import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { forgetLastOpened } from '@/lib/events/last-opened';
import { eraseSavedFile } from '@/lib/export/save-file';
import { closeSavedQueries, openSavedQueries } from '@/lib/remote/saved-queries';
import { OPENED_LINK } from './opened-link';
import { eraseToken, readToken, writeToken } from './token-store';

const USER_KEY = 'karibu.user';

/**
 * Who is signed in. The user is kept on the device, so that the app starts without a network.
 * `waitingLink` is the screen that was asked for by someone who had first to sign in.
 */
export const useSession = create(() => ({
  restored: false,
  token: null,
  user: null,
  expired: false,
  waitingLink: null,
}));

async function enter(token, user) {
  await openSavedQueries(user.id);
  useSession.setState({ token, user, expired: false });
}

/** Picks up the last session, if there is one. */
export async function restoreSession() {
  try {
    const [token, user] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
    if (token && user) await enter(token, JSON.parse(user));
  } finally {
    useSession.setState(({ user }) => ({ restored: true, waitingLink: user?.displayName ? null : OPENED_LINK }));
  }
}

export async function startSession({ token, user }) {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await writeToken(token);
  await enter(token, user);
}

/** Keeps newer facts about the signed-in user. An answer that comes after they left is dropped. */
export async function keepUser(user) {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Forgets the user and their lists on this device. `expired` says that the server ended the session. */
export async function endSession({ expired = false } = {}) {
  useSession.setState({ token: null, user: null, expired, ...(expired && { waitingLink: OPENED_LINK }) });
  await Promise.all([
    eraseToken(),
    AsyncStorage.removeItem(USER_KEY),
    forgetLastOpened(),
    closeSavedQueries(),
    eraseSavedFile(),
  ]);
}

/** Ends the session of a deleted account, with what a sign-out keeps: waiting check-ins, notices and stored sends. */
export async function eraseUser({ id }) {
  await endSession();
  // Whatever is stored for a user has their id in its key.
  const stored = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(stored.filter((key) => key.split(/[./]/).includes(id)));
}
