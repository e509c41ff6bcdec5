import { useTranslation } from 'react-i18next';
import { Linking, Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useGuestText, useGuestTroubles } from '@/hooks/messages/useMessages';
import { useSendPreview } from '@/hooks/messages/useSendPreview';
import { useTroubleActions } from '@/hooks/messages/useTroubleActions';
import { useOnline } from '@/hooks/remote/useOnline';
import { explain } from '@/lib/language/explain';
import { hostView } from '@/lib/messages/card-link';
import { reasonFor } from '@/lib/messages/not-reached';
import { sendTitle, skipWords } from '@/lib/messages/send-words';
import { readyMade, wordingOf } from '@/lib/messages/wording';
import { dueWords } from '@/lib/reminders/when';
import { DeliveryPill } from './DeliveryPill';
import { ReachedLine } from './ReachedLine';
import { Places } from './ReminderLimit';
import { SendSheet } from './SendSheet';

const SmallButton = (props) => <Button small variant="secondary" className="grow" {...props} />;

/** Each of `rows` with the remedy that the server offers. */
const Troubles = ({ day, rows, online, actions }) => {
  const { t } = useTranslation();
  return rows.map((row) => {
    const what = row.send ? sendTitle(row.send, t) : t('messages.names.invite');
    const label = row.remedy && t(`notReached.actions.${row.remedy}`);
    return (
      <View key={row.id} className="gap-2">
        {row.kind === 'reminder' && <Text className="text-sm font-semibold text-ink">{what}</Text>}
        <Text className={`text-sm ${row.trouble === 'failed' ? 'text-bad' : 'text-warn'}`}>
          {reasonFor(row, day, t)}
        </Text>
        {label && (
          <Button
            label={label}
            aria-label={`${label}: ${what}`}
            icon="refresh"
            disabled={!online}
            onPress={() => actions.remedy([row])}
          />
        )}
      </View>
    );
  });
};

/** Why the server would not send what `query` previews to its one guest. */
function whyNot({ data, error }, online, t) {
  if (!online) return t('messages.offline');
  if (error) return explain(error, t);
  const [skip] = data?.skipped ?? [];
  return skip ? skipWords(skip.reason, t) : data?.refusal && explain(data.refusal, t);
}

const Invitation = ({ event, guest, send, isLoading, ...common }) => {
  const { t } = useTranslation();
  const { day, rows, online, actions } = common;
  const order = readyMade('invite', event, [guest.id]);
  const isUninvited =
    Boolean(guest.phone) && ['not_sent', 'failed'].includes(guest.inviteStatus) && !isLoading && rows.length === 0;
  const obstacle = whyNot(useSendPreview(day.id, order, { enabled: isUninvited }), online, t);
  const text = useGuestText(day.id, guest.id, wordingOf(order)).data ?? guest.cardUrl;
  const isReached = Boolean(guest.reached) && !guest.notReached;
  const byHand = { ...guest, guestId: guest.id, isReached };
  return (
    <Card icon="mail" title={t('messages.names.invite')}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {guest.phone && <DeliveryPill status={guest.inviteStatus} errorCode={guest.inviteErrorCode} />}
        <Text className="shrink text-sm text-label">
          {guest.cardOpenedAt
            ? t('messages.guest.opened', { when: dueWords(guest.cardOpenedAt, event, t) })
            : t('messages.audiences.not_opened')}
        </Text>
      </View>
      <Troubles {...common} />
      {isUninvited && obstacle && <Notice>{obstacle}</Notice>}
      {isUninvited && (
        <Button
          label={t('messages.guest.invite')}
          icon="send"
          variant={guest.reached ? 'secondary' : 'primary'}
          disabled={Boolean(obstacle)}
          onPress={() => send(order)}
        />
      )}
      <ReachedLine {...{ event, guest, online }} />
      <View className="flex-row flex-wrap gap-2">
        {guest.phone && (
          <SmallButton icon="call-outline" label={t('notReached.actions.call')} onPress={() => actions.call(byHand)} />
        )}
        <SmallButton
          icon="share-social-outline"
          label={t('messages.guest.shareCard')}
          onPress={() => actions.share(byHand, text)}
        />
        <SmallButton
          icon="open-outline"
          label={t('messages.guest.openCard')}
          onPress={() => Linking.openURL(hostView(guest.cardUrl))}
        />
        {!isReached && (
          <SmallButton
            icon="checkmark-circle-outline"
            label={t('notReached.actions.mark')}
            disabled={!online}
            onPress={() => actions.mark([byHand])}
          />
        )}
      </View>
    </Card>
  );
};

const Reminders = ({ event, guest, send, ...common }) => {
  const { t } = useTranslation();
  const order = readyMade('reminder', event, [guest.id]);
  const query = useSendPreview(common.day.id, order);
  const obstacle = whyNot(query, common.online, t);
  return (
    <Card icon="notifications" title={t('reminders.title')}>
      <Places used={guest.remindersToday}>
        {t('messages.limit.guestHad', { count: guest.remindersToday, most: LIMITS.remindersPerDay })}
      </Places>
      <Troubles {...common} />
      {obstacle && <Notice>{obstacle}</Notice>}
      <Button
        label={t('messages.guest.remind')}
        icon="notifications-outline"
        variant="secondary"
        disabled={Boolean(obstacle)}
        onPress={() => send(order)}
      />
    </Card>
  );
};

/** A guest's invitation and reminders, as cards for a column with gaps. */
export const GuestMessaging = ({ event, day, guest }) => {
  const { data: troubles = [], isLoading } = useGuestTroubles(guest);
  const actions = useTroubleActions(day, troubles);
  const send = (order) => actions.show(<SendSheet day={day} order={order} name={guest.name} onClose={actions.close} />);
  const common = { event, day, guest, actions, send, online: useOnline() };
  // The page has a notice of its own for what the guest has not been told.
  const rowsOf = (kind) => troubles.filter((row) => row.kind === kind && row.trouble !== 'outdated');
  return (
    <>
      <Invitation {...common} isLoading={isLoading} rows={rowsOf('invite')} />
      {guest.phone && <Reminders {...common} rows={rowsOf('reminder')} />}
      {actions.sheet}
    </>
  );
};
