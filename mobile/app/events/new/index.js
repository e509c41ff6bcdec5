import { EventForm } from '@/components/events/EventForm';
import { eventPath, startAt } from '@/lib/shell/routes';

const NewEventScreen = () => (
  <EventForm title="New event" back="/events" saveLabel="Create event" onSaved={({ id }) => startAt(eventPath(id))} />
);

export default NewEventScreen;
