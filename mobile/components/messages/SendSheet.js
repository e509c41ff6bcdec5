import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import { SilentGatesWarning } from '@/components/door-hosts/SilentGatesWarning';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useSendConfirmation } from '@/hooks/messages/useSendConfirmation';
import { useOnline } from '@/hooks/remote/useOnline';
import { costLine, KIND_NAMES, NEEDS_CONNECTION } from '@/lib/messages/send-words';
import { dayPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { LastReminded } from './LastReminded';
import { NightNotice } from './NightNotice';
import { LimitWarnings } from './ReminderLimit';
import { SkippedGuests } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

/** An `onSent` for screens that show the message's status themselves. */
export const toastQueued = ({ queued }) =>
  toast(queued > 1 ? `${countOf(queued, 'message')} are on their way.` : 'The SMS is on its way.');

function question({ order, planned, resend, name }, count) {
  const [verb, kind] = [resend ? 'Resend' : 'Send', KIND_NAMES[(order ?? planned ?? resend).kind]];
  if (name) return `${verb} the ${kind}?`;
  return count ? `${verb} ${countOf(count, kind)}?` : `${verb} ${kind}s`;
}

const Skipped = ({ day, skipped }) => {
  const guests = useGuestsById(day.id).data;
  return <SkippedGuests skipped={skipped} nameOf={(id) => guests?.get(id)?.name} />;
};

const Details = ({ event, day, request, preview }) => {
  const { guestIds, inDoubt, newer } = preview;
  const { kind, filter } = request.order ?? request.planned ?? request.resend;
  const some = (count) => (guestIds.length === 1 ? 'this guest' : countOf(count, 'guest'));
  return (
    <>
      <View className="gap-2">
        <SmsBubble>{preview.sample.body}</SmsBubble>
        <Text className="text-base font-semibold text-ink">
          {countOf(guestIds.length, 'guest')} · {costLine(preview)}
        </Text>
      </View>
      {newer > 0 && (
        <Notice tone="warn">There is a newer message for {some(newer)}. This older one would arrive after it.</Notice>
      )}
      {inDoubt > 0 && (
        <Notice tone="warn">
          The last one may already have arrived for {some(inDoubt)}. If it did, they get it twice and you pay for both.
        </Notice>
      )}
      <LimitWarnings event={event} preview={preview} />
      {filter === 'not_arrived' && <SilentGatesWarning day={day} />}
      {kind === 'reminder' && !request.resend && <LastReminded event={event} preview={preview} />}
      <NightNotice event={event} />
    </>
  );
};

const Confirmation = ({ event, day, request, onSent, onClose }) => {
  const online = useOnline();
  const { preview, blocked, busy, interrupted, error, confirm } = useSendConfirmation(day.id, request, onSent);
  const refusal = preview?.refusal?.message;
  const openUnfinished = () => {
    onClose();
    router.navigate(dayPath(day, 'invitations'));
  };
  return (
    <Sheet open title={question(request, preview?.guestIds.length)} subtitle={request.name} onClose={onClose}>
      {request.note && <Notice tone="good">{request.note}</Notice>}
      {preview?.sample && <Details {...{ event, day, request, preview }} />}
      {preview?.sample && preview.skipped.length > 0 && <Skipped day={day} skipped={preview.skipped} />}
      {!preview && !error && online && (
        <Skeleton className="gap-3">
          <Bone className="h-24 rounded-2xl" />
          <Bone className="h-5 w-1/2" />
        </Skeleton>
      )}
      {blocked && (
        <Notice tone="warn" action={<Button small variant="secondary" label="Open" onPress={openUnfinished} />}>
          An earlier send is not finished. Finish or discard it first.
        </Notice>
      )}
      {refusal && <Notice tone="warn">{refusal}</Notice>}
      {error && !refusal && <Notice tone="bad">{interrupted ? `${error} Nobody will get it twice.` : error}</Notice>}
      {!online && !busy && !error && <Notice icon="cloud-offline-outline">{NEEDS_CONNECTION}</Notice>}
      <View className="gap-2.5">
        <Button
          label={interrupted ? 'Try again' : 'Send now'}
          icon="send"
          busy={busy}
          disabled={!busy && (!preview || refusal || blocked || !online)}
          onPress={confirm}
        />
        <Button
          label={interrupted && request.order ? 'Finish later' : 'Cancel'}
          variant="secondary"
          disabled={busy}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
};

/**
 * The one confirmation that every send passes. It is open while there is a `request`: `{order}` for a new send,
 * `{planned}` to send that one now, or `{resend, guestIds?}`; with a `note`, and the guest's `name` when it is for one.
 * `onSent` gets the server's answer, also when the sheet was closed meanwhile, but not once its screen is gone.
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
