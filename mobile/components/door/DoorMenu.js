import { router } from 'expo-router';
import { View } from 'react-native';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { ChoiceChips } from '@/components/ui/Chips';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEvents } from '@/hooks/useEvents';
import { dayPath, eventPath, startAt } from '@/lib/routes';
import { SignOutButton } from './SignOutButton';

const OtherEvents = ({ eventId, go }) => {
  const others = useEvents().data?.filter(({ id }) => id !== eventId) ?? [];
  return (
    <RowGroup>
      {others.map(({ id, title }) => (
        <ListRow key={id} icon="heart-outline" title={title} onPress={go(() => startAt(eventPath(id)))} />
      ))}
      <ListRow icon="albums-outline" title="All my events" onPress={go(() => router.push('/events'))} />
    </RowGroup>
  );
};

/** Other days for everyone. It is a scanner's only menu, so for them it also holds their events and account. */
export const DoorMenu = ({ open, onClose, eventId, dayId, days = [], isHost }) => {
  const go = (navigate) => (choice) => {
    onClose();
    navigate(choice);
  };
  return (
    <Sheet open={open} title="Menu" onClose={onClose}>
      {days.some(({ id }) => id !== dayId) && (
        <ChoiceChips
          label="Check guests in for"
          options={days.map(({ id, label }) => ({ value: id, label }))}
          value={dayId}
          onChange={go((id) => id !== dayId && router.replace(dayPath({ eventId, id }, 'door')))}
        />
      )}
      {isHost ? (
        <RowGroup>
          <ListRow
            icon="list-outline"
            title="Door log and printable list"
            onPress={go(() => router.push(dayPath({ eventId, id: dayId }, 'door-log')))}
          />
        </RowGroup>
      ) : (
        <>
          <PendingInvitations />
          <OtherEvents eventId={eventId} go={go} />
          <View className="gap-2.5">
            <SignOutButton />
            <DeleteAccountButton />
          </View>
        </>
      )}
    </Sheet>
  );
};
