import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'karibu.preferences';

/** How this device is set, whoever signs in. `doorLanguage` is that of the event whose door was last open. */
export const usePreferences = create(() => ({ chosenLanguage: null, doorLanguage: null, isSoundOn: true }));

/** With storage that fails, the app starts on the defaults. */
export const restorePreferences = () =>
  AsyncStorage.getItem(KEY)
    .then((stored) => usePreferences.setState(JSON.parse(stored) ?? {}))
    .catch(() => {});

/** Sets one preference. With storage full, it holds until the app is closed. */
export function prefer(name, value) {
  if (usePreferences.getState()[name] === value) return;
  usePreferences.setState({ [name]: value });
  AsyncStorage.setItem(KEY, JSON.stringify(usePreferences.getState())).catch(() => {});
}
