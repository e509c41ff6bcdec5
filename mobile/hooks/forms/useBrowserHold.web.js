import { useNavigation } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { holdBackButton } from '@/lib/shell/browser-history';

/** Keeps the browser on a screen while it is `unsaved`. `heldAction` is the navigation that was just stopped. */
export function useBrowserHold(unsaved, heldAction) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    const letGo = holdBackButton(() => navigation.goBack());
    return () => {
      window.removeEventListener('beforeunload', ask);
      letGo();
    };
  }, [unsaved, navigation]);

  // After a reload the router knows no earlier entry. Back then comes as a reset, with the address already changed.
  useEffect(() => {
    if (heldAction?.type === 'RESET') window.history.forward();
  }, [heldAction]);
}
