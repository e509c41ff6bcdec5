import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

export const Pulse = (props) => {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 750 }), -1, true)), [opacity]);
  return <Animated.View {...props} style={useAnimatedStyle(() => ({ opacity: opacity.get() }))} />;
};
