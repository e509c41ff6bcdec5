import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressList } from '@/components/messages/ProgressList';
import { SendSheet } from '@/components/messages/SendSheet';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProgress } from '@/hooks/messages/useMessages';
import { useOnline } from '@/hooks/remote/useOnline';
import { useLateSkips } from '@/hooks/messages/useStoredSend';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { batchName, momentAt } from '@/lib/messages/delivery';
import { wordingOf } from '@/lib/messages/wording';
import { dayPath, progressPath } from '@/lib/shell/routes';
import { formatCount } from '@/lib/words';

const Progress = ({ event, day, batchIds }) => {
  const query = useProgress(day.id, batchIds);
  const skipped = useLateSkips(batchIds);
  const online = useOnline();
  const [resend, setResend] = useState(null);
  const { batch, messages = [], resendIds } = query.data ?? {};

  const footer = messages.some(({ open }) => open) && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="secondary"
        label="Not reached"
        onPress={() => router.push(dayPath(day, 'not-reached'))}
      />
      {resendIds.length > 0 && (
        <Button
          className="grow"
          label={`Resend failed (${formatCount(resendIds.length)})`}
          disabled={!online}
          onPress={() => setResend({ kind: batch.kind, guestIds: resendIds, wording: wordingOf(batch), resend: true })}
        />
      )}
    </View>
  );
  return (
    <Screen
      title="Progress"
      subtitle={batch ? `${batchName(batch)} · ${momentAt(batch.createdAt, event)} · ${day.label}` : day.label}
      back={dayPath(day, 'invitations')}
      query={query}
      scroll={false}
      footer={footer}
    >
      <QueryState query={query}>
        {(progress) => <ProgressList day={day} progress={progress} skipped={skipped} />}
      </QueryState>
      <SendSheet
        event={event}
        day={day}
        request={resend}
        onSent={(sent) => router.replace(progressPath(day, sent.batchIds))}
        onClose={() => setResend(null)}
      />
    </Screen>
  );
};

const ProgressScreen = () => {
  const { event, day } = useWorkspace();
  const { send: batches } = useLocalSearchParams();
  if (!batches) return <Redirect href={dayPath(day, 'invitations')} />;
  return <Progress event={event} day={day} batchIds={String(batches).split(',')} />;
};

export default ProgressScreen;
