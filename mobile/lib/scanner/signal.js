import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePreferences } from '@/lib/shell/preferences';
import { playSound } from './sound';

// One pulse, two or three, so that the hand knows before the eye does.
const VIBRATIONS = {
  go: () => impactAsync(ImpactFeedbackStyle.Heavy),
  caution: () => notificationAsync(NotificationFeedbackType.Warning),
  stop: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Lets a card's tone be felt and heard. An iPhone does not vibrate while its camera runs. */
export function signal(tone) {
  VIBRATIONS[tone]?.();
  if (tone !== 'neutral' && usePreferences.getState().isSoundOn) playSound(tone);
}
