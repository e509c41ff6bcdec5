import { router } from 'expo-router';
import { View } from 'react-native';
import { HeadCounts } from '@/components/door-hosts/HeadCounts';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { dayPath } from '@/lib/shell/routes';

/** Who is in, on the day and after it, in the door's own figures. */
export const Arrivals = ({ day, summary, isOver }) => (
  <Pressable
    role="button"
    onPress={() => router.push(dayPath(day, 'guests?filter=checked_in'))}
    className="flex-row items-center gap-2 border-t border-hairline pt-2 active:opacity-60"
  >
    <View className="flex-1">
      <HeadCounts summary={summary} isOver={isOver} />
    </View>
    <Icon name="chevron-forward" size={18} color="muted" />
  </Pressable>
);
