import { useTranslation } from 'react-i18next';
import { dueAt } from '@karibu/rules/planned.js';
import { TEMPLATE_IDS } from '@karibu/rules/templates.js';
import { SilentGatesWarning } from '@/components/door-hosts/SilentGatesWarning';
import { PlannedTwice } from '@/components/reminders/PlannedTwice';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { LANGUAGES } from '@/constants/languages';
import { useNow } from '@/hooks/ui/useNow';
import { morningAfter, withTemplate } from '@/lib/messages/draft';
import { isWithdrawn } from '@/lib/messages/wording';
import { dayStartOf } from '@/lib/reminders/timeline';
import { clockWords } from '@/lib/reminders/when';
import { AudienceLine } from './AudienceLine';
import { ChoiceLine } from './ChoiceLine';
import { MessageComposer } from './MessageComposer';
import { AudiencePlaces, LimitWarnings } from './ReminderLimit';
import { MissingDetails, NightWarning } from './SendNotices';
import { SkippedGuests } from './SkippedGuests';
import { WhenLine } from './WhenLine';

// Only reminders can be planned.
const Night = ({ event, day, draft, due, change }) => {
  const { t } = useTranslation();
  const now = useNow();
  const when = morningAfter(draft.when, due ?? now, event.timeZone);
  const button = draft.kind === 'reminder' && {
    icon: 'alarm-outline',
    label: t('send.planForMorning', { time: clockWords(dueAt(when, dayStartOf(day, event)), event, t) }),
    onPress: () => change({ when }),
  };
  return <NightWarning button={button} />;
};

// Guests are often invited after their reminders are planned.
const skipsOf = ({ skipped, morningAt }, { when }) =>
  when
    ? { skipped: skipped.filter(({ reason }) => reason !== 'not_invited'), tense: 'would' }
    : { skipped, hasMorning: Boolean(morningAt) };

/** The body of the Send form. `send` is what `useSendDraft` gives. */
export const SendFields = ({ event, day, planned, corrected, send }) => {
  const { t } = useTranslation();
  const { draft, change, preview } = send;
  const isReminder = draft.kind === 'reminder';
  return (
    <>
      <RowGroup>
        <ChoiceLine
          label={t('send.message')}
          options={TEMPLATE_IDS[draft.kind].map((value) => ({ value, label: t(`messages.names.${value}`) }))}
          value={draft.templateId}
          onChange={(templateId) => change(withTemplate(draft, templateId))}
        />
        <AudienceLine {...{ day, corrected }} {...send} />
        {isReminder && <WhenLine {...{ event, day, planned }} {...send} />}
        <ChoiceLine
          label={t('common.language')}
          options={LANGUAGES}
          value={draft.language}
          onChange={(language) => change({ language })}
        />
        {isReminder && !draft.when && <AudiencePlaces places={send.query.data?.places} />}
      </RowGroup>
      {preview?.atNight && <Night {...{ event, day }} {...send} />}
      {send.due && <PlannedTwice day={day} planned={planned} {...send} />}
      {corrected && isWithdrawn(corrected) && corrected.text === send.order.text && (
        <Notice tone="warn">{t(corrected.wasStopped ? 'send.sameAsStopped' : 'send.sameAsCorrected')}</Notice>
      )}
      {planned?.text && send.clashes.includes('text') && (
        <Notice tone="warn">{t('send.changedMeanwhile', { text: planned.text })}</Notice>
      )}
      <MessageComposer {...send} />
      {preview && <LimitWarnings preview={preview} />}
      {!draft.when && draft.audience === 'not_arrived' && <SilentGatesWarning day={day} />}
      {draft.templateId !== 'thanks' && <MissingDetails day={day} />}
      {preview && <SkippedGuests day={day} {...skipsOf(preview, draft)} />}
    </>
  );
};
