import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Card, Fact } from '@/components/ui/Card';
import { countOf } from '@/lib/words';

const LONGEST_LARGE_TOTAL = 9;

/** `totals` is the summary's `contributions`, once it has loaded. */
export const ContributionTotals = ({ totals, entries }) => {
  if (!totals) return <CardsSkeleton cards={1} />;
  const { currency, total, money, items, pledged } = totals;
  const foreign = entries.filter((entry) => entry.amount && entry.currency !== currency).length;
  return (
    <Card>
      <View role="group" aria-label="Total">
        <Text className="text-xs font-semibold text-label">Total</Text>
        <Text className={`font-bold text-heading ${total.length > LONGEST_LARGE_TOTAL ? 'text-xl' : 'text-3xl'}`}>
          {formatMoney(total, currency)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        <Fact className="grow" label="Received" value={formatMoney(money, currency)} />
        {items !== '0' && <Fact className="grow" label="Items, by value" value={formatMoney(items, currency)} />}
        <Fact className="grow" label="Pledged" value={formatMoney(pledged, currency)} />
      </View>
      {foreign > 0 && (
        <Text className="text-xs text-label">
          Not counted: {countOf(foreign, 'entry in another currency', 'entries in other currencies')}.
        </Text>
      )}
    </Card>
  );
};
