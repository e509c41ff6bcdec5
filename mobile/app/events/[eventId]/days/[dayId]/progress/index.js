import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressList } from '@/components/messages/ProgressList';
import { ResendSheet } from '@/components/messages/ResendSheet';
import { StopSheet } from '@/components/messages/StopSheet';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSend } from '@/hooks/messages/useSends';
import { useOnline } from '@/hooks/remote/useOnline';
import { sendName } from '@/lib/messages/send-words';
import { isWithdrawn } from '@/lib/messages/wording';
import { correctSendPath, dayPath } from '@/lib/shell/routes';

function buttonsFor(send, { day, ask }, t) {
  const { id, stoppable, open, leftOut, morningSendId } = send;
  const correct = () => router.push(correctSendPath(day, id));
  const stop = stoppable > 0 && { label: t('progress.stop.label'), variant: 'danger', onPress: () => ask('stop') };
  const notReached = !send.wasStopped &&
    open.failed + open.unknown > 0 && {
      label: t('notReached.title'),
      variant: 'secondary',
      onPress: () => router.push(dayPath(day, 'not-reached')),
    };
  const remedies = isWithdrawn(send)
    ? [leftOut > 0 && { label: t('progress.correct', { count: leftOut }), icon: 'create-outline', onPress: correct }]
    : [
        open.failed > 0 && { label: t('progress.resendFailed', { count: open.failed }), onPress: () => ask('resend') },
        !morningSendId &&
          leftOut > open.failed && {
            label: t('progress.sendToLeftOut', { count: leftOut }),
            variant: 'secondary',
            onPress: correct,
          },
      ];
  return [stop, notReached, ...remedies].filter(Boolean);
}

const ProgressScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const id = useLocalSearchParams().send;
  const query = useSend(day.id, id);
  const [question, ask] = useState(null);
  const [online, dayName] = [useOnline(), useDayName(day)];
  const send = query.data;
  if (!id) return <Redirect href={dayPath(day, 'invitations')} />;
  if (send && !send.queuedAt) return <Redirect href={dayPath(day, 'reminders')} />;

  const buttons = send ? buttonsFor(send, { day, ask }, t) : [];
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button key={button.label} small className="max-w-full grow" disabled={!online} {...button} />
      ))}
    </View>
  );
  const sheet = { day, send, onClose: () => ask(null) };
  return (
    <Screen
      title={t('progress.title')}
      subtitle={send ? `${sendName(send, t)} · ${dayName}` : dayName}
      back={dayPath(day, 'invitations')}
      query={query}
      scroll={false}
      footer={buttons.length > 0 && footer}
    >
      <QueryState query={query}>{() => <ProgressList event={event} day={day} send={send} />}</QueryState>
      {question === 'stop' && <StopSheet {...sheet} />}
      {question === 'resend' && <ResendSheet {...sheet} />}
    </Screen>
  );
};

export default ProgressScreen;
