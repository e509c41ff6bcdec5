import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardShown } from '@/hooks/forms/useIsKeyboardShown';

/** A full-screen view that gives way to the keyboard. The room that its content leaves for the home bar goes under it. */
export const AboveKeyboard = (props) => (
  <KeyboardAvoidingView
    behavior="padding"
    // Android reports a closed keyboard as being as tall as the system bars, which would leave a gap for good.
    enabled={useIsKeyboardShown() || Platform.OS === 'ios'}
    keyboardVerticalOffset={-useSafeAreaInsets().bottom}
    {...props}
  />
);
