import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { useSummary } from '@/hooks/days/useDays';
import { isOwed } from '@/lib/contributions/pledges';
import { sendPath } from '@/lib/shell/routes';

const LONGEST_LARGE_TOTAL = 9;

export const ContributionTotals = ({ day, entries }) => {
  const { t } = useTranslation();
  const totals = useSummary(day.id).data?.contributions;
  if (!totals) return <CardsSkeleton cards={1} />;
  const { currency, total, money, items, pledged } = totals;
  const foreign = entries.filter((entry) => entry.amount && entry.currency !== currency).length;
  const guestsOwe = entries.some((entry) => entry.guestId && entry.currency === currency && isOwed(entry));
  const fact = (label, amount) => <Fact className="grow" label={label} value={formatMoney(amount, currency)} />;
  return (
    <Card>
      <View role="group" aria-label={t('contributions.totals.total')}>
        <Text className="text-xs font-semibold text-label">{t('contributions.totals.total')}</Text>
        <Text className={`font-bold text-heading ${total.length > LONGEST_LARGE_TOTAL ? 'text-xl' : 'text-3xl'}`}>
          {formatMoney(total, currency)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        {fact(t('contributions.totals.received'), money)}
        {items !== '0' && fact(t('contributions.totals.items'), items)}
        {fact(t('contributions.totals.owed'), pledged)}
      </View>
      {foreign > 0 && (
        <Text className="text-xs text-label">{t('contributions.totals.foreign', { count: foreign })}</Text>
      )}
      {guestsOwe && (
        <Button
          label={t('contributions.remind')}
          icon="alarm-outline"
          variant="secondary"
          small
          onPress={() => router.push(sendPath(day, 'reminder', { audience: 'owing' }))}
        />
      )}
    </Card>
  );
};
