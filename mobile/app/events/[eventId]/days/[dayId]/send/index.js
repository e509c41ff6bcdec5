import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NoGuests } from '@/components/guests/AddGuests';
import { SendForm } from '@/components/messages/SendForm';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useGuestSelection } from '@/hooks/guests/useGuestSelection';
import { useSend } from '@/hooks/messages/useSends';
import { draftAt, draftOf } from '@/lib/messages/draft';

function titleOf({ change, template }, { kind, when }) {
  if (change) return 'Change reminder';
  if (template === 'thanks') return 'Thank your guests';
  return when ? 'Plan a reminder' : { invite: 'Send invitations', reminder: 'Send a reminder' }[kind];
}

const SendOrChange = ({ params }) => {
  const { event, day } = useWorkspace();
  const kind = params.kind === 'reminder' ? 'reminder' : 'invite';
  const [guests, stored] = [useGuestsById(day.id), useSend(day.id, params.change)];
  const selection = useGuestSelection(day.id);
  const [fresh] = useState(() => draftAt(params, { kind, selection, event, day, now: Date.now() }));
  const start = params.change ? stored.data && draftOf(stored.data) : fresh;
  const frame = { title: titleOf(params, fresh), subtitle: day.label };
  if (start && guests.data && (guests.data.size > 0 || start.when)) {
    return <SendForm {...{ frame, event, day, start }} guests={guests.data} planned={stored.data} />;
  }
  return (
    <Screen {...frame}>
      <QueryState query={start ? guests : stored} skeleton={<CardsSkeleton cards={2} />}>
        {() => <NoGuests day={day} />}
      </QueryState>
    </Screen>
  );
};

const SendScreen = () => {
  const params = useLocalSearchParams();
  return <SendOrChange key={JSON.stringify(params)} params={params} />;
};

export default SendScreen;
