import { router } from 'expo-router';
import { useState } from 'react';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useForecasts } from '@/hooks/reminders/usePlan';
import { useNow } from '@/hooks/ui/useNow';
import { isDoubled, offersFor, timelineOf } from '@/lib/reminders/timeline';
import { dayPath } from '@/lib/shell/routes';
import { ComingUp } from './ComingUp';
import { MissedReminder } from './MissedReminder';
import { PlannedReminder } from './PlannedReminder';
import { LatecomersOffer, UsualPlanOffer } from './PlanOffers';
import { PlanSheet } from './PlanSheet';
import { SendNowSheet } from './SendNowSheet';
import { SentReminders } from './SentReminders';

const NeedsDate = ({ day }) => (
  <Notice
    icon="calendar-outline"
    action={<Button small variant="secondary" label="Set the date" onPress={() => router.push(dayPath(day, 'edit'))} />}
  >
    Once this day has a date, its reminders can be planned in one step.
  </Notice>
);

const NoReminders = () => (
  <EmptyState
    icon="alarm"
    title="No reminders yet"
    message={`Send one now, or plan it for later. Each guest gets at most ${LIMITS.remindersPerDay} a day.`}
  />
);

/** The body of the Reminders screen, from all the day's `sends`. */
export const ReminderPlan = ({ event, day, sends }) => {
  const now = useNow();
  const forecasts = useForecasts(day.id).data;
  // The sheets stand here, since a row leaves the screen as soon as its sheet has done its work.
  const [orders, setOrders] = useState(null);
  const [sendingNow, setSendingNow] = useState(null);

  const place = { startsAt: day.startsAt, timeZone: event.timeZone };
  const { missed, planned, sent } = timelineOf(sends);
  const { usual, latecomers } = offersFor({ planned, sent }, place, now);
  const rowOf = (send) => ({
    event,
    day,
    send,
    forecast: forecasts?.find(({ sendId }) => sendId === send.id),
    onSendNow: setSendingNow,
  });
  return (
    <>
      {missed.map((send) => (
        <MissedReminder key={send.id} {...rowOf(send)} />
      ))}
      {!day.startsAt && <NeedsDate day={day} />}
      <UsualPlanOffer orders={usual} place={place} onChoose={setOrders} />
      {planned.length > 0 && (
        <ComingUp event={event} day={day} planned={planned} now={now}>
          {(send) => <PlannedReminder {...rowOf(send)} isDoubled={isDoubled(send, planned)} />}
        </ComingUp>
      )}
      <LatecomersOffer orders={latecomers} onChoose={setOrders} />
      {sent.length > 0 && <SentReminders event={event} day={day} sent={sent} />}
      {[missed, planned, sent, usual, latecomers].flat().length === 0 && <NoReminders />}
      {orders && <PlanSheet day={day} place={place} orders={orders} onClose={() => setOrders(null)} />}
      <SendNowSheet event={event} day={day} send={sendingNow} onClose={() => setSendingNow(null)} />
    </>
  );
};
