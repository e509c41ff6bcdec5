import { Text, View } from 'react-native';
import { Icon } from './Icon';
import { TONES } from './tones';

/** A status in words. `tone` is a key of `TONES`. */
export const Pill = ({ label, icon, tone = 'neutral' }) => (
  <View className={`flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${TONES[tone].ground}`}>
    {icon && <Icon name={icon} size={14} color={TONES[tone].color} />}
    <Text className={`text-xs font-semibold ${TONES[tone].text}`}>{label}</Text>
  </View>
);
