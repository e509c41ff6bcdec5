import { router } from 'expo-router';
import { useState } from 'react';
import { MissedReminder } from '@/components/reminders/MissedReminder';
import { SendNowSheet } from '@/components/reminders/SendNowSheet';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { audienceWords } from '@/lib/messages/send-words';
import { timelineOf } from '@/lib/reminders/timeline';
import { dueWords } from '@/lib/reminders/when';
import { dayPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';

const openReminders = (day) => router.push(dayPath(day, 'reminders'));

const MissedNotice = ({ day, count, children }) => (
  <Notice
    tone="warn"
    action={
      <Button small variant="secondary" label={count > 1 ? 'See them' : 'See it'} onPress={() => openReminders(day)} />
    }
  >
    {children}
    {countOf(count, 'reminder was', 'reminders were')} missed.
  </Notice>
);

/** The missed reminders of a day whose tab is not open, and which a host may have no reason to open. */
export const MissedOnOtherDay = ({ day }) => {
  const { missed } = timelineOf(usePlanned(day.id).data ?? []);
  return missed.length > 0 && <MissedNotice day={day} count={missed.length}>{`${day.label}: `}</MissedNotice>;
};

/** One missed reminder is dealt with here. Several would bury the dashboard, so they lead to Reminders. */
export const MissedReminders = ({ event, day, missed }) => {
  const [sendingNow, setSendingNow] = useState(null);
  return (
    <>
      {missed.length === 1 && <MissedReminder event={event} day={day} send={missed[0]} onSendNow={setSendingNow} />}
      {missed.length > 1 && <MissedNotice day={day} count={missed.length} />}
      <SendNowSheet event={event} day={day} send={sendingNow} onClose={() => setSendingNow(null)} />
    </>
  );
};

export const NextReminder = ({ event, day, send }) => (
  <RowGroup>
    <ListRow
      icon="alarm-outline"
      title="Next reminder"
      subtitle={`${dueWords(send.dueAt, event)} · ${audienceWords(send)}`}
      onPress={() => openReminders(day)}
    />
  </RowGroup>
);
