import { BatchHistory } from '@/components/messages/BatchHistory';
import { NoGuestsYet } from '@/components/messages/NoGuestsYet';
import { NotReachedCard } from '@/components/messages/NotReachedCard';
import { StartSendCards } from '@/components/messages/StartSendCards';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';

const InvitationsScreen = () => {
  const { event, day } = useWorkspace();
  const query = useSummary(day.id);
  return (
    <Screen title="Invitations" subtitle={day.label} query={query}>
      <UnfinishedSendCard eventId={event.id} dayId={day.id} />
      <NotReachedCard eventId={event.id} dayId={day.id} />
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {(summary) =>
          summary.invited === 0 ? (
            <NoGuestsYet day={day} />
          ) : (
            <>
              <StartSendCards day={day} summary={summary} />
              <BatchHistory event={event} day={day} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};

export default InvitationsScreen;
