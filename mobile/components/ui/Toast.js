import { useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from './AboveKeyboard';
import { Icon } from './Icon';
import { TONES } from './tones';

const SHOWN_MS = 4_000;
const ABOVE_BOTTOM_BARS = 88;

const useToast = create(() => ({ shown: null }));

/** Says briefly that something happened. What the user must act on belongs in a `Notice`. */
export function toast(message, tone = 'good') {
  useToast.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const ToastHost = () => {
  const { shown } = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <AboveKeyboard pointerEvents="none" className="absolute inset-0 justify-end">
      <View role="status" className="mx-gutter items-center" style={{ marginBottom: bottom + ABOVE_BOTTOM_BARS }}>
        {shown && (
          <View className="max-w-full flex-row items-center gap-2 rounded-xl bg-ink px-4 py-3">
            <Icon name={TONES[shown.tone].icon} color="surface" />
            <Text className="shrink text-sm font-medium text-surface">{shown.message}</Text>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
};
