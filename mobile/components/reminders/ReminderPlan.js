import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@karibu/rules/limits.js';
import { isBeforeStart } from '@karibu/rules/planned.js';
import { Warning } from '@/components/messages/SendNotices';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/ui/useNow';
import { missedWarnings } from '@/lib/reminders/missed';
import { dayStartOf, instantOf, isDoubled, offersFor, timelineOf } from '@/lib/reminders/timeline';
import { dayPath } from '@/lib/shell/routes';
import { ComingUp } from './ComingUp';
import { MissedReminder } from './MissedReminder';
import { PastReminders } from './PastReminders';
import { PlannedReminder } from './PlannedReminder';
import { MoreOffers, UsualPlanOffer } from './PlanOffers';
import { PlanSheet } from './PlanSheet';
import { SendNowSheet } from './SendNowSheet';

/** The body of the Reminders screen, from all the day's `sends`. */
export const ReminderPlan = ({ event, day, sends }) => {
  const { t } = useTranslation();
  const now = useNow();
  // The sheets stand here, since a row leaves the screen as soon as its sheet has done its work.
  const [orders, setOrders] = useState(null);
  const [sendingNow, setSendingNow] = useState(null);

  const { missed, planned, sent } = timelineOf(sends);
  const warnings = missedWarnings(missed, day, event.timeZone, now);
  const past = [...sent, ...missed.filter((send) => !warnings.includes(send))].sort(
    (a, b) => instantOf(b) - instantOf(a),
  );
  const { usual, extras } = offersFor({ planned, sent }, dayStartOf(day, event), now);
  const leadsWithUsual = usual.length > 0 && !planned.some(({ dueAt }) => isBeforeStart(dueAt, day));
  const row = { event, day, onSendNow: setSendingNow };
  return (
    <>
      {warnings.map((send) => (
        <MissedReminder key={send.id} {...row} send={send} />
      ))}
      {!day.startsAt && (
        <Warning
          icon="calendar-outline"
          button={{ label: t('send.add.date'), onPress: () => router.push(dayPath(day, 'edit')) }}
        >
          {t('reminders.needsDate')}
        </Warning>
      )}
      {leadsWithUsual && <UsualPlanOffer event={event} day={day} orders={usual} onChoose={setOrders} />}
      {planned.length > 0 && (
        <ComingUp event={event} day={day} planned={planned} now={now}>
          {(send) => <PlannedReminder {...row} send={send} isDoubled={isDoubled(send, planned)} />}
        </ComingUp>
      )}
      <MoreOffers usual={leadsWithUsual ? [] : usual} extras={extras} onChoose={setOrders} />
      {past.length > 0 && <PastReminders event={event} day={day} past={past} />}
      {[missed, planned, sent, usual, extras].flat().length === 0 && (
        <EmptyState
          icon="alarm"
          title={t('reminders.none')}
          message={t('messages.limit.rule', { most: LIMITS.remindersPerDay })}
        />
      )}
      {orders && <PlanSheet event={event} day={day} orders={orders} onClose={() => setOrders(null)} />}
      <SendNowSheet day={day} send={sendingNow} onClose={() => setSendingNow(null)} />
    </>
  );
};
