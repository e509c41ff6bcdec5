import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GuestContributions } from '@/components/contributions/GuestContributions';
import { GuestDoorCard } from '@/components/door-hosts/GuestDoorCard';
import { DeleteGuestButton } from '@/components/guests/DeleteGuestButton';
import { GuestDetails } from '@/components/guests/GuestDetails';
import { PrintCardsButton } from '@/components/guests/PrintCardsButton';
import { WhatGuestLacks } from '@/components/guests/WhatGuestLacks';
import { GuestMessaging } from '@/components/messages/GuestMessaging';
import { MessageHistory } from '@/components/messages/MessageHistory';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useGuests } from '@/hooks/guests/useGuests';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';

const GuestScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const dayName = useDayName(day);
  const { guestId } = useLocalSearchParams();
  const guests = useGuests(day.id);
  const guest = guests.data?.find(({ id }) => id === guestId);
  const list = dayPath(day, 'guests');

  // A saved list may only be behind.
  const missing = guests.isFetching ? (
    <CardsSkeleton />
  ) : (
    <EmptyState icon="person" title={t('guests.missing.title')} message={t('guests.missing.message')}>
      <Button label={t('guests.missing.back')} onPress={() => goBack(list)} />
    </EmptyState>
  );

  return (
    <Screen title={t('guests.one')} subtitle={dayName} back={list} query={guests}>
      <QueryState query={guests} skeleton={<CardsSkeleton />}>
        {() =>
          guest ? (
            <>
              <WhatGuestLacks day={day} guest={guest} />
              <GuestDetails event={event} guest={guest} />
              <GuestMessaging event={event} day={day} guest={guest} />
              <GuestDoorCard event={event} guest={guest} />
              <GuestContributions event={event} guest={guest} />
              <MessageHistory event={event} guest={guest} />
              {/* With no phone, printing is how a guest gets their card, so it stands in their details. */}
              {guest.phone !== null && <PrintCardsButton dayId={day.id} guests={[guest]} />}
              <DeleteGuestButton guest={guest} onDeleted={() => goBack(list)} />
            </>
          ) : (
            missing
          )
        }
      </QueryState>
    </Screen>
  );
};

export default GuestScreen;
