import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';

/** Ticks all of the guests `shown`, each with an `id`, beside the `count` of those who are ticked and a `warning`. */
export const TickAll = ({ shown, selection: { ids, mark }, count, warning }) => {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row items-center gap-3">
      <Checkbox
        className="flex-1"
        label={t('guests.select.allShown', { count: shown.length })}
        disabled={shown.length === 0}
        checked={shown.length > 0 && shown.every(({ id }) => ids.has(id))}
        onChange={(checked) => mark(shown, checked)}
      />
      <View aria-live="polite" className="items-end">
        <Text className="text-base font-semibold text-heading">{t('guests.select.count', { count })}</Text>
        {warning && <Text className="text-xs font-semibold text-warn">{warning}</Text>}
      </View>
    </View>
  );
};
