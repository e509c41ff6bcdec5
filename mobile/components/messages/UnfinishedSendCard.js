import { router } from 'expo-router';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useNow } from '@/hooks/ui/useNow';
import { useOnline } from '@/hooks/remote/useOnline';
import { useDiscardSend, useRunSend, useUnfinishedSend } from '@/hooks/messages/useStoredSend';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { KIND_NAMES } from '@/lib/messages/delivery';
import { countGuests } from '@/lib/messages/stored-send';
import { progressPath } from '@/lib/shell/routes';
import { ago, countOf, formatCount } from '@/lib/words';
import { NightNotice } from './NightNotice';

/** Offers to finish a send that the app could not hand over whole. */
export const UnfinishedSendCard = ({ eventId, dayId }) => {
  const { event } = useWorkspace();
  const { send, running } = useUnfinishedSend(dayId);
  const run = useRunSend(dayId);
  const discard = useDiscardSend(dayId);
  const [online, now] = [useOnline(), useNow()];
  if (!send) return null;

  const { total, unconfirmed } = countGuests(send);
  const kind = KIND_NAMES[send.kind];
  const show = ({ batchIds, refusal }) =>
    batchIds.length > 0 ? router.push(progressPath({ id: dayId, eventId }, batchIds)) : toast(refusal, 'warn');
  return (
    <Card icon="pause" title="A send is not finished">
      <Text className="text-base text-ink">
        You started {countOf(total, kind)} {ago(send.createdAt, now)}, and {formatCount(unconfirmed)} may not have gone.
        Finishing sends only what has not: nobody gets it twice.
      </Text>
      <NightNotice event={event} />
      <Button
        label="Finish sending"
        icon="send"
        busy={running}
        disabled={!online && !running}
        onPress={() => run.mutate(send, { onSuccess: show, onError: ({ message }) => toast(message, 'bad') })}
      />
      <ConfirmButton
        label="Discard"
        variant="quiet"
        className="-my-1.5"
        disabled={running}
        destructive
        title="Discard the rest of this send?"
        message={`${countOf(unconfirmed, 'guest')} may be left without this ${kind}. What already went stays in the history, so look there before you send it again.`}
        onConfirm={() => discard.mutateAsync(send)}
      />
    </Card>
  );
};
