import { useIsFocused } from 'expo-router/react-navigation';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { DoorDesk } from '@/components/door/DoorDesk';
import { DoorFrame } from '@/components/door/DoorFrame';
import { DoorNotices } from '@/components/door/DoorNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useBacklog, useDoorDay, useIsInForeground } from '@/hooks/door/useDoor';
import { useGate, useKeepGate, useOwnDoor, useShift } from '@/hooks/door/useGate';
import { startAt } from '@/lib/shell/routes';

const Gone = () => {
  const { t } = useTranslation();
  const { held } = useBacklog();
  return (
    <>
      <DoorNotices />
      <EmptyState icon="lock-closed-outline" title={t('door.gone.title')} message={t('door.gone.message')}>
        {held > 0 && <Notice tone="warn">{t('door.gone.held', { count: held })}</Notice>}
        <Button label={t('door.gone.events')} onPress={() => startAt('/events')} />
      </EmptyState>
    </>
  );
};

const ScannerHome = () => {
  const { t, i18n } = useTranslation();
  const { eventId, dayId } = useLocalSearchParams();
  const [isFocused, isInForeground] = [useIsFocused(), useIsInForeground()];
  const isInView = isFocused && isInForeground;
  const day = useDoorDay(dayId, isInView);
  const gate = useGate(eventId);
  const switchTo = (id) => router.setParams({ dayId: id });
  useKeepGate(gate, dayId, day);
  useOwnDoor(gate, dayId, isInView && day.phase === 'gone', switchTo);
  useShift(gate, dayId, isInView && day.phase === 'ready', switchTo);

  const named = day.type ? day : (gate.days?.find(({ id }) => id === dayId) ?? day);
  const title = named.label ? dayName(named, i18n.language) : t('door.title');
  const role = { isHost: gate.isHost, dayIds: gate.days?.map(({ id }) => id) };
  return (
    <DoorFrame title={title} params={{ eventId, dayId }} gate={gate}>
      {day.phase === 'gone' ? (
        <Gone />
      ) : (
        <DoorDesk key={dayId} dayId={dayId} day={day} role={role} isActive={isInView} onSwitch={switchTo} />
      )}
    </DoorFrame>
  );
};

export default ScannerHome;
