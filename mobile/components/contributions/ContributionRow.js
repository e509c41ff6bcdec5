import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { formatLocal } from '@karibu/rules/local-time.js';
import { ListRow } from '@/components/ui/ListRow';
import { KINDS } from './kinds';

export const ContributionRow = ({ entry, timeZone, onPress }) => {
  const { contributorName, kind, amount, currency, note, createdAt } = entry;
  return (
    <ListRow icon={KINDS[kind].icon} title={contributorName} onPress={onPress}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="text-sm text-label">
          {KINDS[kind].label} · {formatLocal(createdAt, timeZone, 'd MMM')}
        </Text>
        {amount && <Text className="text-base font-semibold text-ink">{formatMoney(amount, currency)}</Text>}
      </View>
      {Boolean(note) && (
        <Text numberOfLines={2} className="text-sm text-label">
          {note}
        </Text>
      )}
    </ListRow>
  );
};
