import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { TellGuestsSheet } from '@/components/days/TellGuestsSheet';
import { Notice } from '@/components/ui/Notice';
import { useSends } from '@/hooks/messages/useSends';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { topicOf } from '@/lib/messages/send-words';
import { dueWords } from '@/lib/reminders/when';
import { DeliveryBar } from './DeliveryBar';
import { Warning } from './SendNotices';
import { SendByline } from './SendRow';
import { SkippedGuests } from './SkippedGuests';
import { SmsBubble } from './SmsBubble';

function sendingWords(secondsLeft, t) {
  if (!secondsLeft) return t('progress.sending');
  if (secondsLeft < 60) return t('progress.secondsLeft', { count: Math.ceil(secondsLeft / 5) * 5 });
  return t('progress.minutesLeft', { count: Math.round(secondsLeft / 60) });
}

function outlook({ queued, failed, unknown, sent, stopped, closed, delivered }, { secondsLeft, wasStopped }, t) {
  if (wasStopped && stopped > 0) return t('progress.stopped', { count: stopped });
  if (queued > 0) return sendingWords(secondsLeft, t);
  if (failed + unknown > 0) return t('progress.notReached', { count: failed + unknown });
  if (sent > 0) return t('progress.awaitingReports');
  if (closed > 0) return t('progress.dealtWith');
  return delivered > 0 ? t('progress.allHaveIt') : '';
}

const Outdated = ({ day, send }) => {
  const { t } = useTranslation();
  const [telling, setTelling] = useState(false);
  return (
    <>
      {send.outdated > 0 && (
        <Warning button={{ label: t('notReached.forAll.update'), onPress: () => setTelling(true) }}>
          {t('progress.outdated', { count: send.outdated })}
        </Warning>
      )}
      {telling && <TellGuestsSheet day={day} onClose={() => setTelling(false)} />}
    </>
  );
};

const MorningPart = ({ event, day, id }) => {
  const { t } = useTranslation();
  const part = usePlanned(day.id).data?.find((send) => send.id === id && send.state === 'planned');
  return (
    part && (
      <Notice icon="alarm-outline">
        {t('progress.morning', { count: part.guestIds.length, when: dueWords(part.dueAt, event, t) })}
      </Notice>
    )
  );
};

const Correction = ({ event, day, id }) => {
  const { t } = useTranslation();
  const correction = useSends(day.id).data?.find(({ replaces, queuedAt }) => replaces === id && queuedAt);
  return (
    correction && (
      <Notice icon="create-outline">
        {t('progress.corrected', { count: correction.total, when: dueWords(correction.queuedAt, event, t) })}
      </Notice>
    )
  );
};

/** How far a send has come, and what it said to its first guest. */
export const ProgressSummary = ({ event, day, send, counts }) => {
  const { t } = useTranslation();
  const { total, guests, sample, morningSendId } = send;
  const namesDetails = !send.wasStopped && !['custom', 'thanks'].includes(topicOf(send));
  return (
    <View className="gap-3 border-b border-hairline bg-surface p-gutter">
      <Text aria-live="polite" className="text-2xl font-bold text-ink">
        {t('progress.delivered', { delivered: counts.delivered, total: guests.length })}
      </Text>
      <DeliveryBar counts={counts} />
      {send.waitingForGateway ? (
        <Notice tone="warn" icon="time-outline">
          {t('progress.waitingForGateway')}
        </Notice>
      ) : (
        <Text className="text-sm text-label">
          {outlook(counts, send, t)}
          {total > guests.length && ` ${t('progress.someDeleted', { total })}`}
        </Text>
      )}
      {send.wasStopped && <Correction event={event} day={day} id={send.id} />}
      {morningSendId && <MorningPart event={event} day={day} id={morningSendId} />}
      <View className="gap-1.5">
        <SendByline event={event} send={send} />
        {Boolean(sample) && <SmsBubble>{sample}</SmsBubble>}
        {total > 1 && <Text className="text-xs text-label">{t('progress.firstCopy')}</Text>}
      </View>
      {namesDetails && <Outdated day={day} send={send} />}
      <SkippedGuests
        day={day}
        skipped={send.skipped}
        names={send.skippedNames}
        hasMorning={Boolean(morningSendId)}
        tense="were"
      />
    </View>
  );
};
