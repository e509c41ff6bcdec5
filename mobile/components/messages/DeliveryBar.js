import { Text, View } from 'react-native';
import { formatCount } from '@/lib/words';

const PARTS = [
  { status: 'delivered', words: 'delivered', fill: 'bg-good' },
  { status: 'sent', words: 'sent, no report yet', fill: 'bg-info/40' },
  { status: 'failed', words: 'failed', fill: 'bg-bad' },
  { status: 'unknown', words: 'may have arrived', fill: 'bg-caution' },
  { status: 'closed', words: 'since dealt with', fill: 'bg-muted' },
  { status: 'queued', words: 'queued', fill: 'bg-warn/30' },
  { status: 'stopped', words: 'stopped', fill: 'bg-line' },
  { status: 'notSent', words: 'not sent', fill: 'bg-hairline' },
];

const partsOf = (counts) =>
  PARTS.filter(({ status }) => counts[status] > 0).map((part) => ({
    ...part,
    phrase: `${formatCount(counts[part.status])} ${part.words}`,
  }));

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
