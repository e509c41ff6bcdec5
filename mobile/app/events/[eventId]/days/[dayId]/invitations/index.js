import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoGuests } from '@/components/guests/AddGuests';
import { InvitationsCard } from '@/components/messages/InvitationsCard';
import { SendHistory } from '@/components/messages/SendHistory';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDayName } from '@/hooks/days/useDayName';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const InvitationsScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const query = useSummary(day.id);
  const link = (screen, icon, title, subtitle) => (
    <ListRow {...{ icon, title, subtitle }} onPress={() => router.push(dayPath(day, screen))} />
  );
  return (
    <Screen title={t('invitations.title')} subtitle={useDayName(day)} query={query}>
      <UnfinishedSendCard day={day} />
      <QueryState query={query} skeleton={<CardsSkeleton />}>
        {(summary) =>
          summary.invited === 0 ? (
            <NoGuests day={day} />
          ) : (
            <>
              <InvitationsCard day={day} summary={summary} />
              <RowGroup>
                {summary.notReached > 0 &&
                  link(
                    'not-reached',
                    'alert-circle',
                    t('notReached.title'),
                    t('invitations.notReached', { count: summary.notReached }),
                  )}
                {link('reminders', 'notifications-outline', t('reminders.title'))}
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
