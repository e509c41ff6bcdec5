import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { Pressable } from '@/components/ui/Pressable';
import { formatCount } from '@/lib/words';

/**
 * A figure that leads to the rows behind it, read out as "Checked in: 32, 50 people". So that voice control finds it,
 * `children` give their words in that order too, and are reversed where the value is drawn first.
 */
export const Count = ({ label, value, detail, href, className, children }) => (
  <Pressable
    role="button"
    aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
    onPress={() => router.push(href)}
    className={`active:opacity-60 ${className}`}
  >
    {children}
  </Pressable>
);

/** One of a row of counts, with a `dot` in the colour of its part of a bar. */
export const CountColumn = ({ count, dot, ...figure }) => (
  <Count {...figure} value={formatCount(count)} className="min-h-11 min-w-14 grow flex-col-reverse justify-end">
    <View className="flex-row items-center gap-1.5">
      {dot && <View className={`h-2.5 w-2.5 rounded-full ${dot}`} />}
      <Text className="text-xs font-semibold text-label">{figure.label}</Text>
    </View>
    <Text className="text-2xl font-bold text-ink">{formatCount(count)}</Text>
  </Count>
);

/** A heading, the `unit` that its counts are in, and a row of `CountColumn`s. */
export const CountGroup = ({ title, unit, children }) => (
  <View className="gap-2">
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text role="heading" aria-level={2} className="text-base font-semibold text-heading">
        {title}
      </Text>
      <Text className="text-sm text-label">{unit}</Text>
    </View>
    <View className="flex-row flex-wrap gap-2">{children}</View>
  </View>
);
