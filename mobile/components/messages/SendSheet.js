import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useOnline } from '@/hooks/remote/useOnline';
import { useSendConfirmation } from '@/hooks/messages/useSendConfirmation';
import { costLine, KIND_NAMES } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { Addressee } from './Addressee';
import { LastReminded } from './LastReminded';
import { NightNotice } from './NightNotice';
import { SkippedGuests } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

export const NEEDS_CONNECTION = 'You are offline. Sending needs a connection.';

/** An `onSent` for screens that show the message's status themselves. */
export const toastQueued = () => toast('The SMS is on its way.');

function question({ kind, resend, name }, count) {
  const verb = resend ? 'Resend' : 'Send';
  if (name) return `${verb} the ${KIND_NAMES[kind]}?`;
  return count ? `${verb} ${countOf(count, KIND_NAMES[kind])}?` : `${verb} ${KIND_NAMES[kind]}s`;
}

const doubt = ({ inDoubt, guestIds }) =>
  guestIds.length === 1
    ? 'The last one may already have arrived. If it did, this guest gets it twice and you pay for both.'
    : `For ${inDoubt} of these guests, the last one may already have arrived. They could get it twice.`;

const Details = ({ event, day, request, preview }) => (
  <>
    {preview.sample && (
      <View className="gap-2">
        <SmsBubble>{preview.sample.body}</SmsBubble>
        <Text className="text-base font-semibold text-ink">
          {countOf(preview.guestIds.length, 'guest')} · {costLine(preview)}
        </Text>
      </View>
    )}
    {preview.inDoubt > 0 && <Notice tone="warn">{doubt(preview)}</Notice>}
    {request.kind === 'reminder' && !request.resend && <LastReminded event={event} preview={preview} />}
    <SkippedGuests dayId={day.id} skipped={preview.skipped} />
    {preview.sample && <NightNotice event={event} />}
  </>
);

const Confirmation = ({ event, day, request, onSent, onClose }) => {
  const online = useOnline();
  const { name, note, ...rest } = request;
  const { preview, dealtWith, blocked, busy, interrupted, error, confirm } = useSendConfirmation({
    event,
    day,
    request: rest,
    onSent,
  });
  const count = preview?.guestIds.length;
  const openUnfinished = () => {
    onClose();
    router.navigate(dayPath(day, 'invitations'));
  };
  return (
    <Sheet open title={question(request, count)} onClose={onClose}>
      {name && <Addressee name={name} />}
      {note && <Notice tone="good">{note}</Notice>}
      {preview && <Details event={event} day={day} request={request} preview={preview} />}
      {!preview && !dealtWith && !error && online && (
        <Skeleton className="gap-3">
          <Bone className="h-24 rounded-2xl" />
          <Bone className="h-5 w-1/2" />
        </Skeleton>
      )}
      {dealtWith && (
        <Notice tone="good">This has been put right in the meantime, so there is nothing to resend.</Notice>
      )}
      {blocked && (
        <Notice tone="warn" action={<Button small variant="secondary" label="Open" onPress={openUnfinished} />}>
          An earlier send is not finished. Finish or discard it first.
        </Notice>
      )}
      {error && <Notice tone="bad">{interrupted ? `${error} Nobody will get it twice.` : error}</Notice>}
      {!online && !busy && !error && <Notice icon="cloud-offline-outline">{NEEDS_CONNECTION}</Notice>}
      <View className="gap-2.5">
        <Button
          label={interrupted ? 'Try again' : 'Send now'}
          icon="send"
          busy={busy}
          disabled={!busy && (!count || blocked || !online)}
          onPress={confirm}
        />
        <Button label={interrupted ? 'Finish later' : 'Cancel'} variant="secondary" disabled={busy} onPress={onClose} />
      </View>
    </Sheet>
  );
};

/**
 * The one confirmation that every send and resend passes. It is open while there is a `request`:
 * `{kind, guestIds | filter, wording?, resend?, name?, note?}`, with the guest's `name` when it is for one.
 * `onSent` gets the outcome, also when the sheet was closed meanwhile, but not once its screen is gone.
 */
export const SendSheet = ({ request, onSent, onClose, ...workspace }) => {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  const finish = (outcome) => {
    if (!mounted.current) return;
    onClose();
    onSent(outcome);
  };
  return request && <Confirmation {...workspace} request={request} onSent={finish} onClose={onClose} />;
};
