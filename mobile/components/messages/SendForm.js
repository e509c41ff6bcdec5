import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useSendDraft } from '@/hooks/messages/useSendDraft';
import { useStoredSend } from '@/hooks/messages/useStoredSend';
import { topicOf } from '@/lib/messages/send-words';
import { isWithdrawn } from '@/lib/messages/wording';
import { dayPath, goBack, progressPath } from '@/lib/shell/routes';
import { toastSent } from './Confirmation';
import { SendFields } from './SendFields';
import { SendFooter } from './SendFooter';
import { SendSheet } from './SendSheet';
import { UnfinishedSendCard } from './UnfinishedSendCard';

function leave(sent, { event, day }, t) {
  if (sent.state !== 'planned') return router.replace(progressPath(day, sent.id));
  toastSent(sent, event, t);
  goBack(dayPath(day, 'reminders'));
}

export function titleOf({ planned, corrected }, draft, t) {
  if (planned) return t('send.titles.change');
  return t(corrected && isWithdrawn(corrected) ? 'send.titles.correct' : `send.titles.${topicOf(draft)}`);
}

/** The Send screen, from the draft `start`. That may be of the send `planned`, or a correction of the send `corrected`. */
export const SendForm = ({ subtitle, start, ...scene }) => {
  const { t } = useTranslation();
  const { day, planned } = scene;
  const send = useSendDraft({ ...scene, start });
  const [confirming, setConfirming] = useState(null);
  const [sent, setSent] = useState(null);
  const unfinished = useStoredSend(day.id).unfinished && !planned && !confirming;
  // Leaving waits for the render in which nothing is unsaved.
  const onSent = useEffectEvent(() => leave(sent, scene, t));
  useEffect(() => void (sent && onSent()), [sent]);

  const footer = <SendFooter {...scene} {...send} onSend={() => setConfirming(send.order)} onPlanned={setSent} />;
  return (
    <Screen title={titleOf(scene, send.draft, t)} subtitle={subtitle} footer={!unfinished && !sent && footer}>
      {!sent && !confirming && !planned && <UnfinishedSendCard day={day} onSent={setSent} />}
      {!sent && !unfinished && <SendFields {...scene} send={send} />}
      {!sent && <UnsavedChanges when={planned ? Object.keys(send.changes).length > 0 : send.isTyped} />}
      {confirming && <SendSheet day={day} order={confirming} onSent={setSent} onClose={() => setConfirming(null)} />}
    </Screen>
  );
};
