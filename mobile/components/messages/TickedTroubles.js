import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TickAll } from '@/components/guests/TickAll';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toast';
import { useOnline } from '@/hooks/remote/useOnline';
import { listToChase, oneRowAGuest } from '@/lib/messages/not-reached';
import { shareText } from '@/lib/messages/share-text';

/** Ticks all of the troubles `shown`, and hands on or marks the guests who are ticked among the day's `troubles`. */
export const TickedTroubles = ({ event, day, troubles, shown, ticks, actions }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const ticked = troubles.filter(({ guestId }) => ticks.ids.has(guestId));
  const [guests, visible] = [oneRowAGuest(ticked), oneRowAGuest(shown).map(({ guestId }) => ({ id: guestId }))];
  const share = () =>
    shareText(listToChase(ticked, { event, day }, t)).then(
      (how) => how === 'copied' && toast(t('notReached.copied')),
      () => toast(t('notReached.cannotShare'), 'bad'),
    );
  return (
    <>
      <TickAll shown={visible} selection={ticks} count={guests.length} />
      <View className="flex-row gap-2.5">
        <Button
          label={t('notReached.shareList')}
          variant="secondary"
          className="shrink grow"
          disabled={guests.length === 0}
          onPress={share}
        />
        <Button
          label={t('notReached.actions.mark')}
          className="shrink grow"
          disabled={guests.length === 0 || !online}
          onPress={() => actions.mark(guests, { onMarked: ticks.stop })}
        />
      </View>
    </>
  );
};
