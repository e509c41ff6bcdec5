import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { STANDINGS } from './DeliveryPill';

const partsOf = (counts, t) =>
  Object.entries(STANDINGS)
    .filter(([standing]) => counts[standing] > 0)
    .map(([standing, { fill }]) => ({ standing, fill, count: counts[standing] }))
    .map((part) => ({ ...part, words: t(`messages.counted.${part.standing}`, { count: part.count }) }));

/** How far messages have come. `counts` is from `countsOfSend` or `countsOfSummary`. */
export const DeliveryBar = ({ counts }) => {
  const { t } = useTranslation();
  const parts = partsOf(counts, t);
  return (
    <View
      role="progressbar"
      aria-label={t('messages.delivery')}
      aria-valuemin={0}
      aria-valuemax={parts.reduce((total, { count }) => total + count, 0)}
      aria-valuenow={counts.delivered}
      aria-valuetext={parts.map(({ words }) => words).join(', ')}
      className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full"
    >
      {parts.map(({ standing, fill, count }) => (
        <View key={standing} className={`min-w-1.5 ${fill}`} style={{ flex: count }} />
      ))}
    </View>
  );
};

/** The same counts in words. */
export const DeliveryLegend = ({ counts }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {partsOf(counts, t).map(({ standing, fill, words }) => (
        <View key={standing} className="max-w-full flex-row items-center gap-1.5">
          <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
          <Text className="shrink text-sm text-label">{words}</Text>
        </View>
      ))}
    </View>
  );
};
