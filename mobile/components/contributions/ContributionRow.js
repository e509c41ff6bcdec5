import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { ListRow } from '@/components/ui/ListRow';
import { dayPath } from '@/lib/shell/routes';
import { shortDateInWords } from '@/lib/words';
import { KIND_ICONS, kindInWords } from './kinds';
import { PledgeBalance } from './PledgeBalance';

export const ContributionRow = ({ entry, event }) => {
  const { t } = useTranslation();
  const { id, dayId, contributorName, kind, amount, currency, note, pledgeId, balance, createdAt } = entry;
  const day = { id: dayId, eventId: event.id };
  return (
    <View className="bg-surface">
      <ListRow
        icon={KIND_ICONS[kind]}
        title={contributorName}
        onPress={() => router.push(dayPath(day, 'contributions', id))}
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text className="shrink text-sm text-label">{kindInWords(kind, t)}</Text>
          {amount && <Text className="text-base font-semibold text-ink">{formatMoney(amount, currency)}</Text>}
        </View>
        <Text className="text-sm text-label">
          {[shortDateInWords(createdAt, event.timeZone, t), pledgeId && t('contributions.pledge.payment')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {Boolean(note) && (
          <Text numberOfLines={2} className="text-sm text-label">
            {note}
          </Text>
        )}
      </ListRow>
      {balance && (
        <View className="pb-2.5 pl-[49px] pr-gutter">
          <PledgeBalance pledge={entry} day={day} />
        </View>
      )}
    </View>
  );
};
