import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { useSummary } from '@/hooks/days/useDays';
import { TROUBLE_WORDS } from '@/lib/messages/not-reached';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';

/** Says how many guests have not been reached, and leads to them. */
export const NotReachedCard = ({ eventId, dayId }) => {
  const summary = useSummary(dayId).data;
  if (!summary?.notReached) return null;

  const tone = TONES[summary.openFailed > 0 ? 'bad' : 'warn'];
  const causes = Object.values(TROUBLE_WORDS).filter(({ count }) => summary[count] > 0);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(dayPath({ id: dayId, eventId }, 'not-reached'))}
      className={`flex-row items-center gap-3 rounded-xl p-gutter active:opacity-70 ${tone.ground}`}
    >
      <Icon name={tone.icon} size={28} color={tone.color} />
      <View className="flex-1">
        <Text className={`text-base font-semibold ${tone.text}`}>
          {countOf(summary.notReached, 'guest')} not reached
        </Text>
        <Text className="text-sm text-ink">
          {causes.map(({ title, count }) => `${title}: ${formatCount(summary[count])}`).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={tone.color} />
    </Pressable>
  );
};
