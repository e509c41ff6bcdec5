import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useMorning, waitingForMorning } from '@/hooks/messages/useMorning';
import { useFixedPreview } from '@/hooks/messages/useSendPreview';
import { useStoredSend } from '@/hooks/messages/useStoredSend';
import { costLine, topicOf } from '@/lib/messages/send-words';
import { clockWords } from '@/lib/reminders/when';
import { randomId } from '@/lib/remote/random-id';
import { dayPath } from '@/lib/shell/routes';
import { Cautions, Confirmation, PreviewError, TextAndCost } from './Confirmation';
import { SkippedGuests } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

/** "Send 3 invitations?", "Thank 3 guests?"; and until the guests are counted, what is to be sent. */
export const questionOf = (order, count, t) =>
  count > 0 ? t(`messages.questions.${topicOf(order)}`, { count }) : t(`messages.names.${topicOf(order)}`);

const Morning = ({ morning: { at, alreadyPlanned, query, isChosen, choose }, showsText, disabled }) => {
  const { t } = useTranslation();
  const time = clockWords(at, useWorkspace().event, t);
  const { sample, guestIds } = query.data ?? {};
  return (
    <>
      {sample && showsText && <SmsBubble>{sample.body}</SmsBubble>}
      {sample && (
        <Checkbox
          label={t('messages.morning.label', { count: guestIds.length, time })}
          detail={`${t('messages.morning.why', { count: guestIds.length })} ${costLine(query.data, t)}`}
          checked={isChosen}
          disabled={disabled}
          onChange={choose}
        />
      )}
      <PreviewError query={query} />
      {alreadyPlanned > 0 && !disabled && (
        <Notice icon="alarm-outline">{t('messages.morning.planned', { count: alreadyPlanned, time })}</Notice>
      )}
    </>
  );
};

const EarlierSendBlocks = ({ day, onClose }) => {
  const { t } = useTranslation();
  const open = () => {
    onClose();
    router.navigate(dayPath(day, 'invitations'));
  };
  return (
    <Notice tone="warn" action={<Button small variant="secondary" label={t('messages.open')} onPress={open} />}>
      {t('messages.unfinished.blocks')}
    </Notice>
  );
};

/**
 * The confirmation of a new `order`, open while mounted. It names the guests that the preview counted, so the server
 * can only leave some out. `name` is the guest's when it is for one, and `children(preview)` stands above the buttons.
 */
export const SendSheet = ({ day, order, name, children, ...sheet }) => {
  const { t } = useTranslation();
  const query = useFixedPreview(day.id, order);
  const preview = query.data;
  const morning = useMorning(day.id, order, preview);
  const { unfinished, run } = useStoredSend(day.id);
  const [key] = useState(randomId);

  const isBlocked = Boolean(unfinished) && unfinished.key !== key;
  const [now, later] = [preview?.guestIds.length, morning.guestIds.length];
  const hasMorning = waitingForMorning(preview).length > 0;
  const request = () => ({
    key,
    order: {
      ...order,
      guestIds: preview.guestIds,
      skipped: preview.skipped,
      ...(later > 0 && { inTheMorning: morning.guestIds }),
    },
    createdAt: new Date().toISOString(),
  });
  return (
    <Confirmation
      title={questionOf(order, now + later, t)}
      subtitle={name}
      confirmLabel={now === 0 && hasMorning ? t('messages.morning.confirm') : undefined}

      {...{ query, request }}
      sending={run}
      refusal={(now > 0 || !hasMorning) && preview?.refusal}
      disabled={isBlocked || morning.query.isLoading || now + later === 0}
      {...sheet}
      cancelLabel={unfinished?.key === key && run.isError ? t('messages.unfinished.later') : sheet.cancelLabel}
    >
      {now > 0 && <TextAndCost preview={preview} />}
      {hasMorning && <Morning morning={morning} showsText={now === 0} disabled={!run.isIdle} />}
      {now > 0 && <Cautions {...{ day, order, preview }} />}
      {(now > 0 || hasMorning) && <SkippedGuests day={day} skipped={preview.skipped} hasMorning={hasMorning} />}
      {isBlocked && <EarlierSendBlocks day={day} onClose={sheet.onClose} />}
      {preview && children?.(preview)}
    </Confirmation>
  );
};
