import { router } from 'expo-router';
import { useState } from 'react';
import { FixNumberSheet } from '@/components/messages/FixNumberSheet';
import { NotReachedList } from '@/components/messages/NotReachedList';
import { SendSheet, toastQueued } from '@/components/messages/SendSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { BETWEEN_SHEETS_MS } from '@/components/ui/Sheet';
import { useNotReached } from '@/hooks/messages/useMessages';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, progressPath } from '@/lib/shell/routes';

const NotReachedScreen = () => {
  const { event, day } = useWorkspace();
  const query = useNotReached(day.id);
  const [fixing, setFixing] = useState(null);
  const [request, setRequest] = useState(null);

  const offerInvitation = ({ id, name }) => {
    setFixing(null);
    const note = 'The number is saved. The new card has not been sent yet.';
    setTimeout(() => setRequest({ kind: 'invite', guestIds: [id], name, note }), BETWEEN_SHEETS_MS);
  };
  const showSent = ({ queued, batchIds }) => (queued > 1 ? router.push(progressPath(day, batchIds)) : toastQueued());
  const empty = (
    <EmptyState
      icon="checkmark-done"
      title="Nothing to put right"
      message="A guest shows here when their SMS fails, or has no report after an hour."
    >
      <Button
        label="See invitations"
        variant="secondary"
        onPress={() => router.dismissTo(dayPath(day, 'invitations'))}
      />
    </EmptyState>
  );
  return (
    <Screen title="Not reached" subtitle={day.label} query={query} scroll={false}>
      <QueryState query={query} empty={empty}>
        {(rows) => <NotReachedList event={event} day={day} rows={rows} onFix={setFixing} onSend={setRequest} />}
      </QueryState>
      {fixing && (
        <FixNumberSheet
          event={event}
          day={day}
          row={fixing}
          onFixed={offerInvitation}
          onClose={() => setFixing(null)}
        />
      )}
      <SendSheet event={event} day={day} request={request} onSent={showSent} onClose={() => setRequest(null)} />
    </Screen>
  );
};

export default NotReachedScreen;
