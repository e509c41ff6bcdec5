import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';

/** Heads a card of invitations' counts, so it says how many of its guests are there for a reminder. */
export const NotReachedStrip = ({ day, summary: { notReached, openUnknown, missedReminder } }) => {
  if (!notReached) return null;
  const parts = [
    openUnknown > 0 && `${formatCount(openUnknown)} may have arrived`,
    missedReminder > 0 && `${formatCount(missedReminder)} missed a reminder`,
  ].filter(Boolean);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(dayPath(day, 'not-reached'))}
      className="-mx-gutter -mt-gutter min-h-12 flex-row items-center gap-2.5 bg-bad-soft px-gutter py-2 active:opacity-70"
    >
      <Icon name="alert-circle" size={22} color="bad" />
      <View className="flex-1">
        <Text className="text-base font-semibold text-bad">{countOf(notReached, 'guest')} not reached</Text>
        {parts.length > 0 && <Text className="text-xs text-ink">{parts.join(' · ')}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="bad" />
    </Pressable>
  );
};
