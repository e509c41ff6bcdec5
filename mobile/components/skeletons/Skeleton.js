import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A gray shape, sized by `className`. */
export const Bone = ({ className }) => <View className={`rounded-full bg-hairline ${className}`} />;

/** Pulses the bones inside it while a screen loads. */
export const Skeleton = ({ className = '', children }) => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 750 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={pulse}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
};
