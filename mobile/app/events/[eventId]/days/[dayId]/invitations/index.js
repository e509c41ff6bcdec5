import { router } from 'expo-router';
import { NoGuests } from '@/components/guests/AddGuests';
import { InvitationsCard } from '@/components/messages/InvitationsCard';
import { SendHistory } from '@/components/messages/SendHistory';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const InvitationsScreen = () => {
  const { event, day } = useWorkspace();
  const query = useSummary(day.id);
  return (
    <Screen title="Invitations" subtitle={day.label} query={query}>
      <UnfinishedSendCard event={event} day={day} />
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {(summary) =>
          summary.invited === 0 ? (
            <NoGuests day={day} />
          ) : (
            <>
              <InvitationsCard event={event} day={day} summary={summary} />
              <RowGroup>
                <ListRow
                  icon="notifications-outline"
                  title="Reminders"
                  onPress={() => router.push(dayPath(day, 'reminders'))}
                />
              </RowGroup>
              <SendHistory event={event} day={day} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};

export default InvitationsScreen;
