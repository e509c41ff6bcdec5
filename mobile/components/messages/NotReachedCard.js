import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { useNotReached } from '@/hooks/messages/useMessages';
import { groupNotReached } from '@/lib/messages/not-reached';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';

/** Says how many guests have not been reached, and leads to them. */
export const NotReachedCard = ({ eventId, dayId }) => {
  const rows = useNotReached(dayId).data ?? [];
  if (rows.length === 0) return null;

  const tone = TONES[rows[0].status === 'failed' ? 'bad' : 'warn'];
  const causes = groupNotReached(rows).map((group) => `${group.title}: ${formatCount(group.rows.length)}`);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(dayPath({ id: dayId, eventId }, 'not-reached'))}
      className={`flex-row items-center gap-3 rounded-xl p-gutter active:opacity-70 ${tone.ground}`}
    >
      <Icon name={tone.icon} size={28} color={tone.color} />
      <View className="flex-1">
        <Text className={`text-base font-semibold ${tone.text}`}>{countOf(rows.length, 'guest')} not reached</Text>
        <View className="flex-row flex-wrap gap-x-3">
          {causes.map((cause) => (
            <Text key={cause} className="text-sm text-ink">
              {cause}
            </Text>
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={tone.color} />
    </Pressable>
  );
};
