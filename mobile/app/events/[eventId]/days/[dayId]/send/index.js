import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoGuests } from '@/components/guests/AddGuests';
import { SendForm, titleOf } from '@/components/messages/SendForm';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useGuestSelection } from '@/hooks/guests/useGuestSelection';
import { useSend } from '@/hooks/messages/useSends';
import { correctionOf, draftAt, draftOf } from '@/lib/messages/draft';

/** A new message, or with `change` a change to that planned send, or with `correct` a correction of that one. */
const Writing = ({ params }) => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const storedId = params.change ?? params.correct;
  const [guests, stored] = [useGuestsById(day.id), useSend(day.id, storedId)];
  const selection = useGuestSelection(day.id);
  const [fresh] = useState(() => draftAt(params, { selection, event, day, now: Date.now() }));
  const start = storedId ? stored.data && (params.change ? draftOf : correctionOf)(stored.data) : fresh;
  const subtitle = useDayName(day);
  // Reminders can be planned before there are guests.
  if (start && guests.data && (guests.data.size > 0 || start.kind === 'reminder')) {
    const from = params.change ? { planned: stored.data } : { corrected: stored.data };
    return <SendForm {...{ subtitle, event, day, start }} {...from} guests={guests.data} />;
  }
  return (
    <Screen
      title={titleOf({ planned: params.change, corrected: params.correct && { wasStopped: true } }, fresh, t)}
      subtitle={subtitle}
    >
      <QueryState query={start ? guests : stored} skeleton={<CardsSkeleton cards={2} />}>
        {() => <NoGuests day={day} />}
      </QueryState>
    </Screen>
  );
};

const SendScreen = () => {
  const params = useLocalSearchParams();
  return <Writing key={JSON.stringify(params)} params={params} />;
};

export default SendScreen;
