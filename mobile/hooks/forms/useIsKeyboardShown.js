import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Browsers do not tell, so there it is always false. */
export const useIsKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
