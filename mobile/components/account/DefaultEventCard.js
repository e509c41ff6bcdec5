import { Text } from 'react-native';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { QueryState } from '@/components/ui/QueryState';
import { toast } from '@/components/ui/Toast';
import { useEvents } from '@/hooks/events/useEvents';
import { useUpdateUser } from '@/hooks/account/useUser';

export const DefaultEventCard = ({ user }) => {
  const query = useEvents();
  const { mutate, error } = useUpdateUser();
  const choose = (lastEventId) => mutate({ lastEventId }, { onSuccess: () => toast('Default event saved') });
  return (
    <Card icon="home" title="When Karibu opens">
      <QueryState
        query={query}
        skeleton={<ListSkeleton rows={1} />}
        empty={<Text className="text-base text-label">Once you have an event, Karibu opens on it.</Text>}
      >
        {(events) => (
          <Picker
            label="Default event"
            hint="Opening another event makes that one the default."
            error={error?.message}
            options={events.map(({ id, title }) => ({ value: id, label: title }))}
            value={user.lastEventId}
            onChange={choose}
          />
        )}
      </QueryState>
    </Card>
  );
};
