import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { useBacklog, useDoor } from '@/hooks/useDoor';
import { useNow } from '@/hooks/useNow';
import { describeStatus, peopleOf } from '@/lib/door/wording';
import { countOf, formatCount } from '@/lib/words';

const TICK_MS = 2_000;

const Counter = ({ guests, guestsIn, people, peopleIn }) => (
  <View>
    <Text className="text-base font-medium text-ink">
      <Text className="text-3xl font-bold text-heading">{formatCount(guestsIn)}</Text> of {countOf(guests, 'guest')} in
    </Text>
    <Text className="text-sm text-label">
      {formatCount(peopleIn)} of {peopleOf(people)}
    </Text>
  </View>
);

const StatusLine = ({ day }) => {
  // "Synced just now" has to lapse even when nothing else changes.
  useNow(TICK_MS);
  const parts = describeStatus(day, useBacklog(), useDoor().now());
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {parts.map(({ tone, icon, text }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1">
          <Icon name={icon} size={15} color={TONES[tone].color} />
          <Text className={`shrink text-xs font-medium ${TONES[tone].text}`}>{text}</Text>
        </View>
      ))}
    </View>
  );
};

/** The counter, and whether this phone can be trusted without a signal. */
export const DoorStatus = ({ day }) => {
  const { counts } = day;
  return (
    <View className="bg-surface">
      <View className="gap-1.5 px-gutter py-2">
        {counts && <Counter {...counts} />}
        <StatusLine day={day} />
      </View>
      <View aria-hidden className="h-1 bg-petal">
        <View
          className="h-1 bg-brand"
          style={{ width: `${counts?.guests ? (100 * counts.guestsIn) / counts.guests : 0}%` }}
        />
      </View>
    </View>
  );
};
