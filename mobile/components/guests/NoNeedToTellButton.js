import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useMarkTold } from '@/hooks/guests/useGuests';
import { explain } from '@/lib/language/explain';

/** Counts `guestIds`, or all of the day's outdated guests, as told. It stands in a row of buttons that wraps. */
export const NoNeedToTellButton = ({ dayId, guestIds, disabled, onTold }) => {
  const { t } = useTranslation();
  const markTold = useMarkTold(dayId);

  // Not `mutate`'s own callback, which is dropped if the guests' new standing takes this button away first.
  async function clear() {
    const answer = await markTold.mutateAsync({ guestIds }).catch(() => null);
    if (answer?.told > 0) toast(t('guests.outdated.told', { count: answer.told }));
    if (answer) onTold?.();
  }
  return (
    <>
      {markTold.error && (
        <View className="my-2 w-full">
          <Notice tone="bad">{explain(markTold.error, t)}</Notice>
        </View>
      )}
      <Button
        irreversible
        small
        variant="quiet"
        className="grow"
        label={t('guests.outdated.noNeed')}
        busy={markTold.isPending}
        disabled={disabled}
        onPress={clear}
      />
    </>
  );
};
