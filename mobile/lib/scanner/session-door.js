import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { onAccess } from '@/lib/remote/access';
import { api } from '@/lib/remote/api';
import { createDoor } from '@/lib/door/door';
import { randomId } from '@/lib/remote/random-id';
import { useSession } from '@/lib/account/session';

// A browser cancels an ordinary request when its tab closes.
const OUTLIVES_PAGE = Platform.OS === 'web' ? { adapter: 'fetch', fetchOptions: { keepalive: true } } : {};

let latest = null;

/** One user's check-ins must never go out under the next user's token, nor a late roster be saved after they left. */
const onlyDuring =
  (token, call) =>
  async (...given) => {
    const isCurrent = () => useSession.getState().token === token;
    const answer = isCurrent() && (await call(...given));
    if (!isCurrent()) throw new Error('The session has ended.');
    return answer;
  };

/** The door of this session. After sign-out it is still the last one, for screens that are on their way out. */
export function doorOf({ token, user }) {
  if (token && token !== latest?.token) {
    const ownApi = {
      get: onlyDuring(token, api.get),
      post: onlyDuring(token, api.post),
      postOnLeaving: onlyDuring(token, (path) => api.post(path, {}, OUTLIVES_PAGE)),
    };
    const door = createDoor({
      userId: user.id,
      userName: () => useSession.getState().user?.displayName,
      storage: AsyncStorage,
      api: ownApi,
      deviceNow: Date.now,
      newId: randomId,
    });
    latest = { token, door };
  }
  return latest?.door;
}

// A roster leaves the device as soon as its day is known to be someone else's.
onAccess(() => doorOf(useSession.getState())?.recheck());

useSession.subscribe((session, before) => before.token && !session.token && doorOf(before).forgetRosters());
