import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { NoNeedToTellButton } from '@/components/guests/NoNeedToTellButton';
import { SendSheet } from '@/components/messages/SendSheet';
import { Button } from '@/components/ui/Button';
import { BETWEEN_SHEETS_MS } from '@/components/ui/Sheet';
import { readSummary, useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useOnline } from '@/hooks/remote/useOnline';
import { lackedIn, lackedWords } from '@/lib/guests/lacking';
import { readyMade } from '@/lib/messages/wording';
import { dayPath, sendPath } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const OtherWays = ({ day, guestIds, preview, onClose, onLeave }) => {
  const { t } = useTranslation();
  const button = { small: true, variant: 'quiet', className: 'grow', disabled: !useOnline() };
  const leaveFor = (path) => () => {
    if (onLeave) return onLeave(path);
    onClose();
    router.push(path);
  };
  const hasOthers = preview.skipped.some(({ reason }) => reason !== 'reminder_limit' || !preview.morningAt);
  return (
    <View className="-my-2 flex-row flex-wrap">
      <NoNeedToTellButton dayId={day.id} guestIds={guestIds} disabled={button.disabled} onTold={onClose} />
      {!guestIds && (
        <Button
          {...button}
          label={t('days.tell.edit')}
          onPress={leaveFor(sendPath(day, 'reminder', { template: 'update' }))}
        />
      )}
      {!guestIds && hasOthers && (
        <Button {...button} label={t('days.tell.callOthers')} onPress={leaveFor(dayPath(day, 'not-reached'))} />
      )}
    </View>
  );
};

/**
 * The confirmation of a change of plan, open while mounted: for all of a day's outdated guests, or only for a `guest`,
 * or for `guestIds`, which come with the `name` where they are one. `onLeave(path)` is how it opens another screen.
 */
export const TellGuestsSheet = ({ day, guest, guestIds = guest && [guest.id], name = guest?.name, ...exits }) => {
  const { t } = useTranslation();
  const { event, days } = useWorkspace();
  const summary = useSummary(day.id).data;
  const message =
    !guestIds &&
    summary?.outdated > 0 &&
    t('days.tell.message', { count: summary.outdated, what: lackedWords(lackedIn(summary), t, day) });
  return (
    <SendSheet
      day={day}
      order={{ ...readyMade('update', event, guestIds), filter: 'outdated' }}
      title={t(name ? 'days.tell.questionForOne' : 'days.tell.question')}
      name={name ?? (days.length > 1 ? dayName(day, languageOf(t)) : undefined)}
      message={message}
      cancelLabel={t('days.tell.notNow')}
      onClose={exits.onClose}
    >
      {(preview) => <OtherWays {...{ day, guestIds, preview }} {...exits} />}
    </SendSheet>
  );
};

/** After a save: offers to tell the guests of each of `days` that now has outdated ones, and then calls `onDone()`. */
export const TellIfOutdated = ({ days, onDone }) => {
  const [asking, setAsking] = useState(null);
  const navigation = useNavigation();

  // The dashboard offers the same, so a day whose summary does not load is passed over.
  async function askFrom(index) {
    setAsking(null);
    if (index === days.length) return navigation.isFocused() && onDone();
    const pause = new Promise((resolve) => setTimeout(resolve, BETWEEN_SHEETS_MS));
    const [summary] = await Promise.all([readSummary(days[index].id).catch(() => null), pause]);
    return summary?.outdated > 0 ? setAsking(index) : askFrom(index + 1);
  }
  const begin = useEffectEvent(() => askFrom(0));
  useEffect(() => void begin(), []);

  return (
    asking !== null && (
      <TellGuestsSheet day={days[asking]} onLeave={router.replace} onClose={() => askFrom(asking + 1)} />
    )
  );
};
