import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount, peopleOf } from '@/lib/words';
import { Count } from './Count';

/** Who is in, on the day and after it. */
export const Arrivals = ({ day, summary, isPast }) => {
  const { checkedIn, invited, peopleIn, peopleExpected, walkIns } = summary;
  const heads = `of ${peopleOf(peopleExpected)} ${isPast ? 'came' : 'are in'}`;
  const others = walkIns > 0 ? `, and ${peopleOf(walkIns)} without a card` : '';
  const cards = `${formatCount(checkedIn)} of ${countOf(invited, 'card')}${others}`;
  return (
    <Count
      label="Checked in"
      value={cards}
      detail={`${formatCount(peopleIn)} ${heads}`}
      href={dayPath(day, 'guests?filter=checked_in')}
      className="flex-col-reverse gap-2 border-t border-hairline pt-2"
    >
      <Text className="text-xs text-label">Checked in: {cards}</Text>
      <View className="h-2.5 flex-row overflow-hidden rounded-full bg-petal">
        <View className="rounded-full bg-brand" style={{ flex: peopleIn }} />
        <View style={{ flex: Math.max(peopleExpected - peopleIn, 0) }} />
      </View>
      <View className="flex-row items-center">
        <Text className="flex-1 text-base text-label">
          <Text className="text-4xl font-bold text-ink">{formatCount(peopleIn)}</Text> {heads}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Count>
  );
};
