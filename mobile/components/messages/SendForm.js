import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { PlannedTwice } from '@/components/reminders/PlannedTwice';
import { RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { LANGUAGES } from '@/constants/languages';
import { useSendDraft } from '@/hooks/messages/useSendDraft';
import { useStoredSend } from '@/hooks/messages/useStoredSend';
import { dueWords } from '@/lib/reminders/when';
import { dayPath, goBack, progressPath } from '@/lib/shell/routes';
import { AudienceLine } from './AudienceLine';
import { ChoiceLine } from './ChoiceLine';
import { MessageComposer } from './MessageComposer';
import { AtLimitNotice, AudiencePlaces, LimitWarnings } from './ReminderLimit';
import { SendFooter } from './SendFooter';
import { MissingDetails, MomentWarnings } from './SendNotices';
import { SendSheet } from './SendSheet';
import { SkippedGuests } from './SkippedGuests';
import { UnfinishedSendCard } from './UnfinishedSendCard';
import { WhenLine } from './WhenLine';

function leave(sent, { event, day }) {
  if (sent.state !== 'planned') return router.replace(progressPath(day, sent.id));
  toast(`Planned for ${dueWords(sent.dueAt, event)}.`);
  goBack(dayPath(day, 'reminders'));
}

// Guests are often invited after their reminders are planned.
const skipsOf = ({ skipped }, { when }) =>
  when ? { skipped: skipped.filter(({ reason }) => reason !== 'not_invited'), verb: 'would be skipped' } : { skipped };

const Fields = ({ event, day, planned, send }) => {
  const { draft, change, preview } = send;
  const isReminder = draft.kind === 'reminder';
  const placesToday = !draft.when && !preview?.dueAt && preview?.places;
  return (
    <>
      {placesToday && <AtLimitNotice {...{ event, day, draft, preview }} onPlan={(when) => change({ when })} />}
      <RowGroup>
        <AudienceLine day={day} {...send} />
        {isReminder && <WhenLine {...{ event, day, planned }} {...send} />}
        <ChoiceLine
          label="Language"
          options={LANGUAGES}
          value={draft.language}
          onChange={(language) => change({ language })}
        />
        {isReminder && !draft.when && <AudiencePlaces places={send.query.data?.places} />}
      </RowGroup>
      {send.due && <PlannedTwice day={day} planned={planned} {...send} />}
      <MessageComposer {...send} />
      {preview && <LimitWarnings event={event} preview={preview} />}
      {!draft.when && <MomentWarnings event={event} day={day} filter={draft.audience} />}
      <MissingDetails day={day} />
      {preview && <SkippedGuests day={day} {...skipsOf(preview, draft)} />}
    </>
  );
};

/** The Send screen, from the draft `start`, which may be that of the send `planned`. `frame` is for `Screen`. */
export const SendForm = ({ frame, start, ...scene }) => {
  const { event, day, planned } = scene;
  const send = useSendDraft({ ...scene, start });
  const [request, setRequest] = useState(null);
  const [sent, setSent] = useState(null);
  const unfinished = useStoredSend(day.id).unfinished && !planned && !request;
  const unsaved = planned ? Object.keys(send.changes).length > 0 : send.draft.text.trim() !== start.text;
  // Leaving waits for the render in which nothing is unsaved.
  const onSent = useEffectEvent(() => leave(sent, scene));
  useEffect(() => void (sent && onSent()), [sent]);

  const footer = (
    <SendFooter {...scene} {...send} onSend={() => setRequest({ order: send.order })} onPlanned={setSent} />
  );
  return (
    <Screen {...frame} footer={!unfinished && !sent && footer}>
      {!sent && !request && !planned && <UnfinishedSendCard event={event} day={day} onSent={setSent} />}
      {!sent && !unfinished && <Fields {...scene} send={send} />}
      {!sent && <UnsavedChanges when={unsaved} />}
      <SendSheet {...{ event, day, request }} onSent={setSent} onClose={() => setRequest(null)} />
    </Screen>
  );
};
