import { Text, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useSummary } from '@/hooks/days/useDays';
import { formatCount } from '@/lib/words';

const Total = ({ label, value, outOf }) => (
  <View className="grow gap-0.5">
    <Text className="text-xs font-semibold text-label">{label}</Text>
    <Text className="text-sm text-label">
      <Text className="text-2xl font-bold text-ink">{formatCount(value)}</Text>
      {outOf !== undefined && ` of ${formatCount(outOf)}`}
    </Text>
  </View>
);

/** How many are inside: cards, their people, and those who had no card. */
export const DoorTotals = ({ day }) => {
  const summary = useSummary(day.id).data;
  if (!summary) return null;
  const { checkedIn, invited, peopleIn, people, walkIns = 0 } = summary;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <Total label="Cards in" value={checkedIn} outOf={invited} />
        <Total label="People in" value={peopleIn} outOf={people} />
        <Total label="No card" value={walkIns} />
      </View>
      {walkIns > 0 && <Text className="text-sm text-label">{formatCount(peopleIn + walkIns)} inside in all</Text>}
    </Card>
  );
};
