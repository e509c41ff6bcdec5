import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { useBacklog, useDoor } from '@/hooks/door/useDoor';
import { useIsKeyboardShown } from '@/hooks/forms/useIsKeyboardShown';
import { useNow } from '@/hooks/ui/useNow';
import { describeStatus } from '@/lib/scanner/wording';
import { countOf, formatCount, peopleOf } from '@/lib/words';

const TICK_MS = 2_000;
const ROW = 'flex-row flex-wrap items-center justify-between gap-x-3';

const Part = ({ tone, icon, text }) => (
  <View className="max-w-full flex-row items-center gap-1">
    <Icon name={icon} size={15} color={TONES[tone].color} />
    <Text className={`shrink text-xs font-medium ${TONES[tone].text}`}>{text}</Text>
  </View>
);

/** The counter, and whether this phone can be trusted without a signal. */
export const DoorStatus = ({ day }) => {
  // "Synced just now" has to lapse even when nothing else changes.
  useNow(TICK_MS);
  const { list, sync, backlog } = describeStatus(day, useBacklog(), useDoor().now());
  // A small phone has room for the keyboard and the names found, but not for this too.
  if (useIsKeyboardShown()) return null;

  const { counts } = day;
  const share = counts?.guests ? counts.guestsIn / counts.guests : 0;
  return (
    <View className="bg-surface">
      <View className="gap-0.5 px-gutter py-2">
        {counts && (
          <Text className="text-base font-medium text-ink">
            <Text className="text-3xl font-bold text-heading">{formatCount(counts.guestsIn)}</Text> of{' '}
            {countOf(counts.guests, 'guest')} in
          </Text>
        )}
        <View className={ROW}>
          {counts && (
            <Text className="text-sm text-label">
              {formatCount(counts.peopleIn)} of {peopleOf(counts.people)}
            </Text>
          )}
          {backlog && <Part {...backlog} />}
        </View>
        <View className={ROW}>
          <Part {...list} />
          {sync && <Part {...sync} />}
        </View>
      </View>
      <View aria-hidden className="h-1 bg-petal">
        <View className="h-1 bg-brand" style={{ width: `${100 * share}%` }} />
      </View>
    </View>
  );
};
