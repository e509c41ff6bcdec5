import { Text, View } from 'react-native';
import { Icon } from './Icon';

/** Two invitation cards, the front one bearing `icon`. */
const Picture = ({ icon }) => (
  <View aria-hidden className="mb-2 h-32 w-32 items-center justify-center rounded-full bg-blush">
    <View className="absolute h-20 w-16 -translate-x-3 -rotate-12 rounded-lg bg-petal" />
    <View className="h-20 w-16 translate-x-2 rotate-6 items-center justify-center gap-1.5 rounded-lg border border-petal bg-surface">
      <Icon name={icon} size={30} color="brand" />
      <View className="h-1 w-9 rounded-full bg-petal" />
      <View className="h-1 w-6 rounded-full bg-petal" />
    </View>
  </View>
);

/** A picture, a line, and the next step: the buttons given as children. */
export const EmptyState = ({ icon, title, message, children }) => (
  <View className="grow items-center justify-center gap-2 px-gutter py-8">
    <Picture icon={icon} />
    <Text role="heading" aria-level={2} className="max-w-full text-center text-xl font-semibold text-ink">
      {title}
    </Text>
    {message && <Text className="w-full max-w-80 text-center text-base text-label">{message}</Text>}
    {children && <View className="mt-3 w-full max-w-72 gap-2.5">{children}</View>}
  </View>
);
