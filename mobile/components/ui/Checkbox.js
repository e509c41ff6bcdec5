import { Text, View } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** The box alone, for a row that is itself the checkbox. */
export const CheckMark = ({ checked }) => (
  <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? 'brand' : 'muted'} />
);

export const Checkbox = ({ label, detail, checked, onChange, disabled, className = '' }) => (
  <Pressable
    role="checkbox"
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(!checked)}
    className={`min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
  >
    <CheckMark checked={checked} />
    <View className="flex-1">
      <Text className="text-base text-ink">{label}</Text>
      {Boolean(detail) && <Text className="text-sm text-label">{detail}</Text>}
    </View>
  </Pressable>
);
