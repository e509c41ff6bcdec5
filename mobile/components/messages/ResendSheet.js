import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFixedPreview } from '@/hooks/messages/useSendPreview';
import { useQueueStored } from '@/hooks/messages/useSends';
import { Confirmation, TextAndCost } from './Confirmation';
import { LimitWarnings } from './ReminderLimit';
import { MomentWarnings, StaleWords } from './SendNotices';
import { SkippedGuests } from './SkippedGuests';

const Details = ({ day, send, preview }) => {
  const { t } = useTranslation();
  const { newer, inDoubt } = preview;
  return (
    <>
      <TextAndCost preview={preview} />
      <StaleWords day={day} details={preview.staleDetails} />
      {newer > 0 && <Notice tone="warn">{t('messages.resend.newer', { count: newer })}</Notice>}
      {inDoubt > 0 && <Notice tone="warn">{t('messages.resend.inDoubt', { count: inDoubt })}</Notice>}
      <LimitWarnings preview={preview} />
      <MomentWarnings day={day} filter={send.filter} atNight={preview.atNight} />
      <SkippedGuests day={day} skipped={preview.skipped} />
    </>
  );
};

/** Asks whether `send` should go again: to `guestIds`, or else to all for whom it has certainly failed so far. */
export const ResendSheet = ({ day, send, guestIds, name, ...sheet }) => {
  const { t } = useTranslation();
  const query = useFixedPreview(day.id, { guestIds }, { url: `/sends/${send.id}/resend/preview` });
  const preview = query.data;
  const count = preview?.guestIds.length;
  return (
    <Confirmation
      title={count ? t(`messages.resend.questions.${send.kind}`, { count }) : t('notReached.actions.resend')}
      subtitle={name}
      query={query}
      sending={useQueueStored(day.id, send.id, 'resend')}
      request={() => ({ guestIds: preview.guestIds, acceptsDoubt: preview.inDoubt > 0 })}
      refusal={preview?.refusal}
      {...sheet}
    >
      {count > 0 && <Details {...{ day, send, preview }} />}
    </Confirmation>
  );
};
