import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useMarkTold } from '@/hooks/guests/useGuests';
import { explain } from '@/lib/language/explain';

/**
 * Says that guests lack a change: those of `guestIds`, or all of the day's who do. `notes` are further sentences, and
 * `action` is the props of the button that deals with it.
 */
export const OutdatedNotice = ({ dayId, guestIds, title, notes = [], action }) => {
  const { t } = useTranslation();
  const markTold = useMarkTold(dayId);
  const dismiss = () =>
    markTold.mutateAsync({ guestIds }).then(
      ({ told }) => told > 0 && toast(t('guests.outdated.told', { count: told })),
      () => {},
    );
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-xl bg-warn-soft px-3 pb-1 pt-3">
      <View className="flex-row gap-2">
        <Icon name="warning" color="warn" />
        <View className="flex-1 gap-0.5">
          <Text className="text-base font-semibold text-warn">{title}</Text>
          {notes.length > 0 && <Text className="text-sm text-ink">{notes.join(' ')}</Text>}
        </View>
      </View>
      {markTold.error && <Notice tone="bad">{explain(markTold.error, t)}</Notice>}
      <View className="flex-row flex-wrap gap-x-1 pb-2">
        {action && <Button small className="grow" {...action} />}
        <Button
          small
          variant="quiet"
          className="grow"
          label={t('guests.outdated.noNeed')}
          busy={markTold.isPending}
          onPress={dismiss}
        />
      </View>
    </View>
  );
};
