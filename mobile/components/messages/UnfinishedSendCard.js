import { router } from 'expo-router';
import { Text } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useStoredSend } from '@/hooks/messages/useStoredSend';
import { useOnline } from '@/hooks/remote/useOnline';
import { useNow } from '@/hooks/ui/useNow';
import { audienceWords, KIND_NAMES } from '@/lib/messages/send-words';
import { isFinal } from '@/lib/messages/stored-send';
import { ANY_GUEST, smsFor } from '@/lib/messages/wording';
import { progressPath } from '@/lib/shell/routes';
import { ago, countOf } from '@/lib/words';
import { MomentWarnings } from './SendNotices';
import { Names } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

const TextAndAudience = ({ event, day, order, now }) => {
  const list = useGuestsById(day.id).data;
  const guests = order.guestIds.flatMap((id) => list?.get(id) ?? []);
  return (
    <>
      <SmsBubble>{smsFor(guests[0] ?? ANY_GUEST, { wording: order, event, day, now }).body}</SmsBubble>
      <Names heading={audienceWords(order)} names={guests.map(({ name }) => name)} />
      <MomentWarnings event={event} day={day} filter={order.filter} />
    </>
  );
};

/** Offers to finish a send that the server has not answered. By default it then opens its progress. */
export const UnfinishedSendCard = ({ event, day, onSent }) => {
  const { unfinished: send, run, running, discard } = useStoredSend(day.id);
  const [online, now] = [useOnline(), useNow()];
  if (!send) return null;

  const { kind, guestIds } = send.order;
  const details = <TextAndAudience event={event} day={day} order={send.order} now={now} />;
  const show = ({ id }) => router.push(progressPath(day, id));
  // A refusal ends the send, and this card with it.
  const tell = (error) => (isFinal(error) ? toast(error.message, 'warn') : Promise.reject(error));
  return (
    <Card icon="pause" title="A send is not finished">
      <Text className="text-base text-ink">
        {countOf(guestIds.length, KIND_NAMES[kind])} that you started {ago(send.createdAt, now)} may not have gone.
        Finish or discard this before you send anything new.
      </Text>
      <ConfirmButton
        label="Finish sending"
        icon="send"
        variant="primary"
        disabled={!online || running}
        title="Finish sending?"
        message="Only what has not gone is sent: nobody gets it twice."
        confirmLabel="Send now"
        onConfirm={() => run.mutateAsync(send).then(onSent ?? show, tell)}
      >
        {details}
      </ConfirmButton>
      <ConfirmButton
        label="Discard"
        variant="quiet"
        className="-my-1.5"
        disabled={running}
        destructive
        title="Discard this send?"
        message={`${countOf(guestIds.length, 'guest')} may be left without this ${KIND_NAMES[kind]}. If it did go, it is in the history, so look there before you send it again.`}
        onConfirm={discard}
      >
        {details}
      </ConfirmButton>
    </Card>
  );
};
