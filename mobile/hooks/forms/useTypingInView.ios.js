import { useRef } from 'react';
import { TextInput } from 'react-native';

// Room for the hint or error under the box.
const MARGIN = 40;

/** Props for a `ScrollView`, which keep its focused box in view when the keyboard takes some of its height. */
export function useTypingInView() {
  const ref = useRef(null);
  const scrolled = useRef(0);

  function onLayout({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(ref.current.getInnerViewRef(), (_x, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - layout.height);
      if (y > scrolled.current) ref.current?.scrollTo({ y });
    });
  }

  return { ref, onLayout, onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y) };
}
