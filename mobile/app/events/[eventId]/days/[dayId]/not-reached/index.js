import { router } from 'expo-router';
import { useState } from 'react';
import { FixNumberSheet } from '@/components/messages/FixNumberSheet';
import { MarkReachedSheet } from '@/components/messages/MarkReachedSheet';
import { NotReachedList } from '@/components/messages/NotReachedList';
import { SendSheet, toastQueued } from '@/components/messages/SendSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { BETWEEN_SHEETS_MS } from '@/components/ui/Sheet';
import { useFailures } from '@/hooks/messages/useMessages';
import { useReachByHand } from '@/hooks/messages/useReachByHand';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { requestFor } from '@/lib/messages/not-reached';
import { dayPath } from '@/lib/shell/routes';

const NotReachedScreen = () => {
  const { event, day } = useWorkspace();
  const query = useFailures(day.id);
  const byHand = useReachByHand({ event, day });
  const [fixing, setFixing] = useState(null);
  const [request, setRequest] = useState(null);

  const onRemedy = (row, guestIds, name, note) => setRequest({ ...requestFor(row, guestIds, event), name, note });
  const offerInvitation = ({ id, name }) => {
    const remedy = fixing.kind === 'invite' && fixing.remedy === 'resend' ? 'resend' : 'invite';
    const note = 'The number is saved. The new card has not been sent yet.';
    setFixing(null);
    setTimeout(() => onRemedy({ ...fixing, remedy }, [id], name, note), BETWEEN_SHEETS_MS);
  };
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
    <Screen title="Not reached" subtitle={day.label} query={query} scroll={!query.data?.length}>
      <QueryState query={query} empty={empty}>
        {(failures) => <NotReachedList {...{ event, failures, byHand, onRemedy }} onFix={setFixing} />}
      </QueryState>
      {fixing && <FixNumberSheet row={fixing} onFixed={offerInvitation} onClose={() => setFixing(null)} />}
      <SendSheet event={event} day={day} request={request} onSent={toastQueued} onClose={() => setRequest(null)} />
      <MarkReachedSheet {...byHand.offer} />
    </Screen>
  );
};

export default NotReachedScreen;
