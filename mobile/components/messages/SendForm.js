import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';
import { missingDetails } from '@karibu/rules/templates.js';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useOnline } from '@/hooks/remote/useOnline';
import { useSendDraft } from '@/hooks/messages/useSendDraft';
import { useUnfinishedSend } from '@/hooks/messages/useStoredSend';
import { costLine } from '@/lib/messages/delivery';
import { dayPath, progressPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { AudiencePicker } from './AudiencePicker';
import { LastReminded } from './LastReminded';
import { MessageComposer } from './MessageComposer';
import { NightNotice } from './NightNotice';
import { NEEDS_CONNECTION, SendSheet } from './SendSheet';
import { SkippedGuests } from './SkippedGuests';
import { UnfinishedSendCard } from './UnfinishedSendCard';

/** Why Send is disabled, or null when it is not. */
function obstacle({ problem, unwritten, nobodySelected, error, current, preview }, { online, unfinished }) {
  if (!online) return NEEDS_CONNECTION;
  if (unfinished) return 'Finish or discard the earlier send first.';
  if (unwritten) return 'Write your message first.';
  if (problem) return 'Correct the message first.';
  if (nobodySelected) return 'Nobody is selected. Choose another audience.';
  if (error) return error.message;
  if (!current) return 'Counting…';
  if (preview.guestIds.length > 0) return null;
  return preview.skipped.length > 0
    ? 'Everyone here would be skipped. The reasons are under the message.'
    : 'Nobody is in this audience.';
}

const totals = (preview) =>
  costLine(preview) + (preview.skipped.length > 0 ? ` · ${formatCount(preview.skipped.length)} skipped` : '');

const MissingDetails = ({ day }) => {
  const missing = missingDetails(day);
  if (missing.length === 0) return null;
  const add = () => router.push(dayPath(day, 'edit'));
  return (
    <Notice
      tone="warn"
      action={
        <Button small variant="secondary" label="Add" aria-label={`Add the ${missing.join(' and ')}`} onPress={add} />
      }
    >
      This day has no {missing.join(' or ')} yet, so the SMS leaves {missing.length > 1 ? 'them' : 'it'} out.
    </Notice>
  );
};

/** The Send screen once the day's `guests` have loaded. `frame` is for `Screen`. */
export const SendForm = ({ frame, event, day, kind, guests, audience }) => {
  const send = useSendDraft({ event, day, kind, guests, audience });
  const { draft, change, preview, error } = send;
  const blockedBy = obstacle(send, { online: useOnline(), unfinished: useUnfinishedSend(day.id).send });
  const [confirming, setConfirming] = useState(null);
  const [sent, setSent] = useState(null);
  if (sent) return <Redirect href={progressPath(day, sent.batchIds)} />;

  const count = preview?.guestIds.length;
  const footer = (
    <>
      <Text aria-live="polite" className={`text-center text-sm ${blockedBy ? 'text-label' : 'font-semibold text-ink'}`}>
        {blockedBy ?? totals(preview)}
      </Text>
      {error && <Button small variant="secondary" label="Try again" onPress={send.retry} />}
      <Button
        label={count ? `Send to ${countOf(count, 'guest')}` : 'Send'}
        icon="send"
        disabled={Boolean(blockedBy)}
        onPress={() => setConfirming(send.request)}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      {!confirming && <UnfinishedSendCard eventId={event.id} dayId={day.id} />}
      <NightNotice event={event} />
      <MissingDetails day={day} />
      <AudiencePicker
        audiences={send.audiences}
        value={draft.audience}
        onChange={(next) => change({ audience: next })}
      />
      <MessageComposer kind={kind} draft={draft} sample={send.sample} problem={send.problem} onChange={change} />
      {preview && <SkippedGuests dayId={day.id} skipped={preview.skipped} />}
      {preview && kind === 'reminder' && <LastReminded event={event} preview={preview} />}
      <UnsavedChanges when={draft.text.trim() !== ''} />
      <SendSheet event={event} day={day} request={confirming} onSent={setSent} onClose={() => setConfirming(null)} />
    </Screen>
  );
};
