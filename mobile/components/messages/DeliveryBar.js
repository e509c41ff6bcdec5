import { Text, View } from 'react-native';
import { formatCount } from '@/lib/words';
import { STANDINGS } from './DeliveryPill';

const phraseOf = (count, label) => `${formatCount(count)} ${label.toLowerCase()}`;

const partsOf = (counts) =>
  Object.entries(STANDINGS)
    .filter(([status]) => counts[status] > 0)
    .map(([status, { label, fill }]) => ({ status, fill, phrase: phraseOf(counts[status], label) }));

/** How far messages have come. `counts` is from `countsOfSend` or `countsOfSummary`. */
export const DeliveryBar = ({ counts }) => (
  <View
    role="progressbar"
    aria-label="Delivery"
    aria-valuemin={0}
    aria-valuemax={partsOf(counts).reduce((total, { status }) => total + counts[status], 0)}
    aria-valuenow={counts.delivered}
    aria-valuetext={partsOf(counts)
      .map(({ phrase }) => phrase)
      .join(', ')}
    className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full"
  >
    {partsOf(counts).map(({ status, fill }) => (
      <View key={status} className={`min-w-1.5 ${fill}`} style={{ flex: counts[status] }} />
    ))}
  </View>
);

/** The same counts in words. */
export const DeliveryLegend = ({ counts }) => (
  <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
    {partsOf(counts).map(({ status, fill, phrase }) => (
      <View key={status} className="flex-row items-center gap-1.5">
        <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
        <Text className="text-sm text-label">{phrase}</Text>
      </View>
    ))}
  </View>
);

/** A summary's failures describe the SMS, so this says why Not reached has fewer. */
export const ReachedAnyway = ({ summary: { failedButReached: count } }) =>
  count > 0 && <Text className="text-sm text-label">Failed, but reached another way: {formatCount(count)}</Text>;
