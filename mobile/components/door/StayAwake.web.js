import { useEffect } from 'react';

/** expo-keep-awake asks only once, and Safari refuses a request that no tap led to. This asks again at each tap. */
export const StayAwake = () => {
  useEffect(() => {
    let lock = Promise.resolve(null);
    const request = () => navigator.wakeLock?.request('screen').catch(() => null);
    const hold = () => void (lock = lock.then((held) => (held && !held.released ? held : request())));
    hold();
    document.addEventListener('click', hold, true);
    return () => {
      document.removeEventListener('click', hold, true);
      lock.then((held) => held?.release());
    };
  }, []);
  return null;
};
