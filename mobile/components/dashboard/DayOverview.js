import { CardImageRetry } from '@/components/events/CardImageRetry';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { QueryState } from '@/components/ui/QueryState';
import { useNow } from '@/hooks/ui/useNow';
import { daysUntil } from '@/lib/days/day-progress';
import { nextStep, stepAfterTheDay } from '@/lib/days/next-step';
import { countOf, peopleOf } from '@/lib/words';
import { Arrivals } from './Arrivals';
import { DayFact, DayHeader } from './DayHeader';
import { DayLinks, DayShortcuts } from './DayLinks';
import { InvitationCounts } from './InvitationCounts';
import { NextStep, NextStepSkeleton } from './NextStep';

const Expected = ({ summary: { people, peopleExpected = people, notComing } }) => (
  <DayFact icon="people-outline">
    {peopleOf(peopleExpected)} expected{notComing > 0 && ` · ${countOf(notComing, 'card')} cannot come`}
  </DayFact>
);

/** One day's page of the dashboard, from the `query` of its summary. What needs an answer comes under the shortcuts. */
export const DayOverview = ({ event, day, query }) => {
  const summary = query.data;
  const daysLeft = daysUntil(day, event.timeZone, useNow());
  const hasGuests = summary?.invited > 0;
  const showsArrivals = hasGuests && (daysLeft === 0 || (daysLeft < 0 && summary.checkedIn > 0));
  const isAhead = daysLeft === null || daysLeft > 0;
  const standing = { event, day, summary, daysLeft, planned: [], sends: [], isOver: true };
  return (
    <>
      <DayHeader
        event={event}
        day={day}
        daysLeft={daysLeft}
        facts={hasGuests && isAhead && <Expected summary={summary} />}
      >
        {showsArrivals && <Arrivals day={day} summary={summary} isPast={daysLeft < 0} />}
        {summary ? (
          <NextStep {...(daysLeft < 0 ? stepAfterTheDay : nextStep)(standing)} />
        ) : (
          query.isLoading && <NextStepSkeleton />
        )}
      </DayHeader>
      <DayShortcuts day={day} />
      <CardImageRetry event={event} />
      <UnfinishedSendCard eventId={event.id} dayId={day.id} />
      <PendingInvitations />
      <QueryState query={query} skeleton={<CardsSkeleton cards={1} />}>
        {() => <InvitationCounts day={day} summary={summary} />}
      </QueryState>
      <DayLinks day={day} summary={summary} showsArrivals={showsArrivals} />
    </>
  );
};
