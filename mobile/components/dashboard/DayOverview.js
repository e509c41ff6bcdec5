import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { peopleInside } from '@karibu/rules/head-count.js';
import { TellGuestsSheet } from '@/components/days/TellGuestsSheet';
import { GatesCard } from '@/components/door-hosts/GatesCard';
import { CardImageRetry } from '@/components/events/CardImageRetry';
import { UnfinishedSendCard } from '@/components/messages/UnfinishedSendCard';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { TeamNotices } from '@/components/team/TeamNotices';
import { QueryState } from '@/components/ui/QueryState';
import { useNextStep } from '@/hooks/dashboard/useNextStep';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { useNow } from '@/hooks/ui/useNow';
import { daysUntil } from '@/lib/days/day-progress';
import { missedWarnings } from '@/lib/reminders/missed';
import { timelineOf } from '@/lib/reminders/timeline';
import { AnswerCounts } from './AnswerCounts';
import { Arrivals } from './Arrivals';
import { DayHeader } from './DayHeader';
import { DayLinks, DayShortcuts } from './DayLinks';
import { InvitationCounts } from './InvitationCounts';
import { NextStep, NextStepSkeleton } from './NextStep';
import { MissedOnOtherDay, MissedReminders, NextReminder } from './ReminderNews';
import { NotReachedGuests, OutdatedGuests } from './WhoLacksWhat';

/** One day's page of the dashboard, from the `query` of its summary. Guests who lack a change come before any next step. */
export const DayOverview = ({ event, day, otherDays, query }) => {
  const { t } = useTranslation();
  const now = useNow();
  // Kept here, since the notice that opens it goes as soon as its guests are told.
  const [isTelling, setTelling] = useState(false);
  const plan = usePlanned(day.id);
  const { planned } = timelineOf(plan.data ?? []);
  const missed = missedWarnings(plan.data ?? [], day, event.timeZone, now);
  const summary = query.data;
  const daysLeft = daysUntil(day, event.timeZone, now);
  const [isToday, isOver] = [daysLeft === 0, daysLeft < 0];
  const { step, isLoading } = useNextStep({ event, day, summary, daysLeft, planned, now }, t);
  const isWaiting = query.isLoading || plan.isLoading || isLoading;
  const hasOutdated = summary?.outdated > 0;
  const shownStep = hasOutdated || isWaiting ? null : step;
  const showsArrivals = summary?.invited > 0 && (isToday || (isOver && peopleInside(summary) > 0));
  return (
    <>
      <DayHeader event={event} day={day} daysLeft={daysLeft} missedCount={missed.length}>
        {showsArrivals && <Arrivals day={day} summary={summary} isOver={isOver} />}
        {hasOutdated && <OutdatedGuests {...{ event, day, summary, planned }} onTell={() => setTelling(true)} />}
        {isWaiting && !hasOutdated && <NextStepSkeleton />}
        {shownStep && <NextStep {...shownStep} />}
      </DayHeader>
      <DayShortcuts day={day} />
      {summary?.notReached > summary?.outdated && <NotReachedGuests day={day} summary={summary} />}
      <MissedReminders event={event} day={day} missed={missed} />
      {otherDays.map((other) => (
        <MissedOnOtherDay key={other.id} event={event} day={other} now={now} />
      ))}
      <CardImageRetry event={event} />
      <UnfinishedSendCard day={day} />
      <PendingInvitations />
      <TeamNotices eventId={event.id} />
      {planned.length > 0 && shownStep && !shownStep.isDone && (
        <NextReminder event={event} day={day} send={planned[0]} />
      )}
      {isToday && <GatesCard day={day} />}
      <QueryState query={query} skeleton={<CardsSkeleton cards={1} />}>
        {() => (
          <>
            <InvitationCounts day={day} summary={summary} />
            {!isOver && <AnswerCounts day={day} summary={summary} offersToAsk={!isToday && step?.name !== 'ask'} />}
          </>
        )}
      </QueryState>
      {!isToday && !isOver && <GatesCard day={day} />}
      <DayLinks event={event} day={day} summary={summary} />
      {isTelling && <TellGuestsSheet day={day} onClose={() => setTelling(false)} />}
    </>
  );
};
