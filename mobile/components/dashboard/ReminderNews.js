import { router } from 'expo-router';
import { useState } from 'react';
import { MissedReminder } from '@/components/reminders/MissedReminder';
import { SendNowSheet } from '@/components/reminders/SendNowSheet';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { audienceWords } from '@/lib/messages/send-words';
import { dueWords } from '@/lib/reminders/when';
import { dayPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';

const openReminders = (day) => router.push(dayPath(day, 'reminders'));

/** One missed reminder is dealt with here. Several would bury the dashboard, so they lead to Reminders. */
export const MissedReminders = ({ event, day, missed }) => {
  const [sendingNow, setSendingNow] = useState(null);
  const seeThem = <Button small variant="secondary" label="See them" onPress={() => openReminders(day)} />;
  return (
    <>
      {missed.length === 1 && <MissedReminder event={event} day={day} send={missed[0]} onSendNow={setSendingNow} />}
      {missed.length > 1 && (
        <Notice tone="warn" action={seeThem}>
          {countOf(missed.length, 'reminder')} were missed.
        </Notice>
      )}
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
