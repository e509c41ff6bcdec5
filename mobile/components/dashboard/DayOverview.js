import { isDayOver } from '@karibu/rules/templates.js';
import { GatesCard } from '@/components/door-hosts/GatesCard';
import { CardImageRetry } from '@/components/events/CardImageRetry';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { QueryState } from '@/components/ui/QueryState';
import { useSends } from '@/hooks/messages/useSends';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { useNow } from '@/hooks/ui/useNow';
import { daysUntil } from '@/lib/days/day-progress';
import { nextStep, stepAfterTheDay } from '@/lib/days/next-step';
import { timelineOf } from '@/lib/reminders/timeline';
import { countOf, peopleOf } from '@/lib/words';
import { Arrivals } from './Arrivals';
import { DayFact, DayHeader } from './DayHeader';
import { DayLinks, DayShortcuts } from './DayLinks';
import { InvitationCounts } from './InvitationCounts';
import { NextStep, NextStepSkeleton } from './NextStep';
import { MissedOnOtherDay, MissedReminders, NextReminder } from './ReminderNews';

const Expected = ({ summary: { peopleExpected, notComing } }) => (
  <DayFact icon="people-outline">
    {peopleOf(peopleExpected)} expected{notComing > 0 && ` · ${countOf(notComing, 'guest')} cannot come`}
  </DayFact>
);

const StepAfterTheDay = ({ now, ...standing }) => {
  const { data: sends = [], isLoading } = useSends(standing.day.id);
  if (isLoading) return <NextStepSkeleton />;
  return <NextStep {...stepAfterTheDay({ ...standing, sends, isOver: isDayOver(standing.day, now) })} />;
};

/** One day's page of the dashboard, from the `query` of its summary. What needs an answer comes under the shortcuts. */
export const DayOverview = ({ event, day, otherDays, query }) => {
  const now = useNow();
  const plan = usePlanned(day.id);
  const { missed, planned } = timelineOf(plan.data ?? []);
  // A summary that the last release saved on this device lacks these two.
  const summary = query.data && { peopleExpected: query.data.people, toInvite: query.data.notSent, ...query.data };
  const daysLeft = daysUntil(day, event.timeZone, now);
  const [isToday, isPast] = [daysLeft === 0, daysLeft < 0];
  const hasGuests = summary?.invited > 0;
  const showsArrivals = hasGuests && (isToday || (isPast && summary.checkedIn > 0));
  const isLoading = query.isLoading || plan.isLoading;
  const step = summary && !isPast && !isLoading && nextStep({ event, day, summary, daysLeft, planned });
  const expected = hasGuests && !isToday && !isPast && <Expected summary={summary} />;
  return (
    <>
      <DayHeader event={event} day={day} daysLeft={daysLeft} missedCount={missed.length} facts={expected}>
        {showsArrivals && <Arrivals day={day} summary={summary} isPast={isPast} />}
        {isLoading && <NextStepSkeleton />}
        {step && <NextStep {...step} />}
        {summary && isPast && !isLoading && <StepAfterTheDay event={event} day={day} summary={summary} now={now} />}
      </DayHeader>
      <DayShortcuts day={day} />
      <MissedReminders event={event} day={day} missed={missed} />
      {otherDays.map((other) => (
        <MissedOnOtherDay key={other.id} day={other} />
      ))}
      <CardImageRetry event={event} />
      <UnfinishedSendCard event={event} day={day} />
      <PendingInvitations />
      {planned.length > 0 && !isLoading && !step?.isDone && <NextReminder event={event} day={day} send={planned[0]} />}
      {isToday && <GatesCard day={day} />}
      <QueryState query={query} skeleton={<CardsSkeleton cards={1} />}>
        {() => <InvitationCounts day={day} summary={summary} />}
      </QueryState>
      {!isToday && !isPast && <GatesCard day={day} />}
      <DayLinks day={day} summary={summary} showsArrivals={showsArrivals} />
    </>
  );
};
