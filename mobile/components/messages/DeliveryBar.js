import { Text, View } from 'react-native';
import { totalOf } from '@/lib/messages/delivery';
import { formatCount } from '@/lib/words';

const PARTS = [
  { status: 'delivered', words: 'delivered', fill: 'bg-good' },
  { status: 'sent', words: 'sent, no report yet', fill: 'bg-info/40' },
  { status: 'failed', words: 'failed', fill: 'bg-bad' },
  { status: 'queued', words: 'queued', fill: 'bg-warn/30' },
  { status: 'notSent', words: 'not sent', fill: 'bg-hairline' },
];

/** How far messages have come. `counts` has each status, and perhaps `notSent`. */
export const DeliveryBar = ({ counts, legend = true }) => {
  const parts = PARTS.filter(({ status }) => counts[status] > 0);
  const phrase = ({ status, words }) => `${formatCount(counts[status])} ${words}`;
  return (
    <View className="gap-2">
      <View
        role="progressbar"
        aria-label="Delivery"
        aria-valuemin={0}
        aria-valuemax={totalOf(counts) + (counts.notSent ?? 0)}
        aria-valuenow={counts.delivered + counts.failed}
        aria-valuetext={parts.map(phrase).join(', ')}
        className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full"
      >
        {parts.map(({ status, fill }) => (
          <View key={status} className={`min-w-1.5 ${fill}`} style={{ flex: counts[status] }} />
        ))}
      </View>
      {legend && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
          {parts.map((part) => (
            <View key={part.status} className="flex-row items-center gap-1.5">
              <View className={`h-2.5 w-2.5 rounded-full ${part.fill}`} />
              <Text className="text-sm text-label">{phrase(part)}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};
