import { useLocalSearchParams } from 'expo-router';
import { NoGuestsYet } from '@/components/messages/NoGuestsYet';
import { SendForm } from '@/components/messages/SendForm';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { useWorkspace } from '@/hooks/events/useWorkspace';

const TITLES = { invite: 'Send invitations', reminder: 'Send a reminder' };

const SendScreen = () => {
  const { event, day } = useWorkspace();
  const params = useLocalSearchParams();
  const kind = params.kind === 'reminder' ? 'reminder' : 'invite';
  const guests = useGuestsById(day.id);
  const frame = { title: TITLES[kind], subtitle: day.label };

  if (guests.data?.size > 0) {
    return <SendForm key={kind} {...{ frame, event, day, kind }} guests={guests.data} audience={params.audience} />;
  }
  return (
    <Screen {...frame}>
      <QueryState query={guests} skeleton={<CardsSkeleton cards={2} />}>
        {() => <NoGuestsYet day={day} />}
      </QueryState>
    </Screen>
  );
};

export default SendScreen;
