import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useMarkReached } from '@/hooks/messages/useMessages';
import { missedThings } from '@/lib/messages/not-reached';
import { Names } from './SkippedGuests';

const isBadNumber = ({ failure, optedOutAt, hasNewCard, phone }) =>
  ['undelivered', 'number_refused'].includes(failure) && phone && !optedOutAt && !hasNewCard;

/** Asks whether `guests` have been reached by hand, and names the `troubles` of theirs that this closes. */
export const MarkReachedSheet = ({ day, guests, troubles, note, onMarked, onClose }) => {
  const { t } = useTranslation();
  const mark = useMarkReached(day.id);
  const [stopsTexts, setStopsTexts] = useState(false);
  const badNumbers = [...new Set(troubles.filter(isBadNumber).map(({ guestId }) => guestId))];
  const [one] = guests.length === 1 ? guests : [];
  const who = { guestIds: guests.map(({ guestId }) => guestId), optOut: stopsTexts ? badNumbers : [] };
  return (
    <ConfirmSheet
      open
      title={t('notReached.mark.question', { count: guests.length })}
      subtitle={one?.name}
      confirmLabel={t('notReached.actions.mark')}
      cancelLabel={t('notReached.mark.notYet')}
      onConfirm={() => mark.mutateAsync(who).then(onMarked)}
      onClose={onClose}
    >
      {note && <Notice tone="good">{note}</Notice>}
      {one ? (
        <Text className="text-lg font-semibold text-ink">{t('notReached.doorCode', { code: one.doorCode })}</Text>
      ) : (
        <Names names={guests.map(({ name }) => name)} />
      )}
      <View className="gap-1.5">
        <Text className="text-base text-label">{t('notReached.mark.message', { count: guests.length })}</Text>
        {missedThings(troubles, day, t).map((thing) => (
          <View key={thing} className="flex-row gap-2">
            <Icon name="checkmark" color="good" />
            <Text className="flex-1 text-base text-ink">{thing}</Text>
          </View>
        ))}
      </View>
      {badNumbers.length > 0 && (
        <Checkbox
          label={t('notReached.mark.stopTexts', { count: badNumbers.length })}
          detail={t('notReached.mark.stopTextsWhy')}
          checked={stopsTexts}
          onChange={setStopsTexts}
        />
      )}
    </ConfirmSheet>
  );
};
