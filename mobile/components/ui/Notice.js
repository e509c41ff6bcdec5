import { Text, View } from 'react-native';
import { Icon } from './Icon';
import { TONES } from './tones';

/** A sentence that must be noticed, with an optional `action` beside it. A `bad` one is read out at once. */
export const Notice = ({ tone = 'neutral', icon = TONES[tone].icon, action, children }) => (
  <View
    role={tone === 'bad' ? 'alert' : undefined}
    className={`flex-row items-center gap-2.5 rounded-xl px-3 py-2.5 ${TONES[tone].ground}`}
  >
    <Icon name={icon} color={TONES[tone].color} />
    <Text className={`flex-1 text-sm ${TONES[tone].text}`}>{children}</Text>
    {action}
  </View>
);
