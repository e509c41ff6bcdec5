import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { SignOutButton } from '@/components/account/SignOutButton';
import { LeaveEventButton } from '@/components/team/LeaveEventButton';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { ChoiceChips } from '@/components/ui/Chips';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEvents } from '@/hooks/events/useEvents';
import { useGate } from '@/hooks/door/useGate';
import { dayPath, eventPath, startAt } from '@/lib/shell/routes';

const OtherEvents = ({ eventId }) => {
  const others = useEvents().data?.filter(({ id }) => id !== eventId) ?? [];
  return (
    <Section title="Events">
      <RowGroup>
        {others.map(({ id, title }) => (
          <ListRow key={id} icon="heart-outline" title={title} onPress={() => startAt(eventPath(id))} />
        ))}
        <ListRow icon="albums-outline" title="All my events" onPress={() => router.push('/events')} />
      </RowGroup>
    </Section>
  );
};

/** Other days for everyone. It is a scanner's only menu, so for them it also holds their events and account. */
const DoorMenuScreen = () => {
  const { eventId, dayId } = useLocalSearchParams();
  const { event, days = [], isHost } = useGate(eventId);
  const pathOf = (id, screen) => dayPath({ eventId, id }, screen);
  return (
    <Screen title="Menu" subtitle={event?.title} back={eventId ? eventPath(eventId, 'door') : '/'} banners={false}>
      {days.length > 1 && (
        <Section title="Day at this door">
          <ChoiceChips
            options={days.map(({ id, label }) => ({ value: id, label }))}
            value={dayId}
            onChange={(id) => router.dismissTo(pathOf(id, 'door'))}
          />
        </Section>
      )}
      {isHost && dayId ? (
        <RowGroup>
          <ListRow
            icon="list-outline"
            title="Door log and printable list"
            onPress={() => router.push(pathOf(dayId, 'door-log'))}
          />
        </RowGroup>
      ) : (
        <>
          <PendingInvitations />
          <OtherEvents eventId={eventId} />
          <View className="mt-auto gap-2.5">
            {event?.role === 'scanner' && <LeaveEventButton event={event} />}
            <SignOutButton />
            <DeleteAccountButton />
          </View>
        </>
      )}
    </Screen>
  );
};

export default DoorMenuScreen;
