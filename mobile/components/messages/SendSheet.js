import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Text, View } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useSendConfirmation } from '@/hooks/messages/useSendConfirmation';
import { useOnline } from '@/hooks/remote/useOnline';
import { costLine, KIND_NAMES, NEEDS_CONNECTION } from '@/lib/messages/send-words';
import { dayPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { LimitWarnings } from './ReminderLimit';
import { LastReminded, MomentWarnings } from './SendNotices';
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

const Details = ({ event, day, request, preview }) => {
  const { guestIds, inDoubt, newer, lastRemindedAt } = preview;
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
      {kind === 'reminder' && !request.resend && lastRemindedAt && <LastReminded event={event} at={lastRemindedAt} />}
      <MomentWarnings event={event} day={day} filter={filter} />
      <SkippedGuests day={day} skipped={preview.skipped} />
    </>
  );
};

const Confirmation = ({ event, day, request, onSent, onClose }) => {
  const online = useOnline();
  const { preview, refusal, failure, blocked, confirm } = useSendConfirmation(day.id, request);
  const interrupted = failure?.refused === false;
  const openUnfinished = () => {
    onClose();
    router.navigate(dayPath(day, 'invitations'));
  };
  return (
    <ConfirmSheet
      open
      title={question(request, preview?.guestIds.length)}
      subtitle={request.name}
      confirmLabel={interrupted ? 'Try again' : 'Send now'}
      cancelLabel={interrupted && request.order ? 'Finish later' : 'Cancel'}
      disabled={!preview || preview.refusal || blocked || !online}
      onConfirm={() => confirm().then(onSent)}
      onClose={onClose}
    >
      {request.note && <Notice tone="good">{request.note}</Notice>}
      {preview?.sample && <Details {...{ event, day, request, preview }} />}
      {!preview && !refusal && online && <ListSkeleton rows={2} />}
      {blocked && (
        <Notice tone="warn" action={<Button small variant="secondary" label="Open" onPress={openUnfinished} />}>
          An earlier send is not finished. Finish or discard it first.
        </Notice>
      )}
      {refusal && refusal !== failure?.message && <Notice tone="warn">{refusal}</Notice>}
      {interrupted && <Notice tone="good">Trying again is safe. Nobody will get it twice.</Notice>}
      {!online && !interrupted && <Notice icon="cloud-offline-outline">{NEEDS_CONNECTION}</Notice>}
    </ConfirmSheet>
  );
};

/**
 * The one confirmation that every send passes. It is open while there is a `request`: `{order}` for a new send,
 * `{planned}` to send that one now, or `{resend, guestIds?}`; with a `note`, and the guest's `name` when it is for one.
 * `onSent` gets the server's answer, also when the sheet was closed meanwhile, but not once its screen is gone.
 */
export const SendSheet = ({ onSent, ...props }) => {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return props.request && <Confirmation {...props} onSent={(answer) => mounted.current && onSent(answer)} />;
};
