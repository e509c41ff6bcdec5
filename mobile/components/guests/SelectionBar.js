import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useOnline } from '@/hooks/remote/useOnline';
import { useOneSheet } from '@/hooks/ui/useOneSheet';
import { sendPath } from '@/lib/shell/routes';
import { CopyToDay } from './CopyToDay';
import { PrintCardsButton } from './PrintCardsButton';
import { TickAll } from './TickAll';

const MOST_NAMED = 3;

/** Asks whether the ticks that are out of view are meant too. */
const HiddenTicksSheet = ({ ticked, visible, hidden, onChoose, onClose }) => {
  const { t } = useTranslation();
  const more = hidden.length - MOST_NAMED;
  const names = hidden
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .join(', ');
  return (
    <Sheet open title={t('guests.select.hidden.title', { count: hidden.length })} onClose={onClose}>
      <Text className="text-base text-label">
        {more > 0
          ? t('guests.select.hidden.namesAndMore', { names, count: more })
          : t('guests.select.hidden.names', { names })}
      </Text>
      <View className="gap-2.5">
        {visible.length > 0 && (
          <Button label={t('guests.select.hidden.only', { count: visible.length })} onPress={() => onChoose(visible)} />
        )}
        <Button
          label={t('guests.select.hidden.all', { count: ticked.length })}
          variant="secondary"
          onPress={() => onChoose(ticked)}
        />
      </View>
    </Sheet>
  );
};

/** What can be done with `guests` besides texting them. */
const MoreSheet = ({ guests, onCopied, onClose }) => {
  const { t } = useTranslation();
  const { day, days } = useWorkspace();
  const [isCopying, setCopying] = useState(false);
  const otherDays = days.filter(({ id }) => id !== day.id);
  const title = isCopying ? t('guests.copy.title') : t('guests.select.count', { count: guests.length });
  return (
    <Sheet open title={title} onClose={onClose}>
      {isCopying ? (
        <CopyToDay guests={guests} days={otherDays} onCopied={onCopied} />
      ) : (
        <View className="gap-2.5">
          <PrintCardsButton dayId={day.id} guests={guests} />
          {otherDays.length > 0 && (
            <Button
              label={t('guests.copy.title')}
              icon="copy-outline"
              variant="secondary"
              onPress={() => setCopying(true)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
};

/** Ticks all of the guests `shown`, and acts on the `selection`, which may hold others of the day's `guests` too. */
export const SelectionBar = ({ guests, shown, selection }) => {
  const { t } = useTranslation();
  const { day } = useWorkspace();
  const online = useOnline();
  const { sheet, show, close } = useOneSheet();
  const { ids, keepOnly, stop } = selection;
  const ticks = useMemo(() => {
    const [ticked, visible] = [guests, shown].map((list) => list.filter(({ id }) => ids.has(id)));
    const isVisible = new Set(visible);
    return { ticked, visible, hidden: ticked.filter((guest) => !isVisible.has(guest)) };
  }, [guests, shown, ids]);
  const { ticked, hidden } = ticks;

  function act(action, chosen) {
    keepOnly(chosen);
    if (action === 'more') return show(<MoreSheet guests={chosen} onCopied={stop} onClose={close} />);
    close();
    router.push(sendPath(day, action, { audience: 'selected' }));
  }
  const askAboutHidden = (action) =>
    show(<HiddenTicksSheet {...ticks} onChoose={(chosen) => act(action, chosen)} onClose={close} />);
  const buttonFor = (action) => ({
    label: t(`guests.select.actions.${action}`),
    small: true,
    className: 'grow',
    disabled: ticked.length === 0 || !online,
    onPress: () => (hidden.length > 0 ? askAboutHidden(action) : act(action, ticked)),
  });

  return (
    <>
      <TickAll
        {...{ shown, selection }}
        count={ticked.length}
        warning={hidden.length > 0 && t('guests.select.notShown', { count: hidden.length })}
      />
      {!online && <Text className="text-sm text-label">{t('guests.select.offline')}</Text>}
      <View className="flex-row gap-2.5">
        <Button {...buttonFor('more')} variant="secondary" />
        <Button {...buttonFor('reminder')} variant="secondary" />
        <Button {...buttonFor('invite')} />
      </View>
      {sheet}
    </>
  );
};
