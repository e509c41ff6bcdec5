import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressList } from '@/components/messages/ProgressList';
import { SendSheet, toastQueued } from '@/components/messages/SendSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSend, useStopSend } from '@/hooks/messages/useSends';
import { useOnline } from '@/hooks/remote/useOnline';
import { sendName } from '@/lib/messages/send-words';
import { dayPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';

const Actions = ({ day, send, onResend }) => {
  const { stoppable, open } = send;
  const stop = useStopSend(day.id);
  const button = { small: true, className: 'grow', disabled: !useOnline() };
  const seeFailures = () => router.push(dayPath(day, 'not-reached'));
  return (
    <View className="flex-row flex-wrap gap-2">
      {stoppable > 0 && (
        <ConfirmButton
          {...button}
          destructive
          label="Stop"
          title="Stop this send?"
          message={`${countOf(stoppable, 'guest')} still waiting will not get it. What has left cannot be called back.`}
          cancelLabel="Keep sending"
          onConfirm={() => stop.mutateAsync(send)}
        />
      )}
      {open.failed + open.unknown > 0 && (
        <Button small className="grow" variant="secondary" label="Not reached" onPress={seeFailures} />
      )}
      {open.failed > 0 && (
        <Button {...button} label={`Resend failed (${formatCount(open.failed)})`} onPress={onResend} />
      )}
    </View>
  );
};

const ProgressScreen = () => {
  const { event, day } = useWorkspace();
  const id = useLocalSearchParams().send;
  const query = useSend(day.id, id);
  const [request, setRequest] = useState(null);
  const send = query.data;
  if (!id) return <Redirect href={dayPath(day, 'invitations')} />;
  if (send && !send.queuedAt) return <Redirect href={dayPath(day, 'reminders')} />;

  const hasActions = Boolean(send) && send.stoppable + send.open.failed + send.open.unknown > 0;
  return (
    <Screen
      title="Progress"
      subtitle={send ? `${sendName(send)} · ${day.label}` : day.label}
      back={dayPath(day, 'invitations')}
      query={query}
      scroll={false}
      footer={hasActions && <Actions day={day} send={send} onResend={() => setRequest({ resend: send })} />}
    >
      <QueryState query={query}>{() => <ProgressList event={event} day={day} send={send} />}</QueryState>
      <SendSheet {...{ event, day, request }} onSent={toastQueued} onClose={() => setRequest(null)} />
    </Screen>
  );
};

export default ProgressScreen;
