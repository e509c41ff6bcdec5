import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isAtNight } from '@karibu/rules/day-hours.js';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useStoredSend } from '@/hooks/messages/useStoredSend';
import { useOnline } from '@/hooks/remote/useOnline';
import { useNow } from '@/hooks/ui/useNow';
import { explain } from '@/lib/language/explain';
import { audienceWords } from '@/lib/messages/send-words';
import { isFinal } from '@/lib/messages/stored-send';
import { ANY_GUEST, smsFor } from '@/lib/messages/wording';
import { progressPath } from '@/lib/shell/routes';
import { ago } from '@/lib/words';
import { MomentWarnings } from './SendNotices';
import { Names } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

const recipientsOf = ({ guestIds, inTheMorning = [] }) => [...guestIds, ...inTheMorning];

// A preview will not do here: if the send did arrive, it finds nobody left.
const TextAndAudience = ({ day, order, now }) => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const list = useGuestsById(day.id).data;
  const guests = recipientsOf(order).flatMap((id) => list?.get(id) ?? []);
  return (
    <>
      <SmsBubble>{smsFor(guests[0] ?? ANY_GUEST, { wording: order, event, day, now }).body}</SmsBubble>
      <Names heading={audienceWords(order, t)} names={guests.map(({ name }) => name)} />
      <MomentWarnings day={day} filter={order.filter} atNight={isAtNight(day, event.timeZone, now)} />
    </>
  );
};

/** Offers to finish a send that the server has not answered. By default it then opens its progress. */
export const UnfinishedSendCard = ({ day, onSent }) => {
  const { t } = useTranslation();
  const { unfinished: send, run, running, discard } = useStoredSend(day.id);
  const [online, now] = [useOnline(), useNow()];
  if (!send) return null;

  const count = recipientsOf(send.order).length;
  const details = <TextAndAudience day={day} order={send.order} now={now} />;
  const show = ({ id }) => router.push(progressPath(day, id));
  // A refusal ends the send, and this card with it.
  const tell = (error) => (isFinal(error) ? toast(explain(error, t), 'warn') : Promise.reject(error));
  return (
    <Card icon="pause" title={t('messages.unfinished.title')}>
      <Text className="text-base text-ink">
        {t('messages.unfinished.message', { count, ago: ago(send.createdAt, now, t) })}
      </Text>
      <ConfirmButton
        label={t('messages.unfinished.finish')}
        icon="send"
        variant="primary"
        disabled={!online || running}
        title={t('messages.unfinished.finishQuestion')}
        message={t('messages.unfinished.finishMessage')}
        confirmLabel={t('messages.sendNow')}
        onConfirm={() => run.mutateAsync(send).then(onSent ?? show, tell)}
      >
        {details}
      </ConfirmButton>
      <ConfirmButton
        label={t('messages.unfinished.discard')}
        variant="quiet"
        className="-my-1.5"
        disabled={running}
        destructive
        title={t('messages.unfinished.discardQuestion')}
        message={t('messages.unfinished.discardMessage', { count })}
        onConfirm={discard}
      >
        {details}
      </ConfirmButton>
    </Card>
  );
};
