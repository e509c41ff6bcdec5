import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useNotReached } from '@/hooks/messages/useMessages';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';

/** Heads a card of invitations' counts, so it says how many of its guests are there for a reminder. */
export const NotReachedStrip = ({ day }) => {
  const rows = useNotReached(day.id).data ?? [];
  if (rows.length === 0) return null;
  const parts = [
    [rows.filter(({ trouble }) => trouble === 'unknown'), 'may have arrived'],
    [rows.filter(({ kind }) => kind === 'reminder'), 'missed a reminder'],
  ].flatMap(([{ length }, words]) => (length > 0 ? `${formatCount(length)} ${words}` : []));
  return (
    <Pressable
      role="button"
      onPress={() => router.push(dayPath(day, 'not-reached'))}
      className="-mx-gutter -mt-gutter min-h-12 flex-row items-center gap-2.5 bg-bad-soft px-gutter py-2 active:opacity-70"
    >
      <Icon name="alert-circle" size={22} color="bad" />
      <View className="flex-1">
        <Text className="text-base font-semibold text-bad">{countOf(rows.length, 'guest')} not reached</Text>
        {parts.length > 0 && <Text className="text-xs text-ink">{parts.join(' · ')}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="bad" />
    </Pressable>
  );
};
