import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { skipWords } from '@/lib/messages/send-words';

const [FEW_NAMES, MANY_NAMES] = [3, 200];

/** A few names, and more on request. */
export const Names = ({ heading, names }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FEW_NAMES);
  const hidden = names.length - shown;
  return (
    <View className="gap-0.5">
      {heading && <Text className="text-sm font-medium text-warn">{heading}</Text>}
      {names.length > 0 && <Text className="text-sm text-ink">{names.slice(0, shown).join(', ')}</Text>}
      {hidden > 0 && (
        <Button
          small
          variant="quiet"
          label={t('messages.showMore', { count: Math.min(hidden, MANY_NAMES) })}
          onPress={() => setShown(shown + MANY_NAMES)}
          className="-mb-2 -ml-3 self-start"
        />
      )}
    </View>
  );
};

/**
 * Who a send leaves out, by reason. Without `names`, by id, they are looked up in the `day`'s list. Where it
 * `hasMorning`, those at the day's limit only wait, and the caller says so.
 */
export const SkippedGuests = ({ day, skipped: all, names, hasMorning, tense = 'will' }) => {
  const { t } = useTranslation();
  const skipped = all.filter(({ reason }) => !hasMorning || reason !== 'reminder_limit');
  const guests = useGuestsById(day.id, { enabled: !names && skipped.length > 0 }).data;
  const [open, setOpen] = useState();
  if (skipped.length === 0) return null;
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  // Several reasons would push the buttons out of view.
  const isOpen = open ?? reasons.length === 1;
  const namesFor = (reason) =>
    skipped
      .filter((skip) => skip.reason === reason)
      .flatMap(({ guestId }) => names?.[guestId] ?? guests?.get(guestId)?.name ?? []);
  return (
    <View className="gap-2 rounded-xl bg-warn-soft p-3">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="-m-3 min-h-11 flex-row items-center gap-2 p-3 active:opacity-60"
      >
        <Icon name="remove-circle" color="warn" />
        <Text className="flex-1 text-base font-semibold text-warn">
          {t(`messages.skipped.${tense}`, { count: skipped.length })}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="warn" />
      </Pressable>
      {isOpen &&
        reasons.map((reason) => <Names key={reason} heading={skipWords(reason, t)} names={namesFor(reason)} />)}
    </View>
  );
};
