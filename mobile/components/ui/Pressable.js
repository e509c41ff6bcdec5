import { useLayoutEffect, useRef } from 'react';
import { Pressable as PlainPressable } from 'react-native';
import { newControl, takesTap } from '@/lib/shell/double-tap';

/** Where and when the finger lifted. A key or a screen reader presses with no finger. */
function tapOf({ nativeEvent: { pageX, pageY, timestamp, timeStamp } = {} } = {}) {
  // The event's own time, since drawing the next screen can hold the second tap back.
  return pageX || pageY ? { x: pageX, y: pageY, at: timestamp ?? timeStamp } : null;
}

/**
 * React Native's, guarded against a double tap. Under a new `aria-label` it counts as a new button. One that is
 * `irreversible`, and asks no question, ignores a second tap wherever the first fell.
 */
export const Pressable = ({ onPress, irreversible, ...props }) => {
  const control = useRef(null);
  const label = props['aria-label'];
  useLayoutEffect(() => {
    const drawn = newControl({ irreversible });
    control.current = drawn;
    return () => void (drawn.isGone = true);
  }, [label, irreversible]);

  function press(event) {
    const tap = tapOf(event);
    if (!tap || takesTap(control.current, tap)) onPress?.(event);
  }
  return <PlainPressable {...props} onPress={press} />;
};
