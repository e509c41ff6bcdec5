import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { SignOutButton } from '@/components/account/SignOutButton';
import { DoorSettings } from '@/components/door/DoorSettings';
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
  const { t } = useTranslation();
  const others = useEvents().data?.filter(({ id }) => id !== eventId) ?? [];
  return (
    <Section title={t('door.menu.events')}>
      <RowGroup>
        {others.map(({ id, title }) => (
          <ListRow key={id} icon="heart-outline" title={title} onPress={() => startAt(eventPath(id))} />
        ))}
        <ListRow icon="albums-outline" title={t('door.menu.allEvents')} onPress={() => router.push('/events')} />
      </RowGroup>
    </Section>
  );
};

/** Other days, language and sound. It is a scanner's only menu, so for them it also holds their events and account. */
const DoorMenuScreen = () => {
  const { t, i18n } = useTranslation();
  const { eventId, dayId } = useLocalSearchParams();
  const { event, days = [], isHost } = useGate(eventId);
  const pathOf = (id, screen) => dayPath({ eventId, id }, screen);
  return (
    <Screen
      title={t('door.menu.title')}
      subtitle={event?.title}
      back={eventId ? eventPath(eventId, 'door') : '/'}
      banners={false}
    >
      {days.length > 1 && (
        <Section title={t('door.menu.day')}>
          <ChoiceChips
            options={days.map((day) => ({ value: day.id, label: dayName(day, i18n.language) }))}
            value={dayId}
            onChange={(id) => router.dismissTo(pathOf(id, 'door'))}
          />
        </Section>
      )}
      <DoorSettings />
      {isHost && dayId ? (
        <RowGroup>
          <ListRow
            icon="list-outline"
            title={t('door.menu.doorLog')}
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
