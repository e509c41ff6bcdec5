import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissedReminder } from '@/components/reminders/MissedReminder';
import { SendNowSheet } from '@/components/reminders/SendNowSheet';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDayName } from '@/hooks/days/useDayName';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { missedWarnings } from '@/lib/reminders/missed';
import { dueWords } from '@/lib/reminders/when';
import { dayPath } from '@/lib/shell/routes';

const openReminders = (day) => router.push(dayPath(day, 'reminders'));

const MissedNotice = ({ day, count, children }) => {
  const { t } = useTranslation();
  const see = t('dashboard.missed.see', { count });
  return (
    <Notice tone="warn" action={<Button small variant="secondary" label={see} onPress={() => openReminders(day)} />}>
      {children}
    </Notice>
  );
};

/** The missed reminders of a day whose tab is not open, and which a host may have no reason to open. */
export const MissedOnOtherDay = ({ event, day, now }) => {
  const { t } = useTranslation();
  const name = useDayName(day);
  const count = missedWarnings(usePlanned(day.id).data ?? [], day, event.timeZone, now).length;
  if (count === 0) return null;
  return (
    <MissedNotice day={day} count={count}>
      {t('dashboard.missed.onOtherDay', { count, day: name })}
    </MissedNotice>
  );
};

/** One missed reminder is dealt with here. Several would bury the dashboard, so they lead to Reminders. */
export const MissedReminders = ({ event, day, missed }) => {
  const { t } = useTranslation();
  const [sendingNow, setSendingNow] = useState(null);
  const count = missed.length;
  return (
    <>
      {count === 1 && <MissedReminder event={event} day={day} send={missed[0]} onSendNow={setSendingNow} />}
      {count > 1 && (
        <MissedNotice day={day} count={count}>
          {t('dashboard.missed.several', { count })}
        </MissedNotice>
      )}
      <SendNowSheet day={day} send={sendingNow} onClose={() => setSendingNow(null)} />
    </>
  );
};

export const NextReminder = ({ event, day, send }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="alarm-outline"
        title={t('dashboard.nextReminder')}
        subtitle={dueWords(send.dueAt, event, t)}
        onPress={() => openReminders(day)}
      />
    </RowGroup>
  );
};
