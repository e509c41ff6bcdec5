import { Text, View } from 'react-native';
import { Icon } from './Icon';

const RoundIcon = ({ name }) => (
  <View className="h-8 w-8 items-center justify-center rounded-full bg-brand">
    <Icon name={name} size={17} color="surface" />
  </View>
);

/** A white card, headed by `icon`, `title` and an optional `action` on the right. */
export const Card = ({ icon, title, action, className = '', children }) => (
  <View className={`gap-3 rounded-xl border border-line bg-surface p-gutter ${className}`}>
    {title && (
      <View className="flex-row items-center gap-2.5">
        {icon && <RoundIcon name={icon} />}
        <Text role="heading" aria-level={2} className="flex-1 text-base font-semibold text-heading">
          {title}
        </Text>
        {action && <View className="-my-2">{action}</View>}
      </View>
    )}
    {children}
  </View>
);

/** A small gray label over its value. */
export const Fact = ({ label, value, className = '' }) => (
  <View className={`gap-0.5 ${className}`}>
    <Text className="text-xs font-semibold text-label">{label}</Text>
    <Text className="text-base text-ink">{value}</Text>
  </View>
);
