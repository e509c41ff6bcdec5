import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { isOwed } from '@/lib/contributions/pledges';
import { dayPath } from '@/lib/shell/routes';

/** What is paid and still owed on a `pledge` of `day`, with the way to pay it. */
export const PledgeBalance = ({ pledge, day }) => {
  const { t } = useTranslation();
  const { id, contributorName, paid, balance, currency } = pledge;
  if (!isOwed(pledge)) return <Pill tone="good" icon="checkmark" label={t('contributions.pledge.paidInFull')} />;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="max-w-full grow">
        <Text className="text-sm text-label">
          {t('contributions.pledge.paid', { amount: formatMoney(paid, currency) })}
        </Text>
        <Text className="text-sm font-semibold text-ink">
          {t('contributions.pledge.owed', { amount: formatMoney(balance, currency) })}
        </Text>
      </View>
      <Button
        label={t('contributions.pledge.pay')}
        aria-label={t('contributions.pledge.payFor', { name: contributorName })}
        variant="secondary"
        small
        onPress={() => router.push(dayPath(day, 'contributions', `new?pledge=${id}`))}
      />
    </View>
  );
};
