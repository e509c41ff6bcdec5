import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BETWEEN_SHEETS_MS, Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSends } from '@/hooks/messages/useSends';
import { useNow } from '@/hooks/ui/useNow';
import { dayStartOf, offersFor, timelineOf } from '@/lib/reminders/timeline';
import { dueWords } from '@/lib/reminders/when';
import { PlanSheet } from './PlanSheet';

/** What a new start did to the day's reminders, and the usual ones that it now lacks. */
export const MovedPlanSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const { missed, planned, sent } = timelineOf(useSends(day.id).data ?? []);
  const [isPlanning, setPlanning] = useState(false);
  const [orders, setOrders] = useState(null);
  const { usual } = offersFor({ planned, sent }, dayStartOf(day, event), useNow());
  const timeOf = ({ dueAt }) => dueWords(dueAt, event, t);
  // The morning part of a change of plan is not meant to follow the day.
  const unmoved = planned.filter(({ when, filter }) => when.at && filter !== 'outdated');
  const lost = missed.filter(({ missedReason }) => missedReason === 'day_moved');
  function planUsual() {
    setPlanning(true);
    setTimeout(() => setOrders(usual), BETWEEN_SHEETS_MS);
  }

  if (orders) return <PlanSheet {...{ event, day, orders, onClose }} />;
  return (
    <Sheet open={!isPlanning} title={t('reminders.moved.title')} onClose={onClose}>
      <Text className="text-base text-ink">
        {planned.length > 0 ? t('reminders.moved.next', { when: timeOf(planned[0]) }) : t('reminders.moved.noneLeft')}
      </Text>
      {unmoved.length > 0 && (
        <Notice tone="warn">
          {t('reminders.moved.unmoved', { count: unmoved.length, times: unmoved.map(timeOf) })}
        </Notice>
      )}
      {lost.length > 0 && <Notice tone="warn">{t('reminders.moved.missed', { count: lost.length })}</Notice>}
      <View className="gap-2.5">
        {usual.length > 0 && (
          <Button label={t('reminders.moved.planUsual', { count: usual.length })} icon="alarm" onPress={planUsual} />
        )}
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
};
