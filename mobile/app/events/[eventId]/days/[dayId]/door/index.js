import { useIsFocused } from 'expo-router/react-navigation';
import { useLocalSearchParams } from 'expo-router';
import { DoorDesk } from '@/components/door/DoorDesk';
import { DoorFrame } from '@/components/door/DoorFrame';
import { DoorStatus } from '@/components/door/DoorStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDoorDay, useIsInForeground } from '@/hooks/door/useDoor';
import { useGate, useKeepGate } from '@/hooks/door/useGate';
import { startAt } from '@/lib/shell/routes';

const Gone = () => (
  <EmptyState
    icon="lock-closed-outline"
    title="This door is no longer yours"
    message="The host changed the team or removed this day, so its guest list was taken off this phone."
  >
    <Button label="See my events" onPress={() => startAt('/events')} />
  </EmptyState>
);

const ScannerHome = () => {
  const { eventId, dayId } = useLocalSearchParams();
  const [isFocused, isInForeground] = [useIsFocused(), useIsInForeground()];
  const isInView = isFocused && isInForeground;
  const day = useDoorDay(dayId, isInView);
  const gate = useGate(eventId);
  useKeepGate(gate, dayId, day.phase);

  const title = day.label ?? gate.days?.find(({ id }) => id === dayId)?.label ?? 'Door';
  return (
    <DoorFrame title={title} params={{ eventId, dayId }} gate={gate}>
      {day.phase === 'gone' ? (
        <Gone />
      ) : (
        <>
          <DoorStatus day={day} />
          <DoorDesk key={dayId} dayId={dayId} day={day} isActive={isInView} />
        </>
      )}
    </DoorFrame>
  );
};

export default ScannerHome;
