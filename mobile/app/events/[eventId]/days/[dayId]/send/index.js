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

const TITLES = { invite: 'Send invitations', reminder: 'Send a reminder' };

const Waiting = ({ frame, query, children }) => (
  <Screen {...frame}>
    <QueryState query={query} skeleton={<CardsSkeleton cards={2} />}>
      {() => children}
    </QueryState>
  </Screen>
);

const NewSend = ({ event, day, guests, params }) => {
  const kind = params.kind === 'reminder' ? 'reminder' : 'invite';
  const selection = useGuestSelection(day.id);
  const [start] = useState(() => draftAt(params, { kind, selection, event, day, now: Date.now() }));
  const title = start.when ? 'Plan a reminder' : TITLES[kind];
  const frame = { title: params.template === 'thanks' ? 'Thank your guests' : title, subtitle: day.label };
  if (guests.data?.size > 0 || (guests.data && start.when)) {
    return <SendForm {...{ frame, event, day, start }} guests={guests.data} />;
  }
  return (
    <Waiting frame={frame} query={guests}>
      <NoGuests day={day} />
    </Waiting>
  );
};

const ChangeSend = ({ event, day, guests, params }) => {
  const query = useSend(day.id, params.change);
  const frame = { title: 'Change reminder', subtitle: day.label };
  if (!query.data || !guests.data) return <Waiting frame={frame} query={query.data ? guests : query} />;
  return <SendForm {...{ frame, event, day }} guests={guests.data} planned={query.data} start={draftOf(query.data)} />;
};

const SendScreen = () => {
  const { event, day } = useWorkspace();
  const params = useLocalSearchParams();
  const Form = params.change ? ChangeSend : NewSend;
  return <Form key={JSON.stringify(params)} {...{ event, day, params }} guests={useGuestsById(day.id)} />;
};

export default SendScreen;
